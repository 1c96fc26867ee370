import type { PendingReminder } from '@betimes/mobile/src/device/notifications';
import { ALERT_BUTTON_TITLES, type AlertButton } from '@betimes/shared/reminders/reminder';
import { dismiss, dismissAll, respond } from '../stand-ins/alerts';
import './banners.css';
import { usePhone } from './state';

function Banner({ reminder }: { reminder: PendingReminder }) {
  const buttons: AlertButton[] = reminder.subject ? ['snooze', reminder.subject.action] : [];
  return (
    <article className="banner" aria-label={reminder.title}>
      <button className="banner-text" onClick={() => respond(reminder, null)}>
        <small aria-hidden>Betimes</small>
        <strong>{reminder.title}</strong>
        <span>{reminder.body}</span>
      </button>
      <button className="banner-dismiss" aria-label="Dismiss" onClick={() => dismiss(reminder)}>
        ×
      </button>
      {buttons.map((button) => (
        <button key={button} className="banner-button" onClick={() => respond(reminder, button)}>
          {ALERT_BUTTON_TITLES[button]}
        </button>
      ))}
    </article>
  );
}

/** Delivered reminders. They stay until answered or dismissed, as in Notification Center. */
export function Banners() {
  const delivered = usePhone((phone) => phone.delivered);
  if (delivered.length === 0) return null;
  return (
    <section className="banners" role="alert" aria-label="Notifications">
      {delivered.map((reminder) => (
        <Banner key={reminder.notificationId} reminder={reminder} />
      ))}
      {delivered.length > 1 && (
        <button className="banners-clear" onClick={dismissAll}>
          Clear all {delivered.length}
        </button>
      )}
    </section>
  );
}

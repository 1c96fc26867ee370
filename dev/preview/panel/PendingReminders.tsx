import { wallTimeAt } from '@betimes/shared/zone';
import { usePhone } from '../phone/state';
import { useNow } from '../phone/useNow';

export function PendingReminders() {
  const pending = usePhone((phone) => phone.pending);
  const { date: today, zone, format } = useNow();
  return (
    <section className="pending" aria-label="Pending reminders">
      <h3>Pending reminders · {pending.length}</h3>
      {pending.length === 0 ? (
        <p>What the app schedules shows up here.</p>
      ) : (
        <ol tabIndex={0}>
          {pending.map(({ notificationId, title, body, fireAt }) => {
            const { date, time } = wallTimeAt(Date.parse(fireAt), zone);
            return (
              <li key={notificationId}>
                <time dateTime={fireAt}>
                  {format.day(date, today)} · {format.time(time)}
                </time>
                <strong>{title}</strong>
                <p>{body}</p>
              </li>
            );
          })}
        </ol>
      )}
    </section>
  );
}

import { ALERT_BUTTON_TITLES, type AlertButton } from '@betimes/shared/reminders/reminder';
import type Notifee from '@notifee/react-native';
import type { Event, EventType } from '@notifee/react-native';
import { createMailbox } from '../mailbox';
import type { AlertResponse, Alerts } from '../notifications';
import { permissionIn, subjectOf } from './notification';

export type AlertsLibrary = Pick<
  typeof Notifee,
  'getNotificationSettings' | 'onForegroundEvent' | 'onBackgroundEvent'
>;

const PRESS: EventType.PRESS = 1;
const ACTION_PRESS: EventType.ACTION_PRESS = 2;

const isButton = (id: string): id is AlertButton => Object.hasOwn(ALERT_BUTTON_TITLES, id);

/** Call this at start-up: notifee stops holding events once it is imported. */
export function createAlerts(notifee: AlertsLibrary): Alerts {
  const responses = createMailbox<AlertResponse>();

  function receive({ type, detail }: Event): void {
    if (type !== PRESS && type !== ACTION_PRESS) return;
    const id = detail.pressAction?.id;
    responses.post({
      subject: subjectOf(detail.notification),
      button: id && isButton(id) ? id : null,
    });
  }

  // A tap goes to one or the other, by the app's state a second later.
  notifee.onForegroundEvent(receive);
  notifee.onBackgroundEvent(async (event) => receive(event));

  return {
    permission: async () => permissionIn(await notifee.getNotificationSettings()),
    onResponse: responses.listen,
  };
}

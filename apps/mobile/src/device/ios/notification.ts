import {
  ALERT_ACTIONS,
  ALERT_BUTTON_TITLES,
  type AlertButton,
  type AlertSubject,
  type Reminder,
} from '@betimes/shared/reminders/reminder';
import type { Permission } from '@betimes/shared/schemas/settings';
import type {
  AuthorizationStatus,
  IOSNotificationCategory,
  Notification,
  NotificationSettings,
} from '@notifee/react-native';

const NOT_DETERMINED: AuthorizationStatus.NOT_DETERMINED = -1;
const DENIED: AuthorizationStatus.DENIED = 0;

export function permissionIn({ authorizationStatus }: NotificationSettings): Permission {
  if (authorizationStatus === NOT_DETERMINED) return 'unknown';
  return authorizationStatus === DENIED ? 'denied' : 'granted';
}

// Every button opens the app, because React starts only when a scene connects.
const button = (id: AlertButton) => ({ id, title: ALERT_BUTTON_TITLES[id], foreground: true });

/** iOS takes an alert's buttons from its category. Each is named for its kind's own button. */
export const CATEGORIES: IOSNotificationCategory[] = ALERT_ACTIONS.map((action) => ({
  id: action,
  actions: [button('snooze'), button(action)],
}));

// notifee is silent without a sound, and refuses a key that holds null or undefined.
export const notificationFor = ({ id, title, body, subject }: Reminder): Notification => ({
  id,
  title,
  body,
  data: { ...subject },
  ios: {
    sound: 'default',
    ...(subject && { categoryId: subject.action, threadId: subject.itemId }),
  },
});

export function subjectOf(notification: Notification | undefined): AlertSubject | null {
  const { itemId, deadlineDate, action: name } = notification?.data ?? {};
  const action = ALERT_ACTIONS.find((known) => known === name);
  return action && typeof itemId === 'string' && typeof deadlineDate === 'string'
    ? { itemId, deadlineDate, action }
    : null;
}

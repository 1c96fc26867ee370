import { SYSTEM_CAP, type Reminder } from '@betimes/shared/reminders/reminder';
import type Notifee from '@notifee/react-native';
import type { TriggerNotification, TriggerType } from '@notifee/react-native';
import type { PendingReminder, ReminderScheduler } from '../notifications';
import { createTurns } from '../turns';
import { CATEGORIES, notificationFor, permissionIn, subjectOf } from './notification';

export type SchedulerLibrary = Pick<
  typeof Notifee,
  | 'requestPermission'
  | 'getNotificationSettings'
  | 'setNotificationCategories'
  | 'createTriggerNotification'
  | 'getTriggerNotificationIds'
  | 'getTriggerNotifications'
  | 'cancelTriggerNotification'
  | 'cancelAllNotifications'
>;

const TIMESTAMP: TriggerType.TIMESTAMP = 0;

function pendingFrom({ notification, trigger }: TriggerNotification): PendingReminder[] {
  const { id, title = '', body = '' } = notification;
  if (!id || trigger.type !== TIMESTAMP) return [];
  const fireAt = new Date(trigger.timestamp).toISOString();
  return [{ id, title, body, fireAt, subject: subjectOf(notification), notificationId: id }];
}

export function createScheduler(notifee: SchedulerLibrary): ReminderScheduler {
  // One at a time, so that two calls can't both take the last free place.
  const inTurn = createTurns();
  let hasCategories = false;

  async function schedule(reminder: Reminder): Promise<string | null> {
    const timestamp = Date.parse(reminder.fireAt);
    const hasPassed = () => timestamp <= Date.now();
    if (hasPassed()) return null;

    // notifee checks neither the permission nor the cap, and reports success either way.
    const [settings, pendingIds] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.getTriggerNotificationIds(),
    ]);
    if (permissionIn(settings) !== 'granted') return null;
    if (pendingIds.length >= SYSTEM_CAP && !pendingIds.includes(reminder.id)) {
      throw new Error(`iOS holds at most ${SYSTEM_CAP} pending notifications.`);
    }

    if (!hasCategories) await notifee.setNotificationCategories(CATEGORIES);
    hasCategories = true;

    try {
      const trigger = { type: TIMESTAMP, timestamp };
      const id = await notifee.createTriggerNotification(notificationFor(reminder), trigger);
      return hasPassed() ? null : id;
    } catch (error) {
      if (hasPassed()) return null;
      throw error;
    }
  }

  return {
    requestPermission: async () => permissionIn(await notifee.requestPermission()),
    schedule: (reminder) => inTurn(() => schedule(reminder)),
    cancel: (id) => inTurn(() => notifee.cancelTriggerNotification(id)),
    cancelAll: () => inTurn(() => notifee.cancelAllNotifications()),
    listPending: () =>
      inTurn(async () => (await notifee.getTriggerNotifications()).flatMap(pendingFrom)),
  };
}

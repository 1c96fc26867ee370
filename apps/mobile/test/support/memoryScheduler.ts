import { SYSTEM_CAP, type AlertButton, type Reminder } from '@betimes/shared/reminders/reminder';
import type { Permission } from '@betimes/shared/schemas/settings';
import { createMailbox } from '../../src/device/mailbox';
import type {
  AlertResponse,
  Alerts,
  PendingReminder,
  ReminderScheduler,
} from '../../src/device/notifications';

/** The phone's notifications and the clock that fires them, in memory. */
export function createMemoryScheduler(startsAt: string) {
  const pending = new Map<string, PendingReminder>();
  const responses = createMailbox<AlertResponse>();
  let now = Date.parse(startsAt);

  const center = {
    permission: 'unknown' as Permission,
    /** What the owner says to the prompt. */
    answer: 'granted' as Permission,
    prompts: 0,
    /** How far the clock moves during each call. */
    callTakesMs: 0,
    mostPending: 0,
    /** What Notification Center shows, oldest first. */
    delivered: [] as Reminder[],
    now: () => now,
    pending: () =>
      [...pending.values()].sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt)),
    /** Moves the clock, either way, and delivers what has come due. */
    setClock(instant: string | number) {
      now = new Date(instant).getTime();
      for (const reminder of center.pending()) {
        if (Date.parse(reminder.fireAt) > now) break;
        pending.delete(reminder.id);
        center.delivered.push(reminder);
      }
    },
    press: ({ subject }: Reminder, button: AlertButton | null = null) =>
      responses.post({ subject, button }),
  };

  async function takeTime() {
    if (center.callTakesMs === 0) return;
    await new Promise((resolve) => setTimeout(resolve, 1));
    center.setClock(now + center.callTakesMs);
  }

  const scheduler: ReminderScheduler = {
    async requestPermission() {
      if (center.permission === 'unknown') {
        center.prompts++;
        center.permission = center.answer;
      }
      return center.permission;
    },
    async schedule(reminder) {
      await takeTime();
      if (center.permission !== 'granted' || Date.parse(reminder.fireAt) <= now) return null;
      if (pending.size === SYSTEM_CAP && !pending.has(reminder.id))
        throw new Error('No slot is free.');
      pending.set(reminder.id, { ...reminder, notificationId: reminder.id });
      center.mostPending = Math.max(center.mostPending, pending.size);
      return reminder.id;
    },
    async cancel(notificationId) {
      await takeTime();
      pending.delete(notificationId);
    },
    async cancelAll() {
      pending.clear();
      center.delivered = [];
    },
    async listPending() {
      await takeTime();
      return center.pending();
    },
  };
  const alerts: Alerts = {
    permission: async () => center.permission,
    onResponse: responses.listen,
  };

  return { center, scheduler, alerts };
}

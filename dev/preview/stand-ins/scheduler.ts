import type { ReminderScheduler } from '@betimes/mobile/src/device/notifications';
import { SYSTEM_CAP } from '@betimes/shared/reminders/reminder';
import { usePhone } from '../phone/state';
import { clock } from './clock';
import { requestPermission } from './permission';

const pendingWithout = (notificationId: string) =>
  usePhone.getState().pending.filter((reminder) => reminder.notificationId !== notificationId);

/** Turns each reminder whose time has come into a banner. Without permission it passes unseen. */
export function deliverDue(): void {
  const { pending, delivered, permission } = usePhone.getState();
  const now = clock.now();
  const due = pending.filter(({ fireAt }) => Date.parse(fireAt) <= now);
  if (due.length === 0) return;
  const shown = permission === 'granted' ? due.toReversed() : [];
  usePhone.setState({
    pending: pending.slice(due.length),
    delivered: [...shown, ...delivered.filter((old) => !shown.some(({ id }) => id === old.id))],
  });
}

export const scheduler: ReminderScheduler = {
  requestPermission,
  async schedule(reminder) {
    const allowed = usePhone.getState().permission === 'granted';
    if (!allowed || Date.parse(reminder.fireAt) <= clock.now()) return null;
    const pending = [...pendingWithout(reminder.id), { ...reminder, notificationId: reminder.id }]
      .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt))
      .slice(0, SYSTEM_CAP);
    usePhone.setState({ pending });
    return reminder.id;
  },
  async cancel(notificationId) {
    usePhone.setState({ pending: pendingWithout(notificationId) });
  },
  async cancelAll() {
    usePhone.setState({ pending: [], delivered: [] });
  },
  async listPending() {
    // Otherwise the app would cancel, as stale, a reminder that iOS would already have shown.
    deliverDue();
    return [...usePhone.getState().pending];
  },
};

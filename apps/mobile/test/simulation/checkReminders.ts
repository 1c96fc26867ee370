import assert from 'node:assert';
import type { Reminder } from '@betimes/shared/reminders/reminder';
import { assertSameLines } from './assertSameLines';
import type { Context } from './context';
import { addDays, countDays } from './oracle/dates';
import { getAlertAction } from './oracle/items';
import { MAX_ALERTS, type ScheduledAlert } from './oracle/plan';

/** The alerts, the "Open Betimes" notice and a test reminder. */
const MAX_PENDING = MAX_ALERTS + 2;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const formatInstant = (instant: number) => new Date(instant).toISOString();

function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'ends today';
  const days = Math.abs(daysLeft) === 1 ? '1 day' : `${Math.abs(daysLeft)} days`;
  return daysLeft > 0 ? `ends in ${days}` : `ended ${days} ago`;
}

function formatAlert({ item, deadline, daysLeft, fireAt }: ScheduledAlert): string {
  const [year, month, day] = deadline.split('-').map(Number);
  const title = `${item.type[0].toUpperCase()}${item.type.slice(1)} ${formatDaysLeft(daysLeft)}`;
  const date = `${MONTH_NAMES[month - 1]} ${day}, ${year}`;
  const body = [item.title, item.merchant, date].filter(Boolean).join(' · ');
  return [formatInstant(fireAt), title, body, item.id, deadline, getAlertAction(item)].join(' | ');
}

const formatReminder = ({ fireAt, title, body, subject }: Reminder) =>
  [fireAt, title, body, subject.itemId, subject.deadlineDate, subject.action].join(' | ');

/** Compares the time, text and subject of the notifications in `actual` that belong to an item. */
export function assertSameAlerts(label: string, actual: Reminder[], expected: ScheduledAlert[]) {
  const itemReminders = actual.filter(({ subject }) => subject);
  assertSameLines(label, itemReminders.map(formatReminder), expected.map(formatAlert));
}

function checkNotifications({ phone: { notifications }, model }: Context) {
  const pending = notifications.pending();
  assertSameAlerts('Pending alerts', pending, model.pending);
  assertSameLines(
    'Notice times',
    pending.filter(({ title }) => title.startsWith('Open Betimes')).map(({ fireAt }) => fireAt),
    model.noticeAt === null ? [] : [formatInstant(model.noticeAt)],
  );
  const { mostPending } = notifications;
  assert(mostPending <= MAX_PENDING, `Peak pending count ${mostPending} exceeds ${MAX_PENDING}.`);
}

function checkLiveState({ model, services }: Context) {
  const { permission, remindersFailed, remindersThrough } = services.live.getState();
  assert(!remindersFailed, 'remindersFailed is true.');
  assertSameLines('Permissions', [permission], [model.permission]);
  const [firstUnscheduled] = model.unscheduled;
  const expectedDate = firstUnscheduled
    ? addDays(firstUnscheduled.date, -1)
    : model.pending.at(-1)?.date;
  assertSameLines('remindersThrough values', [remindersThrough], [expectedDate ?? null]);
}

async function checkScheduledRows({ model, services: { db } }: Context) {
  const rows = await db.query('SELECT itemId, offsetDays, fireAt FROM scheduled_reminders');
  assertSameLines(
    'scheduled_reminders rows',
    rows.map(({ itemId, offsetDays, fireAt }) => `${itemId} ${offsetDays} ${Date.parse(fireAt)}`),
    [...model.pending, ...model.recentlyDelivered].map(
      ({ item, date, deadline, fireAt }) => `${item.id} ${countDays(date, deadline)} ${fireAt}`,
    ),
  );
}

/** Compares the reminders with the model. No sync may be running. */
export async function checkReminders(context: Context): Promise<void> {
  checkNotifications(context);
  checkLiveState(context);
  await checkScheduledRows(context);
}

import { addDays, daysBetween } from '@betimes/shared/calendar';
import {
  createReminder,
  refillNotice,
  TEST_REMINDER_ID,
  type RemindedItem,
} from '@betimes/shared/reminders/messages';
import type { Plan } from '@betimes/shared/reminders/plan';
import type { Reminder } from '@betimes/shared/reminders/reminder';
import type { Permission } from '@betimes/shared/schemas/settings';
import { shallow } from 'zustand/shallow';
import {
  dropScheduled,
  putScheduled,
  readScheduled,
  type ScheduledReminder,
} from '../../db/reminders';
import { putSettings, readSettings } from '../../db/settings';
import type { Database } from '../../device/database';
import type { PendingReminder, ReminderScheduler } from '../../device/notifications';
import { presentMoment } from '../../store/live';
import type { Services } from '../../store/services';
import { wasRecentlyDue } from './deliveries';
import { readPlan } from './readPlan';

export type ReconcileContext = Pick<Services, 'device' | 'db' | 'live'>;

const EMPTY_PLAN: Plan<RemindedItem> = { scheduled: [], firstLeftOut: null };

/** Prompts for the permission if it is unknown and the plan is not empty. */
async function obtainPermission({ device, db }: ReconcileContext): Promise<Permission> {
  const permission = await device.alerts.permission();
  if (permission !== 'unknown') return permission;
  const { scheduled } = await readPlan(db, presentMoment(device));
  return scheduled.length > 0 ? device.scheduler.requestPermission() : permission;
}

const isSame = (a: Reminder, b: Reminder) =>
  a.fireAt === b.fireAt &&
  a.title === b.title &&
  a.body === b.body &&
  shallow(a.subject, b.subject);

/** Applies the difference between `pending` and `expected`. A failed call does not stop the rest. */
async function updateNotifications(
  scheduler: ReminderScheduler,
  pending: PendingReminder[],
  expected: Reminder[],
) {
  const pendingById = new Map(pending.map((reminder) => [reminder.id, reminder]));
  const retainedIds = new Set([TEST_REMINDER_ID, ...expected.map(({ id }) => id)]);
  const notificationIds = new Map<string, string>();
  const failures: unknown[] = [];
  const recordFailure = (error: unknown) => void failures.push(error);

  // Cancelling first keeps the pending count under the system limit throughout.
  for (const { id, notificationId } of pending) {
    if (!retainedIds.has(id)) await scheduler.cancel(notificationId).catch(recordFailure);
  }
  for (const reminder of expected) {
    const existing = pendingById.get(reminder.id);
    const notificationId =
      existing && isSame(existing, reminder)
        ? existing.notificationId
        : await scheduler.schedule(reminder).catch(recordFailure);
    if (notificationId) notificationIds.set(reminder.id, notificationId);
  }
  return { notificationIds, failures };
}

/** Replaces `oldRows` with `newRows` and stores the permission, writing only what differs. */
async function saveSyncResult(
  db: Database,
  oldRows: ScheduledReminder[],
  newRows: ScheduledReminder[],
  notificationPermission: Permission,
) {
  const settings = await readSettings(db);
  // Copied because `shallow` compares prototypes too, and these rows were made in native code.
  const oldRowsById = new Map(oldRows.map((row) => [row.id, { ...row }]));
  const newIds = new Set(newRows.map(({ id }) => id));
  const statements = [
    ...oldRows.filter(({ id }) => !newIds.has(id)).map(({ id }) => dropScheduled(id)),
    ...newRows.filter((row) => !shallow(row, oldRowsById.get(row.id))).map(putScheduled),
  ];
  if (settings.notificationPermission !== notificationPermission) {
    statements.push(putSettings({ notificationPermission }));
  }
  if (statements.length > 0) await db.commit(statements);
}

const lastFullDay = ({ scheduled, firstLeftOut }: Plan<unknown>) =>
  firstLeftOut
    ? addDays(firstLeftOut.occurrence.date, -1)
    : (scheduled.at(-1)?.occurrence.date ?? null);

/** Makes the pending notifications match the plan for the items in the database. */
export async function reconcileReminders(context: ReconcileContext): Promise<void> {
  const { device, db, live } = context;
  const permission = await obtainPermission(context);
  live.setState({ permission });

  // The clock is read first, so that a reminder delivered after `listPending` is not seen as skipped.
  const moment = presentMoment(device);
  const [pending, rows] = await Promise.all([device.scheduler.listPending(), readScheduled(db)]);
  const pendingIds = new Set(pending.map(({ id }) => id));
  // These rows stay in the table, so that a change to a zone further west repeats no alert.
  const deliveredRows = rows.filter(
    (row) => !pendingIds.has(row.id) && wasRecentlyDue(row, moment.now),
  );

  const plan =
    permission === 'granted' ? await readPlan(db, moment, pending, deliveredRows) : EMPTY_PLAN;
  const { format } = live.getState();
  const entries = plan.scheduled.map((planned) => ({
    ...planned,
    reminder: createReminder(planned, moment.today, format),
  }));
  const expected = entries.map(({ reminder }) => reminder).concat(refillNotice(plan) ?? []);
  const { notificationIds, failures } = await updateNotifications(
    device.scheduler,
    pending,
    expected,
  );

  const oldRows = rows.filter((row) => !deliveredRows.includes(row));
  const newRows = entries.flatMap(({ item, occurrence, reminder: { id, fireAt } }) => {
    const notificationId = notificationIds.get(id);
    const offsetDays = daysBetween(occurrence.date, occurrence.deadlineDate);
    return notificationId ? { id, itemId: item.id, offsetDays, fireAt, notificationId } : [];
  });
  await saveSyncResult(db, oldRows, newRows, permission);
  if (failures.length > 0) throw failures[0];
  live.setState({ remindersThrough: lastFullDay(plan) });
}

import { addDays } from '@betimes/shared/calendar';
import {
  daysAhead,
  refillNotice,
  reminderFor,
  TEST_REMINDER_ID,
  type RemindedItem,
} from '@betimes/shared/reminders/messages';
import { planReminders, type Plan } from '@betimes/shared/reminders/plan';
import type { Reminder } from '@betimes/shared/reminders/reminder';
import type { Permission } from '@betimes/shared/schemas/settings';
import { shallow } from 'zustand/shallow';
import {
  dropScheduled,
  putScheduled,
  readItemsToPlan,
  readScheduled,
  type ScheduledReminder,
} from '../../db/reminders';
import { putSettings, readSettings } from '../../db/settings';
import type { Database } from '../../device/database';
import type { ReminderScheduler } from '../../device/notifications';
import { presentMoment } from '../../store/live';
import type { Services } from '../../store/services';

export type ReconcileContext = Pick<Services, 'device' | 'db' | 'live'>;

const EMPTY_PLAN: Plan<RemindedItem> = { scheduled: [], firstLeftOut: null };

async function currentPlan({ device, db }: ReconcileContext) {
  const moment = presentMoment(device);
  return planReminders(await readItemsToPlan(db, moment), moment);
}

/** The prompt comes the first time that there is something to remind of, whatever created it. */
async function obtainPermission(context: ReconcileContext): Promise<Permission> {
  const permission = await context.device.alerts.permission();
  if (permission !== 'unknown') return permission;
  const { scheduled } = await currentPlan(context);
  return scheduled.length > 0 ? context.device.scheduler.requestPermission() : permission;
}

const isSame = (a: Reminder, b: Reminder) =>
  a.fireAt === b.fireAt &&
  a.title === b.title &&
  a.body === b.body &&
  shallow(a.subject, b.subject);

/** Touches only what differs. One call that fails doesn't cost the owner the other reminders. */
async function matchPhone(scheduler: ReminderScheduler, wanted: Reminder[]) {
  const pending = new Map(
    (await scheduler.listPending()).map((reminder) => [reminder.id, reminder]),
  );
  const keptIds = new Set([TEST_REMINDER_ID, ...wanted.map(({ id }) => id)]);
  const notificationIds = new Map<string, string>();
  const failures: unknown[] = [];
  const noteFailure = (error: unknown) => void failures.push(error);

  // Cancelling comes first, so the system's cap is never passed on the way.
  for (const { id, notificationId } of pending.values()) {
    if (!keptIds.has(id)) await scheduler.cancel(notificationId).catch(noteFailure);
  }
  for (const reminder of wanted) {
    const held = pending.get(reminder.id);
    const notificationId =
      held && isSame(held, reminder)
        ? held.notificationId
        : await scheduler.schedule(reminder).catch(noteFailure);
    if (notificationId) notificationIds.set(reminder.id, notificationId);
  }
  return { notificationIds, failures };
}

async function record(
  db: Database,
  scheduled: ScheduledReminder[],
  notificationPermission: Permission,
) {
  const [rows, settings] = await Promise.all([readScheduled(db), readSettings(db)]);
  // Copied because `shallow` compares prototypes too, and these rows were made in native code.
  const stored = new Map(rows.map((row) => [row.id, { ...row }]));
  const scheduledIds = new Set(scheduled.map(({ id }) => id));
  const statements = [
    ...rows.filter(({ id }) => !scheduledIds.has(id)).map(({ id }) => dropScheduled(id)),
    ...scheduled.filter((row) => !shallow(row, stored.get(row.id))).map(putScheduled),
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

/** Makes the phone hold the reminders that the database calls for. */
export async function reconcile(context: ReconcileContext): Promise<void> {
  const { device, db, live } = context;
  const permission = await obtainPermission(context);
  live.setState({ permission });

  const plan = permission === 'granted' ? await currentPlan(context) : EMPTY_PLAN;
  const { format } = live.getState();
  const entries = plan.scheduled.map((planned) => ({
    planned,
    reminder: reminderFor(planned, format),
  }));
  const wanted = entries.map(({ reminder }) => reminder).concat(refillNotice(plan) ?? []);
  const { notificationIds, failures } = await matchPhone(device.scheduler, wanted);

  const scheduled = entries.flatMap(({ planned, reminder: { id, fireAt } }) => {
    const notificationId = notificationIds.get(id);
    return notificationId
      ? { id, itemId: planned.item.id, offsetDays: daysAhead(planned), fireAt, notificationId }
      : [];
  });
  await record(db, scheduled, permission);
  if (failures.length > 0) throw failures[0];
  live.setState({ remindersThrough: lastFullDay(plan) });
}

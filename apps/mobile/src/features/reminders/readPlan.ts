import type { RemindedItem } from '@betimes/shared/reminders/messages';
import { isAhead, type Moment } from '@betimes/shared/reminders/occurrences';
import { createPlan, planReminders, type Plan, type Planned } from '@betimes/shared/reminders/plan';
import { parseWallTime, type Reminder } from '@betimes/shared/reminders/reminder';
import { planSkippedReminder } from '@betimes/shared/reminders/skipped';
import { readItem } from '../../db/items';
import { readItemsToPlan, readSnooze, type ScheduledReminder } from '../../db/reminders';
import type { Database } from '../../device/database';
import { getDeliveredTimes } from './deliveries';

/**
 * Plans the reminders in `pending` whose wall time has passed, as after a change to a zone further
 * east. Of several for one item, only the latest is kept.
 */
async function readSkippedReminders(db: Database, moment: Moment, pending: Reminder[]) {
  const plannedByItemId = new Map<string, Planned<RemindedItem>>();
  // The ids of one item sort by wall time.
  for (const reminder of [...pending].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    if (!reminder.subject || isAhead(parseWallTime(reminder.id), moment)) continue;
    const { itemId } = reminder.subject;
    const [item, snooze] = await Promise.all([readItem(db, itemId), readSnooze(db, itemId)]);
    if (item?.status !== 'active') continue;
    const planned = planSkippedReminder({ ...item, snooze }, reminder, moment.now);
    if (planned) plannedByItemId.set(itemId, planned);
  }
  return [...plannedByItemId.values()];
}

/** Returns the plan at `moment`, given the `pending` notifications and the `delivered` rows. */
export async function readPlan(
  db: Database,
  moment: Moment,
  pending: Reminder[] = [],
  delivered: ScheduledReminder[] = [],
): Promise<Plan<RemindedItem>> {
  const items = await readItemsToPlan(db, moment, delivered.length);
  for (const item of items) item.deliveredTimes = getDeliveredTimes(delivered, item.id);
  const { scheduled, firstLeftOut } = planReminders(items, moment);
  const skipped = await readSkippedReminders(db, moment, pending);
  return createPlan([...skipped, ...scheduled], firstLeftOut ? [firstLeftOut] : []);
}

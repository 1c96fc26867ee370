import { addDays } from '../calendar';
import { hasPeriod } from '../item/renewal';
import type { WallTime } from '../zone';
import { isSameWallTime, type Occurrence } from './occurrences';
import { getValidSnooze, type Plannable, type Planned } from './plan';
import { parseWallTime, type Reminder } from './reminder';

/** Long enough for the sync to schedule the reminder before this delay has elapsed. */
const SKIPPED_DELAY_MS = 30_000;

/** Returns the alert that `item` has at `wallTime`, past or future, or null if it has none. */
function findOccurrence(item: Plannable, wallTime: WallTime): Occurrence | null {
  const deadlineDate = item.reminderOffsets
    .map((days) => addDays(wallTime.date, days))
    .sort()
    .find((date) => hasPeriod(item, date));
  if (deadlineDate && wallTime.time === item.alertTime) return { ...wallTime, deadlineDate };
  const snooze = getValidSnooze(item);
  return snooze && isSameWallTime(snooze, wallTime) ? snooze : null;
}

/**
 * Reschedules `reminder`, which is pending although its wall time has passed, to just after `now`.
 * Returns null if `item` no longer has that alert.
 */
export function planSkippedReminder<Item extends Plannable>(
  item: Item,
  reminder: Reminder,
  now: number,
): Planned<Item> | null {
  const occurrence = findOccurrence(item, parseWallTime(reminder.id));
  if (!occurrence) return null;
  const pendingFireAt = Date.parse(reminder.fireAt);
  const maxFireAt = now + SKIPPED_DELAY_MS;
  // A repeated sync must not postpone it.
  const isImminent = pendingFireAt > now && pendingFireAt < maxFireAt;
  return { item, occurrence, fireAt: isImminent ? pendingFireAt : maxFireAt };
}

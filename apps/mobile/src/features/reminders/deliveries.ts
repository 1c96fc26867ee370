import { DAY_MS } from '@betimes/shared/calendar';
import { parseWallTime } from '@betimes/shared/reminders/reminder';
import type { WallTime } from '@betimes/shared/zone';
import type { ScheduledReminder } from '../../db/reminders';

/** Exceeds the 26 hours by which two zones can differ, so an older wall time cannot recur. */
const RETENTION_MS = 2 * DAY_MS;

/** Whether `fireAt` is within `RETENTION_MS` before `now`. */
export function wasRecentlyDue({ fireAt }: ScheduledReminder, now: number): boolean {
  const elapsedMs = now - Date.parse(fireAt);
  return elapsedMs >= 0 && elapsedMs < RETENTION_MS;
}

export const getDeliveredTimes = (delivered: ScheduledReminder[], itemId: string): WallTime[] =>
  delivered.filter((row) => row.itemId === itemId).map(({ id }) => parseWallTime(id));

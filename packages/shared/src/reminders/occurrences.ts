import { addDays, addMonths, type IsoDate } from '../calendar';
import { deadlineAfter, periodsUntil, repeats, type Billing } from '../item/renewal';
import type { ItemFields } from '../schemas/item';
import { instantAt, wallTimeAt, type WallTime } from '../zone';

/** The fields that say when an item alerts. */
export interface Timing extends Billing, Pick<ItemFields, 'reminderOffsets' | 'alertTime'> {
  /** Wall times of recently delivered alerts. A zone change can put them in the future again. */
  deliveredTimes?: WallTime[] | undefined;
}

/** One alert: when it fires, and the deadline that it warns of. */
export interface Occurrence extends WallTime {
  deadlineDate: IsoDate;
}

export type Moment = ReturnType<typeof momentAt>;

/** The present, with the dates around it worked out once for all items. */
export function momentAt(now: number, zone: string) {
  const today = wallTimeAt(now, zone).date;
  return { now, zone, today, yesterday: addDays(today, -1), yearAhead: addMonths(today, 12) };
}

export function isAhead({ date, time }: WallTime, moment: Moment): boolean {
  // Yesterday counts because a clock change can push a late alert past midnight.
  return (
    date > moment.today ||
    (date >= moment.yesterday && instantAt(date, time, moment.zone) > moment.now)
  );
}

export const isSameWallTime = (a: WallTime, b: WallTime): boolean =>
  a.date === b.date && a.time === b.time;

/** Whether `wallTime` is after `moment` and `item` has not already alerted at it. */
export const isUpcoming = (item: Timing, wallTime: WallTime, moment: Moment): boolean =>
  isAhead(wallTime, moment) &&
  !item.deliveredTimes?.some((delivered) => isSameWallTime(delivered, wallTime));

/** Returns the upcoming alerts of the period that ends on `deadlineDate`. */
export function getOccurrences(
  item: Timing,
  moment: Moment,
  deadlineDate = item.deadlineDate,
): Occurrence[] {
  if (deadlineDate < moment.yesterday) return [];
  return item.reminderOffsets
    .map((days) => ({ deadlineDate, date: addDays(deadlineDate, -days), time: item.alertTime }))
    .filter((occurrence) => isUpcoming(item, occurrence, moment));
}

/**
 * Returns a renewal's alerts for the periods after its stored deadline. `within` covers the periods
 * up to a year from today, and always the first that has an alert; `beyond` includes the earliest
 * alert of the rest. Periods whose alerts all fall after `cutoffDate` are omitted from both.
 */
export function getLaterOccurrences(
  item: Timing,
  moment: Moment,
  cutoffDate: IsoDate | null = null,
) {
  const within: Occurrence[] = [];
  const beyond: Occurrence[] = [];
  if (!repeats(item) || item.reminderOffsets.length === 0) return { within, beyond };

  const maxOffset = Math.max(...item.reminderOffsets);
  // When two periods alert on the same date, the nearer deadline takes precedence.
  const usedDates = new Set(getOccurrences(item, moment).map(({ date }) => date));
  let maxDate = cutoffDate;
  for (let period = Math.max(1, periodsUntil(item, moment.yesterday)); ; period++) {
    const deadlineDate = deadlineAfter(item, period);
    // Tests the period's earliest alert even if it has passed, because the next period's may not have.
    if (maxDate && addDays(deadlineDate, -maxOffset) > maxDate) return { within, beyond };
    const isBeyond = deadlineDate > moment.yearAhead && within.length > 0;
    for (const occurrence of getOccurrences(item, moment, deadlineDate)) {
      if (usedDates.has(occurrence.date)) continue;
      usedDates.add(occurrence.date);
      (isBeyond ? beyond : within).push(occurrence);
      if (isBeyond && (!maxDate || occurrence.date < maxDate)) maxDate = occurrence.date;
    }
  }
}

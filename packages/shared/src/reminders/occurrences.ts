import { addDays, addMonths, type IsoDate } from '../calendar';
import { deadlineAfter, periodsUntil, repeats, type Billing } from '../item/renewal';
import type { ItemFields } from '../schemas/item';
import { instantAt, wallTimeAt, type WallTime } from '../zone';

/** The fields that say when an item alerts. */
export type Timing = Billing & Pick<ItemFields, 'reminderOffsets' | 'alertTime'>;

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

/** The alerts still to come for one deadline, which is the stored one unless another is given. */
export function occurrencesFor(
  item: Timing,
  moment: Moment,
  deadlineDate = item.deadlineDate,
): Occurrence[] {
  if (deadlineDate < moment.yesterday) return [];
  return item.reminderOffsets
    .map((days) => ({ deadlineDate, date: addDays(deadlineDate, -days), time: item.alertTime }))
    .filter((occurrence) => isAhead(occurrence, moment));
}

/**
 * A renewal's alerts after its stored deadline. `within` covers the periods up to a year from
 * today, and always the next one; `beyond` is the period after those. Periods whose alerts all
 * come after `until` are left out of both.
 */
export function laterOccurrences(item: Timing, moment: Moment, until: IsoDate | null = null) {
  const within: Occurrence[] = [];
  if (!repeats(item) || item.reminderOffsets.length === 0) return { within, beyond: [] };

  // Where two periods would alert on one day, the nearer deadline speaks.
  const takenDates = new Set(occurrencesFor(item, moment).map(({ date }) => date));
  for (let period = Math.max(1, periodsUntil(item, moment.yesterday)); ; period++) {
    const deadlineDate = deadlineAfter(item, period);
    const ahead = occurrencesFor(item, moment, deadlineDate);
    if (until && ahead.length > 0 && ahead.every(({ date }) => date > until))
      return { within, beyond: [] };
    if (deadlineDate > moment.yearAhead && within.length > 0) return { within, beyond: ahead };
    for (const occurrence of ahead) {
      if (!takenDates.has(occurrence.date)) within.push(occurrence);
      takenDates.add(occurrence.date);
    }
  }
}

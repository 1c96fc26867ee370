import type { IsoDate } from '../calendar';
import { hasPeriod } from '../item/renewal';
import { instantAt } from '../zone';
import {
  getLaterOccurrences,
  getOccurrences,
  isUpcoming,
  type Moment,
  type Occurrence,
  type Timing,
} from './occurrences';

/** Four of the system's 64 slots stay free for the app's own notices. */
export const MOST_SCHEDULED = 60;

/** Later periods of renewals take no more than this, so that they can't crowd out a trial. */
export const MOST_FOR_LATER_PERIODS = 20;

export interface Plannable extends Timing {
  id: string;
  snooze: Occurrence | null;
}

interface Candidate<Item> {
  item: Item;
  occurrence: Occurrence;
}

export interface Planned<Item> extends Candidate<Item> {
  fireAt: number;
}

export interface Plan<Item> {
  /** Soonest first. */
  scheduled: Planned<Item>[];
  /** The soonest reminder that there was no room for. */
  firstLeftOut: Planned<Item> | null;
}

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

const inFiringOrder = (a: Planned<Plannable>, b: Planned<Plannable>) =>
  a.fireAt - b.fireAt ||
  compareText(a.occurrence.deadlineDate, b.occurrence.deadlineDate) ||
  compareText(a.item.id, b.item.id);

/** Collects the `size` soonest. It sifts by date, so that only those near the top need a zone lookup. */
function shortlist<Item extends Plannable>(size: number, zone: string) {
  const candidates: Candidate<Item>[] = [];
  const soonestDates: IsoDate[] = [];
  const lastDate = () => soonestDates[size - 1] ?? null;
  const canPlace = ({ date }: Occurrence) => date <= (lastDate() ?? date);
  return {
    lastDate,
    offer(item: Item, occurrences: Occurrence[]) {
      for (const occurrence of occurrences) {
        if (!canPlace(occurrence)) continue;
        candidates.push({ item, occurrence });
        if (occurrence.date === lastDate()) continue;
        soonestDates.push(occurrence.date);
        soonestDates.sort().splice(size);
      }
    },
    soonest: (): Planned<Item>[] =>
      candidates
        .filter(({ occurrence }) => canPlace(occurrence))
        .map(({ item, occurrence }) => ({
          item,
          occurrence,
          fireAt: instantAt(occurrence.date, occurrence.time, zone),
        }))
        .sort(inFiringOrder)
        .slice(0, size),
  };
}

/** Returns the item's snooze if its deadline is still that of one of the item's periods. */
export function getValidSnooze(item: Plannable): Occurrence | null {
  return item.snooze && hasPeriod(item, item.snooze.deadlineDate) ? item.snooze : null;
}

/** Returns the upcoming snooze of `item`, unless a regular alert of `item` fires at that instant. */
function getSnoozeOccurrences(
  item: Plannable,
  laterPeriods: Planned<Plannable>[],
  moment: Moment,
): Occurrence[] {
  const snooze = getValidSnooze(item);
  if (!snooze || !isUpcoming(item, snooze, moment)) return [];
  const getInstant = ({ date, time }: Occurrence) => instantAt(date, time, moment.zone);
  const fireAt = getInstant(snooze);
  const isDuplicate =
    getOccurrences(item, moment).some((other) => getInstant(other) === fireAt) ||
    laterPeriods.some((other) => other.item === item && other.fireAt === fireAt);
  return isDuplicate ? [] : [snooze];
}

/** Schedules the earliest `MOST_SCHEDULED` of `eligible`. The rest are left out with `excluded`. */
export function createPlan<Item extends Plannable>(
  eligible: Planned<Item>[],
  excluded: Planned<Item>[],
): Plan<Item> {
  const sorted = [...eligible].sort(inFiringOrder);
  const leftOut = [...sorted.slice(MOST_SCHEDULED), ...excluded].sort(inFiringOrder);
  return { scheduled: sorted.slice(0, MOST_SCHEDULED), firstLeftOut: leftOut[0] ?? null };
}

/** Selects the reminders to schedule for `items`, all of which must be active. */
export function planReminders<Item extends Plannable>(items: Item[], moment: Moment): Plan<Item> {
  // Each list keeps one more than can be scheduled, to learn what is left out first.
  const current = shortlist<Item>(MOST_SCHEDULED + 1, moment.zone);
  const later = shortlist<Item>(MOST_FOR_LATER_PERIODS + 1, moment.zone);
  const outOfRange = shortlist<Item>(1, moment.zone);

  for (const item of items) {
    const { within, beyond } = getLaterOccurrences(item, moment, later.lastDate());
    current.offer(item, getOccurrences(item, moment));
    later.offer(item, within);
    outOfRange.offer(item, beyond);
  }

  const laterPeriods = later.soonest();
  const laterOverflow = laterPeriods.splice(MOST_FOR_LATER_PERIODS);
  for (const item of items) current.offer(item, getSnoozeOccurrences(item, laterPeriods, moment));
  return createPlan(
    [...current.soonest(), ...laterPeriods],
    [...laterOverflow, ...outOfRange.soonest()],
  );
}

import type { IsoDate } from '../calendar';
import { instantAt } from '../zone';
import {
  isAhead,
  laterOccurrences,
  occurrencesFor,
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

/** An item's snooze, unless it has passed or another of its alerts fires at that instant. */
function snoozeOf({ snooze }: Plannable, others: Occurrence[], moment: Moment): Occurrence[] {
  if (!snooze || !isAhead(snooze, moment)) return [];
  const fireAt = ({ date, time }: Occurrence) => instantAt(date, time, moment.zone);
  return others.some((other) => other.date === snooze.date && fireAt(other) === fireAt(snooze))
    ? []
    : [snooze];
}

/** Chooses which reminders of these active items the phone should hold. */
export function planReminders<Item extends Plannable>(items: Item[], moment: Moment): Plan<Item> {
  // Each list keeps one more than can be scheduled, to learn what is left out first.
  const current = shortlist<Item>(MOST_SCHEDULED + 1, moment.zone);
  const later = shortlist<Item>(MOST_FOR_LATER_PERIODS + 1, moment.zone);
  const tooFar = shortlist<Item>(1, moment.zone);

  for (const item of items) {
    const own = occurrencesFor(item, moment);
    const { within, beyond } = laterOccurrences(item, moment, later.lastDate());
    current.offer(item, own);
    current.offer(item, snoozeOf(item, own.concat(within), moment));
    later.offer(item, within);
    tooFar.offer(item, beyond);
  }

  const laterPeriods = later.soonest();
  const crowdedOut = laterPeriods.splice(MOST_FOR_LATER_PERIODS);
  const scheduled = [...current.soonest(), ...laterPeriods].sort(inFiringOrder);
  const leftOut = [...scheduled.splice(MOST_SCHEDULED), ...crowdedOut, ...tooFar.soonest()];
  return { scheduled, firstLeftOut: leftOut.sort(inFiringOrder)[0] ?? null };
}

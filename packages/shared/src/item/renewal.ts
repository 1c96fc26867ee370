import {
  addDays,
  addLength,
  dayOf,
  daysBetween,
  monthsBetween,
  type IsoDate,
  type Length,
} from '../calendar';
import { periodLength, type Period } from '../period';
import type { ItemFields } from '../schemas/item';

/** The fields that say when an item is charged. */
export type Billing = Pick<
  ItemFields,
  'deadlineDate' | 'noticeDays' | 'billingDay' | 'renewalPeriod'
>;

export const repeats = (item: Pick<Billing, 'renewalPeriod'>): boolean =>
  item.renewalPeriod !== 'none';

export const chargeDate = (item: Pick<Billing, 'deadlineDate' | 'noticeDays'>): IsoDate =>
  addDays(item.deadlineDate, item.noticeDays);

/** An edit keeps the stored billing day unless it changes the charge date. */
export const getBillingDayAfterEdit = (
  stored: Billing,
  edited: Pick<Billing, 'deadlineDate' | 'noticeDays'>,
): number | null => (chargeDate(edited) === chargeDate(stored) ? stored.billingDay : null);

function lengthOf({ renewalPeriod }: Billing): Length {
  const length = periodLength(renewalPeriod);
  if (!length) throw new Error('Only a repeating item has other periods.');
  return length;
}

/** The charge that many periods after the stored one. Counting from there keeps it from drifting. */
export function chargeAfter(item: Billing, periods: number): IsoDate {
  if (periods === 0) return chargeDate(item);
  const { count, unit } = lengthOf(item);
  return addLength(
    chargeDate(item),
    { count: count * periods, unit },
    item.billingDay ?? undefined,
  );
}

export const deadlineAfter = (item: Billing, periods: number): IsoDate =>
  addDays(chargeAfter(item, periods), -item.noticeDays);

/** How many periods must pass for the deadline to fall on or after `date`. */
export function periodsUntil(item: Billing, date: IsoDate): number {
  if (item.deadlineDate >= date) return 0;
  const { count, unit } = lengthOf(item);
  const [from, to] = [chargeDate(item), addDays(date, item.noticeDays)];
  const elapsed =
    unit === 'days' || unit === 'weeks'
      ? daysBetween(from, to) / (unit === 'weeks' ? 7 : 1)
      : monthsBetween(from, to) / (unit === 'years' ? 12 : 1);
  const periods = Math.floor(elapsed / count);
  return chargeAfter(item, periods) >= to ? periods : periods + 1;
}

/** How many periods after the stored deadline `date` is. Null if no period has that deadline. */
export function periodsAhead(item: Billing, date: IsoDate): number | null {
  const periods = repeats(item) ? periodsUntil(item, date) : 0;
  return deadlineAfter(item, periods) === date ? periods : null;
}

/** Whether `deadlineDate` is the stored deadline of `item` or that of a later period. */
export const hasPeriod = (item: Billing, deadlineDate: IsoDate): boolean =>
  periodsAhead(item, deadlineDate) !== null;

/** The change that moves a renewal on, keeping its billing day: Jan 31, Feb 28, Mar 31. */
export function renewed(item: Billing, periods = 1): Pick<Billing, 'deadlineDate' | 'billingDay'> {
  const { unit } = lengthOf(item);
  const followsMonths = unit === 'months' || unit === 'years';
  return {
    deadlineDate: deadlineAfter(item, periods),
    billingDay: followsMonths ? (item.billingDay ?? dayOf(chargeDate(item))) : null,
  };
}

/** The change that makes a trial a renewal. Its first charge is agreed, so the next one is due. */
export function kept(trial: Billing, renewalPeriod: Period) {
  return {
    type: 'renewal',
    renewalPeriod,
    planPeriod: null,
    ...renewed({ ...trial, renewalPeriod }),
  } satisfies Partial<ItemFields>;
}

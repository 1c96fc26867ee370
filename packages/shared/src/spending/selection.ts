import type { IsoDate } from '../calendar';

/** A sum of money, always in one currency. */
export type Figure = { currency: string } & (
  | { show: 'saved' | 'atStake' | 'monthly' | 'yearly' }
  /** `month` is its first day. */
  | { show: 'charges'; month: IsoDate }
);

/** The items behind a figure, or those that no figure can count for want of a price. */
export type ItemSelection = Figure | { show: 'unpriced' };

/** What a tap on the Money screen leads to. */
export type MoneySelection = ItemSelection | { show: 'months'; currency: string };

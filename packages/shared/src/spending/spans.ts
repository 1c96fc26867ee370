import { addDays, addMonths, type IsoDate } from '../calendar';
import { chargeAfter, deadlineAfter, periodsUntil, repeats, type Billing } from '../item/renewal';

export const STAKE_DAYS = 30;
export const CHART_MONTHS = 12;

/** The days from `start` up to, but without, `end`. */
export interface Span {
  start: IsoDate;
  end: IsoDate;
}

/** Takes in the thirtieth day, so a 30-day trial counts from the day that it starts. */
export const stakeSpan = (today: IsoDate): Span => ({
  start: today,
  end: addDays(today, STAKE_DAYS + 1),
});

/** The first days of this month and of the eleven after it. */
export const chartMonths = (today: IsoDate): IsoDate[] =>
  Array.from({ length: CHART_MONTHS }, (_, ahead) => addMonths(today, ahead, 1));

/** The part of a month that is still to come. */
export const monthSpan = (month: IsoDate, today: IsoDate): Span => ({
  start: month < today ? today : month,
  end: addMonths(month, 1),
});

const periodsTo = (item: Billing, date: IsoDate) => (repeats(item) ? periodsUntil(item, date) : 0);

export const firstDeadlineIn = (item: Billing, { start }: Span): IsoDate =>
  deadlineAfter(item, periodsTo(item, start));

export const firstChargeIn = (item: Billing, { start }: Span): IsoDate =>
  chargeAfter(item, periodsTo(item, addDays(start, -item.noticeDays)));

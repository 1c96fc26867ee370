/** A calendar date with no zone, as YYYY-MM-DD. Two of them compare correctly as strings. */
export type IsoDate = string;

export type Unit = 'days' | 'weeks' | 'months' | 'years';

export interface Length {
  count: number;
  unit: Unit;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Every day in UTC has 24 hours, so dates are counted there. Zones are the job of zone.ts.
const dateAt = (utcMillis: number): IsoDate => new Date(utcMillis).toISOString().slice(0, 10);

/** Whether the text is a date that exists, between the years 1900 and 2999. */
export function isIsoDate(text: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  const millis = Date.parse(text);
  return !Number.isNaN(millis) && dateAt(millis) === text;
}

/** The date with these parts (January is 1), or null if there is none. */
export function dateFromParts(year: number, month: number, day: number): IsoDate | null {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return isIsoDate(date) ? date : null;
}

export const yearOf = (date: IsoDate) => Number(date.slice(0, 4));
export const monthOf = (date: IsoDate) => Number(date.slice(5, 7));
export const dayOf = (date: IsoDate) => Number(date.slice(8));

export const addDays = (date: IsoDate, days: number): IsoDate =>
  days === 0 ? date : dateAt(Date.parse(date) + days * DAY_MS);

/** Lands on `day` of the month, or on the last day of a month that is too short for it. */
export function addMonths(date: IsoDate, months: number, day = dayOf(date)): IsoDate {
  const year = yearOf(date);
  const monthIndex = monthOf(date) - 1 + months;
  return dateAt(Math.min(Date.UTC(year, monthIndex, day), Date.UTC(year, monthIndex + 1, 0)));
}

export function addLength(date: IsoDate, { count, unit }: Length, day?: number): IsoDate {
  switch (unit) {
    case 'days':
      return addDays(date, count);
    case 'weeks':
      return addDays(date, count * 7);
    case 'months':
      return addMonths(date, count, day);
    case 'years':
      return addMonths(date, count * 12, day);
  }
}

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** How many month boundaries lie between the dates, whatever their days. */
export const monthsBetween = (from: IsoDate, to: IsoDate): number =>
  (yearOf(to) - yearOf(from)) * 12 + monthOf(to) - monthOf(from);

/** The span between two dates, in the largest unit that gives it exactly. */
export function lengthBetween(from: IsoDate, to: IsoDate): Length {
  const months = monthsBetween(from, to);
  if (months === 0 || addMonths(from, months) !== to) {
    return { count: daysBetween(from, to), unit: 'days' };
  }
  return months % 12 === 0
    ? { count: months / 12, unit: 'years' }
    : { count: months, unit: 'months' };
}

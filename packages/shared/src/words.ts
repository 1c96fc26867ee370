import type { Length } from './calendar';
import { periodLength, type Period } from './period';

/** "1 day", "1,200 days". */
export function counted(count: number, one: string, many = `${one}s`): string {
  const grouped = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${grouped} ${count === 1 ? one : many}`;
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "a, b and c". */
export const listed = (parts: readonly string[]): string =>
  parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;

/** Joins with "·", leaving out what is empty. */
export const dotted = (...parts: (string | null | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "in 3 days", "today", "1 day ago". */
export function daysAway(days: number): string {
  if (days === 0) return 'today';
  return days > 0 ? `in ${counted(days, 'day')}` : `${counted(-days, 'day')} ago`;
}

export const lengthName = ({ count, unit }: Length): string => counted(count, unit.slice(0, -1));

/** "Monthly", "Every 3 months". */
export const periodName = (period: Period): string => capitalised(period);

/** What follows a price: "a month", "every 3 months", or nothing for a single charge. */
export function perPeriod(period: Period): string {
  const length = periodLength(period);
  if (!length) return '';
  return length.count === 1 ? `a ${length.unit.slice(0, -1)}` : period;
}

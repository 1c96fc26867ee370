import type { Length, Unit } from './calendar';
import { LIMITS } from './limits';

/** How often something is charged, spelled as in the CSV and the bundle. */
export type Period = 'none' | 'daily' | 'weekly' | 'monthly' | 'yearly' | `every ${number} ${Unit}`;

const ONCE_PER = { days: 'daily', weeks: 'weekly', months: 'monthly', years: 'yearly' } as const;

export const UNITS = Object.keys(ONCE_PER) as Unit[];

export const periodOf = ({ count, unit }: Length): Period =>
  count === 1 ? ONCE_PER[unit] : `every ${count} ${unit}`;

/** The time from one charge to the next. Null for `none`, and for text that is no period. */
export function periodLength(period: string): Length | null {
  const single = UNITS.find((unit) => ONCE_PER[unit] === period);
  if (single) return { count: 1, unit: single };
  const match = /^every ([1-9]\d*) (days|weeks|months|years)$/.exec(period);
  if (!match) return null;
  const count = Number(match[1]);
  return count >= 2 && count <= LIMITS.periodCount ? { count, unit: match[2] as Unit } : null;
}

export const isPeriod = (value: unknown): value is Period =>
  typeof value === 'string' && (value === 'none' || periodLength(value) !== null);

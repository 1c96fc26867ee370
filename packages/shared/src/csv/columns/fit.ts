import { hostOf, withScheme } from '../../link';
import { currencyMark, isCurrencyCode, readPrice } from '../cells/amounts';
import { datePartsPreferring } from '../cells/dates';
import { readAnswer, readStatus, typeAmong } from '../cells/keywords';
import { readLengths, readPeriod } from '../cells/lengths';
import { readReminderDays, readTime } from '../cells/reminders';
import type { Meaning } from '../reading';
import { TRIAL } from '../vocabulary/headerWords';
import { TYPE_VALUES } from '../vocabulary/values';
import { hasAny, wordsOf } from '../vocabulary/words';
import type { Column } from './column';

type Test = (cell: string, column: Column) => unknown;

/** The part of a column's sample that passes a test. */
export const share = (column: Column, test: Test): number =>
  column.sample.filter((cell) => test(cell, column)).length / Math.max(column.sample.length, 1);

export const isDate: Test = (cell, { words }) => {
  const parts = datePartsPreferring(cell, 'day-first');
  // 9.12 is likelier an amount, and a bare 15 is a date only under a header such as "Billing day".
  if (!parts || /^-|^\d+[.,]\d\d?$/.test(cell)) return parts?.year && parts.day;
  return parts.month || /[a-z]/i.test(cell) || words.includes('day') || words.includes('date');
};

export const isAnswer: Test = (cell) => readAnswer(cell) !== null;

export const isType: Test = (cell) =>
  wordsOf(cell).length <= 3 && typeAmong(wordsOf(cell), TYPE_VALUES);

export const isWordy: Test = (cell, column) =>
  !isDate(cell, column) &&
  !isAnswer(cell, column) &&
  !readPrice(cell, '.') &&
  !/^https?:/i.test(cell);

const isLength: Test = (cell, { unit }) => readLengths(cell, unit ?? 'years');

/** What a value of each meaning looks like. Any text suits the others. */
export const LOOKS_LIKE = {
  deadline: isDate,
  start: isDate,
  length: isLength,
  amount: (cell) => readPrice(cell, '.'),
  currency: (cell) => isCurrencyCode(cell) || cell.split(/[\s()]+/).some(currencyMark),
  period: (cell, { unit }) => readPeriod(cell, unit),
  type: (cell, column) => (hasAny(column.words, TRIAL) ? isAnswer : isType)(cell, column),
  status: (cell, column) =>
    column.words.includes('status') ||
    readStatus(cell) ||
    isAnswer(cell, column) ||
    isDate(cell, column),
  link: (cell) => /[a-z]/i.test(cell) && hostOf(withScheme(cell)),
  reminders: readReminderDays,
  alertTime: readTime,
  lifetime: isAnswer,
} satisfies Partial<Record<Meaning, Test>>;

/** A third is enough, since the odd cells of a column are all different and the good ones repeat. */
export function fits(column: Column, meaning: Meaning): boolean {
  // "Monthly" among "3 months" shows periods, and a column of Y and N isn't yearly.
  if (
    meaning === 'length' &&
    share(column, (cell) => readPeriod(cell) && !isLength(cell, column)) >= 1 / 3
  )
    return false;
  if (meaning === 'period' && share(column, isAnswer) === 1) return false;
  const tests: Partial<Record<Meaning, Test>> = LOOKS_LIKE;
  const test = tests[meaning];
  if (!test) return column.values.length > 0;
  // "No", "None" and "$" are placeholders elsewhere, but can be all that one of these holds.
  const sample = column.sample.length > 0 ? column.sample : column.values.slice(0, 1);
  return share({ ...column, sample }, test) >= 1 / 3;
}

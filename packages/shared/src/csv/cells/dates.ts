import { addDays, dateFromParts, dayOf, monthOf, yearOf, type IsoDate } from '../../calendar';
import type { DateOrder } from '../../dateOrder';
import { DATE_FILLER, MONTHS } from '../vocabulary/values';
import { wordsOf } from '../vocabulary/words';

/** A date as written, which can lack parts: "5 Mar", "March 2027", "15th". */
export interface DateParts {
  year?: number | undefined;
  month?: number;
  day?: number;
}

// It stops short of "→", so that a date range is never parsed as its start date.
const TIME_SUFFIX = /(?:t|\b)(?:\d\d?:\d\d(?::[\d.]+)?\s*(?:[ap]\.?m\.?)?|\d\d?\s*[ap]m\b)[^→]*$/i;

// Spreadsheets count days from here. The range runs from 1954 to 2119.
const SERIAL = { zero: '1899-12-30', least: 20_000, most: 80_000 };

const fullYear = (digits: string) => Number(digits) + (digits.length === 2 ? 2000 : 0);

const monthNamed = (word: string) =>
  word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;

function fromOneNumber(digits: string): DateParts | null {
  const number = Number(digits);
  if (digits.length === 8) {
    return {
      year: Math.floor(number / 10_000),
      month: Number(digits.slice(4, 6)),
      day: number % 100,
    };
  }
  if (number < SERIAL.least || number > SERIAL.most) return number <= 31 ? { day: number } : null;
  const date = addDays(SERIAL.zero, number);
  return { year: yearOf(date), month: monthOf(date), day: dayOf(date) };
}

function fromNumbers([a, b, c]: string[], order: DateOrder): DateParts | null {
  if (!a) return null;
  if (!b) return fromOneNumber(a);
  if (c && (a.length === 4 || (order === 'year-first' && c.length < 4))) {
    return { year: fullYear(a), month: Number(b), day: Number(c) };
  }
  if (a.length === 4) return { year: Number(a), month: Number(b) };
  if (b.length === 4) return c ? null : { year: Number(b), month: Number(a) };
  const [day, month] = order === 'day-first' ? [a, b] : [b, a];
  return { year: c ? fullYear(c) : undefined, month: Number(month), day: Number(day) };
}

function aroundMonth(month: number, [a, b, extra]: string[]): DateParts | null {
  if (!a || extra) return null;
  if (a.length === 4) return { year: Number(a), month, ...(b && { day: Number(b) }) };
  return { year: b ? fullYear(b) : undefined, month, day: Number(a) };
}

const LEAP_YEAR = 2000;

// Excel's mmm-yy format. It writes a day and a month the other way round, as "27-Mar".
const MONTH_AND_SHORT_YEAR = /^([a-z]{3,9})(?:-| ?['’])(\d\d)$/i;
// "12 month" is a length, although "12th of the month" is a date.
const LENGTH_IN_MONTHS = /^\d+\W*mon/i;

/** Returns null if `cell` is not a date in that `order`. Any time and UTC offset are ignored. */
function parseDateParts(cell: string, order: DateOrder): DateParts | null {
  if (cell.length > 80 || LENGTH_IN_MONTHS.test(cell)) return null;
  const text = cell
    .replace(TIME_SUFFIX, '')
    .replace(/^(\d{5})[.,]\d+$/, '$1')
    .replace(MONTH_AND_SHORT_YEAR, '$1 20$2');
  const numbers: string[] = [];
  let month = 0;
  for (const word of wordsOf(text)) {
    if (/\d/.test(word)) numbers.push(word);
    else if (DATE_FILLER.has(word)) continue;
    else if (month === 0 && monthNamed(word)) month = monthNamed(word);
    else return null;
  }
  if (numbers.length > 3 || /[$€£%]/.test(text)) return null;
  const parts = month ? aroundMonth(month, numbers) : fromNumbers(numbers, order);
  return parts && dateFromParts(LEAP_YEAR, parts.month ?? 1, parts.day ?? 1) ? parts : null;
}

/** 25/12/2027 has one reading, whatever order its column is in. */
export const datePartsPreferring = (cell: string, order: DateOrder): DateParts | null =>
  parseDateParts(cell, order) ??
  parseDateParts(cell, 'day-first') ??
  parseDateParts(cell, 'month-first');

export const wholeDate = ({ year, month, day }: DateParts): IsoDate | null =>
  year && month && day ? dateFromParts(year, month, day) : null;

/** What programs write for no date: the year 1, a spreadsheet's day 0, or the Unix epoch. */
export const isZeroDate = (parts: DateParts): boolean =>
  parts.year !== undefined &&
  (parts.year <= 1905 ||
    (parts.year <= 1970 && ['1969-12-31', '1970-01-01'].includes(wholeDate(parts) ?? '')));

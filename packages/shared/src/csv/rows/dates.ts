import { addMonths, dateFromParts, monthOf, type IsoDate } from '../../calendar';
import { datePartsPreferring, isZeroDate, wholeDate } from '../cells/dates';
import { placeholderIn } from '../cells/keywords';
import type { Column } from '../columns/column';
import { perValue, type RowReader } from './rowReader';

const writtenIn = perValue((cell, column, plan) => {
  const parts = datePartsPreferring(cell, plan.orderOf(column));
  // A formula such as start + 365 leaves a small number where the start is blank.
  const isZero = parts
    ? isZeroDate(parts) && plan.sheet.dialect !== 'betimes'
    : /^(-\d+|\d{1,3}|0+\W0+\W\d+|0?1\W0+\W(19)?00)$/.test(cell);
  return {
    parts,
    date: parts && wholeDate(parts),
    isBlank: isZero || placeholderIn(cell) !== null,
  };
});

export const statesDate = (row: RowReader, column: Column): boolean =>
  !writtenIn(row, column).isBlank;

/** A date without its year or month is the nearest such day from `from`, in that direction. */
export function dateIn(
  row: RowReader,
  column: Column,
  from: IsoDate,
  direction: 'next' | 'last',
): IsoDate | null {
  const { parts, date } = writtenIn(row, column);
  if (date || !parts) return date;
  const { year, month, day } = parts;
  if (year !== undefined) {
    if (day !== undefined || !month) return null;
    row.remarks.push(`“${column.header}” gives no day, so the 1st of the month was taken.`);
    return dateFromParts(year, month, 1);
  }
  row.remarks.push(
    `“${column.header}” gives no ${month ? 'year' : 'month'}, so the ${direction} such day was taken.`,
  );
  const months = month ? month - monthOf(from) : 0;
  const near = addMonths(from, months, day);
  if (direction === 'next' ? near >= from : near <= from) return near;
  return addMonths(from, months + (month ? 12 : 1) * (direction === 'next' ? 1 : -1), day);
}

export function startOf(row: RowReader): IsoDate | null {
  const [column, ...others] = row.plan.mapping.start.filter((each) => statesDate(row, each));
  if (!column) return null;
  for (const other of others) {
    if (row.cell(other) !== row.cell(column)) row.keep(other, 'is a second start date');
  }
  return dateIn(row, column, row.plan.context.today, 'last') ?? row.keep(column);
}

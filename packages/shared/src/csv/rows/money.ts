import { currencyOf } from '../../currencies';
import { LIMITS } from '../../limits';
import { fromCents, toCents } from '../../money';
import type { Period } from '../../period';
import { currencyMark, isCurrencyCode, readPrice } from '../cells/amounts';
import { readPeriod } from '../cells/lengths';
import type { Column } from '../columns/column';
import { perValue, type RowReader } from './rowReader';

// Money has two decimal places, so with nothing else to go by "1.299" is over a thousand.
const priceIn = perValue((cell, _, plan) => readPrice(cell, plan.decimalSeparator ?? ''));

const periodIn = perValue((cell, { unit }) => readPeriod(cell, unit));

const markIn = perValue((cell) => {
  const text = cell.normalize('NFKC');
  if (isCurrencyCode(text)) return text;
  const marks = [text, ...text.split(/[\s()]+/)].flatMap((part) => currencyMark(part) ?? []);
  return marks.find(isCurrencyCode) ?? marks[0] ?? null;
});

function amountIn(row: RowReader, column: Column): number | null {
  const { sheet, context, decimalSeparator } = row.plan;
  const written = priceIn(row, column)?.amount ?? NaN;
  const amount = fromCents(toCents(Math.abs(written)));
  if (!(amount <= LIMITS.amount)) return row.keep(column);

  if (written < 0) row.remarks.push('A negative amount was taken as a cost.');
  if (amount !== Math.abs(written)) row.remarks.push('The amount was rounded to 2 decimal places.');
  if (
    !decimalSeparator &&
    amount >= 1000 &&
    readPrice(row.cell(column), context.decimalSeparator)?.amount !== written
  ) {
    row.remarks.push(`An amount such as 1${context.decimalSeparator}299 was read as thousands.`);
  }
  return amount === 0 && sheet.dialect === 'homebox' ? null : amount;
}

/** A code beside the amount comes first, then the currency column, a symbol, and the header. */
function markOf(row: RowReader, amountColumn: Column | undefined): string | null {
  const beside = amountColumn && priceIn(row, amountColumn)?.mark;
  const [column] = row.plan.mapping.currency;
  const stated = column && (markIn(row, column) ?? (row.text(column) ? row.keep(column) : null));
  const marks = [beside, stated].flatMap((mark) => mark ?? []);
  const mark = marks.find(isCurrencyCode) ?? marks[0];
  const ofHeader = amountColumn?.mark ?? null;
  // Under "Price (CAD)", $ is Canadian, though € is still the euro.
  const headerSettles =
    mark && ofHeader && currencyOf(mark, ofHeader.toUpperCase()) === ofHeader.toUpperCase();
  return !mark || headerSettles ? ofHeader : mark;
}

export interface Money {
  amount: number | null;
  currency: string;
  period: Period | null;
}

export function moneyOf(row: RowReader): Money {
  const phoneCurrency = row.plan.context.currency;
  const statedPeriod = row.value('period', periodIn);
  const [twoWay] = row
    .filled('period')
    .flatMap((column) => /^bi.?(week|month|annual)\w*/i.exec(row.cell(column)) ?? []);
  if (twoWay) row.remarks.push(`“${twoWay}” was taken as ${statedPeriod}.`);

  // Of "Monthly cost" and "Yearly cost", the one that is really charged.
  const columns = row.filled('amount');
  const column = columns.find(({ period }) => !period || period === statedPeriod) ?? columns[0];
  for (const other of columns) if (other !== column) row.keep(other, 'is a second amount');
  if (column?.period && statedPeriod && column.period !== statedPeriod) {
    row.remarks.push(
      `“${column.header}” was taken as the amount of each charge, though the period differs.`,
    );
  }

  const amount = column ? amountIn(row, column) : null;
  const mark = markOf(row, column);
  const currency = mark ? (currencyOf(mark, phoneCurrency) ?? mark.toUpperCase()) : phoneCurrency;
  if (amount !== null && !mark)
    row.remarks.push(`No currency is given, so amounts are in ${currency}.`);
  if (mark && currency !== phoneCurrency && /^([$¥]|kr|rs)\.?$/i.test(mark)) {
    row.remarks.push(`“${mark}” was taken as ${currency}.`);
  }
  const period =
    statedPeriod ?? (column && (priceIn(row, column)?.period ?? column.period)) ?? null;
  return { amount, currency, period };
}

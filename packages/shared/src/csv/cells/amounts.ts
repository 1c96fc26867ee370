import { currencyOf } from '../../currencies';
import { parseDecimal } from '../../money';
import type { Period } from '../../period';
import { CURRENCY_NAMES } from '../vocabulary/values';
import { wordsOf } from '../vocabulary/words';
import { readPeriod } from './lengths';

export interface Price {
  /** As written: it can be negative, or have more than two decimal places. */
  amount: number;
  /** The code or symbol beside it. */
  mark: string | null;
  /** From "9.99/mo". */
  period: Period | null;
}

/** A code or symbol that `currencyOf` knows, from that or from a name such as "euros". */
export const currencyMark = (text: string): string | null =>
  currencyOf(text, '') ? text : (CURRENCY_NAMES.get(wordsOf(text).join(' ')) ?? null);

export const isCurrencyCode = (mark: string): boolean => /^[a-z]{3}$/i.test(mark);

const PRICE = /^(\D*?)((?:\B[.,])?\d(?:[\d.,'’ ]*\d)?)(?:e([+-]?\d+))?(?:[.,][-–]+)?(.*)$/i;
const FILLER = /^(about|approx|around|ca|from|then|only|each|plus|incl?|tax|vat|\.)\.?$/i;

/** "$1,299.00", "9,95 €", "USD 12/month", "(4.50)", "Free". */
export function readPrice(cell: string, decimalSeparator: string): Price | null {
  if (cell.length > 60) return null;
  if (/^free\W*$/i.test(cell)) return { amount: 0, mark: null, period: null };
  const [, before = '', digits = '', exponent = '0', after = ''] =
    PRICE.exec(cell.normalize('NFKC')) ?? [];
  const size = parseDecimal(digits, exponent === '0' ? decimalSeparator : digits.charAt(1));
  if (size === null) return null;

  let mark: string | null = null;
  const rest: string[] = [];
  for (const token of `${before} ${after}`.match(/[^\s()/~≈*+'−-]+/g) ?? []) {
    const found = currencyMark(token);
    if (!found && !FILLER.test(token)) rest.push(token);
    // In "$12 CAD" the code says more than the symbol.
    if (found && (!mark || isCurrencyCode(found))) mark = found;
  }
  const period = rest.length > 0 ? readPeriod(rest.join(' ')) : null;
  if (rest.length > 0 && !period) return null;
  return { amount: Number(`${/[-−(]/.test(before) ? '-' : ''}${size}e${exponent}`), mark, period };
}

/** The decimal separator that a column's amounts show, if any does. */
export function decimalSeparatorIn(cells: readonly string[]): string | null {
  for (const cell of cells) {
    const separator = /\d([.,])\d\d?(?![\d.,])/.exec(cell)?.[1];
    if (separator) return separator;
  }
  return null;
}

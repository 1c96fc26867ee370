import type { Length, Unit } from '../../calendar';
import { LIMITS } from '../../limits';
import { isPeriod, periodOf, type Period } from '../../period';
import { foldForSearch } from '../../text';
import { NUMBER_NAMES, PERIOD_NAMES, UNIT_NAMES } from '../vocabulary/values';
import { leadingPhrase, wordsOf } from '../vocabulary/words';

const STOP_WORDS = /\b(calendar|full|and|limited|within)\b/g;

function wholeLength(count: number, unit: Unit): Length | null {
  if (unit === 'years' && !Number.isInteger(count)) return wholeLength(count * 12, 'months');
  return Number.isInteger(count) && count <= LIMITS.lengthCount ? { count, unit } : null;
}

/** Parses "1 year 6 months", "90-day" or "2". A number without a unit uses `headerUnit`. */
export function readLengths(cell: string, headerUnit: Unit | null): Length[] | null {
  if (/^-|[$€£%]/.test(cell)) return null;
  const text = foldForSearch(cell).replace(STOP_WORDS, '');
  const tokens: string[] = text.match(/\d+(?:[.,]\d+)?|[a-z]+/g) ?? [];
  if (tokens.length === 1 && headerUnit) tokens.push(headerUnit);

  const lengths: Length[] = [];
  // Stops at the first unknown token, so "2 years parts, 1 year labor" is not summed.
  for (let index = 0; index < tokens.length; index += 2) {
    const [countToken = '', unitToken = ''] = tokens.slice(index, index + 2);
    const count = Number(NUMBER_NAMES.get(countToken) ?? countToken.replace(',', '.'));
    const unit = UNIT_NAMES.get(unitToken);
    const length = unit && wholeLength(count, unit);
    if (!length || !continues(lengths.at(-1), length)) break;
    lengths.push(length);
  }
  return lengths.length > 0 ? lengths : null;
}

const ROUGH_DAYS = { days: 1, weeks: 7, months: 30, years: 360 };

/** "1 year 6 months" continues; "2 years (24 months)" says the same thing twice. */
const continues = (last: Length | undefined, next: Length) =>
  !last || next.count * ROUGH_DAYS[next.unit] < ROUGH_DAYS[last.unit];

/** "Quarterly", "per month", "Every 2 Weeks". */
export function readPeriod(cell: string, headerUnit: Unit | null = null): Period | null {
  const text = foldForSearch(cell)
    .replace(/^\W*((billed|paid|charged|renews)\s+)?/, '')
    .replace(/^(once\s+)?(every|each|per|a)\s+/, '');
  const named = leadingPhrase(text, PERIOD_NAMES);
  if (named) return named;
  const unit = UNIT_NAMES.get(wordsOf(text)[0] ?? '');
  const [length, more] = unit ? [{ count: 1, unit }] : (readLengths(text, headerUnit) ?? []);
  const period = length && !more && periodOf(length);
  return isPeriod(period) ? period : null;
}

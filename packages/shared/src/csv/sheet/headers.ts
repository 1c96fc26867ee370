import { datePartsPreferring, wholeDate } from '../cells/dates';
import { HEADER_RULES, HEADER_WORDS, type HeaderRule } from '../vocabulary/headerRules';
import { hasAny, wordsOf } from '../vocabulary/words';
import type { Row } from './records';

const LONGEST_HEADER = 80;
const LONGEST_JOINED_WORDS = 30;

/** "purchasedate" as its known words, or null if it isn't made of them. */
function unjoined(word: string): string[] | null {
  if (HEADER_WORDS.has(word)) return [word];
  if (word.length > LONGEST_JOINED_WORDS) return null;
  for (let cut = word.length - 2; cut >= 2; cut--) {
    const rest = HEADER_WORDS.has(word.slice(0, cut)) && unjoined(word.slice(cut));
    if (rest) return [word.slice(0, cut), ...rest];
  }
  return null;
}

/** The same words for "Purchase date", "purchaseDate", "PURCHASEDATE" and "HB.purchase_date". */
export const headerWordsOf = (header: string): string[] =>
  wordsOf(
    header
      .slice(0, LONGEST_HEADER)
      .replace(/^hb[\W_]/i, '')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/#$/, ' number'),
  ).flatMap((word) => unjoined(word) ?? word);

export const matches = (found: readonly string[], { needs, unless, alone }: HeaderRule): boolean =>
  needs.every((wanted) => hasAny(found, wanted)) &&
  !(unless && hasAny(found, unless)) &&
  (!alone || found.every((word) => needs.some((wanted) => wanted.has(word))));

export const hasDate = ({ cells }: Row): boolean =>
  cells.some((cell) => wholeDate(datePartsPreferring(cell, 'day-first') ?? {}));

/** How many of a row's cells read as headers. */
export function headerScore(row: Row): number {
  if (hasDate(row)) return 0;
  return row.cells
    .map(headerWordsOf)
    .filter((found) => found.length > 0 && HEADER_RULES.some((rule) => matches(found, rule)))
    .length;
}

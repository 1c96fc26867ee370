import { currencyOf } from '../../currencies';
import { LIMITS } from '../../limits';
import { fromCents, parseDecimal, toCents } from '../../money';
import { overlap, type Span } from '../words/layout';
import type { Passage } from '../words/passage';
import { wordSet, wordTable } from '../words/wordTable';

export type Price = Span & { amount: number; currency: string | null };

const NUMBER = /^\d{1,9}(?:[.,]\d{2,3}){0,3}(?:[.,]\d\d?)?$/;
const MARK_BEFORE = /(?:\b([A-Za-z]{1,3})[.):]{0,2} ?)?([$£€₹¥₩₱])? {0,2}$/;
const MARK_AFTER = /^ ?(?:([A-Za-z]{2,7})\b|([$£€₹])(?! ?\d))/;
const SYMBOL_OF = wordTable({
  'dollar dollars bucks': '$',
  'pound pounds quid': '£',
  'euro euros': '€',
  'rupee rupees': 'Rs',
});
/** Currency codes that on a receipt are far more often words. */
const ALSO_WORDS = wordSet('all amd bam bob cop cup gel kgs mad mop pen sos top try');
const MEASURE = /^ ?(?:%|(?:am|[gmt]b|kg|lb|inch)\b)/i;
const MOST_NUMBERS = 600;

export function currencyNamed(mark: string, phoneCurrency: string): string | null {
  const lower = mark.toLowerCase();
  return !mark || ALSO_WORDS.has(lower)
    ? null
    : currencyOf(SYMBOL_OF.get(lower) ?? mark, phoneCurrency);
}

/** A code settles it before a symbol does, so "$9 USD" is in US dollars on any phone. */
function currencyAround(passage: Passage, span: Span, phoneCurrency: string) {
  const sequel = passage.sequel(span);
  const [before = '', letters = '', symbol = ''] =
    MARK_BEFORE.exec(passage.leadUp(span).slice(-8)) ?? [];
  const [, word = '', symbolAfter = ''] = MARK_AFTER.exec(sequel) ?? [];
  // In "Qty 3 EUR 20", the code belongs to the number that follows it.
  const wordAfter = !symbol && /^ ?\w+\.? ?[$£€₹]?\d/.test(sequel) ? '' : word;
  // "A$5" is Australian, and "a $5 fee" isn't.
  const prefixed = letters && before.startsWith(letters + symbol) ? letters + symbol : '';
  const marks = [prefixed, letters, wordAfter, symbol || symbolAfter];
  return marks.map((mark) => currencyNamed(mark, phoneCurrency)).find(Boolean) ?? null;
}

/** In a typed line, a whole number is part of the name ("Office 365") until the line moves on. */
function isTypedPrice(passage: Passage, span: Span, taken: Span[]) {
  const [prefix, suffix] = [passage.leadUp(span), passage.sequel(span)];
  if (!/[ (]$/.test(prefix) || /^[a-z]/i.test(suffix)) return false;
  if (/^(?:\/[a-z]| (?:a|per) | (?:month|year|week)ly| annual)/i.test(suffix)) return true;
  if (
    /\b(?:then|for|paid|cost|costs|fee|price|rent|total) $/i.test(prefix) ||
    passage.textOf(span).includes(',')
  )
    return true;
  const earlier = taken.filter(({ last }) => last < span.first);
  const isDelimited = /^(?:$|,)/.test(suffix) || passage.cuesAt(span.first - 1).length > 0;
  return !/^ pm/i.test(suffix) && passage.anyWithin(earlier, span, isDelimited ? Infinity : 2);
}

function priceAt(passage: Passage, span: Span, taken: Span[], phoneCurrency: string): Price | [] {
  const [text, sequel] = [passage.textOf(span), passage.sequel(span)];
  if (/^\d\d$/.test(text) && /^p\b(?![/.][a-z])/.test(sequel)) {
    return {
      first: span.first,
      last: span.last + 1,
      amount: fromCents(Number(text)),
      currency: 'GBP',
    };
  }
  const currency = currencyAround(passage, span, phoneCurrency);
  const looksLikeMoney = () =>
    /[.,]\d\d$/.test(text) || (passage.isTerse && isTypedPrice(passage, span, taken));
  if (!currency && (MEASURE.test(sequel) || !looksLikeMoney())) return [];
  // Prices have two decimals at most, so three digits after a mark are thousands.
  const amount = parseDecimal(text, '');
  if (amount === null || amount > LIMITS.amount || fromCents(toCents(amount)) !== amount) return [];
  return taken.some((other) => overlap(span, other)) ? [] : { ...span, amount, currency };
}

/** Whether `prices[index]` equals the sum of the two prices before it. */
export function isSumOfPreviousTwo(prices: Price[], index: number): boolean {
  const getCents = (offset: number) => toCents(prices[index + offset]?.amount ?? NaN);
  return getCents(0) === getCents(-1) + getCents(-2);
}

/** The sums of money in the text. `taken` holds the numbers known to be dates or lengths. */
export function findPrices(passage: Passage, taken: Span[], phoneCurrency: string): Price[] {
  const numbers = passage.each({ has: (word) => NUMBER.test(word) }, MOST_NUMBERS);
  return numbers.flatMap((number) => priceAt(passage, number, taken, phoneCurrency));
}

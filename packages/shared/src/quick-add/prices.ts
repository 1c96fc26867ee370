import { currencyOf } from '../currencies';
import { LIMITS } from '../limits';
import { fromCents, parseDecimal } from '../money';
import { overlap, type Passage, type Span } from './passage';

export type Price = Span & { amount: number; currency: string | null };

const NUMBER = /^\d{1,9}(?:[.,]\d{2,3}){0,3}(?:[.,]\d\d?)?$/;
const MARK_BEFORE = /(?:\b([A-Za-z]{2,3})[.):]{0,2} ?)?([$£€₹¥₩₱])? {0,2}$/;
const MARK_AFTER = /^ ?(?:([A-Za-z]{2,7})\b|([$£€₹])(?! ?\d))/;
const SYMBOL_OF_NAME = new Map(
  Object.entries({
    $: 'dollar dollars bucks',
    '£': 'pound pounds quid',
    '€': 'euro euros',
    Rs: 'rupee rupees',
  }).flatMap(([symbol, names]) => names.split(' ').map((name) => [name, symbol] as const)),
);
/** Currency codes that on a receipt are far more often words. */
const ALSO_WORDS = /^(?:all|amd|bam|bob|cop|cup|gel|kgs|mad|mop|pen|sos|top|try)$/i;
const MOST_NUMBERS = 600;

function currencyAround(passage: Passage, span: Span, phoneCurrency: string) {
  const named = (mark = '') =>
    mark && !ALSO_WORDS.test(mark)
      ? currencyOf(SYMBOL_OF_NAME.get(mark.toLowerCase()) ?? mark, phoneCurrency)
      : null;
  const [, letters = '', symbol = ''] = MARK_BEFORE.exec(passage.leadUp(span).slice(-8)) ?? [];
  const [, word, symbolAfter] = MARK_AFTER.exec(passage.sequel(span)) ?? [];
  // In "May 3 EUR 20", the code belongs to the number that follows it.
  const wordAfter = /^ ?\w+\.? ?[$£€₹]?\d/.test(passage.sequel(span)) && !symbol ? '' : word;
  return (
    named(letters && letters + symbol) ??
    named(letters) ??
    named(wordAfter) ??
    named(symbol || symbolAfter)
  );
}

/** Whether a number with no currency beside it is still money. */
function looksLikeMoney(passage: Passage, span: Span, taken: Span[]) {
  const sequel = passage.sequel(span);
  if (
    /^ ?(?:%|[ap]m\b|[gmt]b\b|kg\b|lb\b|in(?:ch)?\b(?! \w))/i.test(sequel) &&
    !/^ ?pm\b/.test(sequel)
  )
    return false;
  if ((passage.isTerse ? /[.,]\d\d$|,/ : /[.,]\d\d$/).test(passage.textOf(span))) return true;
  if (!passage.isTerse || !/[ (]$/.test(passage.leadUp(span)) || /^[a-z]| pm/i.test(sequel))
    return false;
  // A whole number is part of the name ("Office 365") until the line has moved on from that.
  return (
    /^(?:\/[a-z]| (?:a|per) | (?:month|year|week)ly)/i.test(sequel) ||
    /\b(?:then|for|paid|cost|costs) $/i.test(passage.leadUp(span)) ||
    (taken.some(({ last }) => last < span.first) &&
      (/^(?:$|,)/.test(sequel) ||
        passage.cuesAt(span.first - 1).length > 0 ||
        taken.some(({ last }) => last === span.first - 1)))
  );
}

/** The sums of money in the text. `taken` holds the numbers known to be dates or lengths. */
export function findPrices(passage: Passage, taken: Span[], phoneCurrency: string): Price[] {
  const prices: Price[] = [];
  let numbers = 0;
  passage.words.forEach(({ text }, index) => {
    if (text > ':' || !NUMBER.test(text) || numbers++ > MOST_NUMBERS) return;
    const span = { first: index, last: index };
    if (/^\d\d$/.test(text) && /^p\b(?![/.][a-z])/.test(passage.sequel(span))) {
      prices.push({
        first: index,
        last: index + 1,
        amount: fromCents(Number(text)),
        currency: 'GBP',
      });
      return;
    }
    const currency = currencyAround(passage, span, phoneCurrency);
    if (!currency && !looksLikeMoney(passage, span, taken)) return;
    // Prices have two decimals at most, so three digits after a mark are thousands.
    const amount = parseDecimal(text, '');
    if (amount === null || amount > LIMITS.amount || Number(amount.toFixed(2)) !== amount) return;
    if (!taken.some((other) => overlap(span, other))) prices.push({ ...span, amount, currency });
  });
  return prices;
}

import { addDays, lengthBetween, type Length } from '../../calendar';
import type { Span } from '../words/layout';
import type { Passage } from '../words/passage';
import type { Cue } from '../words/vocabulary';
import { wordTable } from '../words/wordTable';
import type { LabelledDate } from './dates';
import { UNIT_WORDS, type LengthMention } from './lengths';

export type PeriodMention = Span & { length: Length };

const PERIOD_WORDS = wordTable<Length>({
  'weekly pw': { count: 1, unit: 'weeks' },
  'fortnightly biweekly': { count: 2, unit: 'weeks' },
  'monthly mthly pcm': { count: 1, unit: 'months' },
  'quarterly qtr': { count: 3, unit: 'months' },
  'semiannual semiannually': { count: 6, unit: 'months' },
  'yearly annual annually': { count: 1, unit: 'years' },
  'biennial biennially': { count: 2, unit: 'years' },
});
const BILLING_CUES: Cue[] = ['subscription', 'renew', 'plan', 'service', 'charge', 'paid', 'trial'];
/** What follows a price in "9.99/mo", "£30 p/m", "£30pm" and "$99 p.a.". */
const PER_UNIT =
  /^(?: ?[A-Z]{3})?(?: ?\/ ?(?:user|seat))?(?: ?\/ ?([a-z]+)| ?p[/.]?([mwa])| (?:for the (?:next |coming )?)?(mo|month|yr|year|wk|week|quarter))\b/i;

/** Everything that says how often something is charged. */
export function findPeriods(
  passage: Passage,
  lengths: LengthMention[],
  prices: Span[],
): PeriodMention[] {
  const adverbs = passage.where(PERIOD_WORDS).map(({ value, ...span }): PeriodMention => {
    const prefix = /\b(half|semi|six|6|bi)[ -]$/i.exec(passage.leadUp(span))?.[1]?.toLowerCase();
    // The 6 of "$6 monthly" is the price.
    if (!prefix || prices.at(-1)?.first === span.first - 1 || /[^\s]6 $/.test(passage.leadUp(span)))
      return { ...span, length: value };
    const length: Length = prefix === 'bi' ? { ...value, count: 2 } : { count: 6, unit: 'months' };
    return { first: span.first - 1, last: span.last, length };
  });
  const suffixes = prices.flatMap((price) => {
    const [written = '', slashed, initial, bare] = PER_UNIT.exec(passage.sequel(price)) ?? [];
    const length = UNIT_WORDS.get(
      (slashed ?? bare ?? initial ?? '').toLowerCase().replace(/^a$/, 'y'),
    );
    const { end } = passage.word(price.last);
    return length && length.count >= 1
      ? { ...passage.spanOf(end, end + written.length), length }
      : [];
  });
  const setDays = passage
    .matches(
      /\b[Ee]very (?:[A-Za-z]{3,6}(day)|\d\d?(?:st|nd|rd|th)(?! [wmy]))\b|\b(?:first|\d\d?[a-z]{2}) of the month/g,
    )
    .map(({ match, ...span }): PeriodMention => ({
      ...span,
      length: { count: 1, unit: match[1] ? 'weeks' : 'months' },
    }))
    .filter((span) => prices.some((price) => passage.steps(price, span) <= 2));
  return (
    [...adverbs, ...suffixes, ...setDays, ...lengths.filter(({ use }) => use === 'period')]
      .filter(({ length }) => length.unit !== 'days' || length.count > 1)
      // "New episodes every week" is no billing period.
      .filter(
        (period) =>
          passage.isTerse ||
          adverbs.includes(period) ||
          prices.some((price) => passage.steps(price, period) <= 12) ||
          passage.near(period, BILLING_CUES, 10) ||
          /frequency:?\s+(?:every )?$/i.test(passage.leadUp(period)),
      )
      .sort((a, b) => a.first - b.first)
  );
}

/** The whole months or years in a range such as "Jan 7 - Feb 7" or "Jan 7 - Feb 6". */
export const billedLength = ({ rangeStart, date }: LabelledDate): Length | undefined =>
  rangeStart &&
  [date, addDays(date, 1)]
    .map((end) => lengthBetween(rangeStart.pastDate, end))
    .find(({ unit }) => unit !== 'days');

import type { Length, Unit } from '../calendar';
import type { Passage, Span } from './passage';

/** What a length measures, as the words right beside it show. */
type Use = 'ahead' | 'ago' | 'notice' | 'period' | 'wait' | 'term';

export type LengthMention = Span & { length: Length; use: Use };

const NUMBERS = new Map<string, number>([
  ...'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
    .split(' ')
    .map((name, index) => [name, index + 1] as const),
  ...'twenty thirty forty fifty sixty seventy eighty ninety'
    .split(' ')
    .map((name, index) => [name, index * 10 + 20] as const),
]);
/** Words that stand for "one" before a unit, as in "your free week". */
const ONE = new Set(['a', 'an', 'first', 'free', 'another', 'every', 'each', 'per', 'trial']);
const FILLERS = new Set([
  'calendar',
  'full',
  'more',
  'whole',
  'free',
  'extra',
  'clear',
  'business',
  'working',
]);

const UNIT_NAMES: [names: string, unit: Unit, size: number][] = [
  ['hour hours hr hrs h', 'days', 1 / 24],
  ['day days night nights d', 'days', 1],
  ['week weeks wk wks w', 'weeks', 1],
  ['fortnight', 'weeks', 2],
  ['month months mo mos mth mths mnth m', 'months', 1],
  ['quarter', 'months', 3],
  ['year years yr yrs y annum', 'years', 1],
];
export const UNIT_WORDS = new Map<string, Length>(
  UNIT_NAMES.flatMap(([names, unit, count]) =>
    names
      .split(' ')
      .flatMap((name) => [name, `${name}'s`].map((word) => [word, { count, unit }] as const)),
  ),
);

const LONGEST: Record<Unit, number> = { days: 4000, weeks: 520, months: 600, years: 50 };

const USES: [use: Use, side: 'leadUp' | 'sequel', pattern: RegExp][] = [
  ['notice', 'sequel', /^'?\s(?:before|prior|ahead|early|in advance|(?:\w+ )?notice)/i],
  ['notice', 'leadUp', /notice(?: period)?(?: of| is|:)?\s+$/i],
  ['wait', 'leadUp', /(?:^|\s)\d\d? ?(?:-|to) ?$/],
  ['wait', 'sequel', /^ (?:(?:a|per) (?:day|week|year)|old|fitness|support|delivery|shipping)/i],
  ['ago', 'sequel', /^ ago/i],
  ['ahead', 'sequel', /^\s(?:left|remain|to go|away|from now)/i],
  ['ahead', 'leadUp', /\b(?:in(?: just| only| about)?|left:|remaining:)\s+$/i],
  ['period', 'leadUp', /(?:\b(?:every|each|per)\s|\/ ?)$/i],
];

const numberIn = (word: string) =>
  /^\d{1,4}(?:\.5)?$/.test(word) ? Number(word) : NUMBERS.get(word);

/** The number that ends at this word: "14", "twenty-one", "fourteen (14)" or "a". */
function countEndingAt(passage: Passage, last: number) {
  const { lower } = passage.word(last);
  const count = numberIn(lower);
  if (count === undefined) return ONE.has(lower) ? { count: 1, first: last } : null;
  const spelled = NUMBERS.get(passage.word(last - 1).lower) ?? 0;
  if (spelled === count) return { count, first: last - 1 };
  return spelled >= 20 && count < 10
    ? { count: spelled + count, first: last - 1 }
    : { count, first: last };
}

function purposeOf(passage: Passage, span: Span): Use {
  const words = passage.textOf(span);
  if (/^(?:every|each|per)/i.test(words)) return 'period';
  const use = USES.find(([, side, pattern]) => pattern.test(passage[side](span)))?.[0];
  // "$9 a month" is a price, whatever follows it.
  if (
    /^a /i.test(words) &&
    /\d(?: [a-z]{3,7})? $/i.test(passage.leadUp(span)) &&
    !/(?:for|in|with) $/i.test(passage.leadUp(span))
  )
    return 'period';
  if (
    /^ (?:from )?today/i.test(passage.sequel(span)) &&
    passage.before(span, ['ends', 'renew', 'charge'], 2)
  )
    return 'ahead';
  if (use !== 'notice' && /business|working/i.test(words)) return 'wait';
  return use ?? (/ more /i.test(words) ? 'ahead' : 'term');
}

/** Every stretch of time in the text: "30-day", "two weeks", "48 hours", "1yr". */
export function findLengths(passage: Passage): LengthMention[] {
  return passage.where(UNIT_WORDS).flatMap(({ last, value: size }) => {
    const unitWord = passage.word(last);
    const previous = passage.word(last - 1);
    const number =
      (FILLERS.has(previous.lower) && countEndingAt(passage, last - 2)) ||
      countEndingAt(passage, last - 1);
    const between = passage.text.slice(previous.end, unitWord.start);
    const fits =
      unitWord.text.length === 1
        ? between === '' && unitWord.text === unitWord.lower
        : /^\)?[\s-]{0,3}$/.test(between);
    if (!number?.count || !fits) return [];
    const isPartYear = size.unit === 'years' && !Number.isInteger(number.count);
    const [count, unit] = isPartYear
      ? [number.count * 12, 'months' as const]
      : [number.count * size.count, size.unit];
    if (count < 1 || count > LONGEST[unit] || (unit !== 'days' && !Number.isInteger(count)))
      return [];
    const span = { first: number.first, last };
    return {
      ...span,
      length: { count: Math.ceil(count), unit },
      use: purposeOf(passage, span),
    };
  });
}

import type { Length, Unit } from '../../calendar';
import { wordAt, type Span } from '../words/layout';
import type { Passage } from '../words/passage';
import { wordSet, wordTable } from '../words/wordTable';

/** What a length measures, as the words right beside it show. */
type Use = 'ahead' | 'ago' | 'notice' | 'period' | 'wait' | 'term';

export type LengthMention = Span & { length: Length; use: Use };

const TO_NINETEEN = `one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMBERS = new Map([
  ...TO_NINETEEN.map((name, index) => [name, index + 1] as const),
  ...TENS.map((name, index) => [name, index * 10 + 20] as const),
]);
/** Words that stand for "one" before a unit, as in "your free week". */
const ONE = wordSet('a an first free another every each per trial');
const FILLERS = wordSet('calendar full more whole free extra clear business working');

export const UNIT_WORDS = wordTable<Length>({
  'hour hours hr hrs h': { count: 1 / 24, unit: 'days' },
  "day days day's davs night nights d": { count: 1, unit: 'days' },
  "week weeks week's wk wks w": { count: 1, unit: 'weeks' },
  "fortnight fortnight's": { count: 2, unit: 'weeks' },
  "month months month's mo mos mth mths mnth m": { count: 1, unit: 'months' },
  quarter: { count: 3, unit: 'months' },
  "year years year's yr yrs y annum": { count: 1, unit: 'years' },
});

const COUNT_AFTER_UNIT = /^(?:\):?|( left| remaining):)\s+([1-9]\d{0,2})(?![.,/:-]?\d)/i;

const LONGEST: Record<Unit, number> = { days: 4000, weeks: 520, months: 600, years: 50 };

const USES: [use: Use, side: 'leadUp' | 'sequel', pattern: RegExp][] = [
  ['ahead', 'leadUp', /\b(?:still (?:got|have)|are (?:just|only)) $/i],
  ['notice', 'sequel', /^'?\s(?:before|prior|ahead|early|in advance|(?:\w+ )?notice)/i],
  ['notice', 'leadUp', /notice(?: period)?(?: of| is|:)?\s+$/i],
  ['wait', 'leadUp', /(?:^|\s)\d\d? ?(?:-|to) ?$/],
  [
    'wait',
    'leadUp',
    /\b(?:takes|(?:refunds|can|may|will|usually) take|allow) (?:up to |about )?$/i,
  ],
  ['wait', 'sequel', /^ (?:(?:a|per) (?:day|week|year)|old|fitness|support|delivery|shipping)/i],
  ['period', 'leadUp', /(?:\b(?:every|each|per)\s|\/ ?)$/i],
  ['ago', 'sequel', /^ ago/i],
  ['ahead', 'sequel', /^\s(?:left|remain|to go|away|from now|until)/i],
  ['ahead', 'leadUp', /\b(?:in(?: just| only| about)?|left:|remaining:)\s+$/i],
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

/** A duration whose unit is in its label: "Warranty (months): 24", "Days remaining: 14". */
function parseLabelledLength(
  passage: Passage,
  unitIndex: number,
  unit: Unit,
): LengthMention | null {
  const { start, end, lower } = passage.word(unitIndex);
  const match = lower.endsWith('s') && COUNT_AFTER_UNIT.exec(passage.sequel(wordAt(unitIndex)));
  if (!match || numberIn(passage.word(unitIndex - 1).lower) !== undefined) return null;
  const count = Number(match[2]);
  if (count > LONGEST[unit]) return null;
  return {
    ...passage.spanOf(start, end + match[0].length),
    length: { count, unit },
    use: match[1] ? 'ahead' : 'term',
  };
}

/** Every stretch of time in the text: "30-day", "two weeks", "48 hours", "1yr". */
export function findLengths(passage: Passage): LengthMention[] {
  return passage.where(UNIT_WORDS).flatMap(({ last, value: size }) => {
    const labelled = size.count === 1 && parseLabelledLength(passage, last, size.unit);
    if (labelled) return labelled;
    const unitWord = passage.word(last);
    const previous = passage.word(last - 1);
    const number =
      (FILLERS.has(previous.lower) && countEndingAt(passage, last - 2)) ||
      countEndingAt(passage, last - 1);
    const between = passage.between(last - 1, last);
    const isAdjacent =
      unitWord.text.length === 1
        ? between === '' && unitWord.text === unitWord.lower
        : /^\)?[\s-]{0,3}$/.test(between);
    // "A quarter zip" and "a quarter inch" are fractions.
    const isFraction = unitWord.lower === 'quarter' && passage.precedesUnknownWord(wordAt(last));
    if (!number?.count || !isAdjacent || isFraction) return [];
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

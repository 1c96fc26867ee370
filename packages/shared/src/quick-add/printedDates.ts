import { en } from 'chrono-node';
import { addDays, dateFromParts, yearOf, type IsoDate } from '../calendar';
import { dateOrderOf, type DateOrder } from '../dateOrder';
import { overlap, type Passage, type Span } from './passage';

/** Words that name a day. With no year, or as a weekday, they could mean either of two. */
export interface DateMention extends Span {
  /** The day that they mean as a deadline. */
  date: IsoDate;
  /** The day that they mean as something that has happened. */
  pastDate: IsoDate;
  isPrinted: boolean;
}

/** A date with no year that fell this recently has passed, and doesn't mean next year's. */
const RECENT_DAYS = 14;

const MONTHS = new Map(
  `jan january feb february mar march apr april may jun june jul july aug august sep sept september
  oct october nov november dec december`
    .split(/\s+/)
    .map((name) => [name, name]),
);
const NUMERIC = /(?<!\d)\d{1,4}(?:([/.-])\d\d?\1\d{1,4}|\/\d\d?)(?![\d/%]|[.,-]\d+\b(?![/.]\d))/g;
const DAY_BEFORE = /(?:^|[^\d$£€₹#.,:/])(\d\d?)(?:st|nd|rd|th)?(?:\sof\s|\. |[\s/-]?)$/i;
const DAY_AFTER = /^\.?[\s/-]{0,2}(\d\d?)(?:st|nd|rd|th)?(?![\da-z%]|[.:]\d)/i;
const LAST_DAY = /^(?:-| to )(\d\d?)(?=[,.)]?(?:$|\n| [^\dap]| 20\d\d))/;
const YEAR_AFTER =
  /^\.?(?:,?[\s/-]{0,2}(20\d\d)|(?:,? ?'|[ /-]?)(\d\d))(?![\da-z%]|[.:]\d|\/[a-z])/i;

/** Only the parts that chrono is certain of are used: the rest depend on the process's zone. */
function parse(stretch: string, order: DateOrder, today: IsoDate) {
  const parts = (order === 'day-first' ? en.GB : en.strict).parse(stretch, LEAP_DAY)[0]?.start;
  if (!parts?.isCertain('day') || !parts.isCertain('month')) return null;
  const years = parts.isCertain('year')
    ? [parts.get('year')]
    : [-1, 0, 1].map((step) => yearOf(today) + step);
  const dates = years.flatMap(
    (year) => dateFromParts(year ?? 0, parts.get('month') ?? 0, parts.get('day') ?? 0) ?? [],
  );
  const recently = addDays(today, -RECENT_DAYS);
  const date = dates.find((day) => day >= recently) ?? dates[0];
  if (!date) return null;
  return { date, pastDate: dates.filter((day) => day <= today).at(-1) ?? date, isPrinted: true };
}
// Against this day, chrono accepts a February 29 that has no year.
const LEAP_DAY = new Date(Date.UTC(2028, 1, 15));

const isNearYear = (twoDigits: number, today: IsoDate, back: number) =>
  2000 + twoDigits >= yearOf(today) - back && 2000 + twoDigits <= yearOf(today) + 10;

/** The day and year around each month's name, leaving out numbers that belong to something else. */
function namedStretches(passage: Passage, lengths: Span[], today: IsoDate) {
  const isFree = (index: number) => !lengths.some(({ first }) => first === index);
  return passage.where(MONTHS).flatMap((month) => {
    const { start, end, joined } = passage.word(month.first);
    const sequel = passage.sequel(month);
    let before = DAY_BEFORE.exec(passage.leadUp(month));
    let after = isFree(month.last + 1) ? DAY_AFTER.exec(sequel) : null;
    if (before && after) {
      // Either "16 Jan 27" or "iPhone 16 Jan 27, 2027".
      const isYear =
        joined &&
        /\d$/.test(after[0]) &&
        isNearYear(Number(after[1]), today, 5) &&
        !/^,? 20\d\d/.test(sequel.slice(after[0].length));
      if (
        isYear ||
        Number(after[1]) > 31 ||
        after[0].includes('\n') ||
        /[a-z]/i.test(before[0].slice(1))
      )
        after = null;
      else before = null;
    }
    const day = (before ?? after)?.[1];
    if (!day || (month.value === 'may' && /^ (?:be|not|have|apply|take|vary)\b/i.test(sequel)))
      return [];
    // Of "March 10-24", the last day is the one that matters.
    const range = after && LAST_DAY.exec(sequel.slice(after[0].length));
    const lastDay =
      range && Number(range[1]) > Number(day) && !after?.[0].startsWith('-') ? range : null;
    const dayLength = (after?.[0].length ?? 0) + (lastDay?.[0].length ?? 0);
    const [written = '', long, short] = YEAR_AFTER.exec(sequel.slice(dayLength)) ?? [];
    const hasShortYear =
      short &&
      isNearYear(Number(short), today, 5) &&
      (before ? isFree(month.last + 1) : !/^ \d/.test(written));
    const year = long ?? (hasShortYear ? `20${short}` : '');
    const from = before ? start - before[0].length + before[0].indexOf(day) : start;
    const span = passage.spanOf(from, end + dayLength + (year ? written.length : 0));
    return { ...span, stretch: `${lastDay?.[1] ?? day} ${month.value} ${year}` };
  });
}

function numericStretches(passage: Passage, order: DateOrder, today: IsoDate) {
  return passage.matches(NUMERIC).flatMap(({ match, ...span }) => {
    const parts = match[0].split(/\D/);
    const isInCode = /(?:[#$£€₹/]|\d[.,]|(?:^|[^/.\d])\d+-)$/.test(
      passage.text.slice(Math.max(0, match.index - 8), match.index),
    );
    if (isInCode || match[0] === '24/7') return [];
    const yearLeads =
      order === 'year-first' &&
      /^\d\d\D\d\d\D\d\d$/.test(match[0]) &&
      isNearYear(Number(parts[0]), today, 2);
    return { ...span, stretch: (yearLeads ? '20' : '') + parts.join('/') };
  });
}

/** The calendar dates in the text. Chrono is slow without a JIT, so it sees only a few words each. */
export function findPrintedDates(
  passage: Passage,
  lengths: Span[],
  today: IsoDate,
  locale: string,
): DateMention[] {
  const order = dateOrderOf(locale);
  const named = namedStretches(passage, lengths, today);
  const numeric = numericStretches(passage, order, today).filter(
    (span) => !named.some((other) => overlap(span, other)),
  );
  return [...named, ...numeric]
    .flatMap(({ stretch, ...span }) => {
      const parsed = parse(stretch, order, today);
      return parsed ? { ...span, ...parsed } : [];
    })
    .sort((a, b) => a.first - b.first);
}

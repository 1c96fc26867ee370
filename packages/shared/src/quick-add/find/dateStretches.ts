import { yearOf, type IsoDate } from '../../calendar';
import type { DateOrder } from '../../dateOrder';
import { overlap, type Span } from '../words/layout';
import type { Passage } from '../words/passage';
import { wordSet } from '../words/wordTable';

/** A few words that may be a date, without the prices, lengths and codes that stand beside them. */
type Stretch = Span & { text: string; isMonthEnd?: boolean };

const MONTHS = wordSet(`jan january feb february mar march apr april may jun june jul july
  aug august sep sept september oct october nov november dec december`);
const DAY_BEFORE = /(?<![\d$£€₹#.,:/])(\d\d?)(st|nd|rd|th)?(?:\sof\s|\. |[\s/-]?)$/i;
const MONTH_BOUNDARY = /\b(?:(end|last day)|first|start) of $/i;
const DAY_AFTER = /^\.?[\s/-]{0,2}(3[01]|[0-2]?\d)(?:st|nd|rd|th)?(?![\da-z%]|[.:]\d)/i;
const LAST_DAY = /^(?:-| to )(\d\d?)(?=[,.)]?(?:$|\n| [^\dap]| 20\d\d))/;
const YEAR = /^\.?(?:,?[\s/-]{0,2}(20\d\d)|(?:,? ?'|[ /-]?)(\d\d))(?![\da-z%]|[.:]\d|\/[a-z])/i;
const NUMERIC = /(?<!\d)\d{1,4}(?:([/.-])\d\d?\1\d{1,4}|\/\d\d?)(?![\d/%]|[.,-]\d+\b(?![/.]\d))/g;
const START_OF_CODE = /(?:[#$£€₹/]|\d[.,]|(?:^|[^/.\d])\d+-)$/;

/** Whether two digits are likely to be a year: one from `back` years ago to ten years on. */
function isYear(twoDigits: string | undefined, today: IsoDate, back = 5) {
  const years = 2000 + Number(twoDigits) - yearOf(today);
  return years >= -back && years <= 10;
}

/** The day after a month's name, and how many characters it takes. Of "May 3-9", it is the 9th. */
function dayAfter(sequel: string) {
  const [written, day] = DAY_AFTER.exec(sequel) ?? [];
  if (!written || !day) return null;
  const [more = '', lastDay] = LAST_DAY.exec(sequel.slice(written.length)) ?? [];
  const isRange = lastDay && Number(lastDay) > Number(day) && !written.startsWith('-');
  return isRange ? { day: lastDay, written: written + more } : { day, written };
}

function parseNamedDate(
  passage: Passage,
  month: Span,
  lengths: Span[],
  today: IsoDate,
): Stretch | [] {
  const { start, end, lower, joined } = passage.word(month.first);
  const isLengthNext = lengths.some(({ first }) => first === month.last + 1);
  const suffix = isLengthNext ? '' : passage.sequel(month);
  if (lower === 'may' && /^ (?:be|not|have|apply|take|vary)\b/i.test(suffix)) return [];

  const [lead = '', dayBefore, ordinal] = DAY_BEFORE.exec(passage.leadUp(month)) ?? [];
  let after = dayAfter(suffix);
  if (dayBefore && after) {
    // Numbers on both sides: "16 Jan 27", or "iPhone 16 Jan 27, 2027".
    const endsInYear =
      joined &&
      /\d$/.test(after.written) &&
      isYear(after.day, today) &&
      !/^,? 20\d\d/.test(suffix.slice(after.written.length));
    if (endsInYear || ordinal || after.written.includes('\n')) after = null;
  }
  const boundary = after ? null : MONTH_BOUNDARY.exec(passage.leadUp(month));
  const day = after?.day ?? dayBefore ?? (boundary && '1');
  if (!day) return [];

  const dayLength = after?.written.length ?? 0;
  const [written = '', long, short] = YEAR.exec(suffix.slice(dayLength)) ?? [];
  // The 30 of "May 3 30" is more likely a price.
  const year =
    long ?? (isYear(short, today) && !(after && /^ \d/.test(written)) ? `20${short}` : '');
  const span = passage.spanOf(
    after ? start : start - (boundary?.[0] ?? lead).length,
    end + dayLength + (year ? written.length : 0),
  );
  return { ...span, text: `${day} ${lower} ${year}`, isMonthEnd: boundary?.[1] !== undefined };
}

export function findDateStretches(
  passage: Passage,
  lengths: Span[],
  today: IsoDate,
  order: DateOrder,
): Stretch[] {
  const named = passage
    .each(MONTHS)
    .flatMap((month) => parseNamedDate(passage, month, lengths, today));
  const numeric = passage.matches(NUMERIC).flatMap(({ match: { 0: written, index }, ...span }) => {
    const isInCode = START_OF_CODE.test(passage.text.slice(Math.max(0, index - 8), index));
    if (isInCode || written === '24/7' || named.some((other) => overlap(span, other))) return [];
    const text = written.replace(/\D/g, '/');
    const yearLeads =
      order === 'year-first' && /^\d\d.\d\d.\d\d$/.test(text) && isYear(text.slice(0, 2), today, 2);
    return { ...span, text: yearLeads ? `20${text}` : text };
  });
  return [...named, ...numeric].sort((a, b) => a.first - b.first);
}

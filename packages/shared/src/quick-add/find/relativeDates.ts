import { addDays, addLength, addMonths, type IsoDate, type Length } from '../../calendar';
import type { Span } from '../words/layout';
import type { Passage } from '../words/passage';
import { wordTable } from '../words/wordTable';
import { UNIT_WORDS, type LengthMention } from './lengths';
import type { DateMention } from './printedDates';

// Chrono would count these in the process's zone, which Hermes lets go stale.
const DAYS_AWAY = wordTable({
  'yesterday yday night': -1,
  'today tonight': 0,
  'tomorrow tmrw tmr tomoz': 1,
});
const WEEKDAYS = wordTable({
  'sun sunday': 0,
  'mon monday': 1,
  'tue tues tuesday': 2,
  'wed weds wednesday': 3,
  'thu thur thurs thursday': 4,
  'fri friday': 5,
  'sat saturday': 6,
});
const DIRECTIONS = wordTable({ last: -1, next: 1 });
const DAY_OF_MONTH =
  /\b(?:(\d\d?)(?:st|nd|rd|th|ST|ND|RD|TH)\b|(first|end|last day)(?= of (?:the |this |each |every |next )?month))/g;

const PRICE_OR_PERIOD_SUFFIX = /(?:\.\d\d|[$£€₹]\d+|monthly|\/mo),? $/i;

const mention = ({ first, last }: Span, date: IsoDate, pastDate = date): DateMention => ({
  first,
  last,
  date,
  pastDate,
  isPrinted: false,
});

const moved = (from: IsoDate, { count, unit }: Length, direction: number) =>
  addLength(from, { count: count * direction, unit });

function nearDays(passage: Passage, from: IsoDate) {
  return passage.where(DAYS_AWAY).flatMap((span) => {
    const leadUp = passage.leadUp(span);
    if (passage.word(span.first).lower === 'night' && !/last $/i.test(leadUp)) return [];
    return mention(
      span,
      addDays(from, span.value * (/\bday (?:after|before) $/i.test(leadUp) ? 2 : 1)),
    );
  });
}

/** "Sun hat", "Sunday Times" and "Black Friday" name no day. */
function isInName(passage: Passage, span: Span) {
  const lead = passage.word(span.first - 1).lower;
  if (/^(?:on|this|next|last|every)$/.test(lead) || passage.before(span, ['ends', 'until'], 1))
    return false;
  return passage.precedesUnknownWord(span) || /^(?:black|cyber|good|easter)$/.test(lead);
}

function weekdays(passage: Passage, from: IsoDate) {
  // "Friday the 14th" is read as the 14th.
  return passage
    .where(WEEKDAYS)
    .filter(
      (span) =>
        !isInName(passage, span) && !/^,? (?:the )?\d\d?(?:st|nd|rd|th)/.test(passage.sequel(span)),
    )
    .map((span) => {
      const ahead = (span.value - new Date(from).getUTCDay() + 7) % 7;
      const lead = passage.word(span.first - 1).lower;
      if (lead === 'last') return mention(span, addDays(from, ahead - 7));
      if (ahead === 0) return mention(span, lead === 'this' ? from : addDays(from, 7), from);
      return mention(span, addDays(from, ahead), addDays(from, ahead - 7));
    });
}

function findDaysOfMonth(passage: Passage, from: IsoDate) {
  return passage.matches(DAY_OF_MONTH).flatMap((span) => {
    const suffix = passage.sequel(span);
    const isDay =
      /(?:\b(?:the|on|every)|day,?) $/i.test(passage.leadUp(span)) ||
      passage.before(span, ['ends', 'until', 'renew', 'charge', 'bought'], 1) ||
      (passage.isTerse && suffix === '' && PRICE_OR_PERIOD_SUFFIX.test(passage.leadUp(span))) ||
      /^ (?:of (?:\w+ )?|each |every )month/i.test(suffix);
    if (
      !isDay ||
      /^ (?:floor|st|street|ave|gen|year|month|time|anniversary|birthday)\b/i.test(suffix)
    )
      return [];
    const day = span.match[2] === 'first' ? 1 : Number(span.match[1] ?? 31);
    const months = addMonths(from, 0, day) < from || /^ (?:of )?next month/i.test(suffix) ? 1 : 0;
    const date = addMonths(from, months, day);
    return day >= 1 && day <= 31
      ? mention(span, date, date === from ? from : addMonths(from, months - 1, day))
      : [];
  });
}

/** Days named by their distance from the day of writing: "tomorrow", "Friday", "in 3 days", "the 3rd". */
export function findRelativeDates(
  passage: Passage,
  lengths: LengthMention[],
  from: IsoDate,
): DateMention[] {
  return [
    ...nearDays(passage, from),
    ...weekdays(passage, from),
    ...findDaysOfMonth(passage, from),
    ...lengths
      .filter(({ use }) => use === 'ahead' || use === 'ago')
      .map((span) => mention(span, moved(from, span.length, span.use === 'ago' ? -1 : 1))),
    // In a letter, "next month" is too vague to be a date.
    ...(passage.isTerse ? passage.where(DIRECTIONS) : []).flatMap(({ first, value }) => {
      const unit = UNIT_WORDS.get(passage.word(first + 1).lower);
      return unit && unit.unit !== 'days'
        ? mention({ first, last: first + 1 }, moved(from, unit, value))
        : [];
    }),
  ];
}

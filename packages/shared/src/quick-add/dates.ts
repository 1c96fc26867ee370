import { addLength, daysBetween, type IsoDate } from '../calendar';
import type { LengthMention } from './lengths';
import { overlap, type Passage, type Sighting } from './passage';
import { findPrintedDates, type DateMention } from './printedDates';
import { findRelativeDates } from './relativeDates';
import type { Cue } from './vocabulary';

export interface LabelledDate extends DateMention {
  /** The words that say what happens on it. */
  label: Sighting | undefined;
  /** Where the range that it closes began, as in "Jan 7 - Feb 7". */
  rangeStart: IsoDate | undefined;
  opensRange: boolean;
}

const LABELS: Cue[] = [
  'ends',
  'until',
  'renew',
  'charge',
  'cancel',
  'starts',
  'bought',
  'paid',
  'delivery',
  'shipping',
  'elsewhere',
  'over',
];

export const isLabelled = ({ label }: LabelledDate, ...cues: Cue[]): boolean =>
  label?.meanings.some((cue) => cues.includes(cue)) ?? false;

const LATELY_DAYS = 90;

/** With no word to say that it lies ahead, a date with no year may be one of the last few weeks. */
export const isToCome = ({ date, pastDate, isPrinted }: DateMention, today: IsoDate): boolean =>
  date > today && (!isPrinted || date === pastDate || daysBetween(pastDate, today) > LATELY_DAYS);

/** "Until" and "from" govern only what follows closely, the first with room for a time of day. */
const UNTIL_REACH = 6;
const FROM_REACH = 2;

/** A label comes before its date, unless only the rest of the line has one: "On May 3 we bill you". */
function labelOf(passage: Passage, date: DateMention, today: IsoDate) {
  // Nothing was bought on a day that is still to come.
  const cues = LABELS.filter((cue) => cue !== 'bought' || date.pastDate <= today);
  const isPreposition = (cue: Sighting) =>
    cue.meanings.includes('until') || passage.word(cue.first).lower === 'from';
  const isOnLine = (cue?: Sighting) =>
    cue && passage.word(cue.first).line === passage.word(date.first).line;
  const verbs = cues.filter((cue) => cue !== 'until' && cue !== 'starts');
  const nearest = passage.before(date, cues, 16);
  const isAdrift =
    nearest &&
    isPreposition(nearest) &&
    isOnLine(nearest) &&
    nearest.steps > (nearest.meanings.includes('until') ? UNTIL_REACH : FROM_REACH);
  const before = isAdrift ? passage.before(date, verbs, 16) : nearest;
  const after = passage.after(date, cues, 8);
  if (!after || !isOnLine(after) || isPreposition(after)) return before;
  const isCountdown = after.steps === 1 && /^(?:left|remain|to go)/i.test(passage.textOf(after));
  return isCountdown || (!isOnLine(before) && (before?.steps ?? Infinity) > 2) ? after : before;
}

function isRange(passage: Passage, from?: DateMention, to?: DateMention) {
  if (!from?.isPrinted || !to?.isPrinted || to.first - from.last > 2) return false;
  const between = passage.between(from.last, to.first);
  return (
    /^\s*(?:-|to|and|through|thru|until|till)\s*$/i.test(between) &&
    from.pastDate < to.date &&
    (between !== ' and ' || /between $/i.test(passage.leadUp(from)))
  );
}

/** A mail's "Date:" header, "On … wrote:", or a date on a line of its own at the head of a letter. */
function isSendingDate(passage: Passage, date: DateMention) {
  const leadUp = passage.leadUp(date).replace(/\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? $/i, '');
  const sequel = passage.sequel(date);
  if (
    /(?:^|\n|> |\bSent|\bsent)(?:Date|Received)?:?\s+$/.test(leadUp) &&
    /(?:date|sent|received):?\s+$/i.test(leadUp)
  )
    return true;
  if (/(?:^|\n)On $/.test(leadUp)) return /^,? (?:at )?\d\d?:\d\d/.test(sequel);
  return (
    date.first < 20 &&
    /(?:^|\n)\[?$/.test(leadUp) &&
    /^(?:\n|,? (?:at )?\d\d?:\d\d)/.test(sequel) &&
    !passage.before(date, LABELS, 5)
  );
}

/** "Renews a week from Friday" names one day. */
function withLeadingLength(
  passage: Passage,
  date: DateMention,
  lengths: LengthMention[],
): DateMention {
  const lead = lengths.find(
    ({ last }) => last === date.first - 2 && passage.word(last + 1).lower === 'from',
  );
  return lead && passage.before(lead, ['ends', 'renew', 'charge'], 2)
    ? { ...date, first: lead.first, date: addLength(date.date, lead.length) }
    : date;
}

/** Every day that the text names, in order, and the day on which it was written. */
export function findDates(
  passage: Passage,
  lengths: LengthMention[],
  today: IsoDate,
  locale: string,
) {
  const printed = findPrintedDates(passage, lengths, today, locale);
  const headers = printed.filter((date) => date.date <= today && isSendingDate(passage, date));
  // In a forwarded mail, the original is the oldest.
  const written = headers.map(({ date }) => date).sort()[0] ?? today;
  // "Friday, May 7" and "in 3 days, on May 7" name one day, and the printed date is the surer.
  const relative = findRelativeDates(passage, lengths, written).filter((day) => {
    const twin = printed.find(
      (date) =>
        overlap(day, date) ||
        (date.first > day.last &&
          date.first - day.last <= 2 &&
          /^[\s,(.-]*(?:(?:on|the)\s)?$/i.test(passage.between(day.last, date.first))),
    );
    if (twin) twin.first = Math.min(twin.first, day.first);
    return !twin;
  });
  const dates = [...printed.filter((date) => !headers.includes(date)), ...relative]
    .map((date) => withLeadingLength(passage, date, lengths))
    .sort((a, b) => a.first - b.first)
    .map((date, index, all): LabelledDate => ({
      ...date,
      label: labelOf(passage, date, today),
      rangeStart: isRange(passage, all[index - 1], date) ? all[index - 1]?.pastDate : undefined,
      opensRange: isRange(passage, date, all[index + 1]),
    }));
  return { dates, written };
}

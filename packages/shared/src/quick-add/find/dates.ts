import { addLength, daysBetween, type IsoDate } from '../../calendar';
import type { Passage, Sighting } from '../words/passage';
import type { Cue } from '../words/vocabulary';
import { labelOf } from './dateLabel';
import type { LengthMention } from './lengths';
import { findPrintedDates, type DateMention } from './printedDates';
import { findRelativeDates } from './relativeDates';

export interface LabelledDate extends DateMention {
  label: Sighting | undefined;
  /** The first date of the range that this one closes, as in "Jan 7 - Feb 7". */
  rangeStart: DateMention | undefined;
  opensRange: boolean;
}

const LATELY_DAYS = 90;
const DATE_HEADER = /(?:(?:^|\n|> )(?:Date|Received)|\b[Ss]ent):?\s+$/;
const TIME_OF_DAY = /^,? (?:at )?\d\d?:\d\d/;

export const isLabelled = ({ label }: LabelledDate, ...cues: Cue[]): boolean =>
  label?.meanings.some((cue) => cues.includes(cue)) ?? false;

/** With no word to say that it lies ahead, a date with no year may be one of the last few weeks. */
export const isToCome = ({ date, pastDate, isPrinted }: DateMention, today: IsoDate): boolean =>
  date > today && (!isPrinted || date === pastDate || daysBetween(pastDate, today) > LATELY_DAYS);

function isRange(passage: Passage, from?: DateMention, to?: DateMention) {
  if (!from?.isPrinted || !to?.isPrinted || from.pastDate >= to.date) return false;
  const link = to.first - from.last <= 2 ? passage.between(from.last, to.first).trim() : '';
  return link === 'and'
    ? /between $/i.test(passage.leadUp(from))
    : /^(?:-|to|through|thru|until|till)$/i.test(link);
}

/** A mail's "Date:" header, "On … wrote:", or a date on a line of its own at the head of a letter. */
function isSendingDate(passage: Passage, date: DateMention) {
  const leadUp = passage.leadUp(date).replace(/\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? $/i, '');
  const sequel = passage.sequel(date);
  if (DATE_HEADER.test(leadUp)) return true;
  if (/(?:^|\n)On $/.test(leadUp)) return TIME_OF_DAY.test(sequel);
  const standsAlone =
    /(?:^|\n)\[?$/.test(leadUp) && (sequel[0] === '\n' || TIME_OF_DAY.test(sequel));
  return standsAlone && date.first < 20 && !isLedByLabel(passage, date);
}

function isLedByLabel(passage: Passage, date: DateMention) {
  const label = labelOf(passage, date, true);
  return label !== undefined && label.first < date.first && label.steps <= 5;
}

/** "Friday, May 7" and "in 3 days, on May 7" name one day, and the printed date is the surer. */
function merged(passage: Passage, printed: DateMention[], relative: DateMention[]) {
  const alone = relative.filter((day) => {
    const next = printed.find(({ last }) => last >= day.first);
    const isTwin =
      next &&
      next.first - day.last <= 2 &&
      /^[\s,(.-]*(?:(?:on|the)\s)?$/i.test(passage.between(day.last, next.first));
    if (isTwin) next.first = Math.min(next.first, day.first);
    return !isTwin;
  });
  return [...printed, ...alone];
}

/** "Renews a week from Friday" names one day too. */
function withLeadingLength(passage: Passage, date: DateMention, lengths: LengthMention[]) {
  const lead = lengths.find(({ last }) => last === date.first - 2);
  const isShifted =
    lead &&
    /from $/i.test(passage.leadUp(date)) &&
    passage.before(lead, ['ends', 'renew', 'charge'], 2);
  return isShifted ? { ...date, first: lead.first, date: addLength(date.date, lead.length) } : date;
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
  const dates = merged(passage, printed, findRelativeDates(passage, lengths, written))
    .filter((date) => !headers.includes(date))
    .map((date) => withLeadingLength(passage, date, lengths))
    .sort((a, b) => a.first - b.first)
    .map((date, index, all): LabelledDate => ({
      ...date,
      label: labelOf(passage, date, date.pastDate <= today),
      rangeStart: isRange(passage, all[index - 1], date) ? all[index - 1] : undefined,
      opensRange: isRange(passage, date, all[index + 1]),
    }));
  return { dates, written };
}

import { addDays, daysBetween, type IsoDate } from '../../calendar';
import { best } from '../best';
import { isLabelled, isToCome, type LabelledDate } from '../find/dates';
import type { Facts } from '../find/facts';
import type { Span } from '../words/layout';
import type { Passage } from '../words/passage';
import type { Cue } from '../words/vocabulary';

/** A delivery or a start that has no year may be this many days off and still be to come. */
const SOON_DAYS = 45;
const START_EVENTS: Cue[] = ['delivery', 'shipping', 'bought'];
const PAST_TENSE = /(?:ed|ought|got|came|began|paid|sold|since)\b/i;

function dayMeant({ passage, today }: Facts, { label, date, pastDate, isPrinted }: LabelledDate) {
  const words = label ? passage.textOf(label) : '';
  // "From Monday" looks back.
  const looksBack = !label || PAST_TENSE.test(words) || (!isPrinted && /from/i.test(words));
  return !looksBack && daysBetween(today, date) <= SOON_DAYS ? date : pastDate;
}

function dayLabelled(facts: Facts, ...cues: Cue[]): IsoDate | undefined {
  const { passage, dates } = facts;
  // "Delivered and fitted on May 3" has two labels.
  const hasSecondLabel = ({ label }: LabelledDate) =>
    label && passage.leadUp(label).endsWith(' and ') && passage.before(label, cues, 2);
  const labelled = dates.filter(
    (date) => !date.rangeStart && (isLabelled(date, ...cues) || hasSecondLabel(date)),
  );
  const sureness = ({ label, isPrinted }: LabelledDate) =>
    (isPrinted ? 12 : 9) - Math.max(3, label?.steps ?? 0);
  const date = best(labelled, sureness, 0);
  return date && dayMeant(facts, date);
}

/** A till prints its date with no label, and people write "kettle last Saturday". */
function findUnlabelledPastDate({ passage, dates, today }: Facts): IsoDate | undefined {
  const unlabelled = dates.filter(({ label }) => !label || label.steps > 3);
  const isFraction = (date: Span) =>
    !passage.isTerse &&
    !/\b(?:on|of) $/i.test(passage.leadUp(date)) &&
    /^\d+\/\d+$/.test(passage.textOf(date));
  const printed = unlabelled.find(
    (date) => date.isPrinted && !isToCome(date, today) && !isFraction(date),
  );
  return (printed ?? unlabelled.find(({ isPrinted, date }) => !isPrinted && date < today))
    ?.pastDate;
}

/** The day of the purchase, payment or sign-up, if the text gives one. */
export const findStatedStart = (facts: Facts): IsoDate | undefined =>
  [
    dayLabelled(facts, 'bought', 'paid'),
    dayLabelled(facts, 'starts'),
    facts.written === facts.today ? undefined : facts.written,
    findUnlabelledPastDate(facts),
    dayLabelled(facts, 'delivery'),
    dayLabelled(facts, 'charge', 'shipping', 'over'),
  ].find((day) => day !== undefined && day <= facts.today);

/** The day in "30 days from May 3". */
function dayNamed({ passage, dates, prices }: Facts, length: Span) {
  const from = passage.after(length, ['starts'], 6);
  const named = from && dates.find(({ first }) => first > from.last && first - from.last <= 2);
  // In "1 week free, $9 from May 3", the date is the price's.
  return named && !prices.some(({ first }) => first > length.last && first < named.first)
    ? named
    : undefined;
}

/** The event in "30 days from delivery", or in a later clause such as "The period runs from delivery". */
function findStartEvent(passage: Passage, length: Span) {
  const startCue = passage
    .all('starts')
    .find((cue) => cue.first > length.last && passage.steps(length, cue) <= 24);
  return (
    passage.after(length, START_EVENTS, 12) ??
    (startCue && passage.after(startCue, START_EVENTS, 7))
  );
}

/** The day of the event in "30 days from delivery". */
function findStartEventDate(facts: Facts, length: Span): IsoDate | undefined {
  const { passage, dates, written } = facts;
  const event = findStartEvent(passage, length);
  if (!event) return undefined;
  // "From installation" points at "Installed on", which begins with the same letters.
  const getStem = (span: Span) => passage.textOf(span).slice(0, 5).toLowerCase();
  const matchingDate = dates.find(
    ({ label }) => label && label.steps <= 4 && getStem(label) === getStem(event),
  );
  if (matchingDate) return dayMeant(facts, matchingDate);
  const cue = event.meanings.find((meaning) => meaning === 'delivery' || meaning === 'shipping');
  const hasHappened = cue && passage.all(cue).some((span) => PAST_TENSE.test(passage.textOf(span)));
  return cue && (dayLabelled(facts, cue) ?? (hasHappened ? written : undefined));
}

/** The date in "It arrived on May 3, so your 30 days have begun". */
const findTriggeringDelivery = ({ passage, dates }: Facts, length: Span) =>
  dates.find(
    (date) =>
      isLabelled(date, 'delivery') &&
      date.last < length.first &&
      passage.steps(date, length) <= 8 &&
      /^,? (?:so|and|which)\b/.test(passage.sequel(date)),
  );

/** A past date with an unknown label, as in "Sale 05/03/27" or "the work he did Saturday". */
function findFallbackStart({ passage, dates, today }: Facts, length: Span): IsoDate | undefined {
  const isInSameSentence = (date: Span) =>
    passage.word(date.first).sentence === passage.word(length.first).sentence;
  return dates
    .filter((date) => date.last < length.first && !isLabelled(date, 'ends', 'until'))
    .find((date) =>
      date.isPrinted
        ? date.date <= today
        : date.pastDate <= today && isInSameSentence(date) && passage.shareLine(date, length),
    )?.pastDate;
}

/** Finds the date from which `length` counts, if the text gives one. */
export function findLengthStart(facts: Facts, length: Span): IsoDate | undefined {
  const { passage, dates } = facts;
  const named = dayNamed(facts, length);
  if (named) return dayMeant(facts, named);
  const dayNumber = /\bday (\d\d?) of (?:your |the |a )?$/i.exec(passage.leadUp(length))?.[1];
  if (dayNumber) return addDays(facts.written, 1 - Number(dayNumber));
  const labelledStart = dates.find(
    (date) =>
      isLabelled(date, 'starts') &&
      passage.before(date.label ?? date, ['trial', 'warranty', 'cover'], 2),
  );
  const start = labelledStart ?? findTriggeringDelivery(facts, length);
  return (
    findStartEventDate(facts, length) ??
    (start ? dayMeant(facts, start) : findStatedStart(facts)) ??
    findFallbackStart(facts, length)
  );
}

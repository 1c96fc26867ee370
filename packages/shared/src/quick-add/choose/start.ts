import { daysBetween, type IsoDate } from '../../calendar';
import { best } from '../best';
import { isLabelled, isToCome, type LabelledDate } from '../find/dates';
import type { Facts } from '../find/facts';
import type { Span } from '../words/layout';
import type { Cue } from '../words/vocabulary';

/** A delivery or a start that has no year may be this many days off and still be to come. */
const SOON_DAYS = 45;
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
function unlabelledPastDay({ passage, dates, today }: Facts): IsoDate | undefined {
  const unlabelled = dates.filter(({ label }) => !label || label.steps > 3);
  const isFraction = (date: Span) => !passage.isTerse && /^\d+\/\d+$/.test(passage.textOf(date));
  const printed = unlabelled.find(
    (date) => date.isPrinted && !isToCome(date, today) && !isFraction(date),
  );
  return (printed ?? unlabelled.find(({ isPrinted, date }) => !isPrinted && date < today))
    ?.pastDate;
}

/** The day of the purchase, payment or sign-up, if the text gives one. */
export const statedStart = (facts: Facts): IsoDate | undefined =>
  [
    dayLabelled(facts, 'bought', 'paid'),
    dayLabelled(facts, 'starts'),
    facts.written === facts.today ? undefined : facts.written,
    unlabelledPastDay(facts),
    dayLabelled(facts, 'delivery'),
    dayLabelled(facts, 'charge'),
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

/** The day of the event in "30 days from delivery". */
function dayOfEvent(facts: Facts, length: Span): IsoDate | undefined {
  const { passage, dates, written } = facts;
  const event = passage.after(length, ['delivery', 'shipping', 'bought'], 12);
  if (!event) return undefined;
  // "From installation" points at "Installed on", which begins with the same letters.
  const stemOf = (span: Span) => passage.textOf(span).slice(0, 5).toLowerCase();
  const same = dates.find(
    ({ label }) => label && label.steps <= 4 && stemOf(label) === stemOf(event),
  );
  if (same) return dayMeant(facts, same);
  const cue = event.meanings.find((meaning) => meaning === 'delivery' || meaning === 'shipping');
  const hasHappened = cue && passage.all(cue).some((span) => PAST_TENSE.test(passage.textOf(span)));
  return cue && (dayLabelled(facts, cue) ?? (hasHappened ? written : undefined));
}

/** The day that a length counts from, if the text gives one. */
export function startOf(facts: Facts, length: Span): IsoDate | undefined {
  const { passage, dates } = facts;
  const named = dayNamed(facts, length);
  if (named) return dayMeant(facts, named);
  const opening = dates.find(
    (date) =>
      isLabelled(date, 'starts') &&
      passage.before(date.label ?? date, ['trial', 'warranty', 'cover'], 2),
  );
  return dayOfEvent(facts, length) ?? (opening ? dayMeant(facts, opening) : statedStart(facts));
}

import { closeness } from '../best';
import { isLabelled, isToCome, type LabelledDate } from '../find/dates';
import type { Facts } from '../find/facts';
import { wordAt } from '../words/layout';
import type { Passage } from '../words/passage';
import type { Cue } from '../words/vocabulary';
import { TOPIC_CUES } from './topic';

/** Evidence that a date is a deadline, by its wording. "Ends May 3" is 1. */
export const LABEL_STRENGTH = {
  rangeEnd: 0.7,
  rangeStart: 0.6,
  planStart: 0.55,
  nearTopic: 0.5,
  unlabelled: 0.35,
};

/** A plan that starts later is charged then: "$9 a month from May 3". */
function startsPaidPlan({ passage, periods, hasLiveTrial }: Facts, date: LabelledDate) {
  const { label, isPrinted } = date;
  if (!label || !isLabelled(date, 'starts', 'paid') || (!isPrinted && label.steps > 4))
    return false;
  if (passage.before(label, ['trial', 'free'], 1)) return false;
  if (passage.anyWithin(periods, date, 8)) return true;
  return (
    (isPrinted || !hasLiveTrial) &&
    passage.near(date, ['charge', 'subscription', 'renew', 'plan', 'later'], 10)
  );
}

/** In "you began a trial on Monday", the weekday belongs to the past-tense verb of its clause. */
function isPastWeekday(passage: Passage, date: LabelledDate) {
  const { label, isPrinted, first } = date;
  const isSameClause = label?.steps === first - (label?.last ?? 0);
  return (
    !isPrinted && isLabelled(date, 'bought') && isSameClause && / on $/.test(passage.leadUp(date))
  );
}

/** An unlabelled "5/8" before a noun is a size. */
const isFraction = (passage: Passage, date: LabelledDate) =>
  !date.label &&
  /^\d\/(?:2|4|8|16)$/.test(passage.textOf(date)) &&
  passage.precedesUnknownWord(date);

export function getLabelStrength(facts: Facts, date: LabelledDate): number {
  const { passage, periods, today } = facts;
  const steps = date.label?.steps ?? Infinity;
  // A term that is yet to begin is charged on its first day, and one under way on its last.
  const isBilled = passage.count('renew', 'subscription') > 0;
  if (date.rangeStart)
    return isBilled && date.rangeStart.pastDate > today ? 0 : LABEL_STRENGTH.rangeEnd;
  if (date.opensRange) return isBilled && isToCome(date, today) ? LABEL_STRENGTH.rangeStart : 0;
  if (isLabelled(date, 'ends', 'until', 'renew', 'charge', 'cancel')) {
    // In a table, the other cells come between a date and its heading.
    const isCell = /(?:\n|\| | {2})$/.test(passage.leadUp(date));
    return closeness(Math.min(steps, isCell ? 4 : 3 + steps / 3));
  }
  if (!isToCome(date, today) || isPastWeekday(passage, date)) return 0;
  if (isFraction(passage, date)) return 0;
  if (startsPaidPlan(facts, date)) return LABEL_STRENGTH.planStart;

  // No verb that the reader knows, as in "Returns: May 3" or "gym 30 monthly on the 3rd".
  const topic = passage.before(date, TOPIC_CUES, passage.isTerse || date.isPrinted ? 12 : 3);
  if (topic ? topic.steps < steps : steps > 4 && passage.anyWithin(periods, date, 4))
    return LABEL_STRENGTH.nearTopic;
  return steps > 7 && (date.isPrinted || date.first < 25) ? LABEL_STRENGTH.unlabelled : 0;
}

function findDateSubject(passage: Passage, date: LabelledDate) {
  const cues: Cue[] = [
    'elsewhere',
    'perk',
    'delivery',
    isLabelled(date, 'ends') ? 'card' : 'shipping',
    ...TOPIC_CUES,
  ];
  // "Spring sale. Ends May 20" takes its subject from the sentence before.
  const sentenceStart = [0, 1, 2]
    .map((back) => wordAt(date.first - back))
    .find(({ first }) => /[.!?] $/.test(passage.between(first - 1, first)));
  const isElliptical = sentenceStart && !passage.after(date, TOPIC_CUES, 4);
  return (
    passage.before(date, cues, 9) ??
    (isElliptical ? passage.nextDoor(sentenceStart, cues, 30) : undefined)
  );
}

/** Whether a voucher, a parcel or a card is named nearer to the date than any deadline is. */
export function hasOtherSubject(passage: Passage, date: LabelledDate): boolean {
  // "The newsletter comes out on May 3" has a billing verb with another subject.
  if (date.label && isLabelled(date, 'charge') && passage.before(date.label, ['elsewhere'], 1))
    return true;
  // In "your return must arrive by May 3", the delivery is that of the return.
  const returnCue = passage.before(date, ['return'], 9);
  if (returnCue && /\byour $/i.test(passage.leadUp(returnCue)) && isLabelled(date, 'until', 'ends'))
    return false;
  const subject = findDateSubject(passage, date);
  if (!subject || subject.meanings.some((cue) => TOPIC_CUES.includes(cue))) return false;
  if (!date.label || !isLabelled(date, 'ends', 'until')) return true;
  // "The offer ends May 3, then it's $25" is about the plan after all.
  if (passage.after(date, ['later'], 3)) return false;
  // "Delivered: May 1" on the line above is a fact of its own.
  const isOwnLine = passage.shareLine(date.label, date) && !passage.shareLine(subject, date);
  return !(isOwnLine && subject.meanings.includes('delivery'));
}

export function isCancelBy({ passage, lengths }: Facts, date: LabelledDate): boolean {
  const { label } = date;
  if (!label || !isLabelled(date, 'until', 'ends', 'cancel')) return false;
  // "Cancel a day before May 3" prints the charge.
  const notices = lengths.filter(({ use, last }) => use === 'notice' && last < date.first);
  if (passage.anyWithin(notices, date, 6)) return false;
  if (isLabelled(date, 'cancel')) return label.steps <= 6;
  if (/^[^.\n]{0,20}\bto (?:cancel|opt out)/i.test(passage.sequel(date))) return true;
  return passage.before(label, ['cancel'], isLabelled(date, 'until') ? 9 : 1) !== undefined;
}

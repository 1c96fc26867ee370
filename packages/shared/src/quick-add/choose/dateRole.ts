import { closeness } from '../best';
import { isLabelled, isToCome, type LabelledDate } from '../find/dates';
import type { Facts } from '../find/facts';
import { wordAt } from '../words/layout';
import type { Passage } from '../words/passage';
import type { Cue } from '../words/vocabulary';
import { TOPIC_CUES } from './topic';

/** How firmly each kind of wording makes a date a deadline. "Ends May 3" is 1. */
export const FIRMNESS = {
  rangeEnd: 0.7,
  rangeStart: 0.6,
  planStart: 0.55,
  besideTopic: 0.5,
  unexplained: 0.35,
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

export function firmnessOf(facts: Facts, date: LabelledDate): number {
  const { passage, periods, today } = facts;
  const steps = date.label?.steps ?? Infinity;
  // A term that is yet to begin is charged on its first day, and one under way on its last.
  const isBilled = passage.count('renew', 'subscription') > 0;
  if (date.rangeStart) return isBilled && date.rangeStart.pastDate > today ? 0 : FIRMNESS.rangeEnd;
  if (date.opensRange) return isBilled && isToCome(date, today) ? FIRMNESS.rangeStart : 0;
  if (isLabelled(date, 'ends', 'until', 'renew', 'charge', 'cancel')) {
    // In a table, the other cells come between a date and its heading.
    const isCell = /(?:\n|\| | {2})$/.test(passage.leadUp(date));
    return closeness(Math.min(steps, isCell ? 4 : 3 + steps / 3));
  }
  if (!isToCome(date, today)) return 0;
  if (startsPaidPlan(facts, date)) return FIRMNESS.planStart;

  // No verb that the reader knows, as in "Returns: May 3" or "gym 30 monthly on the 3rd".
  const topic = passage.before(date, TOPIC_CUES, passage.isTerse || date.isPrinted ? 12 : 3);
  if (topic ? topic.steps < steps : steps > 4 && passage.anyWithin(periods, date, 4))
    return FIRMNESS.besideTopic;
  return steps > 7 && (date.isPrinted || date.first < 25) ? FIRMNESS.unexplained : 0;
}

function subjectOf(passage: Passage, date: LabelledDate) {
  const cues: Cue[] = [
    'elsewhere',
    'perk',
    'delivery',
    isLabelled(date, 'ends') ? 'card' : 'shipping',
    ...TOPIC_CUES,
  ];
  // "Spring sale. Ends May 20" takes its subject from the sentence before.
  const opening = [0, 1, 2]
    .map((back) => wordAt(date.first - back))
    .find(({ first }) => /[.!?] $/.test(passage.between(first - 1, first)));
  return passage.before(date, cues, 9) ?? (opening && passage.nextDoor(opening, cues, 30));
}

/** Whether a voucher, a parcel or a card is named nearer to the date than any deadline is. */
export function isAboutSomethingElse(passage: Passage, date: LabelledDate): boolean {
  const subject = subjectOf(passage, date);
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

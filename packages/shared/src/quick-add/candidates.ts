import { addLength, type IsoDate } from '../calendar';
import { closeness, weigh } from './best';
import { isLabelled, type LabelledDate } from './dates';
import type { Facts } from './facts';
import type { LengthMention } from './lengths';
import type { Passage, Span } from './passage';
import { startOf } from './start';
import { isPitched, TOPIC_CUES, topicAround, type Topic } from './topic';
import type { Cue } from './vocabulary';

/** A day that might be the deadline, and the words that give it. */
export interface Candidate extends Span {
  date: IsoDate;
  topic: Topic;
  score: number;
  source: 'date' | 'cancel-by' | 'length' | 'period';
  start: IsoDate | undefined;
}

/** Whether a voucher, a parcel or the like is named nearer to the span than any deadline is. */
function isAboutSomethingElse(passage: Passage, span: Span, others: Cue[]) {
  const subject = passage.before(span, [...others, ...TOPIC_CUES], 9);
  return subject !== undefined && !subject.meanings.some((cue) => TOPIC_CUES.includes(cue));
}

function isCancelBy({ passage, lengths }: Facts, date: LabelledDate) {
  if (!date.label || !isLabelled(date, 'until', 'ends', 'cancel')) return false;
  // "Cancel a day before May 3" and "cancel before it renews on May 3" print the charge.
  if (
    lengths.some(
      (length) =>
        length.use === 'notice' && length.last < date.first && passage.steps(length, date) <= 6,
    )
  )
    return false;
  if (isLabelled(date, 'cancel')) return date.label.steps <= 6;
  if (/^[^.\n]{0,16}\bto (?:cancel|opt out)/i.test(passage.sequel(date))) return true;
  return passage.before(date.label, ['cancel'], isLabelled(date, 'until') ? 9 : 1) !== undefined;
}

/** How firmly a date's label makes it a deadline, from 0 to 1. */
function labelStrength({ passage, periods, today }: Facts, date: LabelledDate): number {
  const steps = date.label?.steps ?? Infinity;
  if (date.rangeStart) return 0.6;
  if (date.opensRange) return date.date > today && passage.count('renew') ? 0.75 : 0;
  if (isLabelled(date, 'ends', 'until', 'renew', 'charge', 'cancel')) return closeness(steps);
  // A plan that starts later, or is "billed" later, is charged then.
  const isPriced =
    passage.near(date, ['charge', 'subscription', 'renew', 'plan', 'later'], 10) ||
    periods.some((period) => passage.steps(period, date) <= 8);
  if (
    isLabelled(date, 'starts', 'paid') &&
    date.date > today &&
    isPriced &&
    !(date.label && passage.before(date.label, ['trial'], 1))
  )
    return 0.5;
  // With no verb, as in "Returns: May 3" or "gym 30 monthly on the 3rd".
  const subject =
    passage.before(date, TOPIC_CUES, passage.isTerse ? 9 : 4) ??
    periods.find((period) => passage.steps(period, date) <= 4);
  return subject && date.date > today && passage.steps(subject, date) < steps ? 0.5 : 0;
}

export function dateCandidate(facts: Facts, date: LabelledDate): Candidate | null {
  const { passage, periods, prices, today } = facts;
  const strength = labelStrength(facts, date);
  if (strength === 0) return null;
  const isRecurring =
    periods.some((period) => passage.steps(period, date) <= 12) ||
    (date.rangeStart && prices.length > 0 && passage.count('paid') > 0 && periods.length > 0);
  const about =
    topicAround(passage, date) ?? (isRecurring ? { topic: 'charge' as const, strength: 0 } : null);
  if (!about) return null;
  const others: Cue[] = isLabelled(date, 'ends')
    ? ['elsewhere', 'delivery', 'card']
    : ['elsewhere', 'delivery', 'shipping'];
  const score = weigh(
    [true, 3 * strength + 2 * about.strength],
    [isRecurring && about.topic === 'charge', about.strength < 0.75 ? 1.6 : 0.5],
    [isAboutSomethingElse(passage, date, others), -4],
    [date.rangeStart && passage.before(date, ['bought'], 7), -3],
    [passage.near(date, ['elsewhere', 'perk'], 8), -0.5],
    [isPitched(passage, date), -0.7],
    [!date.isPrinted && !passage.isTerse, -0.4],
    // Much is said of today that is no deadline: "Due today: $0.00".
    [
      date.date === today,
      isLabelled(date, 'ends', 'renew') && !/due/i.test(passage.textOf(date.label ?? date))
        ? -0.6
        : -1.8,
    ],
  );
  const source = about.topic === 'charge' && isCancelBy(facts, date) ? 'cancel-by' : 'date';
  return {
    first: date.first,
    last: date.last,
    date: date.date,
    topic: about.topic,
    score,
    source,
    start: date.rangeStart,
  };
}

const TOPIC_OF_TERM: Partial<Record<Cue, Topic>> = {
  trial: 'charge',
  free: 'charge',
  return: 'return',
  refund: 'return',
  warranty: 'warranty',
  cover: 'warranty',
};
const TERM_CUES = Object.keys(TOPIC_OF_TERM) as Cue[];

export function lengthCandidate(facts: Facts, term: LengthMention): Candidate | null {
  const { passage, written } = facts;
  if (term.use !== 'term') return null;
  // The cue may be inside the length, as in "free week".
  const unit = { first: term.last, last: term.last };
  const subject = passage.before(unit, TERM_CUES, 1) ?? passage.near(term, TERM_CUES, 16);
  const cue = subject?.meanings.find((meaning) => TERM_CUES.includes(meaning));
  const topic = cue && TOPIC_OF_TERM[cue];
  if (!subject || !topic || (topic === 'charge' && subject.steps > 7)) return null;

  const start = startOf(facts, term);
  const rival = passage.near(
    term,
    ['elsewhere', 'shipping', 'subscription', 'plan'],
    subject.steps - 1,
  );
  const score = weigh(
    [true, 2.6 + 1.8 * closeness(subject.steps)],
    [/\b(?:within|have|for|to)\s$/i.test(passage.leadUp(term)), 0.4],
    // Of a return window and a warranty on one receipt, the window closes first.
    [topic === 'return' && passage.count('warranty') <= passage.count('return', 'refund') + 1, 0.8],
    [rival, rival && rival.first < term.first ? -2.5 : -0.8],
    [topic !== 'return' && !passage.isTerse && isPitched(passage, term), -2],
    [passage.after(subject, ['over'], 4), -3],
    [
      /\b(?:no|not|non)[\s-]$/i.test(passage.leadUp(subject)) &&
        !/after\s$/i.test(passage.leadUp(term)),
      -2,
    ],
  );
  const date = addLength(start ?? written, term.length);
  return { first: term.first, last: term.last, date, topic, score, source: 'length', start };
}

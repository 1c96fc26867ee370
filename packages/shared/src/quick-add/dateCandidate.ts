import { closeness, weigh } from './best';
import type { Candidate } from './candidate';
import { isLabelled, isToCome, type LabelledDate } from './dates';
import type { Facts } from './facts';
import { wordAt, type Passage } from './passage';
import { billedLength } from './periods';
import { isAside, isPitched } from './stance';
import { prominence, textDoubt, TOPIC_CUES, topicAround } from './topic';
import type { Cue } from './vocabulary';

/** Whether a voucher, a parcel or a card is named nearer to the date than any deadline is. */
function isAboutSomethingElse(passage: Passage, date: LabelledDate) {
  // "The offer ends May 3, then it's $25" is about the plan after all.
  if (isLabelled(date, 'ends', 'until') && passage.after(date, ['later'], 3)) return false;
  const others: Cue[] = isLabelled(date, 'ends') ? ['card'] : ['shipping'];
  const cues: Cue[] = ['elsewhere', 'perk', 'delivery', ...others, ...TOPIC_CUES];
  const { sentence, line } = passage.word(date.first);
  // "Spring sale. Ends May 20" takes its subject from the sentence before.
  const previous = [1, 2, 3]
    .map((back) => date.first - back)
    .find(
      (index) => passage.word(index).sentence !== sentence && passage.word(index).line === line,
    );
  const subject =
    passage.before(date, cues, 9) ??
    (previous === undefined ? undefined : passage.nextDoor(wordAt(previous + 1), cues, 30));
  // "Delivered: May 1" on the line above is a fact of its own.
  if (
    subject?.meanings.includes('delivery') &&
    passage.word(subject.first).line !== line &&
    isLabelled(date, 'ends', 'until') &&
    passage.word(date.label?.first ?? 0).line === line
  )
    return false;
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
  if (/^[^.\n]{0,20}\bto (?:cancel|opt out)/i.test(passage.sequel(date))) return true;
  return passage.before(date.label, ['cancel'], isLabelled(date, 'until') ? 9 : 1) !== undefined;
}

/** How firmly a date's label makes it a deadline, from 0 to 1. */
function labelStrength(
  { passage, periods, today, hasLiveTrial }: Facts,
  date: LabelledDate,
): number {
  const { label } = date;
  const steps = label?.steps ?? Infinity;
  // A term that is yet to begin is charged on its first day, and one under way on its last.
  const isBilled = passage.count('renew', 'subscription') > 0;
  if (date.rangeStart) return date.rangeStart > today && isBilled ? 0 : 0.7;
  if (date.opensRange) return date.date > today && isToCome(date, today) && isBilled ? 0.6 : 0;
  if (isLabelled(date, 'ends', 'until', 'renew', 'charge', 'cancel')) {
    // In a table, the other cells come between a date and its heading.
    const isCell = /(?:\n|\| | {2})$/.test(passage.leadUp(date));
    return closeness(isCell ? Math.min(steps, 4) : Math.min(steps, 3 + steps / 3));
  }
  if (date.date <= today) return 0;

  const periodNearby = (reach: number) =>
    periods.some((period) => passage.steps(period, date) <= reach);
  if (label && isLabelled(date, 'starts', 'paid') && (date.isPrinted || steps <= 4)) {
    // A plan that starts later is charged then.
    const isPriced =
      passage.near(date, ['charge', 'subscription', 'renew', 'plan', 'later'], 10) ??
      periodNearby(8);
    if (
      isPriced &&
      isToCome(date, today) &&
      !passage.before(label, ['trial', 'free'], 1) &&
      (date.isPrinted || !hasLiveTrial || periodNearby(8))
    )
      return 0.55;
  }
  // With no verb that the reader knows, as in "Returns: May 3" or "gym 30 monthly on the 3rd".
  const subject = passage.before(date, TOPIC_CUES, passage.isTerse || date.isPrinted ? 12 : 3);
  const isBare = subject ? subject.steps < steps : periodNearby(4) && steps > 4;
  if (!isToCome(date, today)) return 0;
  return isBare ? 0.5 : weigh([steps > 7 && (date.isPrinted || date.first < 25), 0.35]);
}

/** Weighs a date that the text names as the deadline. */
export function dateCandidate(facts: Facts, date: LabelledDate): Candidate | null {
  const { passage, dates, periods, prices, today } = facts;
  const { first, last, label = date, rangeStart } = date;
  const strength = labelStrength(facts, date);
  if (strength === 0) return null;
  const recurs =
    periods.some((period) => passage.steps(period, date) <= 12) ||
    (rangeStart && prices.length > 0 && billedLength(rangeStart, date.date));
  // Whatever a typed line says will expire, it has to be renewed.
  const runsOut = passage.isTerse && date.isPrinted && /^(?:exp|run)/i.test(passage.textOf(label));
  const about =
    topicAround(facts, date) ??
    (recurs || runsOut ? { topic: 'charge' as const, strength: 0.1 } : null);
  if (!about) return null;

  const opener = rangeStart ? dates[dates.indexOf(date) - 1] : undefined;
  const isCharge = about.topic === 'charge';
  const endsToday = isLabelled(date, 'ends', 'renew') && !/due/i.test(passage.textOf(label));
  const score = weigh(
    [true, 3 * strength + 2 * about.strength + textDoubt(facts, about.topic)],
    [isCharge && recurs, about.strength < 0.75 ? 1.6 : 0.5],
    [/\b(?:next|first) (?:\w+ )?$/i.test(passage.leadUp(label)), 0.8],
    // Wording varies without end, but a text about a deadline rarely names just one other day.
    [
      (prominence(facts, about.topic) > 0 ||
        (isCharge &&
          prices.length > 0 &&
          passage.count('charge', 'cancel', 'plan', 'service', 'card') > 1)) &&
        dates.every(
          (other) => other.date <= today || other.date === date.date || !isToCome(other, today),
        ),
      1.2,
    ],
    [isAboutSomethingElse(passage, date), -4.5],
    // "Bought Nov 1 - Dec 24" says which purchases count.
    [opener && passage.before(opener, ['bought'], 3), -3],
    [
      passage.near(date, ['elsewhere', 'perk'], 8),
      isLabelled(date, 'until') && passage.before(date, ['elsewhere', 'perk'], 8) ? -1.8 : -0.5,
    ],
    [isPitched(passage, date), isAside(passage, date) ? -2.5 : -0.7],
    [
      strength <= 0.5 &&
        !passage.isTerse &&
        (prominence(facts, about.topic) === 0 ||
          (isCharge && prices.length === 0 && !facts.hasLiveTrial)),
      -1,
    ],
    [
      isCharge &&
        prices.some(
          (price) =>
            price.amount > 0 && passage.steps(price, date) <= (isLabelled(date, 'charge') ? 12 : 6),
        ),
      passage.isTerse ? 0.8 : 0.4,
    ],
    [passage.before(label, ['earlier'], 3), -1],
    [isCharge && /^(?:be|we'll|will) /i.test(passage.textOf(label)), 0.5],
    // "Accept by May 4" is a deadline for something, but it doesn't say for this.
    [
      about.topic !== 'return' &&
        isLabelled(date, 'until') &&
        !passage.before(date, TOPIC_CUES, 20),
      -0.8,
    ],
    [!date.isPrinted && !passage.isTerse, -0.2],
    // Much is said of today that is no deadline: "Due today: $0.00".
    [date.date === today, endsToday ? -0.6 : -1.8],
  );
  const source = isCharge && isCancelBy(facts, date) ? 'cancel-by' : 'date';
  return {
    first,
    last,
    date: date.date,
    topic: about.topic,
    score,
    source,
    cue: opener ?? label,
    start: rangeStart,
    isStated: strength > 0.5,
  };
}

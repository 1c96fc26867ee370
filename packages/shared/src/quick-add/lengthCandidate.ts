import { addLength } from '../calendar';
import { best, closeness, weigh } from './best';
import type { Candidate } from './candidate';
import type { Facts } from './facts';
import type { LengthMention } from './lengths';
import { wordAt, type Passage, type Sighting, type Span } from './passage';
import { isPitched } from './stance';
import { startOf } from './start';
import { prominence, textDoubt, type Topic } from './topic';
import type { Cue } from './vocabulary';

const TOPIC_OF: Partial<Record<Cue, Topic>> = {
  trial: 'charge',
  free: 'charge',
  return: 'return',
  refund: 'return',
  warranty: 'warranty',
  cover: 'warranty',
};
const SUBJECTS = Object.keys(TOPIC_OF) as Cue[];
const FAR_STEPS = 20;
/** What a trial may cost. */
const TOKEN_PRICE = 1;
const ALLOWANCE = /\b(?:within|have|you've|got|get|for|up to|you)\s$/i;

/** In "$89 for a year", the length is what the price buys, unless it goes on to name a trial. */
const isTerm = ({ passage, prices }: Facts, length: LengthMention) =>
  length.use === 'term' &&
  !(
    /for $/.test(passage.leadUp(length)) &&
    prices.some(
      (price) =>
        price.amount > TOKEN_PRICE &&
        price.first < length.first &&
        passage.steps(price, length) <= 3,
    ) &&
    !passage.after(length, SUBJECTS, 2) &&
    !passage.before(length, SUBJECTS, 4)
  );

/** "We reply within 2 days" is the sender's time, not the owner's. */
const isSendersOwn = (passage: Passage, term: Span) =>
  /\b(?:we|we'll|will|usually|should)\b(?!.*\byou (?:have|get))[^.!?\n]*$/i.test(
    passage.textOf({ first: Math.max(0, term.first - 8), last: term.first }),
  );

/** The cue that says what a length is the length of. */
function subjectOf(
  { passage, prices, hasLiveTrial }: Facts,
  term: LengthMention,
): Sighting | undefined {
  // "$0 for 30 days" says free without the word.
  const zero = prices.find(
    (price) =>
      price.amount === 0 &&
      (price.first < term.first || /for \W$/.test(passage.leadUp(price))) &&
      passage.steps(price, term) <= 5,
  );
  if (zero && hasLiveTrial)
    return { first: zero.first, last: zero.last, meanings: ['free'], steps: 2 };
  const cues = SUBJECTS.filter((cue) => cue !== 'free' || hasLiveTrial);
  // The cue may be inside the length, as in "free week".
  const nearest = passage.before(wordAt(term.last), cues, 1) ?? passage.near(term, cues, 6);
  return (
    nearest ??
    passage.near(term, ['trial', 'return', 'refund', 'warranty', 'cover'], 16) ??
    // "Need to return it? You have 30 days."
    (ALLOWANCE.test(passage.leadUp(term)) && !isSendersOwn(passage, term)
      ? passage.nextDoor(term, ['trial', 'return', 'warranty'], 28)
      : undefined)
  );
}

/** A text's only length is its topic's, however far apart they are: "Warranty card … Term: 5 years". */
function loneSubject(facts: Facts, term: LengthMention): Sighting | undefined {
  const { passage, lengths } = facts;
  const isExplained = (length: LengthMention) =>
    !isTerm(facts, length) ||
    isSendersOwn(passage, length) ||
    isPitched(passage, length) ||
    passage.near(length, ['elsewhere', 'perk', 'shipping', 'subscription', 'earlier'], 7);
  if (
    passage.count('over') > 0 ||
    lengths.some((length) => (length === term) === Boolean(isExplained(length)))
  )
    return undefined;
  const cue = best<Cue>(
    ['trial', 'return', 'warranty'],
    (one) => -(passage.all(one)[0]?.first ?? Infinity),
  );
  const mention = cue && passage.all(cue)[0];
  return mention &&
    (mention.first < 25 ||
      cue === 'trial' ||
      (mention.first < term.first && passage.steps(mention, term) <= 45))
    ? { ...mention, meanings: [cue], steps: FAR_STEPS }
    : undefined;
}

/** Weighs a length, such as "30-day returns", as the time until the deadline. */
export function lengthCandidate(facts: Facts, term: LengthMention): Candidate | null {
  const { passage, written } = facts;
  const subject = isTerm(facts, term)
    ? (subjectOf(facts, term) ?? loneSubject(facts, term))
    : undefined;
  const cue = subject?.meanings.find((meaning) => SUBJECTS.includes(meaning));
  const topic = cue && TOPIC_OF[cue];
  if (!subject || !topic || (topic === 'charge' && !facts.hasLiveTrial)) return null;

  const rival = passage.near(
    term,
    topic === 'charge' ? ['elsewhere'] : ['elsewhere', 'shipping', 'subscription'],
    subject.steps - 1,
  );
  const ownsLength = rival && rival.first < term.first && (topic !== 'charge' || subject.steps > 4);
  const isDenied =
    /\b(?:no|not|non)[\s-](?:\w+ or )?$/i.test(passage.leadUp(subject)) &&
    !/after\s$/i.test(passage.leadUp(term));
  const score = weigh(
    [
      true,
      1.8 +
        1.8 * closeness(subject.steps) +
        2.5 * Math.max(0.25, prominence(facts, topic)) +
        textDoubt(facts, topic),
    ],
    // The main term comes first, and its exceptions after it.
    [true, 0.5 * closeness(term.first)],
    [ALLOWANCE.test(passage.leadUp(term)), 0.3],
    // Of a return window and a warranty on one receipt, the window closes first.
    [topic === 'return' && passage.count('warranty') <= passage.count('return', 'refund') + 1, 0.8],
    [cue === 'refund' || cue === 'cover', -0.6],
    [rival, ownsLength ? -2.5 : -0.6],
    [topic !== 'charge' && passage.before(term, ['cancel'], 3), -1.8],
    [isDenied, -2.5],
    [topic !== 'return' && !passage.isTerse && isPitched(passage, term), -2.5],
    [passage.after(subject, ['over'], 4), -3],
  );
  const start = startOf(facts, term);
  return {
    first: term.first,
    last: term.last,
    date: addLength(start ?? written, term.length),
    topic,
    score,
    source: 'length',
    cue: subject,
    start,
  };
}

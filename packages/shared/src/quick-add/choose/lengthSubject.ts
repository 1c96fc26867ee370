import { best } from '../best';
import type { Facts } from '../find/facts';
import type { LengthMention } from '../find/lengths';
import { isPitched } from '../find/pitch';
import { wordAt, type Span } from '../words/layout';
import type { Passage, Sighting } from '../words/passage';
import type { Cue } from '../words/vocabulary';

const KINDS: Cue[] = ['trial', 'return', 'warranty'];
const SUBJECTS: Cue[] = [...KINDS, 'refund', 'cover'];
const SUBJECTS_OR_FREE: Cue[] = [...SUBJECTS, 'free'];
/** How far off a subject counts as being when it is only the text's topic. */
const FAR_STEPS = 20;
/** What a trial may cost. */
const TOKEN_PRICE = 1;

/** Whether a length is worded as time that someone has: "within 30 days". */
export const isAllowance = (passage: Passage, length: Span): boolean =>
  /\b(?:within|have|you've|got|get|for|up to|you)\s$/i.test(passage.leadUp(length));

/** "We reply within 2 days" is the sender's time, not the owner's. */
const isSendersOwn = (passage: Passage, { first }: Span) =>
  /\b(?:we|we'll|will|usually|should)\b(?!.*\byou (?:have|get))[^.!?\n]*$/i.test(
    passage.textOf({ first: Math.max(0, first - 8), last: first }),
  );

/** In "$89 for a year", the length is what the price buys. */
function isTerm({ passage, prices }: Facts, length: LengthMention) {
  if (length.use !== 'term') return false;
  if (!passage.leadUp(length).endsWith('for ')) return true;
  const paid = prices.filter(({ amount, first }) => amount > TOKEN_PRICE && first < length.first);
  const subject =
    passage.after(length, SUBJECTS_OR_FREE, 2) ?? passage.before(length, SUBJECTS_OR_FREE, 4);
  return subject !== undefined || !passage.anyWithin(paid, length, 6);
}

/** "$0 for 30 days" says free without the word. */
function zeroPrice({ passage, prices }: Facts, term: Span): Sighting | undefined {
  const zero = prices
    .filter((price) => price.amount === 0 && passage.steps(price, term) <= 5)
    .find((price) => price.first < term.first || /for \W$/.test(passage.leadUp(price)));
  return zero && { first: zero.first, last: zero.last, meanings: ['free'], steps: 2 };
}

/** In "$1 for 3 months, then $11", the full price is first charged when `term` ends. */
function findIntroductoryPriceCue({ passage, prices }: Facts, term: Span): Sighting | undefined {
  const cue = passage.after(term, ['later'], 2);
  const precedesPrice =
    cue && prices.some((price) => price.first > cue.last && passage.steps(cue, price) <= 3);
  return precedesPrice ? cue : undefined;
}

/** A guarantee counted in days is a return window if its sentence offers a return or a refund. */
function findMoneyBackCue(passage: Passage, term: LengthMention): Sighting | undefined {
  const isGuarantee =
    term.length.unit === 'days' && /^\s(?:\w+\s)?guarantee/i.test(passage.sequel(term));
  return isGuarantee ? passage.near(term, ['return', 'refund'], 12) : undefined;
}

/** A text's only length is its topic's, however far apart they are: "Warranty … Term: 5 years". */
function textTopic(facts: Facts, term: LengthMention): Sighting | undefined {
  const { passage, lengths } = facts;
  const isUnexplained = (length: LengthMention) =>
    isTerm(facts, length) &&
    !isSendersOwn(passage, length) &&
    !isPitched(passage, length) &&
    !passage.near(length, ['elsewhere', 'perk', 'shipping', 'subscription', 'earlier'], 7);
  const cue = best(KINDS, (kind) => -(passage.all(kind)[0]?.first ?? Infinity));
  const mention = cue && passage.all(cue)[0];
  if (!mention || passage.count('over') > 0) return undefined;
  const headsTerm = mention.first < term.first && passage.steps(mention, term) <= 45;
  const isTopic = cue === 'trial' || mention.first < 25 || headsTerm;
  const isOnly = isTopic && lengths.every((length) => isUnexplained(length) === (length === term));
  return isOnly ? { ...mention, meanings: [cue], steps: FAR_STEPS } : undefined;
}

/** The cue that says whether a length is that of a trial, a return window or a warranty. */
export function findLengthSubject(facts: Facts, term: LengthMention): Sighting | undefined {
  const { passage, hasLiveTrial } = facts;
  if (!isTerm(facts, term)) return undefined;
  const cues = hasLiveTrial ? SUBJECTS_OR_FREE : SUBJECTS;
  const answersQuestion = /\?\s$/.test(passage.leadUp(term));
  const appliesToOwner =
    answersQuestion || (isAllowance(passage, term) && !isSendersOwn(passage, term));
  return (
    (hasLiveTrial ? zeroPrice(facts, term) : undefined) ??
    findMoneyBackCue(passage, term) ??
    // The cue may be inside the length, as in "free week".
    passage.before(wordAt(term.last), cues, 1) ??
    passage.near(term, cues, 6) ??
    passage.near(term, SUBJECTS, 16) ??
    findIntroductoryPriceCue(facts, term) ??
    // "Need to return it? You have 30 days."
    (appliesToOwner ? passage.nextDoor(term, KINDS, 28) : undefined) ??
    textTopic(facts, term)
  );
}

import { addLength } from '../../calendar';
import { closeness, weigh } from '../best';
import type { Facts } from '../find/facts';
import type { LengthMention } from '../find/lengths';
import { isPitched } from '../find/pitch';
import type { Passage, Sighting } from '../words/passage';
import type { Candidate } from './candidate';
import { findLengthSubject, isAllowance } from './lengthSubject';
import { getOffTopicScope } from './relevance';
import { findLengthStart } from './start';
import { getProminence, getTextPenalty, isHeadlineTopic, topicOfCues, type Topic } from './topic';

const WEIGHTS = {
  base: 1.4,
  nearSubject: 1.8,
  topic: 2.5,
  // The main term precedes its exceptions.
  firstOfTopic: 0.5,
  allowance: 0.3,
  // On a receipt with both, the return window expires before the warranty.
  returnWindow: 0.8,
  otherSubject: -3,
  offTopicParagraph: -1.2,
  offTopicText: -0.8,
  cancellationPeriod: -1.8,
  exception: -1.5,
  shortForWarranty: -1.1,
  // "Extended from 2 years to 3 years".
  superseded: -1.5,
  // "Return 5m cable", "Canon 5d warranty".
  productName: -4,
  negated: -2.5,
  promotional: -2.5,
  expired: -3,
};
const MIN_TYPED_DAYS: Record<Topic, number> = { charge: 1, return: 3, warranty: 7 };

/** Whether a typed `term` is meters or watts before a noun, or is implausibly short for `topic`. */
function isInProductName(passage: Passage, term: LengthMention, topic: Topic) {
  const { count, unit } = term.length;
  const text = passage.textOf(term);
  if (unit === 'days') return count < MIN_TYPED_DAYS[topic] && /d(?:ay)?$/i.test(text);
  return topic !== 'charge' && /\d[mw]$/.test(text) && passage.precedesUnknownWord(term);
}

/** Whether a cue such as "ships" or "register" precedes `term` more closely than `subject` is. */
function hasCloserSubject(passage: Passage, term: LengthMention, subject: Sighting, topic: Topic) {
  const maxSteps = Math.max(2, subject.steps - 1);
  return topic === 'charge'
    ? subject.steps > 4 && passage.before(term, ['elsewhere'], maxSteps)
    : subject.steps > 1 &&
        passage.before(term, ['elsewhere', 'shipping', 'subscription'], maxSteps);
}

/** Scores `term`, such as "30-day returns", as the duration until the deadline. */
export function buildLengthCandidate(facts: Facts, term: LengthMention): Candidate | null {
  const { passage, lengths, written, hasLiveTrial } = facts;
  const subject = findLengthSubject(facts, term);
  if (!subject) return null;
  const topic = topicOfCues(subject.meanings);
  const isIntroductoryPrice = subject.meanings.includes('later');
  if (topic === 'charge' && !hasLiveTrial && !isIntroductoryPrice) return null;

  const { count, unit } = term.length;
  const prefix = passage.leadUp(term);
  const isNegated = /\b(?:no|not|non)[\s-](?:\w+ or )?$/i.test(passage.leadUp(subject));
  const earlierTerms = lengths.filter(({ first, use }) => first < term.first && use === 'term');
  const isOffTopic = getOffTopicScope(facts, term) === 'paragraph';
  const score = weigh(WEIGHTS, {
    base: true,
    nearSubject: closeness(subject.steps),
    topic: Math.max(0.25, getProminence(facts, topic)),
    firstOfTopic: !earlierTerms.some((other) => passage.near(other, subject.meanings, 12)),
    allowance: isAllowance(passage, term),
    returnWindow:
      topic === 'return' && passage.count('warranty') <= passage.count('return', 'refund') + 1,
    otherSubject: hasCloserSubject(passage, term, subject, topic),
    offTopicParagraph: isOffTopic,
    offTopicText: isOffTopic && !isHeadlineTopic(facts, topic),
    cancellationPeriod: topic !== 'charge' && passage.before(term, ['cancel'], 5),
    exception: passage.before(term, ['exception'], 8),
    shortForWarranty: topic === 'warranty' && unit === 'days' && count <= 30,
    superseded: /from $/i.test(prefix) && /^ to \w/.test(passage.sequel(term)),
    productName: passage.isTerse && isInProductName(passage, term, topic),
    // "No returns after 14 days" allows returns for 14 days.
    negated: isNegated && !/after\s$/i.test(prefix),
    promotional: topic !== 'return' && !passage.isTerse && isPitched(passage, term),
    expired: passage.after(subject, ['over'], 4),
  });
  const start = findLengthStart(facts, term);
  return {
    words: term,
    cue: subject,
    date: addLength(start ?? written, term.length),
    topic,
    score: score + getTextPenalty(facts, topic),
    source: 'length',
    start,
  };
}

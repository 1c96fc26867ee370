import { best, closeness, weigh } from '../best';
import type { Facts } from '../find/facts';
import { describesProduct } from '../find/stance';
import type { Span } from '../words/layout';
import type { Cue } from '../words/vocabulary';

/** Trials and renewals share their wording, so they are one topic until the whole text is weighed. */
export type Topic = 'charge' | 'return' | 'warranty';

export interface TopicMatch {
  topic: Topic;
  /** Over 1 when a sure cue is right there. */
  strength: number;
  /** True if no cue in the span's own sentence names the topic. */
  isInherited: boolean;
}

/** Cues that settle a topic, and cues that only lean towards it. */
const CUES: Record<Topic, { sure: Cue[]; leaning: Cue[] }> = {
  charge: {
    sure: ['trial', 'subscription', 'renew'],
    leaning: ['charge', 'cancel', 'plan', 'service'],
  },
  return: { sure: ['return'], leaning: ['refund'] },
  warranty: { sure: ['warranty'], leaning: ['cover'] },
};
const HEADLINE_WORD_COUNT = 12;
const TOPICS = Object.keys(CUES) as Topic[];

const cuesOf = (topic: Topic) => [...CUES[topic].sure, ...CUES[topic].leaning];

export const TOPIC_CUES: Cue[] = ['free', ...TOPICS.flatMap(cuesOf)];

const mentionsOf = ({ passage, hasLiveTrial, hasRecurringPrice }: Facts, topic: Topic) =>
  passage.count(...CUES[topic].sure) ||
  Number(topic === 'charge' && (hasLiveTrial || hasRecurringPrice));

/** Whether the heading or first clause of the text names `topic`. */
export const isHeadlineTopic = ({ passage }: Facts, topic: Topic): boolean =>
  CUES[topic].sure.some((cue) => (passage.all(cue)[0]?.first ?? Infinity) < HEADLINE_WORD_COUNT);

/** How much the whole text is about a topic, from 0 to 0.6. Its opening words count most. */
export function getProminence(facts: Facts, topic: Topic): number {
  const mentions = mentionsOf(facts, topic);
  return (
    mentions && 0.25 + 0.04 * Math.min(mentions, 5) + (isHeadlineTopic(facts, topic) ? 0.15 : 0)
  );
}

export const topicOfCues = (cues: readonly Cue[]): Topic =>
  TOPICS.find((topic) => cues.some((cue) => cuesOf(topic).includes(cue))) ?? 'charge';

/** Finds the strongest topic for `span`, from the cues near it and in the whole text. */
export function findTopic(facts: Facts, span: Span): TopicMatch | undefined {
  const { passage } = facts;
  const getProximity = (cues: Cue[]) =>
    Math.max(
      closeness(passage.before(span, cues, 30)?.steps),
      0.7 * closeness(passage.after(span, cues, 15)?.steps),
    );
  const nearestFree = passage.near(span, ['free'], 30);
  const isFreeProduct = nearestFree && describesProduct(passage, nearestFree);
  const matches = TOPICS.map((topic) => {
    const { sure, leaning } = CUES[topic];
    const free =
      topic === 'charge' && facts.hasLiveTrial && !isFreeProduct ? 0.8 * getProximity(['free']) : 0;
    const localStrength = Math.max(getProximity(sure), free, 0.5 * getProximity(leaning));
    return {
      topic,
      strength: localStrength + getProminence(facts, topic),
      isInherited: localStrength === 0,
    };
  });
  return best(matches, ({ strength }) => strength, 0);
}

const TEXT_PENALTIES = {
  advert: -5,
  // A jury's trial, a return flight.
  unrelatedDomain: -3.5,
  // A subscription's refund terms.
  secondaryTerms: -1.5,
  // The due date of a one-time invoice that also states a warranty.
  oneTimePayment: -1.5,
  alreadyRefunded: -3,
  noRefunds: -1,
};

/** Sums the penalties that apply to every candidate of `topic` in the text. */
export function getTextPenalty(facts: Facts, topic: Topic): number {
  const { passage, periods, prices, hasLiveTrial, hasRecurringPrice } = facts;
  const mentions = mentionsOf(facts, topic);
  const isUnambiguous =
    (mentions > 1 && mentions > passage.count('unrelated')) ||
    hasRecurringPrice ||
    (topic === 'return' && passage.count('bought') > 0 && prices.length > 0) ||
    passage.count('subscription', 'renew', 'warranty', 'refund') > 0;
  const chargeMentions = mentionsOf(facts, 'charge') + Number(hasLiveTrial && hasRecurringPrice);
  const isNegated = (span: Span) => /\bno $/i.test(passage.leadUp(span));
  return weigh(TEXT_PENALTIES, {
    advert: facts.isAdvert,
    unrelatedDomain: passage.all('unrelated').some(({ first }) => first < 30) && !isUnambiguous,
    secondaryTerms: topic !== 'charge' && chargeMentions > mentions,
    oneTimePayment:
      topic === 'charge' && mentions === 0 && periods.length === 0 && passage.count('warranty') > 0,
    alreadyRefunded: topic === 'return' && (facts.isRefunded || facts.isCancelled),
    noRefunds: topic === 'return' && mentions === 0 && passage.all('refund').every(isNegated),
  });
}

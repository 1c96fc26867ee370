import { best, closeness, weigh } from '../best';
import type { Facts } from '../find/facts';
import type { Span } from '../words/layout';
import type { Cue } from '../words/vocabulary';

/** Trials and renewals share their wording, so they are one topic until the whole text is weighed. */
export type Topic = 'charge' | 'return' | 'warranty';

export interface About {
  topic: Topic;
  /** Over 1 when a sure cue is right there. */
  strength: number;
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
const TOPICS = Object.keys(CUES) as Topic[];

const cuesOf = (topic: Topic) => [...CUES[topic].sure, ...CUES[topic].leaning];

export const TOPIC_CUES: Cue[] = ['free', ...TOPICS.flatMap(cuesOf)];

const mentionsOf = ({ passage, hasLiveTrial, hasRecurringPrice }: Facts, topic: Topic) =>
  passage.count(...CUES[topic].sure) ||
  Number(topic === 'charge' && (hasLiveTrial || hasRecurringPrice));

/** How much the whole text is about a topic, from 0 to 0.6. Its opening words count most. */
export function prominence(facts: Facts, topic: Topic): number {
  const mentions = mentionsOf(facts, topic);
  const opensText = CUES[topic].sure.some(
    (cue) => (facts.passage.all(cue)[0]?.first ?? Infinity) < 12,
  );
  return mentions && 0.25 + 0.04 * Math.min(mentions, 5) + (opensText ? 0.15 : 0);
}

export const topicOfCues = (cues: readonly Cue[]): Topic =>
  TOPICS.find((topic) => cues.some((cue) => cuesOf(topic).includes(cue))) ?? 'charge';

/** What the words around a span are about. */
export function topicAround(facts: Facts, span: Span): About | undefined {
  const { passage } = facts;
  const pull = (cues: Cue[]) =>
    Math.max(
      closeness(passage.before(span, cues, 30)?.steps),
      0.7 * closeness(passage.after(span, cues, 15)?.steps),
    );
  const votes = TOPICS.map((topic) => {
    const { sure, leaning } = CUES[topic];
    const free = topic === 'charge' && facts.hasLiveTrial ? 0.8 * pull(['free']) : 0;
    return {
      topic,
      strength: Math.max(pull(sure), free, 0.5 * pull(leaning)) + prominence(facts, topic),
    };
  });
  return best(votes, ({ strength }) => strength, 0);
}

const DOUBT = {
  advert: -3,
  // A jury's trial, a return flight.
  otherSense: -3.5,
  // A subscription's refund terms.
  smallPrint: -1.5,
  alreadyRefunded: -2,
  noRefunds: -1,
};

/** What counts against every date of a topic in this text. */
export function textDoubt(facts: Facts, topic: Topic): number {
  const { passage, periods, hasLiveTrial, hasRecurringPrice } = facts;
  const mentions = mentionsOf(facts, topic);
  const isPlainlyOurs =
    mentions > 1 ||
    periods.length > 0 ||
    passage.count('subscription', 'renew', 'warranty', 'refund') > 0;
  const chargeMentions = mentionsOf(facts, 'charge') + Number(hasLiveTrial && hasRecurringPrice);
  const isDenied = (span: Span) => /\bno $/i.test(passage.leadUp(span));
  return weigh(DOUBT, {
    advert: facts.isAdvert,
    otherSense: passage.count('unrelated') > 0 && !isPlainlyOurs,
    smallPrint: topic !== 'charge' && chargeMentions > mentions,
    alreadyRefunded: topic === 'return' && (facts.isRefunded || facts.isCancelled),
    noRefunds: topic === 'return' && mentions === 0 && passage.all('refund').every(isDenied),
  });
}

import { best, closeness, weigh } from './best';
import type { Facts } from './facts';
import type { Span } from './passage';
import type { Cue } from './vocabulary';

/** Trials and renewals share their wording, so they are one topic until the whole text is weighed. */
export type Topic = 'charge' | 'return' | 'warranty';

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

export const TOPIC_CUES: Cue[] = [
  'free',
  ...TOPICS.flatMap((topic) => [...CUES[topic].sure, ...CUES[topic].leaning]),
];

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

/** What the words around a span are about. `strength` is over 1 when a sure cue is beside it. */
export function topicAround(facts: Facts, span: Span) {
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

/** What counts against every date in a text: it is an advert, or its "trial" is a jury's. */
export const textDoubt = (facts: Facts, topic: Topic): number =>
  weigh(
    [facts.isAdvert, -3],
    // A subscription's refund terms are small print.
    [
      topic !== 'charge' &&
        mentionsOf(facts, 'charge') + Number(facts.hasLiveTrial && facts.hasRecurringPrice) >
          mentionsOf(facts, topic),
      -1.5,
    ],
    [
      topic === 'return' &&
        mentionsOf(facts, topic) === 0 &&
        facts.passage.all('refund').every((span) => /\bno $/i.test(facts.passage.leadUp(span))),
      -1,
    ],
    [topic === 'return' && (facts.isRefunded || facts.isCancelled), -2],
    [
      facts.passage.count('unrelated') > 0 &&
        facts.periods.length === 0 &&
        facts.passage.count('subscription', 'renew', 'warranty', 'refund') === 0 &&
        mentionsOf(facts, topic) <= 1,
      -3.5,
    ],
  );

import { best, closeness } from './best';
import type { Facts } from './facts';
import type { Passage, Span } from './passage';
import type { Cue } from './vocabulary';

/** Trials and renewals share their wording, so they are one topic until the whole text is weighed. */
export type Topic = 'charge' | 'return' | 'warranty';

/** Cues that settle a topic, and cues that only lean towards it. */
const CUES: Record<Topic, { sure: Cue[]; leaning: Cue[] }> = {
  charge: {
    sure: ['trial', 'subscription', 'renew'],
    leaning: ['charge', 'cancel', 'free', 'plan'],
  },
  return: { sure: ['return'], leaning: ['refund'] },
  warranty: { sure: ['warranty'], leaning: ['cover'] },
};
const TOPICS = Object.keys(CUES) as Topic[];

export const TOPIC_CUES = TOPICS.flatMap((topic) => [...CUES[topic].sure, ...CUES[topic].leaning]);

/** What the words around a span are about. `strength` is about 1 when a sure cue is beside it. */
export function topicAround(passage: Passage, span: Span) {
  const pull = (cues: Cue[]) =>
    Math.max(
      closeness(passage.before(span, cues, 30)?.steps),
      0.7 * closeness(passage.after(span, cues, 15)?.steps),
    );
  const votes = TOPICS.map((topic) => {
    const { sure, leaning } = CUES[topic];
    const mentions = passage.count(...sure);
    const overall = mentions && 0.2 + 0.04 * Math.min(mentions, 4);
    return { topic, strength: Math.max(pull(sure), 0.5 * pull(leaning)) + overall };
  });
  return best(votes, ({ strength }) => strength, 0);
}

/** Whether the words offer something that the reader doesn't have yet: "Try it free for 30 days". */
export const isPitched = (passage: Passage, span: Span): boolean =>
  passage.before(span, ['pitch'], 7) !== undefined && !passage.before(span, ['bought'], 7);

/** Whether the text speaks of a trial that is running, and not of one that is over or on offer. */
export function hasLiveTrial({ passage, lengths }: Facts): boolean {
  const freeSpells = passage
    .all('free')
    .filter(
      (free) =>
        passage.after(free, ['ends', 'until'], 3) ||
        lengths.some((length) => length.use !== 'period' && passage.steps(free, length) <= 5),
    );
  return [...passage.all('trial'), ...freeSpells].some(
    (trial) =>
      !passage.before(trial, ['over'], 2) &&
      !passage.after(trial, ['over'], 4) &&
      !isPitched(passage, trial),
  );
}

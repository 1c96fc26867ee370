import type { IsoDate } from '../../calendar';
import type { Span } from '../words/layout';
import type { Topic } from './topic';

/** A day that might be the deadline. */
export interface Candidate {
  date: IsoDate;
  topic: Topic;
  score: number;
  source: 'date' | 'cancel-by' | 'length' | 'period';
  /** The date, length or period that gives it. */
  words: Span;
  /** The words that say what those are. */
  cue: Span | undefined;
  /** The day that it was counted from, or on which its range began. */
  start: IsoDate | undefined;
  /** Whether words such as "ends" or "until" call it a deadline. */
  isStated?: boolean;
  /** True if its label is a charge or a renewal, and not only an expiry. */
  isBilling?: boolean;
  /** True if `topic` comes from the whole text and not from the date's own sentence. */
  isTopicInherited?: boolean;
  /** True if the date's sentence has an unknown subject and no topic word. */
  isOffTopic?: boolean;
}

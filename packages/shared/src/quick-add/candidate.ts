import type { IsoDate } from '../calendar';
import type { Span } from './passage';
import type { Topic } from './topic';

/** A day that might be the deadline, and the words that give it. */
export interface Candidate extends Span {
  date: IsoDate;
  topic: Topic;
  score: number;
  source: 'date' | 'cancel-by' | 'length' | 'period';
  /** The words that say what the date or length is. */
  cue?: Span | undefined;
  /** Whether words such as "ends" or "until" call it a deadline. */
  isStated?: boolean;
  /** The day that it was counted from, or on which its range began. */
  start: IsoDate | undefined;
}

/** A candidate must score more than this, since a wrong date is worse than none. */
export const DOUBTFUL = 3;

import type { Span } from '../words/layout';
import type { Passage, Sighting } from '../words/passage';
import type { Cue } from '../words/vocabulary';

const VERBS: Cue[] = ['ends', 'renew', 'charge', 'cancel', 'paid', 'over'];
const ERRANDS: Cue[] = ['delivery', 'shipping', 'elsewhere'];

/** "Until" and "from" govern only what follows closely, the first with room for a time of day. */
const REACH = { until: 6, from: 2, before: 16, after: 8 };

function prepositionReach(passage: Passage, cue: Sighting): number | undefined {
  if (cue.meanings.includes('until')) return REACH.until;
  return passage.word(cue.first).lower === 'from' ? REACH.from : undefined;
}

function labelBefore(passage: Passage, date: Span, cues: Cue[]): Sighting | undefined {
  let cue = passage.before(date, cues, REACH.before);
  while (cue) {
    const steps = passage.steps(cue, date);
    const isAdrift =
      passage.shareLine(cue, date) && steps > (prepositionReach(passage, cue) ?? Infinity);
    // In "bill your card (exp 06/28) on May 3", "exp" is spoken for.
    const isCardExpiry = steps > 1 && /^\.?:? \d\d\/\d\d\b(?!\/)/.test(passage.sequel(cue));
    if (!isAdrift && !isCardExpiry) return { ...cue, steps };
    cue = passage.before(cue, cues, REACH.before - steps);
  }
  return undefined;
}

/**
 * The words that say what happens on a date. They come before it, unless only the rest of its line
 * has any: "On May 3 we bill you".
 */
export function labelOf(passage: Passage, date: Span, mayBePast: boolean): Sighting | undefined {
  const cues: Cue[] = ['until', 'starts', ...VERBS, ...ERRANDS];
  if (mayBePast) cues.push('bought');
  const before = labelBefore(passage, date, cues);
  const after = passage.after(date, cues, REACH.after);
  if (!after || !passage.shareLine(after, date) || prepositionReach(passage, after)) return before;
  const isCountdown = after.steps === 1 && /^(?:left|remain|to go)/i.test(passage.textOf(after));
  const isLed = before && (passage.shareLine(before, date) || before.steps <= 2);
  return isLed && !isCountdown ? before : after;
}

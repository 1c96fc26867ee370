import { shorten } from '../../text';
import type { Passage } from '../words/passage';
import type { Candidate } from './candidate';

const MOST = { cueSteps: 14, wordsBefore: 8, wordsAfter: 4, characters: 120 };
/** How much is quoted of a clause that is too long to quote from its start. */
const FEW_WORDS = 3;

/** The words that gave the deadline: its date or length, its cue, and their clause if it is short. */
export function quoteOf(passage: Passage, { cue, words }: Candidate): string {
  const evidence = cue && passage.steps(cue, words) <= MOST.cueSteps ? cue : words;
  const [first, last] = [
    Math.min(words.first, evidence.first),
    Math.max(words.last, evidence.last),
  ];
  const runsOn = (index: number) =>
    index > 0 && passage.word(index).joined && !passage.between(index - 1, index).includes(')');
  let [opening, close] = [first, last];
  while (runsOn(opening)) opening--;
  while (runsOn(close + 1) && passage.word(close + 1).line === passage.word(last).line) close++;

  const quoted = {
    first: first - opening <= MOST.wordsBefore ? opening : first - FEW_WORDS,
    last: close - last <= MOST.wordsAfter ? close : last,
  };
  const symbol = /[$£€₹]$/.exec(passage.leadUp(quoted))?.[0] ?? '';
  const quote = passage
    .textOf(quoted)
    .replace(/[\s*]+/g, ' ')
    .replace(/\([^()]*$/, '$&)');
  return shorten(symbol + quote, MOST.characters);
}

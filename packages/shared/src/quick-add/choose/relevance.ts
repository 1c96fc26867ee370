import type { Facts } from '../find/facts';
import { overlap, type Span } from '../words/layout';
import type { Passage } from '../words/passage';
import type { Word } from '../words/splitWords';
import { TOPIC_CUES } from './topic';

/** The largest unit around a span that is about something other than a deadline. */
export type OffTopicScope = 'none' | 'sentence' | 'paragraph';

const SENTENCE_MAX_STEPS = 16;
const PARAGRAPH_MAX_STEPS = 60;

/** Expands `span` by up to `maxSteps` in each direction, over the words that satisfy `predicate`. */
function expandSpan(
  passage: Passage,
  span: Span,
  maxSteps: number,
  predicate: (word: Word) => boolean,
): Span {
  const isIncluded = (index: number, originIndex: number) => {
    const word = passage.word(index);
    return Math.abs(word.place - passage.word(originIndex).place) <= maxSteps && predicate(word);
  };
  let { first, last } = span;
  while (isIncluded(first - 1, span.first)) first--;
  while (isIncluded(last + 1, span.last)) last++;
  return { first, last };
}

function hasTopicWord({ passage, periods, trials }: Facts, range: Span) {
  for (let index = range.first; index <= range.last; index++) {
    // `trials` holds the uses of "free" that are on topic.
    if (passage.cuesAt(index).some((cue) => cue !== 'free' && TOPIC_CUES.includes(cue)))
      return true;
  }
  return [...trials, ...periods].some((mention) => overlap(mention, range));
}

function hasUnknownWordOnLine(passage: Passage, sentence: Span, span: Span) {
  for (let index = sentence.first; index <= sentence.last; index++) {
    const isOutsideSpan = index < span.first || index > span.last;
    const isOnLine = passage.word(index).line === passage.lineOf(span);
    if (isOutsideSpan && isOnLine && passage.isUnknownWord(index)) return true;
  }
  return false;
}

/**
 * "It ends on May 3" continues the topic of the text. "Voting ends on May 3" does not: its sentence
 * has no topic word, and has a subject that is outside the vocabulary.
 */
export function getOffTopicScope(facts: Facts, span: Span): OffTopicScope {
  const { passage } = facts;
  if (passage.isTerse) return 'none';
  const origin = passage.word(span.last);
  const isInParagraph = (word: Word) => word.paragraph === origin.paragraph;
  // A later line is part of the sentence only if the text wraps onto it.
  const isInSentence = (word: Word) =>
    isInParagraph(word) &&
    word.sentence === origin.sentence &&
    (word.line <= origin.line || word.joined);
  const sentence = expandSpan(passage, span, SENTENCE_MAX_STEPS, isInSentence);
  if (hasTopicWord(facts, sentence) || !hasUnknownWordOnLine(passage, sentence, span))
    return 'none';
  const paragraph = expandSpan(passage, span, PARAGRAPH_MAX_STEPS, isInParagraph);
  return hasTopicWord(facts, paragraph) ? 'sentence' : 'paragraph';
}

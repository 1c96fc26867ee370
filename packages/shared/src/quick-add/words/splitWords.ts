import { wordSet } from './wordTable';

export interface Word {
  text: string;
  lower: string;
  start: number;
  end: number;
  /** How far into the text it is, in steps: one a word, and more for each pause before it. */
  place: number;
  /** Whether it runs on from the word before, with no pause. */
  joined: boolean;
  line: number;
  paragraph: number;
  /** Counts full stops only. A line break may be a mere wrap, so it just adds steps. */
  sentence: number;
}

const STEPS = { pause: 1, line: 3, paragraph: 6, sentence: 10 };

// A link, a word (with the rest of its address, if it begins one), a number, or punctuation.
const TOKEN =
  /https?:\/\/[^\s<>"]*[^\s<>".,;!?)\]]|[A-Za-zÀ-ÖØ-öø-ɏ]+(?:'[A-Za-z]+|[\w-]{0,30}(?:[.@][a-z][a-z\d-]+)+(?:\/[^\s<>"]*[^\s<>".,;!?)\]])?)?|\d+(?:[.,:/]\d+)*|\n+|[.!?,;|•·(]| - /g;
const ABBREVIATIONS = new Set(
  `jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed thu thur thurs fri sat sun
  rs no exp est approx incl inc co mr mrs ms dr st a p m ref`.split(/\s+/),
);

/** A line that ends in one of these words was wrapped mid-sentence. */
const CONNECTIVES = wordSet('a an and at be by for from in is of on or the to until within your');

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let [place, pause, line, paragraph, sentence] = [0, 0, 0, 0, 0];
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const token = match[0];
    const start = match.index;
    const end = start + token.length;
    if (token[0] === '\n') {
      line++;
      const isContinuation =
        text[start - 1] === ':' ||
        (token.length === 1 && CONNECTIVES.has(words.at(-1)?.text ?? '')) ||
        /[a-z]/.test(text[end] ?? '');
      if (!isContinuation && token.length > 1) paragraph++;
      if (!isContinuation) pause = Math.max(pause, token.length > 1 ? STEPS.paragraph : STEPS.line);
    } else if ('.!?'.includes(token)) {
      if (token === '.' && ABBREVIATIONS.has(words.at(-1)?.lower ?? '')) continue;
      // A row of dots leads from a label to its value.
      if (text[start - 1] === '.' || text[end] === '.') continue;
      // The dots in "NETFLIX.COM" and "H.S.T." do not end a sentence.
      if (token === '.' && /^[A-Z](?:[A-Z]|\.)/.test(text.slice(end, end + 2))) continue;
      sentence++;
      pause = STEPS.sentence;
    } else if (',;|•·( - '.includes(token)) {
      pause = Math.max(pause, STEPS.pause);
    } else {
      place += 1 + pause;
      const lower = token.toLowerCase();
      words.push({
        text: token,
        lower,
        start,
        end,
        place,
        joined: pause === 0,
        line,
        paragraph,
        sentence,
      });
      pause = 0;
    }
  }
  return words;
}

import { currencyOf } from '../../currencies';
import { capitalised } from '../../words';
import type { Facts } from '../find/facts';
import { COMMON_WORDS } from '../words/commonWords';
import { wordAt, type Span } from '../words/layout';
import type { Passage } from '../words/passage';
import { phraseFinder } from '../words/phrases';
import { NAME_VOCABULARY, NAMING_WORDS } from './nameVocabulary';

type Marker = keyof typeof NAME_VOCABULARY;

/** Capitalized words that may be a name, and the markers on either side of them. */
export interface NameRun extends Span {
  name: string;
  /** Its first word in lower case, which its longer and shorter forms share. */
  head: string;
  before: readonly Marker[];
  after: readonly Marker[];
}

/** A sender names itself early. */
export const MOST_NAME_WORDS = 400;
const findMarkers = phraseFinder(NAME_VOCABULARY);

/** A till prints in capitals, which would shout in a list. Initials such as "JB" stay. */
export const unshouted = (name: string): string =>
  /[a-z]/.test(name) || name.length <= 4
    ? name
    : name.replace(/\b(?:[A-Z']{3,}|OF|CO)\b/g, (word) =>
        /[AEIOUY]/.test(word) ? capitalised(word.toLowerCase()) : word,
      );

/** The span's words, with the end of "Disney+" or "O2". */
export const nameAt = (passage: Passage, span: Span): string =>
  passage.textOf(span) + (/^(?:\+|\d\b)/.exec(passage.sequel(span))?.[0] ?? '');

/** The runs of neighboring words for which `holds` is true, parted wherever `joins` isn't. */
export function runsOf(
  count: number,
  holds: (index: number) => boolean,
  joins: (index: number) => boolean,
): Span[] {
  const runs: Span[] = [];
  for (let index = 0; index < count; index++) {
    if (!holds(index)) continue;
    const run = runs.at(-1);
    if (run?.last === index - 1 && joins(index)) run.last = index;
    else runs.push(wordAt(index));
  }
  return runs;
}

export function findNameRuns({ passage, dates, periods, lengths }: Facts): NameRun[] {
  const words = passage.words.slice(0, MOST_NAME_WORDS);
  const markers = new Array<readonly Marker[]>(words.length).fill([]);
  for (const { first, last, meanings } of findMarkers(words))
    markers.fill(meanings, first, last + 1);
  const isTaken = new Array<boolean>(words.length);
  for (const { first, last } of [...dates, ...periods, ...lengths])
    isTaken.fill(true, first, last + 1);

  const isPlain = (index: number) =>
    !COMMON_WORDS.has(passage.word(index).lower) &&
    passage
      .cuesAt(index)
      .every((cue) => cue === 'service' || cue === 'elsewhere' || cue === 'nothing');
  function mayBeInName(index: number) {
    const { text, lower, start, end } = passage.word(index);
    const needsNoCapital =
      passage.cuesAt(index).includes('service') ||
      (index === 0 && /[:\n]/.test(passage.text.charAt(end)));
    if (
      (text === lower && !needsNoCapital) ||
      isTaken[index] ||
      !(isPlain(index) || NAMING_WORDS.has(lower))
    )
      return false;
    const isInCode = /[@/]|^\d|[A-Z]-?\d\d/.test(
      passage.text.slice(Math.max(0, start - 1), end + 3).replace(/(.)\s[^]*/, '$1'),
    );
    const isCurrency = /^(?:[A-Z]{3}|Rs)$/.test(text) && currencyOf(text, '') !== null;
    return (
      !isInCode &&
      !isCurrency &&
      !markers[index]?.some((marker) => marker === 'handler' || marker === 'company')
    );
  }

  return runsOf(words.length, mayBeInName, (index) =>
    /^(?:\+? | ?& ?|-)$/.test(passage.between(index - 1, index)),
  )
    .filter(
      ({ first, last }) =>
        last > first || isPlain(first) || passage.word(first).lower === 'applecare',
    )
    .map((run) => ({
      ...run,
      name: unshouted(nameAt(passage, run)),
      head: passage.word(run.first).lower,
      before:
        (passage.steps(wordAt(run.first - 1), run) <=
          (run.first < 6 && !markers[0]?.includes('greets') ? 4 : 2) &&
          markers[run.first - 1]) ||
        [],
      after: (passage.steps(run, wordAt(run.last + 1)) <= 2 && markers[run.last + 1]) || [],
    }));
}

import { phraseFinder, type Phrase } from './phrases';
import { splitWords, type Word } from './splitWords';
import { VOCABULARY, type Cue } from './vocabulary';

/** A run of words, by their indexes. */
export interface Span {
  first: number;
  last: number;
}

/** A phrase of the vocabulary, and how many steps away it was found. A neighbor is 1 step away. */
export type Sighting = Phrase<Cue> & { steps: number };

/** No confirmation has more dates, lengths or prices than this before the one that matters. */
const MOST_MATCHES = 150;
const NO_WORD: Word = {
  text: '',
  lower: '',
  start: 0,
  end: 0,
  place: Infinity,
  joined: false,
  line: -1,
  sentence: -1,
};

const findCues = phraseFinder(VOCABULARY);

export const wordAt = (index: number): Span => ({ first: index, last: index });

export const overlap = (a: Span, b: Span): boolean => a.first <= b.last && b.first <= a.last;

/** A text as words, which answers what is said near any of them. */
export class Passage {
  readonly text: string;
  readonly words: Word[];
  private readonly cueAt: (Phrase<Cue> | undefined)[];
  private readonly byCue = new Map<Cue, Span[]>();

  constructor(text: string) {
    this.text = text;
    this.words = splitWords(text);
    this.cueAt = new Array(this.words.length);
    for (const phrase of findCues(this.words)) {
      this.cueAt.fill(phrase, phrase.first, phrase.last + 1);
      for (const cue of phrase.meanings) {
        if (!this.byCue.has(cue)) this.byCue.set(cue, []);
        this.byCue.get(cue)?.push(phrase);
      }
    }
  }

  /** Whether it is one short line, as people type. */
  get isTerse(): boolean {
    const { line, sentence } = this.word(this.words.length - 1);
    return this.words.length <= 18 && line === 0 && sentence === 0;
  }

  word(index: number): Word {
    return this.words[index] ?? NO_WORD;
  }

  /** The words that these characters touch. */
  spanOf(start: number, end: number): Span {
    return {
      first: this.countWhile((word) => word.end <= start),
      last: this.countWhile((word) => word.start < end) - 1,
    };
  }

  textOf({ first, last }: Span): string {
    return this.text.slice(this.word(first).start, this.word(last).end);
  }

  /** What stands between two words. */
  between(first: number, second: number): string {
    return this.text.slice(this.word(first).end, this.word(second).start);
  }

  /** The few characters that lead up to a span. */
  leadUp({ first }: Span): string {
    const { start } = this.word(first);
    return this.text.slice(Math.max(0, start - 24), start);
  }

  /** The few characters that follow a span. */
  sequel({ last }: Span): string {
    const { end } = this.word(last);
    return this.text.slice(end, end + 40);
  }

  /** The matches of a global pattern, each with the words that it touches. */
  matches(pattern: RegExp): (Span & { match: RegExpExecArray })[] {
    const found = [];
    for (const match of this.text.matchAll(pattern)) {
      const span = this.spanOf(match.index, match.index + match[0].length);
      if (found.push({ ...span, match }) === MOST_MATCHES) break;
    }
    return found;
  }

  /** The words that a table has an entry for, each with that entry. */
  where<Value>(table: ReadonlyMap<string, Value>): (Span & { value: Value })[] {
    const found = [];
    for (let index = 0; index < this.words.length && found.length < MOST_MATCHES; index++) {
      const value = table.get(this.words[index]?.lower ?? '');
      if (value !== undefined) found.push({ first: index, last: index, value });
    }
    return found;
  }

  steps(a: Span, b: Span): number {
    const forward = this.word(b.first).place - this.word(a.last).place;
    return Math.max(0, forward, this.word(a.first).place - this.word(b.last).place);
  }

  all(cue: Cue): Span[] {
    return this.byCue.get(cue)?.slice(0, MOST_MATCHES) ?? [];
  }

  count(...cues: Cue[]): number {
    return cues.reduce((sum, cue) => sum + (this.byCue.get(cue)?.length ?? 0), 0);
  }

  cuesAt(index: number): readonly Cue[] {
    return this.cueAt[index]?.meanings ?? [];
  }

  /** The nearest of these cues earlier in the sentence, at most `reach` steps away. */
  before(span: Span, cues: readonly Cue[], reach: number): Sighting | undefined {
    return this.look(span.first, -1, cues, reach);
  }

  after(span: Span, cues: readonly Cue[], reach: number): Sighting | undefined {
    return this.look(span.last, 1, cues, reach);
  }

  near(span: Span, cues: readonly Cue[], reach: number): Sighting | undefined {
    const before = this.before(span, cues, reach);
    return this.after(span, cues, before?.steps ?? reach) ?? before;
  }

  /** Like `near`, but it looks into the sentences on either side. */
  nextDoor(span: Span, cues: readonly Cue[], reach: number): Sighting | undefined {
    return this.look(span.first, -1, cues, reach, 1) ?? this.look(span.last, 1, cues, reach, 1);
  }

  private countWhile(holds: (word: Word) => boolean): number {
    let [low, high] = [0, this.words.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (holds(this.word(middle))) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private look(
    from: number,
    direction: 1 | -1,
    cues: readonly Cue[],
    reach: number,
    sentences = 0,
  ) {
    const origin = this.word(from);
    for (let index = from + direction; ; index += direction) {
      const word = this.words[index];
      if (!word || (word.sentence - origin.sentence) * direction > sentences) return undefined;
      const steps = (word.place - origin.place) * direction;
      if (steps > reach) return undefined;
      const phrase = this.cueAt[index];
      if (phrase?.meanings.some((cue) => cues.includes(cue))) return { ...phrase, steps };
    }
  }
}

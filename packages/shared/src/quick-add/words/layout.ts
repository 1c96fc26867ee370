import { splitWords, type Word } from './splitWords';

/** A run of words, by their indexes. */
export interface Span {
  first: number;
  last: number;
}

/** No confirmation has more dates, lengths or prices than this before the one that matters. */
export const MOST_MATCHES = 150;
const NO_WORD: Word = {
  text: '',
  lower: '',
  start: 0,
  end: 0,
  place: Infinity,
  joined: false,
  line: -1,
  paragraph: -1,
  sentence: -1,
};

export const wordAt = (index: number): Span => ({ first: index, last: index });

export const overlap = (a: Span, b: Span): boolean => a.first <= b.last && b.first <= a.last;

/** A text as words, which knows where each one is and how far apart they are. */
export class Layout {
  readonly text: string;
  readonly words: Word[];

  constructor(text: string) {
    this.text = text;
    this.words = splitWords(text);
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

  /** Each use of these words. */
  each(known: { has(word: string): boolean }, most = MOST_MATCHES): Span[] {
    const found = [];
    for (let index = 0; index < this.words.length && found.length < most; index++) {
      if (known.has(this.words[index]?.lower ?? '')) found.push(wordAt(index));
    }
    return found;
  }

  /** Each use of a table's words, with its entry. */
  where<Value>(table: ReadonlyMap<string, Value>): (Span & { value: Value })[] {
    return this.each(table).map((span) => ({
      ...span,
      value: table.get(this.word(span.first).lower) as Value,
    }));
  }

  lineOf({ first }: Span): number {
    return this.word(first).line;
  }

  shareLine(a: Span, b: Span): boolean {
    return this.lineOf(a) === this.lineOf(b);
  }

  anyWithin(spans: readonly Span[], of: Span, reach: number): boolean {
    return spans.some((span) => this.steps(span, of) <= reach);
  }

  steps(a: Span, b: Span): number {
    const forward = this.word(b.first).place - this.word(a.last).place;
    return Math.max(0, forward, this.word(a.first).place - this.word(b.last).place);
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
}

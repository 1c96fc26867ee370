import { COMMON_WORDS } from './commonWords';
import { Layout, MOST_MATCHES, type Span } from './layout';
import { phraseFinder, type Phrase } from './phrases';
import { VOCABULARY, type Cue } from './vocabulary';

/** A phrase of the vocabulary, and how many steps away it was found. A neighbor is 1 step away. */
export type Sighting = Phrase<Cue> & { steps: number };

const findCues = phraseFinder(VOCABULARY);

/** A text with its cues marked, which answers what is said near any of its words. */
export class Passage extends Layout {
  private readonly cueAt: (Phrase<Cue> | undefined)[];
  private readonly byCue = new Map<Cue, Span[]>();

  constructor(text: string) {
    super(text);
    this.cueAt = new Array(this.words.length);
    for (const phrase of findCues(this.words)) {
      this.cueAt.fill(phrase, phrase.first, phrase.last + 1);
      for (const cue of phrase.meanings) {
        if (!this.byCue.has(cue)) this.byCue.set(cue, []);
        this.byCue.get(cue)?.push(phrase);
      }
    }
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

  /** Whether the word at `index` is alphabetic, and neither a common word nor part of a cue. */
  isUnknownWord(index: number): boolean {
    const { lower } = this.word(index);
    return /^[a-z]/.test(lower) && !COMMON_WORDS.has(lower) && this.cuesAt(index).length === 0;
  }

  /** Whether `span` directly precedes an unknown word, as in "5m cable" or "sun hat". */
  precedesUnknownWord({ last }: Span): boolean {
    return this.word(last + 1).joined && this.isUnknownWord(last + 1);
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

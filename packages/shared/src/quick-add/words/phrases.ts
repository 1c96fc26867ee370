import type { Word } from './splitWords';

interface Branch<Meaning> {
  next: Map<string, Branch<Meaning>>;
  meanings: Meaning[];
}

export interface Phrase<Meaning> {
  first: number;
  last: number;
  meanings: readonly Meaning[];
}

/**
 * Makes a search for a vocabulary's phrases, written as in vocabulary.ts. It costs a look-up a word
 * however large the vocabulary is, where a regular expression would try each phrase in turn.
 */
export function phraseFinder<Meaning extends string>(vocabulary: Record<Meaning, string>) {
  const root: Branch<Meaning> = { next: new Map(), meanings: [] };
  function grow(from: Branch<Meaning>, word: string) {
    const branch = from.next.get(word) ?? { next: new Map(), meanings: [] };
    from.next.set(word, branch);
    return branch;
  }
  for (const meaning of Object.keys(vocabulary) as Meaning[]) {
    for (const phrase of vocabulary[meaning].split(',')) {
      let tips = [root];
      for (const choice of phrase.trim().split(' ')) {
        tips = tips.flatMap((tip) => choice.split('/').map((word) => grow(tip, word)));
      }
      for (const tip of tips) tip.meanings.push(meaning);
    }
  }

  function longestAt(words: readonly Word[], first: number) {
    let longest: Phrase<Meaning> | undefined;
    const opening = words[first]?.lower ?? '';
    // "Your trial's nearly up" has the word "trial".
    let branch = root.next.get(
      opening.endsWith("'s") && !root.next.has(opening) ? opening.slice(0, -2) : opening,
    );
    for (let last = first; branch; last++) {
      if (branch.meanings.length > 0) longest = { first, last, meanings: branch.meanings };
      const word = words[last + 1];
      branch = word?.joined ? (branch.next.get(word.lower) ?? branch.next.get('*')) : undefined;
    }
    return longest;
  }

  return (words: readonly Word[]): Phrase<Meaning>[] => {
    const phrases: Phrase<Meaning>[] = [];
    for (let first = 0; first < words.length; first++) {
      const phrase = longestAt(words, first);
      if (!phrase) continue;
      // In "will take it back", "will take" gives way to the longer "take it back".
      const rival = phrase.last > first ? longestAt(words, phrase.last) : undefined;
      if (rival && rival.last - rival.first > phrase.last - first) continue;
      phrases.push(phrase);
      first = phrase.last;
    }
    return phrases;
  };
}

import { foldForSearch } from '../../text';

export type Words = ReadonlySet<string>;

/** Each part is a list of words between spaces, or another set. */
export const words = (...parts: (string | Words)[]): Words =>
  new Set(
    parts.flatMap((part) => (typeof part === 'string' ? part.trim().split(/\s+/) : [...part])),
  );

export const hasAny = (found: readonly string[], wanted: Words): boolean =>
  found.some((word) => wanted.has(word));

/** The words and numbers of a text, without case, accents, punctuation or emoji. */
export const wordsOf = (text: string): string[] =>
  foldForSearch(text).match(/\d+|[a-z\u00c0-\u1fff\u3040-\ud7ff]+/g) ?? [];

/** Turns `{ value: 'a phrase, another' }` into a look-up from each phrase to its value. */
export const phrases = <Value extends string>(lists: Record<Value, string>): Map<string, Value> =>
  new Map(
    (Object.keys(lists) as Value[]).flatMap((value) =>
      lists[value]
        .split(',')
        .map((phrase): [string, Value] => [phrase.trim().replace(/\s+/g, ' '), value]),
    ),
  );

/** The value of the longest phrase that the text starts with. */
export function leadingPhrase<Value>(text: string, known: Map<string, Value>): Value | null {
  for (const start = wordsOf(text).slice(0, 4); start.length > 0; start.pop()) {
    const value = known.get(start.join(' '));
    if (value !== undefined) return value;
  }
  return null;
}

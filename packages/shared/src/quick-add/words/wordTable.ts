export const wordSet = (words: string): ReadonlySet<string> => new Set(words.split(/\s+/));

/** A look-up from each of a row's words to the row's value. */
export const wordTable = <Value>(rows: Record<string, Value>): ReadonlyMap<string, Value> =>
  new Map(
    Object.entries(rows).flatMap(([words, value]) =>
      words.split(' ').map((word) => [word, value] as const),
    ),
  );

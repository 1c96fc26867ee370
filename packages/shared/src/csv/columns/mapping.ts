import { datePartsPreferring, wholeDate } from '../cells/dates';
import { MEANINGS, REPEATABLE, type Choices, type Meaning } from '../reading';
import { matches } from '../sheet/headers';
import { HEADER_RULES } from '../vocabulary/headerRules';
import { MAKER, REMINDER } from '../vocabulary/headerWords';
import { hasAny } from '../vocabulary/words';
import { holdsNotes, type Column, type Mapping } from './column';
import { fits, isDate, isType, isWordy, LOOKS_LIKE, share } from './fit';

export const meaningOf = (mapping: Mapping, column: Column): Meaning | undefined =>
  MEANINGS.find((meaning) => mapping[meaning].includes(column));

function move(mapping: Mapping, column: Column, meaning: Meaning) {
  const old = meaningOf(mapping, column);
  if (old) mapping[old] = mapping[old].filter((other) => other !== column);
  mapping[meaning].push(column);
}

function byHeaders(columns: Column[], mapping: Mapping, settled: Meaning[]) {
  for (const rule of HEADER_RULES.filter(({ meaning }) => !settled.includes(meaning))) {
    const { meaning, lastResort, certain, wordy } = rule;
    for (const column of columns) {
      if (!matches(column.words, rule) || meaningOf(mapping, column)) continue;
      if (mapping[meaning].length > 0 && (lastResort || !REPEATABLE.includes(meaning))) break;
      if (wordy && share(column, isWordy) < 0.5) continue;
      if ((certain && column.sample.length === 0) || fits(column, meaning))
        move(mapping, column, meaning);
    }
  }
}

const latestDate = ({ sample }: Column) =>
  sample
    .map((cell) => wholeDate(datePartsPreferring(cell, 'day-first') ?? {}) ?? '')
    .sort()
    .at(-1) ?? '';

/** Fills the gaps that headers left from what the values look like. Returns those columns. */
function byValues(columns: Column[], mapping: Mapping): Column[] {
  const guessed: Column[] = [];
  const free = () => columns.filter((column) => !meaningOf(mapping, column));
  const open = (meaning: Meaning) => mapping[meaning].filter((column) => columns.includes(column));
  function guess(meaning: Meaning, candidates: Column[], count = 1) {
    if (mapping[meaning].length > 0) return;
    for (const column of candidates.slice(0, count)) {
      move(mapping, column, meaning);
      guessed.push(column);
    }
  }

  const latestFirst = () =>
    free()
      .filter((column) => !hasAny(column.words, REMINDER))
      // Without a header to say so, 46000 is no date.
      .filter(
        (column) =>
          share(
            column,
            (cell) => (/\D/.test(cell) || column.words.includes('date')) && isDate(cell, column),
          ) > 0.5,
      )
      .sort((a, b) => (latestDate(a) < latestDate(b) ? 1 : -1));
  if (mapping.length.length === 0) guess('deadline', latestFirst());
  guess(
    'start',
    latestFirst()
      .filter(
        ({ words }) => words.length <= 1 && !HEADER_RULES.some((rule) => matches(words, rule)),
      )
      .reverse(),
  );
  guess(
    'type',
    open('category').filter((column) => share(column, isType) === 1),
  );
  guess(
    'period',
    free().filter(
      (column) =>
        fits(column, 'period') &&
        share(column, (cell) => !/^\d/.test(cell) && LOOKS_LIKE.period(cell, column)) > 0.5,
    ),
  );
  guess(
    'amount',
    free().filter(
      (column) =>
        share(column, (cell) => /^\d+[.,]\d\d$/.test(cell) || LOOKS_LIKE.amount(cell)?.mark) > 0.5,
    ),
  );
  guess(
    'link',
    free().filter((column) => share(column, (cell) => /^(https?:|www\.)/i.test(cell)) > 0.5),
  );

  guess(
    'title',
    open('notes').filter(({ words }) => words.every((word) => MAKER.has(word))),
    2,
  );
  guess('title', open('merchant'));
  guess(
    'title',
    free().filter((column) => share(column, isWordy) > 0.5),
  );
  guess(
    'type',
    free().filter((column) => share(column, isType) === 1),
  );
  return guessed;
}

/** Gives columns their meanings: as the owner chose, else by header, else by their values. */
export function mapColumns(columns: Column[], chosen: Choices['meanings'] = {}) {
  const mapping = Object.fromEntries(
    MEANINGS.map((meaning) => [meaning, [] as Column[]]),
  ) as Mapping;
  for (const column of columns) {
    const meaning = chosen[column.index];
    if (meaning) move(mapping, column, meaning);
  }
  const others = columns.filter(({ index }) => !chosen[index]);
  // A column that the owner picks replaces the guess, except that notes add up.
  const settled = Object.values(chosen).filter(
    (meaning) => meaning !== 'notes' && meaning !== 'unused',
  );
  byHeaders(others, mapping, settled);
  const guessed = byValues(others, mapping);
  mapping.notes.sort(
    (a, b) => Number(holdsNotes(b)) - Number(holdsNotes(a)) || (a.label < b.label ? -1 : 1),
  );
  return { mapping, guessed };
}

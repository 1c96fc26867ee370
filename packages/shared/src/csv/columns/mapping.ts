import { datePartsPreferring, wholeDate } from '../cells/dates';
import { MEANINGS, REPEATABLE, type Choices, type Meaning } from '../reading';
import { matches } from '../sheet/headers';
import { HEADER_RULES } from '../vocabulary/headerRules';
import { MAKER, REMINDER, RENEWAL } from '../vocabulary/headerWords';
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

/** Infers from cell values each meaning that no header supplied. Returns the inferred columns. */
function inferMeanings(columns: Column[], mapping: Mapping): Column[] {
  const inferredColumns: Column[] = [];
  const getUnmappedColumns = () => columns.filter((column) => !meaningOf(mapping, column));
  const getMappedColumns = (meaning: Meaning) =>
    mapping[meaning].filter((column) => columns.includes(column));

  /** Returns the unmapped columns in which most sampled cells satisfy `predicate`. */
  const findColumns = (predicate: (cell: string, column: Column) => unknown) =>
    getUnmappedColumns().filter((column) => share(column, predicate) > 0.5);

  /** Sorted by latest date, descending. A serial such as 46000 needs "date" in its header. */
  const findDateColumns = () =>
    findColumns(
      (cell, column) => (/\D/.test(cell) || column.words.includes('date')) && isDate(cell, column),
    )
      .filter((column) => !hasAny(column.words, REMINDER))
      .sort((a, b) => (latestDate(a) < latestDate(b) ? 1 : -1));

  function inferMeaning(meaning: Meaning, candidates: Column[], maxCount = 1) {
    if (mapping[meaning].length > 0) return;
    for (const column of candidates.slice(0, maxCount)) {
      move(mapping, column, meaning);
      inferredColumns.push(column);
    }
  }

  if (mapping.length.length === 0) inferMeaning('deadline', findDateColumns());
  inferMeaning(
    'start',
    findDateColumns()
      .filter(
        ({ words }) => words.length <= 1 && !HEADER_RULES.some((rule) => matches(words, rule)),
      )
      .reverse(),
  );
  inferMeaning(
    'type',
    getMappedColumns('category').filter((column) => share(column, isType) === 1),
  );
  inferMeaning(
    'period',
    findColumns((cell, column) => !/^\d/.test(cell) && LOOKS_LIKE.period(cell, column)).filter(
      (column) => fits(column, 'period'),
    ),
  );
  // In a sheet with a renewal date, a "Term" of 1 year is the renewal period.
  if (mapping.deadline.some(({ words }) => hasAny(words, RENEWAL) || words.includes('next'))) {
    inferMeaning(
      'period',
      getMappedColumns('length').filter(
        ({ words }) => words[0] === 'period' || words[0] === 'term',
      ),
    );
  }
  inferMeaning(
    'amount',
    findColumns((cell) => /^\d+[.,]\d\d$/.test(cell) || LOOKS_LIKE.amount(cell)?.mark),
  );
  inferMeaning(
    'link',
    findColumns((cell) => /^(https?:|www\.)/i.test(cell)),
  );

  inferMeaning(
    'title',
    getMappedColumns('notes').filter(({ words }) => words.every((word) => MAKER.has(word))),
    2,
  );
  // The merchant is the title, unless a text column on its left has at least as many distinct values.
  const textColumns = findColumns(isWordy);
  for (const merchant of getMappedColumns('merchant')) {
    const titleColumn = textColumns.find(
      ({ index, values }) => index < merchant.index && values.length >= merchant.values.length,
    );
    inferMeaning('title', [titleColumn ?? merchant]);
  }
  inferMeaning('title', textColumns);
  inferMeaning(
    'type',
    getUnmappedColumns().filter((column) => share(column, isType) === 1),
  );
  return inferredColumns;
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
  const guessed = inferMeanings(others, mapping);
  mapping.notes.sort(
    (a, b) => Number(holdsNotes(b)) - Number(holdsNotes(a)) || (a.label < b.label ? -1 : 1),
  );
  return { mapping, guessed };
}

import type { Unit } from '../../calendar';
import type { Period } from '../../period';
import { capitalised } from '../../words';
import { currencyMark } from '../cells/amounts';
import { placeholderIn } from '../cells/keywords';
import { readPeriod } from '../cells/lengths';
import type { Meaning } from '../reading';
import { headerWordsOf } from '../sheet/headers';
import type { Row } from '../sheet/records';
import type { Sheet } from '../sheet/sheet';
import { NOTES } from '../vocabulary/headerWords';
import { UNIT_NAMES } from '../vocabulary/values';

export interface Column {
  index: number;
  header: string;
  /** The header in plain words, to put before a value that is kept in the notes. */
  label: string;
  words: string[];
  /** Each different value once, in file order. */
  values: string[];
  /** The first values that aren't placeholders, by which the column is judged. */
  sample: string[];
  /** What the header says of every value: "Warranty (months)", "Monthly cost", "Price in EUR". */
  unit: Unit | null;
  period: Period | null;
  mark: string | null;
}

/** The columns of each meaning, the likeliest first. */
export type Mapping = Record<Meaning, Column[]>;

/** Whether a column is the owner's own notes, which come first and need no label. */
export const holdsNotes = ({ words }: Column): boolean => words.every((word) => NOTES.has(word));

const SAMPLE_SIZE = 40;

const withoutBrackets = (text: string) => text.replace(/[()[\]]/g, '');

/** A row such as ",,months,$" beneath the header belongs to the header. */
export const isUnitsRow = ({ cells }: Row): boolean =>
  cells
    .map(withoutBrackets)
    .every(
      (cell) =>
        /^([-#%]?|date|[dmy]+([/.-][dmy]+)+)$/i.test(cell) ||
        UNIT_NAMES.has(cell.toLowerCase()) ||
        currencyMark(cell),
    );

/** A, B … Z, AA. */
const letters = (index: number): string =>
  (index >= 26 ? letters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

// Currency codes that are English words too.
const NOT_A_MARK = /^(all|top|try|cup|pen|gel|mad|bob|mop|r)$/i;

export const widthOf = ({ headers, rows }: Sheet): number =>
  headers.length ||
  rows.reduce((most, { cells }) => Math.max(most, cells.map(Boolean).lastIndexOf(true) + 1), 0);

export function buildColumn({ headers, rows }: Sheet, index: number): Column {
  const unitsRow = rows[0] && isUnitsRow(rows[0]) ? rows[0] : null;
  const distinctValues = new Set<string>();
  for (const row of rows) {
    const cell = row.cells[index];
    if (cell && row !== unitsRow && cell !== headers[index]) distinctValues.add(cell);
  }
  const values = [...distinctValues];

  const headerText = `${headers[index] ?? ''} ${unitsRow?.cells[index] ?? ''}`.trim();
  const currencyToken = headerText
    .split(/[\s()[\]/_,]+/, 20)
    .find((token) => !NOT_A_MARK.test(token) && currencyMark(token));
  const words = headerWordsOf(headerText).filter((word) => word !== currencyToken?.toLowerCase());
  const header = headers[index] || `Column ${letters(index)}`;
  const multiLetterWords = words.filter((word) => word.length > 1);
  // Headers such as "USD" and "£/month" name an amount column without a word for it.
  const impliesAmount = currencyToken && words.every((word) => word === 'per' || readPeriod(word));
  return {
    index,
    header,
    label: capitalised(words.filter((word) => word !== 'field').join(' ')) || header,
    words: impliesAmount ? ['amount', ...words] : words,
    values,
    sample: values.slice(0, SAMPLE_SIZE).filter((cell) => !placeholderIn(cell)),
    unit: words.map((word) => UNIT_NAMES.get(word)).find(Boolean) ?? null,
    period: multiLetterWords.map((word) => readPeriod(word)).find(Boolean) ?? null,
    mark: currencyToken ? currencyMark(currencyToken) : null,
  };
}

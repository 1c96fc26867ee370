import { LIMITS, MEGABYTE } from '../../limits';
import { Refusal } from '../../refusal';
import type { Pause } from '../reading';
import { splitDateRanges } from './dateRanges';
import { dialectOf, withWholeLinks, type Dialect } from './dialects';
import { hasDate, headerScore } from './headers';
import { openingRows, parseRows, tooManyRows, type Row } from './records';
import { rejoined } from './strayCommas';
import { mergeUnitColumns } from './unitColumns';

export interface Sheet {
  /** Empty if the file has no header row. */
  headers: string[];
  /** The rows above the header, which can say what the list is of. */
  above: Row[];
  rows: Row[];
  dialect: Dialect;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_COLUMNS = 200;

export const notUtf8 = () =>
  new Refusal(
    "This file isn't saved as CSV UTF-8",
    'Open it in your spreadsheet, save or export it as CSV UTF-8, and try again.',
  );

/** Call it before reading the file. */
export function refuseIfTooLarge(bytes: number): void {
  if (bytes <= LIMITS.csvBytes) return;
  throw new Refusal(
    'This file is too large',
    `A CSV can be at most ${LIMITS.csvBytes / MEGABYTE} MB. Split it and import each part.`,
  );
}

const filledCount = ({ cells }: Row) => cells.filter(Boolean).length;

function refuseIfTooWide(rows: Row[]) {
  if (
    rows.some(({ cells }) => cells.length > MOST_COLUMNS && cells.slice(MOST_COLUMNS).some(Boolean))
  ) {
    throw new Refusal('This file has too many columns', `A CSV can have at most ${MOST_COLUMNS}.`);
  }
}

/** The header is the row most like one, above the first full row that holds a date. */
function layoutWith(text: string, delimiter: string) {
  const opening = openingRows(text, delimiter).map((row) => ({
    ...row,
    cells: row.cells.slice(0, MOST_COLUMNS),
  }));
  const width = Math.max(...opening.map(filledCount));
  let best: { header: Row | null; score: number } = { header: null, score: 0 };
  for (const row of opening.filter((row) => filledCount(row) > 1)) {
    // Unknown words count for a little, so that a header in another language is still found.
    const breadth = filledCount(row) / 4;
    if (!hasDate(row)) {
      const score = headerScore(row) + breadth;
      if (score > best.score) best = { header: row, score };
    } else if (filledCount(row) > Math.max(2, width / 2)) {
      return { delimiter, header: best.header, score: Math.max(best.score, breadth) };
    }
  }
  return { delimiter, ...best };
}

/** Parses `fileText` into headers and rows. Throws a `Refusal` if it is not a table. */
export async function readSheet(fileText: string, pause: Pause): Promise<Sheet> {
  // Excel hides its "sep=" line, so that line has no row number.
  const text = fileText.replace(/^\ufeff?("?sep=.*(\r\n?|\n))?/i, '');
  if (!/\S/.test(text)) throw new Refusal('This file is empty');
  // UTF-16 without a BOM is valid UTF-8, with a NUL beside each ASCII character.
  if (/^.?\0.\0/.test(text)) throw notUtf8();
  if (/^\s*(\[\s*)?\{\s*"|^\s*<[!?a-z]|^%PDF/i.test(text.slice(0, 100))) {
    throw new Refusal("This file isn't a CSV", 'Export your list as CSV, and choose that file.');
  }

  const { delimiter, header, score } = DELIMITERS.map((candidate) =>
    layoutWith(text, candidate),
  ).reduce((best, layout) => (layout.score > best.score ? layout : best));
  const allRows = await parseRows(text, delimiter, pause);
  if (score === 0 && allRows.every((row) => filledCount(row) < 2)) {
    throw new Refusal(
      'This file has no columns',
      'Betimes needs a title and a date on each row, with commas, semicolons or tabs between them.',
    );
  }
  refuseIfTooWide(allRows);

  const headerIndex = allRows.findIndex((row) => row.number === header?.number);
  let rows = allRows.slice(headerIndex + 1);
  if (rows.length === 0) throw new Refusal('This file has no rows', 'It holds only a header.');
  if (rows.length > LIMITS.csvRows) throw tooManyRows();

  const headers = allRows[headerIndex]?.cells.slice(0, MOST_COLUMNS) ?? [];
  const dialect = dialectOf(headers);
  if (dialect === 'wallos') rows = withWholeLinks(headers, rows);
  else if (header && delimiter === ',') rows = rows.map((row) => rejoined(row, headers.length));
  return splitDateRanges({
    headers,
    above: allRows.slice(0, Math.max(headerIndex, 0)),
    rows: mergeUnitColumns(headers, rows),
    dialect,
  });
}

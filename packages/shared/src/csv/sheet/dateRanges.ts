import { datePartsPreferring } from '../cells/dates';
import type { Sheet } from './sheet';

const RANGE_SEPARATOR = /[→–]| - | to /;
const SAMPLE_ROW_COUNT = 100;

const isDateWithYear = (text: string) => datePartsPreferring(text, 'day-first')?.year !== undefined;

/** Parses "Jan 4, 2030 → Jan 11, 2030", which is how Notion exports a date with an end date. */
function parseDateRange(cell: string): { start: string; end: string } | null {
  const [start, end, extraPart] = cell.split(RANGE_SEPARATOR, 3).map((part) => part.trim());
  return start && end && !extraPart && isDateWithYear(start) && isDateWithYear(end)
    ? { start, end }
    : null;
}

function isRangeColumn({ rows }: Sheet, index: number): boolean {
  const cells = rows.slice(0, SAMPLE_ROW_COUNT).flatMap((row) => row.cells[index] || []);
  if (!cells.some(parseDateRange)) return false;
  const dateCells = cells.filter((cell) => parseDateRange(cell) ?? isDateWithYear(cell));
  return dateCells.length > cells.length / 2;
}

/** A cell that is not a range stays in the end column. */
function splitColumn(sheet: Sheet, index: number): Sheet {
  const headers = [...sheet.headers];
  headers.splice(index, 1, 'Start date', `${headers[index]} (end)`);
  const rows = sheet.rows.map((row) => {
    const cells = [...row.cells];
    const cell = cells[index] ?? '';
    const { start, end } = parseDateRange(cell) ?? { start: '', end: cell };
    cells.splice(index, 1, start, end);
    return { ...row, cells };
  });
  return { ...sheet, headers, rows };
}

/** Replaces each column of date ranges with a start column and an end column. */
export function splitDateRanges(sheet: Sheet): Sheet {
  const rangeIndexes = [...sheet.headers.keys()].filter((index) => isRangeColumn(sheet, index));
  // Right to left, so that an inserted column shifts none of the remaining indexes.
  return rangeIndexes.reduceRight(splitColumn, sheet);
}

import type { Row } from './records';

// The halves of "$1,299.00" and of "Mar 5, 2027".
const HALVES = [
  [/^\D{1,4}\d{1,3}(,\d{3})*$/, /^\d{3}(\.\d\d)?$/],
  [/^\d{1,3}$/, /^\d{3}\.\d\d$/],
  [/^[a-z]{3,9}\.? \d\d?(st|nd|rd|th)?$/i, /^20\d\d$/],
] as const;

/** In a row that runs past its header, joins the amounts and dates that a bare comma split. */
export function rejoined(row: Row, width: number): Row {
  let surplus = row.cells.length - width;
  if (surplus <= 0) return row;
  const cells: string[] = [];
  for (const cell of row.cells) {
    const last = cells.at(-1) ?? '';
    const continues =
      surplus > 0 && HALVES.some(([left, right]) => left.test(last) && right.test(cell));
    cells.push(continues ? `${cells.pop()},${cell}` : cell);
    if (continues) surplus--;
  }
  return cells.length < row.cells.length ? { ...row, cells, wasRejoined: true } : row;
}

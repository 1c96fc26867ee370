import { readPrice } from '../cells/amounts';
import { placeholderIn } from '../cells/keywords';
import { readPeriod } from '../cells/lengths';
import { isUnitsRow } from '../columns/column';
import type { Plan } from '../columns/plan';
import { hasDate } from '../sheet/headers';
import type { Row } from '../sheet/records';

const TOTAL = /\b((sub.?)?totals?|sum|average)\b/i;

function isTotal(filled: string[]): boolean {
  if (filled.some((cell) => /^(grand |sub.?)?totals?:?$/i.test(cell))) return true;
  // "Total per month" has only figures beside it, unlike a row about a Total Gym.
  const labels = filled.filter((cell) => !readPrice(cell, '.') && !placeholderIn(cell));
  return (
    labels.some((cell) => TOTAL.test(cell)) &&
    labels.every((cell) => TOTAL.test(cell) || readPeriod(cell))
  );
}

/** Whether a row that gave no deadline never meant to: a total, a remark, or the header again. */
export function isFurniture(row: Row, { sheet, mapping }: Plan): boolean {
  const filled = row.cells.filter(Boolean);
  const hasTitle = mapping.title.some(({ index }) => row.cells[index]);
  if (
    filled.length === 1 &&
    !hasDate(row) &&
    (!hasTitle || /^(#|\*|```|--|==)|:$/.test(filled.join('')))
  )
    return true;
  return (
    (TOTAL.test(filled.join(' ')) && isTotal(filled)) ||
    (row === sheet.rows[0] && isUnitsRow(row)) ||
    row.cells.every((cell, index) => cell === (sheet.headers[index] ?? ''))
  );
}

import { UNIT_NAMES } from '../vocabulary/values';
import type { Row } from './records';

/** Appends each cell of a "Unit" column to the number on its left: "3", "months" becomes "3 months". */
export function mergeUnitColumns(headers: string[], rows: Row[]): Row[] {
  const unitIndexes = headers.flatMap((header, index) => (/units?$/i.test(header) ? index : []));
  if (unitIndexes.length === 0) return rows;
  return rows.map((row) => {
    const cells = [...row.cells];
    for (const index of unitIndexes) {
      const count = cells[index - 1] ?? '';
      const unit = cells[index] ?? '';
      const isLength =
        /^[\d.,]+$/.test(count) && UNIT_NAMES.has(unit.toLowerCase().replace('(s)', ''));
      if (isLength) cells.splice(index - 1, 2, `${count} ${unit}`, '');
    }
    return { ...row, cells };
  });
}

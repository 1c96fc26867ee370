import { shorten } from '../../text';
import { placeholderIn } from '../cells/keywords';
import type { Column } from '../columns/column';
import type { Plan } from '../columns/plan';
import type { Meaning } from '../reading';
import { unescapeCell } from '../sheet/dialects';

/** A cell on one short line, for a message. */
export const excerpt = (cell: string): string =>
  (cell.length > 40 ? `${shorten(cell, 39)}…` : cell).replace(/\s+/g, ' ');

/** Reads each different value of a column once, since sheets repeat their dates and keywords. */
export function perValue<Result>(read: (cell: string, column: Column, plan: Plan) => Result) {
  const known = new WeakMap<Column, Map<string, { result: Result }>>();
  return (row: RowReader, column: Column): Result => {
    const cell = row.cell(column);
    let results = known.get(column);
    if (!results) known.set(column, (results = new Map()));
    let entry = results.get(cell);
    if (!entry) results.set(cell, (entry = { result: read(cell, column, row.plan) }));
    return entry.result;
  };
}

const textIn = perValue((cell, _, { sheet: { dialect } }) =>
  dialect !== 'betimes' && placeholderIn(cell) === 'nothing' ? '' : unescapeCell(cell, dialect),
);

/** One row while it is read, with all that the owner must be told about it. */
export class RowReader {
  readonly plan: Plan;
  readonly cells: string[];
  /** For the preview. */
  readonly remarks: string[] = [];
  /** Values that fit no field, for the item's notes. */
  readonly kept: string[] = [];

  constructor(plan: Plan, cells: string[]) {
    this.plan = plan;
    this.cells = cells;
  }

  cell(column: Column): string {
    return this.cells[column.index] ?? '';
  }

  /** Empty for a cell that only says "N/A". */
  text(column: Column): string {
    return this.cell(column) && textIn(this, column);
  }

  /** The columns of a meaning that have a value in this row. */
  filled(meaning: Meaning): Column[] {
    return this.plan.mapping[meaning].filter((column) => this.text(column));
  }

  /** Moves a cell to the item's notes, and says why. */
  keep(column: Column, why = "couldn't be read"): null {
    this.kept.push(`${column.label}: ${this.text(column)}`);
    this.remarks.push(`“${column.header}” ${why}, so it was put in the notes.`);
    return null;
  }

  /** The value of a meaning's first filled column. One that can't be read goes to the notes. */
  value<Value>(
    meaning: Meaning,
    read: (row: RowReader, column: Column) => Value | null,
  ): Value | null {
    const [column] = this.filled(meaning);
    return column ? (read(this, column) ?? this.keep(column)) : null;
  }
}

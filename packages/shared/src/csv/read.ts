import { itemFieldsSchema } from '../schemas/item';
import { buildColumn, widthOf, type Column } from './columns/column';
import { meaningOf } from './columns/mapping';
import { planFor, type Plan } from './columns/plan';
import type { Choices, Pause, ReadContext, Reading, ReadItem, SkippedRow } from './reading';
import { itemsOf } from './rows/items';
import { excerpt, RowReader } from './rows/rowReader';
import { isFurniture } from './rows/furniture';
import { titleOf } from './rows/texts';
import { unescapeCell } from './sheet/dialects';
import type { Row } from './sheet/records';
import type { Sheet } from './sheet/sheet';

const SLICE_ROWS = 200;
const FURNITURE = 'Headings and totals were passed over.';

/** What the rows have given so far. */
class Findings {
  readonly items: ReadItem[] = [];
  readonly skipped: SkippedRow[] = [];
  readonly notes = new Map<string, number[]>();

  note(message: string, row?: number) {
    const rows = this.notes.get(message) ?? [];
    if (row !== undefined && rows.at(-1) !== row) rows.push(row);
    this.notes.set(message, rows);
  }
}

function readerFor({ cells, wasRejoined }: Row, plan: Plan): RowReader {
  const reader = new RowReader(plan, cells);
  if (wasRejoined) reader.remarks.push('An amount or date that a comma split was joined again.');
  const beyond = cells.slice(plan.sheet.headers.length || cells.length).filter(Boolean);
  if (beyond.length > 0) {
    reader.kept.push(beyond.join(', '));
    reader.remarks.push(
      'There are more cells than headers, so the last were put in the notes. Check for a stray comma.',
    );
  }
  return reader;
}

function readRow(row: Row, plan: Plan, findings: Findings): void {
  const reader = readerFor(row, plan);
  function skip(reason: string) {
    findings.skipped.push({
      row: row.number,
      title: excerpt(titleOf(reader)),
      reason,
    });
  }

  const found = itemsOf(reader);
  if (typeof found === 'string')
    return isFurniture(row, plan) ? findings.note(FURNITURE, row.number) : skip(found);

  const items: ReadItem[] = [];
  for (const draft of found.drafts) {
    const { data: fields, error } = itemFieldsSchema.safeParse(draft);
    if (error) return skip(error.issues.map(({ message }) => message).join(' '));
    items.push({ row: row.number, fields, category: found.category });
  }
  findings.items.push(...items);
  for (const remark of reader.remarks) findings.note(remark, row.number);
}

/** What a sheet holds. Run it again with the owner's choices: the sheet stays as it is. */
export async function readItems(
  sheet: Sheet,
  context: ReadContext,
  choices: Choices,
  pause: Pause,
): Promise<Reading> {
  const columns: Column[] = [];
  for (let index = 0, width = widthOf(sheet); index < width; index++) {
    columns.push(buildColumn(sheet, index));
    await pause(0);
  }
  const plan = planFor(sheet, columns, context, choices);

  const findings = new Findings();
  for (const assumption of plan.assumptions) findings.note(assumption);
  for (const { number } of sheet.above) findings.note(FURNITURE, number);
  const rows = plan.problem ? [] : sheet.rows;
  for (let from = 0; from < rows.length; from += SLICE_ROWS) {
    rows.slice(from, from + SLICE_ROWS).forEach((row) => readRow(row, plan, findings));
    await pause(Math.min((from + SLICE_ROWS) / rows.length, 1));
  }

  return {
    items: findings.items,
    skipped: findings.skipped,
    notes: [...findings.notes].map(([message, rows]) => ({ message, rows })),
    columns: columns.map((column) => ({
      index: column.index,
      header: excerpt(column.header),
      meaning: meaningOf(plan.mapping, column) ?? 'unused',
      example: excerpt(unescapeCell(column.sample[0] ?? column.values[0] ?? '', sheet.dialect)),
    })),
    dateOrder: plan.assumedOrder,
    problem: plan.problem,
  };
}

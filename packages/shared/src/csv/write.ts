import type { Item } from '../schemas/item';
import { guardFormula } from './formulaGuard';

const COLUMNS = [
  'id',
  'title',
  'type',
  'category',
  'merchant',
  'startDate',
  'deadlineDate',
  'amount',
  'currency',
  'renewalPeriod',
  'status',
  'reminderOffsets',
  'alertTime',
  'notes',
  'attachmentCount',
] as const;

type ColumnName = (typeof COLUMNS)[number];

export type ExportedItem = Pick<
  Item & { category: string | null; attachmentCount: number },
  ColumnName
>;

// Some spreadsheets split on semicolons and tabs too, which could start a formula mid-text.
const quoted = (cell: string) =>
  /[",;\t\r\n]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;

const record = (cells: readonly string[]) => `${cells.map(quoted).join(',')}\r\n`;

function cellsOf(item: ExportedItem): string[] {
  const cells: Record<ColumnName, string> = {
    ...item,
    title: guardFormula(item.title),
    category: guardFormula(item.category ?? ''),
    merchant: guardFormula(item.merchant),
    startDate: item.startDate ?? '',
    amount: item.amount?.toFixed(2) ?? '',
    reminderOffsets: item.reminderOffsets.join(';'),
    notes: guardFormula(item.notes),
    attachmentCount: String(item.attachmentCount),
  };
  return COLUMNS.map((name) => cells[name]);
}

/** How an export begins. Without the BOM, Excel garbles accents. */
export const CSV_START = `\ufeff${record(COLUMNS)}`;

/** RFC 4180 records that follow `CSV_START`, a page of items at a time. */
export const csvRecords = (items: readonly ExportedItem[]): string =>
  items.map((item) => record(cellsOf(item))).join('');

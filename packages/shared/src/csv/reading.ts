import type { IsoDate } from '../calendar';
import type { DateOrder } from '../dateOrder';
import type { Region } from '../format';
import type { ItemType } from '../item/kinds';
import type { ItemFields } from '../schemas/item';
import type { Preferences } from '../schemas/settings';
import { counted, listed } from '../words';

/** What a column can be taken for, in the order that the app offers them. */
export const MEANING_NAMES = {
  title: 'Title',
  deadline: 'Deadline',
  start: 'Start date',
  length: 'Length',
  amount: 'Amount',
  currency: 'Currency',
  period: 'Renewal period',
  type: 'Type',
  category: 'Category',
  merchant: 'Merchant',
  status: 'Status',
  link: 'Link',
  reference: 'Serial or order number',
  notes: 'Notes',
  reminders: 'Reminder days',
  alertTime: 'Alert time',
  lifetime: 'Lifetime warranty',
  unused: 'Left out',
} as const;

export type Meaning = keyof typeof MEANING_NAMES;

export const MEANINGS = Object.keys(MEANING_NAMES) as Meaning[];

/** The meanings that more than one column can be taken for. */
export const REPEATABLE: Meaning[] = [
  'deadline',
  'length',
  'lifetime',
  'start',
  'amount',
  'status',
  'notes',
  'unused',
];

export interface ReadContext extends Omit<Region, 'uses24HourClock'> {
  today: IsoDate;
  preferences: Preferences;
}

/** What the owner has corrected in the preview. */
export interface Choices {
  /** By the column's index. */
  meanings?: Record<number, Meaning>;
  type?: ItemType | undefined;
  dateOrder?: DateOrder;
}

/** Adds a choice. An earlier one gives way if only one column can have that meaning. */
export function withMeaning(
  chosen: Choices['meanings'],
  index: number,
  meaning: Meaning,
): Record<number, Meaning> {
  const others = Object.entries(chosen ?? {}).filter(
    ([, other]) => other !== meaning || REPEATABLE.includes(meaning),
  );
  return { ...Object.fromEntries(others), [index]: meaning };
}

/** Awaited between slices of work, with the fraction done. Rejecting it stops the work. */
export type Pause = (fraction: number) => Promise<void>;

export interface ReadItem {
  /** The row's number, as a spreadsheet shows it. */
  row: number;
  fields: ItemFields;
  category: string | null;
}

export interface SkippedRow {
  row: number;
  title: string;
  reason: string;
}

/** Something that was dropped, shortened or assumed. With no rows, it is about the whole file. */
export interface Note {
  message: string;
  rows: number[];
}

export interface ReadColumn {
  index: number;
  header: string;
  meaning: Meaning;
  /** Empty if the whole column is. */
  example: string;
}

export interface Reading {
  items: ReadItem[];
  skipped: SkippedRow[];
  notes: Note[];
  columns: ReadColumn[];
  /** The order used for dates that the file doesn't settle. Null if it settles them all. */
  dateOrder: DateOrder | null;
  /** Why no row can be read until the owner gives a column its meaning. */
  problem: string | null;
}

const MOST_ROWS_NAMED = 5;

/** "Row 4", "Rows 4, 7 and 9". */
export function rowsNamed(rows: readonly number[]): string {
  const named = rows.slice(0, MOST_ROWS_NAMED).map(String);
  if (rows.length > named.length) named.push(counted(rows.length - named.length, 'more', 'more'));
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${listed(named)}`;
}

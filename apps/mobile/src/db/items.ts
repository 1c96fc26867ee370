import type { Item } from '@betimes/shared/schemas/item';
import { foldForSearch } from '@betimes/shared/text';
import type { Database, Statement } from '../device/database';
import { queryOne, upsertInto } from './sql';

const FIELDS = [
  'id',
  'title',
  'type',
  'categoryId',
  'merchant',
  'startDate',
  'deadlineDate',
  'amount',
  'currency',
  'renewalPeriod',
  'reminderOffsets',
  'alertTime',
  'notes',
  'status',
  'noticeDays',
  'billingDay',
  'planPeriod',
  'link',
  'reference',
  'outcome',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof Item)[];

/** The columns that make an `Item`, for a SELECT. */
export const ITEM_COLUMNS = FIELDS.map((name) => `items.${name}`).join(', ');

/** An item, or part of one, as SQLite holds it. */
export type Stored<Fields> = Omit<Fields, 'reminderOffsets'> & { reminderOffsets: string };

export const fromStored = <Row extends { reminderOffsets: string }>(row: Row) => ({
  ...(row as Omit<Row, 'reminderOffsets'>),
  reminderOffsets: JSON.parse(row.reminderOffsets) as number[],
});

const upsert = upsertInto('items', [...FIELDS, 'finished', 'merchantKey', 'searchText']);

export const putItem = (item: Item): Statement =>
  upsert({
    ...item,
    reminderOffsets: JSON.stringify(item.reminderOffsets),
    finished: item.status === 'active' ? 0 : 1,
    merchantKey: foldForSearch(item.merchant),
    // The title comes first, so this also orders the items of one day.
    searchText: foldForSearch([item.title, item.merchant, item.reference, item.notes].join('\n')),
  });

export const dropItem = (id: string): Statement => ({
  sql: 'DELETE FROM items WHERE id = ?',
  params: [id],
});

export async function readItem(db: Database, id: string): Promise<Item | null> {
  const [row] = await db.query<Stored<Item>>(`SELECT ${ITEM_COLUMNS} FROM items WHERE id = ?`, [
    id,
  ]);
  return row ? fromStored(row) : null;
}

export async function countItems(db: Database): Promise<number> {
  return (await queryOne<{ count: number }>(db, 'SELECT count(*) AS count FROM items')).count;
}

import type { Item } from '@betimes/shared/schemas/item';
import { foldForSearch } from '@betimes/shared/text';
import type { Database, Statement } from '../device/database';
import { getScheduleValues, SCHEDULE_COLUMNS } from './schedules';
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

const upsert = upsertInto('items', [
  ...FIELDS,
  'finished',
  'merchantKey',
  'searchText',
  ...SCHEDULE_COLUMNS,
]);

/**
 * The title comes first because this column also orders the items of one day. A search term never
 * spans whitespace, so each other word is stored once.
 */
function buildSearchText({ title, merchant, reference, notes }: Item): string {
  const words = new Set(foldForSearch(`${merchant} ${reference} ${notes}`).split(/\s+/));
  return [foldForSearch(title), ...words].join('\n');
}

export const putItem = (item: Item): Statement =>
  upsert({
    ...item,
    ...getScheduleValues(item),
    reminderOffsets: JSON.stringify(item.reminderOffsets),
    finished: item.status === 'active' ? 0 : 1,
    merchantKey: foldForSearch(item.merchant),
    searchText: buildSearchText(item),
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

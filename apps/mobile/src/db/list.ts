import type { IsoDate } from '@betimes/shared/calendar';
import type { ItemType } from '@betimes/shared/item/kinds';
import type { Item } from '@betimes/shared/schemas/item';
import { foldForSearch, storableText } from '@betimes/shared/text';
import type { Database, SqlValue } from '../device/database';
import { fromStored, ITEM_COLUMNS, type Stored } from './items';
import { queryOne } from './sql';

export interface ListFilter {
  search: string;
  type: ItemType | null;
  /** Null shows every category; an `id` of null shows the uncategorized. */
  category: { id: string | null } | null;
}

export interface ListCounts {
  overdue: number;
  upcoming: number;
  finished: number;
}

export interface ListRow extends Pick<
  Item,
  'id' | 'title' | 'type' | 'deadlineDate' | 'status' | 'outcome'
> {
  categoryName: string | null;
  categoryColor: string | null;
  fileCount: number;
}

const LIST_ORDER = 'finished, deadlineDate, searchText, type, categoryId, items.rowid';

function matching({ search, type, category }: ListFilter) {
  const words = foldForSearch(storableText(search)).split(/\s+/).filter(Boolean);
  // instr, unlike LIKE, takes % and _ as the characters that they are.
  const tests = words.map((word): [string, SqlValue] => ['instr(searchText, ?)', word]);
  if (type) tests.unshift(['type = ?', type]);
  if (category) tests.unshift(['categoryId IS ?', category.id]);
  return {
    source: `items INDEXED BY items_listed WHERE ${tests.map(([sql]) => sql).join(' AND ') || 'true'}`,
    params: tests.map(([, value]) => value),
  };
}

export function readListCounts(
  db: Database,
  filter: ListFilter,
  today: IsoDate,
): Promise<ListCounts> {
  const { source, params } = matching(filter);
  return queryOne(
    db,
    `SELECT (SELECT count(*) FROM ${source} AND finished = 0 AND deadlineDate < ?) AS overdue,
      (SELECT count(*) FROM ${source} AND finished = 0 AND deadlineDate >= ?) AS upcoming,
      (SELECT count(*) FROM ${source} AND finished = 1) AS finished`,
    [...params, today, ...params, today, ...params],
  );
}

/** A stretch of the list, whose one order runs through overdue, upcoming and finished. */
export function readListRows(
  db: Database,
  filter: ListFilter,
  start: number,
  count: number,
): Promise<ListRow[]> {
  const { source, params } = matching(filter);
  return db.query(
    `SELECT items.id, title, type, deadlineDate, status, outcome,
      categories.name AS categoryName, categories.color AS categoryColor,
      (SELECT count(*) FROM attachments WHERE itemId = items.id) AS fileCount
    FROM items LEFT JOIN categories ON categories.id = categoryId
    WHERE items.rowid IN (SELECT rowid FROM ${source} ORDER BY ${LIST_ORDER} LIMIT ? OFFSET ?)
    ORDER BY ${LIST_ORDER}`,
    [...params, count, start],
  );
}

/** The soonest deadline that can still be met. */
export async function readNextDeadline(db: Database, today: IsoDate): Promise<Item | null> {
  const [row] = await db.query<Stored<Item>>(
    `SELECT ${ITEM_COLUMNS} FROM items WHERE finished = 0 AND deadlineDate >= ?
    ORDER BY ${LIST_ORDER} LIMIT 1`,
    [today],
  );
  return row ? fromStored(row) : null;
}

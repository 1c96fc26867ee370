import type { IsoDate } from '@betimes/shared/calendar';
import type { ItemType } from '@betimes/shared/item/kinds';
import type { Item } from '@betimes/shared/schemas/item';
import { foldForSearch, storableText } from '@betimes/shared/text';
import type { Database, SqlValue, Statement } from '../device/database';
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

/** Matches `word` as a literal substring. GLOB scans long text several times faster than instr. */
const buildGlobPattern = (word: string) => `*${word.replace(/[*?[]/g, '[$&]')}*`;

function buildWhereClause({ search, type, category }: ListFilter): Required<Statement> {
  const words = foldForSearch(storableText(search)).split(/\s+/).filter(Boolean);
  const conditions = words.map((word): [string, SqlValue] => [
    'searchText GLOB ?',
    buildGlobPattern(word),
  ]);
  if (type) conditions.unshift(['type = ?', type]);
  if (category) conditions.unshift(['categoryId IS ?', category.id]);
  return {
    sql: `WHERE ${conditions.map(([sql]) => sql).join(' AND ') || 'true'}`,
    params: conditions.map(([, value]) => value),
  };
}

export function readListCounts(
  db: Database,
  filter: ListFilter,
  today: IsoDate,
): Promise<ListCounts> {
  const { sql: whereClause, params } = buildWhereClause(filter);
  const coveringIndex = filter.search || filter.category ? 'items_listed' : 'items_by_deadline';
  const source = `items INDEXED BY ${coveringIndex} ${whereClause}`;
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
  const { sql: whereClause, params } = buildWhereClause(filter);
  const source = `items INDEXED BY items_listed ${whereClause}`;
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
    `SELECT ${ITEM_COLUMNS} FROM items INDEXED BY items_listed WHERE finished = 0 AND deadlineDate >= ?
    ORDER BY ${LIST_ORDER} LIMIT 1`,
    [today],
  );
  return row ? fromStored(row) : null;
}

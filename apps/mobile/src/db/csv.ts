import type { Identity } from '@betimes/shared/csv/known';
import type { ExportedItem } from '@betimes/shared/csv/write';
import type { Database } from '../device/database';
import { fromStored, ITEM_COLUMNS, type Stored } from './items';

/** In the list's order. */
export async function readExportPage(
  db: Database,
  offset: number,
  limit: number,
): Promise<ExportedItem[]> {
  const rows = await db.query<Stored<ExportedItem>>(
    `SELECT ${ITEM_COLUMNS},
      (SELECT name FROM categories WHERE categories.id = items.categoryId) AS category,
      (SELECT count(*) FROM attachments WHERE itemId = items.id) AS attachmentCount
    FROM items ORDER BY finished, deadlineDate, searchText, type, categoryId, rowid
    LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(fromStored);
}

export const readIdentities = (db: Database): Promise<Identity[]> =>
  db.query('SELECT title, type, deadlineDate FROM items');

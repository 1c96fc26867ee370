import type { Occurrence } from '@betimes/shared/reminders/occurrences';
import type { Attachment } from '@betimes/shared/schemas/attachment';
import type { Item } from '@betimes/shared/schemas/item';
import type { Database } from '../device/database';
import { fromStored, ITEM_COLUMNS, type Stored } from './items';
import { queryOne } from './sql';

const AMONG = 'IN (SELECT value FROM json_each(?))';

/** The next items in the order of their saving, with all that hangs on them. Start after 0. */
export async function readItemsAfter(db: Database, position: number, count: number) {
  const rows = await db.query<Stored<Item> & { position: number; category: string | null }>(
    `SELECT items.rowid AS position, ${ITEM_COLUMNS}, categories.name AS category
    FROM items LEFT JOIN categories ON categories.id = items.categoryId
    WHERE items.rowid > ? ORDER BY items.rowid LIMIT ?`,
    [position, count],
  );
  const ids = [JSON.stringify(rows.map(({ id }) => id))];
  const [attachments, snoozes] = await Promise.all([
    db.query<Attachment>(`SELECT * FROM attachments WHERE itemId ${AMONG} ORDER BY rowid`, ids),
    db.query<Occurrence & { itemId: string }>(`SELECT * FROM snoozes WHERE itemId ${AMONG}`, ids),
  ]);

  const snoozeOf = new Map(snoozes.map(({ itemId, ...snooze }) => [itemId, snooze]));
  const attachmentsOf = new Map<string, Attachment[]>(rows.map(({ id }) => [id, []]));
  for (const attachment of attachments) attachmentsOf.get(attachment.itemId)?.push(attachment);
  return rows.map((row) => ({
    ...fromStored(row),
    snooze: snoozeOf.get(row.id) ?? null,
    attachments: attachmentsOf.get(row.id) ?? [],
  }));
}

/** Roughly what all items take as JSON. */
export async function readTextBytes(db: Database): Promise<number> {
  const sql = 'SELECT total(length(CAST(notes || link AS BLOB)) + 700) AS bytes FROM items';
  return (await queryOne<{ bytes: number }>(db, sql)).bytes;
}

/** When each of these items was last edited. One that isn't stored is left out. */
export async function readEditTimes(db: Database, ids: string[]): Promise<Map<string, string>> {
  const rows = await db.query<Pick<Item, 'id' | 'updatedAt'>>(
    `SELECT id, updatedAt FROM items WHERE id ${AMONG}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

export async function readAttachmentsById(db: Database, ids: string[]) {
  const rows = await db.query<Attachment>(`SELECT * FROM attachments WHERE id ${AMONG}`, [
    JSON.stringify(ids),
  ]);
  return new Map(rows.map((row) => [row.id, row]));
}

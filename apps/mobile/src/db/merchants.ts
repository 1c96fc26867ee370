import type { ItemType } from '@betimes/shared/item/kinds';
import type { Item } from '@betimes/shared/schemas/item';
import { foldForSearch, storableText } from '@betimes/shared/text';
import type { Database } from '../device/database';
import { fromStored, ITEM_COLUMNS, type Stored } from './items';

const MOST_SUGGESTED = 4;
const LAST_CHARACTER = '\u{10FFFF}';

/** The owner's earlier merchants that start with this text, each as it was last spelled. */
export async function readMerchants(db: Database, typed: string): Promise<string[]> {
  const prefix = foldForSearch(storableText(typed).trim());
  if (!prefix) return [];
  const rows = await db.query<{ merchant: string }>(
    `SELECT merchant, max(createdAt) FROM items WHERE merchantKey BETWEEN ? AND ?
    GROUP BY merchantKey LIMIT ${MOST_SUGGESTED}`,
    [prefix, prefix + LAST_CHARACTER],
  );
  return rows.map(({ merchant }) => merchant);
}

/** The latest item from a merchant, of this type if there is one. */
export async function readLastFromMerchant(
  db: Database,
  merchant: string,
  type: ItemType,
): Promise<Item | null> {
  const [row] = await db.query<Stored<Item>>(
    `SELECT ${ITEM_COLUMNS} FROM items WHERE merchantKey = ?
    ORDER BY type = ? DESC, createdAt DESC, rowid DESC LIMIT 1`,
    [foldForSearch(merchant), type],
  );
  return row ? fromStored(row) : null;
}

/** Whether the same purchase also has a deadline of this type. */
export async function hasPair(db: Database, item: Item, type: ItemType): Promise<boolean> {
  const rows = await db.query(
    `SELECT 1 FROM items WHERE merchantKey = ? AND title = ? AND type = ?
      AND coalesce(startDate = ?, true) LIMIT 1`,
    [foldForSearch(item.merchant), item.title, type, item.startDate],
  );
  return rows.length > 0;
}

import type { ItemType } from '@betimes/shared/item/kinds';
import type { Database } from '../device/database';

export const CENTS = 'round(amount * 100)';
export const SAVED = 'items INDEXED BY items_saved WHERE outcome IS NOT NULL AND amount > 0';

export interface Saving {
  currency: string;
  type: ItemType;
  count: number;
  cents: number;
}

/** What was cancelled, returned or claimed, by currency and kind. It reads only a small index. */
export const readSavings = (db: Database): Promise<Saving[]> =>
  db.query(
    `SELECT currency, type, count(*) AS count, total(${CENTS}) AS cents FROM ${SAVED}
    GROUP BY currency, type`,
  );

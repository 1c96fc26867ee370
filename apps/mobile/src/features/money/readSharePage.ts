import type { IsoDate } from '@betimes/shared/calendar';
import type { ItemSelection } from '@betimes/shared/spending/selection';
import { readShares, readTotal } from '../../db/money';
import type { Database } from '../../device/database';
import type { RowWindow } from '../../store/useWindowedQuery';

/** Reads the total of `selection` and `rowCount` of its items from `startIndex`. */
export async function readSharePage(
  db: Database,
  selection: ItemSelection,
  today: IsoDate,
  { startIndex, rowCount }: RowWindow,
) {
  const [total, shares] = await Promise.all([
    readTotal(db, selection, today),
    readShares(db, selection, today, startIndex, rowCount),
  ]);
  return { total, getShare: (index: number) => shares[index - startIndex] };
}

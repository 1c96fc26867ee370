import type { IsoDate } from '@betimes/shared/calendar';
import type { ItemSelection } from '@betimes/shared/spending/selection';
import { readShares, readTotal } from '../../db/money';
import type { Database } from '../../device/database';
import { WINDOW_ROW_COUNT } from '../../store/useWindowedQuery';

/** Reads the total of `selection` and the window of its items that starts at `startIndex`. */
export async function readSharePage(
  db: Database,
  selection: ItemSelection,
  today: IsoDate,
  startIndex: number,
) {
  const [total, shares] = await Promise.all([
    readTotal(db, selection, today),
    readShares(db, selection, today, startIndex, WINDOW_ROW_COUNT),
  ]);
  return { total, getShare: (index: number) => shares[index - startIndex] };
}

import type { IsoDate } from '@betimes/shared/calendar';
import { readListCounts, readListRows, readNextDeadline, type ListFilter } from '../../db/list';
import type { Database } from '../../device/database';
import type { RowWindow } from '../../store/useWindowedQuery';

/** Reads the section counts, the next deadline and `rowCount` rows from `startIndex`. */
export async function readListPage(
  db: Database,
  filter: ListFilter,
  today: IsoDate,
  { startIndex, rowCount }: RowWindow,
) {
  const [counts, rows, next] = await Promise.all([
    readListCounts(db, filter, today),
    readListRows(db, filter, startIndex, rowCount),
    // A search hides the next deadline.
    filter.search.trim() ? null : readNextDeadline(db, today),
  ]);
  return { filter, today, counts, next, getRow: (index: number) => rows[index - startIndex] };
}

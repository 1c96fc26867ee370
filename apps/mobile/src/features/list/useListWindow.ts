import { useCallback, useState } from 'react';
import { readListCounts, readListRows, readNextDeadline } from '../../db/list';
import type { Database } from '../../device/database';
import { useListFilter } from '../../store/listFilter';
import { useToday } from '../../store/services';
import { useQuery } from '../../store/useQuery';

const ROWS_HELD = 56;
const ROWS_ABOVE = 16;
const ROWS_A_STEP = 8;

/** Reads the counts, and only the rows around the place that the owner has scrolled to. */
export function useListWindow() {
  const filter = useListFilter();
  const today = useToday();
  const [start, setStart] = useState(0);

  const page = useQuery(
    useCallback(
      async (db: Database) => {
        const [counts, rows, next] = await Promise.all([
          readListCounts(db, filter, today),
          readListRows(db, filter, start, ROWS_HELD),
          readNextDeadline(db, today),
        ]);
        return { filter, today, counts, next, rowAt: (position: number) => rows[position - start] };
      },
      [filter, today, start],
    ),
  );

  const scrolledTo = (position: number) =>
    setStart(Math.max(0, Math.floor(position / ROWS_A_STEP) * ROWS_A_STEP - ROWS_ABOVE));

  return { page, scrolledTo };
}

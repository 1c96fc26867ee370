import type { ItemSelection } from '@betimes/shared/spending/selection';
import { useCallback, useState } from 'react';
import { readShares, readTotal } from '../../db/money';
import type { Database } from '../../device/database';
import { useToday } from '../../store/services';
import { useQuery } from '../../store/useQuery';

// Each read sorts all of the figure's items, so the stretch moves in long steps.
const ROWS_A_STEP = 25;
const ROWS_HELD = 4 * ROWS_A_STEP;

/** Reads a figure, and only those of its items around the place that the owner has scrolled to. */
export function useShares(selection: ItemSelection) {
  const today = useToday();
  const [start, setStart] = useState(0);

  const page = useQuery(
    useCallback(
      async (db: Database) => {
        const [total, shares] = await Promise.all([
          readTotal(db, selection, today),
          readShares(db, selection, today, start, ROWS_HELD),
        ]);
        return { total, shareAt: (position: number) => shares[position - start] };
      },
      [selection, today, start],
    ),
  );

  const scrolledTo = (position: number) =>
    setStart(Math.max(0, Math.floor(position / ROWS_A_STEP) - 1) * ROWS_A_STEP);

  return { page, scrolledTo };
}

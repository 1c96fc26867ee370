import { useCallback, useState } from 'react';
import type { Database } from '../device/database';
import { useQuery, type InputStore } from './useQuery';

export const WINDOW_ROW_COUNT = 56;
const ROWS_BEFORE_VIEWPORT = 16;
/** The window moves in steps of this many rows, so that most scroll events cause no query. */
const STEP_ROW_COUNT = 8;

/**
 * `useQuery` for a long list. `readWindow` reads `WINDOW_ROW_COUNT` rows from `startIndex`, which
 * follows the row index passed to `setFirstVisibleIndex`.
 */
export function useWindowedQuery<Page>(
  readWindow: (db: Database, startIndex: number) => Promise<Page>,
  inputStore?: InputStore,
) {
  const [startIndex, setStartIndex] = useState(0);
  const page = useQuery(
    useCallback((db: Database) => readWindow(db, startIndex), [readWindow, startIndex]),
    inputStore,
  );

  function setFirstVisibleIndex(index: number) {
    const stepIndex = Math.floor(index / STEP_ROW_COUNT) * STEP_ROW_COUNT;
    setStartIndex(Math.max(0, stepIndex - ROWS_BEFORE_VIEWPORT));
  }

  return { page, setFirstVisibleIndex };
}

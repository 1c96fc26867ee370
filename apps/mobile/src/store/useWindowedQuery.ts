import { useCallback, useState } from 'react';
import type { Database } from '../device/database';
import { useQuery, type InputStore } from './useQuery';

export interface RowWindow {
  startIndex: number;
  rowCount: number;
}

const ROWS_BEFORE_VIEWPORT = 16;
/** More rows than the tallest iPhone shows at once. */
const ROWS_IN_VIEWPORT = 20;
/** The window moves in steps of this many rows, so that most scroll events cause no query. */
const STEP_ROW_COUNT = 4;

/** Returns the rows to read while the first visible row is in the step that begins at `stepIndex`. */
export function getRowWindow(stepIndex: number): RowWindow {
  const startIndex = Math.max(0, stepIndex - ROWS_BEFORE_VIEWPORT);
  const endIndex = stepIndex + STEP_ROW_COUNT + ROWS_IN_VIEWPORT;
  return { startIndex, rowCount: endIndex - startIndex };
}

/**
 * `useQuery` for a long list. `readWindow` reads the rows around the index that was last passed to
 * `setFirstVisibleIndex`.
 */
export function useWindowedQuery<Page>(
  readWindow: (db: Database, rowWindow: RowWindow) => Promise<Page>,
  inputStore?: InputStore,
) {
  const [stepIndex, setStepIndex] = useState(0);
  const page = useQuery(
    useCallback((db: Database) => readWindow(db, getRowWindow(stepIndex)), [readWindow, stepIndex]),
    inputStore,
  );

  function setFirstVisibleIndex(index: number) {
    setStepIndex(Math.floor(Math.max(0, index) / STEP_ROW_COUNT) * STEP_ROW_COUNT);
  }

  return { page, setFirstVisibleIndex };
}

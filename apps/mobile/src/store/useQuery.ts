import { useEffect, useState } from 'react';
import type { Database } from '../device/database';
import { useServices } from './services';

/** A store whose state a query reads when it runs. */
export interface InputStore {
  subscribe(listener: () => void): () => void;
}

/**
 * Runs `read`, and again after each change to the database, to `inputStore` or to `read` itself,
 * which must therefore be a stable function. A change to `inputStore` causes no render until its
 * result arrives. Returns the latest result, or undefined before the first. If `read` rejects, the
 * error is thrown to the error boundary.
 */
export function useQuery<Result>(
  read: (db: Database) => Promise<Result>,
  inputStore?: InputStore,
): Result | undefined {
  const { db, live } = useServices();
  const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>({});

  useEffect(() => {
    let latestRunId = 0;
    function runQuery() {
      const runId = ++latestRunId;
      read(db).then(
        (result) => runId === latestRunId && setOutcome({ result }),
        (error: unknown) => runId === latestRunId && setOutcome({ error }),
      );
    }
    runQuery();
    const unsubscribeFromInput = inputStore?.subscribe(runQuery);
    const unsubscribeFromRevision = live.subscribe((state, previousState) => {
      if (state.revision !== previousState.revision) runQuery();
    });
    return () => {
      latestRunId++;
      unsubscribeFromInput?.();
      unsubscribeFromRevision();
    };
  }, [db, live, read, inputStore]);

  if ('error' in outcome) throw outcome.error;
  return outcome.result;
}

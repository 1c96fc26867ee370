import { useEffect, useState } from 'react';
import type { Database } from '../device/database';
import { useServices } from './services';

/**
 * Reads from the database, and again after each change to it or to `read`, which must therefore be
 * a stable function. Undefined until the first result; after that the last result stays until the
 * next arrives. A failed read goes to the error screen.
 */
export function useQuery<Result>(read: (db: Database) => Promise<Result>): Result | undefined {
  const { db, live } = useServices();
  const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>({});

  useEffect(() => {
    let latest = 0;
    function load() {
      const run = ++latest;
      read(db).then(
        (result) => run === latest && setOutcome({ result }),
        (error: unknown) => run === latest && setOutcome({ error }),
      );
    }
    load();
    const unsubscribe = live.subscribe((state, before) => {
      if (state.revision !== before.revision) load();
    });
    return () => {
      latest++;
      unsubscribe();
    };
  }, [db, live, read]);

  if ('error' in outcome) throw outcome.error;
  return outcome.result;
}

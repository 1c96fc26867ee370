import type { Database, SqlValue, Statement } from '../device/database';
import { createTurns } from '../device/turns';
import { classifyDatabaseError, UnusableDatabaseError } from './errors';
import { newId, queryOne } from './sql';

export interface GuardedDatabase extends Database {
  /** Rejects if the file is corrupt. Reads the whole file, unless an earlier check passed. */
  verifyIntegrity(): Promise<void>;
}

const INTEGRITY_CHECKS = [
  'PRAGMA quick_check(1)',
  // quick_check doesn't compare an index with its table, and the sweep deletes files by an index.
  'PRAGMA integrity_check(attachments)',
];

export async function assertIntegrity(connection: Database): Promise<void> {
  for (const sql of INTEGRITY_CHECKS) {
    const [result] = Object.values(await queryOne<Record<string, string>>(connection, sql));
    if (result !== 'ok') throw new UnusableDatabaseError('corrupt', `${sql} returned: ${result}`);
  }
}

/**
 * Resolves if `statements` are confirmed to have taken effect. SQLite can report an I/O error after
 * it has committed, as when unlocking fails, and a retry would then renew or import twice.
 */
async function commitAndConfirm(connection: Database, statements: Statement[]): Promise<void> {
  const params = [newId()];
  try {
    await connection.commit([
      ...statements,
      { sql: 'UPDATE settings SET lastCommitId = ?', params },
    ]);
  } catch (error) {
    const rows = await connection
      .query('SELECT 1 FROM settings WHERE lastCommitId = ?', params)
      .catch(() => []);
    if (rows.length === 0) throw error;
  }
}

/**
 * Wraps `connection` so that a corrupt file is never written to: the first commit waits for an
 * integrity check, and after any corruption error `onCorruption` is called and every call rejects.
 */
export function guardDatabase(
  connection: Database,
  onCorruption?: (error: unknown) => void,
): GuardedDatabase {
  const enqueue = createTurns();
  const waitForQueue = () => enqueue(() => undefined);
  let isVerified = false;
  let corruptionError: unknown = null;

  async function runGuarded<Result>(call: () => Promise<Result>): Promise<Result> {
    if (corruptionError) throw corruptionError;
    try {
      return await call();
    } catch (error) {
      if (classifyDatabaseError(error) === 'corrupt') {
        corruptionError = error;
        onCorruption?.(error);
      }
      throw error;
    }
  }

  async function verifyOnce(): Promise<void> {
    if (!isVerified) await assertIntegrity(connection);
    isVerified = true;
  }

  async function verifyAndCommit(statements: Statement[]): Promise<void> {
    await verifyOnce();
    await commitAndConfirm(connection, statements);
  }

  return {
    async query<Row>(sql: string, params?: SqlValue[]) {
      // A query waits for earlier commits and checks, but not for other queries.
      await waitForQueue();
      return runGuarded(() => connection.query<Row>(sql, params));
    },
    commit: (statements) => enqueue(() => runGuarded(() => verifyAndCommit(statements))),
    verifyIntegrity: () => enqueue(() => runGuarded(verifyOnce)),
    close: () => enqueue(() => connection.close()),
  };
}

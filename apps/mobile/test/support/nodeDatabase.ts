import Sqlite from 'better-sqlite3';
import type { Database, SqlValue, Statement } from '../../src/device/database';

export function openNodeDatabase(path: string): Database {
  const sqlite = new Sqlite(path);
  const prepared = new Map<string, Sqlite.Statement>();

  function run(sql: string, params: SqlValue[] = []): unknown[] {
    const statement = prepared.get(sql) ?? sqlite.prepare(sql);
    // Some pragmas act when they are prepared, not when they are run.
    if (!sql.startsWith('PRAGMA')) prepared.set(sql, statement);
    if (statement.reader) return statement.all(params);
    statement.run(params);
    return [];
  }

  return {
    query: async <Row>(sql: string, params?: SqlValue[]) => run(sql, params) as Row[],
    commit: async (statements: Statement[]) =>
      sqlite.transaction(() => statements.forEach(({ sql, params }) => run(sql, params)))(),
    close: async () => void sqlite.close(),
  };
}

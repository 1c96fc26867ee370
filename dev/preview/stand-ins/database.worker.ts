import type { Statement } from '@betimes/mobile/src/device/database';
import type { Database, PreparedStatement, SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { loadPool } from './databasePool';

export type Call =
  | { method: 'open' | 'close' }
  | { method: 'query'; statement: Statement }
  | { method: 'commit'; statements: Statement[] };

export type Reply = { result: unknown } | { error: string };

const CACHED_STATEMENTS = 200;

const loading = loadPool();
/** Least recently used first. */
const cache = new Map<string, PreparedStatement>();
let connection: Database | null = null;

function database(): Database {
  if (!connection) throw new Error('The database is closed.');
  return connection;
}

function prepare(sql: string): PreparedStatement {
  const statement = cache.get(sql) ?? database().prepare(sql);
  cache.delete(sql);
  cache.set(sql, statement);
  for (const [oldSql, old] of cache) {
    if (cache.size <= CACHED_STATEMENTS) break;
    old.finalize();
    cache.delete(oldSql);
  }
  return statement;
}

function run({ sql, params = [] }: Statement): unknown[] {
  const statement = prepare(sql);
  try {
    if (params.length > 0) statement.bind(params);
    const rows = [];
    let columns: string[] | undefined;
    while (statement.step()) {
      columns ??= statement.getColumnNames();
      rows.push(Object.fromEntries(columns.map((name, index) => [name, statement.get(index)])));
    }
    statement.reset(true);
    return rows;
  } catch (error) {
    statement.finalize();
    cache.delete(sql);
    throw error;
  }
}

function close(): void {
  // Closing finalizes the connection's statements too.
  connection?.close();
  connection = null;
  cache.clear();
}

function answer(call: Call, pool: SAHPoolUtil): unknown {
  switch (call.method) {
    case 'open':
      close();
      connection = new pool.OpfsSAHPoolDb('/betimes.sqlite');
      return;
    case 'close':
      return close();
    case 'query':
      return run(call.statement);
    case 'commit':
      return database().transaction(() => call.statements.forEach(run));
  }
}

self.onmessage = async ({ data }: MessageEvent<Call>) => {
  try {
    self.postMessage({ result: answer(data, await loading) } satisfies Reply);
  } catch (error) {
    self.postMessage({ error: String(error) } satisfies Reply);
  }
};

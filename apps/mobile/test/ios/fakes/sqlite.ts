import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type {
  BatchQueryCommand,
  QueryResult,
  QueryResultRow,
  SQLiteQueryParams,
} from 'react-native-nitro-sqlite';
import type { SqliteLibrary } from '../../../src/device/ios/database';

function execute(db: Sqlite.Database, sql: string, params: SQLiteQueryParams = []): unknown[] {
  // The library binds a whole number as INTEGER, where better-sqlite3 would bind a REAL.
  const values = params.map((value) => (Number.isInteger(value) ? BigInt(Number(value)) : value));
  try {
    const statement = db.prepare(sql);
    if (statement.reader) return statement.all(values);
    statement.run(values);
    return [];
  } catch (error) {
    throw new Error(`[NativeNitroSQLiteException][SqlExecutionError] ${String(error)}`);
  }
}

/** A list is first tried as rows of parameters. An empty one passes, and so runs no times. */
function runsOf({ params }: BatchQueryCommand): SQLiteQueryParams[] {
  if (!params) return [[]];
  const isRows = params.length === 0 || Array.isArray(params[0]);
  return (isRows ? params : [params]) as SQLiteQueryParams[];
}

function executeBatch(db: Sqlite.Database, commands: BatchQueryCommand[]) {
  if (commands.length === 0) throw new Error('No SQL batch commands provided');
  db.transaction(() => {
    for (const command of commands) {
      for (const params of runsOf(command)) execute(db, command.query, params);
    }
  }).exclusive();
  return {};
}

/** react-native-nitro-sqlite, on real SQLite. Its connections are found by name, process-wide. */
export function fakeSqlite(folder: string): SqliteLibrary {
  const connections = new Map<string, Sqlite.Database>();

  function named(name: string) {
    const db = connections.get(name);
    if (!db) throw new Error(`Database ${name} is not open.`);
    return db;
  }

  function close(name: string) {
    named(name).close();
    connections.delete(name);
  }

  return {
    native: { close },
    open({ name }) {
      if (connections.has(name)) throw new Error(`Database ${name} is already open.`);
      connections.set(name, new Sqlite(join(folder, name)));
      named(name).pragma('foreign_keys = OFF');

      let waiting = 0;
      async function queued<Result>(work: (db: Sqlite.Database) => Result) {
        waiting += 1;
        await setImmediate();
        waiting -= 1;
        return work(named(name));
      }

      return {
        executeAsync: <Row extends QueryResultRow>(sql: string, params?: SQLiteQueryParams) =>
          queued((db) => ({ rows: { _array: execute(db, sql, params) } }) as QueryResult<Row>),
        executeBatchAsync: (commands) => queued((db) => executeBatch(db, commands)),
        close() {
          if (waiting > 0) throw new Error(`Database ${name} is busy with another operation.`);
          close(name);
        },
      };
    },
  };
}

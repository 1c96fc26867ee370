import type { BatchQueryCommand, NitroSQLite } from 'react-native-nitro-sqlite';
import type { Database, SqlValue, Statement } from '../database';
import type { Device } from '../device';
import { createTurns } from '../turns';
import { fieldsOf } from './nativeError';

type Open = typeof NitroSQLite.open;
type Connection = Pick<ReturnType<Open>, 'executeAsync' | 'executeBatchAsync' | 'close'>;

export interface SqliteLibrary {
  open(...args: Parameters<Open>): Connection;
  native: Pick<typeof NitroSQLite.native, 'close'>;
}

const FILE_NAME = 'betimes.sqlite';

// The library reads `params: []` as no rows to run the statement for, and silently skips it.
const commandFor = ({ sql, params }: Statement): BatchQueryCommand =>
  params?.length ? { query: sql, params } : { query: sql };

function connect(sqlite: SqliteLibrary): Connection {
  try {
    return sqlite.open({ name: FILE_NAME });
  } catch (error) {
    // The native connection outlives the JavaScript that opened it, as on a reload.
    if (!fieldsOf(error).message?.includes('already open')) throw error;
    sqlite.native.close(FILE_NAME);
    return sqlite.open({ name: FILE_NAME });
  }
}

export function createDatabaseOpener(sqlite: SqliteLibrary): Device['openDatabase'] {
  // The library queues statements, but its `close` throws while any is waiting.
  const inTurn = createTurns();
  let current: Connection | null = null;

  function closeCurrent(): void {
    current?.close();
    current = null;
  }

  function databaseOn(connection: Connection): Database {
    // The library finds connections by name, so a closed one would reach its successor.
    const whileOpen = <Result>(task: () => Promise<Result>) =>
      inTurn(() => {
        if (current !== connection) throw new Error('The database is closed.');
        return task();
      });
    return {
      query: <Row>(sql: string, params?: SqlValue[]) =>
        whileOpen(async () => (await connection.executeAsync(sql, params)).rows._array as Row[]),
      commit: (statements) =>
        whileOpen(async () => {
          // A batch is one native transaction, rolled back on any failure. An empty one is an error.
          if (statements.length > 0) await connection.executeBatchAsync(statements.map(commandFor));
        }),
      close: () =>
        inTurn(() => {
          if (current === connection) closeCurrent();
        }),
    };
  }

  return () =>
    inTurn(() => {
      closeCurrent();
      current = connect(sqlite);
      return databaseOn(current);
    });
}

import uuid from 'react-native-uuid';
import type { Database, SqlValue, Statement } from '../device/database';

export const newId = (): string => uuid.v4();

/** For a query that always gives one row, such as a count. */
export async function queryOne<Row>(
  db: Database,
  sql: string,
  params: SqlValue[] = [],
): Promise<Row> {
  const [row] = await db.query<Row>(sql, params);
  if (!row) throw new Error(`No row from: ${sql}`);
  return row;
}

/** Makes statements that insert a row, or update the one that has the same first column. */
export function upsertInto<Column extends string>(
  table: string,
  columns: readonly [Column, ...Column[]],
) {
  const [key, ...others] = columns;
  const sql = `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
    ON CONFLICT (${key}) DO UPDATE SET ${others.map((name) => `${name} = excluded.${name}`).join(', ')}`;
  return (row: Record<Column, SqlValue>): Statement => ({
    sql,
    params: columns.map((name) => row[name]),
  });
}

export type SqlValue = string | number | null;

export interface Statement {
  /** One statement: the phone's library ignores any that follow it. */
  sql: string;
  params?: SqlValue[];
}

/** One SQLite connection. Calls run in the order in which they were made. */
export interface Database {
  /** Runs one statement, outside any transaction. */
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction: all of them take effect, or none. */
  commit(statements: Statement[]): Promise<void>;
  close(): Promise<void>;
}

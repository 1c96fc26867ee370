export type DatabaseErrorKind = 'corrupt' | 'newer-version';

/** A problem with the database file that the app detects itself, where SQLite reports none. */
export class UnusableDatabaseError extends Error {
  readonly kind: DatabaseErrorKind;

  constructor(kind: DatabaseErrorKind, message: string) {
    super(message);
    this.name = 'UnusableDatabaseError';
    this.kind = kind;
  }
}

// react-native-nitro-sqlite passes on SQLite's error message but not its result code.
const CORRUPTION_MESSAGES = [
  /database disk image is malformed/,
  /malformed database schema/,
  /file is not a database/,
  /unsupported file format/,
  // The schema doesn't match `user_version`.
  /no such (table|column)/,
  /table \w+ already exists/,
];

/** Returns null if `error` says nothing about the database file, as an I/O error doesn't. */
export function classifyDatabaseError(error: unknown): DatabaseErrorKind | null {
  if (error instanceof UnusableDatabaseError) return error.kind;
  return CORRUPTION_MESSAGES.some((pattern) => pattern.test(String(error))) ? 'corrupt' : null;
}

import type { Database } from '../device/database';
import type { Device } from '../device/device';
import { MIGRATIONS } from './migrations';
import { readSettings } from './settings';

const FROM_NEWER_VERSION = 'The database comes from a newer version of Betimes.';

/** What an error says about the database file, if anything. SQLite's text is all that the phone gives. */
export function databaseTrouble(error: unknown): 'newer' | 'damaged' | null {
  const text = String(error);
  if (text.includes(FROM_NEWER_VERSION)) return 'newer';
  return /disk image is malformed|malformed database|not a database|no such table/i.test(text)
    ? 'damaged'
    : null;
}

/** Reads the whole file, so it is kept for the moments before something can't be taken back. */
export async function assertIntact(db: Database): Promise<void> {
  const [result] = await db.query<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (result?.quick_check !== 'ok') throw new Error('The database disk image is malformed.');
}

async function migrate(db: Database): Promise<void> {
  const [row] = await db.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error(FROM_NEWER_VERSION);
  if (version === MIGRATIONS.length) return;
  await assertIntact(db);
  const steps = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await db.commit(steps.map((sql) => ({ sql })));
}

/** Opens the database at the current version. One that can't be used is left exactly as it is. */
export async function openDatabase(device: Device): Promise<Database> {
  const db = await device.openDatabase();
  try {
    await migrate(db);
    await Promise.all([
      db.query('PRAGMA foreign_keys = ON'),
      // Deleted text is overwritten, not left in free pages.
      db.query('PRAGMA secure_delete = ON'),
      // In KiB: room for the list's index at 10,000 items, which a search reads whole.
      db.query('PRAGMA cache_size = -16000'),
      readSettings(db),
    ]);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

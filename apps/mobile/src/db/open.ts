import type { Database } from '../device/database';
import type { Device } from '../device/device';
import { UnusableDatabaseError } from './errors';
import { assertIntegrity } from './guard';
import { MIGRATIONS } from './migrations';
import { readSettings } from './settings';
import { queryOne } from './sql';

/** Resolves whether the phone holds files that only an existing database can have stored. */
type HasStoredFiles = () => Promise<boolean>;

async function migrateSchema(db: Database, hasStoredFiles: HasStoredFiles): Promise<void> {
  const latestVersion = MIGRATIONS.length;
  const { user_version: version } = await queryOne<{ user_version: number }>(
    db,
    'PRAGMA user_version',
  );
  if (version === latestVersion) return;
  if (version > latestVersion) {
    const message = `user_version is ${version}, expected at most ${latestVersion}.`;
    throw new UnusableDatabaseError('newer-version', message);
  }

  if (version > 0) {
    await assertIntegrity(db);
  } else if (await hasStoredFiles()) {
    // SQLite opens a missing or 0-byte file as a new database, in which every file is an orphan.
    throw new UnusableDatabaseError(
      'corrupt',
      `user_version is ${version}, but proof files exist.`,
    );
  }
  const steps = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${latestVersion}`];
  await db.commit(steps.map((sql) => ({ sql })));
}

/** Opens the database and migrates it to the latest version. An unusable file is not modified. */
export async function openDatabase(
  device: Device,
  hasStoredFiles: HasStoredFiles,
): Promise<Database> {
  const db = await device.openDatabase();
  try {
    // Overwrites deleted text with zeros, including text that a migration deletes.
    await db.query('PRAGMA secure_delete = ON');
    // Applies to a new file only. With the default 4 KiB, each long note in the search index takes
    // an overflow page, and a scan or an integrity check makes four times as many reads.
    await db.query('PRAGMA page_size = 16384');
    await migrateSchema(db, hasStoredFiles);
    await Promise.all([
      db.query('PRAGMA foreign_keys = ON'),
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

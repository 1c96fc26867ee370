import { FIRST_PREFERENCES } from '@betimes/shared/item/defaults';
import type { Database } from '../device/database';
import { putSettings } from './settings';

/** Deletes every record. Attachments, snoozes and reminder days go with their items. */
export const eraseRecords = (db: Database): Promise<void> =>
  db.commit([
    { sql: 'DELETE FROM items' },
    { sql: 'DELETE FROM categories' },
    { sql: 'DELETE FROM scheduled_reminders' },
    putSettings({ ...FIRST_PREFERENCES, lastExportAt: null, lastBackupAt: null }),
  ]);

/** Shrinks the file. `secure_delete` has already overwritten the deleted rows. */
export const compactDatabase = (db: Database): Promise<unknown> => db.query('VACUUM');

import type { Settings } from '@betimes/shared/schemas/settings';
import type { Database, Statement } from '../device/database';
import { queryOne } from './sql';

const FIELDS = [
  'defaultOffsets',
  'defaultAlertTime',
  'lastExportAt',
  'lastBackupAt',
  'notificationPermission',
] as const satisfies (keyof Settings)[];

export async function readSettings(db: Database): Promise<Settings> {
  const row = await queryOne<Omit<Settings, 'defaultOffsets'> & { defaultOffsets: string }>(
    db,
    `SELECT ${FIELDS.join(', ')} FROM settings`,
  );
  return { ...row, defaultOffsets: JSON.parse(row.defaultOffsets) as number[] };
}

export function putSettings(changes: Partial<Settings>): Statement {
  const names = FIELDS.filter((name) => name in changes);
  return {
    sql: `UPDATE settings SET ${names.map((name) => `${name} = ?`).join(', ')}`,
    params: names
      .map((name) => changes[name] ?? null)
      .map((value) => (Array.isArray(value) ? JSON.stringify(value) : value)),
  };
}

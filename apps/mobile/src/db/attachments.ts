import type { Attachment } from '@betimes/shared/schemas/attachment';
import type { Database, Statement } from '../device/database';
import { queryOne, upsertInto } from './sql';

export const putAttachment: (attachment: Attachment) => Statement = upsertInto('attachments', [
  'id',
  'itemId',
  'fileName',
  'mimeType',
  'localPath',
  'sizeBytes',
  'source',
  'addedAt',
]);

export const dropAttachment = (id: string): Statement => ({
  sql: 'DELETE FROM attachments WHERE id = ?',
  params: [id],
});

export async function readAttachment(db: Database, id: string): Promise<Attachment | null> {
  const [row] = await db.query<Attachment>('SELECT * FROM attachments WHERE id = ?', [id]);
  return row ?? null;
}

export const readAttachments = (db: Database, itemId: string): Promise<Attachment[]> =>
  db.query('SELECT * FROM attachments WHERE itemId = ? ORDER BY addedAt, rowid', [itemId]);

/** Those of the given relative paths that no attachment has. */
export async function unclaimedPaths(db: Database, localPaths: string[]): Promise<string[]> {
  const rows = await db.query<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT localPath FROM attachments)',
    [JSON.stringify(localPaths)],
  );
  return rows.map(({ value }) => value);
}

export async function readBytesStored(db: Database): Promise<number> {
  return (
    await queryOne<{ bytes: number }>(db, 'SELECT total(sizeBytes) AS bytes FROM attachments')
  ).bytes;
}

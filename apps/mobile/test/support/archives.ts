import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { extensionOf } from '@betimes/shared/fileNames';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { readAttachments } from '../../src/db/attachments';
import { readCategories } from '../../src/db/categories';
import { readItem } from '../../src/db/items';
import { readSnooze } from '../../src/db/reminders';
import { newId } from '../../src/db/sql';
import { commitWithFiles } from '../../src/features/storage/commitWithFiles';
import { backUp } from '../../src/features/transfer/backUp';
import { receiveArchive } from '../../src/features/transfer/receiveArchive';
import { shareBundle } from '../../src/features/transfer/shareBundle';
import { timestamp } from '../../src/store/services';
import type { runningApp } from './runningApp';

type App = Awaited<ReturnType<typeof runningApp>>;
type Content = string | Buffer;

export const computeChecksum = (content: Content) =>
  createHash('sha256').update(content).digest('hex');

/** Adds an attachment, bypassing the limit per item. Returns its id and absolute path. */
export async function addAttachment(app: App, itemId: string, fileName: string, content: Content) {
  const { services } = app;
  const { temporary, documents } = services.device.files;
  const path = `${temporary}/incoming.${extensionOf(fileName)}`;
  fs.writeFileSync(path, content);
  const attachment = {
    id: newId(),
    itemId,
    fileName,
    mimeType: fileName.endsWith('.jpg') ? 'image/jpeg' : 'application/pdf',
    sizeBytes: Buffer.byteLength(content),
    source: 'file' as const,
    addedAt: timestamp(services),
  };
  await services.change(() =>
    commitWithFiles(services, [], [{ path, transfer: 'move', attachment }]),
  );
  const { id, localPath } = (await readAttachments(services.db, itemId)).at(-1);
  return { id, path: `${documents}/${localPath}` };
}

/** Returns an item's fields, category and attachment checksums, without ids or paths. */
export async function snapshotItem({ services: { db, device } }: App, itemId: string) {
  const { id, categoryId, ...fields } = await readItem(db, itemId);
  const category = (await readCategories(db)).find((each) => each.id === categoryId);
  return {
    ...fields,
    category: category ? { name: category.name, color: category.color } : null,
    files: (await readAttachments(db, id)).map(({ id, itemId, localPath, ...file }) => {
      const path = `${device.files.documents}/${localPath}`;
      const checksum = fs.existsSync(path) ? computeChecksum(fs.readFileSync(path)) : null;
      return { ...file, checksum };
    }),
  };
}

/** Returns all persistent state of `app`, in a form that is comparable across devices. */
export async function snapshotApp(app: App) {
  const { db, reminders } = app.services;
  await reminders.settled();
  const readIds = async (table: string) =>
    (await db.query<{ id: string }>(`SELECT id FROM ${table} ORDER BY id`)).map(({ id }) => id);
  const items = [];
  for (const id of await readIds('items'))
    items.push({ id, snooze: await readSnooze(db, id), ...(await snapshotItem(app, id)) });
  return {
    items,
    attachmentIds: await readIds('attachments'),
    categories: (await readCategories(db)).map(({ name, color }) => ({ name, color })),
    settings: await db.query(
      'SELECT defaultOffsets, defaultAlertTime, lastExportAt, lastBackupAt FROM settings',
    ),
    storedFileCount: app.phone.storedFiles().length,
    reminderTimes: app.phone.pendingTimes(),
  };
}

const readLastSharedFile = ({ phone }: App) => fs.readFileSync(phone.shared.at(-1).path);

export async function exportBundle(app: App, itemId: string): Promise<Buffer> {
  await shareBundle(app.services, itemId);
  return readLastSharedFile(app);
}

export async function exportBackup(app: App): Promise<Buffer> {
  await backUp(app.services);
  return readLastSharedFile(app);
}

/** Imports a bundle or restores a backup, and waits for reminders to be scheduled. */
export async function importArchive(
  { services }: App,
  zip: Uint8Array,
  { fileName = 'Received.zip', confirm = async () => true, onProgress = undefined } = {},
) {
  const path = `${services.device.files.temporary}/${fileName}`;
  fs.writeFileSync(path, zip);
  return receiveArchive(services, path, confirm, onProgress).finally(services.reminders.settled);
}

/**
 * Builds a zip without the app's code. A plain object in `entries` is written as JSON.
 * `optionsByName` holds zip.js options for individual entries.
 */
export async function createZip(entries: Record<string, Content | object>, optionsByName = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { lastModDate: new Date(0) });
  for (const [name, content] of Object.entries(entries)) {
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    const bytes = new Uint8Array(Buffer.from(isRaw ? content : JSON.stringify(content)));
    const reader = name.endsWith('/') ? undefined : new Uint8ArrayReader(bytes);
    await writer.add(name, reader, optionsByName[name]);
  }
  return Buffer.from(await writer.close());
}

export async function readZip(zip: Buffer): Promise<Record<string, Buffer>> {
  const entries = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(zip))).getEntries())
    entries[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  return entries;
}

/** Makes file, zip or commit call number `callNumber` reject. Returns a function that undoes it. */
export function injectFailure({ services: { device, db } }: App, callNumber: number) {
  let callCount = 0;
  const methods = [
    ...Object.keys(device.zip).map((name) => [device.zip, name]),
    ...['stat', 'list', 'makeFolder', 'copy', 'move', 'readText', 'writeText', 'freeBytes'].map(
      (name) => [device.files, name],
    ),
    [db, 'commit'],
  ];
  const spies = methods.map(([target, name]) => {
    const original = target[name];
    return jest
      .spyOn(target, name)
      .mockImplementation((...args) =>
        ++callCount === callNumber ? Promise.reject(new Error('I/O error')) : original(...args),
      );
  });
  // On a slow machine, the size monitor's polls would count as calls.
  spies.push(jest.spyOn(globalThis, 'setInterval').mockImplementation());
  return () => spies.forEach((spy) => spy.mockRestore());
}

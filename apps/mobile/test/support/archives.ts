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

export const checksum = (content: Content) => createHash('sha256').update(content).digest('hex');

/** Stores a file as it is, however many the item has. Resolves its path. */
export async function store(app: App, itemId: string, fileName: string, content: Content) {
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
  return `${documents}/${(await readAttachments(services.db, itemId)).at(-1).localPath}`;
}

/** An item with its category and its files' checksums, and no id or path. */
export async function portrait({ services: { db, device } }: App, itemId: string) {
  const { id, categoryId, ...fields } = await readItem(db, itemId);
  const category = (await readCategories(db)).find((each) => each.id === categoryId);
  return {
    ...fields,
    category: category ? { name: category.name, color: category.color } : null,
    files: (await readAttachments(db, id)).map(({ id, itemId, localPath, ...file }) => {
      const path = `${device.files.documents}/${localPath}`;
      return { ...file, checksum: fs.existsSync(path) ? checksum(fs.readFileSync(path)) : null };
    }),
  };
}

/** All that the owner has, in a form that compares across phones. */
export async function everything(app: App) {
  const { db, reminders } = app.services;
  await reminders.settled();
  const ids = async (table: string) =>
    (await db.query<{ id: string }>(`SELECT id FROM ${table} ORDER BY id`)).map(({ id }) => id);
  const describe = async (id: string) => ({
    id,
    snooze: await readSnooze(db, id),
    ...(await portrait(app, id)),
  });
  return {
    items: await Promise.all((await ids('items')).map(describe)),
    fileIds: await ids('attachments'),
    categories: (await readCategories(db)).map(({ name, color }) => ({ name, color })),
    settings: await db.query(
      'SELECT defaultOffsets, defaultAlertTime, lastExportAt, lastBackupAt FROM settings',
    ),
    filesOnDisk: app.phone.storedFiles().length,
    reminders: app.phone.pendingTimes(),
  };
}

const lastShared = ({ phone }: App) => fs.readFileSync(phone.shared.at(-1).path);

export const bundleOf = (app: App, itemId: string) =>
  shareBundle(app.services, itemId).then(() => lastShared(app));

export const backupOf = (app: App) => backUp(app.services).then(() => lastShared(app));

/** Opens a zip with the app and, unless `confirm` says otherwise, takes it in. */
export async function receive(
  { services }: App,
  zip: Uint8Array,
  { name = 'Received.zip', confirm = async () => true, report = undefined } = {},
) {
  const path = `${services.device.files.temporary}/${name}`;
  fs.writeFileSync(path, zip);
  return receiveArchive(services, path, confirm, report).finally(services.reminders.settled);
}

/** A zip as another program would write it. A plain object becomes JSON. */
export async function zipOf(entries: Record<string, Content | object>, options = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { lastModDate: new Date(0), ...options });
  for (const [name, content] of Object.entries(entries)) {
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    const bytes = new Uint8Array(Buffer.from(isRaw ? content : JSON.stringify(content)));
    await writer.add(name, name.endsWith('/') ? undefined : new Uint8ArrayReader(bytes));
  }
  return Buffer.from(await writer.close());
}

export async function unzipped(zip: Buffer): Promise<Record<string, Buffer>> {
  const entries = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(zip))).getEntries())
    entries[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  return entries;
}

/** Makes the nth call from now on to the disk, the zip library or a commit fail. */
export function failCall({ services: { device, db } }: App, nth: number) {
  let calls = 0;
  const targets = [
    ...Object.keys(device.zip).map((name) => [device.zip, name]),
    ...['stat', 'list', 'makeFolder', 'copy', 'move', 'readText', 'writeText', 'freeBytes'].map(
      (name) => [device.files, name],
    ),
    [db, 'commit'],
  ];
  const spies = targets.map(([owner, name]) => {
    const real = owner[name];
    return jest
      .spyOn(owner, name)
      .mockImplementation((...args) =>
        ++calls === nth ? Promise.reject(new Error('I/O error')) : real(...args),
      );
  });
  return () => spies.forEach((spy) => spy.mockRestore());
}

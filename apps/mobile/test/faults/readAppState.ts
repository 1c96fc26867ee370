import fs from 'node:fs';
import type { Database } from '../../src/device/database';
import { computeChecksum, readZip } from '../support/archives';
import type { TestPhone } from '../support/testPhone';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Derived from the pending notifications, so it is compared with them and not with the records. */
const SCHEDULE_TABLE = 'scheduled_reminders';

export type AppState = Awaited<ReturnType<typeof readAppState>>;

async function readAllRows(db: Database) {
  const tables = await db.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  const rows = [];
  for (const { name } of tables) {
    const tableRows = await db.query<Record<string, unknown>>(`SELECT * FROM ${name} NOT INDEXED`);
    rows.push(...tableRows.map(({ lastCommitId, ...row }) => ({ table: name, ...row })));
  }
  return rows;
}

/** A zip is described by its entries, because its own bytes contain the real time. */
async function describeSharedFile({ name, path }: { name: string; path: string }) {
  const bytes = fs.readFileSync(path);
  const contents = name.endsWith('.zip') ? Object.values(await readZip(bytes)) : [bytes];
  return { name, checksums: contents.map(computeChecksum) };
}

/**
 * Reads every row, file, pending notification and shared file, each as a sorted list of JSON
 * lines. Random ids are replaced by their order of appearance, so two runs can be compared.
 */
export async function readAppState(phone: TestPhone, db: Database) {
  const rows = await readAllRows(db);
  const records = rows.filter(({ table }) => table !== SCHEDULE_TABLE);
  const ids = [...new Set(JSON.stringify(records).match(UUID))];
  const serializeEntries = (entries: object[]) =>
    entries
      .map((entry) => JSON.stringify(entry).replace(UUID, (id) => `#${ids.indexOf(id)}`))
      .sort();

  const files = phone
    .storedFiles()
    // SQLite owns its journal and removes an unused one at the next write.
    .filter((path) => `${phone.container}/${path}` !== `${phone.databasePath()}-journal`)
    .map((path) => ({
      path,
      checksum: computeChecksum(fs.readFileSync(`${phone.container}/${path}`)),
    }));
  const attachedPaths = records
    .filter(({ table }) => table === 'attachments')
    .map(({ localPath }) => `Documents/${localPath}`);

  return {
    data: {
      records: serializeEntries(records),
      proofFiles: serializeEntries(files.filter(({ path }) => attachedPaths.includes(path))),
      sharedFiles: serializeEntries(await Promise.all(phone.shared.map(describeSharedFile))),
    },
    reminders: {
      pending: serializeEntries(phone.notifications.pending()),
      recorded: serializeEntries(rows.filter(({ table }) => table === SCHEDULE_TABLE)),
    },
    strayFiles: files.map(({ path }) => path).filter((path) => !attachedPaths.includes(path)),
  };
}

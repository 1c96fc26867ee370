import type { BackupHeader, BackupRecord } from '@betimes/shared/archive/backup';
import {
  BACKUP_NAME,
  FILES_FOLDER,
  FORMAT_VERSIONS,
  ITEMS_PER_PAGE,
  MANIFESTS,
  pagePath,
  PAGES_FOLDER,
} from '@betimes/shared/archive/format';
import { readItemsAfter, readTextBytes } from '../../db/backup';
import { readCategories } from '../../db/categories';
import { countItems } from '../../db/items';
import { putSettings, readSettings } from '../../db/settings';
import type { OnProgress } from '../../device/files';
import { presentMoment } from '../../store/live';
import { timestamp, type Services } from '../../store/services';
import { absolutePath, PROOF_FOLDER } from '../storage/paths';
import { requireSpace, sizesOnDisk } from './disk';
import { unwatched } from './progress';
import { shareArchive } from './shareArchive';

/** A file that has a row, but isn't on the disk. */
export interface MissingFile {
  fileName: string;
  itemTitle: string;
}

async function readHeader(services: Services): Promise<BackupHeader> {
  const { db } = services;
  // The permission belongs to the phone.
  const { notificationPermission, lastBackupAt, ...settings } = await readSettings(db);
  return {
    createdAt: timestamp(services),
    itemCount: await countItems(db),
    settings,
    categories: (await readCategories(db)).map(({ name, color }) => ({ name, color })),
  };
}

async function stage(services: Services, folder: string, report: OnProgress) {
  const { db, device } = services;
  const { files } = device;
  const header = await readHeader(services);
  const sizes = await sizesOnDisk(files);
  const fileBytes = Array.from(sizes.values()).reduce((sum, size) => sum + size, 0);
  // Files count once, for the zip: on an iPhone a copy shares its space with the original.
  await requireSpace(services, fileBytes + 2 * (await readTextBytes(db)));

  await files.makeFolder(`${folder}/${FILES_FOLDER}`);
  await files.makeFolder(`${folder}/${PAGES_FOLDER}`);
  await files.writeText(
    `${folder}/${MANIFESTS.backup}`,
    JSON.stringify({ formatVersion: FORMAT_VERSIONS.backup, ...header }),
  );

  const missing: MissingFile[] = [];
  let stepsDone = 0;
  const step = () => report(++stepsDone / (header.itemCount + sizes.size));
  let reached = 0;
  for (let page = 0; page * ITEMS_PER_PAGE < header.itemCount; page++) {
    const records: BackupRecord[] = [];
    for (const row of await readItemsAfter(db, reached, ITEMS_PER_PAGE)) {
      const { position, categoryId, ...item } = row;
      const attachments = [];
      for (const { itemId, ...file } of item.attachments) {
        const sizeBytes = sizes.get(file.localPath);
        if (sizeBytes === undefined) {
          missing.push({ fileName: file.fileName, itemTitle: item.title });
          continue;
        }
        const localPath = file.localPath.replace(PROOF_FOLDER, FILES_FOLDER);
        await files.copy(absolutePath(files, file.localPath), `${folder}/${localPath}`);
        attachments.push({ ...file, localPath, sizeBytes });
        step();
      }
      records.push({ ...item, attachments });
      reached = position;
      step();
    }
    await files.writeText(`${folder}/${pagePath(page)}`, JSON.stringify(records));
  }

  const name = `${BACKUP_NAME} ${presentMoment(device).today}.zip`;
  return { name, createdAt: header.createdAt, missing };
}

/** Offers everything as one zip. It counts as a backup only if the owner sends it somewhere. */
export async function backUp(services: Services, watch = unwatched) {
  const { answer, createdAt, missing } = await shareArchive(
    services,
    (folder, report) => stage(services, folder, report),
    watch,
  );
  if (answer === 'shared')
    await services
      .change(() => services.db.commit([putSettings({ lastBackupAt: createdAt })]))
      // The backup is made, so failing to note its date must not say that it isn't.
      .catch(() => undefined);
  return { answer, missing };
}

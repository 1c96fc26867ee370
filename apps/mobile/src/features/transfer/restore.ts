import { readBackup, type BackedUpItem, type BackupHeader } from '@betimes/shared/archive/backup';
import { totalSize } from '@betimes/shared/archive/listing';
import { putAttachment } from '../../db/attachments';
import { categoryMatcher, readCategories } from '../../db/categories';
import { countItems, putItem } from '../../db/items';
import { putLaterSnooze } from '../../db/reminders';
import { putSettings } from '../../db/settings';
import type { OnProgress } from '../../device/files';
import type { Services } from '../../store/services';
import { mapInSlices } from '../../store/slices';
import { commitWithFiles, type IncomingFile } from '../storage/commitWithFiles';
import { requireSpace } from './disk';
import type { OpenArchive } from './openArchive';
import { planMerge } from './planMerge';
import { stretch } from './progress';

export interface BackupSummary {
  kind: 'backup';
  createdAt: string;
  holds: { items: number; categories: number; files: number };
  changes: {
    newItems: number;
    updatedItems: number;
    categories: number;
    files: number;
    settings: boolean;
  };
}

interface Backup {
  archive: OpenArchive;
  header: BackupHeader;
  pages: BackedUpItem[][];
  bytesPerItem: number;
}

/** The database holds an item's text as typed, folded for search, and again in the list's index. */
const COPIES_OF_TEXT = 3;

async function planRestore(services: Services, { header, pages }: Backup) {
  const { db } = services;
  const merge = await planMerge(services, pages);
  const isEmpty = (await countItems(db)) === 0 && (await readCategories(db)).length === 0;
  const categories = await categoryMatcher(db);
  await mapInSlices(header.categories, categories.idFor);

  const summary: BackupSummary = {
    kind: 'backup',
    createdAt: header.createdAt,
    holds: {
      items: header.itemCount,
      categories: header.categories.length,
      files: pages.flat().reduce((count, { files }) => count + files.length, 0),
    },
    changes: {
      newItems: merge.newItemCount,
      updatedItems: merge.items.length - merge.newItemCount,
      categories: categories.statements.length,
      files: merge.files.length,
      settings: isEmpty,
    },
  };
  return { merge, categories, summary };
}

const restore = (services: Services, backup: Backup, report: OnProgress) =>
  services.change(async () => {
    const { archive, header, bytesPerItem } = backup;
    // Planned anew, since an alert's button can change an item while the preview shows.
    const { merge, categories, summary } = await planRestore(services, backup);
    const entries = merge.files.map(({ entry }) => entry);
    const rowBytes = merge.items.length * bytesPerItem * COPIES_OF_TEXT;
    await requireSpace(services, totalSize(entries) + rowBytes);

    const unpacked = (0.85 * totalSize(entries)) / (totalSize(entries) + rowBytes || 1);
    await archive.unpackEntries(entries, stretch(report, 0, unpacked));
    const items = await mapInSlices(
      merge.items,
      ({ item, category, snooze }) => [
        putItem({ ...item, categoryId: category && categories.idFor({ name: category }) }),
        ...(snooze ? [putLaterSnooze(item.id, snooze)] : []),
      ],
      stretch(report, unpacked, 0.85),
    );

    const statements = categories.statements.concat(items.flat(), merge.renamed.map(putAttachment));
    if (summary.changes.settings)
      statements.push(putSettings({ ...header.settings, lastBackupAt: header.createdAt }));
    const incoming = merge.files.map(({ entry, attachment }): IncomingFile => ({
      path: archive.getOutputPath(entry),
      transfer: 'move',
      attachment,
    }));
    await commitWithFiles(services, statements, incoming, stretch(report, 0.85, 1));
    return summary;
  });

/** Reads and checks every item. Files are unpacked only on `commit`, if the phone lacks them. */
export async function prepareRestore(services: Services, archive: OpenArchive, report: OnProgress) {
  const reader = readBackup(archive.manifestText, archive.listing, archive.defaults);
  const { header } = reader;
  await archive.unpackEntries(reader.pages, stretch(report, 0, 0.2));

  const pages: BackedUpItem[][] = [];
  for (const entry of reader.pages) {
    pages.push(reader.readPage(await archive.readText(entry), pages.length));
    stretch(report, 0.2, 1)(pages.length / reader.pages.length);
  }

  const bytesPerItem = totalSize(reader.pages) / (header.itemCount || 1);
  const backup = { archive, header, pages, bytesPerItem };
  return {
    summary: (await planRestore(services, backup)).summary,
    commit: (onProgress: OnProgress) => restore(services, backup, onProgress),
  };
}

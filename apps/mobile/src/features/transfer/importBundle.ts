import { readBundle, type Bundle } from '@betimes/shared/archive/readBundle';
import { extensionOf } from '@betimes/shared/fileNames';
import type { Item } from '@betimes/shared/schemas/item';
import { categoryMatcher } from '../../db/categories';
import { putItem } from '../../db/items';
import { newId } from '../../db/sql';
import type { Files, OnProgress } from '../../device/files';
import { timestamp, type Services } from '../../store/services';
import { commitWithFiles, type IncomingFile } from '../storage/commitWithFiles';
import type { OpenArchive } from './openArchive';

export interface BundleSummary extends Bundle {
  kind: 'bundle';
  /** With the id that it has once imported. */
  item: Item;
}

/** iOS shows a file by its extension, which another writer may have kept only in `fileName`. */
async function withExtension(files: Files, path: string, fileName: string): Promise<string> {
  const extension = extensionOf(fileName);
  if (extensionOf(path) || !extension) return path;
  const renamed = `${path.slice(0, path.lastIndexOf('/'))}/${newId()}.${extension}`;
  await files.move(path, renamed);
  return renamed;
}

/** Unpacks the whole bundle, so that damage shows before the owner is asked. */
export async function prepareImport(services: Services, archive: OpenArchive, report: OnProgress) {
  const { manifestText, listing, defaults } = archive;
  const bundle = readBundle(manifestText, listing, defaults, timestamp(services));
  const entries = bundle.files.map(({ entry }) => entry);
  await archive.unpackEntries(entries, report);

  const item = { ...bundle.item, id: newId(), categoryId: null };
  const incoming: IncomingFile[] = [];
  for (const { entry, ...file } of bundle.files) {
    incoming.push({
      path: await withExtension(services.device.files, archive.getOutputPath(entry), file.fileName),
      transfer: 'move',
      attachment: { ...file, id: newId(), itemId: item.id },
    });
  }

  const summary: BundleSummary = { ...bundle, kind: 'bundle', item };
  const commit = (onProgress: OnProgress): Promise<BundleSummary> =>
    services.change(async () => {
      const categories = await categoryMatcher(services.db);
      const stored = { ...item, categoryId: bundle.category && categories.idFor(bundle.category) };
      const statements = [...categories.statements, putItem(stored)];
      await commitWithFiles(services, statements, incoming, onProgress);
      return { ...summary, item: stored };
    });
  return { summary, commit };
}

import type { BackedUpItem } from '@betimes/shared/archive/backup';
import type { Entry } from '@betimes/shared/archive/listing';
import type { Attachment } from '@betimes/shared/schemas/attachment';
import { readAttachmentsById, readEditTimes } from '../../db/backup';
import type { Services } from '../../store/services';
import { sizesOnDisk } from './disk';

export interface Merge {
  /** The items that the phone lacks, or has an older edit of. */
  items: BackedUpItem[];
  newItemCount: number;
  /** The files whose bytes the phone lacks, whether or not it has their rows. */
  files: { entry: Entry; attachment: Omit<Attachment, 'localPath'> }[];
  renamed: Attachment[];
}

/** What a backup has to add to the phone as it is now. Nothing is ever taken away. */
export async function planMerge({ db, device }: Services, pages: BackedUpItem[][]): Promise<Merge> {
  const onDisk = await sizesOnDisk(device.files);
  const merge: Merge = { items: [], newItemCount: 0, files: [], renamed: [] };

  for (const page of pages) {
    const itemIds = page.map(({ item }) => item.id);
    const fileIds = page.flatMap(({ files }) => files.map(({ id }) => id));
    const editTimes = await readEditTimes(db, itemIds);
    const rows = await readAttachmentsById(db, fileIds);

    for (const backedUp of page) {
      const { item, files } = backedUp;
      const editedAt = editTimes.get(item.id);
      const isNewer = editedAt === undefined || item.updatedAt > editedAt;
      if (isNewer) merge.items.push(backedUp);
      if (editedAt === undefined) merge.newItemCount++;

      for (const { entry, ...file } of files) {
        const row = rows.get(file.id);
        // A file has no edit time of its own, so its name goes with the newer edit of its item.
        const fileName = row && !isNewer ? row.fileName : file.fileName;
        if (!row || !onDisk.has(row.localPath))
          merge.files.push({ entry, attachment: { ...file, fileName, itemId: item.id } });
        else if (fileName !== row.fileName) merge.renamed.push({ ...row, fileName });
      }
    }
  }
  return merge;
}

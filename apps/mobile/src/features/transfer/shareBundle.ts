import { FILES_FOLDER, MANIFESTS } from '@betimes/shared/archive/format';
import { layOutBundle } from '@betimes/shared/archive/writeBundle';
import { safeFileName } from '@betimes/shared/fileNames';
import { LIMITS } from '@betimes/shared/limits';
import type { Attachment } from '@betimes/shared/schemas/attachment';
import { readAttachments } from '../../db/attachments';
import { readCategories } from '../../db/categories';
import type { OnProgress } from '../../device/files';
import type { Services } from '../../store/services';
import { requireItem } from '../deadlines/changes';
import { absolutePath } from '../storage/paths';
import { requireSpace } from './disk';
import { unwatched } from './progress';
import { shareArchive } from './shareArchive';

/** Which of an item's files its bundle takes. A restore can leave it with more than one holds. */
export async function sortFiles({ db, device: { files } }: Services, itemId: string) {
  const found: Attachment[] = [];
  const missing: Attachment[] = [];
  for (const attachment of await readAttachments(db, itemId)) {
    const info = await files.stat(absolutePath(files, attachment.localPath));
    if (info) found.push({ ...attachment, sizeBytes: info.size });
    else missing.push(attachment);
  }
  return {
    included: found.slice(0, LIMITS.filesPerItem),
    surplus: found.slice(LIMITS.filesPerItem),
    missing,
  };
}

export async function shareBundle(services: Services, itemId: string, watch = unwatched) {
  const { files } = services.device;

  async function stage(folder: string, report: OnProgress) {
    const item = await requireItem(services, itemId);
    const category = (await readCategories(services.db)).find(({ id }) => id === item.categoryId);
    const { included } = await sortFiles(services, itemId);
    const bytes = included.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    await requireSpace(services, bytes);

    const { manifest, copies } = layOutBundle(item, category, included);
    await files.makeFolder(`${folder}/${FILES_FOLDER}`);
    await files.writeText(`${folder}/${MANIFESTS.bundle}`, manifest);
    for (const [index, { from, to }] of copies.entries()) {
      await files.copy(absolutePath(files, from), `${folder}/${to}`);
      report((index + 1) / copies.length);
    }
    return { name: safeFileName(item.title, 'zip') };
  }

  return (await shareArchive(services, stage, watch)).answer;
}

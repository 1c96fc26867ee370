import { extensionOf, shownFileName } from '@betimes/shared/fileNames';
import { drawnTypeOf } from '@betimes/shared/fileTypes';
import { LIMITS } from '@betimes/shared/limits';
import { Refusal } from '@betimes/shared/refusal';
import type { Attachment } from '@betimes/shared/schemas/attachment';
import { capitalised } from '@betimes/shared/words';
import { readAttachments } from '../../db/attachments';
import { newId } from '../../db/sql';
import type { OnProgress } from '../../device/files';
import type { PickedFile } from '../../device/media';
import { presentMoment } from '../../store/live';
import { timestamp, type Services } from '../../store/services';
import { requireItem } from '../deadlines/changes';
import { commitWithFiles } from '../storage/commitWithFiles';
import { discard } from '../storage/paths';
import { withScratchFolder } from '../storage/scratch';
import { compressed } from './compress';

export type Source = Attachment['source'];

export interface LeftOut {
  name: string;
  reason: 'item-full' | 'too-large' | 'folder' | 'empty' | 'failed';
}

export interface AttachResult {
  added: number;
  leftOut: LeftOut[];
}

/** "Scan Jan 8, 2027.jpg", then "Scan Jan 8, 2027 (2).jpg". */
function defaultName(services: Services, source: Source, extension: string, held: Attachment[]) {
  const date = services.live.getState().format.fullDate(presentMoment(services.device).today);
  for (let number = 1; ; number++) {
    const stem = `${capitalised(source)} ${date}${number > 1 ? ` (${number})` : ''}`;
    const name = extension ? `${stem}.${extension}` : stem;
    if (!held.some(({ fileName }) => fileName === name)) return name;
  }
}

async function attachOne(
  services: Services,
  itemId: string,
  source: Source,
  picked: PickedFile,
): Promise<'added' | LeftOut['reason']> {
  const { attachmentFieldsSchema: schema } = await import('@betimes/shared/schemas/attachment');
  const item = await requireItem(services, itemId);
  const held = await readAttachments(services.db, itemId);
  if (held.length >= LIMITS.filesPerItem) return 'item-full';

  const info = await services.device.files.stat(picked.path);
  if (info && !info.isFile) return 'folder';
  if (!info?.size) return 'empty';
  const mimeType =
    drawnTypeOf(picked.path) ??
    schema.shape.mimeType.catch('application/octet-stream').parse(picked.mimeType);
  const original = { path: picked.path, mimeType, sizeBytes: info.size };

  return withScratchFolder(services, async (folder) => {
    const { path, ...content } = await compressed(services.device, original, folder);
    if (content.sizeBytes > LIMITS.fileBytes) return 'too-large';

    const extension = extensionOf(path);
    const fileName = picked.name
      ? shownFileName(picked.name, extension)
      : defaultName(services, source, extension, held);
    // Even with the clock set back, the file counts as added after the item's last change.
    const now = timestamp(services);
    const addedAt = now > item.updatedAt ? now : item.updatedAt;
    const fields = schema.parse({ ...content, fileName, source, addedAt });
    const attachment = { ...fields, id: newId(), itemId };
    await commitWithFiles(services, [], [{ path, transfer: 'move', attachment }]);
    return 'added';
  });
}

/**
 * Stores each picked file wholly or not at all, so that one that fails costs none of the others.
 * It rejects only if the item is gone. The pickers' copies are removed whatever happens.
 */
export async function attachFiles(
  services: Services,
  itemId: string,
  source: Source,
  picked: PickedFile[],
  onProgress?: OnProgress,
): Promise<AttachResult> {
  const leftOut: LeftOut[] = [];
  try {
    for (const [index, file] of picked.entries()) {
      const outcome = await services
        .change(() => attachOne(services, itemId, source, file))
        .catch((error: unknown) => {
          if (error instanceof Refusal) throw error;
          return 'failed' as const;
        });
      if (outcome !== 'added') {
        const place = `${source === 'scan' ? 'Page' : capitalised(source)} ${index + 1}`;
        leftOut.push({ name: file.name || place, reason: outcome });
      }
      onProgress?.((index + 1) / picked.length);
    }
  } finally {
    await discard(
      services.device.files,
      picked.map(({ path }) => path),
    );
  }
  return { added: picked.length - leftOut.length, leftOut };
}

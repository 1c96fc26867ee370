import { extensionOf, safeFileName } from '@betimes/shared/fileNames';
import { Refusal } from '@betimes/shared/refusal';
import type { Services } from '../../store/services';
import { absolutePath } from '../storage/paths';
import { withScratchFolder } from '../storage/scratch';
import { requireAttachment } from './changes';

/** The recipient sees the name on disk, so the share sheet gets a copy under the owner's name for it. */
export async function shareAttachment(services: Services, id: string): Promise<void> {
  const { files, sharing } = services.device;
  const { fileName, localPath } = await requireAttachment(services, id);
  const path = absolutePath(files, localPath);
  if (!(await files.stat(path)))
    throw new Refusal('File not found', 'It is no longer on this iPhone.');
  await withScratchFolder(services, async (folder) => {
    const copy = `${folder}/${safeFileName(fileName, extensionOf(localPath))}`;
    await files.copy(path, copy);
    await sharing.share(copy);
  });
}

import { Refusal } from '@betimes/shared/refusal';
import type { Attachment } from '@betimes/shared/schemas/attachment';
import { dropAttachment, putAttachment, readAttachment } from '../../db/attachments';
import type { Services } from '../../store/services';
import { absolutePath, discard } from '../storage/paths';

export async function requireAttachment({ db }: Services, id: string): Promise<Attachment> {
  const attachment = await readAttachment(db, id);
  if (!attachment) throw new Refusal('This file has been deleted.');
  return attachment;
}

/** Only the name that the owner sees changes. The file stays where it is. */
export const renameAttachment = (services: Services, id: string, typed: string): Promise<void> =>
  services.change(async () => {
    const { attachmentFieldsSchema } = await import('@betimes/shared/schemas/attachment');
    const { data: fileName, error } = attachmentFieldsSchema.shape.fileName.safeParse(typed);
    if (error) throw new Refusal(error.issues.map(({ message }) => message).join(' '));
    const attachment = await requireAttachment(services, id);
    await services.db.commit([putAttachment({ ...attachment, fileName })]);
  });

export const deleteAttachment = (services: Services, id: string): Promise<void> =>
  services.change(async () => {
    const { files } = services.device;
    const attachment = await readAttachment(services.db, id);
    if (!attachment) return;
    await services.db.commit([dropAttachment(id)]);
    await discard(files, [absolutePath(files, attachment.localPath)]);
  });

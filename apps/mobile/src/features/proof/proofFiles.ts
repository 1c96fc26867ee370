import { kindOf, type FileKind } from '@betimes/shared/fileTypes';
import type { Attachment } from '@betimes/shared/schemas/attachment';
import { useCallback } from 'react';
import { readAttachments } from '../../db/attachments';
import type { Device } from '../../device/device';
import { useServices, type Services } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { absolutePath } from '../storage/paths';

/** An attachment, with what the disk says of it now. */
export interface ProofFile extends Attachment {
  path: string;
  kind: FileKind | 'missing';
  imageUri: string | null;
}

async function locate({ files, images }: Device, attachment: Attachment): Promise<ProofFile> {
  const path = absolutePath(files, attachment.localPath);
  const file = { ...attachment, path, kind: kindOf(attachment.mimeType), imageUri: null };
  try {
    if (!(await files.stat(path))) return { ...file, kind: 'missing' };
    return file.kind === 'image' ? { ...file, imageUri: await images.uri(path) } : file;
  } catch {
    // A failed look doesn't show that the file is gone, so the owner isn't invited to remove it.
    return file;
  }
}

export async function readProofFiles({ db, device }: Services, itemId: string) {
  const attachments = await readAttachments(db, itemId);
  return Promise.all(attachments.map((attachment) => locate(device, attachment)));
}

export function useProofFiles(itemId: string): ProofFile[] | undefined {
  const services = useServices();
  return useQuery(useCallback(() => readProofFiles(services, itemId), [services, itemId]));
}

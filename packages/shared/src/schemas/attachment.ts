import { z } from 'zod';
import { LIMITS } from '../limits';
import { instant, ownerText } from './fields';

export const attachmentFieldsSchema = z.object({
  /** The name that the owner sees. It never becomes part of a stored path. */
  fileName: ownerText('the name', LIMITS.fileName).min(1, 'Enter a name.'),
  mimeType: z
    .string()
    .max(255)
    .regex(/^[\w.+-]+\/[\w.+-]+$/),
  sizeBytes: z.int().min(0).max(LIMITS.fileBytes, 'A file can be at most 25 MB.'),
  source: z.enum(['photo', 'scan', 'file']),
  addedAt: instant,
});

export type AttachmentFields = z.output<typeof attachmentFieldsSchema>;

export interface Attachment extends AttachmentFields {
  id: string;
  itemId: string;
  /** Relative to the documents folder, which moves when the app is updated. */
  localPath: string;
}

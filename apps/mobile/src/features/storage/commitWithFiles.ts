import { extensionOf } from '@betimes/shared/fileNames';
import type { Attachment } from '@betimes/shared/schemas/attachment';
import { putAttachment } from '../../db/attachments';
import { newId } from '../../db/sql';
import type { Statement } from '../../device/database';
import type { OnProgress } from '../../device/files';
import type { Services } from '../../store/services';
import { absolutePath, discard, findOrphanedPaths, PROOF_FOLDER } from './paths';

export interface IncomingFile {
  /** Where the file is now. The stored one gets a new name with this one's extension. */
  path: string;
  transfer: 'move' | 'copy';
  attachment: Omit<Attachment, 'localPath'>;
}

/**
 * Stores files and commits their rows with `statements`, wholly or not at all. Files go first, so
 * no row ever names a file that isn't there. Call it within `services.change`.
 */
export async function commitWithFiles(
  { db, device: { files } }: Services,
  statements: Statement[],
  incoming: IncomingFile[],
  onProgress?: OnProgress,
): Promise<void> {
  const rows: Statement[] = [];
  const storedPaths: string[] = [];
  try {
    if (incoming.length > 0) await files.makeFolder(absolutePath(files, PROOF_FOLDER));
    for (const { path, transfer, attachment } of incoming) {
      const extension = extensionOf(path);
      const localPath = `${PROOF_FOLDER}/${newId()}${extension && `.${extension}`}`;
      storedPaths.push(localPath);
      await files[transfer](path, absolutePath(files, localPath));
      rows.push(putAttachment({ ...attachment, localPath }));
      onProgress?.(rows.length / incoming.length);
    }
    await db.commit(statements.concat(rows));
  } catch (error) {
    // If the database can't be read, the rows may have been committed, so the files stay.
    const orphanedPaths = await findOrphanedPaths(db, files, storedPaths).catch(() => []);
    await discard(files, orphanedPaths);
    throw error;
  }
}

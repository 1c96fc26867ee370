import { unclaimedPaths } from '../../db/attachments';
import type { Database } from '../../device/database';
import type { Files } from '../../device/files';

/** Proof files live in this folder of the documents folder. */
export const PROOF_FOLDER = 'proof';

export const absolutePath = (files: Files, localPath: string): string =>
  `${files.documents}/${localPath}`;

/** Returns the `localPath` of every file in the proof directory. */
export async function listProofPaths(files: Files): Promise<string[]> {
  const entries = await files.list(absolutePath(files, PROOF_FOLDER));
  return entries.map(({ name }) => `${PROOF_FOLDER}/${name}`);
}

/** Returns the absolute path of each of `localPaths` that no attachment row refers to. */
export async function findOrphanedPaths(
  db: Database,
  files: Files,
  localPaths: string[],
): Promise<string[]> {
  const orphanedPaths = await unclaimedPaths(db, localPaths);
  return orphanedPaths.map((localPath) => absolutePath(files, localPath));
}

/** Holds one folder of working files for each launch. */
export const workRoot = (files: Files): string => `${files.caches}/work`;

/** Removes what is no longer needed. A failure isn't the owner's concern: the next launch sweeps. */
export async function discard(files: Files, paths: string[]): Promise<void> {
  for (const path of paths) await files.remove(path).catch(() => undefined);
}

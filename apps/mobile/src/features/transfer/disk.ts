import { MEGABYTE } from '@betimes/shared/limits';
import { Refusal } from '@betimes/shared/refusal';
import type { Files } from '../../device/files';
import type { Services } from '../../store/services';
import { absolutePath, PROOF_FOLDER } from '../storage/paths';

/** Left free, so that the database can still write. */
const RESERVE = 5 * MEGABYTE;

export const outOfSpace = (amount = 'some') =>
  new Refusal('Not enough space on this iPhone', `Free ${amount} and try again.`);

export async function requireSpace({ device, live }: Services, bytes: number): Promise<void> {
  const short = bytes + RESERVE - (await device.files.freeBytes());
  if (short > 0)
    throw outOfSpace(live.getState().format.bytes(Math.ceil(short / MEGABYTE) * MEGABYTE));
}

/** The real size of each stored file, by its `localPath`. */
export async function sizesOnDisk(files: Files): Promise<Map<string, number>> {
  const stored = await files.list(absolutePath(files, PROOF_FOLDER));
  return new Map(stored.map(({ name, size }) => [`${PROOF_FOLDER}/${name}`, size]));
}

/** Returns the total size of the files at any depth under `directory`. */
export async function measureDirectoryBytes(files: Files, directory: string): Promise<number> {
  let totalBytes = 0;
  for (const { name, size, isFile } of await files.list(directory))
    totalBytes += isFile ? size : await measureDirectoryBytes(files, `${directory}/${name}`);
  return totalBytes;
}

import { newId } from '../../db/sql';
import type { Services } from '../../store/services';
import { discard } from './paths';

/** Lends a new, empty folder to `work`, and removes it afterwards whatever happens. */
export async function withScratchFolder<Result>(
  { device: { files }, workFolder }: Services,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = `${workFolder}/${newId()}`;
  try {
    await files.makeFolder(folder);
    return await work(folder);
  } finally {
    await discard(files, [folder]);
  }
}

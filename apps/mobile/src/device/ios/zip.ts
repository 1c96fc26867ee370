import type * as ZipArchive from 'react-native-zip-archive';
import type { OnProgress, Zip } from '../files';
import { createTurns } from '../turns';

export type ZipLibrary = Pick<typeof ZipArchive, 'zip' | 'unzip' | 'listContents' | 'subscribe'>;

export function createZip(library: ZipLibrary): Zip {
  // Progress events don't say which job they belong to, so jobs take turns.
  const inTurn = createTurns();

  const run = (job: () => Promise<unknown>, onProgress?: OnProgress) =>
    inTurn(async () => {
      const subscription = library.subscribe(({ progress }) => onProgress?.(progress));
      try {
        await job();
      } finally {
        subscription.remove();
      }
    });

  return {
    pack: (folder, target, onProgress) => run(() => library.zip(folder, target), onProgress),
    list: (archive) => library.listContents(archive),
    unpack(archivePath, outputDirectory, entries, onProgress, signal) {
      const options = signal ? { entries, signal } : { entries };
      return run(() => library.unzip(archivePath, outputDirectory, options), onProgress);
    },
  };
}

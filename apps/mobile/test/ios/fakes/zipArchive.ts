import type { UnzipOptions, ZipProgressEvent } from 'react-native-zip-archive';
import type { ZipLibrary } from '../../../src/device/ios/zip';
import { nodeZip } from '../../support/nodeZip';
import type { Container } from './container';
import { failingAs, rejection } from './rejection';

/** react-native-zip-archive, on real archives. Every subscriber hears every job's progress. */
export function fakeZipArchive({ temporary }: Container): ZipLibrary {
  const subscribers = new Set<(event: ZipProgressEvent) => void>();
  const report = (progress: number) =>
    subscribers.forEach((tell) => tell({ progress, filePath: '' }));
  const listContents = (archive: string) =>
    failingAs('ERR_FILE_NOT_FOUND', () => nodeZip.list(archive));

  return {
    listContents,
    async zip(folder: string | string[], target: string) {
      await failingAs('ERR_ZIP', () => nodeZip.pack(String(folder), target, report));
      return target;
    },
    async unzip(
      archivePath: string,
      outputDirectory: string,
      options: UnzipOptions | string | string[] = {},
    ) {
      const allNames = (await listContents(archivePath)).map(({ path }) => path);
      const { entries = allNames, signal } = options as UnzipOptions;
      if (entries.length === 0) throw rejection('ERR_INVALID_ARGS');
      if (outputDirectory.startsWith(temporary)) throw rejection('ERR_UNSAFE_PATH');
      await nodeZip.unpack(archivePath, outputDirectory, entries, report, signal).catch((error) => {
        throw rejection(signal?.aborted ? 'ERR_CANCELLED' : 'ERR_UNZIP', String(error));
      });
      return outputDirectory;
    },
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return { remove: () => void subscribers.delete(subscriber) };
    },
  };
}

import type BlobUtil from 'react-native-blob-util';
import type * as Fs from 'react-native-fs';
import { DeviceError } from '../errors';
import type { Files } from '../files';
import { canonicalPath } from './fileUrl';

export type FsLibrary = Pick<
  typeof Fs,
  | 'DocumentDirectoryPath'
  | 'CachesDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'exists'
  | 'stat'
  | 'readDir'
  | 'mkdir'
  | 'copyFile'
  | 'moveFile'
  | 'unlink'
  | 'writeFile'
  | 'appendFile'
  | 'getFSInfo'
>;

/** blob-util converts text natively. react-native-fs does it in JavaScript, far too slowly. */
export type TextLibrary = Pick<typeof BlobUtil.fs, 'readFile' | 'appendFile'>;

const BOM = '\uFEFF';

export function createFiles(fs: FsLibrary, loadTextLibrary: () => Promise<TextLibrary>): Files {
  async function appendText(path: string, text: string): Promise<void> {
    if (text.startsWith(BOM)) {
      // React Native drops a leading BOM from a string on its way to native code.
      await fs.appendFile(path, BOM, 'utf8');
      return appendText(path, text.slice(BOM.length));
    }
    await (await loadTextLibrary()).appendFile(path, text, 'utf8');
  }

  return {
    documents: canonicalPath(fs.DocumentDirectoryPath),
    caches: canonicalPath(fs.CachesDirectoryPath),
    temporary: canonicalPath(fs.TemporaryDirectoryPath),
    async stat(path) {
      if (!(await fs.exists(path))) return null;
      const info = await fs.stat(path);
      return { size: info.size, isFile: info.isFile() };
    },
    async list(folder) {
      if (!(await fs.exists(folder))) return [];
      const entries = await fs.readDir(folder);
      return entries.map(({ name, size, isFile }) => ({ name, size, isFile: isFile() }));
    },
    makeFolder: (path) => fs.mkdir(path),
    copy: (from, to) => fs.copyFile(from, to),
    move: (from, to) => fs.moveFile(from, to),
    async remove(path) {
      if (await fs.exists(path)) await fs.unlink(path);
    },
    async readText(path) {
      // Bytes that aren't UTF-8 resolve as nothing.
      const text: unknown = await (await loadTextLibrary()).readFile(path, 'utf8');
      if (typeof text !== 'string') throw new DeviceError('not-utf8');
      return text;
    },
    async writeText(path, text) {
      await fs.writeFile(path, '', 'utf8');
      await appendText(path, text);
    },
    appendText,
    freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  };
}

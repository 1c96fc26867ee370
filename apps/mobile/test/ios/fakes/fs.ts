import { isUtf8 } from 'node:buffer';
import { constants, existsSync } from 'node:fs';
import * as disk from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ReadDirItem, StatResult } from 'react-native-fs';
import type { FsLibrary, TextLibrary } from '../../../src/device/ios/files';
import type { Container } from './container';
import { failingAs } from './rejection';

const COCOA = 'ENSCOCOAERRORDOMAIN4';

async function describe(path: string) {
  const stats = await disk.stat(path);
  return { path, size: stats.size, isFile: () => stats.isFile() };
}

/** react-native-fs, on real files. Nothing is overwritten by a copy or a move. */
export const fakeFs = (container: Container): FsLibrary => ({
  DocumentDirectoryPath: container.documents,
  CachesDirectoryPath: container.caches,
  TemporaryDirectoryPath: `${container.temporary}/`,
  exists: async (path) => existsSync(path),
  stat: (path) => failingAs(COCOA, async () => (await describe(path)) as StatResult),
  readDir: (folder) =>
    failingAs(COCOA, async () => {
      const entry = async (name: string) =>
        ({ name, ...(await describe(join(folder, name))) }) as ReadDirItem;
      return Promise.all((await disk.readdir(folder)).map(entry));
    }),
  mkdir: (path) => failingAs(COCOA, async () => void (await disk.mkdir(path, { recursive: true }))),
  copyFile: (from, to) => failingAs(COCOA, () => disk.copyFile(from, to, constants.COPYFILE_EXCL)),
  moveFile: (from, to) =>
    failingAs(COCOA, async () => {
      if (existsSync(to)) throw new Error('An item with the same name already exists.');
      await disk.rename(from, to);
    }),
  unlink: (path) => failingAs('ENOENT', () => disk.rm(path, { recursive: true })),
  writeFile: (path, text) => failingAs('ENOENT', () => disk.writeFile(path, text)),
  appendFile: (path, text) => failingAs('ENOENT', () => disk.appendFile(path, text)),
  getFSInfo: async () => ({ totalSpace: 128e9, freeSpace: 7e9 }),
});

/** The text calls of react-native-blob-util, which passes strings to native code as they are. */
export const fakeBlobUtil: TextLibrary = {
  async readFile(path) {
    const bytes = await failingAs('ENOENT', () => disk.readFile(path));
    return isUtf8(bytes) ? bytes.toString().replace(/^\uFEFF/, '') : undefined;
  },
  async appendFile(path, text) {
    const arrived = String(text).replace(/^\uFEFF/, '');
    await disk.mkdir(dirname(path), { recursive: true });
    await disk.appendFile(path, arrived);
    return arrived.length;
  },
};

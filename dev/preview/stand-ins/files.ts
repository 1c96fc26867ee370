import { DeviceError } from '@betimes/mobile/src/device/errors';
import type { FileInfo, Files } from '@betimes/mobile/src/device/files';
import { entryAt, fileAt, folderAt, nameOf, parentOf, readFile, ROOTS, writeFile } from './opfs';

const utf8 = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

const infoOf = async (
  entry: FileSystemFileHandle | FileSystemDirectoryHandle,
): Promise<FileInfo> =>
  entry.kind === 'file'
    ? { size: (await entry.getFile()).size, isFile: true }
    : { size: 0, isFile: false };

/** Browsers can neither copy nor move a folder, so its files are carried over one by one. */
async function carry(
  from: string,
  to: string,
  carryFile: (file: FileSystemFileHandle, to: string) => Promise<void>,
): Promise<void> {
  const [source, taken] = await Promise.all([entryAt(from), entryAt(to), folderAt(parentOf(to))]);
  if (!source) throw new Error(`${from} doesn't exist.`);
  if (taken) throw new Error(`${to} already exists.`);
  if (source.kind === 'file') return carryFile(source, to);
  const names = await Array.fromAsync(source.keys());
  await files.makeFolder(to);
  for (const name of names) await carry(`${from}/${name}`, `${to}/${name}`, carryFile);
}

export const files: Files = {
  ...ROOTS,
  async stat(path) {
    const entry = await entryAt(path);
    return entry && infoOf(entry);
  },
  async list(path) {
    const directory = await entryAt(path);
    if (directory?.kind !== 'directory') return [];
    // Chromium also lists a swap file for each file that is open for writing.
    const entries = (await Array.fromAsync(directory.values())).filter(
      ({ name }) => !name.endsWith('.crswap'),
    );
    return Promise.all(
      entries.map(async (entry) => ({ name: entry.name, ...(await infoOf(entry)) })),
    );
  },
  async makeFolder(path) {
    await folderAt(path, { create: true });
  },
  copy: (from, to) => carry(from, to, async (file, path) => writeFile(path, await file.getFile())),
  async move(from, to) {
    await carry(from, to, async (file, path) =>
      file.move(await folderAt(parentOf(path)), nameOf(path)),
    );
    await files.remove(from);
  },
  async remove(path) {
    if (!(await entryAt(path))) return;
    await (await folderAt(parentOf(path))).removeEntry(nameOf(path), { recursive: true });
  },
  async readText(path) {
    const bytes = await (await readFile(path)).arrayBuffer();
    try {
      return utf8.decode(bytes);
    } catch (error) {
      throw new DeviceError('not-utf8', error);
    }
  },
  writeText: writeFile,
  async appendText(path, text) {
    const file = await fileAt(path, { create: true });
    const stream = await file.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: (await file.getFile()).size, data: text });
    await stream.close();
  },
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

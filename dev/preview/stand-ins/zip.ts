import type { OnProgress, Zip } from '@betimes/mobile/src/device/files';
import { BlobReader, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { files } from './files';
import { filesBeneath, folderAt, openForWriting, parentOf, readFile } from './opfs';

/** Photos and PDFs are compressed already, so only text is worth the time. */
const COMPRESSIBLE = /\.(jsonl?|ndjson|csv|txt)$/i;

/** Odd names are listed as they are, since refusing them is the app's job. */
const entriesOf = async (archive: string) =>
  new ZipReader(new BlobReader(await readFile(archive)), {
    filenameValidation: 'tolerant',
  }).getEntries();

/** Works through the parts in turn, and reports the share of all their bytes that is done. */
async function withProgress<Part>(
  parts: Part[],
  sizeOf: (part: Part) => number,
  onProgress: OnProgress | undefined,
  work: (part: Part, onprogress: (bytes: number) => undefined) => Promise<unknown>,
): Promise<void> {
  const total = parts.reduce((sum, part) => sum + sizeOf(part), 0) || 1;
  let done = 0;
  for (const part of parts) {
    await work(part, (bytes) => void onProgress?.(Math.min((done + bytes) / total, 1)));
    done += sizeOf(part);
  }
  onProgress?.(1);
}

export const zip: Zip = {
  async pack(folder, target, onProgress) {
    const contents = await Array.fromAsync(
      filesBeneath(await folderAt(folder)),
      async ({ path, handle }) => ({ path, file: await handle.getFile() }),
    );
    const writer = new ZipWriter(await openForWriting(target));
    await withProgress(
      contents,
      ({ file }) => file.size,
      onProgress,
      ({ path, file }, onprogress) =>
        writer.add(path, new BlobReader(file), {
          level: COMPRESSIBLE.test(path) ? 6 : 0,
          onprogress,
        }),
    );
    await writer.close();
  },

  async list(archive) {
    return (await entriesOf(archive)).map((entry) => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      compressedSize: entry.compressedSize,
      isDirectory: entry.directory,
      isEncrypted: entry.encrypted,
    }));
  },

  async unpack(archive, folder, names, onProgress) {
    if (!folder.startsWith(`${files.caches}/`)) throw new Error(`${folder} is not in the caches.`);
    const exact = new Set(names);
    const folders = names.map((name) => name.replace(/\/?$/, '/'));
    const wanted = (await entriesOf(archive)).filter(
      ({ filename }) => exact.has(filename) || folders.some((name) => filename.startsWith(name)),
    );
    await files.makeFolder(folder);
    await withProgress(
      wanted,
      (entry) => entry.uncompressedSize,
      onProgress,
      async (entry, onprogress) => {
        // The browser refuses ".." as a name, so no entry can land outside the folder.
        const path = `${folder}/${entry.filename}`;
        if (entry.directory) return files.makeFolder(path);
        await files.makeFolder(parentOf(path));
        await entry.getData(await openForWriting(path), { checkCrc32: true, onprogress });
      },
    );
  },
};

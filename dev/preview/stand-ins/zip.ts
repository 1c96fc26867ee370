import type { OnProgress, Zip } from '@betimes/mobile/src/device/files';
import { BlobReader, configure, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { files } from './files';
import { filesBeneath, folderAt, openForWriting, parentOf, readFile } from './opfs';

/** Photos and PDFs are compressed already, so only text is worth the time. */
const COMPRESSIBLE = /\.(jsonl?|ndjson|csv|txt)$/i;
const ENTRIES_AT_ONCE = 4;

// Each write to disk is costly, so chunks are large. Workers would only add a copy of each.
configure({ chunkSize: 2 ** 22, useWebWorkers: false });

/** Odd names are listed as they are, since refusing them is the app's job. */
const entriesOf = async (archive: string) =>
  new ZipReader(new BlobReader(await readFile(archive)), {
    filenameValidation: 'tolerant',
  }).getEntries();

/** Returns a maker of listeners, one an entry, which together report the share of all bytes done. */
function progressOver(sizes: number[], onProgress?: OnProgress) {
  const total = sizes.reduce((sum, size) => sum + size, 0) || 1;
  let done = 0;
  return () => {
    let counted = 0;
    return (bytes: number) => {
      done += bytes - counted;
      counted = bytes;
      onProgress?.(Math.min(done / total, 1));
    };
  };
}

/** All work ends before a failure is reported, so that the app can remove what was written. */
async function severalAtOnce<Entry>(entries: Entry[], work: (entry: Entry) => Promise<unknown>) {
  const queue = entries.values();
  const failures: unknown[] = [];
  const lanes = Array.from({ length: ENTRIES_AT_ONCE }, async () => {
    for (const entry of queue) {
      if (failures.length === 0) await work(entry).catch((error) => failures.push(error));
    }
  });
  await Promise.all(lanes);
  if (failures.length > 0) throw failures[0];
}

export const zip: Zip = {
  async pack(folder, target, onProgress) {
    const contents = await Array.fromAsync(
      filesBeneath(await folderAt(folder)),
      async ({ path, handle }) => ({ path, file: await handle.getFile() }),
    );
    const writer = new ZipWriter(await openForWriting(target));
    const listener = progressOver(
      contents.map(({ file }) => file.size),
      onProgress,
    );
    try {
      for (const { path, file } of contents) {
        const level = COMPRESSIBLE.test(path) ? 6 : 0;
        await writer.add(path, new BlobReader(file), { level, onprogress: listener() });
      }
    } finally {
      // A file that is open for writing can't be removed.
      await writer.close();
    }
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

  async unpack(archivePath, outputDirectory, entryNames, onProgress, signal) {
    if (!outputDirectory.startsWith(`${files.caches}/`))
      throw new Error(`outputDirectory ${outputDirectory} is not under ${files.caches}.`);
    const isSelected = (path: string) =>
      entryNames.some((name) => path === name || path.startsWith(`${name}/`));
    const entries = (await entriesOf(archivePath)).filter(
      ({ filename, symlink }) => !symlink && isSelected(filename),
    );
    await files.makeFolder(outputDirectory);
    const createListener = progressOver(
      entries.map((entry) => entry.compressedSize),
      onProgress,
    );
    await severalAtOnce(entries, async (entry) => {
      // The browser rejects ".." as a name, so no entry can escape `outputDirectory`.
      const outputPath = `${outputDirectory}/${entry.filename}`;
      if (entry.directory) return files.makeFolder(outputPath);
      await files.makeFolder(parentOf(outputPath));
      await entry.getData(await openForWriting(outputPath), {
        checkCrc32: true,
        onprogress: createListener(),
        ...(signal && { signal }),
      });
    });
  },
};

import fs from 'node:fs';
import path from 'node:path';
import { Readable, Writable } from 'node:stream';
import { BlobReader, configure, ZipReader, ZipWriter } from '@zip.js/zip.js';
import type { Zip } from '../../src/device/files';
import { filesUnder } from './nodeFiles';

configure({ useWebWorkers: false });

// Like the phone's library, this lists any name and leaves judging it to the caller.
const entriesOf = async (archive: string) =>
  new ZipReader(new BlobReader(await fs.openAsBlob(archive)), {
    filenameValidation: 'tolerant',
  }).getEntries();

/** Real archives, streamed from disk to disk. */
export const nodeZip: Zip = {
  async pack(folder, target, onProgress) {
    const names = filesUnder(folder);
    const writer = new ZipWriter(Writable.toWeb(fs.createWriteStream(target)));
    for (const [index, name] of names.entries()) {
      await writer.add(
        name,
        Readable.toWeb(fs.createReadStream(`${folder}/${name}`)) as ReadableStream,
      );
      onProgress?.((index + 1) / names.length);
    }
    await writer.close();
  },

  list: async (archive) =>
    (await entriesOf(archive)).map((entry) => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      compressedSize: entry.compressedSize,
      isDirectory: entry.directory,
      isEncrypted: entry.encrypted,
    })),

  async unpack(archive, folder, names, onProgress) {
    const wanted = new Set(names.map((name) => name.replace(/\/$/, '')));
    const isWanted = (name: string): boolean =>
      wanted.has(name) || (name.includes('/') && isWanted(name.slice(0, name.lastIndexOf('/'))));
    const entries = (await entriesOf(archive)).filter(({ filename }) => isWanted(filename));
    if (entries.length === 0) throw new Error('No entry matched.');

    for (const [index, entry] of entries.entries()) {
      if (entry.directory) continue;
      const target = path.join(folder, entry.filename);
      if (!target.startsWith(`${folder}/`)) throw new Error(`Unsafe path: ${entry.filename}`);
      fs.mkdirSync(path.dirname(target), { recursive: true });
      const output = fs.createWriteStream('', { fd: fs.openSync(target, 'w') });
      await entry.getData(Writable.toWeb(output), { checkSignature: true });
      onProgress?.((index + 1) / entries.length);
    }
  },
};

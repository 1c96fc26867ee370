import fs from 'node:fs';
import path from 'node:path';
import { Readable, Writable } from 'node:stream';
import zlib from 'node:zlib';
import { BlobReader, configure, ZipReader, ZipWriter, type Entry } from '@zip.js/zip.js';
import type { Zip } from '../../src/device/files';
import { filesUnder } from './nodeFiles';

const LOCAL_HEADER_BYTES = 30;
const METHOD_STORE = 0;
const METHOD_DEFLATE = 8;

configure({ useWebWorkers: false });

/** Lists every entry name, unsafe ones included: validating names is the caller's job. */
const readEntries = async (archivePath: string) =>
  new ZipReader(new BlobReader(await fs.openAsBlob(archivePath)), {
    filenameValidation: 'tolerant',
  }).getEntries();

async function readDataOffset(archivePath: string, entry: Entry): Promise<number> {
  const archive = await fs.openAsBlob(archivePath);
  const headerEnd = entry.offset + LOCAL_HEADER_BYTES;
  const header = Buffer.from(await archive.slice(entry.offset, headerEnd).arrayBuffer());
  const nameLength = header.readUInt16LE(26);
  const extraFieldLength = header.readUInt16LE(28);
  return headerEnd + nameLength + extraFieldLength;
}

/** Like minizip, inflates to the end of the deflate stream, whatever sizes `entry` declares. */
async function* readEntryChunks(archivePath: string, entry: Entry): AsyncGenerator<Buffer> {
  if (entry.compressedSize === 0) return;
  const start = await readDataOffset(archivePath, entry);
  if (entry.compressionMethod === METHOD_STORE) {
    yield* fs.createReadStream(archivePath, { start, end: start + entry.compressedSize - 1 });
  } else if (entry.compressionMethod === METHOD_DEFLATE) {
    const input = fs.createReadStream(archivePath, { start });
    try {
      yield* input.pipe(zlib.createInflateRaw());
    } finally {
      input.destroy();
    }
  } else {
    throw new Error(`Unsupported compression method ${entry.compressionMethod}.`);
  }
}

/** The native library reports an invalid path and a full disk with the same message. */
function openOutputFile(outputPath: string): number {
  try {
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    return fs.openSync(outputPath, 'w');
  } catch (cause) {
    throw new Error('failed to write extracted file', { cause });
  }
}

async function extractEntry(
  archivePath: string,
  entry: Entry,
  outputPath: string,
  signal?: AbortSignal,
) {
  const descriptor = openOutputFile(outputPath);
  let crc = 0;
  try {
    for await (const chunk of readEntryChunks(archivePath, entry)) {
      signal?.throwIfAborted();
      fs.writeSync(descriptor, chunk);
      crc = zlib.crc32(chunk, crc);
    }
  } finally {
    fs.closeSync(descriptor);
  }
  if (crc !== entry.crc32) throw new Error(`CRC mismatch in ${entry.filename}.`);
}

const isSkipped = (entry: Entry) => entry.symlink || entry.filename.startsWith('__MACOSX/');

const isSelected = ({ filename }: Entry, entryNames: string[]) =>
  entryNames.some((name) => filename === name || filename.startsWith(`${name}/`));

/** Real archives, streamed from disk to disk, with react-native-zip-archive's behavior on iOS. */
export const nodeZip: Zip = {
  async pack(inputDirectory, archivePath, onProgress) {
    const names = filesUnder(inputDirectory);
    const writer = new ZipWriter(Writable.toWeb(fs.createWriteStream(archivePath)));
    for (const [index, name] of names.entries()) {
      const input = Readable.toWeb(fs.createReadStream(`${inputDirectory}/${name}`));
      // Deflating large attachments would only slow the tests down.
      await writer.add(name, input as ReadableStream, { level: name.endsWith('.json') ? 6 : 0 });
      onProgress?.((index + 1) / names.length);
    }
    await writer.close();
  },

  list: async (archivePath) =>
    (await readEntries(archivePath)).map((entry) => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      compressedSize: entry.compressedSize,
      isDirectory: entry.directory,
      isEncrypted: entry.encrypted,
    })),

  async unpack(archivePath, outputDirectory, entryNames, onProgress, signal) {
    const entries = (await readEntries(archivePath)).filter(
      (entry) => !isSkipped(entry) && isSelected(entry, entryNames),
    );
    if (entries.length === 0) throw new Error(`No entry matches ${entryNames.join(', ')}.`);

    for (const [index, entry] of entries.entries()) {
      if (entry.directory) continue;
      const outputPath = path.join(outputDirectory, entry.filename);
      if (!outputPath.startsWith(`${outputDirectory}/`))
        throw new Error(`Unsafe path: ${entry.filename}`);
      await extractEntry(archivePath, entry, outputPath, signal);
      onProgress?.((index + 1) / entries.length);
    }
  },
};

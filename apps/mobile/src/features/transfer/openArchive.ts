import {
  BACKUP_NAME,
  MANIFESTS,
  createArchiveRefusal,
  type ArchiveKind,
} from '@betimes/shared/archive/format';
import { checkListing, totalSize, type Entry, type Listing } from '@betimes/shared/archive/listing';
import { defaultFields } from '@betimes/shared/item/defaults';
import { MEGABYTE } from '@betimes/shared/limits';
import { readSettings } from '../../db/settings';
import { isFault, isFileSpaceError } from '../../device/errors';
import type { OnProgress } from '../../device/files';
import type { Services } from '../../store/services';
import { outOfSpace, requireSpace } from './disk';
import { startSizeMonitor } from './sizeMonitor';

/** The native library compares each entry with each name, so above this count it gets directories. */
const MAX_ENTRY_NAMES = 20;

/** The native library's message both for a full disk and for an entry name that iOS rejects. */
const WRITE_ERROR = /failed to write/i;
/** Below this much free space, a `WRITE_ERROR` is attributed to the disk. */
const LOW_SPACE_BYTES = 500 * MEGABYTE;

export type OpenArchive = Awaited<ReturnType<typeof openArchive>>;

/** Returns the names that select `requested`, and the declared size of the entries that they name. */
function selectEntries(allEntries: Entry[], { kind, manifest }: Listing, requested: Entry[]) {
  if (requested.length <= MAX_ENTRY_NAMES)
    return { entryNames: requested.map(({ path }) => path), declaredBytes: totalSize(requested) };

  const rootLength = manifest.path.length - MANIFESTS[kind].length;
  const getTopDirectory = ({ path }: Entry) => path.slice(0, `${path}/`.indexOf('/', rootLength));
  const directories = new Set(requested.map(getTopDirectory));
  const selected = allEntries.filter((entry) => directories.has(getTopDirectory(entry)));
  return { entryNames: Array.from(directories), declaredBytes: totalSize(selected) };
}

/** Throws the refusal for a failed extraction: either the disk is full or the archive is invalid. */
async function throwUnpackRefusal(services: Services, kind: ArchiveKind, error: unknown) {
  const isSpaceLow = (await services.device.files.freeBytes()) < LOW_SPACE_BYTES;
  if (isFileSpaceError(error) || (WRITE_ERROR.test(String(error)) && isSpaceLow))
    throw outOfSpace();
  // The library ignores the result of fclose, so a full disk can also truncate a file silently.
  await requireSpace(services, 0);
  throw createArchiveRefusal(kind);
}

/**
 * Validates the listing of the zip at `archivePath` and reads its manifest. `unpackEntries`
 * extracts other entries into `outputDirectory`, which must be empty at first.
 */
export async function openArchive(
  services: Services,
  archivePath: string,
  outputDirectory: string,
) {
  const { db, device } = services;
  const { files, zip } = device;
  const likelyKind = archivePath.includes(`/${BACKUP_NAME}`) ? 'backup' : 'bundle';
  const allEntries = await zip.list(archivePath).catch(() => {
    throw createArchiveRefusal(likelyKind);
  });
  const listing = checkListing(allEntries, likelyKind);
  const { kind, manifest } = listing;
  let maxOutputBytes = 0;

  const getOutputPath = (entry: Entry) => `${outputDirectory}/${entry.path}`;

  /** A declared size can be false, and a symlink is listed but never extracted. */
  async function verifySize(entry: Entry): Promise<void> {
    const info = await files.stat(getOutputPath(entry));
    if (!info?.isFile || info.size !== entry.size)
      throw new Error(`Expected a file of ${entry.size} bytes, found ${JSON.stringify(info)}.`);
  }

  async function unpackEntries(entries: Entry[], onProgress?: OnProgress): Promise<void> {
    if (entries.length === 0) return;
    const { entryNames, declaredBytes } = selectEntries(allEntries, listing, entries);
    await requireSpace(services, declaredBytes);
    maxOutputBytes += declaredBytes;
    const monitor = startSizeMonitor(files, outputDirectory, {
      maxBytes: maxOutputBytes,
      fileCount: entries.length,
    });
    try {
      await zip
        .unpack(archivePath, outputDirectory, entryNames, onProgress, monitor.signal)
        .finally(monitor.stop);
      for (const entry of entries) await verifySize(entry);
    } catch (error) {
      await throwUnpackRefusal(services, kind, error);
    }
  }

  /** Reads an entry that `unpackEntries` has extracted. */
  const readText = (entry: Entry): Promise<string> =>
    files.readText(getOutputPath(entry)).catch((error: unknown) => {
      throw isFault(error, 'not-utf8') ? createArchiveRefusal(kind) : error;
    });

  await unpackEntries([manifest]);
  return {
    listing,
    manifestText: await readText(manifest),
    /** Values for the fields that the archive's items omit. */
    defaults: defaultFields(await readSettings(db), device.region().currency),
    unpackEntries,
    getOutputPath,
    readText,
  };
}

import { LARGEST_TEXT } from '@betimes/shared/archive/backup';
import { BACKUP_NAME, MANIFESTS, unreadable } from '@betimes/shared/archive/format';
import { checkListing, totalSize, type Entry } from '@betimes/shared/archive/listing';
import { defaultFields } from '@betimes/shared/item/defaults';
import { readSettings } from '../../db/settings';
import { isFault } from '../../device/errors';
import type { OnProgress } from '../../device/files';
import type { Services } from '../../store/services';
import { outOfSpace, requireSpace } from './disk';

/** The phone's library compares each entry with each name, so past this many it is given folders. */
const MOST_NAMES = 20;

/** The zip libraries' words for a failure of the disk, which says nothing against the archive. */
const WRITE_FAILED = /failed to write|(no|enough|out of) space|quota/i;

export type OpenArchive = Awaited<ReturnType<typeof openArchive>>;

/** Checks a zip's listing and reads its manifest. The rest is unpacked into `folder` on request. */
export async function openArchive(services: Services, path: string, folder: string) {
  const { db, device } = services;
  const { files, zip } = device;
  const likelyKind = path.includes(`/${BACKUP_NAME}`) ? 'backup' : 'bundle';
  const entries = await zip.list(path).catch(() => Promise.reject(unreadable(likelyKind)));
  const listing = checkListing(entries, likelyKind);
  const { kind, manifest } = listing;

  const pathOf = (entry: Entry) => `${folder}/${entry.path}`;

  /** The names that select these entries, and the bytes that those names will unpack. */
  function selectionFor(wanted: Entry[]) {
    const rootLength = manifest.path.length - MANIFESTS[kind].length;
    const nameFor = (entry: Entry) =>
      wanted.length <= MOST_NAMES
        ? entry.path
        : entry.path.slice(0, `${entry.path}/`.indexOf('/', rootLength));
    const names = new Set(wanted.map(nameFor));
    const selected = entries.filter((entry) => names.has(nameFor(entry)));
    return { names: Array.from(names), bytes: totalSize(selected) };
  }

  async function unpack(wanted: Entry[], report?: OnProgress): Promise<void> {
    if (wanted.length === 0) return;
    const { names, bytes } = selectionFor(wanted);
    await requireSpace(services, bytes);
    try {
      await zip.unpack(path, folder, names, report);
      // The listing's sizes were only claims, and a link is listed but never unpacked.
      for (const entry of wanted) {
        const info = await files.stat(pathOf(entry));
        if (!info?.isFile || info.size !== entry.size)
          throw new Error('An entry has a false size.');
      }
    } catch (error) {
      if (WRITE_FAILED.test(String(error))) throw outOfSpace();
      // A disk that has just filled can also cut a file short without a word.
      await requireSpace(services, 0);
      throw unreadable(kind);
    }
  }

  /** The text of an entry that has been unpacked. */
  async function readText(entry: Entry): Promise<string> {
    if (entry.size > LARGEST_TEXT) throw unreadable(kind);
    return files.readText(pathOf(entry)).catch((error: unknown) => {
      throw isFault(error, 'not-utf8') ? unreadable(kind) : error;
    });
  }

  await unpack([manifest]);
  return {
    listing,
    manifestText: await readText(manifest),
    /** For the fields that its items leave out. */
    defaults: defaultFields(await readSettings(db), device.region().currency),
    unpack,
    pathOf,
    readText,
  };
}

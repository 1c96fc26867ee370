import { LIMITS, MEGABYTE } from '../limits';
import { foldCase } from '../text';
import { MANIFESTS, createArchiveRefusal, type ArchiveKind } from './format';

/** A zip's own claims about one of its entries. */
export interface Entry {
  path: string;
  size: number;
  compressedSize: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface Listing {
  kind: ArchiveKind;
  manifest: Entry;
  /** The file at a path from the manifest's folder, in any letter case and Unicode form. */
  find(path: string): Entry | undefined;
}

export const partsOf = (path: string): string[] =>
  path.split(/[/\\]/).filter((part) => part !== '' && part !== '.');

export function assertInside(kind: ArchiveKind, path: string): void {
  if (/^([a-z]:)?[/\\]|\0/i.test(path) || partsOf(path).includes('..'))
    throw createArchiveRefusal(kind, 'It points to files outside itself.');
}

/** Finder puts all in a folder when it zips, so the manifests are those nearest the top. */
function topManifests(files: Entry[]) {
  const found = files.flatMap((manifest) => {
    const root = partsOf(manifest.path);
    const name = root.pop()?.toLowerCase();
    const kind = (['bundle', 'backup'] as const).find((each) => MANIFESTS[each] === name);
    return kind ? [{ kind, manifest, root }] : [];
  });
  const top = found.reduce((depth, { root }) => Math.min(depth, root.length), Infinity);
  return found.filter(({ root }) => root.length === top);
}

export const totalSize = (sized: { size: number }[]): number =>
  sized.reduce((sum, { size }) => sum + size, 0);

function assertBundleLimits(entries: Entry[], manifest: Entry): void {
  const pastLimit = (limit: string) =>
    createArchiveRefusal('bundle', `A bundle holds at most ${limit}.`);
  if (entries.length > LIMITS.bundleEntries)
    throw pastLimit(`${LIMITS.bundleEntries} files and folders`);
  if (totalSize(entries) > LIMITS.bundleBytes)
    throw pastLimit(`${LIMITS.bundleBytes / MEGABYTE} MB`);
  if (manifest.size > LIMITS.bundleManifestBytes)
    throw pastLimit(`${LIMITS.bundleManifestBytes / MEGABYTE} MB of text`);
}

/** Attachments can't exceed the limit, and a full page of items takes a fraction of it. */
function assertBackupLimits(entries: Entry[]): void {
  if (entries.some(({ size }) => size > LIMITS.fileBytes))
    throw createArchiveRefusal('backup', `A file in it is over ${LIMITS.fileBytes / MEGABYTE} MB.`);
}

/** Packing adds little to any file, so an entry that grew by more is hiding its real size. */
const understatesSize = ({ size, compressedSize }: Entry) => compressedSize > size * 1.2 + 1024;

const toPathKey = (segments: string[]) => segments.join('/').normalize('NFC');

/**
 * Validates a zip's `entries` before any is extracted. `likelyKind` selects the error message for a
 * zip that has no manifest.
 */
export function checkListing(entries: Entry[], likelyKind: ArchiveKind): Listing {
  const files = entries.filter(({ isDirectory }) => !isDirectory);
  const [first, second] = topManifests(files);
  if (!first) throw createArchiveRefusal(likelyKind, "This zip isn't a Betimes bundle or backup.");
  const { kind, manifest, root } = first;
  if (second)
    throw createArchiveRefusal(
      kind,
      'This zip holds more than one bundle or backup. Open them one at a time.',
    );
  if (kind === 'bundle') assertBundleLimits(entries, manifest);
  else assertBackupLimits(entries);
  for (const { path } of entries) assertInside(kind, path);
  if (files.some(({ isEncrypted }) => isEncrypted))
    throw createArchiveRefusal(kind, "It's locked with a password.");
  if (files.some(understatesSize)) throw createArchiveRefusal(kind);

  const filesByKey = new Map(files.map((file) => [toPathKey(partsOf(file.path)), file]));
  // On extraction, one would overwrite the other.
  if (filesByKey.size < files.length)
    throw createArchiveRefusal(kind, 'Two of its files have the same name.');
  const filesByFoldedKey = new Map(Array.from(filesByKey, ([key, file]) => [foldCase(key), file]));

  return {
    kind,
    manifest,
    find(path) {
      const key = toPathKey([...root, ...partsOf(path)]);
      return filesByKey.get(key) ?? filesByFoldedKey.get(foldCase(key));
    },
  };
}

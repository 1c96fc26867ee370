import { z } from 'zod';
import { extensionOf, safeFileName } from '../fileNames';
import { LIMITS, MEGABYTE } from '../limits';
import { categoryFieldsSchema } from '../schemas/category';
import type { Item } from '../schemas/item';
import { FILES_FOLDER, createArchiveRefusal } from './format';
import { assertInside, partsOf, type Entry, type Listing } from './listing';
import {
  checked,
  fieldsOf,
  fileRecordSchema,
  lacksFile,
  parseManifest,
  realInstant,
  type ArchivedFile,
  type FieldDefaults,
} from './records';

const categorySchema = z.preprocess(
  (given) => (typeof given === 'string' ? (given.trim() ? { name: given } : null) : given),
  categoryFieldsSchema.partial({ color: true }).nullable(),
);

const fileSchema = fileRecordSchema.extend({
  localPath: z.string().nullish(),
  addedAt: realInstant.nullish(),
});

const aroundFields = z.object({
  createdAt: realInstant.nullish(),
  updatedAt: realInstant.nullish(),
  category: categorySchema.optional(),
  categoryName: categorySchema.optional(),
  attachments: z.array(z.unknown()).nullish(),
});

export interface Bundle {
  item: Omit<Item, 'id' | 'categoryId'>;
  category: z.output<typeof categorySchema>;
  files: ArchivedFile[];
}

/** Where writers put a file, the most exact first. A `localPath` may be the one on their phone. */
function placesFor({ localPath, fileName }: z.output<typeof fileSchema>): string[] {
  const inFolder = (name = '') => `${FILES_FOLDER}/${name}`;
  const byName = [fileName, safeFileName(fileName, extensionOf(fileName))].map(inFolder);
  if (!localPath) return byName;
  assertInside('bundle', localPath);
  return [localPath, inFolder(localPath), inFolder(partsOf(localPath).pop()), ...byName];
}

function findFiles(records: unknown[], listing: Listing, now: string): ArchivedFile[] {
  if (records.length > LIMITS.filesPerItem)
    throw createArchiveRefusal('bundle', `A deadline holds at most ${LIMITS.filesPerItem} files.`);
  const claimed = new Set<Entry>([listing.manifest]);

  return records.map((record) => {
    const file = checked('bundle', fileSchema, record);
    const entry = placesFor(file)
      .map(listing.find)
      .find((found) => found && !claimed.has(found));
    if (!entry) throw lacksFile('bundle', file.fileName);
    if (entry.size > LIMITS.fileBytes)
      throw createArchiveRefusal(
        'bundle',
        `“${file.fileName}” is over ${LIMITS.fileBytes / MEGABYTE} MB.`,
      );
    claimed.add(entry);
    const { localPath, addedAt, ...labels } = file;
    return { ...labels, addedAt: addedAt ?? now, sizeBytes: entry.size, entry };
  });
}

/** Reads item.json, whoever wrote it. What it leaves out comes from `defaults` and `now`. */
export function readBundle(
  text: string,
  listing: Listing,
  defaults: FieldDefaults,
  now: string,
): Bundle {
  const manifest = parseManifest('bundle', text);
  const fields = fieldsOf('bundle', manifest, defaults);
  const rest = checked('bundle', aroundFields, manifest);
  return {
    item: { ...fields, createdAt: rest.createdAt ?? now, updatedAt: rest.updatedAt ?? now },
    category: rest.category ?? rest.categoryName ?? null,
    files: findFiles(rest.attachments ?? [], listing, now),
  };
}

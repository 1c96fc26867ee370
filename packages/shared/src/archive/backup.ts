import { z } from 'zod';
import { categoryFieldsSchema } from '../schemas/category';
import { clockTime, instant, isoDate } from '../schemas/fields';
import type { Item } from '../schemas/item';
import { preferencesSchema } from '../schemas/settings';
import { FILES_FOLDER, ITEMS_PER_PAGE, pagePath, createArchiveRefusal } from './format';
import type { Entry, Listing } from './listing';
import {
  checked,
  fieldsOf,
  fileRecordSchema,
  lacksFile,
  parseJson,
  parseManifest,
  type ArchivedFile,
  type FieldDefaults,
} from './records';

const headerSchema = z.object({
  createdAt: instant,
  itemCount: z.int().min(0),
  settings: preferencesSchema.extend({ lastExportAt: instant.nullable() }),
  /** In the owner's order. */
  categories: z.array(categoryFieldsSchema),
});

// Ids become part of notification ids, so they are kept plain.
const id = z.string().regex(/^[\w-]{1,64}$/);
const date = isoDate('A date is missing.');

const aroundFields = z.object({
  id,
  createdAt: instant,
  updatedAt: instant,
  category: categoryFieldsSchema.shape.name.nullable(),
  snooze: z.object({ deadlineDate: date, date, time: clockTime }).nullable(),
  attachments: z.array(
    fileRecordSchema.extend({
      id,
      addedAt: instant,
      localPath: z.string().startsWith(`${FILES_FOLDER}/`),
    }),
  ),
});

const pageSchema = z.array(z.looseObject({})).max(ITEMS_PER_PAGE);

export type BackupHeader = z.output<typeof headerSchema>;
type AroundFields = z.output<typeof aroundFields>;

/** An item as a page holds it. */
export type BackupRecord = Omit<Item, 'categoryId'> & AroundFields;

export interface BackedUpItem extends Pick<AroundFields, 'category' | 'snooze'> {
  item: Omit<Item, 'categoryId'>;
  files: (ArchivedFile & { id: string })[];
}

/** Reads backup.json. The caller unpacks `pages`, and hands each one's text to `readPage`. */
export function readBackup(text: string, listing: Listing, defaults: FieldDefaults) {
  const header = checked('backup', headerSchema, parseManifest('backup', text));
  const pages: Entry[] = [];
  while (pages.length * ITEMS_PER_PAGE < header.itemCount) {
    const page = listing.find(pagePath(pages.length));
    if (!page) throw createArchiveRefusal('backup');
    pages.push(page);
  }

  const seen = new Set<string | Entry>();
  function assertFirstUse(key: string | Entry): void {
    if (seen.has(key)) throw createArchiveRefusal('backup');
    seen.add(key);
  }

  function readItem(record: object): BackedUpItem {
    const { category, snooze, attachments, ...stamps } = checked('backup', aroundFields, record);
    assertFirstUse(`item ${stamps.id}`);
    const files = attachments.map(({ localPath, ...file }) => {
      const entry = listing.find(localPath);
      if (!entry) throw lacksFile('backup', file.fileName);
      assertFirstUse(`file ${file.id}`);
      assertFirstUse(entry);
      return { ...file, sizeBytes: entry.size, entry };
    });
    const item = { ...fieldsOf('backup', record, defaults), ...stamps };
    return { item, category, snooze, files };
  }

  function readPage(pageText: string, index: number): BackedUpItem[] {
    const records = checked('backup', pageSchema, parseJson('backup', pageText));
    const expected = Math.min(header.itemCount - index * ITEMS_PER_PAGE, ITEMS_PER_PAGE);
    if (records.length !== expected) throw createArchiveRefusal('backup');
    return records.map(readItem);
  }

  return { header, pages, readPage };
}

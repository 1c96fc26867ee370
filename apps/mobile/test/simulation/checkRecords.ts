import assert from 'node:assert';
import fs from 'node:fs';
import { assertSameLines } from './assertSameLines';
import type { Context } from './context';

const ITEM_FIELDS = [
  'id',
  'title',
  'merchant',
  'type',
  'status',
  'category',
  'deadlineDate',
  'noticeDays',
  'renewalPeriod',
  'alertTime',
];

const formatItem = (item) => ITEM_FIELDS.map((name) => item[name]).join(' | ');

async function checkItems({ model, services: { db } }: Context) {
  const rows = await db.query(
    `SELECT ${ITEM_FIELDS.join(', ')} FROM items
    LEFT JOIN (SELECT id AS categoryId, name AS category FROM categories) USING (categoryId)`,
  );
  assertSameLines('Items', rows.map(formatItem), [...model.items.values()].map(formatItem));
}

async function checkCategories({ model, services: { db }, categoryIdsByName }: Context) {
  const rows = await db.query('SELECT id, name FROM categories ORDER BY sortOrder');
  for (const { id, name } of rows) categoryIdsByName.set(name, id);
  assert.strictEqual(rows.map(({ name }) => name).join(), model.categories.join());
}

async function checkFiles({ phone, model, services: { db }, attachmentIds }: Context) {
  const rows = await db.query('SELECT * FROM attachments');
  for (const { id, itemId, fileName } of rows) attachmentIds.set(`${itemId}/${fileName}`, id);

  const unreferencedPaths = new Set(phone.storedFiles());
  const actual = rows.map(({ itemId, fileName, localPath }) => {
    const path = `Documents/${localPath}`;
    const exists = unreferencedPaths.delete(path);
    const content = exists ? fs.readFileSync(`${phone.container}/${path}`) : 'not on disk';
    return [itemId, fileName, content].join(' | ');
  });
  const expected = [...model.items.values()].flatMap(({ id, files }) =>
    files.map((file) => [id, file.name, file.isMissing ? 'not on disk' : file.content].join(' | ')),
  );
  assertSameLines('Attachments', actual, expected);
  assertSameLines('Unreferenced files', [...unreferencedPaths], []);
}

/** Compares the database and the files with the model, and records the ids that the app assigned. */
export async function checkRecords(context: Context): Promise<void> {
  await checkItems(context);
  await checkCategories(context);
  await checkFiles(context);
}

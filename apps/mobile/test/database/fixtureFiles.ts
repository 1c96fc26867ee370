import fs from 'node:fs';
import { readAttachments } from '../../src/db/attachments';
import { readCategories } from '../../src/db/categories';
import { readItem } from '../../src/db/items';
import { readSnooze } from '../../src/db/reminders';
import { readSettings } from '../../src/db/settings';
import type { Services } from '../../src/store/services';

/** `container` is a copy of the app's files, and `expected` is its `readStoredData` as JSON. */
export function getFixturePaths(version: number) {
  const directory = `${__dirname}/fixtures/v${version}`;
  return { directory, container: `${directory}/container`, expected: `${directory}/expected.json` };
}

/** Reads all of the owner's data through the app's own queries. */
export async function readStoredData({ db, device }: Services) {
  const items = [];
  for (const { id } of await db.query<{ id: string }>('SELECT id FROM items ORDER BY title')) {
    const attachments = (await readAttachments(db, id)).map((attachment) => ({
      ...attachment,
      content: fs.readFileSync(`${device.files.documents}/${attachment.localPath}`, 'utf8'),
    }));
    items.push({ ...(await readItem(db, id)), snooze: await readSnooze(db, id), attachments });
  }
  return { items, categories: await readCategories(db), settings: await readSettings(db) };
}

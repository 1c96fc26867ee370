import fs from 'node:fs';
import { ITEM_COLUMNS } from '../../src/db/items';
import { putSnooze } from '../../src/db/reminders';
import { readSettings } from '../../src/db/settings';
import { moveCategory, saveCategory } from '../../src/features/categories/changes';
import { addItems } from '../../src/features/deadlines/addItems';
import { deleteAttachment, renameAttachment } from '../../src/features/proof/changes';
import { savePreferences } from '../../src/features/settings/changes';
import { backUp } from '../../src/features/transfer/backUp';
import {
  addAttachment,
  computeChecksum,
  createZip,
  exportBackup,
  importArchive,
  injectFailure,
  readZip,
  snapshotApp,
  snapshotItem,
} from '../support/archives';
import { edit, fieldsWith, runningApp, save } from '../support/runningApp';

const NEXT_DAY = '2027-06-02T10:00Z';

let source, target;
beforeEach(async () => {
  source = await runningApp();
  target = await runningApp();
});

const restoreToTarget = async (options?) =>
  importArchive(target, await exportBackup(source), options);

const expectEqualApps = async () =>
  expect(await snapshotApp(target)).toEqual(await snapshotApp(source));

function expectProgressToCompletion(fractions) {
  expect(new Set(fractions).size).toBeGreaterThan(5);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
}

describe('a backup of 12 items (3 done), 4 categories (1 empty) and 9 files', () => {
  beforeEach(async () => {
    const { services } = source;
    const categories = [];
    for (const [index, name] of ['Home', 'Work', 'Garden', 'Unused'].entries())
      categories.push(await saveCategory(services, { name, color: `#00000${index}` }));
    await moveCategory(services, categories[2].id, 0);
    await savePreferences(services, { defaultOffsets: [14], defaultAlertTime: '20:15' });
    for (let index = 0; index < 12; index++) {
      const status = index < 3 ? 'done' : 'active';
      const fields = { title: `Item ${index}`, status, reminderOffsets: [1] };
      const { id } = await save(services, fields, categories[index % 3].id);
      if (index < 9) await addAttachment(source, id, `Bill ${index}.pdf`, `bill ${index}`);
    }
  });

  test('restores every item, category, setting and file', async () => {
    await restoreToTarget();
    await expectEqualApps();
  });

  test('is summarized for confirmation', async () => {
    const confirm = jest.fn(async () => false);
    await restoreToTarget({ confirm });
    expect(confirm).toHaveBeenCalledWith({
      kind: 'backup',
      createdAt: '2027-06-01T10:00:00.000Z',
      holds: { items: 12, categories: 4, files: 9 },
      changes: { newItems: 12, updatedItems: 0, categories: 4, files: 9, settings: true },
    });
  });

  test('requests the notification permission and schedules only active items', async () => {
    await restoreToTarget();
    expect(target.phone.notifications.prompts).toBe(1);
    expect(target.phone.pendingTimes()).toHaveLength(9);
  });

  test('changes nothing when restored a second time', async () => {
    await restoreToTarget();
    const expectedFiles = target.phone.storedFiles();
    await restoreToTarget();
    await expectEqualApps();
    expect(target.phone.storedFiles()).toEqual(expectedFiles);
  });

  test('restores after Finder re-zipped it', async () => {
    const entries = { 'My copy/.DS_Store': '' };
    for (const [path, content] of Object.entries(await readZip(await exportBackup(source))))
      entries[`My copy/${path}`] = content;
    await importArchive(target, await createZip(entries));
    await expectEqualApps();
  });

  test('reports increasing progress while it is written', async () => {
    const fractions = [];
    await backUp(source.services, (work) => work((fraction) => fractions.push(fraction)));
    expectProgressToCompletion(fractions);
  });

  test('reports increasing progress after the restore is confirmed', async () => {
    const onProgress = jest.fn();
    async function confirm() {
      onProgress.mockClear();
      return true;
    }
    await restoreToTarget({ confirm, onProgress });
    expectProgressToCompletion(onProgress.mock.calls.flat());
  });

  test('restores atomically, whichever device call fails', async () => {
    const zip = await exportBackup(source);
    const emptyState = await snapshotApp(target);
    let failureCount = 0;
    while (true) {
      const removeFailure = injectFailure(target, failureCount + 1);
      const summary = await importArchive(target, zip).catch(() => null);
      removeFailure();
      if (summary) break;
      failureCount++;
      expect(await snapshotApp(target)).toEqual(emptyState);
    }
    expect(failureCount).toBeGreaterThan(20);
    await expectEqualApps();
  });

  async function removeEntries(zip, prefix) {
    const entries = Object.entries(await readZip(zip));
    return createZip(Object.fromEntries(entries.filter(([path]) => !path.startsWith(prefix))));
  }

  async function rewriteJson(zip, path, transform) {
    const entries = await readZip(zip);
    return createZip({ ...entries, [path]: transform(JSON.parse(entries[path])) });
  }

  const rewriteItems = (zip, transform) => rewriteJson(zip, 'items/1.json', transform);

  test.each([
    ['is truncated', (zip) => zip.subarray(0, zip.length / 2)],
    ['lacks a page', (zip) => removeEntries(zip, 'items/')],
    ['lacks its files', (zip) => removeEntries(zip, 'files/')],
    ['lacks an item', (zip) => rewriteItems(zip, (items) => items.slice(1))],
    ['has a duplicate item', (zip) => rewriteItems(zip, (items) => items.with(10, items[11]))],
    [
      'has an invalid item',
      (zip) => rewriteItems(zip, (items) => items.with(5, { ...items[5], title: '' })),
    ],
    ['has a corrupt file', (zip) => zip.fill(0, zip.indexOf('bill 8'), zip.indexOf('bill 8') + 1)],
    [
      'has a newer format version',
      (zip) => rewriteJson(zip, 'backup.json', (header) => ({ ...header, formatVersion: 2 })),
    ],
  ])('is rejected and changes nothing if it %s', async (_, corruptZip) => {
    const zip = await corruptZip(await exportBackup(source));
    const expected = await snapshotApp(target);
    const restore = importArchive(target, zip, { fileName: source.phone.shared[0].name });
    await expect(restore).rejects.toThrow("This backup can't be read");
    expect(await snapshotApp(target)).toEqual(expected);
  });
});

describe('merging into an app that has the same item', () => {
  let item, attachment;
  beforeEach(async () => {
    item = await save(source.services);
    attachment = await addAttachment(source, item.id, 'Scan.pdf', 'scan');
    await restoreToTarget();
  });

  async function editOnNextDay(app, changes) {
    app.phone.notifications.setClock(NEXT_DAY);
    await edit(app.services, item, changes);
  }

  test('applies a newer edit from the backup', async () => {
    await edit(target.services, item, { title: 'Older' });
    await editOnNextDay(source, { title: 'Newer' });
    await restoreToTarget();
    expect(await snapshotItem(target, item.id)).toMatchObject({ title: 'Newer' });
  });

  test('keeps a newer local edit', async () => {
    await edit(source.services, item, { title: 'Older' });
    await editOnNextDay(target, { title: 'Newer' });
    await restoreToTarget();
    expect(await snapshotItem(target, item.id)).toMatchObject({ title: 'Newer' });
  });

  test('keeps a local edit made while the preview is open', async () => {
    await edit(source.services, item, { title: 'Older' });
    const confirm = () => editOnNextDay(target, { title: 'Newer' }).then(() => true);
    await restoreToTarget({ confirm });
    expect(await snapshotItem(target, item.id)).toMatchObject({ title: 'Newer' });
  });

  test('takes file names from the newer edit of the item', async () => {
    await renameAttachment(source.services, attachment.id, 'Bill.pdf');
    await editOnNextDay(source, { title: 'Newer' });
    await restoreToTarget();
    expect((await snapshotItem(target, item.id)).files).toMatchObject([{ fileName: 'Bill.pdf' }]);
  });

  test('keeps items and files that the backup lacks', async () => {
    await save(target.services, { title: 'Local only' });
    await addAttachment(target, item.id, 'Local only.pdf', 'local');
    const expected = await snapshotApp(target);
    await editOnNextDay(source, { title: 'Newer' });
    await restoreToTarget();
    const actual = await snapshotApp(target);
    expect(actual.items).toHaveLength(2);
    expect(actual.attachmentIds).toEqual(expected.attachmentIds);
  });

  test('keeps the local settings', async () => {
    await savePreferences(source.services, { defaultAlertTime: '06:30' });
    await restoreToTarget();
    expect(await readSettings(target.services.db)).toMatchObject({ defaultAlertTime: '09:00' });
  });

  test('matches categories by name, case-insensitively', async () => {
    await saveCategory(source.services, { name: 'BÜRO', color: '#111111' });
    await saveCategory(target.services, { name: 'Büro', color: '#222222' });
    await restoreToTarget();
    expect((await snapshotApp(target)).categories).toEqual([{ name: 'Büro', color: '#222222' }]);
  });

  test('recovers a file that has a row but is missing on disk', async () => {
    const zip = await exportBackup(source);
    fs.rmSync(attachment.path);
    await importArchive(source, zip);
    const { files } = await snapshotItem(source, item.id);
    expect(files).toMatchObject([{ checksum: computeChecksum('scan') }]);
  });

  test('exceeds ten files on the item instead of dropping one', async () => {
    await deleteAttachment(target.services, attachment.id);
    for (let index = 0; index < 10; index++)
      await addAttachment(target, item.id, `${index}.pdf`, `page ${index}`);
    await restoreToTarget();
    expect((await snapshotItem(target, item.id)).files).toHaveLength(11);
  });
});

describe('backing up', () => {
  const readLastBackupAt = async () => (await readSettings(source.services.db)).lastBackupAt;

  test('puts the date in the file name', async () => {
    await backUp(source.services);
    expect(source.phone.shared).toMatchObject([{ name: 'Betimes backup 2027-06-01.zip' }]);
  });

  test('sets lastBackupAt once the backup is shared', async () => {
    await backUp(source.services);
    expect(await readLastBackupAt()).toBe('2027-06-01T10:00:00.000Z');
  });

  test('leaves lastBackupAt unset when the share sheet is dismissed', async () => {
    source.phone.shareAnswer = 'dismissed';
    await backUp(source.services);
    expect(await readLastBackupAt()).toBeNull();
  });

  test('does not block writes while the share sheet is open', async () => {
    source.phone.device.sharing.share = () => save(source.services).then(() => 'shared');
    await backUp(source.services);
    expect((await snapshotApp(source)).items).toHaveLength(1);
  });

  test('reports a file that is missing on disk, and continues', async () => {
    const { id } = await save(source.services);
    fs.rmSync((await addAttachment(source, id, 'Missing.pdf', 'missing')).path);
    expect(await backUp(source.services)).toEqual({
      answer: 'shared',
      missing: [{ fileName: 'Missing.pdf', itemTitle: 'Film club' }],
    });
  });
});

describe('a round trip preserves', () => {
  test('the settings of an app with no items', async () => {
    await savePreferences(source.services, { defaultAlertTime: '06:30' });
    await restoreToTarget();
    expect(await readSettings(target.services.db)).toMatchObject({ defaultAlertTime: '06:30' });
  });

  test('a snoozed reminder', async () => {
    const { id, deadlineDate } = await save(source.services, { reminderOffsets: [] });
    const snooze = { itemId: id, deadlineDate, date: '2027-06-02', time: '09:00' };
    await source.services.db.commit([putSnooze(snooze)]);
    await restoreToTarget();
    expect(target.phone.pendingTimes()).toEqual(['2027-06-02T07:00Z']);
  });

  test("more files than a bundle's entry limit", async () => {
    const { id } = await save(source.services);
    for (let index = 0; index < 101; index++)
      await addAttachment(source, id, `${index}.pdf`, `page ${index}`);
    await restoreToTarget();
    await expectEqualApps();
  });

  test('a full page of items with the longest JSON encoding', async () => {
    const notes = '\u0001'.repeat(2000);
    const fields = fieldsWith({ notes, link: 'https://shop.example/'.padEnd(2000, '\u0001') });
    await addItems(source.services, Array(250).fill({ fields, category: null }));
    await restoreToTarget();
    await expectEqualApps();
  });

  test('10,001 items', async () => {
    const baseFields = fieldsWith({ reminderOffsets: [] });
    const entries = Array.from({ length: 10_001 }, (_, index) => ({
      fields: { ...baseFields, title: `Item ${index}` },
      category: null,
    }));
    await addItems(source.services, entries);
    await restoreToTarget();

    const readRows = (app) =>
      app.services.db.query(`SELECT ${ITEM_COLUMNS} FROM items ORDER BY id`);
    const restoredRows = await readRows(target);
    expect(restoredRows).toHaveLength(10_001);
    expect(restoredRows).toEqual(await readRows(source));
  });
});

describe('with insufficient free space', () => {
  const EXPECTED_REFUSAL = {
    message: 'Not enough space on this iPhone',
    detail: 'Free 4 MB and try again.',
  };

  beforeEach(async () => {
    const { id } = await save(source.services);
    await addAttachment(source, id, 'Manual.pdf', Buffer.alloc(8_000_000));
  });

  test('a backup is refused before any file is copied', async () => {
    const { files } = source.phone.device;
    files.freeBytes = async () => 10_000_000;
    const copy = jest.spyOn(files, 'copy');
    await expect(backUp(source.services)).rejects.toMatchObject(EXPECTED_REFUSAL);
    expect(copy).not.toHaveBeenCalled();
  });

  test('a restore is refused and leaves no file', async () => {
    target.phone.device.files.freeBytes = async () => 10_000_000;
    await expect(restoreToTarget()).rejects.toMatchObject(EXPECTED_REFUSAL);
    expect(target.phone.storedFiles()).toEqual([]);
  });
});

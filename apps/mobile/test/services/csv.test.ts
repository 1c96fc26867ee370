import fs from 'node:fs';
import { readCountedCategories } from '../../src/db/categories';
import { countItems } from '../../src/db/items';
import { readSettings } from '../../src/db/settings';
import { exportCsv } from '../../src/features/csv/exportCsv';
import { importCsv, openCsv } from '../../src/features/csv/importCsv';
import { addItems } from '../../src/features/deadlines/addItems';
import { savePreferences } from '../../src/features/settings/changes';
import { fieldsWith, runningApp, save } from '../support/runningApp';

function open({ phone, services }, content: string | Buffer) {
  const path = `${phone.device.files.temporary}/list.csv`;
  fs.writeFileSync(path, content);
  return openCsv(services, { path, name: 'list.csv', mimeType: 'text/csv' });
}

const SHEET = 'Item,Category,Return by\nScarf,Clothes,2027-06-20\nGloves,CLOTHES,2027-06-21';

describe('export', () => {
  test('shares every item, over several pages, and another phone imports them all', async () => {
    const { phone, services } = await runningApp();
    const entries = Array.from({ length: 1201 }, (_, at) => ({
      fields: fieldsWith({ title: `Club ${1000 + at}` }),
      category: { name: 'Fun' },
    }));
    await addItems(services, entries);

    expect(await exportCsv(services)).toBe(1201);
    expect(phone.shared).toMatchObject([{ name: 'Betimes 2027-06-01.csv' }]);
    expect((await readSettings(services.db)).lastExportAt).toBe('2027-06-01T10:00:00.000Z');
    expect(phone.storedFiles()).toEqual([]);

    const { items } = await open(await runningApp(), fs.readFileSync(phone.shared[0].path));
    expect(items).toMatchObject(entries.map(({ fields }) => ({ fields, category: 'Fun' })));
  });

  test("counts each item's files", async () => {
    const { phone, services } = await runningApp();
    const { id } = await save(services);
    await services.db.query(
      "INSERT INTO attachments VALUES ('a', ?, 'a.pdf', 'application/pdf', 'a', 1, 'file', '')",
      [id],
    );
    await exportCsv(services);
    expect(fs.readFileSync(phone.shared[0].path, 'utf8')).toMatch(/,1\r\n$/);
  });

  test('a dismissed share sheet is no export, and leaves no file', async () => {
    const { phone, services } = await runningApp();
    await save(services);
    phone.shareAnswer = 'dismissed';
    expect(await exportCsv(services)).toBeNull();
    expect((await readSettings(services.db)).lastExportAt).toBeNull();
    expect(phone.storedFiles()).toEqual([]);
  });

  test('a failed write shares nothing, and leaves no file', async () => {
    const { phone, services } = await runningApp();
    await save(services);
    jest.spyOn(phone.device.files, 'appendText').mockRejectedValue(new Error('no space'));
    await expect(exportCsv(services)).rejects.toThrow('no space');
    expect([phone.shared, phone.storedFiles()]).toEqual([[], []]);
  });
});

describe('import', () => {
  test('the preview writes nothing and keeps no copy', async () => {
    const app = await runningApp();
    expect((await open(app, SHEET)).items).toHaveLength(2);
    expect(await countItems(app.services.db)).toBe(0);
    expect(app.phone.storedFiles()).toEqual([]);
  });

  test("makes each category once, asks for permission and sets the owner's default reminders", async () => {
    const app = await runningApp();
    const { phone, services } = app;
    await savePreferences(services, { defaultOffsets: [2], defaultAlertTime: '12:00' });
    await importCsv(services, await open(app, SHEET));
    await services.reminders.settled();
    expect(await readCountedCategories(services.db)).toMatchObject([{ name: 'Clothes' }]);
    expect((await readSettings(services.db)).notificationPermission).toBe('granted');
    expect(phone.pendingTimes()).toEqual(['2027-06-18T10:00Z', '2027-06-19T10:00Z']);
  });

  test('leaves out one row for each item that the app has', async () => {
    const app = await runningApp();
    await save(app.services, { title: 'SCARF', type: 'return', deadlineDate: '2027-06-20' });
    expect(await open(app, `${SHEET}\nScarf,,2027-06-20`)).toMatchObject({
      alreadyHere: [{ row: 2 }],
      items: [{ row: 3 }, { row: 4 }],
    });
  });

  test('reports only partial progress before the transaction commits', async () => {
    const app = await runningApp();
    const preview = await open(app, `Item,Return by${'\nScarf,2027-06-20'.repeat(500)}`);
    const fractions: number[] = [];
    await importCsv(app.services, preview, (fraction) => fractions.push(fraction));
    expect(Math.max(...fractions)).toBe(0.5);
  });

  test('a double tap imports once', async () => {
    const app = await runningApp();
    const preview = await open(app, SHEET);
    await Promise.all([importCsv(app.services, preview), importCsv(app.services, preview)]);
    await importCsv(app.services, preview);
    expect(await countItems(app.services.db)).toBe(2);
  });

  test('a failure at the last row adds nothing, and trying again works', async () => {
    const app = await runningApp();
    const { db } = app.services;
    const preview = await open(app, SHEET);
    await db.query(`CREATE TRIGGER fail BEFORE INSERT ON items WHEN new.title = 'Gloves'
      BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);
    await expect(importCsv(app.services, preview)).rejects.toMatchObject({
      message: 'disk is full',
    });
    expect([await countItems(db), await readCountedCategories(db)]).toEqual([0, []]);

    await db.query('DROP TRIGGER fail');
    await importCsv(app.services, preview);
    expect(await countItems(db)).toBe(2);
  });

  test('refuses a file past 20 MB without reading it', async () => {
    const app = await runningApp();
    const readText = jest.spyOn(app.phone.device.files, 'readText');
    await expect(open(app, Buffer.alloc(20_000_001))).rejects.toThrow('too large');
    expect(readText).not.toHaveBeenCalled();
    expect(app.phone.storedFiles()).toEqual([]);
  });

  test('says to save another encoding as CSV UTF-8', async () => {
    const app = await runningApp();
    await expect(open(app, Buffer.from(`${SHEET},£4`, 'latin1'))).rejects.toThrow('CSV UTF-8');
    expect(app.phone.storedFiles()).toEqual([]);
  });
});

import { readFileSync } from 'node:fs';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import type { Phone, TestFile } from './support/phone';
import { attach, fixture, loseFiles, receipt } from './support/proof';
import { named, pick, shown, tap } from './support/screens';
import { expect, test } from './support/test';

const ARCHIVE_FIXTURES = `${import.meta.dirname}/../../apps/mobile/test/services/fixtures`;
const readFixture = (name: string) => ({
  name,
  buffer: readFileSync(`${ARCHIVE_FIXTURES}/${name}`),
});

/** The renewal "Pool pass", with two files and reminders 7 days and 1 day before June 23. */
const BUNDLE = readFixture('bundle-v1.zip');
/** "Pool pass" and one done item. */
const BACKUP = readFixture('backup-v1.zip');

const WARRANTY = {
  title: 'Tent',
  type: 'warranty',
  merchant: 'Fell & Field',
  deadlineDate: '2027-07-01',
  amount: 210,
  reminderOffsets: [7, 1],
  notes: 'Green, "two-person"',
  category: 'Camping',
} as const;

async function readZip({ buffer }: { buffer: Buffer }): Promise<Record<string, Buffer>> {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(buffer)));
  const entries = {};
  for (const entry of await reader.getEntries())
    entries[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  return entries;
}

/** Returns a backup's contents with each file's bytes in place of its generated path. */
async function parseBackup(backup: { buffer: Buffer }) {
  const entries = await readZip(backup);
  const { createdAt, ...header } = JSON.parse(String(entries['backup.json']));
  const items = JSON.parse(String(entries['items/1.json']), (key, value) =>
    key === 'localPath' ? entries[value].toString('base64') : value,
  );
  return { header, items };
}

/** Lists every file in the app's container, except the database. */
const listContainerFiles = ({ page }: Phone) =>
  page.evaluate(async () => {
    const fileNames = [];
    async function collectFiles(directory) {
      for await (const entry of directory.values()) {
        if (entry.kind === 'file') fileNames.push(entry.name);
        else await collectFiles(entry);
      }
    }
    const root = await navigator.storage.getDirectory();
    for (const name of ['Documents', 'Caches', 'tmp'])
      await collectFiles(await root.getDirectoryHandle(name, { create: true }));
    return fileNames;
  });

/** Retries, because the app deletes its temporary files in the background. */
const expectFileCount = (phone: Phone, expectedCount: number) =>
  expect(async () => expect(await listContainerFiles(phone)).toHaveLength(expectedCount)).toPass();

async function expectEmptyApp(phone: Phone) {
  await expectFileCount(phone, 0);
  await tap(phone.page, 'Categories');
  await expect(shown(phone.page, 'No categories yet')).toBeVisible();
  await tap(phone.page, 'Deadlines');
  await expect(shown(phone.page, 'No deadlines yet')).toBeVisible();
  expect(await phone.pending()).toEqual([]);
}

/** Saves `WARRANTY`, attaches a photo and a PDF, and stays on its detail screen. */
async function createItemWithTwoFiles(phone: Phone) {
  const { page } = phone;
  await phone.seed([WARRANTY]);
  await tap(page, /^Tent/);
  await attach(phone, 'Files', [
    await receipt(page, 'Receipt.jpg', 300, 450),
    fixture('terms.pdf'),
  ]);
  await expect(named(page, 'terms.pdf')).toBeVisible();
}

async function shareBundle(phone: Phone) {
  await tap(phone.page, 'More');
  return phone.download(named(phone.page, 'Share bundle'));
}

const downloadBackup = (phone: Phone) => phone.download(named(phone.page, /^Back up everything/));

async function pickArchive(phone: Phone, rowLabel: string, archive: TestFile) {
  await tap(phone.page, 'Settings');
  await phone.chooseFiles(named(phone.page, rowLabel), [archive]);
}

async function launchWithBundle(phone: Phone) {
  await phone.page.evaluate(
    (bytes) => window.betimes.setLaunchFile(new File([Uint8Array.from(bytes)], 'Pool pass.zip')),
    [...BUNDLE.buffer],
  );
  await phone.relaunch();
}

async function confirmImport(phone: Phone) {
  await tap(phone.page, 'Import');
  await phone.answerPrompt('Allow');
  await expect(named(phone.page, 'Edit')).toBeVisible();
}

test.describe('bundles', () => {
  test('an item with two files arrives intact in another profile', async ({ phone, newPhone }) => {
    await createItemWithTwoFiles(phone);
    const bundle = await shareBundle(phone);

    const recipient = await newPhone();
    await pickArchive(recipient, 'Import bundle', bundle);
    await expect(shown(recipient.page, '2 files')).toBeVisible();
    await confirmImport(recipient);

    expect(await readZip(await shareBundle(recipient))).toEqual(await readZip(bundle));
    expect(await recipient.pending()).toMatchObject([
      { fireAt: '2027-06-24T07:00:00.000Z' },
      { fireAt: '2027-06-30T07:00:00.000Z' },
    ]);
  });

  test('the preview shows the title, type, deadline and file count', async ({ page, phone }) => {
    await phone.openFile(BUNDLE);
    for (const text of ['Pool pass', /^Renewal/, 'Wed, Jun 23', '2 files'])
      await expect(shown(page, text)).toBeVisible();
  });

  test('a bundle opened while the app is running imports', async ({ page, phone }) => {
    await phone.openFile(BUNDLE);
    await confirmImport(phone);
    await expect(named(page, 'Gebühren.pdf')).toBeVisible();
  });

  test('a bundle opened while the app is not running imports', async ({ page, phone }) => {
    await launchWithBundle(phone);
    await confirmImport(phone);
    await expect(named(page, 'Gebühren.pdf')).toBeVisible();
  });

  test('a bundle that launches the app is previewed only once', async ({ page, phone }) => {
    await launchWithBundle(phone);
    await expect(named(page, 'Import')).toBeVisible();
    await tap(page, 'Cancel');
    await phone.foreground();
    await expect(shown(page, 'No deadlines yet')).toBeVisible();
  });

  test('two taps on Import create one item', async ({ page, phone }) => {
    await phone.setPermission('granted');
    await phone.openFile(BUNDLE);
    await named(page, 'Import').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await tap(page, 'Back');
    await expect(named(page, /^Pool pass/)).toHaveCount(1);
    await expectFileCount(phone, 2);
  });

  test('progress shows as soon as Import is tapped', async ({ page, phone }) => {
    await phone.openFile(BUNDLE);
    const screenText = await named(page, 'Import').evaluate(async (button: HTMLElement) => {
      button.click();
      // React renders in a microtask, before any file or database call can complete.
      await Promise.resolve();
      return document.body.innerText;
    });
    expect(screenText).toContain('Importing');
  });

  test('Cancel writes nothing', async ({ page, phone }) => {
    await pickArchive(phone, 'Import bundle', BUNDLE);
    await expect(named(page, 'Import')).toBeVisible();
    await tap(page, 'Cancel');
    await expectEmptyApp(phone);
  });

  test('a corrupt bundle shows an error and writes nothing', async ({ page, phone }) => {
    const buffer = BUNDLE.buffer.subarray(0, BUNDLE.buffer.length / 2);
    await pickArchive(phone, 'Import bundle', { ...BUNDLE, buffer });
    await expect(shown(page, "This bundle can't be read")).toBeVisible();
    await tap(page, 'Close');
    await expectEmptyApp(phone);
  });
});

test.describe('backups', () => {
  test('a backup picked through "Import bundle" is recognized', async ({ page, phone }) => {
    await pickArchive(phone, 'Import bundle', { ...BACKUP, name: 'Renamed.zip' });
    await expect(shown(page, '2 deadlines, 2 categories and 2 files')).toBeVisible();
    await expect(named(page, 'Restore')).toBeVisible();
  });

  test('a restore after Delete all data recovers everything byte for byte', async ({
    page,
    phone,
  }) => {
    await createItemWithTwoFiles(phone);
    await phone.loadSampleData();
    await tap(page, 'Back', 'Settings');
    await pick(page, /^Default alert time/, '18:30');
    const expectedReminders = await phone.pending();
    const backup = await downloadBackup(phone);

    await tap(page, 'Delete all data');
    await named(page, 'Type DELETE to confirm').fill('DELETE');
    await tap(page, 'Delete everything');
    await expectEmptyApp(phone);
    await pickArchive(phone, 'Restore a backup', backup);
    await tap(page, 'Restore');
    await expect(shown(page, 'Backup restored')).toBeVisible();

    // The item's 2 files and the sample data's 7 receipts.
    await expectFileCount(phone, 9);
    expect(await parseBackup(await downloadBackup(phone))).toEqual(await parseBackup(backup));
    expect(new Set(await phone.pending())).toEqual(new Set(expectedReminders));
  });

  test('a restore on a fresh install requests the notification permission', async ({
    page,
    phone,
  }) => {
    await phone.openFile(BACKUP);
    await tap(page, 'Restore');
    await phone.answerPrompt('Allow');
    const fireTimes = (await phone.pending()).map(({ fireAt }) => fireAt);
    expect(fireTimes).toContain('2027-06-16T16:30:00.000Z');
  });

  test('Settings shows the date of the last backup', async ({ page, phone }) => {
    await tap(page, 'Settings');
    await expect(named(page, 'Back up everything, Never')).toBeVisible();
    await downloadBackup(phone);
    await expect(named(page, 'Back up everything, Jun 1')).toBeVisible();
  });

  test('a backup names a file that is missing on disk', async ({ page, phone }) => {
    await createItemWithTwoFiles(phone);
    await tap(page, 'Back', 'Settings');
    await loseFiles(page, '.pdf');
    await downloadBackup(phone);
    const dialog = page.getByRole('dialog', { name: 'Backed up without 1 file' });
    await expect(dialog).toContainText('terms.pdf');
  });
});

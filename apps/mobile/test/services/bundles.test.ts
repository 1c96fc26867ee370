import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { readBytesStored } from '../../src/db/attachments';
import { saveCategory } from '../../src/features/categories/changes';
import { deleteItem, renew } from '../../src/features/deadlines/changes';
import { deleteAttachment } from '../../src/features/proof/changes';
import { deleteAllData } from '../../src/features/settings/changes';
import { receiveArchive } from '../../src/features/transfer/receiveArchive';
import { shareBundle, sortFiles } from '../../src/features/transfer/shareBundle';
import {
  addAttachment,
  computeChecksum,
  createZip,
  exportBundle,
  importArchive,
  readZip,
  snapshotApp,
  snapshotItem,
} from '../support/archives';
import { runningApp, save } from '../support/runningApp';

let sender, recipient;
beforeEach(async () => {
  sender = await runningApp();
  recipient = await runningApp({ now: '2027-06-02T10:00Z' });
});

/** Shares the sender's item and imports it on `target`. Returns the imported item. */
async function transferItem(itemId, target = recipient) {
  const { item } = await importArchive(target, await exportBundle(sender, itemId));
  return item;
}

async function readChecksums(app, itemId) {
  const { files } = await snapshotItem(app, itemId);
  return files.map(({ checksum }) => checksum);
}

describe('a monthly renewal, moved from Aug 31 to Sep 30, with a category and a file', () => {
  let original, attachment;
  beforeEach(async () => {
    const category = await saveCategory(sender.services, { name: 'Clubs', color: '#123456' });
    const fields = { type: 'renewal', renewalPeriod: 'monthly', deadlineDate: '2027-08-31' };
    original = await save(sender.services, { title: 'Rowing 24/7', ...fields }, category.id);
    await renew(sender.services, original.id);
    attachment = await addAttachment(sender, original.id, 'Gebühren.pdf', 'fees');
  });

  test('is shared under a file name derived from its title', async () => {
    await shareBundle(sender.services, original.id);
    expect(sender.phone.shared).toMatchObject([{ name: 'Rowing 24-7.zip' }]);
  });

  test('is packed as item.json and a files directory', async () => {
    const entries = await readZip(await exportBundle(sender, original.id));
    expect(Object.keys(entries)).toEqual(['files/Gebühren.pdf', 'item.json']);
  });

  test('has no id in item.json', async () => {
    const entries = await readZip(await exportBundle(sender, original.id));
    expect(String(entries['item.json'])).not.toMatch(/"(id|itemId|categoryId)"|[0-9a-f]{8}-/);
  });

  test('is imported with identical fields, category and file', async () => {
    const { id } = await transferItem(original.id);
    expect(await snapshotItem(recipient, id)).toEqual(await snapshotItem(sender, original.id));
  });

  test('is imported under new ids', async () => {
    const { id } = await transferItem(original.id);
    expect(id).not.toBe(original.id);
    expect((await snapshotApp(recipient)).attachmentIds).not.toContain(attachment.id);
  });

  test('requests the notification permission and schedules reminders on import', async () => {
    await transferItem(original.id);
    expect(recipient.phone.notifications.prompts).toBe(1);
    expect(recipient.phone.pendingTimes()[0]).toBe('2027-09-27T07:00Z');
  });

  test('keeps its billing day after import', async () => {
    const { id } = await transferItem(original.id);
    const { item } = await renew(recipient.services, id);
    expect(item.deadlineDate).toBe('2027-10-31');
  });

  test('is summarized for confirmation', async () => {
    const confirm = jest.fn(async () => false);
    await importArchive(recipient, await exportBundle(sender, original.id), { confirm });
    expect(confirm.mock.calls).toMatchObject([
      [{ kind: 'bundle', item: { title: 'Rowing 24/7' }, files: [{ fileName: 'Gebühren.pdf' }] }],
    ]);
  });

  test('leaves no row or file when the import is cancelled', async () => {
    const expected = await snapshotApp(recipient);
    const zip = await exportBundle(sender, original.id);
    await importArchive(recipient, zip, { confirm: async () => false });
    expect(await snapshotApp(recipient)).toEqual(expected);
  });
});

describe('import', () => {
  test('matches an existing category case-insensitively in a non-Latin script', async () => {
    const existing = await saveCategory(recipient.services, { name: 'Сад', color: '#111111' });
    const incoming = await saveCategory(sender.services, { name: 'САД', color: '#222222' });
    const original = await save(sender.services, {}, incoming.id);

    expect(await transferItem(original.id)).toMatchObject({ categoryId: existing.id });
    expect((await snapshotApp(recipient)).categories).toEqual([{ name: 'Сад', color: '#111111' }]);
  });

  test('accepts a bundle that Finder re-zipped, ignoring its metadata files', async () => {
    const { id } = await save(sender.services);
    await addAttachment(sender, id, 'Café.pdf', 'bill');
    await addAttachment(sender, id, 'Box.jpg', 'box');
    const entries = await readZip(await exportBundle(sender, id));
    const zip = await createZip({
      'Lamp/': '',
      'Lamp/.DS_Store': 'metadata',
      'Lamp/item.json': entries['item.json'],
      '__MACOSX/Lamp/._item.json': 'resource fork',
      'Lamp/files/.DS_Store': 'metadata',
      ['Lamp/files/Café.pdf'.normalize('NFD')]: 'bill',
      'Lamp/files/Box.jpg': 'box',
    });

    const { item } = await importArchive(recipient, zip);
    expect(await snapshotItem(recipient, item.id)).toEqual(await snapshotItem(sender, id));
    expect(recipient.phone.storedFiles()).toHaveLength(2);
  });

  test('takes the extension from fileName when the entry has none', async () => {
    const attachments = [{ fileName: 'Bill.pdf', localPath: 'attachments/7f3a' }];
    const manifest = { title: 'Lamp', type: 'return', deadlineDate: '2027-07-01', attachments };
    await importArchive(
      recipient,
      await createZip({ 'item.json': manifest, 'files/7f3a': 'bill' }),
    );
    expect(recipient.phone.storedFiles()).toEqual([expect.stringMatching(/\.pdf$/)]);
  });
});

describe('three different files with the same name', () => {
  const CONTENTS = ['front', 'back', 'label'];
  let original, attachments;
  beforeEach(async () => {
    original = await save(sender.services);
    attachments = [];
    for (const content of CONTENTS)
      attachments.push(await addAttachment(sender, original.id, 'photo.jpg', content));
  });

  test('stay distinct after import', async () => {
    const copy = await transferItem(original.id);
    expect(await readChecksums(recipient, copy.id)).toEqual(CONTENTS.map(computeChecksum));
  });

  test('are independent of a copy imported on the same device', async () => {
    const copy = await transferItem(original.id, sender);
    await deleteAttachment(sender.services, attachments[1].id);
    expect(await readChecksums(sender, copy.id)).toEqual(CONTENTS.map(computeChecksum));
    expect(await readChecksums(sender, original.id)).toEqual(
      ['front', 'label'].map(computeChecksum),
    );
  });
});

test('ten incompressible files of 24 MB transfer intact without being read into memory', async () => {
  const { id } = await save(sender.services);
  for (let index = 0; index < 10; index++)
    await addAttachment(sender, id, `${index}.pdf`, randomBytes(24_000_000));
  await shareBundle(sender.services, id);

  const readText = jest.spyOn(recipient.phone.device.files, 'readText');
  const archivePath = recipient.phone.openWithApp(sender.phone.shared[0].path);
  const { item } = await receiveArchive(recipient.services, archivePath, async () => true);
  expect(await snapshotItem(recipient, item.id)).toEqual(await snapshotItem(sender, id));
  expect(readText.mock.calls).toEqual([[expect.stringMatching(/\/item\.json$/)]]);
}, 180_000);

describe('sharing', () => {
  test('reports and omits a file that is missing on disk', async () => {
    const { id } = await save(sender.services);
    fs.rmSync((await addAttachment(sender, id, 'Missing.pdf', 'missing')).path);
    await addAttachment(sender, id, 'Present.pdf', 'present');

    const { missing } = await sortFiles(sender.services, id);
    expect(missing).toMatchObject([{ fileName: 'Missing.pdf' }]);
    const copy = await transferItem(id);
    expect(await readChecksums(recipient, copy.id)).toEqual([computeChecksum('present')]);
  });

  test('reports and omits the files after the tenth', async () => {
    const { id } = await save(sender.services);
    for (let number = 1; number <= 11; number++)
      await addAttachment(sender, id, `${number}.pdf`, 'page');

    const { surplus } = await sortFiles(sender.services, id);
    expect(surplus).toMatchObject([{ fileName: '11.pdf' }]);
    const copy = await transferItem(id);
    expect(await readChecksums(recipient, copy.id)).toHaveLength(10);
  });

  test('resolves "dismissed" and leaves no file when the share sheet is dismissed', async () => {
    const { id } = await save(sender.services);
    sender.phone.shareAnswer = 'dismissed';
    expect(await shareBundle(sender.services, id)).toBe('dismissed');
    expect(sender.phone.storedFiles()).toEqual([]);
  });
});

describe('storage after an item has been shared', () => {
  let sharedItem;
  beforeEach(async () => {
    sharedItem = await save(sender.services);
    await addAttachment(sender, sharedItem.id, 'a.pdf', Buffer.alloc(1000));
    await addAttachment(sender, sharedItem.id, 'b.pdf', Buffer.alloc(2000));
    const otherItem = await save(sender.services);
    await addAttachment(sender, otherItem.id, 'c.pdf', Buffer.alloc(700));
    await shareBundle(sender.services, sharedItem.id);
  });

  test("holds only the other item's file once that item is deleted", async () => {
    await deleteItem(sender.services, sharedItem.id);
    expect(await readBytesStored(sender.services.db)).toBe(700);
    expect(sender.phone.storedFiles()).toHaveLength(1);
  });

  test('is empty after Delete all data, including a received bundle and a picker copy', async () => {
    const { phone, services } = sender;
    phone.openWithApp(phone.shared[0].path);
    fs.writeFileSync(`${phone.device.files.temporary}/picked.pdf`, 'picked');
    await deleteAllData(services);
    expect(await readBytesStored(services.db)).toBe(0);
    expect(phone.storedFiles()).toEqual([]);
  });
});

describe('sharing rejects, opens no share sheet and leaves no partial file', () => {
  async function expectShareFailure(expectedMessage) {
    const { id } = await save(sender.services);
    await addAttachment(sender, id, 'Manual.pdf', Buffer.alloc(5_000_000));
    const expected = await snapshotApp(sender);
    await expect(shareBundle(sender.services, id)).rejects.toThrow(expectedMessage);
    expect(sender.phone.shared).toEqual([]);
    expect(await snapshotApp(sender)).toEqual(expected);
  }

  test('when the free space is insufficient', async () => {
    sender.phone.device.files.freeBytes = async () => 1_000_000;
    await expectShareFailure('Not enough space');
  });

  test('when packing fails after a partial write', async () => {
    sender.phone.device.zip.pack = async (inputDirectory, archivePath) => {
      fs.writeFileSync(archivePath, Buffer.alloc(1_000_000));
      throw new Error('unable to zip');
    };
    await expectShareFailure('unable to zip');
  });

  test('when packing omits a file without an error', async () => {
    sender.phone.device.zip.pack = async (inputDirectory, archivePath) =>
      fs.writeFileSync(archivePath, await createZip({ 'item.json': {} }));
    await expectShareFailure('Incomplete zip');
  });
});

import fs from 'node:fs';
import { attachmentFieldsSchema } from '@betimes/shared/schemas/attachment';
import { deleteItem, settle } from '../../src/features/deadlines/changes';
import { attachFiles } from '../../src/features/proof/attach';
import { itemForProof } from '../support/proof';

const onDisk = (attachments) => attachments.map(({ localPath }) => `Documents/${localPath}`).sort();

/** Real resizing is tested in the browser. Here every image is large, and shrinks to a few bytes. */
function withLargeImages({ device: { images } }) {
  images.measure = async () => ({ width: 4000, height: 3000 });
  images.resize = async (_from, to) => fs.writeFileSync(to, 'smaller');
}

test('files up to 25 MB are kept, and a larger one is named and leaves nothing', async () => {
  const { phone, picked, attach, held } = await itemForProof();
  const sizes = [24_000_000, 27_000_000, 25_000_000, 25_000_001];
  expect(await attach(sizes.map((size) => picked(`${size}.pdf`, size)))).toEqual({
    added: 2,
    leftOut: [
      { name: '27000000.pdf', reason: 'too-large' },
      { name: '25000001.pdf', reason: 'too-large' },
    ],
  });
  expect(await held()).toMatchObject([{ sizeBytes: 24_000_000 }, { sizeBytes: 25_000_000 }]);
  expect(phone.storedFiles()).toEqual(onDisk(await held()));
});

test('an image from Files is compressed, and its row describes the stored file', async () => {
  const { phone, picked, attach, held } = await itemForProof();
  withLargeImages(phone);
  await attach([picked('Label.HEIC', 31_000_000)]);
  expect(await held()).toMatchObject([
    {
      fileName: 'Label.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 7,
      localPath: expect.stringMatching(/\.jpg$/),
    },
  ]);
  expect(phone.storedFiles()).toEqual(onDisk(await held()));
});

test('a scan of twelve pages keeps ten under distinct names, and names the other two', async () => {
  const { phone, services, item, picked, held } = await itemForProof();
  const pages = Array.from({ length: 12 }, (_, page) => picked(`${page}.jpg`, 9, { name: null }));
  const progress = jest.fn();
  const { leftOut } = await attachFiles(services, item.id, 'scan', pages, progress);

  expect(leftOut).toEqual([
    { name: 'Page 11', reason: 'item-full' },
    { name: 'Page 12', reason: 'item-full' },
  ]);
  const names = (await held()).map(({ fileName }) => fileName);
  expect(names.slice(0, 2)).toEqual(['Scan Jun 1, 2027.jpg', 'Scan Jun 1, 2027 (2).jpg']);
  expect(new Set(names).size).toBe(10);
  expect(progress.mock.calls.flat()).toEqual(pages.map((_, page) => (page + 1) / 12));
  expect(phone.storedFiles()).toEqual(onDisk(await held()));
});

test('two picks at once still stop at ten files', async () => {
  const { picked, attach, held } = await itemForProof();
  const seven = () => Array.from({ length: 7 }, () => picked('same.pdf'));
  await Promise.all([attach(seven()), attach(seven())]);
  expect(await held()).toHaveLength(10);
});

test('long names and missing or odd types are stored in a form that a backup accepts', async () => {
  const { picked, attach, held } = await itemForProof();
  await attach([
    picked(`${'n'.repeat(240)}.pdf`),
    picked('README'),
    picked('  ', 'blank name'),
    picked('mail.eml', 9, { mimeType: 'message/rfc822' }),
    picked('odd.bin', 9, { mimeType: 'no type at all' }),
  ]);
  const stored = await held();
  expect(stored.map(({ fileName, mimeType }) => [fileName, mimeType])).toEqual([
    [`${'n'.repeat(116)}.pdf`, 'application/pdf'],
    ['README', 'application/octet-stream'],
    ['File', 'application/octet-stream'],
    ['mail.eml', 'message/rfc822'],
    ['odd.bin', 'application/octet-stream'],
  ]);
  for (const row of stored) expect(row).toMatchObject(attachmentFieldsSchema.parse(row));
});

test('a folder, an empty file and one that never downloaded are each named', async () => {
  const { phone, picked, attach } = await itemForProof();
  const inner = picked('inner.xml');
  const folder = { ...inner, path: inner.path.replace('/inner.xml', ''), name: 'Letter.pages' };
  const absent = {
    ...inner,
    path: `${phone.device.files.temporary}/absent.pdf`,
    name: 'absent.pdf',
  };
  expect((await attach([folder, picked('blank.txt', 0), absent])).leftOut).toEqual([
    { name: 'Letter.pages', reason: 'folder' },
    { name: 'blank.txt', reason: 'empty' },
    { name: 'absent.pdf', reason: 'empty' },
  ]);
  expect(phone.storedFiles()).toEqual([]);
});

test('a disk that fills mid-file leaves no row and no partial file, and spares the rest', async () => {
  const { phone, picked, attach, held } = await itemForProof();
  await attach([picked('first.pdf', 5_000_000)]);
  const before = await held();
  phone.device.files.move = async (_from, to) => {
    fs.writeFileSync(to, Buffer.alloc(1_000_000));
    throw new Error('No space left on device');
  };

  expect(await attach([picked('second.pdf', 5_000_000)])).toEqual({
    added: 0,
    leftOut: [{ name: 'second.pdf', reason: 'failed' }],
  });
  expect(await held()).toEqual(before);
  expect(phone.storedFiles()).toEqual(onDisk(before));
  expect(fs.statSync(`${phone.container}/${onDisk(before)[0]}`).size).toBe(5_000_000);
});

test.each([
  ['files', 'stat'],
  ['files', 'makeFolder'],
  ['images', 'resize'],
  ['files', 'move'],
  ['db', 'commit'],
])('when %s.%s fails for one file, it leaves nothing and the next is kept', async (part, call) => {
  const { phone, services, picked, attach, held } = await itemForProof();
  withLargeImages(phone);
  jest
    .spyOn({ ...phone.device, db: services.db }[part], call)
    .mockRejectedValueOnce(new Error('Failed'));

  const { leftOut } = await attach([picked('one.png'), picked('two.png')]);
  expect(leftOut).toEqual([{ name: 'one.png', reason: 'failed' }]);
  expect(await held()).toMatchObject([{ fileName: 'two.jpg' }]);
  expect(phone.storedFiles()).toEqual(onDisk(await held()));
});

test('files picked for an item that was deleted meanwhile are removed', async () => {
  const { phone, services, item, picked, attach } = await itemForProof();
  await deleteItem(services, item.id);
  await expect(attach([picked('a.pdf'), picked('b.pdf')])).rejects.toThrow('has been deleted');
  expect(phone.storedFiles()).toEqual([]);
});

test('a file counts as added before or after a cancellation even if the clock stands still', async () => {
  const { services, item, picked, attach, held } = await itemForProof();
  await attach([picked('terms.pdf')]);
  const { updatedAt } = (await settle(services, item.id)).item;
  await attach([picked('confirmation.pdf')]);
  expect((await held()).map(({ addedAt }) => addedAt >= updatedAt)).toEqual([false, true]);
});

import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { pickFiles } from '../../src/device/ios/filePicker';
import { deleteItem } from '../../src/features/deadlines/changes';
import { deleteAttachment, renameAttachment } from '../../src/features/proof/changes';
import { readProofFiles } from '../../src/features/proof/proofFiles';
import { shareAttachment } from '../../src/features/proof/share';
import { itemForProof } from '../support/proof';

const contentOf = ({ path }) => fs.readFileSync(path, 'utf8');

async function itemWith(...names: string[]) {
  const app = await itemForProof();
  await app.attach(names.map((name) => app.picked(name)));
  const read = () => readProofFiles(app.services, app.item.id);
  return { ...app, read, files: await read() };
}

test('names that need encoding in a URL survive the picker, a restart and sharing', async () => {
  const { phone, item, picked, attach } = await itemForProof();
  const names = ['order #7.pdf', '50% off.pdf', 'x%20y.pdf', 'Garantía 領収書.pdf'];
  const fromIos = names.map((name) => ({ name, uri: pathToFileURL(picked(name).path).href }));
  await attach(await pickFiles(async () => fromIos, 'any'));

  const services = await phone.launch();
  const files = await readProofFiles(services, item.id);
  expect(files).toMatchObject(names.map((fileName) => ({ fileName, kind: 'pdf' })));
  for (const { id } of files) await shareAttachment(services, id);
  expect(phone.shared.map(({ name }) => name)).toEqual(names);
  expect(phone.shared.map(contentOf)).toEqual(names);
});

test('a file renamed with a slash and no extension stays in place and shares as a PDF', async () => {
  const { phone, services, read, files } = await itemWith('bill.pdf');
  await renameAttachment(services, files[0].id, ' 11/2028 bill ');
  await shareAttachment(services, files[0].id);

  expect(await read()).toEqual([{ ...files[0], fileName: '11/2028 bill' }]);
  expect(phone.shared).toMatchObject([{ name: '11-2028 bill.pdf' }]);
  expect(phone.storedFiles()).toEqual([`Documents/${files[0].localPath}`]);
});

test.each([
  ['a blank', ' ', 'Enter a name.'],
  ['an overlong', 'n'.repeat(121), 'Keep the name to 120 characters.'],
])('%s name is refused', async (_kind, typed, message) => {
  const { services, read, files } = await itemWith('bill.pdf');
  await expect(renameAttachment(services, files[0].id, typed)).rejects.toThrow(message);
  expect(await read()).toEqual(files);
});

test('a photo, a scan and a PDF all open after an update moves the container', async () => {
  const { phone, services, item, picked, attach } = await itemForProof();
  await attach([picked('a.png', 'photo', { name: null })], 'photo');
  await attach([picked('b.jpg', 'scan', { name: null })], 'scan');
  await attach([picked('c.pdf', 'file')]);
  await services.reminders.settled();

  await phone.moveContainer();
  const { temporary, caches } = phone.device.files;
  for (const folder of [temporary, caches]) fs.rmSync(folder, { recursive: true });
  const files = await readProofFiles(await phone.launch(), item.id);

  expect(files.map(contentOf)).toEqual(['photo', 'scan', 'file']);
  expect(files.map(({ imageUri }) => imageUri)).toEqual([
    `file://${files[0].path}`,
    `file://${files[1].path}`,
    null,
  ]);
  for (const { localPath } of files) expect(localPath).toMatch(/^proof\/[\w-]+\.\w+$/);
});

test('a missing file is told apart, is never handed to the share sheet, and can be removed', async () => {
  const { phone, services, read, files } = await itemWith('gone.jpg', 'here.txt');
  fs.rmSync(files[0].path);
  expect(await read()).toMatchObject([{ kind: 'missing' }, { kind: 'other' }]);
  await expect(shareAttachment(services, files[0].id)).rejects.toThrow('File not found');
  expect(phone.shared).toEqual([]);

  await deleteAttachment(services, files[0].id);
  expect(await read()).toEqual([files[1]]);
});

test('a file is not called missing just because the disk failed to answer', async () => {
  const { phone, read } = await itemWith('bill.pdf');
  phone.device.files.stat = () => Promise.reject(new Error('Busy'));
  expect(await read()).toMatchObject([{ kind: 'pdf' }]);
});

test('deleting a file removes only that one, and deleting its item removes the rest', async () => {
  const { phone, services, item, files } = await itemWith('same.pdf', 'same.pdf');
  await deleteAttachment(services, files[0].id);
  expect(phone.storedFiles()).toEqual([`Documents/${files[1].localPath}`]);
  await deleteItem(services, item.id);
  expect(phone.storedFiles()).toEqual([]);
});

test('deleting a file twice, as a double tap does, is no error', async () => {
  const { services, read, files } = await itemWith('bill.pdf');
  await Promise.all([1, 2].map(() => deleteAttachment(services, files[0].id)));
  expect(await read()).toEqual([]);
});

test('a file stays if its row could not be deleted', async () => {
  const { services, read, files } = await itemWith('bill.pdf');
  services.db.commit = () => Promise.reject(new Error('Failed'));
  await expect(deleteAttachment(services, files[0].id)).rejects.toThrow('Failed');
  expect(await read()).toEqual(files);
});

import { readFileSync, writeFileSync } from 'node:fs';
import { createFiles } from '../../src/device/ios/files';
import { createContainer } from './fakes/container';
import { fakeBlobUtil, fakeFs } from './fakes/fs';

let container, files;
const at = (name) => `${container.documents}/${name}`;

beforeEach(() => {
  container = createContainer();
  files = createFiles(fakeFs(container), async () => fakeBlobUtil);
});
afterEach(() => container.remove());

test("the app's folders have no final slash", () => {
  const { documents, caches, temporary } = container;
  expect(files).toMatchObject({ documents, caches, temporary });
});

test('what is missing has no size, lists as empty and can be removed', async () => {
  expect(await files.stat(at('gone'))).toBeNull();
  expect(await files.list(at('gone'))).toEqual([]);
  await expect(files.remove(at('gone'))).resolves.toBeUndefined();
});

test('a folder is made with its parents, listed one level deep and removed whole', async () => {
  await files.makeFolder(at('proof/old'));
  await files.writeText(at('proof/50% #1.txt'), 'é');
  await files.writeText(at('proof/old/deep.txt'), 'x');
  expect(await files.list(at('proof'))).toMatchObject([
    { name: '50% #1.txt', size: 2, isFile: true },
    { name: 'old', isFile: false },
  ]);
  expect(await files.stat(at('proof'))).toMatchObject({ isFile: false });
  await files.remove(at('proof'));
  expect(await files.list(files.documents)).toEqual([]);
});

test('a copy keeps its source and a move takes it', async () => {
  await files.writeText(at('a'), 'receipt');
  await files.copy(at('a'), at('b'));
  await files.move(at('a'), at('c'));
  expect(await files.stat(at('a'))).toBeNull();
  expect(await files.stat(at('b'))).toEqual({ size: 7, isFile: true });
  expect(await files.readText(at('c'))).toBe('receipt');
});

test('writing replaces a file and appending adds to it', async () => {
  await files.writeText(at('a'), 'something much longer');
  await files.writeText(at('a'), 'Grüße ');
  await files.appendText(at('a'), '保証 🧾');
  expect(await files.readText(at('a'))).toBe('Grüße 保証 🧾');
});

test.each(['writeText', 'appendText'])('%s keeps the BOM that spreadsheets need', async (call) => {
  await files[call](at('a.csv'), '\uFEFFid');
  expect([...readFileSync(at('a.csv'))]).toEqual([0xef, 0xbb, 0xbf, 0x69, 0x64]);
});

test('writing into a missing folder fails and makes nothing', async () => {
  await expect(files.writeText(at('gone/a'), 'x')).rejects.toMatchObject({ code: 'ENOENT' });
  expect(await files.list(files.documents)).toEqual([]);
});

test('an empty file reads as empty text', async () => {
  await files.writeText(at('a'), '');
  expect(await files.readText(at('a'))).toBe('');
});

test.each([
  ['latin1', 'Café'],
  ['utf16le', '\uFEFFCafe'],
])('a file in %s is refused as not UTF-8', async (encoding, text) => {
  writeFileSync(at('a.csv'), text, encoding);
  await expect(files.readText(at('a.csv'))).rejects.toMatchObject({ fault: 'not-utf8' });
});

test('a missing file is not blamed on its encoding', async () => {
  await expect(files.readText(at('gone'))).rejects.toMatchObject({ code: 'ENOENT' });
});

test("free space is what is left, not the disk's size", async () => {
  expect(await files.freeBytes()).toBe(7e9);
});

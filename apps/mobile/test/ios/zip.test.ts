import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createZip } from '../../src/device/ios/zip';
import { createContainer } from './fakes/container';
import { fakeZipArchive } from './fakes/zipArchive';

let container, zip;
const at = (name) => `${container.caches}/${name}`;

beforeEach(() => {
  container = createContainer();
  zip = createZip(fakeZipArchive(container));
  mkdirSync(at('staged/files'), { recursive: true });
  writeFileSync(at('staged/item.json'), '{}');
  writeFileSync(at('staged/files/reçu 50%.txt'), 'paid');
});
afterEach(() => container.remove());

test("a folder's contents sit at the archive's root, with their sizes", async () => {
  await zip.pack(at('staged'), at('a.zip'));
  const sizes = (await zip.list(at('a.zip'))).map(({ path, size }) => [path, size]);
  expect(Object.fromEntries(sizes)).toEqual({ 'item.json': 2, 'files/reçu 50%.txt': 4 });
});

test('only the named entries are unpacked', async () => {
  await zip.pack(at('staged'), at('a.zip'));
  await zip.unpack(at('a.zip'), at('out'), ['files']);
  expect(readdirSync(at('out'))).toEqual(['files']);
  expect(readFileSync(at('out/files/reçu 50%.txt'), 'utf8')).toBe('paid');
});

test('overlapping jobs each hear only their own progress', async () => {
  const [packing, unpacking] = [jest.fn(), jest.fn()];
  await Promise.all([
    zip.pack(at('staged'), at('a.zip'), packing),
    zip.unpack(at('a.zip'), at('out'), ['item.json'], unpacking),
  ]);
  expect(packing.mock.calls).toEqual([[0.5], [1]]);
  expect(unpacking.mock.calls).toEqual([[1]]);
});

test('a file that is no zip is refused, and the failed job hears nothing of the next', async () => {
  const failed = jest.fn();
  const notZip = at('staged/item.json');
  const refusal = { code: 'ERR_FILE_NOT_FOUND' };
  await expect(zip.list(notZip)).rejects.toMatchObject(refusal);
  await expect(zip.unpack(notZip, at('out'), ['files'], failed)).rejects.toMatchObject(refusal);
  await zip.pack(at('staged'), at('a.zip'));
  expect(failed).not.toHaveBeenCalled();
});

test('an aborted signal cancels the extraction', async () => {
  await zip.pack(at('staged'), at('a.zip'));
  const extraction = zip.unpack(at('a.zip'), at('out'), ['files'], undefined, AbortSignal.abort());
  await expect(extraction).rejects.toMatchObject({ code: 'ERR_CANCELLED' });
});

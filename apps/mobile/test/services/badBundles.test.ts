import { once } from 'node:events';
import fs from 'node:fs';
import fc from 'fast-check';
import { deleteAllData } from '../../src/features/settings/changes';
import {
  createZip,
  importArchive,
  injectFailure,
  snapshotApp,
  snapshotItem,
} from '../support/archives';
import { runningApp } from '../support/runningApp';

const MANIFEST = {
  title: 'Tent',
  type: 'warranty',
  deadlineDate: '2028-03-01',
  category: { name: 'Camping', color: '#336699' },
  attachments: [{ fileName: 'Bill.pdf' }, { fileName: 'Poles.jpg' }],
};
const BILL_PATH = 'files/Bill.pdf';
const FILES = { [BILL_PATH]: 'bill '.repeat(40), 'files/Poles.jpg': 'poles' };
const SYMLINK_OPTIONS = { unixMode: 0o120777 };
const UNREADABLE = "This bundle can't be read";
const NO_SPACE = 'Not enough space on this iPhone';

let app, emptyState;
beforeEach(async () => {
  app = await runningApp();
  emptyState = await snapshotApp(app);
});

/** A valid bundle, with overrides for manifest fields, entries and zip.js options by entry name. */
const createBundle = ({ fields = {}, entries = {}, options = {} } = {}) =>
  createZip({ 'item.json': { ...MANIFEST, ...fields }, ...FILES, ...entries }, options);

/** A bundle whose 200-byte Bill.pdf declares `declaredSize` in the central directory. */
async function createBundleWithFalseSize(declaredSize) {
  const zip = await createBundle();
  // The uncompressed size is 22 bytes before the entry's name.
  zip.writeUInt32LE(declaredSize, zip.lastIndexOf(BILL_PATH) - 22);
  return zip;
}

const createBundleWithFileAt = (localPath) =>
  createBundle({
    fields: { attachments: [{ fileName: 'Bill.pdf', localPath }] },
    entries: { [localPath]: 'bill' },
  });

test.each([
  ['is truncated', /damaged/, () => createBundle().then((zip) => zip.subarray(0, zip.length / 2))],
  ['has 0 bytes', /damaged/, async () => Buffer.alloc(0)],
  ['has no item.json', /isn't a Betimes bundle/, () => createZip(FILES)],
  ['has malformed JSON', /damaged/, () => createBundle({ entries: { 'item.json': '{"title":' } })],
  ['is not UTF-8', /damaged/, () => createBundle({ entries: { 'item.json': Buffer.of(0xff) } })],
  [
    'has an invalid date',
    /real date/,
    () => createBundle({ fields: { deadlineDate: '2027-04-31' } }),
  ],
  [
    'has a javascript: link',
    /web address/,
    () => createBundle({ fields: { link: 'javascript:alert(1)' } }),
  ],
  [
    'lacks a listed file',
    /“Lost.pdf”/,
    () => createBundle({ fields: { attachments: [{ fileName: 'Lost.pdf' }] } }),
  ],
  ['has a path traversal', /outside/, () => createBundle({ entries: { 'files/../../x': 'x' } })],
  ['has an absolute path', /outside/, () => createBundle({ entries: { '/files/x': 'x' } })],
  [
    'has a name that the file system rejects',
    /damaged/,
    () => createBundleWithFileAt('x'.repeat(300)),
  ],
  [
    'has a symlink as an attachment',
    /damaged/,
    () =>
      createBundle({
        entries: { [BILL_PATH]: '../item.json' },
        options: { [BILL_PATH]: SYMLINK_OPTIONS },
      }),
  ],
  [
    'has a symlink as item.json',
    /damaged/,
    () => createBundle({ options: { 'item.json': SYMLINK_OPTIONS } }),
  ],
  [
    'is encrypted',
    /password/,
    () => createBundle({ options: { [BILL_PATH]: { password: 'secret' } } }),
  ],
  ['understates a size', /damaged/, () => createBundleWithFalseSize(10)],
  ['overstates a size', /damaged/, () => createBundleWithFalseSize(1000)],
])(
  'a bundle that %s is rejected before the preview and writes nothing',
  async (_, expectedDetail, createInput) => {
    const confirm = jest.fn();
    await expect(importArchive(app, await createInput(), { confirm })).rejects.toMatchObject({
      message: UNREADABLE,
      detail: expect.stringMatching(expectedDetail),
    });
    expect(confirm).not.toHaveBeenCalled();
    expect(await snapshotApp(app)).toEqual(emptyState);
  },
);

describe('nothing is extracted from', () => {
  async function expectRejectionByListing(zip, expectedDetail) {
    const unpack = jest.spyOn(app.phone.device.zip, 'unpack');
    await expect(importArchive(app, zip)).rejects.toMatchObject({ detail: expectedDetail });
    expect(unpack).not.toHaveBeenCalled();
  }

  test('a bundle that declares more than 300 MB', async () => {
    const zip = await createBundleWithFalseSize(400_000_000);
    await expectRejectionByListing(zip, 'A bundle holds at most 300 MB.');
  });

  test('a bundle with more than 100 entries', async () => {
    const entries = {};
    for (let index = 0; index < 100; index++) entries[`files/${index}`] = '';
    const zip = await createBundle({ entries });
    await expectRejectionByListing(zip, 'A bundle holds at most 100 files and folders.');
  });

  test('a backup with an entry of more than 25 MB', async () => {
    const zip = await createZip({ 'backup.json': Buffer.alloc(25_000_001) });
    await expectRejectionByListing(zip, 'A file in it is over 25 MB.');
  });
});

test('extraction is aborted once its output exceeds the declared size', async () => {
  // Simulates a zip bomb in the native library, which keeps writing until it is cancelled.
  app.phone.device.zip.unpack = async (path, outputDirectory, entryNames, onProgress, signal) => {
    fs.writeFileSync(`${outputDirectory}/item.json`, Buffer.alloc(100_000));
    await once(signal, 'abort');
    throw new Error('Operation cancelled');
  };
  await expect(importArchive(app, await createBundle())).rejects.toThrow(UNREADABLE);
  expect(await snapshotApp(app)).toEqual(emptyState);
});

test('a slow extraction within the declared size is not aborted', async () => {
  const { zip } = app.phone.device;
  const { unpack } = zip;
  zip.unpack = async (path, outputDirectory, entryNames, onProgress, signal) => {
    await unpack(path, outputDirectory, entryNames);
    await jest.advanceTimersByTimeAsync(5000);
    signal.throwIfAborted();
  };
  const bundle = await createBundle();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  const summary = await importArchive(app, bundle).finally(() => jest.useRealTimers());
  expect(summary.files).toHaveLength(2);
});

describe('a full disk is reported as such', () => {
  test('before extraction', async () => {
    app.phone.device.files.freeBytes = async () => 100;
    await expect(importArchive(app, await createBundle())).rejects.toThrow(NO_SPACE);
    expect(await snapshotApp(app)).toEqual(emptyState);
  });

  test('when a write fails during extraction', async () => {
    const { files, zip } = app.phone.device;
    files.freeBytes = async () => 50_000_000;
    zip.unpack = () => Promise.reject(new Error('failed to write extracted file'));
    await expect(importArchive(app, await createBundle())).rejects.toThrow(NO_SPACE);
    expect(await snapshotApp(app)).toEqual(emptyState);
  });
});

test('an import writes nothing, whichever device call fails', async () => {
  const zip = await createBundle();
  let failureCount = 0;
  while (true) {
    const removeFailure = injectFailure(app, failureCount + 1);
    const summary = await importArchive(app, zip).catch(() => null);
    removeFailure();
    if (summary) break;
    failureCount++;
    expect(await snapshotApp(app)).toEqual(emptyState);
  }
  expect(failureCount).toBeGreaterThan(10);
});

test('a bundle with random corruption imports completely or writes nothing', async () => {
  const zip = await createBundle();
  const expectedItem = await snapshotItem(app, (await importArchive(app, zip)).item.id);
  await deleteAllData(app.services);
  const offsetArbitrary = fc.noBias(fc.nat(zip.length - 1));
  const corruptionArbitrary = fc.record({
    offset: offsetArbitrary,
    deleteCount: fc.oneof(
      { weight: 8, arbitrary: fc.constant(1) },
      { weight: 1, arbitrary: offsetArbitrary },
    ),
    inserted: fc.uint8Array({ minLength: 1, maxLength: 1 }),
  });
  const outcomes = new Set();

  async function checkAtomicImport({ offset, deleteCount, inserted }) {
    const chunks = [zip.subarray(0, offset), inserted, zip.subarray(offset + deleteCount)];
    const { item, message } = await importArchive(app, Buffer.concat(chunks)).catch(
      (error) => error,
    );
    outcomes.add(message ?? 'imported');
    if (item) {
      expect(await snapshotItem(app, item.id)).toEqual(expectedItem);
      await deleteAllData(app.services);
    }
    expect(await snapshotApp(app)).toEqual(emptyState);
  }

  const property = fc.asyncProperty(corruptionArbitrary, checkAtomicImport);
  await fc.assert(property, { seed: 4, numRuns: 200 });
  expect(outcomes).toEqual(new Set(['imported', UNREADABLE]));
});

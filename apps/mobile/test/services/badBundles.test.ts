import fc from 'fast-check';
import { deleteAllData } from '../../src/features/settings/changes';
import { everything, failCall, portrait, receive, zipOf } from '../support/archives';
import { runningApp } from '../support/runningApp';

const ITEM = {
  title: 'Tent',
  type: 'warranty',
  deadlineDate: '2028-03-01',
  category: { name: 'Camping', color: '#336699' },
  attachments: [{ fileName: 'Bill.pdf' }, { fileName: 'Poles.jpg' }],
};
const FILES = { 'files/Bill.pdf': 'bill '.repeat(40), 'files/Poles.jpg': 'poles' };
const bundle = (changes = {}, entries = {}, options = {}) =>
  zipOf({ 'item.json': { ...ITEM, ...changes }, ...FILES, ...entries }, options);

const UNREADABLE = "This bundle can't be read";

let app, empty;
beforeEach(async () => {
  app = await runningApp();
  empty = await everything(app);
});

async function claimingSize(size) {
  const zip = await bundle();
  // In the central directory, an entry's unpacked size lies 22 bytes before its name.
  zip.writeUInt32LE(size, zip.lastIndexOf('files/Bill.pdf') - 22);
  return zip;
}

test.each([
  ['is cut in half', /damaged/, () => bundle().then((zip) => zip.subarray(0, zip.length / 2))],
  ['is empty', /damaged/, async () => Buffer.alloc(0)],
  ['has no item.json', /isn't a Betimes bundle/, () => zipOf(FILES)],
  ['has broken JSON', /damaged/, () => bundle({}, { 'item.json': '{"title":' })],
  ['is not UTF-8', /damaged/, () => bundle({}, { 'item.json': Buffer.from([0xff, 0xfe, 0x7b]) })],
  ['has a day that never comes', /real date/, () => bundle({ deadlineDate: '2027-04-31' })],
  ['lacks a file', /“Lost.pdf”/, () => bundle({ attachments: [{ fileName: 'Lost.pdf' }] })],
  ['reaches outside its folder', /outside/, () => bundle({}, { 'files/../../x': 'x' })],
  ['has a password', /password/, () => bundle({}, {}, { password: 'secret' })],
  ['understates a size', /damaged/, () => claimingSize(10)],
])('refuses a bundle that %s before asking, and writes nothing', async (_, reason, make) => {
  const confirm = jest.fn();
  await expect(receive(app, await make(), { confirm })).rejects.toMatchObject({
    message: UNREADABLE,
    detail: expect.stringMatching(reason),
  });
  expect(confirm).not.toHaveBeenCalled();
  expect(await everything(app)).toEqual(empty);
});

test('unpacks nothing of a bundle that claims to be too large', async () => {
  const unpack = jest.spyOn(app.phone.device.zip, 'unpack');
  await expect(receive(app, await claimingSize(400_000_000))).rejects.toThrow(UNREADABLE);
  expect(unpack).not.toHaveBeenCalled();
});

test('checks real sizes itself, as the library on the phone does not', async () => {
  const { zip } = app.phone.device;
  const { list } = zip;
  zip.list = async (path) =>
    (await list(path)).map((entry) => (/pdf/.test(entry.path) ? { ...entry, size: 10 } : entry));
  await expect(receive(app, await bundle())).rejects.toThrow(UNREADABLE);
  expect(await everything(app)).toEqual(empty);
});

test.each([
  ['beforehand', ({ files }) => (files.freeBytes = async () => 100)],
  [
    'while unpacking',
    ({ zip }) => (zip.unpack = () => Promise.reject(new Error('failed to write extracted file'))),
  ],
])('blames the disk, not the bundle, when it is found full %s', async (_, fill) => {
  fill(app.phone.device);
  await expect(receive(app, await bundle())).rejects.toThrow('Not enough space on this iPhone');
  expect(await everything(app)).toEqual(empty);
});

test('writes nothing, whichever call to the phone fails', async () => {
  const zip = await bundle();
  for (let nth = 1; ; nth++) {
    const mend = failCall(app, nth);
    const result = await receive(app, zip).catch(() => null);
    mend();
    if (result) return expect(nth).toBeGreaterThan(10);
    expect(await everything(app)).toEqual(empty);
  }
});

test('a damaged bundle imports whole or writes nothing', async () => {
  const zip = await bundle();
  const whole = await portrait(app, (await receive(app, zip)).item.id);
  await deleteAllData(app.services);
  const place = fc.noBias(fc.nat(zip.length - 1));
  const damage = fc.record({
    at: place,
    removed: fc.oneof({ weight: 8, arbitrary: fc.constant(1) }, { weight: 1, arbitrary: place }),
    inserted: fc.uint8Array({ minLength: 1, maxLength: 1 }),
  });
  const outcomes = new Set();

  const property = fc.asyncProperty(damage, async ({ at, removed, inserted }) => {
    const damaged = Buffer.concat([zip.subarray(0, at), inserted, zip.subarray(at + removed)]);
    const { item, message } = await receive(app, damaged).catch((error) => error);
    outcomes.add(message ?? 'imported');
    if (item) {
      expect(await portrait(app, item.id)).toEqual(whole);
      await deleteAllData(app.services);
    }
    expect(await everything(app)).toEqual(empty);
  });
  await fc.assert(property, { seed: 4, numRuns: 200 });
  expect(outcomes).toEqual(new Set(['imported', UNREADABLE]));
});

import { checkListing } from '@betimes/shared/archive/listing';
import { readBundle } from '@betimes/shared/archive/readBundle';
import { defaultFields, FIRST_PREFERENCES } from '@betimes/shared/item/defaults';

const NOW = '2027-06-01T10:00:00.000Z';
const DEFAULTS = defaultFields(FIRST_PREFERENCES, 'CHF');
const ITEM = { title: 'Tent', type: 'warranty', deadlineDate: '2028-03-01' };

const entry = (given) => ({
  size: 10,
  compressedSize: 10,
  isDirectory: false,
  isEncrypted: false,
  ...(typeof given === 'string' ? { path: given } : given),
});
const listing = (...entries) => checkListing(entries.map(entry), 'bundle');
const read = (changes, ...entries) =>
  readBundle(
    JSON.stringify({ ...ITEM, ...changes }),
    listing('item.json', ...entries),
    DEFAULTS,
    NOW,
  );
const refusal = (reason) =>
  expect.objectContaining({
    message: "This bundle can't be read",
    detail: expect.stringMatching(reason),
  });
const numbered = (count) => Array.from({ length: count }, (_, index) => `files/${index}`);

describe('the listing', () => {
  test.each([
    [['item.json', 'files/backup.json'], 'bundle'],
    [['backup.json', 'files/item.json', ...numbered(500)], 'backup'],
    [['Copy/files/item.json', 'Copy/Item.JSON'], 'bundle'],
  ])('goes by the manifest nearest the top (%#)', (paths, kind) => {
    expect(listing(...paths).kind).toBe(kind);
  });

  test.each(['../x', 'files/../../x', '/etc/x', 'files\\..\\..\\x', 'C:\\x', 'files/a\0b'])(
    'refuses the path %j',
    (path) => expect(() => listing('item.json', path)).toThrow(refusal(/outside/)),
  );

  test.each([
    [/100 files/, ['item.json', ...numbered(100)]],
    [/300 MB/, ['item.json', { path: 'files/a', size: 300_000_000 }]],
    [/1 MB/, [{ path: 'item.json', size: 1_000_001 }]],
    [/same name/, ['item.json', 'files/é', 'files/é'.normalize('NFD')]],
    [/more than one/, ['A/item.json', 'B/item.json']],
    [/damaged/, [{ path: 'item.json', compressedSize: 5_000_000 }]],
  ])('refuses with the reason %s', (reason, entries) => {
    expect(() => listing(...entries)).toThrow(refusal(reason));
  });

  test('allows a bundle that is exactly at its limits', () => {
    const manifest = { path: 'item.json', size: 1_000_000 };
    const rest = { path: 'rest', size: 299_000_000 - 980 };
    expect(listing(manifest, rest, ...numbered(98)).kind).toBe('bundle');
  });
});

describe('item.json from another writer', () => {
  test('takes defaults for what is absent or null, and ignores ids and unknown fields', () => {
    expect(read({ id: 'theirs', categoryId: 'theirs', merchant: null, mood: 'fine' })).toEqual({
      item: { ...DEFAULTS, ...ITEM, createdAt: NOW, updatedAt: NOW },
      category: null,
      files: [],
    });
  });

  test('may start with a BOM', () => {
    const text = `\uFEFF${JSON.stringify(ITEM)}`;
    expect(readBundle(text, listing('item.json'), DEFAULTS, NOW).item).toMatchObject(ITEM);
  });

  test.each([{ category: ' Home ' }, { category: { name: 'Home' } }, { categoryName: 'Home' }])(
    'may name its category as %j',
    (changes) => expect(read(changes).category).toEqual({ name: 'Home' }),
  );

  test.each([
    [{ localPath: 'files/1.pdf' }, 'files/1.pdf'],
    [{ localPath: '1.pdf' }, 'files/1.pdf'],
    [{ localPath: 'attachments/42/1.pdf' }, 'files/1.pdf'],
    [{ localPath: 'attachments/42/1.pdf' }, 'files/attachments/42/1.pdf'],
    [{ localPath: 'attachments/42/1.pdf' }, 'files/Bill.pdf'],
    [{}, 'files/Bill.pdf'],
    [{}, 'Files\\BILL.PDF'],
    [{ fileName: '06/27.pdf' }, 'files/06-27.pdf'],
  ])('may point by %j at %s', (pointer, path) => {
    const { files } = read({ attachments: [{ fileName: 'Bill.pdf', ...pointer }] }, path);
    expect(files).toMatchObject([{ entry: { path }, sizeBytes: 10, source: 'file', addedAt: NOW }]);
  });

  test('tells apart files whose names differ only in case', () => {
    const paths = ['files/a.pdf', 'files/A.pdf'];
    const { files } = read(
      { attachments: [{ fileName: 'a.pdf' }, { fileName: 'A.pdf' }] },
      ...paths,
    );
    expect(files.map((file) => file.entry.path)).toEqual(paths);
  });

  const file = { fileName: 'a' };
  test.each([
    [/web address/, { link: 'javascript:alert(1)' }],
    [/can't be negative/, { amount: -1 }],
    [/after the deadline/, { startDate: '2029-01-01' }],
    [/^Some of its details are missing or wrong\.$/, { title: 7 }],
    [/missing or wrong/, { updatedAt: '9999-12-31T23:59:59-05:00' }],
    [/newer version/, { formatVersion: 2 }],
    [/at most 10 files/, { attachments: Array(11).fill(file) }],
    [/“a” is missing/, { attachments: [file, file] }],
    [/“large” is over 25 MB/, { attachments: [{ fileName: 'large', sizeBytes: 1 }] }],
    [/outside/, { attachments: [{ ...file, localPath: '../../Library/a' }] }],
  ])('is refused with the reason %s', (reason, changes) => {
    const large = { path: 'files/large', size: 25_000_001 };
    expect(() => read(changes, 'files/a', large)).toThrow(refusal(reason));
  });
});

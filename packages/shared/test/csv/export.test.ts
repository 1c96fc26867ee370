import { addDays } from '@betimes/shared/calendar';
import { CSV_START, csvRecords } from '@betimes/shared/csv/write';
import { defaultFields } from '@betimes/shared/item/defaults';
import { ITEM_TYPES, STATUSES } from '@betimes/shared/item/kinds';
import { itemFieldsSchema } from '@betimes/shared/schemas/item';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { CONTEXT, read } from './support';

const item = ({ category = null, ...fields }) => ({
  ...itemFieldsSchema.parse({
    ...defaultFields(CONTEXT.preferences, 'USD'),
    title: 'Tent',
    type: 'warranty',
    deadlineDate: '2031-02-03',
    ...fields,
  }),
  category,
});

const stored = (items) =>
  items.map((each, at) => ({ ...each, id: `id-${at}`, attachmentCount: at }));
const exported = (items) => CSV_START + csvRecords(stored(items));
const parsed = (text) =>
  parse(Buffer.from(text), { bom: true, columns: true, record_delimiter: '\r\n' });

const WOK = {
  title: 'Poêle',
  amount: 19.9,
  reminderOffsets: [7, 1],
  notes: '12", steel\nIn its box',
};

test('writes a BOM, the 15 columns, CRLF and quoted text', () => {
  const text = exported([item(WOK)]);
  expect([...Buffer.from(text).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(text.slice(1)).toBe(
    'id,title,type,category,merchant,startDate,deadlineDate,amount,currency,renewalPeriod,status,reminderOffsets,alertTime,notes,attachmentCount\r\n' +
      'id-0,Poêle,warranty,,,,2031-02-03,19.90,USD,none,active,"7;1",08:30,"12"", steel\nIn its box",0\r\n',
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ['+Tel', "'+Tel"],
  ['-5% off', "'-5% off"],
  ['@home', "'@home"],
  ["'=y", "''=y"],
  ["'70s lamp", "'70s lamp"],
])('writes %s as %s so that no spreadsheet runs it, and reads it back', async (typed, cell) => {
  const texts = (text) => ({ title: text, merchant: text, category: text, notes: text });
  const text = exported([item(texts(typed))]);
  expect(parsed(text)).toMatchObject([texts(cell)]);
  expect((await read(text)).items).toMatchObject([texts(typed)]);
});

test('imports its own export in any region, also without the BOM and with LF', async () => {
  const items = [
    item({ type: 'trial', status: 'archived', reminderOffsets: [] }),
    item({ type: 'renewal' }),
    item({ type: 'return', amount: 0 }),
    item(WOK),
  ];
  const german = { locale: 'de-DE', currency: 'EUR', decimalSeparator: ',' };
  expect((await read(exported(items), german)).items).toEqual(items);
  expect((await read(exported(items).slice(1).replace(/\r\n/g, '\n'))).items).toEqual(items);
});

const AWKWARD = [
  ...`",;|'=+-@ \t\r\n`,
  '\r\n',
  ', "',
  'N/A',
  'Total',
  'Asset',
  '&amp;',
  '1/2/30',
  'yes',
];
const text = (maxLength) =>
  fc
    .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 2 })), {
      maxLength,
    })
    .map((parts) => parts.join('').replaceAll('\0', '').trim());

const anyItem = fc
  .record({
    title: text(10).filter(Boolean),
    type: fc.constantFrom(...ITEM_TYPES),
    category: text(6).map((name) => name || null),
    merchant: text(10),
    deadlineDate: fc.integer({ min: 0, max: 390_000 }).map((days) => addDays('1900-06-01', days)),
    span: fc.option(fc.nat(150)),
    amount: fc.option(fc.integer({ min: 0, max: 99_999_999_999 }).map((cents) => cents / 100)),
    currency: fc.oneof(fc.constantFrom('EUR', 'ALL', 'NIL'), fc.stringMatching(/^[A-Z]{3}$/)),
    period: fc.constantFrom(
      'none',
      'daily',
      'weekly',
      'monthly',
      'yearly',
      'every 12 months',
      'every 999 days',
    ),
    status: fc.constantFrom(...STATUSES),
    reminderOffsets: fc.uniqueArray(fc.nat(365), { maxLength: 5 }),
    alertTime: fc.stringMatching(/^([01][0-9]|2[0-3]):[0-5][0-9]$/),
    notes: text(30),
  })
  .map(({ span, period, ...fields }) =>
    item({
      ...fields,
      startDate: span === null ? null : addDays(fields.deadlineDate, -span),
      renewalPeriod: fields.type === 'renewal' ? period : 'none',
    }),
  );
const anyItems = fc.array(anyItem, { minLength: 1, maxLength: 5 });
const RUNS = { seed: 4180, numRuns: 300 };

test('an independent parser reads any export back', () => {
  const unguarded = (cell) => cell.replace(/^'(?='*[=+\-@\t\r])/, '');
  fc.assert(
    fc.property(anyItems, (items) => {
      const records = parsed(exported(items));
      expect(records).toHaveLength(items.length);
      records.forEach((record, at) => {
        expect(Object.values(record).filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
        for (const name of ['title', 'category', 'merchant', 'notes', 'deadlineDate']) {
          expect(unguarded(record[name])).toBe(items[at][name] ?? '');
        }
        expect(record.amount === '' ? null : Number(record.amount)).toBe(items[at].amount);
      });
    }),
    RUNS,
  );
});

test('any export imports to equal items, with nothing to remark on', async () => {
  await fc.assert(
    fc.asyncProperty(anyItems, async (items) => {
      expect(await read(exported(items))).toMatchObject({ items, skipped: [], notes: [] });
    }),
    RUNS,
  );
});

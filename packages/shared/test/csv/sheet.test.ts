import { readItems } from '@betimes/shared/csv/read';
import { readSheet, refuseIfTooLarge } from '@betimes/shared/csv/sheet/sheet';
import fc from 'fast-check';
import { CONTEXT, read } from './support';

const [HEADER, HOB, FAN] = [
  'Item,Price,Warranty ends',
  '"Hob, gas",$300,2031-01-01',
  'Fan,$20,2031-02-02',
];
const PLAIN = [HEADER, HOB, FAN].join('\n');
const separatedBy = (separator) => PLAIN.replace(/,(?! )/g, separator);

test.each([
  ['semicolons', separatedBy(';')],
  ['tabs', separatedBy('\t')],
  ['a sep= line after a BOM', `\ufeffsep=|\r\n${separatedBy('|')}`],
  [
    'spaces before quotes',
    'Price, Item, Warranty ends\n$300, "Hob, gas", 2031-01-01\n$20, Fan, 2031-02-02',
  ],
  ['CR line ends', PLAIN.replaceAll('\n', '\r')],
  ['mixed line ends', PLAIN.replace('\n', '\r\n')],
  ['rows above the header', `Our things\nExported,2030-01-01\n,,\nWhat,Money,\n${PLAIN}`],
  ['a row of units', [HEADER, ',$,-', HOB, FAN]],
  ['blank rows and the header again', [HEADER, HOB, ',,', '  ', HEADER, FAN]],
  ['totals and a footnote', `${PLAIN}\nKitchen subtotal,$300,\nTOTAL:,$320,\n* with tax`],
])('reads a file with %s like a plain one', async (_, text) => {
  const { items } = await read(PLAIN);
  expect(items).toHaveLength(2);
  expect(await read(text)).toMatchObject({ items, skipped: [] });
});

test('joins an amount and a date that were typed without quotes', async () => {
  const { items, said } = await read([HEADER, 'TV,$1,299.00,Mar 5, 2031']);
  expect(items).toMatchObject([{ amount: 1299, deadlineDate: '2031-03-05' }]);
  expect(said).toContain('joined again');
});

test.each([
  ['nothing', ' \n', /empty/],
  ['only a header', HEADER, /no rows/],
  ['one column', 'Hob\nFan', /no columns/],
  ['JSON', '[{"name": "Hob", "price": 3}]', /isn't a CSV/],
  ['UTF-16', Buffer.from(PLAIN, 'utf16le').toString(), /CSV UTF-8/],
  ['an open quote', [HEADER, FAN, '"Hob,$3,2031-01-01', FAN], /Row 3 has a quotation mark/],
  ['an oversized row', `${HEADER}\n${'x'.repeat(1_200_000)}`, /Row 2 runs on/],
  ['too many rows', `${HEADER}\n${`${FAN}\n`.repeat(50_001)}`, /50,000 rows/],
  ['too many columns', `${HEADER}${',x'.repeat(200)}\n${FAN}`, /too many columns/],
])('refuses a file of %s, naming the cause', async (_, text, cause) => {
  const refusal = await read(text).catch((error) => error);
  expect(refusal.name).toBe('Refusal');
  expect(`${refusal.message} ${refusal.detail}`).toMatch(cause);
});

test('refuses by size from one byte past the limit', () => {
  expect(() => refuseIfTooLarge(20_000_000)).not.toThrow();
  expect(() => refuseIfTooLarge(20_000_001)).toThrow('too large');
});

test('every row of any table appears in the items, the skipped rows or the notes', async () => {
  const headerNames =
    'Item|Store|Bought|Warranty|Return by|Trial ends|Cancel by|Next payment|Price|Cycle|Type|Status|URL|Days';
  const cellValues =
    'Hob|Total|N/A|Lifetime|2031-01-01|2999-12-31|1/2/31|Feb 29|31st|9999 years|0|-4|$1e99|monthly|trial|yes|a.example|';
  const headersArbitrary = fc.uniqueArray(fc.constantFrom(...headerNames.split('|')), {
    minLength: 5,
    maxLength: 6,
  });
  // No row is wider than the header, because a wider row of header words can be detected as one.
  const rowArbitrary = fc
    .array(fc.constantFrom(...cellValues.split('|')), { minLength: 4, maxLength: 5 })
    .filter((cells) => cells.some(Boolean));
  const rowsArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 5 });
  const skipPause = async () => {};

  await fc.assert(
    fc.asyncProperty(headersArbitrary, rowsArbitrary, async (headers, rows) => {
      const sheet = await readSheet([headers, ...rows].join('\n'), skipPause);
      const { items, skipped, notes, problem } = await readItems(sheet, CONTEXT, {}, skipPause);
      fc.pre(!problem);
      const reportedRowNumbers = new Set([
        ...items.map(({ row }) => row),
        ...skipped.map(({ row }) => row),
        ...notes.flatMap((note) => note.rows),
      ]);
      expect(reportedRowNumbers).toEqual(new Set(rows.map((_, index) => index + 2)));
    }),
    { seed: 7, numRuns: 400 },
  );
});

describe('a long file', () => {
  const titles = Array.from({ length: 3000 }, (_, at) => `Hob ${at}`);
  const note = `a "b",\r\n${'c'.repeat(90)}`;
  const text = [
    'Item,Expires,Notes',
    ...titles.map((title) => `${title},2031-01-01,"${note.replaceAll('"', '""')}"`),
  ].join('\r\n');

  test('is read in slices that split no row, with progress up to the end', async () => {
    const [splitting, reading] = [[], []];
    const sheet = await readSheet(text, async (fraction) => void splitting.push(fraction));
    const { items } = await readItems(
      sheet,
      CONTEXT,
      {},
      async (fraction) => void reading.push(fraction),
    );
    expect(items.map(({ row, fields }) => [row, fields.title, fields.notes])).toEqual(
      titles.map((title, at) => [at + 2, title, note]),
    );
    for (const fractions of [splitting, reading]) {
      expect(fractions.length).toBeGreaterThan(3);
      expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
      expect(fractions.at(-1)).toBe(1);
    }
  });

  test('stops when the pause rejects', async () => {
    const pause = jest.fn().mockRejectedValue(new Error('left'));
    await expect(readSheet(text, pause)).rejects.toThrow('left');
    expect(pause).toHaveBeenCalledTimes(1);
  });
});

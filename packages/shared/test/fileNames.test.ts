import fc from 'fast-check';
import { extensionOf, safeFileName, shownFileName } from '../src/fileNames';
import { attachmentFieldsSchema } from '../src/schemas/attachment';

const oddText = fc.string({
  unit: fc.constantFrom('a', '.', ' ', '/', '\\', '\0', '\n', '%', '領', '🧾', '\ud83e', '.PDF'),
  maxLength: 300,
  size: 'max',
});

test.each([
  ['Invoice.PDF', 'pdf'],
  ['logs.tar.gz', 'gz'],
  ['/folder.d/README', ''],
  ['/folder/.profile', ''],
  ['Order no. 12', ''],
])('the extension of %s is "%s"', (name, extension) => {
  expect(extensionOf(name)).toBe(extension);
});

test.each([
  ['Invoice.PDF', 'pdf', 'Invoice.PDF'],
  ['IMG_7.HEIC', 'jpg', 'IMG_7.jpg'],
  ['README', '', 'README'],
  [' two\nlines.txt ', 'txt', 'two lines.txt'],
  ['  ', 'pdf', 'File.pdf'],
  [`${'🧾'.repeat(130)}.pdf`, 'pdf', `${'🧾'.repeat(116)}.pdf`],
])('%j stored as "%s" is shown as %s', (picked, extension, shown) => {
  expect(shownFileName(picked, extension)).toBe(shown);
});

test('any picked name becomes one that a backup accepts', () => {
  fc.assert(
    fc.property(oddText, fc.constantFrom('', 'pdf', 'jpg'), (name, extension) => {
      const { error } = attachmentFieldsSchema.shape.fileName.safeParse(
        shownFileName(name, extension),
      );
      expect(error).toBeUndefined();
    }),
    { seed: 3 },
  );
});

test.each([
  ['11/2028 bill', 'pdf', '11-2028 bill.pdf'],
  ['Bill.PDF', 'pdf', 'Bill.PDF'],
  ['Bill.txt', 'pdf', 'Bill.txt.pdf'],
  ['..', '', 'File'],
])('%s stored as "%s" goes to disk as %s', (name, extension, onDisk) => {
  expect(safeFileName(name, extension)).toBe(onDisk);
});

test('any name goes to disk as one visible file with its extension', () => {
  fc.assert(
    fc.property(oddText, (name) => {
      const onDisk = safeFileName(name, 'pdf');
      expect(onDisk).toMatch(/^[^./\\][^/\\]*\.pdf$/i);
      expect(Buffer.byteLength(onDisk)).toBeLessThanOrEqual(255);
    }),
    { seed: 3 },
  );
});

import { fileURLToPath, pathToFileURL } from 'node:url';
import fc from 'fast-check';
import { pathFromUrl, urlFromPath } from '../../src/device/ios/fileUrl';

test("paths and URLs convert as Node's own functions do, whatever the name", () => {
  const pieces = fc.constantFrom(
    ' ',
    '%',
    '%20',
    '#',
    '?',
    '+',
    '&',
    ';',
    "'",
    'é',
    '領',
    '🧾',
    'a',
  );
  fc.assert(
    fc.property(fc.string({ unit: pieces, minLength: 1 }), (name) => {
      const path = `/var/mobile/${name}/${name}.pdf`;
      expect(fileURLToPath(urlFromPath(path))).toBe(path);
      expect(pathFromUrl(pathToFileURL(path).href)).toBe(path);
    }),
    { seed: 1 },
  );
});

test.each([
  ['file:///private/var/mobile/Documents/Inbox/a.zip', '/var/mobile/Documents/Inbox/a.zip'],
  ['file:///var/mobile/tmp/Notes.rtfd/', '/var/mobile/tmp/Notes.rtfd'],
  ['file:///var/mobile/private/var/a.zip', '/var/mobile/private/var/a.zip'],
])('%s is spelled %s, as the folders are', (url, path) => {
  expect(pathFromUrl(url)).toBe(path);
});

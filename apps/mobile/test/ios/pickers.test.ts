import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { createPickers } from '../../src/device/ios/pickers';
import { createContainer } from './fakes/container';
import { failingScanner, fakeFilePicker, fakePhotoPicker, fakeScanner } from './fakes/pickers';

let container;
beforeEach(() => void (container = createContainer()));
afterEach(() => container.remove());

const pickersOn = (libraries) => createPickers(libraries, (show) => show());
const picking = ({ photos = [], pages = 0, files = [] }) =>
  pickersOn({
    photos: fakePhotoPicker(container, photos),
    scanner: fakeScanner(container, pages),
    files: fakeFilePicker(container, files),
  });

test('cancelling any picker gives an empty list', async () => {
  const pickers = picking({});
  expect(await pickers.photos(3)).toEqual([]);
  expect(await pickers.scan()).toEqual([]);
  expect(await pickers.files()).toEqual([]);
  expect(await pickers.fileToImport('zip')).toEqual([]);
});

test.each([
  ['heic', 'jpeg', '.jpg'],
  ['jpeg', 'jpeg', '.jpg'],
  ['png', 'png', '.png'],
  ['gif', 'gif', '.gif'],
])('a %s photo arrives with bytes, type and extension all %s', async (format, bytes, extension) => {
  const [photo] = await picking({ photos: [format] }).photos(1);
  expect(readFileSync(photo.path, 'utf8')).toBe(bytes);
  expect(extname(photo.path)).toBe(extension);
  expect(photo).toMatchObject({ name: null, mimeType: `image/${bytes}` });
});

test('the owner can pick as many photos as there is room for', async () => {
  expect(await picking({ photos: ['png', 'png', 'png'] }).photos(2)).toHaveLength(2);
});

test('the photo library opens full screen, where no swipe can dismiss it', async () => {
  const launchImageLibrary = jest.fn(fakePhotoPicker(container, []));
  await pickersOn({ photos: launchImageLibrary }).photos(1);
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ presentationStyle: 'fullScreen' }),
  );
});

test('a photo library that fails is not taken for a cancel', async () => {
  const pickers = pickersOn({ photos: async () => ({ errorCode: 'others' }) });
  await expect(pickers.photos(1)).rejects.toThrow('others');
});

test('every scanned page is handed over in order, so that none is left behind', async () => {
  expect(await picking({ pages: 12 }).scan()).toEqual(
    Array.from({ length: 12 }, (_, page) => ({
      path: `${container.documents}/DOCUMENT_SCAN_${page}_20270301_101500.jpg`,
      name: null,
      mimeType: 'image/jpeg',
    })),
  );
});

test.each(['Document scanning is not supported on this device', 'Kamera nicht verfügbar'])(
  'a scanner that says "%s" has no camera',
  async (message) => {
    const scan = pickersOn({ scanner: failingScanner(message) }).scan();
    await expect(scan).rejects.toMatchObject({ fault: 'camera-unavailable' });
  },
);

test("a page that can't be saved is not blamed on the camera", async () => {
  const message = 'Unable to save scanned image: the volume is out of space';
  const scan = pickersOn({ scanner: failingScanner(message) }).scan();
  await expect(scan).rejects.toEqual({ code: 'document scan error', message });
});

test('files of any type keep their names, and a package has none', async () => {
  const name = '50% off #2.pdf';
  expect(await picking({ files: [name, 'Claim.rtfd/'] }).files()).toStrictEqual([
    { path: `${container.temporary}/${name}`, name, mimeType: 'application/pdf' },
    { path: `${container.temporary}/Claim.rtfd`, name: null, mimeType: null },
  ]);
});

test.each([
  ['zip', ['a.pdf', 'b.csv', 'c.zip', 'd.zip'], 'c.zip'],
  ['csv', ['a.zip', 'b.csv', 'c.csv'], 'b.csv'],
  ['csv', ['a.pdf', 'b.txt'], 'b.txt'],
])('importing a %s from %j offers one file, %s', async (type, files, name) => {
  expect(await picking({ files }).fileToImport(type)).toMatchObject([{ name }]);
});

import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createImages } from '../../src/device/ios/images';
import { createContainer } from './fakes/container';
import { fakeNitroImage } from './fakes/nitroImage';

const images = createImages(fakeNitroImage);
let container, photo;

beforeEach(() => {
  container = createContainer();
  photo = `${container.temporary}/50% #1.heic`;
  writeFileSync(photo, JSON.stringify({ format: 'heic', width: 3000, height: 4000 }));
});
afterEach(() => container.remove());

test('an image is measured in pixels', async () => {
  expect(await images.measure(photo)).toStrictEqual({ width: 3000, height: 4000 });
});

test('a file that is no image is refused', async () => {
  writeFileSync(photo, 'a letter');
  await expect(images.measure(photo)).rejects.toThrow('Failed to read image');
});

test('resizing writes a JPEG of that size, at a quality out of 100', async () => {
  const target = `${container.documents}/small.jpg`;
  await images.resize(photo, target, { width: 1500, height: 2000 });
  expect(JSON.parse(readFileSync(target, 'utf8'))).toEqual({
    format: 'jpg',
    quality: 80,
    width: 1500,
    height: 2000,
  });
});

test("an image's uri leads back to its file", async () => {
  expect(fileURLToPath(await images.uri(photo))).toBe(photo);
});

import { readFile, writeFile } from 'node:fs/promises';
import type { ImageLibrary, LoadedImage } from '../../../src/device/ios/images';

const image = (width: number, height: number): LoadedImage => ({
  width,
  height,
  resizeAsync: async (newWidth, newHeight) => image(newWidth, newHeight),
  async saveToFileAsync(path, format, quality = 100) {
    if (!['jpg', 'png', 'heic'].includes(format)) throw new Error(`Unknown format ${format}`);
    await writeFile(path, JSON.stringify({ format, quality, width, height }));
  },
});

/** react-native-nitro-image. Its pictures are files of JSON that say what they would hold. */
export const fakeNitroImage: ImageLibrary = {
  async loadFromFileAsync(path) {
    try {
      const { width, height } = JSON.parse(await readFile(path, 'utf8'));
      return image(width, height);
    } catch {
      throw new Error(`Failed to read image from file "${path}"!`);
    }
  },
};

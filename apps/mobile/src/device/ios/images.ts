import type { Image } from 'react-native-nitro-image';
import type { Images } from '../media';
import { urlFromPath } from './fileUrl';

export interface LoadedImage extends Pick<Image, 'width' | 'height' | 'saveToFileAsync'> {
  resizeAsync(...size: Parameters<Image['resizeAsync']>): Promise<LoadedImage>;
}

export interface ImageLibrary {
  loadFromFileAsync(path: string): Promise<LoadedImage>;
}

/** Out of 100, not out of 1. */
const JPEG_QUALITY = 80;

export const createImages = (library: ImageLibrary): Images => ({
  async measure(path) {
    const { width, height } = await library.loadFromFileAsync(path);
    return { width, height };
  },
  async resize(from, to, { width, height }) {
    const original = await library.loadFromFileAsync(from);
    const resized = await original.resizeAsync(width, height);
    await resized.saveToFileAsync(to, 'jpg', JPEG_QUALITY);
  },
  uri: async (path) => urlFromPath(path),
});

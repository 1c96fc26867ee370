import type { Images, PixelSize } from '@betimes/mobile/src/device/media';
import { readFile, writeFile } from './opfs';

const JPEG_QUALITY = 0.85;

const urls = new Map<string, { version: string; url: string }>();

/** The image as an upright JPEG, at its own size unless given another. */
export async function toJpeg(image: Blob, size?: PixelSize): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const { width, height } = size ?? bitmap;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // A JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export const images: Images = {
  async measure(path) {
    const bitmap = await createImageBitmap(await readFile(path));
    const { width, height } = bitmap;
    bitmap.close();
    return { width, height };
  },

  resize: async (from, to, size) => writeFile(to, await toJpeg(await readFile(from), size)),

  async uri(path) {
    const file = await readFile(path);
    const version = `${file.lastModified}/${file.size}`;
    const known = urls.get(path);
    if (known?.version === version) return known.url;
    if (known) URL.revokeObjectURL(known.url);
    const url = URL.createObjectURL(file);
    urls.set(path, { version, url });
    return url;
  },
};

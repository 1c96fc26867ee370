import { storedSize } from '@betimes/shared/imageSize';
import { LIMITS } from '@betimes/shared/limits';
import type { Device } from '../../device/device';

export interface Content {
  path: string;
  mimeType: string;
  sizeBytes: number;
}

/** A large image as a smaller JPEG in `folder`. Anything else comes back as it is. */
export async function compressed(
  { files, images }: Device,
  original: Content,
  folder: string,
): Promise<Content> {
  if (!original.mimeType.startsWith('image/')) return original;
  // An image that the phone can't decode may still open elsewhere, so it is kept.
  const size = await images.measure(original.path).catch(() => null);
  if (!size) return original;
  const target = storedSize(size);
  const isSameSize = target.width === size.width && target.height === size.height;
  if (isSameSize && original.sizeBytes <= LIMITS.fileBytes) return original;

  const path = `${folder}/compressed.jpg`;
  await images.resize(original.path, path, target);
  const written = await files.stat(path);
  if (!written) throw new Error('The compressed image was not written.');
  return { path, mimeType: 'image/jpeg', sizeBytes: written.size };
}

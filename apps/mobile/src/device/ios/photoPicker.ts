import type { launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile } from '../media';
import { pathFromUrl } from './fileUrl';

export type PhotoLibrary = typeof launchImageLibrary;

export async function pickPhotos(
  launchPicker: PhotoLibrary,
  selectionLimit: number,
): Promise<PickedFile[]> {
  const response = await launchPicker({
    mediaType: 'photo',
    selectionLimit,
    assetRepresentationMode: 'compatible',
    // The library calls anything but PNG and GIF ".jpg", HEIC too. Below 1, it encodes a real JPEG.
    quality: 0.9,
    // Swiping down the default page sheet can invoke the native callback twice, which aborts the app.
    presentationStyle: 'fullScreen',
  });
  if (response.errorCode) throw new Error(response.errorMessage ?? response.errorCode);
  return (response.assets ?? []).flatMap(({ uri, type = null }) => {
    const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
    return uri ? [{ path: pathFromUrl(uri), name: null, mimeType }] : [];
  });
}

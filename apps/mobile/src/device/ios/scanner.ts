import type DocumentScanner from 'react-native-document-scanner-plugin';
import { DeviceError } from '../errors';
import type { PickedFile } from '../media';
import { pathFromUrl } from './fileUrl';
import { fieldsOf } from './nativeError';

export type ScannerLibrary = typeof DocumentScanner;

// All failures share one code. These two come after the camera has done its work.
const PAGE_FAILURE = /^Unable to (save|get) scanned/;

export async function scanPages(scanner: ScannerLibrary): Promise<PickedFile[]> {
  const { scannedImages = [] } = await scanner
    .scanDocument({ croppedImageQuality: 85 })
    .catch((error: unknown) => {
      if (PAGE_FAILURE.test(fieldsOf(error).message ?? '')) throw error;
      throw new DeviceError('camera-unavailable', error);
    });
  return scannedImages.map((url) => ({
    path: pathFromUrl(url),
    name: null,
    mimeType: 'image/jpeg',
  }));
}

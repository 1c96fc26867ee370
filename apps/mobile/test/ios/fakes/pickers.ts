import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { DocumentPickerResponse } from '@react-native-documents/picker';
import type { ScanDocumentResponse } from 'react-native-document-scanner-plugin';
import type { FilePickerLibrary } from '../../../src/device/ios/filePicker';
import type { PhotoLibrary } from '../../../src/device/ios/photoPicker';
import type { ScannerLibrary } from '../../../src/device/ios/scanner';
import type { Container } from './container';
import { rejection } from './rejection';

// Each fake is told what the owner picks, and picking nothing is a cancel.
// A picture's file holds the name of its true format.

function leave(path: string, content: string): string {
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}

type PhotoFormat = 'jpeg' | 'heic' | 'png' | 'gif';

/** react-native-image-picker, on an iOS that ignores the request for a compatible format. */
export const fakePhotoPicker =
  ({ temporary }: Container, photos: PhotoFormat[]): PhotoLibrary =>
  async ({ selectionLimit = 1, quality = 1 }) => {
    if (photos.length === 0) return { didCancel: true };
    const assets = photos.slice(0, selectionLimit || Infinity).map((format) => {
      const guess = format === 'png' || format === 'gif' ? format : 'jpg';
      const written = guess === 'jpg' && quality < 1 ? 'jpeg' : format;
      const fileName = `${randomUUID()}.${guess}`;
      return { fileName, type: `image/${guess}`, uri: leave(join(temporary, fileName), written) };
    });
    return { assets };
  };

export const fakeScanner = ({ documents }: Container, pages: number): ScannerLibrary => ({
  async scanDocument() {
    if (pages === 0) return { status: 'cancel' } as ScanDocumentResponse;
    const scannedImages = Array.from({ length: pages }, (_, page) =>
      leave(join(documents, `DOCUMENT_SCAN_${page}_20270301_101500.jpg`), 'jpeg'),
    );
    return { status: 'success', scannedImages } as ScanDocumentResponse;
  },
});

export const failingScanner = (message: string): ScannerLibrary => ({
  scanDocument: () => Promise.reject(rejection('document scan error', message)),
});

const FILE_TYPES: Record<string, { nativeType: string; type: string }> = {
  '.zip': { nativeType: 'public.zip-archive', type: 'application/zip' },
  '.csv': { nativeType: 'public.comma-separated-values-text', type: 'text/csv' },
  '.txt': { nativeType: 'public.plain-text', type: 'text/plain' },
  '.pdf': { nativeType: 'com.adobe.pdf', type: 'application/pdf' },
};

/** @react-native-documents/picker. A name that ends in a slash is a package, which is a folder. */
export const fakeFilePicker =
  ({ temporary }: Container, names: string[]): FilePickerLibrary =>
  async ({ type = 'public.item', allowMultiSelection }) => {
    const allowed: unknown[] = [type].flat();
    const chosen = names
      .filter(
        (name) =>
          allowed.includes('public.item') ||
          allowed.includes(FILE_TYPES[extname(name)]?.nativeType),
      )
      .slice(0, allowMultiSelection ? Infinity : 1);
    if (chosen.length === 0) throw rejection('OPERATION_CANCELED');
    return chosen.map((name) => {
      const path = join(temporary, name);
      if (!name.endsWith('/'))
        return { uri: leave(path, name), name, ...FILE_TYPES[extname(name)] };
      mkdirSync(path);
      return { uri: pathToFileURL(path).href };
    }) as DocumentPickerResponse[];
  };

import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { SharingLibraries } from '../../../src/device/ios/sharing';
import { rejection } from './rejection';

/** react-native-share and the Quick Look viewer. Both need an encoded file URL. */
export function fakeSharing(owner: 'shares' | 'cancels' = 'shares') {
  const sent: { name: string; content: string }[] = [];
  const shown: { path: string; title: string | undefined }[] = [];
  const libraries: SharingLibraries = {
    share: {
      async open({ url = '', failOnCancel = true }) {
        if (owner === 'cancels') {
          if (failOnCancel) throw new Error('User did not share');
          return { success: false, dismissedAction: true, message: '' };
        }
        const path = fileURLToPath(url);
        sent.push({ name: basename(path), content: readFileSync(path, 'utf8') });
        return { success: true, message: 'com.apple.UIKit.activity.AirDrop' };
      },
    },
    async viewDocument(options) {
      const path = fileURLToPath('uri' in options ? options.uri : options.bookmark);
      if (!existsSync(path) || !/\.(txt|docx)$/.test(path)) {
        throw rejection('UNABLE_TO_OPEN_FILE_TYPE');
      }
      shown.push({ path, title: options.headerTitle });
      return null;
    },
  };
  return { libraries, sent, shown };
}

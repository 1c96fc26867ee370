import type { errorCodes, viewDocument } from '@react-native-documents/viewer';
import type Share from 'react-native-share';
import { DeviceError } from '../errors';
import type { Sharing } from '../files';
import { urlFromPath } from './fileUrl';
import { fieldsOf } from './nativeError';
import type { PresentSheet } from './sheets';

export interface SharingLibraries {
  share: Pick<typeof Share, 'open'>;
  viewDocument: typeof viewDocument;
}

const UNSUPPORTED: typeof errorCodes.UNABLE_TO_OPEN_FILE_TYPE = 'UNABLE_TO_OPEN_FILE_TYPE';

export function createSharing(libraries: SharingLibraries, present: PresentSheet): Sharing {
  async function share(path: string) {
    const { success } = await libraries.share.open({ url: urlFromPath(path), failOnCancel: false });
    return success ? 'shared' : 'dismissed';
  }

  async function quickLook(path: string, title: string) {
    try {
      await libraries.viewDocument({ uri: urlFromPath(path), headerTitle: title });
    } catch (error) {
      throw fieldsOf(error).code === UNSUPPORTED ? new DeviceError('unsupported', error) : error;
    }
  }

  return {
    share: (path) => present(() => share(path), 'dismissed'),
    quickLook: (path, title) => present(() => quickLook(path, title), undefined),
  };
}

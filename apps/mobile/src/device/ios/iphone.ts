import notifee from '@notifee/react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import DateTimePicker from '@react-native-community/datetimepicker';
import { pick } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { AppState, Linking } from 'react-native';
import scanner from 'react-native-document-scanner-plugin';
import * as fs from 'react-native-fs';
import { trigger } from 'react-native-haptic-feedback';
import { launchImageLibrary } from 'react-native-image-picker';
import * as localize from 'react-native-localize';
import { Images } from 'react-native-nitro-image';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import share from 'react-native-share';
import * as zipArchive from 'react-native-zip-archive';
import type { Device } from '../device';
import { createAlerts } from './alerts';
import { createDatabaseOpener } from './database';
import { createDatePicker } from './datePicker';
import { createFiles } from './files';
import { createForegroundWatch } from './foreground';
import { createImages } from './images';
import { createLinks } from './links';
import { createOpenedFiles } from './openedFiles';
import { createPdfView } from './pdfView';
import { createPickers } from './pickers';
import { readRegion } from './region';
import { createScheduler } from './scheduler';
import { createSharing } from './sharing';
import { createSheets } from './sheets';
import { createZip } from './zip';

/** Hands each native library to its adapter, and starts listening for taps and opened files. */
export function createIphone(): Device {
  const present = createSheets();
  return {
    clock: {
      now: () => Date.now(),
      // `Date` keeps a stale zone in Hermes. A new formatter asks iOS again.
      zone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    region: () => readRegion(localize),
    onForeground: createForegroundWatch(AppState),
    openDatabase: createDatabaseOpener(NitroSQLite),
    scheduler: createScheduler(notifee),
    alerts: createAlerts(notifee),
    files: createFiles(fs, async () => (await import('react-native-blob-util')).default.fs),
    openedFiles: createOpenedFiles(Linking),
    zip: createZip(zipArchive),
    sharing: createSharing({ share, viewDocument }, present),
    pickers: createPickers({ photos: launchImageLibrary, scanner, files: pick }, present),
    images: createImages(Images),
    links: createLinks(Linking),
    clipboard: { read: () => Clipboard.getString() },
    haptics: { success: () => trigger('notificationSuccess') },
    animatesNatively: true,
    views: {
      DatePicker: createDatePicker(DateTimePicker),
      PdfView: createPdfView(() => import('react-native-pdf')),
    },
  };
}

import type { Device } from '@betimes/mobile/src/device/device';
import { alerts } from './stand-ins/alerts';
import { clock } from './stand-ins/clock';
import { DatePicker } from './stand-ins/DatePicker';
import { files } from './stand-ins/files';
import { enterForeground, onForeground } from './stand-ins/foreground';
import { images } from './stand-ins/images';
import { openedFiles } from './stand-ins/openedFiles';
import { PdfView } from './stand-ins/PdfView';
import { openSettings } from './stand-ins/permission';
import { pickers } from './stand-ins/pickers';
import { region } from './stand-ins/region';
import { deliverDue, scheduler } from './stand-ins/scheduler';
import { sharing } from './stand-ins/sharing';

const DELIVERY_CHECK_MS = 500;

const loadZip = async () => (await import('./stand-ins/zip')).zip;

/** A phone made of the browser's own means. */
export function createBrowserDevice(openDatabase: Device['openDatabase']): Device {
  // A timer set for the reminder's time would miss a clock that jumps, as after sleep.
  setInterval(deliverDue, DELIVERY_CHECK_MS);
  window.addEventListener('focus', enterForeground);
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') enterForeground();
  });

  return {
    clock,
    region,
    onForeground,
    openDatabase,
    scheduler,
    alerts,
    files,
    openedFiles,
    zip: {
      pack: async (...args) => (await loadZip()).pack(...args),
      list: async (...args) => (await loadZip()).list(...args),
      unpack: async (...args) => (await loadZip()).unpack(...args),
    },
    sharing,
    pickers,
    images,
    links: { open: async (url) => void window.open(url, '_blank', 'noreferrer'), openSettings },
    clipboard: { read: () => navigator.clipboard.readText().catch(() => '') },
    // A desktop has nothing to buzz.
    haptics: { success() {} },
    animatesNatively: false,
    views: { DatePicker, PdfView },
  };
}

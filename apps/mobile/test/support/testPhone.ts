import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Region } from '@betimes/shared/format';
import type { Database } from '../../src/device/database';
import type { Device } from '../../src/device/device';
import { createMailbox } from '../../src/device/mailbox';
import type { PickedFile } from '../../src/device/media';
import { finishLaunch, launch } from '../../src/features/launch/launch';
import type { Services } from '../../src/store/services';
import { createMemoryScheduler } from './memoryScheduler';
import { openNodeDatabase } from './nodeDatabase';
import { createNodeFiles, filesUnder } from './nodeFiles';
import { nodeZip } from './nodeZip';

export const US: Region = {
  locale: 'en-US',
  currency: 'USD',
  decimalSeparator: '.',
  uses24HourClock: false,
};
export const GERMANY: Region = {
  locale: 'de-DE',
  currency: 'EUR',
  decimalSeparator: ',',
  uses24HourClock: true,
};

const DATABASE = 'Library/betimes.db';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone in Node: real SQLite and real files in a folder of its own, and a clock that a test moves. */
export function createTestPhone({
  now = '2027-06-01T10:00Z',
  zone = 'Europe/Berlin',
  region = US,
} = {}) {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'betimes-'));
  const { center, scheduler, alerts } = createMemoryScheduler(now);
  const opened = createMailbox<string>();
  const foregroundListeners = new Set<() => void>();
  let received: string[] = [];
  let connection: Database | null = null;
  const takePicked = async (): Promise<PickedFile[]> => state.picked.splice(0);
  const notAnImage = () => Promise.reject(new Error('Not an image.'));

  const state = {
    container: `${root}/container`,
    zone,
    region,
    clipboard: '',
    /** What the next picker gives. */
    picked: [] as PickedFile[],
    shareAnswer: 'shared' as 'shared' | 'dismissed',
    /** What the share sheet was given, copied out of the container. */
    shared: [] as { name: string; path: string }[],
    openedLinks: [] as string[],
  };

  const device: Device = {
    clock: { now: center.now, zone: () => state.zone },
    region: () => state.region,
    onForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    async openDatabase() {
      await connection?.close();
      return (connection = openNodeDatabase(`${state.container}/${DATABASE}`));
    },
    scheduler,
    alerts,
    files: createNodeFiles(state.container),
    openedFiles: { onOpen: opened.listen, received: async () => received },
    zip: { ...nodeZip },
    sharing: {
      async share(file) {
        const name = path.basename(file);
        const copy = `${fs.mkdtempSync(`${root}/shared-`)}/${name}`;
        fs.copyFileSync(file, copy);
        state.shared.push({ name, path: copy });
        return state.shareAnswer;
      },
      quickLook: async () => undefined,
    },
    pickers: { photos: takePicked, scan: takePicked, files: takePicked, fileToImport: takePicked },
    images: { measure: notAnImage, resize: notAnImage, uri: async (file) => `file://${file}` },
    links: {
      open: async (url) => void state.openedLinks.push(url),
      openSettings: async () => void state.openedLinks.push('app-settings:'),
    },
    clipboard: { read: async () => state.clipboard },
    haptics: { success: () => undefined },
    views: { DatePicker: () => null, PdfView: () => null },
    animatesNatively: false,
  };

  return Object.assign(state, {
    device,
    notifications: center,
    databasePath: () => `${state.container}/${DATABASE}`,
    /** Every file in the container but the database. */
    storedFiles: () => filesUnder(state.container).filter((file) => file !== DATABASE),
    pendingTimes: () => center.pending().map(({ fireAt }) => fireAt.replace(':00.000Z', 'Z')),
    foreground: () => foregroundListeners.forEach((listener) => listener()),

    /** Starts the app, or starts it again, and waits for its reminders and its sweep. */
    async launch(): Promise<Services> {
      const services = await launch(device);
      await finishLaunch(services);
      received = [];
      return services;
    },

    /** Hands the app a copy of a file, as the share sheet of another app does. */
    openWithApp(file: string): string {
      const copy = `${device.files.documents}/Inbox/${path.basename(file)}`;
      fs.cpSync(file, copy);
      received.push(copy);
      opened.post(copy);
      return copy;
    },

    /** Gives the container a new path, as an update of the app does. */
    async moveContainer() {
      await connection?.close();
      fs.renameSync(state.container, (state.container += '-moved'));
      device.files = createNodeFiles(state.container);
    },

    async dispose() {
      await connection?.close();
      fs.rmSync(root, { recursive: true, force: true });
    },
  });
}

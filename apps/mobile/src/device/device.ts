import type { Region } from '@betimes/shared/format';
import type { Database } from './database';
import type { Files, OpenedFiles, Sharing, Zip } from './files';
import type { Images, Pickers } from './media';
import type { Alerts, ReminderScheduler } from './notifications';
import type { NativeViews } from './views';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** The IANA name of the zone that the phone is in at this moment. */
  zone(): string;
}

/** All that Betimes needs from a phone. An entry point hands one to `<App>`. */
export interface Device {
  clock: Clock;
  region(): Region;
  /** Tells of each return to the foreground, but not of the launch. Returns its unsubscribe. */
  onForeground(listener: () => void): () => void;
  /** May be called again after a failure, whether or not the last connection was closed. */
  openDatabase(): Promise<Database>;
  scheduler: ReminderScheduler;
  alerts: Alerts;
  files: Files;
  openedFiles: OpenedFiles;
  zip: Zip;
  sharing: Sharing;
  pickers: Pickers;
  images: Images;
  links: { open(url: string): Promise<void>; openSettings(): Promise<void> };
  /** Reading raises the iOS paste prompt, and a refusal reads as empty. */
  clipboard: { read(): Promise<string> };
  haptics: { success(): void };
  views: NativeViews;
  /** Whether `Animated` can run off the JavaScript thread. */
  animatesNatively: boolean;
}

import type { Files } from '../../device/files';
import { measureDirectoryBytes } from './disk';

// A poll lists every file, so the interval grows with the file count.
const BASE_INTERVAL_MS = 250;
const INTERVAL_MS_PER_FILE = 5;
const MAX_INTERVAL_MS = 3000;

/**
 * Polls `directory` until `stop` is called, and aborts `signal` once it holds more than `maxBytes`.
 *
 * The native zip library inflates an entry to the end of its deflate stream, ignoring both of the
 * declared sizes. Without this, a zip bomb that understates them would fill the disk.
 */
export function startSizeMonitor(
  files: Files,
  directory: string,
  { maxBytes, fileCount }: { maxBytes: number; fileCount: number },
) {
  const controller = new AbortController();
  let isMeasuring = false;

  async function checkSize(): Promise<void> {
    if (isMeasuring) return;
    isMeasuring = true;
    // A listing can fail while files are being written. The next poll retries.
    const actualBytes = await measureDirectoryBytes(files, directory).catch(() => 0);
    isMeasuring = false;
    if (actualBytes > maxBytes) controller.abort();
  }

  const intervalMs = Math.min(BASE_INTERVAL_MS + fileCount * INTERVAL_MS_PER_FILE, MAX_INTERVAL_MS);
  const timer = setInterval(checkSize, intervalMs);
  return { signal: controller.signal, stop: () => clearInterval(timer) };
}

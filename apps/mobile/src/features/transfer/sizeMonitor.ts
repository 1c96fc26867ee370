import type { Files } from '../../device/files';
import { measureDirectoryBytes } from './disk';

const MIN_POLL_INTERVAL_MS = 250;
/** A poll lists every file, so an archive with many entries is polled less often. */
const POLL_INTERVAL_MS_PER_FILE = 0.5;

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

  async function checkSize(): Promise<void> {
    // A listing can fail while files are being written. The next poll retries.
    const actualBytes = await measureDirectoryBytes(files, directory).catch(() => 0);
    if (actualBytes > maxBytes) controller.abort();
  }

  const intervalMs = Math.max(MIN_POLL_INTERVAL_MS, fileCount * POLL_INTERVAL_MS_PER_FILE);
  const timer = setInterval(checkSize, intervalMs);
  return { signal: controller.signal, stop: () => clearInterval(timer) };
}

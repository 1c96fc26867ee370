import { DeviceError } from '@betimes/mobile/src/device/errors';
import type { Sharing } from '@betimes/mobile/src/device/files';
import { showDialog } from '../phone/dialog';
import { files } from './files';
import { nameOf, readFile } from './opfs';

const OUTBOX = '/outbox';
const KEPT_DOWNLOADS = 2;
const TEXT_LIKE = /\.(txt|text|md|csv|tsv|json|log|xml|html?|eml|ics)$/i;
const SHOWN_BYTES = 100_000;

/**
 * The app deletes a shared file as soon as the sheet closes, and a page can't tell when a download
 * has ended. So the browser reads a copy, which a later share clears away.
 */
async function copyForDownload(path: string): Promise<File> {
  await files.makeFolder(OUTBOX);
  const numbers = (await files.list(OUTBOX)).map(({ name }) => Number(name)).sort((a, b) => b - a);
  for (const old of numbers.slice(KEPT_DOWNLOADS - 1)) await files.remove(`${OUTBOX}/${old}`);
  const copy = `${OUTBOX}/${(numbers[0] ?? 0) + 1}`;
  await files.copy(path, copy);
  return readFile(copy);
}

export const sharing: Sharing = {
  async share(path) {
    const content = new Blob([await copyForDownload(path)], { type: 'application/octet-stream' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = nameOf(path);
    link.click();
    URL.revokeObjectURL(link.href);
    return 'shared';
  },

  async quickLook(path, title) {
    if (!TEXT_LIKE.test(path)) throw new DeviceError('unsupported');
    const text = await (await readFile(path)).slice(0, SHOWN_BYTES).text();
    void showDialog({ title, content: <pre tabIndex={0}>{text}</pre>, choices: ['Done'] });
  },
};

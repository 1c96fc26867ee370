import type { Page } from '@playwright/test';
import type { Phone, TestFile } from './phone';

export const fixture = (name: string) => `${import.meta.dirname}/../fixtures/${name}`;

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const TRIAL = {
  title: 'Reelhouse',
  type: 'trial',
  deadlineDate: '2027-06-08',
  amount: 12,
} as const;

export const openTrial = (page: Page) =>
  page
    .getByRole('button', { name: /^Reelhouse/ })
    .first()
    .click();

export async function attach(phone: Phone, source: string, files: TestFile[]) {
  await button(phone.page, 'Add attachment').click();
  await phone.chooseFiles(button(phone.page, source), files);
}

/** A till receipt, with a red mark in its top left corner that shows which way is up. */
export async function receipt(page: Page, name: string, width: number, height: number) {
  const mimeType = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
  const url = await page.evaluate(
    ({ width, height, mimeType }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d');
      const unit = width / 12;
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, width, height);
      pen.fillStyle = 'red';
      pen.fillRect(0, 0, unit, unit);
      pen.fillStyle = 'black';
      pen.font = `${unit / 2}px monospace`;
      for (let line = 1; (line + 1) * unit < height; line++)
        pen.fillText(`Article ${line}`.padEnd(28, '.') + '4.50', unit, (line + 1) * unit);
      return canvas.toDataURL(mimeType);
    },
    { width, height, mimeType },
  );
  return { name, mimeType, buffer: Buffer.from(url.split(',')[1], 'base64') };
}

/** What the bytes of a receipt really hold. */
export async function inspect(page: Page, { buffer }: { buffer: Buffer }) {
  const picture = await page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const { width, height } = bitmap;
    const pen = new OffscreenCanvas(width, 10).getContext('2d', { willReadFrequently: true });
    pen.drawImage(bitmap, 0, 0);
    const isRed = (x) => pen.getImageData(x, 5, 1, 1).data[1] < 100;
    const mark = isRed(5) ? 'top left' : isRed(width - 5) ? 'top right' : 'bottom';
    return { width, height, mark };
  }, buffer.toString('base64'));
  return { ...picture, isJpeg: buffer.readUInt16BE() === 0xffd8 };
}

/** Takes the stored files that end in this way from under the app. */
export const loseFiles = (page: Page, ending: string) =>
  page.evaluate(async (ending) => {
    const documents = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('Documents');
    const proof = await documents.getDirectoryHandle('proof');
    for (const name of await Array.fromAsync(proof.keys()))
      if (name.endsWith(ending)) await proof.removeEntry(name);
  }, ending);

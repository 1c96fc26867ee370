import { attachFiles } from '@betimes/mobile/src/features/proof/attach';
import { appServices } from './appReady';
import type { SeedItem } from './seed';
import { files } from './stand-ins/files';
import { writeFile } from './stand-ins/opfs';

const WIDTH = 600;
const HEIGHT = 640;
const MARGIN = 48;

function drawReceipt({ title, merchant = '', startDate, amount }: SeedItem): Promise<Blob> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error("OffscreenCanvas.getContext('2d') returned null.");
  const price = (amount ?? 0).toFixed(2);

  context.fillStyle = '#FFFDF7';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#2C2C28';
  context.fillRect(MARGIN, 220, WIDTH - 2 * MARGIN, 2);
  context.fillRect(MARGIN, 350, WIDTH - 2 * MARGIN, 2);

  context.textAlign = 'center';
  context.font = 'bold 36px monospace';
  context.fillText(merchant.toUpperCase(), WIDTH / 2, 110);
  context.font = '30px monospace';
  context.fillText(startDate ?? '', WIDTH / 2, 170);
  context.fillText('Keep this receipt', WIDTH / 2, 550);
  context.textAlign = 'left';
  context.fillText(title, MARGIN, 295);
  context.fillText('TOTAL', MARGIN, 425);
  context.textAlign = 'right';
  context.fillText(price, WIDTH - MARGIN, 295);
  context.fillText(price, WIDTH - MARGIN, 425);
  return canvas.convertToBlob({ type: 'image/png' });
}

/** Attaches a generated receipt to the most recently saved item that has `item.title`. */
export async function attachSampleReceipt(item: SeedItem): Promise<void> {
  const services = await appServices();
  const [row] = await services.db.query<{ id: string }>(
    'SELECT id FROM items WHERE title = ? ORDER BY createdAt DESC LIMIT 1',
    [item.title],
  );
  if (!row) throw new Error(`No saved item has title "${item.title}".`);

  const path = `${files.temporary}/${crypto.randomUUID()}.png`;
  await writeFile(path, await drawReceipt(item));
  await attachFiles(services, row.id, 'scan', [
    { path, name: 'Receipt.png', mimeType: 'image/png' },
  ]);
}

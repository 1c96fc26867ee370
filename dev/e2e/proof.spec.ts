import {
  attach,
  button,
  fixture,
  inspect,
  loseFiles,
  openTrial,
  receipt,
  TRIAL,
} from './support/proof';
import { expect, test } from './support/test';

const PHOTO = 'Photo Jun 1, 2027.jpg';

/** An Exif segment with orientation 6: the picture is upright after a quarter turn clockwise. */
const QUARTER_TURN = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

const count = (page, files: number) =>
  page.getByRole('heading', { name: `Proof · ${files} of 10` });
const pdfOf = (name: string, bytes: number) => ({ name, buffer: Buffer.alloc(bytes, '%PDF') });

async function shared(phone, name: string) {
  await button(phone.page, name).click();
  return phone.download(button(phone.page, 'Share file'));
}

test.beforeEach(async ({ page, phone }) => {
  await phone.seed([TRIAL]);
  await openTrial(page);
});

test('a 30 MB PDF gets an error toast, and the count stays', async ({ page, phone }) => {
  await attach(phone, 'Files', [pdfOf('Manual.pdf', 30_000_000)]);
  await expect(page.getByRole('alert').filter({ hasText: 'Manual.pdf' })).toContainText('25 MB');
  await expect(count(page, 0)).toBeVisible();
});

test('a scanned receipt gets a thumbnail and still opens after a restart', async ({
  page,
  phone,
}) => {
  const name = 'Scan Jun 1, 2027.jpg';
  await attach(phone, 'Scan document', [await receipt(page, 'page.png', 600, 900)]);
  await expect(button(page, name).locator('img')).toHaveJSProperty('naturalWidth', 600);

  await phone.relaunch();
  await openTrial(page);
  await button(page, name).click();
  await expect(page.getByRole('img', { name })).toHaveJSProperty('naturalHeight', 900);
});

test('an alert leads to "I cancelled", and then to attaching a screenshot', async ({
  page,
  phone,
}) => {
  const offer = button(page, 'Attach the confirmation');
  await attach(phone, 'Files', [fixture('terms.pdf')]);
  await expect(count(page, 1)).toBeVisible();
  await expect(offer).toBeHidden();
  await phone.relaunch();

  await phone.setClock((await phone.pending())[0].fireAt);
  await phone.banners.getByRole('button', { name: /Reelhouse/ }).click();
  await button(page, 'I cancelled').click();
  await offer.click();
  await phone.chooseFiles(button(page, 'Photo library'), [
    await receipt(page, 'screenshot.png', 1170, 2532),
  ]);

  await expect(button(page, 'Photo Jun 5, 2027.jpg')).toBeVisible();
  await expect(count(page, 2)).toBeVisible();
  await expect(offer).toBeHidden();
  expect(await phone.pending()).toEqual([]);
});

test('a photo that the camera stored sideways is upright when viewed and shared', async ({
  page,
  phone,
}) => {
  const { buffer, ...photo } = await receipt(page, 'IMG_2210.jpg', 4032, 3024);
  const turned = Buffer.concat([buffer.subarray(0, 2), QUARTER_TURN, buffer.subarray(2)]);
  await attach(phone, 'Photo library', [{ ...photo, buffer: turned }]);

  const file = await shared(phone, PHOTO);
  await expect(page.getByRole('img', { name: PHOTO })).toHaveJSProperty('naturalHeight', 2000);
  expect(file.name).toBe(PHOTO);
  expect(await inspect(page, file)).toEqual({
    width: 1500,
    height: 2000,
    mark: 'top right',
    isJpeg: true,
  });
});

test('a long receipt from Files stays 1,000 px wide, and is renamed for its new type', async ({
  page,
  phone,
}) => {
  await attach(phone, 'Files', [await receipt(page, 'Groceries.png', 1170, 9000)]);
  const file = await shared(phone, 'Groceries.jpg');
  expect(file.name).toBe('Groceries.jpg');
  expect(await inspect(page, file)).toMatchObject({ width: 1000, height: 7692, isJpeg: true });
});

test('a 31 MB photo is kept, because the limit is on the stored size', async ({ page, phone }) => {
  const photo = await receipt(page, 'large.jpg', 8064, 6048);
  await attach(phone, 'Photo library', [
    { ...photo, buffer: Buffer.concat([photo.buffer], 31_000_000) },
  ]);
  const file = await shared(phone, PHOTO);
  expect(await inspect(page, file)).toMatchObject({ width: 2000, height: 1500 });
  await expect(page.getByText(`${Math.round(file.buffer.length / 1000)} KB`)).toBeVisible();
});

test('of several files, those that fit are kept and the others named with the reason', async ({
  page,
  phone,
}) => {
  const bills = Array.from({ length: 11 }, (_, index) => pdfOf(`Bill ${index + 1}.pdf`, 100));
  await attach(phone, 'Files', [pdfOf('Manual.pdf', 26_000_000), ...bills]);

  const sheet = page.getByRole('dialog', { name: "Couldn't attach 2 files" });
  await expect(sheet.getByRole('group')).toHaveText([/Manual.pdf.*25 MB/, /Bill 11.pdf.*10 files/]);
  await button(page, 'Done').click();
  await expect(count(page, 10)).toBeVisible();
  await expect(page.getByText('Delete a file to add another')).toBeVisible();
  await expect(button(page, 'Add attachment')).toBeHidden();
});

test('cancelling a picker says nothing', async ({ page, phone }) => {
  const app = page.getByRole('main');
  for (const source of ['Photo library', 'Scan document', 'Files']) {
    await attach(phone, source, []);
    await expect(page.getByText(source, { exact: true })).toBeHidden();
    await expect(count(page, 0)).toBeVisible();
    await expect(app.getByText(/Attached|Couldn't/)).toHaveCount(0, { timeout: 1000 });
  }
});

test('a missing file says so, and can be removed', async ({ page, phone }) => {
  await attach(phone, 'Files', [fixture('terms.pdf')]);
  await expect(count(page, 1)).toBeVisible();
  await loseFiles(page, '.pdf');
  await phone.relaunch();
  await openTrial(page);

  await expect(page.getByText('File not found')).toBeVisible();
  await button(page, 'Remove terms.pdf').click();
  await expect(count(page, 0)).toBeVisible();
});

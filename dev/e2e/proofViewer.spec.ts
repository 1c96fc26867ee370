import AxeBuilder from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import { attach, button, fixture, openTrial, receipt, TRIAL } from './support/proof';
import { expect, test } from './support/test';

const SCREEN_WIDTH = 390;

test.beforeEach(async ({ page, phone }) => {
  await phone.seed([TRIAL]);
  await openTrial(page);
});

/** Opens a long receipt, and gives a function that says where on the screen it lies. */
async function openLongReceipt(phone) {
  const { page } = phone;
  await attach(phone, 'Files', [await receipt(page, 'long.png', 1000, 7700)]);
  await button(page, 'long.png').click();
  return () => page.getByRole('img', { name: 'long.png' }).boundingBox();
}

test('a long receipt opens at full width from its top, and pans to its end but no further', async ({
  page,
  phone,
}) => {
  const box = await openLongReceipt(phone);
  const { y: top, width } = await box();
  expect(width).toBeCloseTo(SCREEN_WIDTH, 0);
  expect(top).toBeGreaterThan(0);

  for (let drags = 0; drags < 7; drags++) {
    await page.mouse.move(200, 650);
    await page.mouse.down();
    await page.mouse.move(150, 150, { steps: 8 });
    await page.mouse.up();
  }
  const { x, y, height } = await box();
  const share = await button(page, 'Share file').boundingBox();
  expect(x).toBeCloseTo(0, 0);
  expect(y + height).toBeLessThan(share.y);
  expect(y + height).toBeGreaterThan(share.y - 80);
});

test('a double tap zooms in on its spot, and another zooms out', async ({ page, phone }) => {
  const box = await openLongReceipt(phone);
  const width = async () => Math.round((await box()).width);
  expect(await width()).toBe(SCREEN_WIDTH);
  await page.mouse.dblclick(100, 300, { delay: 30 });
  await expect.poll(width).toBe(SCREEN_WIDTH * 2.5);
  expect((await box()).x).toBeCloseTo(100 - 100 * 2.5, 0);
  await page.mouse.dblclick(100, 300, { delay: 30 });
  await expect.poll(width).toBe(SCREEN_WIDTH);
});

async function performPinch(page, startRadius: number, endRadius: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const radius = startRadius + ((endRadius - startRadius) * step) / 10;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: 195, y: 400 + offset })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('with two fingers', () => {
  test.use({ hasTouch: true, deviceScaleFactor: 3 });

  test('a pinch zooms in, and out until the whole image shows', async ({ page, phone }) => {
    const box = await openLongReceipt(phone);
    expect((await box()).width).toBeCloseTo(SCREEN_WIDTH, 0);
    await performPinch(page, 50, 250);
    expect((await box()).width).toBeGreaterThan(SCREEN_WIDTH * 2);
    for (let pinches = 0; pinches < 3; pinches++) await performPinch(page, 250, 30);
    await expect(page.getByRole('img', { name: 'long.png' })).toBeInViewport({ ratio: 0.99 });
    expect((await box()).height).toBeGreaterThan(600);
  });

  test('two quick pinches do not count as a double tap', async ({ page, phone }) => {
    await page.clock.install();
    const getBox = await openLongReceipt(phone);
    await getBox();
    // With timers paused, the double tap's timeout cannot expire on a slow machine.
    await page.clock.pauseAt(Date.now() + 60_000);
    await performPinch(page, 110, 30);
    await performPinch(page, 110, 30);
    await page.clock.runFor(1000);
    expect((await getBox()).width).toBeLessThan(SCREEN_WIDTH / 2);
  });
});

test('a PDF is drawn, renamed, shared under its new name and deleted', async ({ page, phone }) => {
  await attach(phone, 'Files', [fixture('terms.pdf')]);
  await button(page, 'terms.pdf').click();
  await expect(page.getByRole('img', { name: 'Page 1' })).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByText('2 pages')).toBeVisible();

  await button(page, 'Rename').click();
  await page.getByLabel('File name').fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByLabel('File name').fill('Terms 6/2027');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Terms 6/2027' })).toBeVisible();
  expect(await phone.download(button(page, 'Share file'))).toEqual({
    name: 'Terms 6-2027.pdf',
    buffer: readFileSync(fixture('terms.pdf')),
  });

  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'Proof · 0 of 10' })).toBeVisible();
});

test('a locked PDF, a corrupt PDF and a damaged image each say what is wrong', async ({
  page,
  phone,
}) => {
  const buffer = Buffer.from('This download was cut short.');
  await attach(phone, 'Files', [
    fixture('locked.pdf'),
    { name: 'cut.pdf', buffer },
    { name: 'cut.jpg', buffer },
  ]);
  await button(page, 'locked.pdf').click();
  await expect(page.getByText('This PDF is locked')).toBeVisible();
  await button(page, 'Next file').click();
  await expect(page.getByText("This PDF can't be read")).toBeVisible();
  await button(page, 'Next file').click();
  await expect(page.getByText("This image can't be shown")).toBeVisible();
  await button(page, 'Previous file').click();
  await expect(page.getByText('File 2 of 3')).toBeVisible();
});

test('another type opens in Quick Look, and keeps its actions in a menu', async ({
  page,
  phone,
}) => {
  const note = { name: 'Chat.txt', buffer: Buffer.from('Your refund is on its way.') };
  await attach(phone, 'Files', [note]);
  await button(page, 'Chat.txt').click();
  await expect(page.getByText('Your refund is on its way.')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Options for Chat.txt').click();
  await expect(page.getByRole('dialog').getByRole('button')).toContainText([
    'Share file',
    'Rename',
    'Delete',
  ]);
  expect(await phone.download(button(page, 'Share file'))).toEqual(note);
});

test("a type that Quick Look can't show is offered for sharing", async ({ page, phone }) => {
  const key = { name: 'product.lic', buffer: Buffer.from([1, 2, 3]) };
  await attach(phone, 'Files', [key]);
  await button(page, 'product.lic').click();
  await expect(page.getByRole('dialog', { name: 'No preview for this file' })).toBeVisible();
  expect(await phone.download(button(page, 'Share file'))).toEqual(key);
});

test('the files and the viewer are accessible', async ({ page, phone }) => {
  const violations = async () =>
    (await new AxeBuilder({ page }).include('main').analyze()).violations;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await attach(phone, 'Files', [
    await receipt(page, 'till.png', 600, 900),
    { name: 'Chat.txt', buffer: Buffer.from('Hello') },
  ]);
  await expect(button(page, 'Chat.txt')).toBeVisible();
  expect(await violations()).toEqual([]);
  await button(page, 'till.png').click();
  await expect(page.getByRole('img', { name: 'till.png' })).toBeVisible();
  expect(await violations()).toEqual([]);
});

import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';

const SHOWN = [
  'large-light/list-full',
  'large-light/editor-pasted',
  'large-light/detail-trial',
  'large-dark/money-overview',
];

test("the README's picture", async ({ page }) => {
  const images = SHOWN.map((name) => {
    const png = readFileSync(`${import.meta.dirname}/out/${name}.png`, 'base64');
    return `<img src="data:image/png;base64,${png}" style="width: 250px; border-radius: 20px">`;
  });
  await page.setViewportSize({ width: 1200, height: 700 });
  await page.setContent(
    `<main style="display: inline-flex; gap: 14px; padding: 14px; background: #DDE3DC">${images.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: `${import.meta.dirname}/../../docs/screens.png` });
});

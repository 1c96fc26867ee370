import { test } from '../e2e/support/test';
import { tours } from '../e2e/support/tours';

const SMALL = { width: 375, height: 667 };
const LARGE = { width: 430, height: 932 };

const LOOKS = {
  'large-light': { viewport: LARGE, colorScheme: 'light', textScale: 1 },
  'large-dark': { viewport: LARGE, colorScheme: 'dark', textScale: 1 },
  'small-light': { viewport: SMALL, colorScheme: 'light', textScale: 1 },
  'small-dark-big-text': { viewport: SMALL, colorScheme: 'dark', textScale: 1.5 },
} as const;

for (const [look, { textScale, ...options }] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use(options);
    for (const { name, walk } of tours) {
      test(name, async ({ page, phone }) => {
        await phone.setTextScale(textScale);
        await walk(phone, async (stop) => {
          await page.screenshot({ path: `${import.meta.dirname}/out/${look}/${name}-${stop}.png` });
        });
      });
    }
  });
}

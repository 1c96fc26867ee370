import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/test';
import { tours } from './support/tours';

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Controls with no name or no room for a thumb. The date picker is the system's on a phone. */
const poorControls = (page: Page) =>
  page
    .locator(
      '#app :is(button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]):not(.date-picker *)',
    )
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(
          ({ ariaLabel, offsetWidth, offsetHeight }) =>
            !ariaLabel || Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(
          ({ ariaLabel, offsetWidth, offsetHeight }) =>
            `${ariaLabel}: ${offsetWidth} x ${offsetHeight}`,
        ),
    );

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({
      colorScheme,
      viewport: { width: 375, height: 667 },
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    for (const { name, walk } of tours) {
      test(`${name}: axe finds nothing serious, and every control has a name and 44 pt`, async ({
        page,
        phone,
      }) => {
        test.slow();
        await walk(phone, async (stop) => {
          expect.soft(await seriousViolations(page), stop).toEqual([]);
          expect.soft(await poorControls(page), stop).toEqual([]);
        });
      });
    }
  });
}

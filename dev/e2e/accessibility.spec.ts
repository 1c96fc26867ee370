import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/test';
import { runScenario, SCENARIO_NAMES } from './support/uiScenarios';

const MIN_TARGET_SIZE = 44;
// Excludes the date picker stand-in, which is a system control on iOS.
const CONTROL_SELECTOR =
  '#app :is(button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]):not(.date-picker *)';

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function findControlViolations(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        label: element.ariaLabel,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  expect(controls).not.toEqual([]);
  return controls.filter(
    ({ label, width, height }) => !label || width < MIN_TARGET_SIZE || height < MIN_TARGET_SIZE,
  );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({
      colorScheme,
      viewport: { width: 375, height: 667 },
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    for (const scenarioName of SCENARIO_NAMES) {
      test(`the ${scenarioName} screens have no accessibility violations`, async ({
        page,
        phone,
      }) => {
        test.slow();
        await runScenario(scenarioName, phone, async (stateName) => {
          expect.soft(await findAxeViolations(page), stateName).toEqual([]);
          expect.soft(await findControlViolations(page), stateName).toEqual([]);
        });
      });
    }
  });
}

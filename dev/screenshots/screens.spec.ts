import { test } from '../e2e/support/test';
import { runScenario, SCENARIO_NAMES } from '../e2e/support/uiScenarios';

const SMALL_VIEWPORT = { width: 375, height: 667 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

const DISPLAY_CONFIGS = {
  'large-light': { viewport: LARGE_VIEWPORT, colorScheme: 'light', textScale: 1 },
  'large-dark': { viewport: LARGE_VIEWPORT, colorScheme: 'dark', textScale: 1 },
  'small-light': { viewport: SMALL_VIEWPORT, colorScheme: 'light', textScale: 1 },
  'small-dark-large-text': { viewport: SMALL_VIEWPORT, colorScheme: 'dark', textScale: 1.5 },
} as const;

for (const [configName, { textScale, ...contextOptions }] of Object.entries(DISPLAY_CONFIGS)) {
  const outputDirectory = `${import.meta.dirname}/out/${configName}`;
  test.describe(configName, () => {
    test.use(contextOptions);
    for (const scenarioName of SCENARIO_NAMES) {
      test(scenarioName, async ({ page, phone }) => {
        test.slow();
        await phone.setTextScale(textScale);
        await runScenario(scenarioName, phone, async (stateName) => {
          await page.screenshot({ path: `${outputDirectory}/${scenarioName}-${stateName}.png` });
        });
      });
    }
  });
}

import { test } from '../e2e/support/test';
import { runScenario } from '../e2e/support/uiScenarios';

const OUTPUT_PATH = `${import.meta.dirname}/../../docs/screens.png`;
// Wide enough for the preview to draw its phone frame and status bar.
const FRAMED_VIEWPORT = { width: 1000, height: 900 };

const README_SCREENS = [
  { scenarioName: 'list', stateName: 'full', colorScheme: 'light' },
  { scenarioName: 'editor', stateName: 'pasted', colorScheme: 'light' },
  { scenarioName: 'detail', stateName: 'trial', colorScheme: 'light' },
  { scenarioName: 'detail', stateName: 'return', colorScheme: 'dark' },
  { scenarioName: 'money', stateName: 'overview', colorScheme: 'dark' },
] as const;

test('renders the README image', async ({ newPhone, context }) => {
  test.setTimeout(300_000);
  const imageTags: string[] = [];
  for (const { scenarioName, stateName, colorScheme } of README_SCREENS) {
    const phone = await newPhone({ viewport: FRAMED_VIEWPORT, colorScheme });
    await runScenario(scenarioName, phone, async (currentStateName) => {
      if (currentStateName !== stateName) return;
      const png = await phone.page.locator('#app').screenshot();
      imageTags.push(`<img src="data:image/png;base64,${png.toString('base64')}">`);
    });
  }

  const page = await context.newPage();
  await page.setViewportSize({ width: 1300, height: 600 });
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 12px; padding: 12px; background: #DDE3DC }
      img { width: 208px; border-radius: 27px }
    </style>
    <main>${imageTags.join('')}</main>`);
  await page.locator('main').screenshot({ path: OUTPUT_PATH });
});

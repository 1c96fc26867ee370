// Draws the app icons and the launch screen's picture from brand/mark.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { darkColors as dark, lightColors as light } from '../../packages/theme/src/colors';
import { chromiumPath } from '../chromium';

interface Picture {
  file: string;
  pixels: number;
  /** A CSS background. With one, Chromium writes no alpha channel, as the App Store demands. */
  ground?: string;
  /** Colours for the mark's parts, by their ids, in place of its own. */
  parts?: Record<string, string>;
}

const ROOT = join(import.meta.dirname, '../..');
const CATALOG = join(ROOT, 'apps/mobile/ios/Betimes/Images.xcassets');
const LAUNCH_POINTS = 160;
const ON_DARK = { glass: dark.calm.fill, sand: light.calm.wash };

const icon = (form: string) => ({ file: `AppIcon.appiconset/icon-${form}.png`, pixels: 1024 });
const launchMark = (form: string, scale: number) => ({
  file: `LaunchMark.imageset/mark-${form}@${scale}x.png`,
  pixels: LAUNCH_POINTS * scale,
});

const PICTURES: Picture[] = [
  {
    ...icon('light'),
    ground: light.calm.text,
    parts: { glass: light.ground, sand: light.calm.fill },
  },
  { ...icon('dark'), ground: dark.ground, parts: ON_DARK },
  // iOS colours this one itself, by the brightness of each pixel.
  {
    ...icon('tinted'),
    ground: '#000',
    parts: { glass: '#fff', sand: '#888', coin: '#555', rim: '#fff', tick: '#fff' },
  },
  ...[2, 3].flatMap((scale) => [
    launchMark('light', scale),
    { ...launchMark('dark', scale), parts: ON_DARK },
  ]),
];

const mark = readFileSync(join(ROOT, 'brand/mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: chromiumPath() });
try {
  for (const { file, pixels, ground, parts = {} } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    const rules = [
      `body { margin: 0; background: ${ground ?? 'none'} } svg { display: block }`,
      ...Object.entries(parts).map(([id, color]) => `#${id} { color: ${color} }`),
    ];
    await page.setContent(`<style>${rules.join(' ')}</style>${mark}`);
    await page.screenshot({ path: join(CATALOG, file), omitBackground: !ground });
    console.log(file);
  }
} finally {
  await browser.close();
}

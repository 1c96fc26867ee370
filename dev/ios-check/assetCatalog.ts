import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

const ICON_PIXELS = 1024;
const PNG_RGB = 2;

/** The App Store refuses an icon that has an alpha channel, even an unused one. */
function checkIcon(path: string): void {
  const png = readFileSync(path);
  const [width, height, colorType] = [png.readUInt32BE(16), png.readUInt32BE(20), png[25]];
  assert(width === ICON_PIXELS && height === ICON_PIXELS, `${path} is ${width} by ${height}.`);
  assert(colorType === PNG_RGB, `${path} must be RGB, with no alpha channel.`);
}

export function checkAssetCatalog(catalog: string, iconName: string): void {
  const pictures = readdirSync(catalog, { recursive: true, encoding: 'utf8' })
    .filter((file) => basename(file) === 'Contents.json')
    .flatMap((file) => {
      const { images = [] }: { images?: { filename?: string }[] } = JSON.parse(
        readFileSync(join(catalog, file), 'utf8'),
      );
      return images.flatMap(({ filename }) =>
        filename ? join(catalog, dirname(file), filename) : [],
      );
    });
  for (const path of pictures) assert(existsSync(path), `${path} is missing.`);

  const icons = pictures.filter((path) => basename(dirname(path)) === `${iconName}.appiconset`);
  assert(icons.length > 0, `The asset catalog has no ${iconName}.`);
  icons.forEach(checkIcon);
}

import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { fonts } from '../../packages/theme/src/typography';
import { APP, IOS, manifest } from './app';
import { checkAssetCatalog } from './assetCatalog';
import type { Library } from './nativeModules';
import { readXcodeProject } from './xcodeProject';

const CATALOG = join(IOS, 'Betimes/Images.xcassets');

const read = (file: string) => readFileSync(join(IOS, file), 'utf8');

function readXml(file: string): string {
  const xml = read(file);
  const result = XMLValidator.validate(xml);
  if (result !== true) assert.fail(`${file}, line ${result.err.line}: ${result.err.msg}`);
  return xml;
}

const readPlist = (file: string) => plist.parse(readXml(file)) as plist.PlistObject;

function checkFonts(listed: string[], copied: string[], libraries: Library[]): void {
  for (const name of Object.values(fonts)) {
    assert(listed.includes(`${name}.ttf`), `UIAppFonts lacks ${name}, which the theme uses.`);
  }
  for (const file of listed) {
    // An icon font comes with its pod. Copying it a second time fails the build.
    const isInPod = libraries.some(({ root }) => existsSync(join(root, 'fonts', file)));
    assert(copied.includes(file) !== isInPod, `${file} must be copied into the app, once.`);
  }
}

function checkLaunchScreen(storyboard: string): void {
  const assets = readXml(`Betimes/${storyboard}`).matchAll(/<(image|namedColor) name="(.+?)"/g);
  for (const [, kind, name] of assets) {
    const set = `${name}.${kind === 'image' ? 'imageset' : 'colorset'}`;
    assert(existsSync(join(CATALOG, set)), `The launch screen's ${set} is missing.`);
  }
}

/** Reads the Xcode project and all that it names. Returns the lowest iOS that it runs on. */
export function checkProject(libraries: Library[]): string {
  const project = readXcodeProject();
  for (const path of project.files) assert(existsSync(path), `${path} is missing.`);

  const version = project.setting('MARKETING_VERSION');
  assert(
    version === manifest.version,
    `Xcode has version ${version}, package.json ${manifest.version}.`,
  );
  const lowestIos = project.setting('IPHONEOS_DEPLOYMENT_TARGET');
  assert(
    read('Podfile').includes(`platform :ios, '${lowestIos}'`),
    `The Podfile isn't for iOS ${lowestIos}.`,
  );
  const { name } = JSON.parse(readFileSync(join(APP, 'app.json'), 'utf8'));
  assert(
    read('Betimes/SceneDelegate.swift').includes(`withModuleName: "${name}"`),
    `SceneDelegate.swift doesn't start "${name}", the name in app.json.`,
  );

  readXml('Betimes.xcodeproj/xcshareddata/xcschemes/Betimes.xcscheme');
  readPlist('Betimes/PrivacyInfo.xcprivacy');
  const info = readPlist(project.setting('INFOPLIST_FILE'));
  const storyboard = `${info.UILaunchStoryboardName}.storyboard`;
  const copied = project.resources.map((path) => basename(path));
  for (const file of [storyboard, 'PrivacyInfo.xcprivacy', basename(CATALOG)]) {
    assert(copied.includes(file), `${file} isn't copied into the app.`);
  }

  checkFonts(info.UIAppFonts as string[], copied, libraries);
  checkLaunchScreen(storyboard);
  checkAssetCatalog(CATALOG, project.setting('ASSETCATALOG_COMPILER_APPICON_NAME'));
  return lowestIos;
}

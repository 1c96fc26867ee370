import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { APP, REACT_NATIVE, ROOT, reactNativeCli, run } from './app';

export interface Library {
  name: string;
  root: string;
  platforms: { ios: { podspecPath: string } | null };
}

/** Finds the libraries that `pod install` links, and leaves the list where codegen looks for it. */
export function autolink(folder: string): Library[] {
  const config = reactNativeCli('config', '--platform=ios');
  const file = join(folder, 'build/generated/autolinking/autolinking.json');
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, config);
  const { dependencies }: { dependencies: Record<string, Library> } = JSON.parse(config);
  return Object.values(dependencies).filter(({ platforms }) => platforms.ios);
}

/** Hoisting lets the app import a library that it doesn't list, whose native half is then missing. */
export function checkAllLinked(libraries: Library[], bundledFiles: string[]): void {
  const bundled = new Set(
    bundledFiles.flatMap((file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []),
  );
  const linked = [REACT_NATIVE, ...libraries.map(({ root }) => root)];
  for (const folder of bundled) {
    const root = join(ROOT, folder);
    const isNative = readdirSync(root).some((name) => name.endsWith('.podspec'));
    assert(!isNative || linked.includes(root), `${folder} is in the bundle but isn't linked.`);
  }
}

/** Generates the native interfaces as `pod install` does. Returns the libraries that have one. */
export function checkCodegen(libraries: Library[], folder: string): Library[] {
  const script = join(REACT_NATIVE, 'scripts/generate-codegen-artifacts.js');
  // It leaves working folders behind, so they go with the rest of the output.
  run(process.execPath, [script, '-p', APP, '-t', 'ios', '-o', folder], { TMPDIR: folder });
  const generated = join(folder, 'build/generated/ios/ReactCodegen');
  return libraries.filter(({ name, root }) => {
    const { codegenConfig } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
    if (!codegenConfig) return false;
    const places = ['.', 'react/renderer/components'];
    assert(
      places.some((place) => existsSync(join(generated, place, codegenConfig.name))),
      `Codegen wrote nothing for ${name}.`,
    );
    return true;
  });
}

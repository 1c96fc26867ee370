import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative, resolve } from 'node:path';
import { APP, REACT_NATIVE, ROOT, reactNativeCli, run } from './app';

export interface ReleaseBundle {
  scriptBytes: number;
  bytecodeBytes: number;
  /** Every file that went in, relative to the repository's root. */
  sources: string[];
}

interface SourceMap {
  sections: { map: { sources: string[] } }[];
}

function hermesc(): string {
  const require = createRequire(join(REACT_NATIVE, 'package.json'));
  const compiler = dirname(require.resolve('hermes-compiler/package.json'));
  return join(
    compiler,
    'hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );
}

/** Builds `main.js` and `main.hbc` in an existing folder, with the options of Xcode's release build. */
export function buildReleaseBundle(folder: string): ReleaseBundle {
  const script = join(folder, 'main.js');
  const sourceMap = join(folder, 'main.js.map');
  const bytecode = join(folder, 'main.hbc');
  reactNativeCli(
    'bundle',
    '--platform=ios',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  );
  run(hermesc(), ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  const { sections }: SourceMap = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const sources = sections.flatMap(({ map }) => map.sources);
  return {
    scriptBytes: statSync(script).size,
    bytecodeBytes: statSync(bytecode).size,
    sources: sources.map((source) => relative(ROOT, resolve(APP, source))),
  };
}

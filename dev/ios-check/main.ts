// What can be proved of the iPhone app without a Mac.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { manifest } from './app';
import { autolink, checkAllLinked, checkCodegen } from './nativeModules';
import { checkProject } from './project';
import { buildReleaseBundle } from './releaseBundle';

const NEVER_SHIPPED = /^(dev|(apps|packages)\/[^/]+\/test)\//;

const folder = mkdtempSync(join(tmpdir(), 'betimes-ios-'));
try {
  const libraries = autolink(folder);
  console.log(`Autolinking: ${libraries.length} libraries`);

  const lowestIos = checkProject(libraries);
  console.log(`Xcode project: version ${manifest.version}, for iOS ${lowestIos} or later`);

  console.log(`Codegen: ${checkCodegen(libraries, folder).length} libraries`);

  const { sources, bytecodeBytes } = buildReleaseBundle(folder);
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  assert(strays.length === 0, `The release bundle holds ${strays.join(', ')}.`);
  checkAllLinked(libraries, sources);
  console.log(`Release bundle: ${sources.length} modules, none from dev/ or test/`);
  console.log(`Hermes bytecode: ${bytecodeBytes.toLocaleString('en-US')} bytes`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true });
}

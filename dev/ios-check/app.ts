import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'apps/mobile');
export const IOS = join(APP, 'ios');

const requireFromApp = createRequire(join(APP, 'package.json'));

export const manifest: { version: string } = requireFromApp('./package.json');

export const REACT_NATIVE = dirname(requireFromApp.resolve('react-native/package.json'));

/** Runs a program in the app's folder and returns what it printed. A failure carries all its output. */
export function run(program: string, args: string[], env: Record<string, string> = {}): string {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    cwd: APP,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${[program, ...args].join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}

export const reactNativeCli = (...args: string[]): string =>
  run(process.execPath, [join(REACT_NATIVE, 'cli.js'), ...args]);

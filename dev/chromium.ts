import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser that tests and benchmarks drive: CHROMIUM_PATH, or else the first one on PATH. */
export function chromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH is set to ${CHROMIUM_PATH}, but no file is there.`);
  }
  const found = COMMANDS.flatMap((command) =>
    PATH.split(delimiter).map((folder) => join(folder, command)),
  ).find((path) => existsSync(path));
  if (found) return found;
  throw new Error("Chromium isn't on PATH. Install it, or set CHROMIUM_PATH to its executable.");
}

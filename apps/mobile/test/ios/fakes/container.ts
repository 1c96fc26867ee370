import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type Container = ReturnType<typeof createContainer>;

/** The app's folders on a real disk. The space in their path shows up any mix of URLs and paths. */
export function createContainer() {
  const root = mkdtempSync(join(tmpdir(), 'betimes phone '));
  const folders = {
    documents: join(root, 'Documents'),
    caches: join(root, 'Library/Caches'),
    temporary: join(root, 'tmp'),
  };
  for (const folder of Object.values(folders)) mkdirSync(folder, { recursive: true });
  return { ...folders, remove: () => rmSync(root, { recursive: true }) };
}

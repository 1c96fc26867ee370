import loadSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { filesBeneath, folderAt } from './opfs';

const POOL_FOLDER = '/sqlite';
const RETRY_MS = 25;
const PATIENCE_MS = 20_000;

/**
 * After a reload, the last page's worker can hold the pool's files a little longer. Retrying the
 * install instead would be unsafe, because a pool that fails to install deletes its folder.
 */
async function whenReleased(): Promise<void> {
  const giveUpAt = performance.now() + PATIENCE_MS;
  for await (const { handle } of filesBeneath(await folderAt(POOL_FOLDER, { create: true }))) {
    for (;;) {
      try {
        (await handle.createSyncAccessHandle()).close();
        break;
      } catch (error) {
        if (performance.now() > giveUpAt) throw error;
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
  }
}

export async function loadPool(): Promise<SAHPoolUtil> {
  // A failed statement rejects its call, so the library needn't log it as well.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn() {} } });
  const [sqlite] = await Promise.all([loadSqlite(), whenReleased()]);
  return sqlite.installOpfsSAHPoolVfs({ directory: POOL_FOLDER });
}

import { CSV_START, csvRecords } from '@betimes/shared/csv/write';
import { withProgress } from '../../components/overlays/overlays';
import { readExportPage } from '../../db/csv';
import { countItems } from '../../db/items';
import { putSettings } from '../../db/settings';
import type { OnProgress } from '../../device/files';
import { timestamp, type Services } from '../../store/services';
import { withScratchFolder } from '../storage/scratch';

const PAGE = 500;

async function writeCsv({ db, device: { files } }: Services, path: string, onProgress: OnProgress) {
  const count = await countItems(db);
  await files.writeText(path, CSV_START);
  for (let offset = 0; offset < count; offset += PAGE) {
    await files.appendText(path, csvRecords(await readExportPage(db, offset, PAGE)));
    onProgress(Math.min((offset + PAGE) / count, 1));
  }
  return count;
}

/** Resolves how many items were exported, or null if the owner dismissed the share sheet. */
export const exportCsv = (services: Services): Promise<number | null> =>
  withScratchFolder(services, async (folder) => {
    const path = `${folder}/Betimes ${services.live.getState().moment.today}.csv`;
    // In turn, so that no write shifts the pages.
    const count = await withProgress('Preparing the CSV', (report) =>
      services.inTurn(() => writeCsv(services, path, report)),
    );
    if ((await services.device.sharing.share(path)) === 'dismissed') return null;
    await services
      .change(() => services.db.commit([putSettings({ lastExportAt: timestamp(services) })]))
      // The file has been shared, so a failure to record `lastExportAt` doesn't fail the export.
      .catch(() => undefined);
    return count;
  });

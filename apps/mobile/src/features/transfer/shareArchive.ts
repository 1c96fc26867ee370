import { totalSize } from '@betimes/shared/archive/listing';
import type { FileInfo, Files, OnProgress } from '../../device/files';
import type { Services } from '../../store/services';
import { discard } from '../storage/paths';
import { withScratchFolder } from '../storage/scratch';
import { requireSpace } from './disk';
import { stretch, type Watch } from './progress';

const STAGING_SHARE = 0.3;

async function filesBeneath(files: Files, folder: string): Promise<FileInfo[]> {
  const entries = await files.list(folder);
  const deeper = await Promise.all(
    entries.flatMap(({ name, isFile }) => (isFile ? [] : filesBeneath(files, `${folder}/${name}`))),
  );
  return deeper.flat().concat(entries.filter(({ isFile }) => isFile));
}

async function pack(services: Services, folder: string, target: string, report: OnProgress) {
  const { files, zip } = services.device;
  const bytes = totalSize(await filesBeneath(files, folder));
  await requireSpace(services, bytes);
  await zip.pack(folder, target, report);
  // The owner may learn of a bad archive only when the originals are gone.
  if (totalSize(await zip.list(target)) !== bytes) throw new Error('The zip is incomplete.');
}

/**
 * Zips what `stage` puts in a folder, and offers it in the share sheet under the name that `stage`
 * gives. Nothing changes during `stage`, and the app is free again before packing starts.
 */
export const shareArchive = <Staged extends { name: string }>(
  services: Services,
  stage: (folder: string, report: OnProgress) => Promise<Staged>,
  watch: Watch,
) =>
  withScratchFolder(services, async (scratch) => {
    const { files, sharing } = services.device;
    const folder = `${scratch}/contents`;
    const staged = await watch(async (report) => {
      const result = await services.inTurn(() => stage(folder, stretch(report, 0, STAGING_SHARE)));
      await pack(services, folder, `${scratch}/${result.name}`, stretch(report, STAGING_SHARE, 1));
      await discard(files, [folder]);
      return result;
    });
    return { ...staged, answer: await sharing.share(`${scratch}/${staged.name}`) };
  });

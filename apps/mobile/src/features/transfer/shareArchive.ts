import { totalSize } from '@betimes/shared/archive/listing';
import type { OnProgress } from '../../device/files';
import type { Services } from '../../store/services';
import { discard } from '../storage/paths';
import { withScratchFolder } from '../storage/scratch';
import { measureDirectoryBytes, requireSpace } from './disk';
import { stretch, type Watch } from './progress';

const STAGING_SHARE = 0.3;

async function packDirectory(
  services: Services,
  inputDirectory: string,
  archivePath: string,
  onProgress: OnProgress,
): Promise<void> {
  const { files, zip } = services.device;
  const expectedBytes = await measureDirectoryBytes(files, inputDirectory);
  await requireSpace(services, expectedBytes);
  await zip.pack(inputDirectory, archivePath, onProgress);
  // The native library ignores write errors within an entry, so the result is verified.
  const actualBytes = totalSize(await zip.list(archivePath));
  if (actualBytes !== expectedBytes)
    throw new Error(`Incomplete zip: expected ${expectedBytes} bytes, found ${actualBytes}.`);
}

/**
 * Zips what `stage` writes to `stagingDirectory`, and opens the share sheet with the file name that
 * `stage` returns. Writes to the database are blocked during `stage` only.
 */
export const shareArchive = <Staged extends { name: string }>(
  services: Services,
  stage: (stagingDirectory: string, onProgress: OnProgress) => Promise<Staged>,
  watch: Watch,
) =>
  withScratchFolder(services, async (scratchDirectory) => {
    const { files, sharing } = services.device;
    const stagingDirectory = `${scratchDirectory}/contents`;
    const { staged, archivePath } = await watch(async (onProgress) => {
      const onStagingProgress = stretch(onProgress, 0, STAGING_SHARE);
      const onPackingProgress = stretch(onProgress, STAGING_SHARE, 1);
      const staged = await services.inTurn(() => stage(stagingDirectory, onStagingProgress));
      const archivePath = `${scratchDirectory}/${staged.name}`;
      await packDirectory(services, stagingDirectory, archivePath, onPackingProgress);
      await discard(files, [stagingDirectory]);
      return { staged, archivePath };
    });
    return { ...staged, answer: await sharing.share(archivePath) };
  });

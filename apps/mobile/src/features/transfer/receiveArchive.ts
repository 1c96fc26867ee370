import type { Services } from '../../store/services';
import { discard } from '../storage/paths';
import { withScratchFolder } from '../storage/scratch';
import { prepareImport, type BundleSummary } from './importBundle';
import { openArchive } from './openArchive';
import { unreported } from './progress';
import { prepareRestore, type BackupSummary } from './restore';

export type ArchiveSummary = BundleSummary | BackupSummary;

/**
 * Checks the bundle or backup at `path`, shows `confirm` what it holds, and on a yes takes it in,
 * wholly or not at all. Resolves what came in, or null on a no. Progress runs from 0 to 1 twice:
 * before the question and after it. However this ends, the file at `path` is deleted.
 */
export const receiveArchive = (
  services: Services,
  path: string,
  confirm: (summary: ArchiveSummary) => Promise<boolean>,
  report = unreported,
): Promise<ArchiveSummary | null> =>
  withScratchFolder(services, async (folder) => {
    const archive = await openArchive(services, path, folder);
    const prepare = archive.listing.kind === 'bundle' ? prepareImport : prepareRestore;
    const { summary, commit } = await prepare(services, archive, report);
    return (await confirm(summary)) ? commit(report) : null;
  }).finally(() => discard(services.device.files, [path]));

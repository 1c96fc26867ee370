import type { Files } from '../../device/files';
import type { Services } from '../../store/services';
import { discard, findOrphanedPaths, listProofPaths, workRoot } from './paths';

const pathsIn = async (files: Files, folder: string) =>
  (await files.list(folder)).map(({ name }) => `${folder}/${name}`);

async function findOrphanedProofFiles({ db, device: { files } }: Services): Promise<string[]> {
  // A corrupt database can omit the row of a file that is still attached.
  await db.verifyIntegrity();
  return findOrphanedPaths(db, files, await listProofPaths(files));
}

/** What the pickers, the scanner, iOS's Inbox and the app's own work have left lying about. */
export async function temporaryCopies(files: Files): Promise<string[]> {
  const scans = (await pathsIn(files, files.documents)).filter((path) =>
    path.startsWith(`${files.documents}/DOCUMENT_SCAN_`),
  );
  return scans.concat(
    await pathsIn(files, `${files.documents}/Inbox`),
    await pathsIn(files, files.temporary),
    await pathsIn(files, workRoot(files)),
  );
}

/** Removes the files that an earlier launch left when it was cut short. */
export const sweep = (services: Services): Promise<void> =>
  services.inTurn(async () => {
    const { files, openedFiles } = services.device;
    const leftovers = (await temporaryCopies(files)).concat(await findOrphanedProofFiles(services));
    // Asked last, so that a file that arrived during the listing is spared too.
    const inUse = [services.workFolder, ...(await openedFiles.received())];
    const holdsOneInUse = (path: string) => inUse.some((used) => `${used}/`.startsWith(`${path}/`));
    await discard(
      files,
      leftovers.filter((path) => !holdsOneInUse(path)),
    );
  });

import type { Preferences } from '@betimes/shared/schemas/settings';
import { compactDatabase, eraseRecords } from '../../db/erase';
import { putSettings } from '../../db/settings';
import type { Services } from '../../store/services';
import { absolutePath, PROOF_FOLDER } from '../storage/paths';
import { temporaryCopies } from '../storage/sweep';

export const savePreferences = (services: Services, changes: Partial<Preferences>): Promise<void> =>
  services.change(() => services.db.commit([putSettings(changes)]));

export const deleteAllData = (services: Services): Promise<void> =>
  services.change(async () => {
    const {
      db,
      reminders,
      device: { files, scheduler },
    } = services;
    await eraseRecords(db);

    // Each of these is tried whatever becomes of the others.
    const results = await Promise.allSettled([
      // A sync that began earlier could still schedule something.
      reminders.settled().then(() => scheduler.cancelAll()),
      files.remove(absolutePath(files, PROOF_FOLDER)),
      temporaryCopies(files).then((paths) => Promise.all(paths.map((path) => files.remove(path)))),
      // VACUUM needs free space, and its failure leaves none of the owner's data behind.
      compactDatabase(db).catch(() => undefined),
    ]);
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  });

import { guardDatabase } from '../../db/guard';
import { openDatabase } from '../../db/open';
import { newId } from '../../db/sql';
import type { Device } from '../../device/device';
import { createTurns } from '../../device/turns';
import { createLiveState, rereadPhone } from '../../store/live';
import type { Services } from '../../store/services';
import { createReminderSync } from '../reminders/sync';
import { listProofPaths, workRoot } from '../storage/paths';
import { sweep } from '../storage/sweep';

/**
 * Opens the database and nothing more, so that the first list waits for nothing else.
 * `onCorruption` is called if any later call finds the database corrupt.
 */
export async function launch(
  device: Device,
  onCorruption?: (error: unknown) => void,
): Promise<Services> {
  const hasProofFiles = async () => (await listProofPaths(device.files)).length > 0;
  const db = guardDatabase(await openDatabase(device, hasProofFiles), onCorruption);
  const live = createLiveState(device);
  const reminders = createReminderSync({ device, db, live });
  const inTurn = createTurns();

  return {
    device,
    db,
    live,
    reminders,
    inTurn,
    // Also after a failure, since work can fail after it has committed.
    change: (work) =>
      inTurn(work).finally(() => {
        live.setState(({ revision }) => ({ revision: revision + 1 }));
        void reminders.sync();
      }),
    workFolder: `${workRoot(device.files)}/${newId()}`,
  };
}

/** Catches up with all that happened while the app was away. */
export function resume(services: Services): Promise<void> {
  rereadPhone(services.live, services.device);
  return services.reminders.sync();
}

/** The part of a launch that can wait until the first list is shown. */
export async function finishLaunch(services: Services): Promise<void> {
  // The check is queued first, so no reminder is cancelled because of a corrupt page. It reports
  // through `onCorruption`, and a failed sweep is retried at the next launch.
  await Promise.allSettled([services.db.verifyIntegrity(), resume(services), sweep(services)]);
}

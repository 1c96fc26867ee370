import { openDatabase } from '../../db/open';
import { newId } from '../../db/sql';
import type { Device } from '../../device/device';
import { createTurns } from '../../device/turns';
import { createLiveState, rereadPhone } from '../../store/live';
import type { Services } from '../../store/services';
import { createReminderSync } from '../reminders/sync';
import { workRoot } from '../storage/paths';
import { sweep } from '../storage/sweep';

/** Opens the database and nothing more, so that the first list waits for nothing else. */
export async function launch(device: Device): Promise<Services> {
  const db = await openDatabase(device);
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
  // Leftovers harm nothing, and the next launch tries again.
  await Promise.all([resume(services), sweep(services).catch(() => undefined)]);
}

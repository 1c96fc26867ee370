import type { Device } from '../../src/device/device';
import { createTurns } from '../../src/device/turns';
import type { Services } from '../../src/store/services';
import { interceptDeviceCalls } from '../support/interceptDeviceCalls';
import { writePickedFile } from '../support/seedSampleData';
import { createTestPhone } from '../support/testPhone';
import type { ModelItem } from './oracle/items';
import { Model } from './oracle/model';
import { createRandom, waitForMicrotasks } from './random';

export type Context = ReturnType<typeof createContext>;

/** Delays each call of `device` randomly, so that concurrent operations interleave in many orders. */
function addLatency(device: Device, random: () => number): Device {
  // Zip calls are the only asynchronous I/O. Serializing them makes their order reproducible.
  const enqueueZipCall = createTurns();
  return interceptDeviceCalls(device, async ({ name, proceed }) => {
    // The database executes statements in call order, so only its results are delayed.
    if (!name.startsWith('db.')) await waitForMicrotasks(random() * 3);
    try {
      return await (name.startsWith('zip.') ? enqueueZipCall(proceed) : proceed());
    } finally {
      const maxDelay = random() < 0.1 ? 100 : 3;
      await waitForMicrotasks(random() * maxDelay);
    }
  });
}

/** Disables fsync, the journal file and repeated locking: no history has a crash or a second reader. */
async function openUnsyncedDatabase(device: Device) {
  const db = await device.openDatabase();
  await db.query('PRAGMA synchronous = OFF');
  await db.query('PRAGMA journal_mode = MEMORY');
  await db.query('PRAGMA locking_mode = EXCLUSIVE');
  return db;
}

/** Creates the state that the steps of one history share. */
export function createContext({ now, zone, promptAnswer, seed }) {
  const phone = createTestPhone({ now: new Date(now).toISOString(), zone });
  phone.notifications.answer = promptAnswer;
  const random = createRandom(seed);
  const openDatabase = () => openUnsyncedDatabase(phone.device);
  let nameCount = 0;

  return {
    phone,
    random,
    device: addLatency({ ...phone.device, openDatabase }, random),
    model: new Model(now, zone),
    services: null as Services,
    categoryIdsByName: new Map<string, string>(),
    /** Keyed by `<itemId>/<fileName>`. */
    attachmentIds: new Map<string, string>(),
    lastRevision: null as { undo(): Promise<void>; before: ModelItem; after: ModelItem },
    bundles: [] as { path: string; item: ModelItem }[],
    backups: [] as { path: string; items: ModelItem[]; categories: string[] }[],
    /** The names of the events, actions and edge cases that have occurred. */
    coverage: new Set<string>(),
    createUniqueName: (prefix: string) => `${prefix} ${++nameCount}`,
  };
}

/** Writes a temporary file as a picker does. A real picker returns after the launch's cleanup. */
export async function createPickedFile(context: Context, name: string, content: string) {
  await context.services.inTurn(async () => undefined);
  return writePickedFile(context.device, name, content);
}

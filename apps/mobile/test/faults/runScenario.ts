import fs from 'node:fs';
import { dirname } from 'node:path';
import { finishLaunch, launch } from '../../src/features/launch/launch';
import type { Services } from '../../src/store/services';
import { filesUnder } from '../support/nodeFiles';
import { createTestPhone, type TestPhone } from '../support/testPhone';
import { createFaultInjector, type Fault } from './injectFault';
import { readAppState } from './readAppState';

export type PhoneSnapshot = ReturnType<typeof takeSnapshot>;

export interface Scenario {
  /** The phone's state before the operation. Omit it for a fresh install. */
  snapshot?: PhoneSnapshot;
  /** Runs after a fault-free launch. Omit it to inject the fault into the launch itself. */
  run?(services: Services): Promise<unknown>;
}

export function takeSnapshot({ container, notifications }: TestPhone) {
  return {
    files: filesUnder(container).map((path) => ({
      path,
      bytes: fs.readFileSync(`${container}/${path}`),
    })),
    permission: notifications.permission,
    pending: notifications.pending(),
  };
}

async function restoreSnapshot(phone: TestPhone, { files, permission, pending }: PhoneSnapshot) {
  for (const { path, bytes } of files) {
    fs.mkdirSync(dirname(`${phone.container}/${path}`), { recursive: true });
    fs.writeFileSync(`${phone.container}/${path}`, bytes);
  }
  phone.notifications.permission = permission;
  for (const reminder of pending) await phone.device.scheduler.schedule(reminder);
}

/** Creates a test phone on which every image is large enough to be resized. */
function createPhone(): TestPhone {
  const phone = createTestPhone();
  const { device } = phone;
  device.images.measure = async () => ({ width: 4000, height: 3000 });
  device.images.resize = async (source, target) =>
    fs.writeFileSync(target, `Resized: ${fs.readFileSync(source)}`);

  const { openDatabase } = device;
  device.openDatabase = async () => {
    const connection = await openDatabase();
    // fsync guards against power loss only, and would take most of the suite's time.
    await connection.query('PRAGMA synchronous = OFF');
    return connection;
  };
  return phone;
}

/** Runs one app process until the operation and its reminder sync end, or until it is killed. */
async function runProcess(phone: TestPhone, { run }: Scenario, fault?: Fault) {
  const { device, calls, killed, start } = createFaultInjector(phone, fault);
  let services: Services | undefined;
  let result: 'resolved' | 'rejected' | 'pending' = 'pending';

  async function launchApp() {
    services = await launch(device);
    await finishLaunch(services);
  }

  if (run) await launchApp();
  start();
  const finished = (run ? run(services) : launchApp())
    .then(
      () => (result = 'resolved'),
      () => (result = 'rejected'),
    )
    .then(() => services?.reminders.settled());
  await Promise.race([finished, killed]);
  return { calls, result, remindersFailed: services?.live.getState().remindersFailed };
}

function readDatabaseText(phone: TestPhone): string {
  return filesUnder(phone.container)
    .map((path) => `${phone.container}/${path}`)
    .filter((path) => path.startsWith(phone.databasePath()))
    .map((path) => fs.readFileSync(path, 'utf8'))
    .join('');
}

/** Runs `scenario` on a new phone with `fault` injected, then relaunches the app without faults. */
export async function runScenario(scenario: Scenario, fault?: Fault) {
  const phone = createPhone();
  try {
    if (scenario.snapshot) await restoreSnapshot(phone, scenario.snapshot);
    const outcome = await runProcess(phone, scenario, fault);

    const services = await launch(phone.device);
    const beforeRecovery = await readAppState(phone, services.db);
    await finishLaunch(services);
    const afterRecovery = await readAppState(phone, services.db);
    const [{ integrity_check: integrity }] = await services.db.query('PRAGMA integrity_check');
    return {
      ...outcome,
      beforeRecovery,
      afterRecovery,
      integrity,
      databaseText: readDatabaseText(phone),
    };
  } finally {
    await phone.dispose();
  }
}

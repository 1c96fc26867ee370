import fs from 'node:fs';
import type { Database, Statement } from '../../src/device/database';
import { interceptDeviceCalls, type DeviceCall } from '../support/interceptDeviceCalls';
import { filesUnder } from '../support/nodeFiles';
import type { TestPhone } from '../support/testPhone';

export const FAULT_MODES = ['fail', 'kill'] as const;

export interface Fault {
  /** `fail` rejects one call. `kill` leaves that call and every later one pending forever. */
  mode: (typeof FAULT_MODES)[number];
  /** Whether none, part or all of the call's side effect happens. */
  timing: 'before' | 'during' | 'after';
  callIndex: number;
  callName: string;
}

/** A call that isn't listed counts as a write, so a new device method gets every timing. */
const READ_CALLS = new Set([
  'alerts.permission',
  'files.freeBytes',
  'files.list',
  'files.readText',
  'files.stat',
  'images.measure',
  'images.uri',
  'scheduler.listPending',
  'zip.list',
]);

/** Each is one system call, or is atomic in SQLite or in the notification center. */
const ATOMIC_WRITE = /^(files\.(move|makeFolder)$|scheduler\.|db\.)/;

function getTimings({ name, args }: DeviceCall, mode: Fault['mode']): Fault['timing'][] {
  const isSelect = name === 'db.query' && /^\s*SELECT/.test(args[0] as string);
  if (READ_CALLS.has(name) || isSelect) return ['before'];
  // SQLite rolls a failed transaction back at once, but a killed one only at the next launch.
  const isKilledTransaction = name === 'db.commit' && mode === 'kill';
  if (ATOMIC_WRITE.test(name) && !isKilledTransaction) return ['before', 'after'];
  return ['before', 'during', 'after'];
}

/** Returns every fault of `mode` that can be injected into the `calls` of a fault-free run. */
export function listFaults(calls: DeviceCall[], mode: Fault['mode']): Fault[] {
  return calls.flatMap((call, callIndex) =>
    getTimings(call, mode).map((timing) => ({ mode, timing, callIndex, callName: call.name })),
  );
}

/** Runs `call`, then truncates each file that it grew to half of that growth. */
async function writePartially(phone: TestPhone, call: DeviceCall) {
  function readSizes() {
    const paths = phone.storedFiles().map((path) => `${phone.container}/${path}`);
    return new Map(paths.map((path) => [path, fs.statSync(path).size]));
  }
  const initialSizes = readSizes();
  await call.proceed();
  for (const [path, size] of readSizes()) {
    const initialSize = initialSizes.get(path) ?? 0;
    if (size > initialSize) fs.truncateSync(path, Math.floor((initialSize + size) / 2));
  }
}

/** Removes half of the files under `path`, if it is a directory. */
function removePartially(path: string) {
  if (!fs.statSync(path, { throwIfNoEntry: false })?.isDirectory()) return;
  const files = filesUnder(path);
  for (const file of files.slice(0, files.length / 2)) fs.rmSync(`${path}/${file}`);
}

/** Leaves the database and its journal on disk as they are just before COMMIT. */
async function commitPartially(phone: TestPhone, connection: Database, statements: Statement[]) {
  // A one-page cache makes SQLite write uncommitted pages to the database file.
  await connection.query('PRAGMA cache_size = 1');
  await connection.query('BEGIN');
  for (const { sql, params } of statements) await connection.query(sql, params);
  const files = ['', '-journal', '-wal']
    .map((suffix) => phone.databasePath() + suffix)
    .filter((path) => fs.existsSync(path))
    .map((path) => ({ path, bytes: fs.readFileSync(path) }));
  await connection.close();
  for (const { path, bytes } of files) fs.writeFileSync(path, bytes);
}

const createPendingPromise = () => new Promise<never>(() => undefined);

/**
 * Wraps the phone's device for one app process. After `start()` it records each call and injects
 * `fault`, if one is given.
 */
export function createFaultInjector(phone: TestPhone, fault?: Fault) {
  const calls: DeviceCall[] = [];
  let status: 'idle' | 'recording' | 'killed' = 'idle';
  let connection: Database;
  let notifyKilled: () => void;
  const killed = new Promise<void>((resolve) => (notifyKilled = resolve));

  function applyPartially(call: DeviceCall) {
    const [argument] = call.args;
    if (call.name === 'db.commit')
      return commitPartially(phone, connection, argument as Statement[]);
    if (call.name === 'files.remove') return removePartially(argument as string);
    return writePartially(phone, call);
  }

  async function injectFault(call: DeviceCall, { mode, timing }: Fault) {
    if (mode === 'kill') status = 'killed';
    if (timing === 'during') await applyPartially(call);
    if (timing === 'after') await call.proceed();
    if (mode === 'fail') throw new Error(`Injected I/O error in ${call.name}`);
    notifyKilled();
    return createPendingPromise();
  }

  async function openDatabase() {
    connection = await phone.device.openDatabase();
    return connection;
  }

  const device = interceptDeviceCalls({ ...phone.device, openDatabase }, (call) => {
    if (status === 'idle') return call.proceed();
    if (status === 'killed') return createPendingPromise();
    const isTarget = calls.length === fault?.callIndex;
    calls.push(call);
    return isTarget ? injectFault(call, fault) : call.proceed();
  });

  return { device, calls, killed, start: () => void (status = 'recording') };
}

import { EDGE_CASES } from './edgeCases';
import { ACTIONS } from './history';
import { runSimulation } from './runSimulation';
import { SYSTEM_EVENTS } from './systemEvents';

const HISTORY_COUNT = 40;
const TIMEOUT_MS = 600_000;

let simulation: ReturnType<typeof runSimulation>;

beforeAll(async () => {
  simulation = runSimulation({ historyCount: HISTORY_COUNT, seed: 1 });
  await Promise.allSettled([simulation]);
}, TIMEOUT_MS);

test('the app matches the oracle after every step of every history', async () => {
  expect((await simulation).histories).toBe(HISTORY_COUNT);
});

test('the histories cover every system event, action and edge case', async () => {
  const counts = await simulation;
  const names = Object.keys({ ...SYSTEM_EVENTS, ...ACTIONS, ...EDGE_CASES });
  expect(names.filter((name) => !counts[name])).toEqual([]);
});

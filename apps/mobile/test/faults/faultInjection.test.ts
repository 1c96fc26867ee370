import { createInputs, PRIVATE_TEXT, type Inputs } from './createInputs';
import { FAULT_MODES, listFaults, type Fault } from './injectFault';
import { OPERATIONS, type Operation } from './operations';
import type { AppState } from './readAppState';
import { runScenario } from './runScenario';

type Outcome = Awaited<ReturnType<typeof runScenario>>;

/** An end state that an operation may leave, and the result that its caller must get with it. */
interface ValidState {
  state: AppState;
  result: 'resolved' | 'rejected';
}

let inputs: Inputs;
const faultCounts = { fail: 0, kill: 0 };

beforeAll(async () => {
  // The extraction size monitor's polls would shift call indexes, and outlive a killed process.
  jest.spyOn(globalThis, 'setInterval').mockImplementation();
  inputs = await createInputs();
});

afterAll(() => {
  if (!process.env.PRINT_FAULT_COUNTS) return;
  const { fail, kill } = faultCounts;
  process.stdout.write(
    `${OPERATIONS.length} operations, ${fail + kill} fault points (${fail} failures, ${kill} kills)\n`,
  );
});

const isEqual = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

const countItems = ({ data }: AppState) =>
  data.records.filter((record) => JSON.parse(record).table === 'items').length;

function runOperation({ snapshot = 'populated', run }: Operation, fault?: Fault) {
  return runScenario(
    { snapshot: inputs.snapshots[snapshot], run: run && ((services) => run(services, inputs)) },
    fault,
  );
}

async function listValidStates(operation: Operation): Promise<ValidState[]> {
  const variants = [
    { result: 'rejected', run: async () => undefined },
    { result: 'resolved', run: operation.run },
    ...(operation.alternatives ?? []),
  ];
  const validStates = [];
  for (const { result, run } of variants)
    validStates.push({ result, state: (await runOperation({ ...operation, run })).afterRecovery });
  return validStates;
}

/** Returns the name of each invariant that `outcome` violates. */
function findViolations(
  operation: Operation,
  fault: Fault,
  outcome: Outcome,
  validStates: ValidState[],
) {
  const { result, beforeRecovery, afterRecovery } = outcome;
  const expected = validStates.findLast(({ state }) => isEqual(state.data, afterRecovery.data));
  if (!expected) return ['rows and file contents are complete or unchanged'];

  const invariants = {
    'the fault was injected': outcome.calls[fault.callIndex]?.name === fault.callName,
    'the database is intact': outcome.integrity === 'ok',
    'no stray file remains after a relaunch': afterRecovery.strayFiles.length === 0,
    'reminders are correct after a relaunch': isEqual(
      afterRecovery.reminders,
      expected.state.reminders,
    ),
    'an empty database contains no deleted text':
      countItems(afterRecovery) > 0 || !outcome.databaseText.includes(PRIVATE_TEXT),
  };
  if (fault.mode === 'fail' && operation.run) {
    const expectedResult = operation.requiredCleanupCalls?.includes(fault.callName)
      ? 'rejected'
      : expected.result;
    invariants[`the operation is ${expectedResult}`] = result === expectedResult;
    invariants['a stray file remains only if its removal failed'] =
      beforeRecovery.strayFiles.length === 0 || fault.callName === 'files.remove';
    invariants['reminders are correct at once, or a warning shows'] =
      isEqual(beforeRecovery.reminders.pending, expected.state.reminders.pending) ||
      outcome.remindersFailed;
  }
  return Object.keys(invariants).filter((name) => !invariants[name]);
}

describe.each(OPERATIONS)('$name', (operation) => {
  let validStates: ValidState[];
  let faultFree: Outcome;

  beforeAll(async () => {
    validStates = await listValidStates(operation);
    faultFree = await runOperation(operation);
  });

  test('has its expected effect without a fault', () => {
    const [{ state: unchanged }] = validStates;
    const { result, beforeRecovery: actual } = faultFree;
    expect({
      result,
      hasChanged: !isEqual(actual.data, unchanged.data),
      strayFiles: actual.strayFiles,
      items: countItems(actual) - countItems(unchanged),
      files: actual.data.proofFiles.length - unchanged.data.proofFiles.length,
    }).toEqual({
      result: 'resolved',
      hasChanged: operation.run !== undefined,
      strayFiles: [],
      ...(operation.expectedDelta ?? { items: 0, files: 0 }),
    });
  });

  test.each(FAULT_MODES)('keeps every invariant with a "%s" fault at each call', async (mode) => {
    const violations = [];
    for (const fault of listFaults(faultFree.calls, mode)) {
      const outcome = await runOperation(operation, fault);
      for (const invariant of findViolations(operation, fault, outcome, validStates))
        violations.push(
          `${fault.timing} call ${fault.callIndex} (${fault.callName}): ${invariant}`,
        );
      faultCounts[mode]++;
    }
    expect(violations).toEqual([]);
  });
});

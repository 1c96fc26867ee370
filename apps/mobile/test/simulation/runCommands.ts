import assert from 'node:assert';
import { Refusal } from '@betimes/shared/refusal';
import { finishLaunch, launch, resume } from '../../src/features/launch/launch';
import type { Command } from './actions/action';
import type { Context } from './context';
import type { Model } from './oracle/model';
import { computePlan, isSameAlert, listSkippedAlerts } from './oracle/plan';
import { waitForMicrotasks } from './random';

type NamedCommand = Command & { name: string };
type Snapshot = ReturnType<typeof takeSnapshot>;

const MAX_START_DELAY = 150;

const waitForStart = ({ random }: Context) => waitForMicrotasks(random() * MAX_START_DELAY);

/** Runs `commands` concurrently. Resolves their results in the order in which the app queued them. */
async function runConcurrently(context: Context, commands: NamedCommand[]) {
  const { services } = context;
  const queueOrder = new Set<NamedCommand>();

  async function runCommand(command: NamedCommand) {
    const trackQueue = (enqueue) => (work) => {
      queueOrder.add(command);
      return enqueue(work);
    };
    await waitForStart(context);
    // Undo enqueues synchronously, through the services of the command that it reverts.
    if (command.name === 'undo') queueOrder.add(command);
    const { change, inTurn } = services;
    return command.run({ ...services, change: trackQueue(change), inTurn: trackQueue(inTurn) });
  }

  const results = await Promise.allSettled(commands.map(runCommand));
  const ordered = [...new Set([...queueOrder, ...commands])];
  return ordered.map((command) => ({ command, result: results[commands.indexOf(command)] }));
}

/** Asserts that the app refused `command` exactly if the model does, and updates the model. */
function applyResult(
  { coverage }: Context,
  command: NamedCommand,
  result: PromiseSettledResult<unknown>,
) {
  const { name } = command;
  const isAllowed = command.isAllowed ? command.isAllowed() : true;
  if (result.status === 'fulfilled') {
    assert(isAllowed, `"${name}" succeeded, but a Refusal was expected.`);
    command.updateModel?.(result.value);
    coverage.add(name);
  } else if (!isAllowed && result.reason instanceof Refusal) {
    coverage.add(`${name} (refused)`);
  } else {
    throw new Error(`"${name}" failed: ${result.reason.stack}`);
  }
}

/** Captures what a sync would do if it ran at this point between two commands. */
const takeSnapshot = (model: Model) => ({
  wouldPrompt: model.permission === 'unknown' && computePlan(model).pending.length > 0,
  skippedAlerts: listSkippedAlerts(model),
});

/**
 * Whether a sync runs between two concurrent commands depends on timing. That changes the result
 * in two cases, in which the model accepts either outcome: an alert that exists only briefly may
 * cause the permission prompt, and a skipped alert that is briefly invalid may be cancelled.
 */
function resolveRaces({ model, phone: { notifications } }: Context, snapshots: Snapshot[]) {
  const mayHavePrompted = snapshots.some(({ wouldPrompt }) => wouldPrompt);
  if (snapshots.at(-1).wouldPrompt || (mayHavePrompted && notifications.prompts > 0)) {
    model.permission = notifications.answer;
  }

  const pendingIds = notifications.pending().map(({ id }) => id);
  model.pending = model.pending.filter((alert) => {
    const hasAlert = ({ skippedAlerts }: Snapshot) =>
      skippedAlerts.some((other) => isSameAlert(other, alert));
    const hasItem = ({ skippedAlerts }: Snapshot) =>
      skippedAlerts.some(({ item }) => item.id === alert.item.id);
    const mayBeCancelled = snapshots.some(hasItem) && !snapshots.every(hasAlert);
    return !mayBeCancelled || pendingIds.includes(`${alert.item.id}/${alert.date}T${alert.time}`);
  });
}

/** Activates the app, runs `commands` while it is still syncing, and updates the model to match. */
export async function runCommands(context: Context, activation: string, commands: NamedCommand[]) {
  const { model } = context;
  let activated: Promise<void> | undefined;
  if (activation === 'launch') {
    context.services = await launch(context.device);
    activated = finishLaunch(context.services);
  } else if (activation === 'foreground') {
    activated = waitForStart(context).then(() => resume(context.services));
  }
  const results = await runConcurrently(context, commands);
  await activated;
  await context.services.reminders.settled();

  model.expireDeliveries();
  const snapshots = [takeSnapshot(model)];
  for (const { command, result } of results) {
    applyResult(context, command, result);
    snapshots.push(takeSnapshot(model));
  }
  resolveRaces(context, snapshots);
  model.syncReminders();
}

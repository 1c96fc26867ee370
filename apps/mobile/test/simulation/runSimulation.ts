import fc from 'fast-check';
import { checkRecords } from './checkRecords';
import { checkReminders } from './checkReminders';
import { createContext, type Context } from './context';
import { EDGE_CASES } from './edgeCases';
import { ACTIONS, historyArbitrary } from './history';
import { createRandom } from './random';
import { runCommands } from './runCommands';
import { SYSTEM_EVENTS } from './systemEvents';

const FIRST_LAUNCH = { events: [], activation: 'launch', actions: [] };

async function runStep(context: Context, { events, activation, actions }) {
  const { coverage, model } = context;
  for (const { name, ...input } of events) {
    SYSTEM_EVENTS[name].apply(context, input);
    coverage.add(name);
  }

  // The toast that offers Undo does not survive a relaunch.
  if (activation === 'launch') context.lastRevision = null;
  const commands = actions.flatMap(({ name, ...input }) => {
    const command = ACTIONS[name].createCommand(context, input);
    return command ? { name, ...command } : [];
  });
  const needsForeground = activation === 'none' && events.length > 0;
  await runCommands(context, needsForeground ? 'foreground' : activation, commands);
  await checkRecords(context);
  await checkReminders(context);

  for (const [name, isSatisfied] of Object.entries(EDGE_CASES)) {
    if (!coverage.has(name) && isSatisfied(model)) coverage.add(name);
  }
}

/** Resolves the history's coverage. */
async function runHistory({ steps, ...options }): Promise<Set<string>> {
  const context = createContext(options);
  // Item ids come from Math.random and break ties, so a reproducible history needs it seeded.
  const originalRandom = Math.random;
  Math.random = createRandom(options.seed);
  try {
    for (const [index, step] of [FIRST_LAUNCH, ...steps].entries()) {
      await runStep(context, step).catch((error) => {
        throw new Error(`Step ${index}: ${JSON.stringify(step)}\n${error.stack}`);
      });
    }
    return context.coverage;
  } finally {
    Math.random = originalRandom;
    await context.phone.dispose();
  }
}

/**
 * Rejects with the first history in which the app and the oracle disagree. Otherwise resolves the
 * counts of histories and steps, and for each event, action and edge case the histories that had it.
 */
export async function runSimulation({ historyCount, seed, shrink = false }) {
  const counts: Record<string, number> = { histories: 0, steps: 0 };
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    for (const name of await runHistory(history)) counts[name] = (counts[name] ?? 0) + 1;
    counts.histories++;
    counts.steps += history.steps.length;
  });
  await fc.assert(property, {
    numRuns: historyCount,
    seed,
    unbiased: true,
    endOnFailure: !shrink,
    includeErrorInReport: true,
  });
  return counts;
}

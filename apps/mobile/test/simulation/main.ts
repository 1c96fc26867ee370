import cluster from 'node:cluster';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runSimulation } from './runSimulation';

/** Batch N uses `--seed` + N, so the histories do not depend on the number of workers. */
const BATCH_SIZE = 100;

const { values: options } = parseArgs({
  options: {
    histories: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    workers: { type: 'string', default: `${availableParallelism()}` },
    shrink: { type: 'boolean', default: false },
  },
});

function parsePositiveInteger(name: string): number {
  if (/^[1-9]\d{0,8}$/.test(options[name])) return Number(options[name]);
  console.error(`--${name} must be an integer from 1 to 999999999, but is "${options[name]}".`);
  process.exit(2);
}

function runPrimary() {
  const historyCount = parsePositiveInteger('histories');
  const firstSeed = parsePositiveInteger('seed');
  const batches = Array.from({ length: Math.ceil(historyCount / BATCH_SIZE) }, (_, index) => ({
    historyCount: Math.min(BATCH_SIZE, historyCount - index * BATCH_SIZE),
    seed: firstSeed + index,
  }));
  const workerCount = Math.min(parsePositiveInteger('workers'), batches.length);
  const totals: Record<string, number> = {};

  function reportBatch(counts: Record<string, number>) {
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    console.log(`${totals.histories} of ${historyCount} histories passed.`);
  }

  process.on('exit', () => console.table(Object.fromEntries(Object.entries(totals).sort())));
  cluster.on('message', (worker, message) => {
    if (message === 'failed') process.exitCode = 1;
    else if (message !== 'ready') reportBatch(message);
    if (batches.length > 0) worker.send(batches.shift());
    else worker.disconnect();
  });
  cluster.on('exit', (_, exitCode) => {
    if (exitCode !== 0) process.exit(1);
  });
  for (let index = 0; index < workerCount; index++) cluster.fork();
}

function runWorker() {
  process.on('message', async ({ historyCount, seed }) => {
    try {
      process.send(await runSimulation({ historyCount, seed, shrink: options.shrink }));
    } catch (error) {
      console.error(error.message);
      console.error(
        `To shrink: npm run test:simulation -- --histories ${historyCount} --seed ${seed} --shrink`,
      );
      process.send('failed');
    }
  });
  process.send('ready');
}

if (cluster.isPrimary) runPrimary();
else runWorker();

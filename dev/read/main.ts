import { Refusal } from '@betimes/shared/refusal';
import { readCsv } from './csv';
import { scoreTexts } from './score';
import { readTextLines } from './text';

/** Each reader takes the arguments that follow its name, and prints what the app would read. */
const READERS: Record<string, (args: string[]) => Promise<void>> = {
  csv: readCsv,
  text: readTextLines,
  score: scoreTexts,
};

// tsx loads `Refusal` twice, once for ES modules and once for CommonJS, so `instanceof` can fail.
const isRefusal = (error: unknown): error is Refusal =>
  error instanceof Error && error.name === 'Refusal';

const [name = '', ...args] = process.argv.slice(2);

try {
  const read = READERS[name];
  if (!read) throw new Refusal(`Usage: npm run -s read -- ${Object.keys(READERS).join('|')} …`);
  await read(args);
} catch (error) {
  if (!isRefusal(error)) throw error;
  console.error([error.message, error.detail].filter(Boolean).join('\n'));
  process.exitCode = 1;
}

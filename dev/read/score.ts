import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { readText, type TextContext } from '@betimes/shared/quick-add/readText';
import { Refusal } from '@betimes/shared/refusal';

const EVALUATION_SET_PATH = join(import.meta.dirname, 'evaluation.jsonl');
const FIELDS = ['deadlineDate', 'type', 'amount', 'currency', 'renewalPeriod', 'name'] as const;

type Labels = Partial<Record<(typeof FIELDS)[number], string | number | null>>;

interface Example extends TextContext {
  text: string;
  /** An absent field is not scored. */
  expect: Labels;
}

function loadExamples(path: string): Example[] {
  if (!existsSync(path)) throw new Refusal(`File not found: ${path}`);
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line) as Example);
}

/** `name` equals `expect.name` if the title or the merchant contains it, ignoring case. */
function predictLabels({ text, expect, ...context }: Example): Labels {
  const reading = readText(text, context);
  const names = [reading.title, reading.merchant].filter(Boolean).join(' | ');
  const expectedName = String(expect.name);
  return {
    deadlineDate: reading.statedDate,
    type: reading.type,
    amount: reading.amount,
    currency: reading.currency,
    renewalPeriod: reading.period,
    name: names.toLowerCase().includes(expectedName.toLowerCase()) ? expectedName : names,
  };
}

function printRate(label: string, count: number, totalCount: number) {
  const percentage = Math.round((100 * count) / (totalCount || 1));
  console.log(label.padEnd(14), `${count}/${totalCount} (${percentage}%)`);
}

/** Prints each mismatch and the accuracy per field for the JSONL files in `paths`. */
export async function scoreTexts(paths: string[]): Promise<void> {
  const results = (paths.length > 0 ? paths : [EVALUATION_SET_PATH]).flatMap((path) =>
    loadExamples(path).map((example, index) => ({
      location: `${basename(path)}:${index + 1}`,
      expected: example.expect,
      actual: predictLabels(example),
    })),
  );

  for (const { location, expected, actual } of results) {
    for (const field of FIELDS) {
      if (field in expected && actual[field] !== expected[field])
        console.log(`${location} ${field}: expected ${expected[field]}, actual ${actual[field]}`);
    }
  }
  for (const field of FIELDS) {
    const scored = results.filter(({ expected }) => field in expected);
    const correct = scored.filter(({ expected, actual }) => actual[field] === expected[field]);
    printRate(field, correct.length, scored.length);
  }
  const wrongDates = results.filter(
    ({ expected, actual }) => actual.deadlineDate && actual.deadlineDate !== expected.deadlineDate,
  );
  printRate('wrong date', wrongDates.length, results.length);
}

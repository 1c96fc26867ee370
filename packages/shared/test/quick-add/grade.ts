import { readFileSync } from 'node:fs';
import { readText, type Reading, type TextContext } from '../../src/quick-add/readText';

type Field = 'deadlineDate' | 'type' | 'amount' | 'currency' | 'renewalPeriod' | 'name';

export interface Example extends TextContext {
  text: string;
  /** A field that the text doesn't settle is left out, and isn't graded. */
  expect: Partial<Record<Field, string | number | null>>;
}

export const loadExamples = (path: string): Example[] =>
  readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line) as Example);

/** A name is right if the title or the merchant contains it. */
function nameIn({ title, merchant }: Reading, name: string) {
  const names = `${title} | ${merchant}`;
  return names.toLowerCase().includes(name.toLowerCase()) ? name : names;
}

/** The reader's answers in the shape of the example's labels, so that equal means right. */
export function answersTo({ text, expect, ...context }: Example): Example['expect'] {
  const reading = readText(text, context);
  const answers = {
    deadlineDate: reading.statedDate,
    type: reading.type,
    amount: reading.amount,
    currency: reading.currency,
    renewalPeriod: reading.period,
    name: nameIn(reading, String(expect.name)),
  };
  return Object.fromEntries(Object.entries(answers).filter(([field]) => field in expect));
}

import { readItems } from '@betimes/shared/csv/read';
import type { Choices, ReadContext } from '@betimes/shared/csv/reading';
import { readSheet } from '@betimes/shared/csv/sheet/sheet';

export const CONTEXT: ReadContext = {
  locale: 'en-US',
  currency: 'USD',
  decimalSeparator: '.',
  today: '2030-04-10',
  preferences: { defaultOffsets: [5, 2], defaultAlertTime: '08:30' },
};

const noPause = async () => {};

export async function read(
  lines: string | string[],
  context: Partial<ReadContext> = {},
  choices: Choices = {},
) {
  const sheet = await readSheet([lines].flat().join('\n'), noPause);
  const reading = await readItems(sheet, { ...CONTEXT, ...context }, choices, noPause);
  return {
    ...reading,
    items: reading.items.map(({ fields, category }) => ({ ...fields, category })),
    meanings: reading.columns.map(({ meaning }) => meaning).join(' '),
    said: reading.notes.map(({ message }) => message).join('\n'),
  };
}

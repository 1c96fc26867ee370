import { createInterface } from 'node:readline';
import { isIsoDate } from '@betimes/shared/calendar';
import { readText, type Reading } from '@betimes/shared/quick-add/readText';
import { Refusal } from '@betimes/shared/refusal';

function requestIn(line: string) {
  try {
    const { text, today, locale, currency } = JSON.parse(line) as Record<string, unknown>;
    if (
      typeof text === 'string' &&
      typeof today === 'string' &&
      isIsoDate(today) &&
      typeof locale === 'string' &&
      typeof currency === 'string'
    ) {
      return { text, today, locale: new Intl.Locale(locale).toString(), currency };
    }
  } catch {
    // Broken JSON and a broken locale get the same answer as a missing field.
  }
  throw new Refusal(
    'Expected JSON such as {"text":"…","today":"2030-01-31","locale":"en-US","currency":"USD"}',
  );
}

/** Prints a line for each line read. One that is refused prints nulls, so that the rest stay in step. */
export async function readTextLines(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (line.trim() === '') continue;
    let reading: Reading | undefined;
    try {
      const { text, ...context } = requestIn(line.trim());
      reading = readText(text, context);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      console.error(
        `Line ${lineNumber}: ${[error.message, error.detail].filter(Boolean).join('. ')}`,
      );
      process.exitCode = 1;
    }
    console.log(
      JSON.stringify({
        type: reading?.type ?? null,
        deadlineDate: reading?.statedDate ?? null,
        amount: reading?.amount ?? null,
        currency: reading?.currency ?? null,
        renewalPeriod: reading?.period ?? null,
        title: reading?.title ?? null,
        merchant: reading?.merchant ?? null,
      }),
    );
  }
}

import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { isIsoDate } from '@betimes/shared/calendar';
import { readItems } from '@betimes/shared/csv/read';
import { rowsNamed, type ReadContext } from '@betimes/shared/csv/reading';
import { notUtf8, readSheet, refuseIfTooLarge } from '@betimes/shared/csv/sheet/sheet';
import { FIRST_PREFERENCES } from '@betimes/shared/item/defaults';
import { Refusal } from '@betimes/shared/refusal';

const USAGE = 'Usage: npm run -s read -- csv FILE --locale en-US --currency USD --today 2027-01-31';

function parse(args: string[]): { file: string; context: ReadContext } {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        locale: { type: 'string', default: 'en-US' },
        currency: { type: 'string', default: 'USD' },
        today: { type: 'string', default: new Date().toISOString().slice(0, 10) },
      },
    });
    const { locale, currency, today } = values;
    const [file, another] = positionals;
    if (!file || another) throw new Error('Name one file.');
    if (!isIsoDate(today)) throw new Error(`${today} isn't a date.`);
    if (!/^[a-z]{3}$/i.test(currency)) throw new Error(`${currency} isn't a currency code.`);
    const decimalSeparator = new Intl.NumberFormat(locale).format(1.5).charAt(1);
    return {
      file,
      context: {
        locale,
        currency: currency.toUpperCase(),
        today,
        decimalSeparator,
        preferences: FIRST_PREFERENCES,
      },
    };
  } catch (error) {
    throw new Refusal((error as Error).message, USAGE);
  }
}

async function textOf(file: string): Promise<string> {
  // npm runs scripts from the project's root, and says in INIT_CWD where it was started.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  function unreadable(error: Error): never {
    throw new Refusal("This file can't be opened", error.message);
  }
  refuseIfTooLarge((await stat(path).catch(unreadable)).size);
  const bytes = await readFile(path).catch(unreadable);
  if (!isUtf8(bytes)) throw notUtf8();
  return bytes.toString();
}

const noPause = async () => {};

/** Prints the items as JSON. What the preview would add goes to standard error. */
export async function readCsv(args: string[]): Promise<void> {
  const { file, context } = parse(args);
  const sheet = await readSheet(await textOf(file), noPause);
  const { items, skipped, notes, columns, problem } = await readItems(sheet, context, {}, noPause);
  if (problem)
    throw new Refusal(
      problem,
      `The columns are: ${columns.map(({ header }) => header).join(', ')}.`,
    );

  for (const { row, reason } of skipped) console.error(`Row ${row} was skipped. ${reason}`);
  for (const { message, rows } of notes)
    console.error(rows.length > 0 ? `${rowsNamed(rows)}: ${message}` : message);
  const flat = items.map(({ fields, category }) => ({ ...fields, category }));
  console.log(JSON.stringify({ items: flat, skipped: skipped.length }, null, 2));
}

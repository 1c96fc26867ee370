import Papa from 'papaparse';
import { LIMITS } from '../../limits';
import { Refusal } from '../../refusal';
import { counted } from '../../words';
import type { Pause } from '../reading';

export interface Row {
  /** As a spreadsheet shows it: from 1, with blank rows counted. */
  number: number;
  cells: string[];
  wasRejoined?: true;
}

const SLICE_CHARACTERS = 100_000;
const MAX_ROW_LENGTH = 1_000_000;
const OPENING_ROWS = 100;
// Excel can save a whole sheet of blank rows beneath the data, but no more than this.
const SPREADSHEET_ROWS = 2 ** 20 + 1;

export const tooManyRows = () =>
  new Refusal(
    'This file has too many rows',
    `A CSV can have at most ${counted(LIMITS.csvRows, 'row')}. Split it and import each part.`,
  );

// Splitting on LF and trimming the cells reads CRLF too, and files that mix the two.
const newlineOf = (text: string) => (/^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n');

/** Papa takes a quote that follows a space for text, but people type `a, "b, c"`. */
function withQuotesAtCellStart(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const edge = `[${delimiter}\\r\\n]`;
  return text.replace(
    new RegExp(`(^|${edge}) *("[^"]*(?:""[^"]*)*")(?= *(?:${edge}|$))`, 'g'),
    '$1$2',
  );
}

const filledRows = (records: string[][], before: number): Row[] =>
  records
    .map((cells, index) => ({
      number: before + index + 1,
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));

/** The first rows as they'd be with this delimiter, where the header is looked for. */
export function openingRows(text: string, delimiter: string): Row[] {
  const opening = text.slice(0, SLICE_CHARACTERS);
  return filledRows(
    Papa.parse<string[]>(opening, { delimiter, newline: newlineOf(opening), preview: OPENING_ROWS })
      .data,
    0,
  );
}

/** A stray quote does no harm unless it swallows the rows that follow it. */
function refuseOpenQuote({ data, errors }: Papa.ParseResult<string[]>, before: number) {
  for (const { row = 0, code } of errors) {
    const cells = data[row];
    if (cells && (code === 'MissingQuotes' || cells.some((cell) => /[\r\n]./.test(cell)))) {
      throw new Refusal(
        "This file can't be read",
        `Row ${before + row + 1} has a quotation mark that is never closed. Remove or close it, and try again.`,
      );
    }
  }
}

/** Parses `text` in chunks into its non-blank rows, with trimmed cells. */
export function parseRows(text: string, delimiter: string, pause: Pause): Promise<Row[]> {
  const rows: Row[] = [];
  let recordCount = 0;
  let chunkCount = 0;

  async function appendChunk(chunk: Papa.ParseResult<string[]>) {
    refuseOpenQuote(chunk, recordCount);
    for (const row of filledRows(chunk.data, recordCount)) rows.push(row);
    recordCount += chunk.data.length;
    chunkCount += 1;
    if (rows.length > LIMITS.csvRows + OPENING_ROWS || recordCount > SPREADSHEET_ROWS)
      throw tooManyRows();
    // Papa reparses an incomplete row with every chunk, which takes quadratic time.
    const incompleteRowLength = chunkCount * SLICE_CHARACTERS - chunk.meta.cursor;
    if (incompleteRowLength > MAX_ROW_LENGTH) {
      throw new Refusal(
        "This file can't be read",
        `Row ${recordCount + 1} runs on for over a million characters. Look for a quotation mark that is never closed.`,
      );
    }
    await pause(chunk.meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(withQuotesAtCellStart(text, delimiter), {
      delimiter,
      newline: newlineOf(text.slice(0, SLICE_CHARACTERS)),
      chunkSize: SLICE_CHARACTERS,
      chunk(chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        appendChunk(chunk)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

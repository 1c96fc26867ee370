import { LIMITS } from '../../limits';
import { hostOf, withScheme } from '../../link';
import { fitsIn, shorten, storableText } from '../../text';
import { counted } from '../../words';
import { holdsNotes, type Column } from '../columns/column';
import { unescapeCell } from '../sheet/dialects';
import { NO_CATEGORY } from '../vocabulary/values';
import type { RowReader } from './rowReader';

/** A cell can hold line breaks and no-break spaces, which a name can't show. */
const oneLine = (row: RowReader, text: string) =>
  row.plan.sheet.dialect === 'betimes'
    ? text
    : storableText(text).normalize('NFC').replace(/\s+/g, ' ').trim();

/** Shortens a name to its limit, and keeps the whole of it in the notes. */
export function withinLimit(row: RowReader, name: string, text: string, limit: number): string {
  if (fitsIn(text, limit)) return text;
  row.kept.push(text);
  row.remarks.push(
    `The ${name} was shortened to ${counted(limit, 'character')}, and put whole in the notes.`,
  );
  return shorten(text, limit).trim();
}

export function nameOf(row: RowReader, meaning: 'merchant' | 'category' | 'reference'): string {
  const [column] = row.filled(meaning);
  return column ? oneLine(row, row.text(column)) : '';
}

/** A title can be "None" or "Life", so no cell of it counts as a placeholder. */
export const titleOf = (row: RowReader): string =>
  oneLine(
    row,
    row.plan.mapping.title
      .map((column) => unescapeCell(row.cell(column), row.plan.sheet.dialect))
      .join(' '),
  );

export function categoryOf(row: RowReader): string | null {
  const name = storableText(nameOf(row, 'category')).trim();
  if (!name || (row.plan.sheet.dialect !== 'betimes' && NO_CATEGORY.test(name))) return null;
  return withinLimit(row, 'category', name, LIMITS.categoryName);
}

export function linkIn(row: RowReader, column: Column): string | null {
  const link = withScheme(row.text(column));
  return fitsIn(link, LIMITS.link) && hostOf(link) ? link : null;
}

/** Read last, since it takes in what the other fields couldn't hold. */
export function notesOf(row: RowReader): string {
  const lines = row
    .filled('notes')
    .map((column) =>
      holdsNotes(column) ? row.text(column) : `${column.label}: ${row.text(column)}`,
    );
  const notes = lines.concat(row.kept).join('\n');
  if (fitsIn(notes, LIMITS.notes)) return notes;
  row.remarks.push(`The notes were shortened to ${counted(LIMITS.notes, 'character')}.`);
  return shorten(notes, LIMITS.notes);
}

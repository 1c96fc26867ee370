import { endsInCharge, type ItemType } from '../../item/kinds';
import { typeAmong } from '../cells/keywords';
import type { Row } from '../sheet/records';
import { BILLING, CANCEL, SECOND, TYPE_HINTS, TYPE_WORDS } from '../vocabulary/headerWords';
import { hasAny, wordsOf } from '../vocabulary/words';
import type { Column, Mapping } from './column';
import { isAnswer, share } from './fit';

/** A column that gives a deadline, and the type of deadline that the sheet says it is. */
export interface Source {
  column: Column;
  type: ItemType | null;
  /** Whether its own header names that type. */
  isNamed: boolean;
}

/** The columns about one deadline of a row. "Return by" and "Warranty ends" make two tracks. */
export interface Track {
  dates: Source[];
  lengths: Source[];
  lifetime: Column[];
  isSecondWarranty: boolean;
}

const wordsIn = (columns: Column[]) => columns.flatMap(({ words }) => words);

/** What the sheet as a whole is a list of. A yes/no column such as "Free trial?" says little. */
function typeOfSheet(columns: Column[], mapping: Mapping, above: Row[]): ItemType | null {
  const heading = above.flatMap(({ cells }) => cells.flatMap(wordsOf));
  const telling = columns.filter((column) => share(column, (cell) => !isAnswer(cell, column)) > 0);
  const dated = columns.filter((column) => [...mapping.start, ...mapping.length].includes(column));
  return (
    typeAmong(wordsIn(dated), TYPE_WORDS) ??
    typeAmong(heading, TYPE_WORDS) ??
    typeAmong(wordsIn(telling), TYPE_WORDS) ??
    typeAmong(
      [...wordsIn(columns), ...heading, mapping.period.length > 0 ? 'cycle' : ''],
      TYPE_HINTS,
    ) ??
    typeAmong(wordsIn(columns.filter((column) => !mapping.type.includes(column))), TYPE_WORDS)
  );
}

const namedType = ({ words }: Column): ItemType | null =>
  typeAmong(words, TYPE_WORDS) ?? (words.includes('next') ? 'renewal' : null);

export function tracksOf(columns: Column[], mapping: Mapping, above: Row[]): Track[] {
  const namedDates = mapping.deadline.filter(namedType);
  const charges = namedDates.flatMap((column) => namedType(column) ?? []).filter(endsInCharge);
  // Beside "Return by", a plain "Expires" is about something else, so named dates have no say.
  const others = columns.filter((column) => !namedDates.includes(column));
  const typeOfRest = typeOfSheet(others, mapping, above);

  function dateType({ words }: Column) {
    const beforeFirstCharge = hasAny(words, CANCEL) || words.includes('first');
    if (beforeFirstCharge && charges.length > 0)
      return charges.includes('trial') ? 'trial' : 'renewal';
    if (words.includes('first') && hasAny(words, BILLING) && mapping.start.length > 0)
      return 'trial';
    return typeOfRest ?? namedDates.map(namedType)[0] ?? null;
  }
  const source = (column: Column, otherwise: ItemType | null): Source => ({
    column,
    type: namedType(column) ?? otherwise,
    isNamed: namedType(column) !== null,
  });

  const tracks = new Map<string, Track>();
  function trackFor({ column, type }: Source): Track {
    const isSecondWarranty = type === 'warranty' && hasAny(column.words, SECOND);
    const key = `${!type || endsInCharge(type) ? 'charge' : type} ${isSecondWarranty}`;
    const track = tracks.get(key) ?? { dates: [], lengths: [], lifetime: [], isSecondWarranty };
    tracks.set(key, track);
    return track;
  }
  const dates = mapping.deadline.map((column) => source(column, dateType(column)));
  const lengths = mapping.length.map((column) => source(column, dates[0]?.type ?? typeOfRest));

  for (const date of dates) trackFor(date).dates.push(date);
  for (const length of lengths) trackFor(length).lengths.push(length);
  for (const column of mapping.lifetime) {
    tracks.get(`warranty ${hasAny(column.words, SECOND)}`)?.lifetime.push(column);
  }
  return [...tracks].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, track]) => track);
}

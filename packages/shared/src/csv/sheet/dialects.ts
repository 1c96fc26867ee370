import { unguardFormula } from '../formulaGuard';
import { headerWordsOf } from './headers';
import type { Row } from './records';

/**
 * The programs whose habits no header or value gives away. Betimes means each text exactly, "N/A"
 * too. Wallos escapes HTML and quotes nothing. Homebox writes 0 for no price.
 */
export type Dialect = 'betimes' | 'wallos' | 'homebox' | 'plain';

const TELLTALE_HEADERS: [Dialect, string[]][] = [
  ['betimes', ['deadline date', 'reminder offsets']],
  ['wallos', ['next payment', 'paid by', 'notifications']],
  ['homebox', ['purchase from', 'lifetime warranty']],
];

const namesOf = (headers: string[]) => headers.map((header) => headerWordsOf(header).join(' '));

export function dialectOf(headers: string[]): Dialect {
  const names = namesOf(headers);
  return (
    TELLTALE_HEADERS.find(([, all]) => all.every((name) => names.includes(name)))?.[0] ?? 'plain'
  );
}

const ESCAPES: Record<string, string> = { amp: '&', '#039': "'", quot: '"', lt: '<', gt: '>' };

// Notion exports a relation as the related page's title followed by its URL.
const NOTION_PAGE_URL = / \(https:\/\/www\.notion\.so\/[^\s)]+\)/g;

/** Removes what the exporting program added to the text of `cell`. */
export function unescapeCell(cell: string, dialect: Dialect): string {
  if (dialect === 'wallos') {
    return cell.replace(
      /&(amp|#039|quot|lt|gt);/g,
      (entity, name: string) => ESCAPES[name] ?? entity,
    );
  }
  return unguardFormula(dialect === 'plain' ? cell.replace(NOTION_PAGE_URL, '') : cell);
}

/** In a Wallos export a comma in a link splits it. The link runs up to the state that follows it. */
export function withWholeLinks(headers: string[], rows: Row[]): Row[] {
  const names = namesOf(headers);
  const link = names.indexOf('url');
  if (link < 0 || names[link + 1] !== 'state') return rows;
  return rows.map(({ number, cells }) => {
    const state = cells.findIndex((cell, at) => at > link && /^(en|dis)abled\W*$/i.test(cell));
    if (state <= link + 1 || !cells[link] || !/^(en|dis)abled/i.test(cells[state + 1] ?? ''))
      return { number, cells };
    return {
      number,
      cells: [...cells.slice(0, link), cells.slice(link, state).join(','), ...cells.slice(state)],
    };
  });
}

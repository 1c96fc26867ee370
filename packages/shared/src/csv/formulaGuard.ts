// Text that already starts with apostrophes gains one too, so import can always take one away.
const RUNS_AS_FORMULA = /^'*[=+\-@\t\r]/;

/** Keeps a spreadsheet from running the owner's text. */
export const guardFormula = (text: string): string =>
  RUNS_AS_FORMULA.test(text) ? `'${text}` : text;

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && RUNS_AS_FORMULA.test(cell) ? cell.slice(1) : cell;

const NOT_ASCII = /[\u0080-\uffff]/;

// Accents and optional vowel marks: Latin, Greek and Cyrillic, then Hebrew, Arabic, and the
// selectors that style an emoji. Marks that make another letter (Devanagari, kana) stay.
const ACCENTS =
  /[\u0300-\u036f]|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|[\ufe00-\ufe0f]/g;
const APOSTROPHES = /[`´‘’‛ʼʻ′]/g;
const QUOTES = /[“”„]/g;

// Unicode doesn't split these into a letter and a mark.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe' };

/** The same text for any letter case, in any script. SQLite folds ASCII only. */
export const foldCase = (text: string): string =>
  // The round trip through upper case joins ß with ss.
  text
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/i\u0307/g, 'i')
    .normalize('NFC');

/** The same text for any letter case, accents and style of apostrophe. */
export function foldForSearch(text: string): string {
  const straight = text.replace(APOSTROPHES, "'");
  if (!NOT_ASCII.test(straight)) return straight.toLowerCase();
  return foldCase(straight.normalize('NFKD').replace(ACCENTS, ''))
    .replace(QUOTES, '"')
    .replace(/[øłđħæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Drops what the phone can't store: SQLite stops reading at a NUL, and UTF-8 has no half emoji. */
export const storableText = (text: string): string =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g, (found) =>
    found.length === 2 ? found : '',
  );

/** Counts an emoji as one character, though JavaScript gives it a length of two. */
export const fitsIn = (text: string, characters: number): boolean =>
  text.length <= characters ||
  (text.length <= characters * 2 && Array.from(text).length <= characters);

/** Cuts to a number of characters, never inside one. */
export const shorten = (text: string, characters: number): string =>
  fitsIn(text, characters)
    ? text
    : Array.from(text.slice(0, characters * 2))
        .slice(0, characters)
        .join('');

/** The code point of zero in Arabic-Indic, Persian, Devanagari, Bengali, Myanmar and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x1040, 0xff10];
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

function normalizeCharacter(character: string): string {
  if (character === ARABIC_DECIMAL_SEPARATOR) return '.';
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts localized digits, which the iOS number pad types in some regions, to ASCII. */
export const normalizeDigits = (text: string): string =>
  Array.from(text, normalizeCharacter).join('');

import { storableText } from '../../text';

const DIGIT_FOR: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };
const LETTER_FOR: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', l: 'I' };

const UPPERCASE_WORD = /^(?=.*[A-Z].*[A-Z])[015l]?(?:[A-Z](?:00(?=[A-Z])|[015l])?)+[:.,?]?$/;

/** OCR confuses similar glyphs, as in "T0TAL" and "3O.OO". */
function repairOcrErrors(word: string): string {
  if (
    /^[$£€]?[\dOoIl][\dOoIlSB]*(?:[.,/:-][\dOoIlSB]+)*[.,]?$/.test(word) &&
    !/^\d+[lSB]$/.test(word)
  ) {
    return word.replace(/[OoIlSB]/g, (letter) => DIGIT_FOR[letter] ?? letter);
  }
  if (
    /^(?:0[FNR]|[NT]0|M0)$/.test(word) ||
    (UPPERCASE_WORD.test(word) && /^\D.{3}|^0..|^.0./.test(word))
  ) {
    return word.replace(/[015l]/g, (digit) => LETTER_FOR[digit] ?? digit);
  }
  return word
    .replace(/^([A-Za-z]+)0(?=[a-z]+\W?$)/, '$1o')
    .replace(/^([A-Z][a-z]+)1(?=y?:?$)/, '$1l');
}

/** The same words, without the differences that come from how they were copied. */
export const normalizeText = (text: string): string =>
  storableText(text)
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]|\u034f/g, '')
    .replace(/[\u00a0\u2000-\u200a\u202f]/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/(\d) ?\. (\d\d)$/gm, '$1.$2')
    .replace(/\bT O T A L\b/g, 'TOTAL')
    // Copying can lose the break before a label: "Plan: AnnualPrice: $99".
    .replace(
      /([a-z\d])(?=(?:Price|Total|Plan|Date|Amount|Next|Your|Trial|Renew|Order|Return)[a-z]*[ :])/g,
      '$1\n',
    )
    .replace(/(\d) ?\/ ?(\d\d?) ?\/ ?(?=\d\d)/g, '$1/$2/')
    .split('\n')
    .map((line) =>
      line
        .replace(/^[>\s]+/, '')
        .trimEnd()
        // Two spaces are kept, since they part a table's columns.
        .replace(/\s{2,}|\t/g, '  '),
    )
    .map((line) =>
      /\d[A-Za-z]|[A-Za-z]\d|\d[.,/][OIlS]|[A-Z]l[A-Z]/.test(line)
        ? line.replace(/\S+/g, (word) =>
            word.length < 16 && /\d|[A-Z]l[A-Z]/.test(word) ? repairOcrErrors(word) : word,
          )
        : line,
    )
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

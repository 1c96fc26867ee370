/** Sums are taken in hundredths, where they are exact. */
export const toCents = (amount: number): number => Math.round(amount * 100);
export const fromCents = (cents: number): number => cents / 100;

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads a number written with a decimal point or comma, grouped or not. Only "1,299" and "1.299"
 * could be either, and `decimalSeparator` settles those. Null if the text is no number.
 */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  const signed = text.trim().replace(/\s/g, ' ').replace(/’/g, "'");
  const digits = signed.replace(/^[-−]/, '');
  if (!/\d/.test(digits)) return null;

  const grouped = GROUPED.exec(digits);
  const plain = PLAIN.exec(digits);
  const isGrouped = grouped && !(plain && grouped[2] === decimalSeparator);
  const [whole, fraction] = isGrouped ? [grouped[1], grouped[3]] : [plain?.[1], plain?.[2]];
  if (whole === undefined) return null;

  const size = Number(`0${whole.replace(/\D/g, '')}.${fraction ?? ''}0`);
  return digits === signed || size === 0 ? size : -size;
}

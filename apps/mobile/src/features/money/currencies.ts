import type { Saving } from '../../db/savings';

/** Each currency once: the phone's own, then the others by their codes. */
export const homeFirst = (currencies: string[], home: string): string[] =>
  [...new Set([home, ...[...currencies].sort()])].filter((code) => currencies.includes(code));

/** What was saved in each currency. The first is the one that the pill shows and Money opens on. */
export const savedByCurrency = (savings: Saving[], home: string) =>
  homeFirst(
    savings.map(({ currency }) => currency),
    home,
  ).map((currency) => {
    const kinds = savings.filter((saving) => saving.currency === currency);
    return { currency, kinds, cents: sumOfCents(kinds) };
  });

export const sumOfCents = (parts: { cents: number }[]): number =>
  parts.reduce((sum, { cents }) => sum + cents, 0);

import type { IsoDate } from '../../calendar';
import { Passage } from '../words/passage';
import { normalizeText } from '../words/tidy';
import { findDates } from './dates';
import { findLengths } from './lengths';
import { findPeriods } from './periods';
import { findPrices } from './prices';
import { findStance } from './stance';

/** What the phone knows when it reads a text. */
export interface TextContext {
  today: IsoDate;
  locale: string;
  currency: string;
}

export type Facts = ReturnType<typeof findFacts>;

/** Everything that the text mentions, before any of it is chosen. */
export function findFacts(text: string, { today, locale, currency }: TextContext) {
  const passage = new Passage(normalizeText(text));
  const lengths = findLengths(passage);
  const { dates, written } = findDates(passage, lengths, today, locale);
  const prices = findPrices(passage, [...dates, ...lengths], currency);
  const periods = findPeriods(passage, lengths, prices);
  const stance = findStance(passage, lengths, prices, periods);
  return { passage, today, written, lengths, dates, prices, periods, ...stance };
}

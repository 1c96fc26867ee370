import type { IsoDate, Length } from '../calendar';
import { endsInCharge, type ItemType } from '../item/kinds';
import { LIMITS } from '../limits';
import { APP_STORE_SUBSCRIPTIONS } from '../link';
import { isPeriod, periodOf, type Period } from '../period';
import { Refusal } from '../refusal';
import { fitsIn, shorten } from '../text';
import { counted } from '../words';
import { choosePeriod } from './choose/billingPeriod';
import { chooseCharge } from './choose/charge';
import { chooseDeadline, type Deadline } from './choose/deadline';
import { isBilledByApple, lastDayToCancel } from './choose/notice';
import { chooseLink } from './choose/pageLink';
import { quoteOf } from './choose/quote';
import { chooseReference } from './choose/reference';
import { findStatedStart } from './choose/start';
import { chooseTotal } from './choose/total';
import { findFacts, type Facts, type TextContext } from './find/facts';
import { billedLength } from './find/periods';
import { findNames } from './names/names';

export type { TextContext };

/** What a text says about a deadline. Null wherever it doesn't say. */
export interface Reading {
  type: ItemType | null;
  title: string | null;
  /** Null too where it would only repeat the title. */
  merchant: string | null;
  /** Never after the last day to act. */
  startDate: IsoDate | null;
  /** The date as the text states it. */
  statedDate: IsoDate | null;
  /** The last day to act: the stated date less the notice, unless that is a cancel-by date. */
  deadlineDate: IsoDate | null;
  noticeDays: number;
  amount: number | null;
  currency: string | null;
  period: Period | null;
  /** The page on which to cancel, return or claim. */
  link: string | null;
  /** An order or serial number. */
  reference: string | null;
  /** The few words that gave the deadline. */
  quote: string | null;
}

function periodFrom(length: Length | undefined): Period | null {
  if (!length) return null;
  const isYears = length.unit === 'months' && length.count % 12 === 0;
  const period = periodOf(isYears ? { count: length.count / 12, unit: 'years' } : length);
  return isPeriod(period) ? period : null;
}

function chargeTerms(facts: Facts, deadline: Deadline) {
  const { type, stated, charge = stated } = deadline;
  const price = chooseCharge(facts, charge.words, type === 'trial');
  const range = type === 'renewal' ? facts.dates.find(({ rangeStart }) => rangeStart) : undefined;
  const period = choosePeriod(facts, price ?? charge.words, type === 'trial')?.length;
  return {
    ...lastDayToCancel(facts, deadline),
    price,
    period: periodFrom(period ?? (range && billedLength(range))),
    link: isBilledByApple(facts) ? APP_STORE_SUBSCRIPTIONS : chooseLink(facts.passage, type),
  };
}

const purchaseTerms = (facts: Facts, deadline: Deadline | null) => ({
  deadlineDate: deadline?.stated.date ?? null,
  noticeDays: 0,
  price: chooseTotal(facts),
  period: null,
  link: deadline && chooseLink(facts.passage, deadline.type),
});

/** Reads a pasted e-mail, message or receipt, or a typed line. */
export function readText(text: string, context: TextContext): Reading {
  if (!fitsIn(text, LIMITS.pastedCharacters)) {
    throw new Refusal(
      'This text is too long',
      `Copy just the part with the date, up to ${counted(LIMITS.pastedCharacters, 'character')}.`,
    );
  }
  const facts = findFacts(text, context);
  const deadline = chooseDeadline(facts);
  const type = deadline?.type ?? null;
  const isCharge = deadline !== null && endsInCharge(deadline.type);
  const { price, ...terms } = isCharge
    ? chargeTerms(facts, deadline)
    : purchaseTerms(facts, deadline);
  const { title, merchant } = findNames(
    facts,
    deadline ? !isCharge : facts.passage.count('total') > 0,
  );
  const start = deadline?.stated.start ?? findStatedStart(facts);
  return {
    ...terms,
    type,
    title: title && shorten(title, LIMITS.title),
    merchant: merchant && shorten(merchant, LIMITS.merchant),
    startDate: start && start <= (terms.deadlineDate ?? start) ? start : null,
    statedDate: deadline?.stated.date ?? null,
    amount: price?.amount ?? null,
    currency:
      (price && (price.currency ?? facts.prices.find(({ currency }) => currency)?.currency)) ??
      null,
    reference: chooseReference(facts, type),
    quote: deadline && quoteOf(facts.passage, deadline.stated),
  };
}

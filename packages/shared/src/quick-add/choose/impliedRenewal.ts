import { addLength } from '../../calendar';
import type { Facts } from '../find/facts';
import { wordAt } from '../words/layout';
import { choosePeriod } from './billingPeriod';
import type { Candidate } from './candidate';
import { statedStart } from './start';

const MOST_CHARGES_SINCE = 60;

/** A receipt for something that recurs implies the next charge, though it prints no date for it. */
export function impliedRenewal(facts: Facts): Candidate | undefined {
  const { passage, today, written, prices, periods } = facts;
  const period = choosePeriod(facts, prices[0] ?? wordAt(0), false);
  const start = statedStart(facts);
  const isPaid =
    passage.count('paid') > 0 || (start && passage.count('bought', 'starts', 'total') > 0);
  const recurs =
    passage.count('subscription', 'renew', 'plan', 'service') > 0 ||
    (periods.length > 0 && (passage.isTerse || passage.count('charge') > 0));
  if (!period || !isPaid || !recurs) return undefined;

  const { count, unit } = period.length;
  const cue = passage.near(period, ['subscription', 'renew', 'plan'], 4);
  for (let charges = 1; charges <= MOST_CHARGES_SINCE; charges++) {
    const date = addLength(start ?? written, { count: count * charges, unit });
    if (date < today) continue;
    return { words: period, cue, date, topic: 'charge', score: 0, source: 'period', start };
  }
  return undefined;
}

import { addLength } from '../../calendar';
import type { Facts } from '../find/facts';
import { isPitched } from '../find/pitch';
import { wordAt } from '../words/layout';
import { choosePeriod } from './billingPeriod';
import type { Candidate } from './candidate';
import { findStatedStart } from './start';

const MAX_ELAPSED_PERIODS = 60;

/** A receipt for something that recurs implies the next charge, though it prints no date for it. */
export function inferRenewal(facts: Facts): Candidate | undefined {
  const { passage, today, written, prices, periods } = facts;
  const period = choosePeriod(facts, prices[0] ?? wordAt(0), false);
  const start = findStatedStart(facts);
  const isPaid =
    passage.count('paid') > 0 || (start && passage.count('bought', 'starts', 'total') > 0);
  const isRecurring =
    passage.count('subscription', 'renew', 'plan', 'service') > 0 ||
    (periods.length > 0 && (passage.isTerse || passage.count('charge') > 0));
  if (!period || !isPaid || !isRecurring || isPitched(passage, period)) return undefined;

  const { count, unit } = period.length;
  const cue = passage.near(period, ['subscription', 'renew', 'plan'], 4);
  for (let periodCount = 1; periodCount <= MAX_ELAPSED_PERIODS; periodCount++) {
    const date = addLength(start ?? written, { count: count * periodCount, unit });
    if (date < today) continue;
    return { words: period, cue, date, topic: 'charge', score: 0, source: 'period', start };
  }
  return undefined;
}

import { addDays, addLength, isIsoDate, type Length } from '../calendar';
import type { ItemType } from '../item/kinds';
import { best } from './best';
import { DOUBTFUL, type Candidate } from './candidate';
import { choosePeriod } from './charge';
import { dateCandidate } from './dateCandidate';
import type { Facts } from './facts';
import { lengthCandidate } from './lengthCandidate';
import { statedStart } from './start';

export interface Deadline {
  type: ItemType;
  stated: Candidate;
  /** For a trial or a renewal, whichever of these the text gives. */
  cancelBy?: Candidate | undefined;
  charge?: Candidate | undefined;
}

const MOST_MISSED_CHARGES = 60;

/** A receipt for something that recurs implies the next charge, though it prints no date for it. */
function impliedRenewal(facts: Facts): Candidate | undefined {
  const { passage, today, written, prices, periods } = facts;
  const period = choosePeriod(facts, prices[0] ?? { first: 0, last: 0 }, false);
  const start = statedStart(facts);
  const isPaid =
    passage.count('paid') > 0 || (start && passage.count('bought', 'starts', 'total') > 0);
  const recurs =
    passage.count('subscription', 'renew', 'plan', 'service') > 0 ||
    (periods.length > 0 && (passage.isTerse || passage.count('charge') > 0));
  if (!period || !isPaid || !recurs) return undefined;
  const after = (times: number, { count, unit }: Length) =>
    addLength(start ?? written, { count: count * times, unit });
  for (let times = 1; times <= MOST_MISSED_CHARGES; times++) {
    const date = after(times, period.length);
    if (date >= today)
      return {
        first: period.first,
        last: period.last,
        date,
        topic: 'charge',
        score: DOUBTFUL,
        source: 'period',
        cue: passage.near(period, ['subscription', 'renew', 'plan'], 4),
        start,
      };
  }
  return undefined;
}

function credibleCandidates(facts: Facts): Candidate[] {
  const all = [
    ...facts.dates.map((date) => dateCandidate(facts, date)),
    ...facts.lengths.map((length) => lengthCandidate(facts, length)),
  ].filter((candidate) => candidate !== null);
  const credible = all
    .map((one) => {
      // A year from May 3 is often printed as May 2.
      const next = addDays(one.date, 1);
      const isBorneOut = all.some(
        (other) =>
          other.source !== one.source &&
          other.topic === one.topic &&
          (other.date === one.date ||
            (one.isStated && other.source === 'length' && other.date === next)),
      );
      return isBorneOut ? { ...one, score: one.score + 1 } : one;
    })
    .filter(({ score }) => score > DOUBTFUL);
  // A date that the text states, even one that has passed, outranks a date counted from a length.
  const stated = credible.filter(({ isStated, date }) => isStated && date !== facts.today);
  return credible.filter(
    (one) =>
      one.date >= facts.today &&
      (one.source !== 'length' ||
        !stated.some(
          ({ topic, score, date }) =>
            topic === one.topic &&
            score > one.score - (one.start ? 1.5 : 2.5) &&
            date > (one.start ?? ''),
        )),
  );
}

export function chooseDeadline(facts: Facts): Deadline | null {
  const { passage, isCancelled, hasLiveTrial } = facts;
  const candidates = credibleCandidates(facts).filter(
    ({ topic, date }) => isIsoDate(date) && !(isCancelled && topic === 'charge'),
  );
  const strongest = (among: Candidate[]) => best(among, ({ score }) => score);
  const winner = strongest(candidates);
  if (!winner) {
    const implied = isCancelled || hasLiveTrial ? undefined : impliedRenewal(facts);
    return implied && isIsoDate(implied.date)
      ? { type: 'renewal', stated: implied, charge: implied }
      : null;
  }
  if (winner.topic !== 'charge') return { type: winner.topic, stated: winner };

  const charges = candidates.filter(({ topic }) => topic === 'charge');
  const cancelBy = strongest(charges.filter(({ source }) => source === 'cancel-by'));
  const charge = strongest(
    charges.filter(({ source, date }) => source !== 'cancel-by' && date >= (cancelBy?.date ?? '')),
  );
  // A trial that ends one day is often charged the next.
  const eve = charges.find(({ date, isStated }) => isStated && date === addDays(winner.date, -1));
  // "Cancel by Friday", with nothing that recurs, is how people note a trial.
  const isBareCancel = !charge && passage.count('subscription', 'renew') === 0;
  return winner.source === 'length' || isBareCancel || hasLiveTrial
    ? { type: 'trial', stated: cancelBy ?? eve ?? winner, cancelBy, charge }
    : { type: 'renewal', stated: charge ?? winner, cancelBy, charge };
}

import { addDays, isIsoDate } from '../../calendar';
import type { ItemType } from '../../item/kinds';
import { best } from '../best';
import type { Facts } from '../find/facts';
import type { Candidate } from './candidate';
import { dateCandidate } from './dateCandidate';
import { impliedRenewal } from './impliedRenewal';
import { lengthCandidate } from './lengthCandidate';

export interface Deadline {
  type: ItemType;
  stated: Candidate;
  /** For a trial or a renewal, whichever of these the text gives. */
  cancelBy?: Candidate | undefined;
  charge?: Candidate | undefined;
}

/** A candidate must score more than this, since a wrong date is worse than none. */
const DOUBTFUL = 3;

const strongest = (candidates: Candidate[]) => best(candidates, ({ score }) => score);

/** A day that the text gives in two ways is surer. A year from May 3 is often printed as May 2. */
function withAgreement(one: Candidate, _: number, all: Candidate[]): Candidate {
  const dayAfter = one.isStated && addDays(one.date, 1);
  const agrees = ({ source, topic, date }: Candidate) =>
    source !== one.source &&
    topic === one.topic &&
    (date === one.date || (source === 'length' && date === dayAfter));
  return all.some(agrees) ? { ...one, score: one.score + 1 } : one;
}

function credibleCandidates(facts: Facts): Candidate[] {
  const { dates, lengths, today, isCancelled } = facts;
  const credible = [
    ...dates.map((date) => dateCandidate(facts, date)),
    ...lengths.map((length) => lengthCandidate(facts, length)),
  ]
    .filter((candidate) => candidate !== null)
    .map(withAgreement)
    .filter(({ score, date }) => score > DOUBTFUL && isIsoDate(date))
    .filter(({ topic }) => !(isCancelled && topic === 'charge'));

  // A stated date, even one that has passed, outranks a counted one, the more so if that had no start.
  const stated = credible.filter(({ isStated, date }) => isStated && date !== today);
  const isOutranked = ({ source, topic, score, start = '' }: Candidate) =>
    source === 'length' &&
    stated.some(
      (other) =>
        other.topic === topic && other.date > start && other.score > score - (start ? 1.5 : 2.5),
    );
  return credible.filter((candidate) => candidate.date >= today && !isOutranked(candidate));
}

function trialOrRenewal(
  { passage, hasLiveTrial }: Facts,
  winner: Candidate,
  charges: Candidate[],
): Deadline {
  const cancelBy = strongest(charges.filter(({ source }) => source === 'cancel-by'));
  const charge = strongest(
    charges.filter(({ source, date }) => source !== 'cancel-by' && date >= (cancelBy?.date ?? '')),
  );
  // "Cancel by Friday", with nothing that recurs, is how people note a trial.
  const isBareCancel = !charge && passage.count('subscription', 'renew') === 0;
  if (!hasLiveTrial && !isBareCancel)
    return { type: 'renewal', stated: charge ?? winner, cancelBy, charge };
  // A trial that ends one day is often charged the next.
  const eve = addDays(winner.date, -1);
  const end = charges.find(({ date, isStated }) => isStated && date === eve);
  return { type: 'trial', stated: cancelBy ?? end ?? winner, cancelBy, charge };
}

export function chooseDeadline(facts: Facts): Deadline | null {
  const candidates = credibleCandidates(facts);
  const winner = strongest(candidates);
  if (winner?.topic === 'charge')
    return trialOrRenewal(
      facts,
      winner,
      candidates.filter(({ topic }) => topic === 'charge'),
    );
  if (winner) return { type: winner.topic, stated: winner };
  const implied = facts.isCancelled || facts.hasLiveTrial ? undefined : impliedRenewal(facts);
  return implied ? { type: 'renewal', stated: implied, charge: implied } : null;
}

import { addDays, daysBetween, isIsoDate, type IsoDate } from '../../calendar';
import type { ItemType } from '../../item/kinds';
import { best } from '../best';
import type { Facts } from '../find/facts';
import type { Candidate } from './candidate';
import { buildDateCandidates } from './dateCandidate';
import { inferRenewal } from './impliedRenewal';
import { buildLengthCandidate } from './lengthCandidate';

export interface Deadline {
  type: ItemType;
  stated: Candidate;
  /** For a trial or a renewal, whichever of these the text gives. */
  cancelBy?: Candidate | undefined;
  charge?: Candidate | undefined;
}

/** A candidate must exceed this score, since a wrong date is worse than none. */
const SCORE_THRESHOLD = 3;
/** How far an earlier billing date may score below a later billing date or expiry and still win. */
const EARLIER_CHARGE_MARGIN = { billing: 1.2, expiry: 2.5 };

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

/**
 * Whether `stated` can be the end of the duration behind `computed`, within one day. A duration with
 * no known start may have begun before today, so any earlier on-topic date also matches.
 */
function matchesDuration(stated: Candidate, computed: Candidate) {
  const offsetDays = daysBetween(computed.date, stated.date);
  return offsetDays <= 1 && (offsetDays >= -1 || (!computed.start && !stated.isOffTopic));
}

/** `stated`, even if past, overrides a computed date, by a wider margin if that has no `start`. */
const overridesComputed = (stated: Candidate, { topic, score, start = '' }: Candidate) =>
  stated.topic === topic && stated.date > start && stated.score > score - (start ? 1.5 : 2.5);

/** Drops the weaker side where a date in the text disagrees with one computed from a duration. */
function resolveConflicts(candidates: Candidate[], today: IsoDate): Candidate[] {
  const computed = candidates.filter(({ source }) => source === 'length');
  const isContradicted = (candidate: Candidate) =>
    (!candidate.isStated || candidate.isTopicInherited || candidate.isOffTopic) &&
    computed.length > 0 &&
    !computed.some((other) => matchesDuration(candidate, other));
  const explicit = candidates.filter(
    (candidate) => candidate.source !== 'length' && !isContradicted(candidate),
  );
  const stated = explicit.filter(({ isStated, date }) => isStated && date !== today);
  return [
    ...explicit,
    ...computed.filter((candidate) => !stated.some((other) => overridesComputed(other, candidate))),
  ];
}

function findCandidates(facts: Facts): Candidate[] {
  const { lengths, today, isCancelled } = facts;
  const candidates = [
    ...buildDateCandidates(facts),
    ...lengths.flatMap((length) => buildLengthCandidate(facts, length) ?? []),
  ]
    .map(withAgreement)
    .filter(({ score, date }) => score > SCORE_THRESHOLD && isIsoDate(date))
    .filter(({ topic }) => !(isCancelled && topic === 'charge'));
  return resolveConflicts(candidates, today).filter(({ date }) => date >= today);
}

/** Chooses the highest score, unless an earlier billing date is within the margin of it. */
function chooseNextCharge(charges: Candidate[], today: IsoDate) {
  const highest = strongest(charges);
  if (!highest) return undefined;
  const margin = EARLIER_CHARGE_MARGIN[highest.isBilling ? 'billing' : 'expiry'];
  const earlier = charges.filter(
    ({ date, score, isBilling }) =>
      isBilling && date > today && date < highest.date && score > highest.score - margin,
  );
  return strongest(earlier) ?? highest;
}

function buildChargeDeadline(
  { passage, today, hasLiveTrial }: Facts,
  highest: Candidate,
  charges: Candidate[],
): Deadline {
  const cancelBy = strongest(charges.filter(({ source }) => source === 'cancel-by'));
  const charge = chooseNextCharge(
    charges.filter(({ source, date }) => source !== 'cancel-by' && date >= (cancelBy?.date ?? '')),
    today,
  );
  // "Cancel by Friday" with no recurring charge denotes a trial.
  const isCancelOnly = !charge && passage.count('subscription', 'renew') === 0;
  if (!hasLiveTrial && !isCancelOnly)
    return { type: 'renewal', stated: charge ?? highest, cancelBy, charge };
  // A trial is often charged on the day after its end date.
  const previousDay = addDays(highest.date, -1);
  const end = charges.find(({ date, isStated }) => isStated && date === previousDay);
  return { type: 'trial', stated: cancelBy ?? end ?? highest, cancelBy, charge };
}

export function chooseDeadline(facts: Facts): Deadline | null {
  const candidates = findCandidates(facts);
  const highest = strongest(candidates);
  const mayImplyRenewal =
    (!highest || highest.isOffTopic) && !facts.isCancelled && !facts.hasLiveTrial;
  const implied = mayImplyRenewal && inferRenewal(facts);
  if (implied && !(highest && matchesDuration(highest, implied)))
    return { type: 'renewal', stated: implied, charge: implied };
  if (!highest) return null;
  if (highest.topic !== 'charge') return { type: highest.topic, stated: highest };
  return buildChargeDeadline(
    facts,
    highest,
    candidates.filter(({ topic }) => topic === 'charge'),
  );
}

import { daysBetween } from '../../calendar';
import { weigh } from '../best';
import { isLabelled, isToCome, type LabelledDate } from '../find/dates';
import type { Facts } from '../find/facts';
import { billedLength } from '../find/periods';
import { isAside, isPitched } from '../find/pitch';
import type { Candidate } from './candidate';
import { getLabelStrength, hasOtherSubject, isCancelBy, LABEL_STRENGTH } from './dateRole';
import { getOffTopicScope, type OffTopicScope } from './relevance';
import {
  findTopic,
  getProminence,
  getTextPenalty,
  isHeadlineTopic,
  type TopicMatch,
} from './topic';

const BONUSES = {
  label: 3,
  topic: 2,
  recurringWithWeakTopic: 1.1,
  // Covers wording that the vocabulary lacks.
  onlyRelevantDate: 1.2,
  nearPrice: 0.4,
  typedNearPrice: 0.4,
  futureTenseCharge: 0.5,
};
const PENALTIES = {
  otherSubject: -4.5,
  offTopicSentence: -0.5,
  offTopicParagraph: -0.8,
  // Adds to the above if the heading does not name the topic either.
  offTopicText: -1.5,
  // "Bought Nov 1 - Dec 24" defines which purchases are eligible.
  purchaseRange: -3,
  nearOffer: -0.5,
  offerExpiry: -1.3,
  promotional: -0.7,
  inFooter: -1.8,
  superseded: -3,
  // During a trial, a distant date is a later renewal.
  distantForTrial: -3,
  relativeInProse: -0.2,
  // "Return" has many senses, so it must label its date: "Return by", "Returns:".
  unlabelledReturn: -2,
  // "Due today: $0.00" is not a deadline.
  todayWithoutExpiry: -1.8,
};
const PURCHASE_VERB = /\b(?:bought|purchase[sd]|order(?:s|ed)|placed|made|sold) (?:\w+ )?$/i;
const SUPERSEDED_MARKER = /^(?:old|previous|originally|instead|was (?!\w+ed\b))/i;
const MAX_TYPICAL_TRIAL_DAYS = 95;
const DEFAULT_CHARGE_TOPIC: TopicMatch = { topic: 'charge', strength: 0.1, isInherited: true };

const isBilledRange = ({ prices }: Facts, date: LabelledDate) =>
  prices.length > 0 && billedLength(date) !== undefined;

const isRecurring = (facts: Facts, date: LabelledDate) =>
  facts.passage.anyWithin(facts.periods, date, 12) || isBilledRange(facts, date);

const getDateScope = (facts: Facts, date: LabelledDate) =>
  isBilledRange(facts, date) ? 'none' : getOffTopicScope(facts, date);

/** Whether `date` is in the future and not explained by a delivery, an offer or another subject. */
function isRelevant(facts: Facts, date: LabelledDate) {
  const { passage, today } = facts;
  const isFuture =
    isToCome(date, today) ||
    (date.date > today && isLabelled(date, 'ends', 'until', 'renew', 'charge'));
  return (
    isFuture &&
    !isLabelled(date, 'elsewhere', 'delivery') &&
    !hasOtherSubject(passage, date) &&
    getDateScope(facts, date) !== 'paragraph'
  );
}

/** Without any topic cue, a recurring date or a typed expiry defaults to a charge. */
function findDateTopic(facts: Facts, date: LabelledDate): TopicMatch | undefined {
  const { passage } = facts;
  const isTypedExpiry =
    passage.isTerse && date.isPrinted && /^(?:exp|run)/i.test(passage.textOf(date.label ?? date));
  const hasDefault = isTypedExpiry || isRecurring(facts, date);
  const match = findTopic(facts, date) ?? (hasDefault ? DEFAULT_CHARGE_TOPIC : undefined);
  // A protection plan that "will be billed" is a subscription.
  const isBilledWarranty =
    match?.topic === 'warranty' && isLabelled(date, 'charge') && facts.periods.length > 0;
  return isBilledWarranty ? { ...match, topic: 'charge' } : match;
}

/** Whether `date` has been replaced: true for "was due May 3", false for "was extended to May 3". */
function isSuperseded({ passage }: Facts, date: LabelledDate) {
  const cue =
    passage.before(date.label ?? date, ['earlier'], 4) ?? passage.before(date, ['earlier'], 3);
  return cue !== undefined && SUPERSEDED_MARKER.test(passage.textOf(cue) + passage.sequel(cue));
}

function sumBonuses(
  facts: Facts,
  date: LabelledDate,
  { topic, strength }: TopicMatch,
  isOnlyRelevantDate: boolean,
) {
  const { passage, prices } = facts;
  const { label = date } = date;
  const isCharge = topic === 'charge';
  const mentionsPayment =
    prices.length > 0 && passage.count('charge', 'cancel', 'plan', 'service', 'card') > 1;
  const isTextOnTopic = getProminence(facts, topic) > 0 || (isCharge && mentionsPayment);
  const charges = prices.filter(({ amount }) => isCharge && amount > 0);
  const isNearPrice = passage.anyWithin(charges, date, isLabelled(date, 'charge') ? 12 : 6);
  return weigh(BONUSES, {
    label: getLabelStrength(facts, date),
    topic: strength,
    recurringWithWeakTopic: isCharge && strength < 0.75 && isRecurring(facts, date),
    onlyRelevantDate: isTextOnTopic && isOnlyRelevantDate,
    nearPrice: isNearPrice,
    typedNearPrice: isNearPrice && passage.isTerse,
    futureTenseCharge: isCharge && /^(?:be|we'll|will) /i.test(passage.textOf(label)),
  });
}

function sumPenalties(
  facts: Facts,
  date: LabelledDate,
  { topic }: TopicMatch,
  offTopicScope: OffTopicScope,
) {
  const { passage, today, hasLiveTrial } = facts;
  const { label = date, rangeStart } = date;
  const isExpiry = isLabelled(date, 'ends', 'renew') && !/due/i.test(passage.textOf(label));
  return weigh(PENALTIES, {
    otherSubject: hasOtherSubject(passage, date),
    offTopicSentence: offTopicScope === 'sentence',
    offTopicParagraph: offTopicScope === 'paragraph',
    offTopicText: offTopicScope === 'paragraph' && !isHeadlineTopic(facts, topic),
    purchaseRange: rangeStart && PURCHASE_VERB.test(passage.leadUp(rangeStart)),
    nearOffer: passage.near(date, ['elsewhere', 'perk'], 8),
    offerExpiry: isLabelled(date, 'until') && passage.before(date, ['elsewhere', 'perk'], 8),
    promotional: isPitched(passage, date),
    inFooter: isAside(passage, date),
    superseded: isSuperseded(facts, date),
    distantForTrial:
      hasLiveTrial &&
      topic === 'charge' &&
      daysBetween(today, date.date) > MAX_TYPICAL_TRIAL_DAYS &&
      !passage.near(date, ['trial', 'free'], 16) &&
      !/\bfirst (?:\w+ )?$/i.test(passage.leadUp(label)),
    unlabelledReturn:
      topic === 'return' &&
      !passage.isTerse &&
      !date.label &&
      !rangeStart &&
      !passage.before(date, ['return', 'refund'], 6),
    relativeInProse: !date.isPrinted && !passage.isTerse,
    todayWithoutExpiry: date.date === today && !isExpiry,
  });
}

/** Scores each date in the text as a possible deadline. */
export function buildDateCandidates(facts: Facts): Candidate[] {
  const relevantDates = new Set(
    facts.dates.filter((date) => isRelevant(facts, date)).map(({ date }) => date),
  );
  return facts.dates.flatMap((date): Candidate | [] => {
    const labelStrength = getLabelStrength(facts, date);
    const match = labelStrength > 0 && findDateTopic(facts, date);
    if (!match) return [];
    const isOnlyRelevantDate = relevantDates.size === 1 && relevantDates.has(date.date);
    const offTopicScope = getDateScope(facts, date);
    return {
      words: date,
      cue: date.rangeStart ?? date.label,
      date: date.date,
      topic: match.topic,
      score:
        sumBonuses(facts, date, match, isOnlyRelevantDate) +
        sumPenalties(facts, date, match, offTopicScope) +
        getTextPenalty(facts, match.topic),
      source: match.topic === 'charge' && isCancelBy(facts, date) ? 'cancel-by' : 'date',
      start: date.rangeStart?.pastDate,
      isStated: labelStrength > LABEL_STRENGTH.nearTopic,
      isBilling: isLabelled(date, 'charge', 'renew'),
      isTopicInherited: match.isInherited && !isRecurring(facts, date),
      isOffTopic: offTopicScope !== 'none',
    };
  });
}

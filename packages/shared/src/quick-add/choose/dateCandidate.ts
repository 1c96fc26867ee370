import { weigh } from '../best';
import { isLabelled, isToCome, type LabelledDate } from '../find/dates';
import type { Facts } from '../find/facts';
import { billedLength } from '../find/periods';
import { isAside, isPitched } from '../find/pitch';
import type { Candidate } from './candidate';
import { FIRMNESS, firmnessOf, isAboutSomethingElse, isCancelBy } from './dateRole';
import { prominence, textDoubt, TOPIC_CUES, topicAround, type About } from './topic';

const SUPPORT = {
  topic: 2,
  recurs: 0.5,
  recursWithNoTopic: 1.1,
  calledNext: 0.8,
  // Wording varies without end, but a text about a deadline rarely names just one other day.
  onlyDayToCome: 1.2,
  besidePrice: 0.4,
  typedBesidePrice: 0.4,
  willBeCharged: 0.5,
};
const DOUBT = {
  aboutSomethingElse: -4.5,
  // "Bought Nov 1 - Dec 24" says which purchases count.
  rangeOfPurchases: -3,
  nearOffer: -0.5,
  endsOffer: -1.3,
  pitched: -0.7,
  inAside: -1.8,
  guessedFromLittle: -1,
  superseded: -1,
  // "Accept by May 4" is a deadline for something, but it doesn't say for this.
  untilWithNoSubject: -0.8,
  relativeInProse: -0.2,
  today: -0.6,
  // Much is said of today that is no deadline: "Due today: $0.00".
  todayWithNoEnding: -1.2,
};
const WEAKLY_A_CHARGE: About = { topic: 'charge', strength: 0.1 };

const recurs = ({ passage, periods, prices }: Facts, date: LabelledDate) =>
  passage.anyWithin(periods, date, 12) || (prices.length > 0 && billedLength(date) !== undefined);

function support(facts: Facts, date: LabelledDate, { topic, strength }: About) {
  const { passage, dates, prices, today } = facts;
  const { label = date } = date;
  const isCharge = topic === 'charge';
  const speaksOfPaying =
    prices.length > 0 && passage.count('charge', 'cancel', 'plan', 'service', 'card') > 1;
  const isOnTopic = prominence(facts, topic) > 0 || (isCharge && speaksOfPaying);
  const charged = prices.filter(({ amount }) => isCharge && amount > 0);
  const besidePrice = passage.anyWithin(charged, date, isLabelled(date, 'charge') ? 12 : 6);
  const isRecurring = isCharge && recurs(facts, date);
  return weigh(SUPPORT, {
    topic: strength,
    recurs: isRecurring,
    recursWithNoTopic: isRecurring && strength < 0.75,
    calledNext: /\b(?:next|first) (?:\w+ )?$/i.test(passage.leadUp(label)),
    onlyDayToCome:
      isOnTopic && dates.every((other) => other.date === date.date || !isToCome(other, today)),
    besidePrice,
    typedBesidePrice: besidePrice && passage.isTerse,
    willBeCharged: isCharge && /^(?:be|we'll|will) /i.test(passage.textOf(label)),
  });
}

function doubt(facts: Facts, date: LabelledDate, { topic }: About, isStated: boolean) {
  const { passage, prices, today, hasLiveTrial } = facts;
  const { label = date, rangeStart } = date;
  const isUntil = isLabelled(date, 'until');
  const hasLittle =
    prominence(facts, topic) === 0 || (topic === 'charge' && prices.length === 0 && !hasLiveTrial);
  const isEnding = isLabelled(date, 'ends', 'renew') && !/due/i.test(passage.textOf(label));
  return weigh(DOUBT, {
    aboutSomethingElse: isAboutSomethingElse(passage, date),
    rangeOfPurchases: rangeStart && passage.before(rangeStart, ['bought'], 3),
    nearOffer: passage.near(date, ['elsewhere', 'perk'], 8),
    endsOffer: isUntil && passage.before(date, ['elsewhere', 'perk'], 8),
    pitched: isPitched(passage, date),
    inAside: isAside(passage, date),
    guessedFromLittle: !isStated && !passage.isTerse && hasLittle,
    superseded: passage.before(label, ['earlier'], 3),
    untilWithNoSubject: isUntil && topic !== 'return' && !passage.before(date, TOPIC_CUES, 20),
    relativeInProse: !date.isPrinted && !passage.isTerse,
    today: date.date === today,
    todayWithNoEnding: date.date === today && !isEnding,
  });
}

/** Weighs a day that the text names as the deadline. */
export function dateCandidate(facts: Facts, date: LabelledDate): Candidate | null {
  const { passage } = facts;
  const firmness = firmnessOf(facts, date);
  if (firmness === 0) return null;
  // Whatever a typed line says will expire has to be renewed.
  const expires =
    passage.isTerse && date.isPrinted && /^(?:exp|run)/i.test(passage.textOf(date.label ?? date));
  const about = topicAround(facts, date) ?? ((expires || recurs(facts, date)) && WEAKLY_A_CHARGE);
  if (!about) return null;

  const isStated = firmness > FIRMNESS.besideTopic;
  return {
    words: date,
    cue: date.rangeStart ?? date.label,
    date: date.date,
    topic: about.topic,
    score:
      3 * firmness +
      support(facts, date, about) +
      doubt(facts, date, about, isStated) +
      textDoubt(facts, about.topic),
    source: about.topic === 'charge' && isCancelBy(facts, date) ? 'cancel-by' : 'date',
    start: date.rangeStart?.pastDate,
    isStated,
  };
}

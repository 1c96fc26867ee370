import { daysBetween, type IsoDate } from '../calendar';
import { best } from './best';
import { isLabelled, isToCome, type LabelledDate } from './dates';
import type { Facts } from './facts';
import type { Span } from './passage';
import type { Cue } from './vocabulary';

/** A delivery or a start that has no year may be this many days off and still be to come. */
const SOON_DAYS = 45;

function dayMeant({ passage, today }: Facts, date: LabelledDate): IsoDate {
  const isToCome =
    date.label &&
    !/(?:ed|ought|got|came|began|paid|sold|since)\b/i.test(passage.textOf(date.label));
  return isToCome && daysBetween(today, date.date) <= SOON_DAYS ? date.date : date.pastDate;
}

function dayLabelled(facts: Facts, ...cues: Cue[]): IsoDate | undefined {
  const labelled = facts.dates.filter(
    (date) =>
      !date.rangeStart &&
      (isLabelled(date, ...cues) ||
        (date.label &&
          /\band $/.test(facts.passage.leadUp(date.label)) &&
          facts.passage.before(date.label, cues, 2))),
  );
  const date = best(
    labelled,
    ({ label, isPrinted }) => Number(isPrinted) * 3 - Math.max(3, label?.steps ?? 0),
    -9,
  );
  return date && dayMeant(facts, date);
}

/** The day of the purchase, payment or sign-up, if the text gives one. */
export function statedStart(facts: Facts): IsoDate | undefined {
  const { passage, dates, today, written } = facts;
  const isWhole = (date: LabelledDate) =>
    passage.isTerse || /\d\D+\d+\D+\d|[a-z]/i.test(passage.textOf(date));
  // A till prints its date with no label, and people write "kettle last Saturday".
  const bare = dates.filter(
    (date) =>
      (date.label?.steps ?? Infinity) > 3 &&
      isWhole(date) &&
      (date.isPrinted ? !isToCome(date, today) : date.date < today),
  );
  return [
    dayLabelled(facts, 'bought', 'paid'),
    dayLabelled(facts, 'starts'),
    written === today ? undefined : written,
    (bare.find(({ isPrinted }) => isPrinted) ?? bare[0])?.pastDate,
    dayLabelled(facts, 'delivery'),
    dayLabelled(facts, 'charge'),
  ].find((day) => day !== undefined && day <= today);
}

/** The day that a length counts from: the one that it names, as in "30 days from delivery". */
export function startOf(facts: Facts, length: Span): IsoDate | undefined {
  const { passage, dates, written } = facts;
  const from = passage.after(length, ['starts'], 6);
  const named = from && dates.find(({ first }) => first > from.last && first - from.last <= 2);
  if (named && !facts.prices.some(({ first }) => first > length.last && first < named.first)) {
    // "From Monday" looks back.
    return named.isPrinted || passage.word(from.first).lower !== 'from'
      ? dayMeant(facts, named)
      : named.pastDate;
  }

  const event = passage.after(length, ['delivery', 'shipping', 'bought'], 12);
  // "From installation" points at "Installed on", which begins with the same letters.
  const stemOf = (span?: Span) => span && passage.textOf(span).slice(0, 5).toLowerCase();
  const same =
    event &&
    dates.find(({ label }) => label && label.steps <= 4 && stemOf(label) === stemOf(event));
  if (same) return dayMeant(facts, same);
  const cue = event?.meanings.find((meaning) => meaning === 'delivery' || meaning === 'shipping');
  if (cue)
    return (
      dayLabelled(facts, cue) ??
      (/delivered|shipped|arrived/i.test(passage.text) ? written : statedStart(facts))
    );
  const opening = dates.find(
    (date) =>
      isLabelled(date, 'starts') &&
      date.label &&
      passage.before(date.label, ['trial', 'warranty', 'cover'], 2),
  );
  return opening ? dayMeant(facts, opening) : statedStart(facts);
}

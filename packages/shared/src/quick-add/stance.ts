import type { LengthMention } from './lengths';
import { wordAt, type Passage, type Span } from './passage';
import type { Cue } from './vocabulary';

const YOUR = new Map([['your', true]]);
const POSSESSIONS: Cue[] = [
  'trial',
  'free',
  'subscription',
  'plan',
  'return',
  'warranty',
  'cover',
  'charge',
  'delivery',
  'shipping',
];

/** Whether the words are in a footer's referral, prize draw or the like. */
export function isAside(passage: Passage, span: Span): boolean {
  const aside = passage.before(span, ['aside'], 15);
  return (
    aside !== undefined &&
    !/\byour (?:\w+ ){0,2}(?:trial|plan|subscription|membership)/i.test(
      passage.textOf({ first: aside.last, last: span.last }),
    )
  );
}

/** Whether the words offer something that the owner doesn't have yet: "Try it free for 30 days". */
export function isPitched(passage: Passage, span: Span): boolean {
  if (isAside(passage, span)) return true;
  const pitch = passage.before(span, ['pitch'], 10);
  // Only a command is a pitch, so "we'll start your plan" is none.
  return (
    pitch !== undefined &&
    (!passage.word(pitch.first).joined ||
      /\b(?:and|or|can|also|now|to) $/i.test(passage.leadUp(pitch)))
  );
}

/** Whether the text speaks of a trial that is running, and not of one that is over or on offer. */
function hasLiveTrial(passage: Passage, lengths: LengthMention[], recurs: boolean): boolean {
  const freeSpells = passage
    .all('free')
    // After a renewal has been announced, something free is an extra.
    .filter(({ first }) => first < Math.max(20, passage.all('renew')[0]?.first ?? Infinity))
    .filter((free) => !passage.near(free, ['return', 'warranty'], 3))
    .filter(
      (free) =>
        passage.after(free, ['ends', 'until'], 3) ||
        (recurs && /\b(?:your|it's) $/i.test(passage.leadUp(free))) ||
        lengths.some(
          (length) =>
            length.use !== 'period' && length.use !== 'wait' && passage.steps(free, length) <= 5,
        ),
    );
  return [...passage.all('trial'), ...freeSpells].some(
    (trial) =>
      !passage.before(trial, ['over'], 2) &&
      (!passage.after(trial, ['over'], 4) ||
        /\b(?:once|when|after) /i.test(passage.leadUp(trial))) &&
      (passage.isTerse || !isPitched(passage, trial)),
  );
}

/** Whether the text sells, with no sign that the owner has bought or joined anything. */
const isAdvert = (passage: Passage): boolean =>
  !passage.isTerse &&
  passage.count('pitch', 'perk', 'elsewhere') >= 2 &&
  passage.all('pitch').some(({ first }) => !passage.word(first).joined) &&
  [...passage.all('pitch'), ...passage.all('perk')].some(({ first }) => first < 20) &&
  passage.count('bought', 'paid', 'total', 'renew') === 0 &&
  !passage
    .where(YOUR)
    .some(
      ({ first }) =>
        passage.cuesAt(first).length === 0 && passage.after(wordAt(first), POSSESSIONS, 6),
    );

const isCancelled = (passage: Passage): boolean =>
  passage
    .all('cancelled')
    .some((span) => !/\b(?:if|unless|until|once|when|be)\b[^.]*$/i.test(passage.leadUp(span)));

/** Where the owner stands, going by the text as a whole. */
export const findStance = (
  passage: Passage,
  lengths: LengthMention[],
  hasRecurringPrice: boolean,
) => ({
  hasRecurringPrice,
  hasLiveTrial: hasLiveTrial(passage, lengths, hasRecurringPrice),
  isAdvert: isAdvert(passage),
  isCancelled: isCancelled(passage),
  isRefunded: passage.all('refunded').some((span) => !/^ request/i.test(passage.sequel(span))),
});

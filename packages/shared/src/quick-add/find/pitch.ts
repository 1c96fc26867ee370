import type { Span } from '../words/layout';
import type { Passage } from '../words/passage';
import type { Cue } from '../words/vocabulary';
import { wordSet } from '../words/wordTable';

const YOUR = wordSet('your');
const PLANS: Cue[] = ['trial', 'free', 'subscription', 'plan', 'charge'];
const PURCHASES: Cue[] = ['return', 'warranty', 'cover', 'delivery', 'shipping'];
const OWN_PLAN = /\byour (?:\w+ ){0,2}(?:trial|plan|subscription|membership)/i;
const BEFORE_A_COMMAND = /(?:\b(?:and|or|can|also|now|to)|:) $/i;

const startsClause = (passage: Passage, { first }: Span) =>
  first === 0 || !passage.word(first).joined;

/** Whether the words are in a footer's referral, prize draw or the like. */
export function isAside(passage: Passage, span: Span): boolean {
  const aside = passage.before(span, ['aside'], 15);
  return !!aside && !OWN_PLAN.test(passage.textOf({ first: aside.last, last: span.last }));
}

/** Whether the words offer something that the owner doesn't have yet: "Try it free for 30 days". */
export function isPitched(passage: Passage, span: Span): boolean {
  const pitch = passage.before(span, ['pitch'], 10);
  // Only a command is a pitch, so "we'll start your plan" is none.
  const isCommand =
    pitch && (startsClause(passage, pitch) || BEFORE_A_COMMAND.test(passage.leadUp(pitch)));
  return isCommand || isAside(passage, span);
}

/** Whether the text is promotional, with no sign that the owner has bought or joined anything. */
export function isAdvert(passage: Passage): boolean {
  if (passage.all('notPurchased').some(({ first }) => first < 20))
    return passage.count('renew') === 0;
  const isPromotional =
    passage.count('pitch', 'perk', 'elsewhere') >= 2 &&
    passage.all('pitch').some((pitch) => startsClause(passage, pitch)) &&
    [...passage.all('pitch'), ...passage.all('perk')].some(({ first }) => first < 20);
  if (!isPromotional || passage.isTerse || passage.count('bought', 'paid', 'total', 'renew') > 0)
    return false;
  if (passage.all('trial').some((trial) => passage.after(trial, ['ends'], 6))) return false;
  // The "your" of "start your trial" is part of the pitch.
  const owned = passage.each(YOUR).filter(({ first }) => passage.cuesAt(first).length === 0);
  return !owned.some((your) => passage.after(your, [...PLANS, ...PURCHASES], 6));
}

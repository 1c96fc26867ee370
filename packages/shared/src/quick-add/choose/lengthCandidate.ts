import { addLength } from '../../calendar';
import { closeness, weigh } from '../best';
import type { Facts } from '../find/facts';
import type { LengthMention } from '../find/lengths';
import { isPitched } from '../find/pitch';
import type { Cue } from '../words/vocabulary';
import type { Candidate } from './candidate';
import { isAllowance, subjectOf } from './lengthSubject';
import { startOf } from './start';
import { prominence, textDoubt, topicOfCues } from './topic';

const WEIGHTS = {
  hasSubject: 1.8,
  nearSubject: 1.8,
  topic: 2.5,
  // The main term comes first, and its exceptions after it.
  early: 0.5,
  allowance: 0.3,
  // Of a return window and a warranty on one receipt, the window closes first.
  returnWindow: 0.8,
  vagueSubject: -0.6,
  rivalSubject: -0.6,
  rivalLeads: -1.9,
  coolingOff: -1.8,
  denied: -2.5,
  pitched: -2.5,
  over: -3,
};

/** Weighs a length, such as "30-day returns", as the time until the deadline. */
export function lengthCandidate(facts: Facts, term: LengthMention): Candidate | null {
  const { passage, written, hasLiveTrial } = facts;
  const subject = subjectOf(facts, term);
  if (!subject) return null;
  const topic = topicOfCues(subject.meanings);
  const isTrial = topic === 'charge';
  if (isTrial && !hasLiveTrial) return null;

  const rivals: Cue[] = isTrial ? ['elsewhere'] : ['elsewhere', 'shipping', 'subscription'];
  const rival = passage.near(term, rivals, subject.steps - 1);
  const isDenied = /\b(?:no|not|non)[\s-](?:\w+ or )?$/i.test(passage.leadUp(subject));
  const score = weigh(WEIGHTS, {
    hasSubject: true,
    nearSubject: closeness(subject.steps),
    topic: Math.max(0.25, prominence(facts, topic)),
    early: closeness(term.first),
    allowance: isAllowance(passage, term),
    returnWindow:
      topic === 'return' && passage.count('warranty') <= passage.count('return', 'refund') + 1,
    vagueSubject: subject.meanings.includes('refund') || subject.meanings.includes('cover'),
    rivalSubject: rival,
    rivalLeads: rival && rival.first < term.first && (!isTrial || subject.steps > 4),
    coolingOff: !isTrial && passage.before(term, ['cancel'], 3),
    // "No returns after 14 days" allows them until then.
    denied: isDenied && !/after\s$/i.test(passage.leadUp(term)),
    pitched: topic !== 'return' && !passage.isTerse && isPitched(passage, term),
    over: passage.after(subject, ['over'], 4),
  });
  const start = startOf(facts, term);
  return {
    words: term,
    cue: subject,
    date: addLength(start ?? written, term.length),
    topic,
    score: score + textDoubt(facts, topic),
    source: 'length',
    start,
  };
}

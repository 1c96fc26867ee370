import { currencyOf } from '../currencies';
import { capitalised } from '../words';
import type { Facts } from './facts';
import { nameAt, runsOf } from './nameRuns';
import { COMMON_WORDS } from './nameVocabulary';
import { overlap, type Span } from './passage';
import type { Cue } from './vocabulary';

/** Cues that can be part of what a thing is called: "car insurance", "Game Pass", "Office 365". */
const NAMING_CUES: Cue[] = [
  'subscription',
  'plan',
  'service',
  'elsewhere',
  'card',
  'tender',
  'part',
  'total',
  'perk',
  'nothing',
];

const MOST_WORDS = 40;

/** In a typed line, the name is what is left when the dates, prices and cues are taken out. */
export function typedName({ passage, dates, lengths, prices, periods }: Facts) {
  const taken = [...dates, ...lengths, ...prices, ...periods];
  const isLeft = (index: number) => {
    const span = { first: index, last: index };
    const { lower } = passage.word(index);
    const isCurrency =
      prices.some((price) => price.currency && passage.steps(price, span) === 1) &&
      (currencyOf(lower, '') !== null || /^(?:euro|dollar|pound|rupee|buck|quid)s?$/.test(lower));
    return (
      !isCurrency &&
      !taken.some((other) => overlap(span, other)) &&
      passage.cuesAt(index).every((cue) => NAMING_CUES.includes(cue))
    );
  };
  const isCommon = (index: number) => COMMON_WORDS.has(passage.word(index).lower);
  const runs = runsOf(
    Math.min(passage.words.length, MOST_WORDS),
    isLeft,
    (index) =>
      passage.word(index).joined &&
      !/^(?:from|at)$/.test(passage.word(index).lower) &&
      !/: $/.test(passage.leadUp({ first: index, last: index })),
  )
    .map(({ first, last }) => {
      // A line may open with a name that is a common word: "Now TV", "Next".
      while (
        first <= last &&
        isCommon(first) &&
        (first > 0 || /^(?:my|your|the|a|i|need|remember|don't)$/.test(passage.word(first).lower))
      )
        first++;
      while (
        last > first &&
        isCommon(last) &&
        !/^(?:plus|one|go|news)$/.test(passage.word(last).lower)
      )
        last--;
      return { first, last };
    })
    .filter((run) => run.first <= run.last && /[a-z]/i.test(passage.textOf(run)));
  const shop = runs.find(({ first }) => /^(?:from|at)$/.test(passage.word(first - 1).lower));
  const thing = runs.find((run) => run !== shop);
  const written = (run?: Span) => {
    if (!run) return null;
    const name = nameAt(passage, run);
    return /^.[A-Z]/.test(name) ? name : capitalised(name);
  };
  return { title: written(thing ?? shop), merchant: thing ? written(shop) : null };
}

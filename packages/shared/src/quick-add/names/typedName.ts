import { capitalised } from '../../words';
import type { Facts } from '../find/facts';
import { currencyNamed } from '../find/prices';
import { COMMON_WORDS } from '../words/commonWords';
import { overlap, wordAt, type Span } from '../words/layout';
import type { Passage } from '../words/passage';
import type { Cue } from '../words/vocabulary';
import { wordSet } from '../words/wordTable';
import { nameAt, runsOf } from './nameRuns';

/** Cues that can be part of what a thing is called: "car insurance", "Game Pass", "Amex". */
const THINGS: Cue[] = ['subscription', 'plan', 'service', 'elsewhere', 'unrelated', 'nothing'];
const NAMING_CUES: Cue[] = [...THINGS, 'card', 'tender', 'part', 'total', 'perk'];
const BEFORE_A_SHOP = wordSet('from at');
/** A line may open with a name that is a common word, such as "Now TV", but not with these. */
const OPENERS = wordSet("my your the a i need remember don't welcome");
const CLOSERS = wordSet('plus one go news');
const SPELLINGS = new Map(
  'AirPods ChatGPT ESPN HBO iCloud iPad iPhone LinkedIn MacBook NYT TV VPN YouTube'
    .split(' ')
    .map((name) => [name.toLowerCase(), name]),
);
const MOST_WORDS = 40;

function trimmed(passage: Passage, { first, last }: Span): Span {
  const is = (words: ReadonlySet<string>, index: number) => words.has(passage.word(index).lower);
  while (first <= last && is(first === 0 ? OPENERS : COMMON_WORDS, first)) first++;
  while (last > first && is(COMMON_WORDS, last) && !is(CLOSERS, last)) last--;
  return { first, last };
}

function spelled(passage: Passage, run: Span | undefined): string | null {
  if (!run) return null;
  const name = nameAt(passage, run).replace(/\w+/g, (word) => SPELLINGS.get(word) ?? word);
  return /^.[A-Z]/.test(name) ? name : capitalised(name);
}

/** In a typed line, the name is what is left when the dates, prices and cues are taken out. */
export function typedName({ passage, dates, lengths, prices, periods }: Facts) {
  const taken = [...dates, ...lengths, ...prices, ...periods];
  function isLeft(index: number) {
    const word = wordAt(index);
    if (passage.anyWithin(prices, word, 1) && currencyNamed(passage.textOf(word), '')) return false;
    return (
      !taken.some((other) => overlap(word, other)) &&
      passage.cuesAt(index).every((cue) => NAMING_CUES.includes(cue))
    );
  }
  const leadsShop = (index: number) => BEFORE_A_SHOP.has(passage.word(index).lower);
  const joins = (index: number) =>
    passage.word(index).joined &&
    !leadsShop(index) &&
    !passage.between(index - 1, index).includes(':');

  const runs = runsOf(Math.min(passage.words.length, MOST_WORDS), isLeft, joins)
    .map((run) => trimmed(passage, run))
    .filter((run) => run.first <= run.last && /[a-z]/i.test(passage.textOf(run)));
  const shop = runs.find(({ first }) => leadsShop(first - 1));
  const thing = runs.find((run) => run !== shop);
  return {
    title: spelled(passage, thing ?? shop),
    merchant: thing ? spelled(passage, shop) : null,
  };
}

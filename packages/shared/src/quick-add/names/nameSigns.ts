import { weigh } from '../best';
import type { Passage } from '../words/passage';
import { MOST_NAME_WORDS, type NameRun } from './nameRuns';
import { TIERS } from './nameVocabulary';

const PENALTIES = {
  opensSentence: -1.7,
  ordinaryWords: -1,
  oneOrdinaryWord: -2,
  tooShort: -4,
  greeted: -6,
  // "Welcome aboard, Sam!"
  addressed: -3,
  // "It's Sam from Acme."
  representative: -4,
  bank: -5,
  appStore: -9,
};
const SENDER_WEIGHTS = {
  early: 1,
  repeats: 1,
  introduced: 3,
  afterPreposition: 0.6,
  ownsSomething: 1.5,
  company: 1.5,
  fromHeader: 3,
  heading: 3,
  signsOff: 3,
  inAddress: 2.5,
  severalWords: 0.5,
  knownService: 2.5,
};

/** Scores the evidence that capitalized words name a person or a payment handler, or merely open a sentence. */
export function createPenaltyScorer(passage: Passage, isPurchase: boolean) {
  const spellings = new Set(passage.words.slice(0, MOST_NAME_WORDS).map(({ text }) => text));
  return (run: NameRun): number => {
    const [prefix, suffix, cues] = [
      passage.leadUp(run),
      passage.sequel(run),
      passage.cuesAt(run.first),
    ];
    const isOneWord = run.first === run.last;
    const isOrdinary =
      !cues.includes('service') &&
      (spellings.has(run.head) || TIERS.has(run.head) || cues.length > 0);
    const isLabel = suffix.startsWith(':');
    return weigh(PENALTIES, {
      opensSentence:
        isOneWord &&
        !passage.word(run.first).joined &&
        /^[ ,-]/.test(suffix) &&
        run.after.length === 0,
      ordinaryWords: isOrdinary,
      oneOrdinaryWord: isOrdinary && isOneWord,
      tooShort: run.head.length < 2 && isOneWord && run.first > 0,
      greeted:
        (run.before.includes('greets') && !isLabel) || /(?:(?:^|\n)to:|ship to:?)\s$/i.test(prefix),
      addressed: isOneWord && prefix.endsWith(', ') && /^[.!\n]/.test(suffix),
      representative: isOneWord && !isPurchase && /^ (?:here )?(?:from|at) [A-Z]/.test(suffix),
      bank: /\bbank\b/i.test(run.name),
      appStore:
        !isPurchase &&
        /^(?:Apple|Google)(?: (?:Distribution|Canada|Services|Support).*)?$/i.test(run.name),
    });
  };
}

/** Scores the evidence that a name is the sender's. */
export function createSenderScorer(passage: Passage, runs: NameRun[]) {
  const hosts = passage.words
    .slice(0, MOST_NAME_WORDS)
    .filter(({ lower }) => lower.includes('.'))
    .map(({ lower }) => lower.replace(/^[^@]*@|^https?:..|\/.*/g, ''))
    .join(' ');
  const repeats = new Map<string, number>();
  for (const { head } of runs) repeats.set(head, (repeats.get(head) ?? -1) + 1);

  return (run: NameRun): number => {
    const [prefix, suffix] = [passage.leadUp(run), passage.sequel(run)];
    const opensText =
      (/^\W*(?:The )?$/i.test(prefix) && run.first <= 1) ||
      (run === runs[0] && run.first <= 3 && suffix.startsWith('\n'));
    const isHeading =
      /^[+\d]?(?:[:\]\n]| [#*-])/.test(suffix) || !/[a-z]/.test(passage.textOf(run));
    return weigh(SENDER_WEIGHTS, {
      early: 1 / (1 + run.first / 20),
      repeats: Math.min(2, repeats.get(run.head) ?? 0),
      introduced: run.before.includes('leads'),
      afterPreposition: run.before.includes('hints') && /(?:from|with|at) $/i.test(prefix),
      ownsSomething: run.after.includes('follows'),
      company: run.after.includes('company') || /©[\d\s-]*$/.test(prefix),
      fromHeader: /(?:^|\n)From: "?$/.test(prefix),
      heading: opensText && isHeading,
      signsOff:
        /(?:[.!] ?-|\n-?) ?$/.test(prefix) &&
        /^(?: (?:Customer|Team|Support).{0,9})?\W?$/.test(suffix),
      inAddress: run.head.length > 2 && hosts.includes(run.head.replace("'", '')),
      severalWords: run.last > run.first,
      knownService: passage.cuesAt(run.first).includes('service'),
    });
  };
}

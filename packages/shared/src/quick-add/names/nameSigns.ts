import { weigh } from '../best';
import { isAside } from '../find/pitch';
import type { Passage } from '../words/passage';
import { MOST_NAME_WORDS, type NameRun } from './nameRuns';
import { TIERS } from './nameVocabulary';

const DOUBT = {
  opensSentence: -1.7,
  ordinaryWords: -1,
  oneOrdinaryWord: -2,
  label: -2,
  possessive: -1,
  tooShort: -4,
  inAside: -4,
  greeted: -6,
  // "Welcome aboard, Sam!"
  addressed: -3,
  // "It's Sam from Acme."
  speaksForAnother: -4,
  bank: -5,
  appStore: -9,
};
const SENDER = {
  early: 1,
  repeats: 1,
  introduced: 3,
  hinted: 1,
  place: 0.6,
  ownsSomething: 1.5,
  company: 1.5,
  fromHeader: 3,
  opensText: 0.5,
  heading: 3,
  signsOff: 3,
  inAddress: 2.5,
  severalWords: 0.5,
  innerCapital: 0.8,
  knownService: 2.5,
};

/** Signs that capitalized words name a person or a payment handler, or merely open a sentence. */
export function nameDoubts(passage: Passage, isPurchase: boolean) {
  const spellings = new Set(passage.words.slice(0, MOST_NAME_WORDS).map(({ text }) => text));
  return (run: NameRun): number => {
    const [leadUp, sequel, cues] = [
      passage.leadUp(run),
      passage.sequel(run),
      passage.cuesAt(run.first),
    ];
    const isOneWord = run.first === run.last;
    const isOrdinary =
      !cues.includes('service') &&
      (spellings.has(run.head) || TIERS.has(run.head) || cues.length > 0);
    const isLabel = sequel.startsWith(':');
    return weigh(DOUBT, {
      opensSentence:
        isOneWord &&
        !passage.word(run.first).joined &&
        /^[ ,-]/.test(sequel) &&
        run.after.length === 0,
      ordinaryWords: isOrdinary,
      oneOrdinaryWord: isOrdinary && isOneWord,
      label: isLabel && run.first > 0 && run.before.length === 0,
      possessive: run.name.endsWith("'s") && run.first > 0 && passage.word(run.last + 1).joined,
      tooShort: run.head.length < 2 && isOneWord && run.first > 0,
      inAside: isAside(passage, run),
      greeted: (run.before.includes('greets') && !isLabel) || /(?:^|\n)To: $/.test(leadUp),
      addressed: isOneWord && leadUp.endsWith(', ') && /^[.!\n]/.test(sequel),
      speaksForAnother: isOneWord && !isPurchase && /^ (?:here )?(?:from|at) [A-Z]/.test(sequel),
      bank: /\bbank\b/i.test(run.name),
      appStore:
        !isPurchase &&
        /^(?:Apple|Google)(?: (?:Distribution|Canada|Services|Support).*)?$/i.test(run.name),
    });
  };
}

/** Signs that a name is the sender's. */
export function senderSigns(passage: Passage, runs: NameRun[]) {
  const hosts = passage.words
    .slice(0, MOST_NAME_WORDS)
    .filter(({ lower }) => lower.includes('.'))
    .map(({ lower }) => lower.replace(/^[^@]*@|^https?:..|\/.*/g, ''))
    .join(' ');
  const repeats = new Map<string, number>();
  for (const { head } of runs) repeats.set(head, (repeats.get(head) ?? -1) + 1);

  return (run: NameRun): number => {
    const [leadUp, sequel] = [passage.leadUp(run), passage.sequel(run)];
    const opensText =
      (/^\W*(?:The )?$/i.test(leadUp) && run.first <= 1) ||
      (run === runs[0] && run.first <= 3 && sequel.startsWith('\n'));
    const isHeading =
      /^[+\d]?(?:[:\]\n]| [#*-])/.test(sequel) || !/[a-z]/.test(passage.textOf(run));
    return weigh(SENDER, {
      early: 1 / (1 + run.first / 20),
      repeats: Math.min(2, repeats.get(run.head) ?? 0),
      introduced: run.before.includes('leads'),
      hinted: run.before.includes('hints'),
      place: run.before.includes('hints') && /(?:from|with|at) $/i.test(leadUp),
      ownsSomething: run.after.includes('follows'),
      company: run.after.includes('company') || /©[\d\s-]*$/.test(leadUp),
      fromHeader: /(?:^|\n)From: "?$/.test(leadUp),
      opensText,
      heading: opensText && isHeading,
      signsOff:
        /(?:[.!] ?-|\n-?) ?$/.test(leadUp) &&
        /^(?: (?:Customer|Team|Support).{0,9})?\W?$/.test(sequel),
      inAddress: run.head.length > 2 && hosts.includes(run.head.replace("'", '')),
      severalWords: run.last > run.first,
      innerCapital: /^[A-Z][a-z]+[A-Z]/.test(run.name),
      knownService: passage.cuesAt(run.first).includes('service'),
    });
  };
}

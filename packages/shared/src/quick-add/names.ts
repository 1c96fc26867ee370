import { best, weigh } from './best';
import type { Facts } from './facts';
import { findNameRuns, MOST_NAME_WORDS, type NameRun } from './nameRuns';
import type { Passage } from './passage';
import { dearestItem, labelledProduct } from './product';
import { isAside } from './stance';
import { typedName } from './typedName';

export interface Names {
  title: string | null;
  merchant: string | null;
}

/** Signs that capitalized words name a person or a payment handler, or merely open a sentence. */
function doubts(passage: Passage, isPurchase: boolean) {
  const spellings = new Set(passage.words.slice(0, MOST_NAME_WORDS).map(({ text }) => text));
  return (run: NameRun) => {
    const isOneWord = run.first === run.last;
    const cues = passage.cuesAt(run.first);
    const opensSentence = !passage.word(run.first).joined && /^[ ,-]/.test(passage.sequel(run));
    return weigh(
      [isOneWord && opensSentence && run.after.length === 0, -1.7],
      [
        !cues.includes('service') && (spellings.has(run.head) || cues.length > 0),
        isOneWord ? -3 : -1,
      ],
      // "Welcome aboard, Sam!"
      [isOneWord && /, $/.test(passage.leadUp(run)) && /^[.!\n]/.test(passage.sequel(run)), -3],
      [isOneWord && /^ (?:here )?(?:from|at) [A-Z]/.test(passage.sequel(run)) && !isPurchase, -4],
      [run.first > 0 && passage.sequel(run).startsWith(':') && run.before.length === 0, -2],
      [run.name.endsWith("'s") && run.first > 0 && passage.word(run.last + 1).joined, -1],
      [run.name.length < 2 || isAside(passage, run), -4],
      [
        (run.before.includes('greets') && !passage.sequel(run).startsWith(':')) ||
          /(?:^|\n)To: $/.test(passage.leadUp(run)),
        -6,
      ],
      [/\bbank\b/i.test(run.name), -5],
      [
        !isPurchase && /^(?:Apple|Google)(?: (?:Distribution|Canada|Services).*)?$/i.test(run.name),
        -9,
      ],
    );
  };
}

/** Signs that a name is the sender's. */
function senderSigns(passage: Passage, runs: NameRun[]) {
  const hosts = passage.words
    .slice(0, MOST_NAME_WORDS)
    .filter(({ lower }) => lower.includes('.'))
    .map(({ lower }) => lower.replace(/^[^@]*@|^https?:..|\/.*/g, ''))
    .join(' ');
  const mentions = new Map<string, number>();
  for (const { head } of runs) mentions.set(head, (mentions.get(head) ?? 0) + 1);
  return (run: NameRun) => {
    const [leadUp, sequel] = [passage.leadUp(run), passage.sequel(run)];
    const isHeading =
      /^[+\d]?(?:[:\]\n]| [#*-])/.test(sequel) || !/[a-z]/.test(passage.textOf(run));
    return weigh(
      [true, 1 / (1 + run.first / 20)],
      [true, Math.min(2, (mentions.get(run.head) ?? 1) - 1)],
      [run.before.includes('leads'), 3],
      [run.before.includes('hints'), /(?:from|with|at) $/i.test(leadUp) ? 1.6 : 1],
      [run.after.includes('follows'), 1.5],
      [run.after.includes('company') || /©[\d\s-]*$/.test(leadUp), 1.5],
      [/(?:^|\n)From: "?$/.test(leadUp), 3],
      [
        run.first === 0 ||
          /^The $/i.test(leadUp) ||
          (run === runs[0] && run.first <= 3 && sequel.startsWith('\n')),
        isHeading ? 3.5 : 0.5,
      ],
      [run.last > run.first, 0.5],
      [
        /(?:[.!] ?-|\n-?) ?$/.test(leadUp) &&
          /^(?: (?:Customer|Team|Support).{0,9})?\W?$/.test(sequel),
        3,
      ],
      [run.head.length > 2 && hosts.includes(run.head.replace("'", '')), 2.5],
      [/^[A-Z][a-z]+[A-Z]/.test(run.name), 0.8],
      [passage.cuesAt(run.first).includes('service'), 2.5],
    );
  };
}

/** Signs that a name is the thing that was bought or joined. */
function thingSigns(passage: Passage, run: NameRun, isPurchase: boolean) {
  const leadUp = passage.leadUp(run);
  return weigh(
    [/\b(?:your(?: new)?|free|trial of|subscription to) $/i.test(leadUp) && run.first < 50, 2],
    [!isPurchase && run.first < 30 && passage.cuesAt(run.first).includes('service'), 1.5],
    [/(?:^|\n)(?:App|App Store|Subscription|Service|Item\s+Price):?\s+$/i.test(leadUp), 4],
    [
      isPurchase &&
        /(?:\n|the )$/.test(leadUp) &&
        run.last > run.first &&
        run.first < 25 &&
        passage.count('total') === 0,
      1.5,
    ],
  );
}

/** What to call the item, and who sells it. */
export function findNames(facts: Facts, isPurchase: boolean): Names {
  const { passage } = facts;
  const isAddressed = () =>
    /\b(?:your?|we|hey|hi|will|they|it)\b/i.test(passage.text) && /[A-Z]/.test(passage.text);
  if (passage.isTerse && !isAddressed()) return typedName(facts);

  const runs = findNameRuns(facts);
  const [doubt, senderSign] = [doubts(passage, isPurchase), senderSigns(passage, runs)];
  const sender = best(runs, (run) => senderSign(run) + doubt(run), -1);
  const others = runs.filter(({ head }) => head !== sender?.head);
  const thing =
    (isPurchase ? (labelledProduct(passage) ?? dearestItem(facts)) : undefined) ??
    best(others, (run) => thingSigns(passage, run, isPurchase) + doubt(run), 1)?.name;
  if (!sender)
    return thing || /[A-Z]|\n/.test(passage.text.slice(1))
      ? { title: thing ?? null, merchant: null }
      : typedName(facts);

  // "Pixel" and "Pixel Studio" are one name: the shorter is the merchant, the longer the plan.
  const names = runs.map(({ name }) => name);
  const merchant = names.find((name) => sender.name.startsWith(`${name} `)) ?? sender.name;
  const plan = names.find((name) => name.startsWith(`${merchant} `));
  if (thing) return { title: thing, merchant: thing === sender.name ? null : sender.name };
  if (plan) return { title: plan, merchant };
  return isPurchase
    ? { title: `${merchant} purchase`, merchant }
    : { title: merchant, merchant: null };
}

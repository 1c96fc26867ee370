import { best, weigh } from '../best';
import type { Facts } from '../find/facts';
import type { Passage } from '../words/passage';
import { findNameRuns, type NameRun } from './nameRuns';
import { nameDoubts, senderSigns } from './nameSigns';
import { TIERS } from './nameVocabulary';
import { dearestItem, labelledProduct } from './product';
import { typedName } from './typedName';

const THING = { owned: 2, labelled: 4, knownService: 1.5, headsPurchase: 1.5 };

/** Signs that a name is the thing that was bought or joined. */
function thingSigns(passage: Passage, run: NameRun, isPurchase: boolean) {
  const leadUp = passage.leadUp(run);
  const isEarly = run.first < 30;
  return weigh(THING, {
    owned: run.first < 50 && /\b(?:your(?: new)?|free|trial of|subscription to) $/i.test(leadUp),
    labelled: /(?:^|\n)(?:App|App Store|Subscription|Service|Item\s+Price):?\s+$/i.test(leadUp),
    knownService: !isPurchase && isEarly && passage.cuesAt(run.first).includes('service'),
    headsPurchase:
      isPurchase &&
      isEarly &&
      run.last > run.first &&
      /(?:\n|the )$/.test(leadUp) &&
      passage.count('total') === 0,
  });
}

/** A short message from someone, unlike a typed note, has pronouns and capitals. */
const isTypedNote = ({ isTerse, text }: Passage) =>
  isTerse && !(/\b(?:your?|we|hey|hi|will|they|it)\b/i.test(text) && /[A-Z]/.test(text));

/** What to call the item, and who sells it. */
export function findNames(
  facts: Facts,
  isPurchase: boolean,
): { title: string | null; merchant: string | null } {
  const { passage } = facts;
  if (isTypedNote(passage)) return typedName(facts);

  const runs = findNameRuns(facts);
  const [doubt, senderSign] = [nameDoubts(passage, isPurchase), senderSigns(passage, runs)];
  const sender = best(runs, (run) => senderSign(run) + doubt(run), -1);
  const others = runs.filter(({ head }) => head !== sender?.head && !TIERS.has(head));
  const thing =
    (isPurchase ? (labelledProduct(passage) ?? dearestItem(facts)) : undefined) ??
    best(others, (run) => thingSigns(passage, run, isPurchase) + doubt(run), 1)?.name;
  if (thing)
    return { title: thing, merchant: sender && sender.name !== thing ? sender.name : null };
  if (!sender)
    return /.[A-Z\n]/.test(passage.text) ? { title: null, merchant: null } : typedName(facts);

  // "Pixel" and "Pixel Studio" are one name: the shorter is the merchant, the longer the plan.
  const names = runs.map(({ name }) => name);
  const merchant = names.find((name) => sender.name.startsWith(`${name} `)) ?? sender.name;
  const title =
    names.find((name) => name.startsWith(`${merchant} `)) ?? (isPurchase && `${merchant} purchase`);
  return title ? { title, merchant } : { title: merchant, merchant: null };
}

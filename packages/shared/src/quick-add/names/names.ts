import { best, weigh } from '../best';
import type { Facts } from '../find/facts';
import type { Passage } from '../words/passage';
import { findNameRuns, type NameRun } from './nameRuns';
import { createPenaltyScorer, createSenderScorer } from './nameSigns';
import { TIERS } from './nameVocabulary';
import { dearestItem, labelledProduct } from './product';
import { typedName } from './typedName';

const PRODUCT_WEIGHTS = { owned: 2, labelled: 4, knownService: 1.5 };

/** Scores the evidence that `run` names the product that was bought or joined. */
function scoreProductName(passage: Passage, run: NameRun, isPurchase: boolean) {
  const prefix = passage.leadUp(run);
  const isEarly = run.first < 30;
  return weigh(PRODUCT_WEIGHTS, {
    owned: run.first < 50 && /\b(?:your(?: new)?|free|trial of|subscription to) $/i.test(prefix),
    labelled: /(?:^|\n)(?:App|App Store|Subscription|Service|Item\s+Price):?\s+$/i.test(prefix),
    knownService: !isPurchase && isEarly && passage.cuesAt(run.first).includes('service'),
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
  const [getPenalty, scoreSender] = [
    createPenaltyScorer(passage, isPurchase),
    createSenderScorer(passage, runs),
  ];
  const sender = best(runs, (run) => scoreSender(run) + getPenalty(run), -1);
  const others = runs.filter(({ head }) => head !== sender?.head && !TIERS.has(head));
  const product =
    (isPurchase ? (labelledProduct(passage) ?? dearestItem(facts)) : undefined) ??
    best(others, (run) => scoreProductName(passage, run, isPurchase) + getPenalty(run), 1)?.name;
  if (product)
    return { title: product, merchant: sender && sender.name !== product ? sender.name : null };
  if (!sender)
    return /.[A-Z\n]/.test(passage.text) ? { title: null, merchant: null } : typedName(facts);

  // "Pixel" and "Pixel Studio" are one name: the shorter is the merchant, the longer the plan.
  const names = runs.map(({ name }) => name);
  const merchant = names.find((name) => sender.name.startsWith(`${name} `)) ?? sender.name;
  const title =
    names.find((name) => name.startsWith(`${merchant} `)) ?? (isPurchase && `${merchant} purchase`);
  return title ? { title, merchant } : { title: merchant, merchant: null };
}

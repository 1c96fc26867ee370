import type { ItemType } from '../item/kinds';
import { LIMITS } from '../limits';
import { hostOf, withScheme } from '../link';
import { shorten } from '../text';
import { best, weigh } from './best';
import type { Passage, Span } from './passage';

const CANCEL_PAGE = /cancel|manage|subscription|billing|account|membership|renew|settings/i;
const PAGE_WORDS: Record<ItemType, RegExp> = {
  trial: CANCEL_PAGE,
  renewal: CANCEL_PAGE,
  return: /return|refund|exchange/i,
  warranty: /warrant|guarantee|claim|repair|support|coverage/i,
};
const OTHER_PAGE = /unsubscribe|preferences|privacy|terms|survey|feedback|track/i;

/** The page on which to cancel, return or claim, going by its address and the words before it. */
export function findLink(passage: Passage, type: ItemType): string | null {
  const links = passage.words
    .filter(({ text }) => text.includes('/') || text.startsWith('www.'))
    .filter(({ text }) => /^[a-z]/i.test(text))
    .map(({ text, start }) => ({
      link: withScheme(text),
      lead:
        passage.text
          .slice(Math.max(0, start - 70), start)
          .trimEnd()
          .split(/[\n|]|[.!?] /)
          .at(-1) ?? '',
    }))
    .filter(({ link }) => link.length <= LIMITS.link && hostOf(link));
  const score = ({ link, lead }: (typeof links)[number]) =>
    weigh(
      [PAGE_WORDS[type].test(link), 2],
      [PAGE_WORDS[type].test(lead), 1.5],
      [PAGE_WORDS[type] === CANCEL_PAGE && /cancel/i.test(lead + link), 1],
      [OTHER_PAGE.test(link) || OTHER_PAGE.test(lead.slice(-25)), -4],
    );
  return best(links, score, 0)?.link ?? null;
}

const REFERENCE =
  /\b(serial|s\/n|imei|order|rma|policy|invoice|receipt|member(?:ship)?|ref(?:erence)?|ticket)(?: (?:number|no|id))?[\s.:#]{1,4}((?=[A-Z./-]{0,12}\d)[A-Z\d][A-Z\d./-]{2,40}[A-Z\d])\b/gi;

/** The serial number for a warranty, else the order's number, else any number that names it. */
export function findReference(
  passage: Passage,
  type: ItemType | null,
  taken: Span[],
): string | null {
  const references = passage
    .matches(REFERENCE)
    .filter(({ last }) => !taken.some((span) => span.first <= last && last <= span.last));
  const chosen = best(references, ({ match: [, label = ''] }) =>
    weigh([type === 'warranty' && /serial|s\/n|imei/i.test(label), 2], [/order/i.test(label), 1]),
  );
  return chosen?.match[2] ?? null;
}

const QUOTE = { stepsBefore: 9, stepsAfter: 4, characters: 120 };

/** The words that gave the deadline, with enough of their sentence to be recognized. */
export function quoteAround(passage: Passage, span: Span): string {
  const reaches = (index: number, from: number, steps: number) =>
    passage.word(index).sentence === passage.word(from).sentence &&
    Math.abs(passage.word(index).place - passage.word(from).place) <= steps;
  let { first, last } = span;
  // A label on the line above is quoted only if the date has none on its own line.
  while (
    reaches(first - 1, span.first, QUOTE.stepsBefore) &&
    (first === span.first ||
      passage.steps({ first: first - 1, last: first - 1 }, { first, last }) <= 2)
  )
    first--;
  while (reaches(last + 1, span.last, QUOTE.stepsAfter) && passage.word(last + 1).joined) last++;
  // Words after it are worth quoting only as far as they name the deadline.
  while (
    last > span.last &&
    !passage
      .cuesAt(last)
      .some((cue) =>
        ['trial', 'free', 'return', 'warranty', 'ends', 'delivery', 'bought'].includes(cue),
      )
  )
    last--;
  const symbol = /[$£€₹]$/.exec(passage.leadUp({ first, last }))?.[0] ?? '';
  return shorten(symbol + passage.textOf({ first, last }).replace(/\s+/g, ' '), QUOTE.characters);
}

import type { ItemType } from '../item/kinds';
import { LIMITS } from '../limits';
import { hostOf, withScheme } from '../link';
import { shorten } from '../text';
import { best, weigh } from './best';
import type { Candidate } from './candidate';
import { overlap, type Passage, type Span } from './passage';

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
    .filter(
      (found) => !/^[a-z]+\n/i.test(found.match[0]) && !taken.some((span) => overlap(span, found)),
    );
  const chosen = best(references, ({ match: [, label = ''] }) =>
    weigh([type === 'warranty' && /serial|s\/n|imei/i.test(label), 2], [/order/i.test(label), 1]),
  );
  return chosen?.match[2] ?? null;
}

const QUOTE = { cueSteps: 14, leadWords: 7, characters: 120 };

/** The words that gave the deadline: its date or length, its cue, and the start of their clause. */
export function quoteOf(passage: Passage, { cue, ...span }: Candidate): string {
  const evidence = cue && passage.steps(cue, span) <= QUOTE.cueSteps ? cue : span;
  const earliest = Math.min(span.first, evidence.first);
  let opening = earliest;
  while (opening > 0 && passage.word(opening).joined) opening--;
  const quoted = {
    first: earliest - opening <= QUOTE.leadWords ? opening : earliest,
    last: Math.max(span.last, evidence.last),
  };
  const symbol = /[$£€₹]$/.exec(passage.leadUp(quoted))?.[0] ?? '';
  return shorten(symbol + passage.textOf(quoted).replace(/\s+/g, ' '), QUOTE.characters);
}

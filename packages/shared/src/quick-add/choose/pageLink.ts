import { endsInCharge, type ItemType } from '../../item/kinds';
import { LIMITS } from '../../limits';
import { hostOf, withScheme } from '../../link';
import { best, weigh } from '../best';
import type { Passage } from '../words/passage';

const CANCEL_PAGE = /cancel|manage|subscription|billing|account|membership|renew|settings/i;
const PAGE_WORDS: Record<ItemType, RegExp> = {
  trial: CANCEL_PAGE,
  renewal: CANCEL_PAGE,
  return: /return|refund|exchange/i,
  warranty: /warrant|guarantee|claim|repair|support|coverage/i,
};
const OTHER_PAGE = /unsubscribe|preferences|privacy|terms|survey|feedback|track/i;
const WEIGHTS = { inAddress: 2, inLead: 1.5, cancels: 1, otherPage: -4 };

/** The page on which to cancel, return or claim, going by its address and the words before it. */
export function chooseLink(passage: Passage, type: ItemType): string | null {
  const links = passage.words
    .filter(({ text }) => text.includes('.') && /^(?:www\.|[a-z].*\/)/i.test(text))
    .map(({ text, start }) => {
      const before = passage.text.slice(Math.max(0, start - 70), start).trimEnd();
      return { link: withScheme(text), lead: before.split(/[\n|]|[.!?] /).at(-1) ?? '' };
    })
    .filter(({ link }) => link.length <= LIMITS.link && hostOf(link));
  const score = ({ link, lead }: (typeof links)[number]) =>
    weigh(WEIGHTS, {
      inAddress: PAGE_WORDS[type].test(link),
      inLead: PAGE_WORDS[type].test(lead),
      cancels: endsInCharge(type) && /cancel/i.test(lead + link),
      otherPage: OTHER_PAGE.test(lead.slice(-25) + link),
    });
  return best(links, score, 0)?.link ?? null;
}

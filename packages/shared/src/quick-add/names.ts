import { CURRENCY_CODES } from '../currencies';
import { capitalised } from '../words';
import { best, weigh } from './best';
import type { Facts } from './facts';
import { COMMON_WORDS, NAME_VOCABULARY } from './nameVocabulary';
import { overlap, type Passage, type Span } from './passage';
import { phraseFinder } from './phrases';
import { runsOf, typedName } from './typedName';

type Marker = keyof typeof NAME_VOCABULARY;

/** A sender names itself early. */
const MOST_WORDS = 500;
const findMarkers = phraseFinder(NAME_VOCABULARY);

/** A till prints in capitals, which would shout in a list. Initials such as "JB" stay. */
function written(passage: Passage, span: Span): string {
  const name = passage.textOf(span) + (passage.sequel(span).startsWith('+') ? '+' : '');
  if (/[a-z]/.test(name) || name.length <= 4) return name;
  return name.replace(/[A-Z']{3,}/g, (word) =>
    /[AEIOUY]/.test(word) ? capitalised(word.toLowerCase()) : word,
  );
}

/** The service or shop, and the product if the text labels one. */
export function findNames(
  facts: Facts,
  isPurchase: boolean,
): { title: string | null; merchant: string | null } {
  const { passage, dates, periods } = facts;
  if (passage.isTerse && !/\byour?\b/i.test(passage.text)) return typedName(facts);

  const words = passage.words.slice(0, MOST_WORDS);
  const markers: (readonly Marker[])[] = new Array(words.length).fill([]);
  for (const { first, last, meanings } of findMarkers(words))
    markers.fill(meanings, first, last + 1);
  const marks = (index: number, marker: Marker) => markers[index]?.includes(marker);
  const taken = [...dates, ...periods];
  const isNameWord = (index: number) => {
    const { text, lower } = passage.word(index);
    const span = { first: index, last: index };
    if (
      text === lower ||
      /[@/]/.test(text) ||
      COMMON_WORDS.has(lower) ||
      CURRENCY_CODES.includes(text) ||
      lower === 'rs'
    )
      return false;
    if (
      marks(index, 'handler') ||
      marks(index, 'company') ||
      (/^-?\d/.test(passage.sequel(span)) && text.length > 1) ||
      /\d$/.test(passage.leadUp(span))
    )
      return false;
    const isPlain =
      passage.cuesAt(index).every((cue) => ['elsewhere', 'nothing'].includes(cue)) ||
      /^(?:premium|pass|insurance)$/.test(lower);
    return isPlain && !taken.some((other) => overlap(span, other));
  };
  const runs = runsOf(words.length, isNameWord, (index) =>
    /^(?:\+? | ?& ?|-)$/.test(
      passage.text.slice(passage.word(index - 1).end, passage.word(index).start),
    ),
  );
  const addresses = words
    .filter(({ lower }) => /[a-z]\.[a-z]/.test(lower))
    .map(({ lower }) => lower.replace(/^.*@|^https?:..|\/.*/g, ''))
    .join(' ');
  const plainWords = new Set(words.map(({ text }) => text));
  const headOf = (run: Span) => passage.word(run.first).lower;

  const score = (run: Span) => {
    const [name, leadUp, sequel, head] = [
      passage.textOf(run),
      passage.leadUp(run),
      passage.sequel(run),
      passage.word(run.first),
    ];
    const opensLine = passage.word(run.first - 1).line !== head.line;
    return weigh(
      [true, 1 / (1 + run.first / 20)],
      [true, Math.min(2, runs.filter((other) => headOf(other) === head.lower).length - 1)],
      [marks(run.first - 1, 'leads'), 3],
      [marks(run.first - 1, 'hints') && head.joined, 1],
      [marks(run.last + 1, 'follows') && passage.word(run.last + 1).joined, 1.5],
      [marks(run.last + 1, 'company') || /©[\d\s-]*$/.test(leadUp), 1.5],
      [/(?:^|\n)From: "?$/.test(leadUp), 3],
      [/(?:^|\n)App:?\s+$/.test(leadUp), 3],
      [
        run.first === 0,
        /^\+?(?:[:\]\n]| [#*-]|$)/.test(sequel) || name === name.toUpperCase() ? 3.5 : 1.5,
      ],
      [/[.!] ?- ?$|\n- ?$/.test(leadUp) && sequel.length < 3, 1.5],
      [head.lower.length > 2 && addresses.includes(head.lower.replace("'", '')), 2.5],
      [/[a-z][A-Z]/.test(name), 1],
      [
        run.first === run.last &&
          !head.joined &&
          run.first > 0 &&
          !(opensLine && /^(?:\n|$)/.test(sequel)),
        -1,
      ],
      [
        plainWords.has(head.lower) || passage.cuesAt(run.first).length > 0,
        run.first === run.last ? -3 : -1,
      ],
      [name.length < 2, -4],
      [(marks(run.first - 1, 'greets') && !opensLine) || /(?:^|\n)To: $/.test(leadUp), -6],
      [/\bbank\b/i.test(name), -5],
      [!isPurchase && /^(?:Apple|Google)(?: Distribution.*)?$/i.test(name), -7],
    );
  };
  const name = best(runs, score, 0);
  if (!name) return { title: null, merchant: null };

  // "Pixel" and "Pixel Studio" are one name: the shorter is the merchant, the longer the plan.
  const seller = written(passage, name);
  const variants = runs
    .filter((run) => headOf(run) === headOf(name))
    .map((run) => written(passage, run));
  const merchant =
    best(
      variants.filter((variant) => seller.startsWith(variant)),
      ({ length }) => -length,
    ) ?? seller;
  const product = isPurchase
    ? runs.find(
        (run) => marks(run.first - 1, 'product') && /(?::\s+| {2})$/.test(passage.leadUp(run)),
      )
    : undefined;
  const title = product
    ? (/^.{1,60}?(?= {2}|\n|[,(|$£€₹]|\. | \w+:|$)/
        .exec(passage.text.slice(passage.word(product.first).start))?.[0]
        .trim() ?? seller)
    : (variants.find((variant) => variant.length > seller.length && variant.startsWith(seller)) ??
      seller);
  return { title, merchant: title === merchant ? null : merchant };
}

import type { ItemType } from '../../item/kinds';
import type { Facts } from '../find/facts';
import { overlap } from '../words/layout';

const REFERENCE =
  /\b(serial|s\/n|imei|order|rma|policy|invoice|receipt|member(?:ship)?|ref(?:erence)?|ticket)(?!\n)(?: (?:number|no|id))?[\s.:#]{1,4}((?=[A-Z./-]{0,12}\d)[A-Z\d][A-Z\d./-]{2,40}[A-Z\d](?: \d{3,5}(?![.,]\d)){0,4})\b/gi;

/** The serial number for a warranty, else the order's number, else any number that names it. */
export function chooseReference(
  { passage, dates, prices }: Facts,
  type: ItemType | null,
): string | null {
  const taken = [...dates, ...prices];
  const references = passage
    .matches(REFERENCE)
    .filter((found) => !taken.some((span) => overlap(span, found)));
  const labelled = (label: RegExp) => references.find(({ match }) => label.test(match[1] ?? ''));
  const serial = type === 'warranty' ? labelled(/serial|s\/n|imei/i) : undefined;
  return (serial ?? labelled(/order/i) ?? references[0])?.match[2] ?? null;
}

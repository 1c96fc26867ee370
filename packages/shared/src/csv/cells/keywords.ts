import type { ItemType, Status } from '../../item/kinds';
import { remembered } from '../../remembered';
import { ANSWERS, PLACEHOLDERS, STATUS_NAMES } from '../vocabulary/values';
import { hasAny, leadingPhrase, wordsOf, type Words } from '../vocabulary/words';

const phraseOf = remembered((cell: string) => wordsOf(cell).join(' '));

const LONGEST_PLACEHOLDER = 30;

/** Whether a cell says "N/A" or "Lifetime" in some way. Null for a cell with a value. */
export function placeholderIn(cell: string): 'nothing' | 'forever' | null {
  if (/^[-–—?.\s$€£]*$/.test(cell)) return 'nothing';
  if (cell.length > LONGEST_PLACEHOLDER || /\d/.test(cell)) return null;
  return PLACEHOLDERS.get(phraseOf(cell)) ?? null;
}

export function readAnswer(cell: string): boolean | null {
  if (/^[✓✔✅☑]/.test(cell)) return true;
  if (/^[✗✘❌☐]/.test(cell)) return false;
  const answer = ANSWERS.get(phraseOf(cell));
  return answer ? answer === 'yes' : null;
}

export const readStatus = (cell: string): Status | null => leadingPhrase(cell, STATUS_NAMES);

export const typeAmong = (found: readonly string[], known: [ItemType, Words][]): ItemType | null =>
  known.find(([, wanted]) => hasAny(found, wanted))?.[0] ?? null;

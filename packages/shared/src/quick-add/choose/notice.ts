import { addDays, addLength, daysBetween, type IsoDate } from '../../calendar';
import { LIMITS } from '../../limits';
import type { Facts } from '../find/facts';
import type { Deadline } from './deadline';

/** Apple renews up to a day early, and asks for a cancellation before then. */
const APPLE_NOTICE_DAYS = 1;
const APPLE_BILLING =
  /^apple$|apple (?:id|account|inc|distribution|pty|canada|services|receipt|billing|music|tv|one|arcade|news|fitness)\b|apple\.com|(?:via|through|by|from|with):? (?:apple(?! pay)|(?:the )?app store)|itunes|icloud(?!\.com)/im;

export const isBilledByApple = ({ passage }: Facts): boolean =>
  passage.words.some(
    ({ lower }) => lower.includes('app') || lower === 'itunes' || lower === 'icloud',
  ) &&
  APPLE_BILLING.test(
    passage.text.replace(/(?:download|trademarks?|get the app|watch on)\b[^\n.]{0,80}/gi, ''),
  );

/** The days in wording such as "cancel at least 24 hours before" or "30 days' notice". */
function wordedNotice({ passage, lengths }: Facts, charge: IsoDate): number | undefined {
  const notice = lengths.find((length) => {
    if (length.use !== 'notice') return false;
    // "We'll remind you 3 days before" asks nothing of the owner.
    const subject =
      passage.before(length, ['cancel', 'elsewhere'], 16) ?? passage.after(length, ['cancel'], 12);
    return subject
      ? subject.meanings.includes('cancel')
      : /(?:at least|later than)\s$/i.test(passage.leadUp(length));
  });
  return (
    notice &&
    daysBetween(addLength(charge, { ...notice.length, count: -notice.length.count }), charge)
  );
}

/** The last day to cancel a trial or a renewal, and how many days later the charge falls. */
export function lastDayToCancel(facts: Facts, { stated, cancelBy, charge }: Deadline) {
  const printed =
    cancelBy && charge?.source === 'date' ? daysBetween(cancelBy.date, charge.date) : 0;
  const days =
    printed ||
    (wordedNotice(facts, stated.date) ?? (isBilledByApple(facts) ? APPLE_NOTICE_DAYS : 0));
  const noticeDays = days <= LIMITS.noticeDays ? days : 0;
  const isCancelBy = stated === cancelBy && stated.date !== charge?.date;
  return { noticeDays, deadlineDate: isCancelBy ? stated.date : addDays(stated.date, -noticeDays) };
}

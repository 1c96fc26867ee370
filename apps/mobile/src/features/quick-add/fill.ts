import type { Region } from '@betimes/shared/format';
import type { Reading } from '@betimes/shared/quick-add/readText';
import { presentMoment } from '../../store/live';
import type { Services } from '../../store/services';
import { amountText, withNotice, withStart, withType, type Draft } from '../editor/draft';

/** Reads a text as this phone's owner would mean it. The reader's code loads on first use. */
export async function read({ device, live }: Services, text: string): Promise<Reading> {
  const { readText } = await import('@betimes/shared/quick-add/readText');
  const { locale, currency } = live.getState().region;
  return readText(text, { today: presentMoment(device).today, locale, currency });
}

/** The fields that a text settles, as the editor holds them. */
export function statedFields(reading: Reading, region: Region): Partial<Draft> {
  const { statedDate, quote, amount, ...fields } = reading;
  const stated = Object.entries({ ...fields, amount: amountText(amount, region) }).filter(
    ([, value]) => value,
  );
  return Object.fromEntries(stated);
}

export function withStated(draft: Draft, stated: Partial<Draft>): Draft {
  let next = withType(draft, stated.type ?? draft.type);
  if (stated.startDate) next = withStart(next, stated.startDate);
  if (stated.noticeDays) next = withNotice(next, stated.noticeDays);
  if (!stated.deadlineDate) return { ...next, ...stated };
  // A notice that the owner set earlier counts back from the date in the text.
  return withNotice({ ...next, noticeDays: 0, length: null, ...stated }, next.noticeDays);
}

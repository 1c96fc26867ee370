import { z } from 'zod';
import { isIsoDate } from '../calendar';
import { LIMITS } from '../limits';
import { fitsIn, storableText } from '../text';
import { counted } from '../words';

/** The owner's own words, trimmed. `name` completes the message, as in "Keep the title to…". */
export const ownerText = (name: string, limit: number) =>
  z
    .string()
    .overwrite((text) => storableText(text).trim())
    .refine((text) => fitsIn(text, limit), `Keep ${name} to ${counted(limit, 'character')}.`);

export const isoDate = (whenMissing: string) =>
  z.string(whenMissing).refine(isIsoDate, 'Use a real date between 1900 and 2999.');

/** An instant, rewritten in UTC with milliseconds so that two compare correctly as strings. */
export const instant = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 09:00.');

export const wholeDays = (limit: number) => {
  const message = `Use a whole number of days from 0 to ${limit}.`;
  return z.int(message).min(0, message).max(limit, message);
};

const reminderDay = wholeDays(LIMITS.reminderDays);

/** Sorted so that the reminder that fires first comes first. */
export const reminderDays = z
  .array(reminderDay)
  .max(LIMITS.reminders, `Choose at most ${LIMITS.reminders} reminders.`)
  .refine((days) => new Set(days).size === days.length, 'Choose each reminder day once.')
  .overwrite((days) => [...days].sort((a, b) => b - a));

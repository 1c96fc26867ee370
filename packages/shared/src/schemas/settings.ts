import { z } from 'zod';
import { clockTime, reminderDays } from './fields';

/** The settings that the owner chooses. */
export const preferencesSchema = z.object({
  defaultOffsets: reminderDays,
  defaultAlertTime: clockTime,
});

export type Preferences = z.output<typeof preferencesSchema>;

export type Permission = 'unknown' | 'granted' | 'denied';

export interface Settings extends Preferences {
  lastExportAt: string | null;
  lastBackupAt: string | null;
  notificationPermission: Permission;
}

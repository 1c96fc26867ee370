/** iOS shows sizes in powers of ten, so the limits use them too. */
export const MEGABYTE = 1_000_000;

export const LIMITS = {
  title: 120,
  merchant: 80,
  reference: 80,
  notes: 2000,
  link: 2000,
  categoryName: 40,
  fileName: 120,
  amount: 999_999_999.99,
  reminders: 5,
  reminderDays: 365,
  noticeDays: 365,
  lengthCount: 9999,
  periodCount: 999,
  filesPerItem: 10,
  fileBytes: 25 * MEGABYTE,
  bundleBytes: 300 * MEGABYTE,
  bundleEntries: 100,
  bundleManifestBytes: MEGABYTE,
  csvBytes: 20 * MEGABYTE,
  csvRows: 50_000,
  pastedCharacters: 100_000,
} as const;

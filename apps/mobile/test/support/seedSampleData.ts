import fs from 'node:fs';
import { defaultFields, FIRST_PREFERENCES } from '@betimes/shared/item/defaults';
import { itemFieldsSchema, type Item, type ItemFields } from '@betimes/shared/schemas/item';
import { putSnooze } from '../../src/db/reminders';
import { putSettings } from '../../src/db/settings';
import type { Device } from '../../src/device/device';
import { saveCategory } from '../../src/features/categories/changes';
import { createItem } from '../../src/features/editor/saveItem';
import { attachFiles } from '../../src/features/proof/attach';
import type { Services } from '../../src/store/services';

/** Covers every type, status and outcome, and gives every field a non-default value once. */
const ITEM_FIELDS = {
  trial: {
    title: 'Film club 🎬',
    type: 'trial',
    merchant: 'Reelhouse',
    startDate: '2027-05-28',
    deadlineDate: '2027-06-04',
    amount: 17.99,
    noticeDays: 1,
    planPeriod: 'monthly',
    link: 'https://example.com/cancel',
    notes: 'Signed up as "guest".\nIt\'s 50% off, once.',
  },
  renewal: {
    title: 'Hausratversicherung März',
    type: 'renewal',
    deadlineDate: '2027-06-30',
    amount: 89.5,
    currency: 'EUR',
    renewalPeriod: 'every 6 months',
    billingDay: 31,
    reminderOffsets: [14],
    alertTime: '18:30',
  },
  warranty: {
    title: 'Пылесос',
    type: 'warranty',
    deadlineDate: '2029-02-28',
    reference: 'SN-4471-B',
    reminderOffsets: [30],
  },
  cancelled: {
    title: 'Climbing gym',
    type: 'renewal',
    deadlineDate: '2027-06-15',
    amount: 1200,
    currency: 'JPY',
    renewalPeriod: 'monthly',
    status: 'done',
    outcome: 'cancelled',
  },
  returned: {
    title: 'Hiking boots',
    type: 'return',
    deadlineDate: '2027-05-20',
    amount: 0,
    reminderOffsets: [],
    status: 'done',
    outcome: 'returned',
  },
  claimed: {
    title: 'Electric kettle',
    type: 'warranty',
    deadlineDate: '2027-03-01',
    status: 'archived',
    outcome: 'claimed',
  },
} satisfies Record<string, Partial<ItemFields>>;

export type SampleItems = Record<keyof typeof ITEM_FIELDS, Item>;

/** Writes a file to the temporary directory and describes it as a picker does. */
export function writePickedFile({ files }: Device, name: string, content: string | Buffer) {
  const path = `${files.temporary}/${name}`;
  fs.writeFileSync(path, content);
  return { path, name, mimeType: null };
}

/** Writes at least one row to every table. The dates assume the test phone's default clock. */
export async function seedSampleData(services: Services): Promise<SampleItems> {
  const streaming = await saveCategory(services, { name: 'Streaming', color: '#4BAE8A' });
  const household = await saveCategory(services, { name: 'Küche & Bad', color: '#D9822B' });
  await saveCategory(services, { name: 'Unused', color: '#5B7FD6' });
  const categoryIds = { trial: streaming.id, warranty: household.id, claimed: household.id };

  const items = {} as SampleItems;
  for (const [key, overrides] of Object.entries(ITEM_FIELDS)) {
    const defaults = defaultFields(FIRST_PREFERENCES, 'USD');
    const fields = itemFieldsSchema.parse({ ...defaults, ...overrides });
    items[key] = await createItem(services, fields, categoryIds[key] ?? null);
  }

  for (const [item, source, name] of [
    [items.trial, 'file', 'Terms #2.pdf'],
    [items.trial, 'photo', 'Welcome mail.png'],
    [items.warranty, 'scan', 'Reçu 保証.jpg'],
  ] as const) {
    const file = writePickedFile(services.device, name, `Content of ${name}`);
    await attachFiles(services, item.id, source, [file]);
  }

  const { id: itemId, deadlineDate } = items.trial;
  await services.change(() =>
    services.db.commit([
      putSnooze({ itemId, deadlineDate, date: '2027-06-02', time: '09:00' }),
      putSettings({
        defaultOffsets: [7, 2],
        defaultAlertTime: '08:15',
        lastExportAt: '2027-05-01T12:00:00.000Z',
        lastBackupAt: '2027-05-02T12:00:00.000Z',
      }),
    ]),
  );
  await services.reminders.settled();
  return items;
}

import { readAttachments } from '../../src/db/attachments';
import { saveCategory } from '../../src/features/categories/changes';
import { addItems } from '../../src/features/deadlines/addItems';
import { reviseItem } from '../../src/features/deadlines/changes';
import { createItem } from '../../src/features/editor/saveItem';
import { renameAttachment } from '../../src/features/proof/changes';
import type { Services } from '../../src/store/services';
import { exportBackup, exportBundle } from '../support/archives';
import { edit, fieldsWith, runningApp } from '../support/runningApp';
import { seedSampleData } from '../support/seedSampleData';
import { takeSnapshot, type PhoneSnapshot } from './runScenario';

export type Inputs = Awaited<ReturnType<typeof createInputs>>;

/** Appears in every text field of the items that `fragmentDatabase` adds. */
export const PRIVATE_TEXT = 'confidential';

const LEFTOVER_PATHS = [
  'Documents/proof/orphan.pdf',
  'Documents/DOCUMENT_SCAN_0_1.jpg',
  'Documents/Inbox/Received.zip',
  'Library/Caches/work/earlier-launch/export.csv',
  'tmp/picked.pdf',
];

/** Returns `snapshot` as a killed process can leave it: with stray files and missing reminders. */
function addLeftovers(snapshot: PhoneSnapshot): PhoneSnapshot {
  const leftovers = LEFTOVER_PATHS.map((path) => ({ path, bytes: Buffer.from(path) }));
  return {
    ...snapshot,
    files: [...snapshot.files, ...leftovers],
    pending: snapshot.pending.slice(2),
  };
}

/** Splits and rebalances b-tree pages, which leaves stale copies of rows in their unused space. */
async function fragmentDatabase(services: Services) {
  const entries = Array.from({ length: 60 }, (_, index) => {
    const text = `${PRIVATE_TEXT} ${(index * 37) % 60}`;
    const fields = fieldsWith({ title: text, merchant: text, notes: text, status: 'done' });
    return { fields, category: { name: text } };
  });
  await addItems(services, entries);
  const rows = await services.db.query<{ id: string }>('SELECT id FROM items WHERE rowid % 5 = 0');
  for (const { id } of rows)
    await reviseItem(services, id, () => ({ notes: PRIVATE_TEXT.repeat(40) }));
  await services.reminders.settled();
}

/** Builds the snapshots that operations start from, and the ids and archives that they take. */
export async function createInputs() {
  const app = await runningApp();
  const { phone, services } = app;
  const empty = takeSnapshot(phone);

  const items = await seedSampleData(services);
  const [attachment] = await readAttachments(services.db, items.trial.id);
  const populated = takeSnapshot(phone);
  const bundle = await exportBundle(app, items.trial.id);

  // Compared with `populated`, the backup has a newer edit, a renamed file and a new item.
  await renameAttachment(services, attachment.id, 'Old terms.pdf');
  await edit(services, items.trial, { deadlineDate: '2027-06-20' });
  const category = await saveCategory(services, { name: 'Garden', color: '#4BAE8A' });
  await createItem(services, fieldsWith({ title: 'Seed box' }), category.id, {
    pastedText: 'Order 7',
  });
  const backup = await exportBackup(app);

  await fragmentDatabase(services);
  const fragmented = takeSnapshot(phone);

  const snapshots = { empty, populated, fragmented, interrupted: addLeftovers(populated) };
  return { snapshots, items, attachment, bundle, backup };
}

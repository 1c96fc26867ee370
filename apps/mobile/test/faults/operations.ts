import { putSettings, readSettings } from '../../src/db/settings';
import { deleteCategory, moveCategory, saveCategory } from '../../src/features/categories/changes';
import { exportCsv } from '../../src/features/csv/exportCsv';
import { importCsv, openCsv } from '../../src/features/csv/importCsv';
import { deleteItem, keepTrial, markDone, renew } from '../../src/features/deadlines/changes';
import { createItem, editItem } from '../../src/features/editor/saveItem';
import { attachFiles } from '../../src/features/proof/attach';
import { deleteAttachment, renameAttachment } from '../../src/features/proof/changes';
import { shareAttachment } from '../../src/features/proof/share';
import { snoozeAlert } from '../../src/features/reminders/alertButtons';
import { deleteAllData, savePreferences } from '../../src/features/settings/changes';
import { backUp } from '../../src/features/transfer/backUp';
import { shareBundle } from '../../src/features/transfer/shareBundle';
import type { Services } from '../../src/store/services';
import { importArchive } from '../support/archives';
import { fieldsWith } from '../support/runningApp';
import { writePickedFile } from '../support/seedSampleData';
import type { Inputs } from './createInputs';

type Run = (services: Services, inputs: Inputs) => Promise<unknown>;

export interface Operation {
  name: string;
  /** The snapshot to start from, or null for a fresh install. Default: `populated`. */
  snapshot?: keyof Inputs['snapshots'] | null;
  /** Omit it to inject the faults into the launch. */
  run?: Run;
  /** How a fault-free run changes the number of items and proof files. Default: not at all. */
  expectedDelta?: { items: number; files: number };
  /** Valid end states besides "unchanged" and "complete", each produced by a fault-free `run`. */
  alternatives?: { result: 'resolved' | 'rejected'; run: Run }[];
  /** Calls after the commit whose failure must reject, because deleted data can remain. */
  requiredCleanupCalls?: string[];
}

const CSV_TEXT = `title,type,category,deadlineDate
Desk lamp,warranty,Office,2028-01-15
Rain jacket,return,Streaming,2027-06-18
`;

/** Rejects if a file is left out, because the screen then shows an error. */
function attachToTrial(...names: string[]): Run {
  return async (services, { items }) => {
    const picked = names.map((name) => writePickedFile(services.device, name, `Bytes of ${name}`));
    const { leftOut } = await attachFiles(services, items.trial.id, 'file', picked);
    if (leftOut.length > 0) throw new Error(`attachFiles left out ${leftOut.length} file(s)`);
  };
}

/** An image that can't be decoded is stored at its original size. */
function disableImageDecoder(run: Run): Run {
  return (services, inputs) => {
    services.device.images.measure = () => Promise.reject(new Error('Unsupported image format'));
    return run(services, inputs);
  };
}

/** An export that reached the share sheet has succeeded, even if its date isn't recorded. */
function revertSettingsAfter(run: Run): Run {
  return async (services, inputs) => {
    const settings = await readSettings(services.db);
    await run(services, inputs);
    await services.db.commit([putSettings(settings)]);
  };
}

const markTrialDone = (services: Services, { items }: Inputs) => markDone(services, items.trial.id);
const runBackup: Run = (services) => backUp(services);
const runCsvExport: Run = (services) => exportCsv(services);

/** Every service that writes belongs in this list. */
export const OPERATIONS: Operation[] = [
  { name: 'first launch', snapshot: null },
  { name: 'launch after a kill', snapshot: 'interrupted' },
  {
    name: 'save the first item',
    snapshot: 'empty',
    run: (services) => createItem(services, fieldsWith(), null),
    expectedDelta: { items: 1, files: 0 },
  },
  {
    name: 'save an item with copied files and pasted text',
    run: (services, { items }) =>
      createItem(services, fieldsWith(), items.trial.categoryId, {
        filesOf: items.trial.id,
        pastedText: 'Your trial ends on June 10.',
      }),
    expectedDelta: { items: 1, files: 3 },
  },
  {
    name: 'edit an item',
    run: (services, { items }) =>
      editItem(services, items.trial.id, fieldsWith({ deadlineDate: '2027-07-01' }), null),
  },
  { name: 'mark done', run: markTrialDone },
  {
    name: 'mark done and undo',
    run: async (services, inputs) => (await markTrialDone(services, inputs)).undo(),
    alternatives: [{ result: 'rejected', run: markTrialDone }],
  },
  { name: 'renew', run: (services, { items }) => renew(services, items.renewal.id) },
  {
    name: 'keep a trial',
    run: (services, { items }) => keepTrial(services, items.trial.id, 'yearly'),
  },
  {
    name: 'snooze',
    run: (services, { snapshots }) =>
      snoozeAlert(services, snapshots.populated.pending.findLast(({ subject }) => subject).subject),
  },
  {
    name: 'attach a PDF',
    run: attachToTrial('invoice.pdf'),
    expectedDelta: { items: 0, files: 1 },
  },
  {
    name: 'attach an image that is resized',
    run: attachToTrial('photo.png'),
    expectedDelta: { items: 0, files: 1 },
    alternatives: [{ result: 'resolved', run: disableImageDecoder(attachToTrial('photo.png')) }],
  },
  {
    name: 'attach several files',
    run: attachToTrial('front.pdf', 'back.pdf'),
    expectedDelta: { items: 0, files: 2 },
    // Each file is its own transaction.
    alternatives: [
      { result: 'rejected', run: attachToTrial('front.pdf') },
      { result: 'rejected', run: attachToTrial('back.pdf') },
    ],
  },
  {
    name: 'rename an attachment',
    run: (services, { attachment }) => renameAttachment(services, attachment.id, 'Contract.pdf'),
  },
  {
    name: 'delete an attachment',
    run: (services, { attachment }) => deleteAttachment(services, attachment.id),
    expectedDelta: { items: 0, files: -1 },
  },
  {
    name: 'delete an item',
    run: (services, { items }) => deleteItem(services, items.trial.id),
    expectedDelta: { items: -1, files: -2 },
  },
  {
    name: 'add a category',
    run: (services) => saveCategory(services, { name: 'Travel', color: '#4BAE8A' }),
  },
  {
    name: 'move a category',
    run: (services, { items }) => moveCategory(services, items.trial.categoryId, 2),
  },
  {
    name: 'delete a category',
    run: (services, { items }) => deleteCategory(services, items.warranty.categoryId),
  },
  {
    name: 'save a setting',
    run: (services) => savePreferences(services, { defaultAlertTime: '20:00' }),
  },
  {
    name: 'import a bundle',
    run: (services, { bundle }) => importArchive({ services }, bundle),
    expectedDelta: { items: 1, files: 2 },
  },
  {
    name: 'restore into an empty app',
    snapshot: 'empty',
    run: (services, { backup }) => importArchive({ services }, backup),
    expectedDelta: { items: 7, files: 4 },
  },
  {
    name: 'restore by merging',
    run: (services, { backup }) => importArchive({ services }, backup),
    expectedDelta: { items: 1, files: 1 },
  },
  {
    name: 'import a CSV',
    run: async (services) => {
      const file = writePickedFile(services.device, 'Deadlines.csv', CSV_TEXT);
      await importCsv(services, await openCsv(services, file));
    },
    expectedDelta: { items: 2, files: 0 },
  },
  {
    name: 'delete all data',
    snapshot: 'fragmented',
    run: (services) => deleteAllData(services),
    expectedDelta: { items: -67, files: -4 },
    requiredCleanupCalls: ['files.list', 'files.remove', 'scheduler.cancelAll'],
  },
  {
    name: 'share an attachment',
    run: (services, { attachment }) => shareAttachment(services, attachment.id),
  },
  { name: 'share a bundle', run: (services, { items }) => shareBundle(services, items.trial.id) },
  {
    name: 'back up',
    run: runBackup,
    alternatives: [{ result: 'resolved', run: revertSettingsAfter(runBackup) }],
  },
  {
    name: 'export a CSV',
    run: runCsvExport,
    alternatives: [{ result: 'resolved', run: revertSettingsAfter(runCsvExport) }],
  },
];

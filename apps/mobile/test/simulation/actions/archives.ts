import fs from 'node:fs';
import { backUp } from '../../../src/features/transfer/backUp';
import { receiveArchive } from '../../../src/features/transfer/receiveArchive';
import { shareBundle } from '../../../src/features/transfer/shareBundle';
import type { Services } from '../../../src/store/services';
import type { Context } from '../context';
import { getFilesOnDisk } from '../oracle/items';
import { indexArbitrary, selectEntry, selectItem, type Action } from './action';

/** Resolves the path of a copy, outside the container, of the file that `exportArchive` shares. */
async function captureSharedFile(context: Context, services: Services, exportArchive) {
  const copyPath = `${context.phone.container}/../${context.createUniqueName('Archive')}.zip`;
  async function copySharedFile(path: string) {
    fs.copyFileSync(path, copyPath);
    return 'shared';
  }
  const device = { ...services.device, sharing: { share: copySharedFile } };
  await exportArchive({ ...services, device });
  return copyPath;
}

function importArchive(context: Context, services: Services, path: string) {
  // Concurrent imports of one archive need distinct names in the Inbox directory.
  const uniquePath = `${path} ${context.createUniqueName('copy')}.zip`;
  fs.linkSync(path, uniquePath);
  return receiveArchive(services, context.phone.openWithApp(uniquePath), async () => true);
}

export const ARCHIVE_ACTIONS: Record<string, Action> = {
  'share a bundle': {
    weight: 2,
    input: { index: indexArbitrary },
    isModal: true,
    createCommand(context, { index }) {
      const { model } = context;
      const id = selectItem(context, index)?.id;
      if (!id) return null;
      const exportBundle = (services: Services) => shareBundle(services, id);
      return {
        run: (services) => captureSharedFile(context, services, exportBundle),
        isAllowed: () => model.items.has(id),
        updateModel(path) {
          const item = model.items.get(id);
          const files = getFilesOnDisk(item);
          context.bundles.push({ path, item: { ...item, files, snooze: null } });
        },
      };
    },
  },

  'import a bundle': {
    weight: 3,
    input: { index: indexArbitrary },
    isModal: true,
    createCommand(context, { index }) {
      const { model } = context;
      const bundle = selectEntry(context.bundles, index);
      if (!bundle) return null;
      return {
        run: (services) => importArchive(context, services, bundle.path),
        updateModel({ item: { id } }) {
          const category = model.findOrAddCategory(bundle.item.category);
          model.putItem({ ...bundle.item, id, category });
        },
      };
    },
  },

  'back up': {
    weight: 2,
    isModal: true,
    createCommand: (context) => ({
      run: (services) => captureSharedFile(context, services, backUp),
      updateModel(path) {
        const { items, categories } = context.model;
        context.backups.push({ path, items: [...items.values()], categories: [...categories] });
      },
    }),
  },

  restore: {
    weight: 4,
    input: { index: indexArbitrary },
    isModal: true,
    createCommand(context, { index }) {
      const backup = selectEntry(context.backups, index);
      if (!backup) return null;
      return {
        run: (services) => importArchive(context, services, backup.path),
        updateModel() {
          for (const name of backup.categories) context.model.findOrAddCategory(name);
          for (const item of backup.items) context.model.restoreItem(item);
        },
      };
    },
  },
};

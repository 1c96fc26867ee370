import fs from 'node:fs';
import { attachFiles } from '../../../src/features/proof/attach';
import {
  deleteAttachment,
  renameAttachment,
  requireAttachment,
} from '../../../src/features/proof/changes';
import type { Services } from '../../../src/store/services';
import { createPickedFile } from '../context';
import type { ModelFile } from '../oracle/items';
import {
  indexArbitrary,
  selectEntry,
  selectItem,
  selectItemWithFiles,
  type Action,
} from './action';

const MAX_FILES_PER_ITEM = 10;

/** `replaceFile` returns the files that replace the selected one in the model. */
const createFileAction = (
  callService: (services: Services, id: string, newName: string) => Promise<void>,
  replaceFile: (file: ModelFile, newName: string) => ModelFile[],
  { isIdempotent = false } = {},
): Action => ({
  weight: 2,
  input: { index: indexArbitrary },
  createCommand(context, { index }) {
    const { model, attachmentIds } = context;
    const selected = selectItemWithFiles(context, index);
    if (!selected) return null;
    const { name, content } = selectEntry(selected.files, index);
    const attachmentId = attachmentIds.get(`${selected.id}/${name}`);
    const newName = `${context.createUniqueName('Renamed')}.pdf`;
    const isTarget = (file: ModelFile) => file.content === content;
    const hasTarget = () => model.items.get(selected.id)?.files.some(isTarget) ?? false;
    return {
      run: (services) => callService(services, attachmentId, newName),
      isAllowed: () => isIdempotent || hasTarget(),
      updateModel() {
        if (!hasTarget()) return;
        const item = model.items.get(selected.id);
        const files = item.files.flatMap((file) =>
          isTarget(file) ? replaceFile(file, newName) : file,
        );
        model.putItem({ ...item, files });
      },
    };
  },
});

/** Deletes the file without the app's knowledge, so that its row remains. */
const removeFromDisk = (services: Services, id: string) =>
  services.inTurn(async () => {
    const { localPath } = await requireAttachment(services, id);
    fs.rmSync(`${services.device.files.documents}/${localPath}`, { force: true });
  });

export const FILE_ACTIONS: Record<string, Action> = {
  'attach a file': {
    weight: 5,
    input: { index: indexArbitrary },
    isModal: true,
    createCommand(context, { index }) {
      const { model, createUniqueName } = context;
      const id = selectItem(context, index)?.id;
      if (!id) return null;
      const file = {
        name: `${createUniqueName('Receipt')}.pdf`,
        content: createUniqueName('Bytes'),
      };
      return {
        async run(services) {
          const picked = await createPickedFile(context, file.name, file.content);
          return attachFiles(services, id, 'file', [picked]);
        },
        isAllowed: () => model.items.has(id),
        updateModel() {
          const item = model.items.get(id);
          if (item.files.length >= MAX_FILES_PER_ITEM) return;
          model.putItem({ ...item, files: [...item.files, file] });
        },
      };
    },
  },
  'rename a file': createFileAction(renameAttachment, (file, name) => [{ ...file, name }]),
  'delete a file': createFileAction(deleteAttachment, () => [], { isIdempotent: true }),
  'remove a file from disk': createFileAction(removeFromDisk, (file) => [
    { ...file, isMissing: true },
  ]),
};

import { OUTCOME_OF } from '@betimes/shared/item/kinds';
import { getBillingDayAfterEdit } from '@betimes/shared/item/renewal';
import { LIMITS } from '@betimes/shared/limits';
import { Refusal } from '@betimes/shared/refusal';
import type { Item, ItemFields } from '@betimes/shared/schemas/item';
import { storableText } from '@betimes/shared/text';
import { readAttachments } from '../../db/attachments';
import { putItem } from '../../db/items';
import { newId } from '../../db/sql';
import type { Services } from '../../store/services';
import { newItem } from '../deadlines/addItems';
import { reviseItem } from '../deadlines/changes';
import { commitWithFiles, type IncomingFile } from '../storage/commitWithFiles';
import { absolutePath } from '../storage/paths';
import { withScratchFolder } from '../storage/scratch';

/** Proof that a new item starts with. */
export interface FirstProof {
  /** The item whose files it gets copies of. */
  filesOf?: string | undefined;
  pastedText?: string | undefined;
}

async function copiesOf({ db, device: { files } }: Services, sourceId: string, item: Item) {
  const copies: IncomingFile[] = [];
  for (const { localPath, ...attachment } of await readAttachments(db, sourceId)) {
    const path = absolutePath(files, localPath);
    // The original already shows "File not found" for a missing one.
    if (!(await files.stat(path))) continue;
    copies.push({
      path,
      transfer: 'copy',
      attachment: { ...attachment, id: newId(), itemId: item.id },
    });
  }
  return copies;
}

async function textFile(
  { device: { files } }: Services,
  folder: string,
  text: string,
  item: Item,
): Promise<IncomingFile> {
  const fileName = 'Pasted text.txt';
  const path = `${folder}/${fileName}`;
  await files.writeText(path, storableText(text));
  const sizeBytes = (await files.stat(path))?.size ?? 0;
  return {
    path,
    transfer: 'move',
    attachment: {
      id: newId(),
      itemId: item.id,
      fileName,
      mimeType: 'text/plain',
      sizeBytes,
      source: 'file',
      addedAt: item.createdAt,
    },
  };
}

export const createItem = (
  services: Services,
  fields: ItemFields,
  categoryId: string | null,
  { filesOf, pastedText }: FirstProof = {},
): Promise<Item> =>
  services.change(async () => {
    const item = newItem(services, fields, categoryId);
    const copies = filesOf ? await copiesOf(services, filesOf, item) : [];
    const commit = (files: IncomingFile[]) => commitWithFiles(services, [putItem(item)], files);
    if (!pastedText) {
      await commit(copies);
    } else if (copies.length >= LIMITS.filesPerItem) {
      throw new Refusal(
        `A deadline holds at most ${LIMITS.filesPerItem} files.`,
        'Leave out the copies or the pasted text.',
      );
    } else {
      await withScratchFolder(services, async (folder) =>
        commit([...copies, await textFile(services, folder, pastedText, item)]),
      );
    }
    return item;
  });

/** Stores what the editor shows. The status isn't on its form, so it stays as it is stored. */
export async function editItem(
  services: Services,
  id: string,
  fields: ItemFields,
  categoryId: string | null,
): Promise<Item> {
  const { item } = await reviseItem(services, id, (stored) => ({
    ...fields,
    categoryId,
    status: stored.status,
    outcome: stored.outcome && OUTCOME_OF[fields.type],
    billingDay: getBillingDayAfterEdit(stored, fields),
  }));
  return item;
}

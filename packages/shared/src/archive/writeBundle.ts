import { extensionOf, safeFileName } from '../fileNames';
import type { Attachment } from '../schemas/attachment';
import type { CategoryFields } from '../schemas/category';
import type { Item } from '../schemas/item';
import { foldCase } from '../text';
import { FILES_FOLDER, FORMAT_VERSIONS } from './format';

/** The text of item.json, and where in the bundle each stored file goes. */
export function layOutBundle(
  { id, categoryId, ...fields }: Item,
  category: CategoryFields | undefined,
  stored: Attachment[],
) {
  const taken = new Set<string>();
  const copies: { from: string; to: string }[] = [];

  // Files keep the owner's names where they can, for a recipient who doesn't have the app.
  const attachments = stored.map(({ id, itemId, localPath: from, ...file }) => {
    let name = safeFileName(file.fileName, extensionOf(from));
    for (let copy = 2; taken.has(foldCase(name)); copy++)
      name = safeFileName(`${copy} ${file.fileName}`, extensionOf(from));
    taken.add(foldCase(name));
    const to = `${FILES_FOLDER}/${name}`;
    copies.push({ from, to });
    return { ...file, localPath: to };
  });

  const manifest = {
    formatVersion: FORMAT_VERSIONS.bundle,
    ...fields,
    category: category ? { name: category.name, color: category.color } : null,
    attachments,
  };
  return { manifest: JSON.stringify(manifest, null, 2), copies };
}

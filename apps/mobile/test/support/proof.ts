import fs from 'node:fs';
import { readAttachments } from '../../src/db/attachments';
import type { PickedFile } from '../../src/device/media';
import { attachFiles, type Source } from '../../src/features/proof/attach';
import { runningApp, save } from './runningApp';

/** A running app with one item, and the means to give it files. */
export async function itemForProof() {
  const { phone, services } = await runningApp();
  const item = await save(services);
  return {
    phone,
    services,
    item,
    /** A copy such as a picker leaves. A number stands for that many bytes. */
    picked(name: string, content: string | number = name, more: Partial<PickedFile> = {}) {
      const path = `${fs.mkdtempSync(`${phone.device.files.temporary}/pick-`)}/${name}`;
      fs.writeFileSync(path, typeof content === 'number' ? Buffer.alloc(content) : content);
      return { path, name, mimeType: null, ...more };
    },
    attach: (files: PickedFile[], source: Source = 'file') =>
      attachFiles(services, item.id, source, files),
    held: () => readAttachments(services.db, item.id),
  };
}

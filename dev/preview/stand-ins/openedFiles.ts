import type { OpenedFiles } from '@betimes/mobile/src/device/files';
import { createMailbox } from '@betimes/mobile/src/device/mailbox';
import { files } from './files';
import { enterForeground } from './foreground';
import { writeFile } from './opfs';

const INBOX = `${files.documents}/Inbox`;

const mailbox = createMailbox<string>();
const received: string[] = [];

export const openedFiles: OpenedFiles = {
  onOpen: mailbox.listen,
  received: async () => [...received],
};

/** Does what iOS does on "Open in Betimes": copies the file to the Inbox, numbering a taken name. */
export async function openWithApp(file: File): Promise<void> {
  await files.makeFolder(INBOX);
  let path = `${INBOX}/${file.name}`;
  for (let copy = 1; await files.stat(path); copy++) {
    path = `${INBOX}/${file.name.replace(/(\.[^.]*)?$/, `-${copy}$1`)}`;
  }
  received.push(path);
  await writeFile(path, file);
  mailbox.post(path);
  enterForeground();
}

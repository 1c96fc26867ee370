import type { OpenedFiles } from '@betimes/mobile/src/device/files';
import { createMailbox } from '@betimes/mobile/src/device/mailbox';
import { files } from './files';
import { enterForeground } from './foreground';
import { writeFile } from './opfs';

const INBOX = `${files.documents}/Inbox`;
const LAUNCH_PATH_KEY = 'betimes.launchPath';

const mailbox = createMailbox<string>();
const received: string[] = [];

const launchPath = sessionStorage.getItem(LAUNCH_PATH_KEY);
if (launchPath) {
  sessionStorage.removeItem(LAUNCH_PATH_KEY);
  received.push(launchPath);
  mailbox.post(launchPath);
}

export const openedFiles: OpenedFiles = {
  onOpen: mailbox.listen,
  received: async () => [...received],
};

/** Copies `file` to the Inbox as iOS does, numbering a duplicate name. Returns the copy's path. */
async function copyToInbox(file: File): Promise<string> {
  await files.makeFolder(INBOX);
  let path = `${INBOX}/${file.name}`;
  for (let copyNumber = 1; await files.stat(path); copyNumber++) {
    path = `${INBOX}/${file.name.replace(/(\.[^.]*)?$/, `-${copyNumber}$1`)}`;
  }
  received.push(path);
  await writeFile(path, file);
  return path;
}

/** Simulates "Open in Betimes" while the app is running. */
export async function openWithApp(file: File): Promise<void> {
  mailbox.post(await copyToInbox(file));
  enterForeground();
}

/** Simulates "Open in Betimes" as a cold start: the next page load launches with `file`. */
export async function setLaunchFile(file: File): Promise<void> {
  sessionStorage.setItem(LAUNCH_PATH_KEY, await copyToInbox(file));
}

import type { Linking } from 'react-native';
import type { OpenedFiles } from '../files';
import { createMailbox } from '../mailbox';
import { isFileUrl, pathFromUrl } from './fileUrl';

export type OpenedFilesLibrary = Pick<typeof Linking, 'getInitialURL' | 'addEventListener'>;

/** Call this at start-up, once: Linking drops unheard files, and repeats the one that launched the app. */
export function createOpenedFiles(linking: OpenedFilesLibrary): OpenedFiles {
  const mailbox = createMailbox<string>();
  const paths: string[] = [];

  function receive(url: string | null | undefined): void {
    if (!url || !isFileUrl(url)) return;
    const path = pathFromUrl(url);
    paths.push(path);
    mailbox.post(path);
  }

  linking.addEventListener('url', ({ url }) => receive(url));
  const launch = linking.getInitialURL().then(receive);

  return {
    onOpen: mailbox.listen,
    async received() {
      await launch;
      return [...paths];
    },
  };
}

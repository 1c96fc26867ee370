import { Button } from '../../components/Button';
import type { Action } from '../../components/Control';
import type { IconName } from '../../components/Icon';
import { attempt } from '../../components/overlays/attempt';
import { ask, confirm, SheetText } from '../../components/overlays/dialogs';
import { promptForText, toPromptResult } from '../../components/overlays/Prompt';
import { showToast } from '../../components/overlays/overlays';
import { isFault } from '../../device/errors';
import type { Services } from '../../store/services';
import { deleteAttachment, renameAttachment } from './changes';
import type { ProofFile } from './proofFiles';
import { shareAttachment } from './share';

const share = (services: Services, { id }: ProofFile) =>
  attempt("Couldn't share this file", () => shareAttachment(services, id));

const promptForFileName = (services: Services, { id, fileName }: ProofFile) =>
  promptForText('Rename file', {
    input: { label: 'File name', selectTextOnFocus: true, returnKeyType: 'done' },
    initial: fileName,
    submitLabel: 'Save',
    check: (newName) =>
      toPromptResult(renameAttachment(services, id, newName), "Couldn't save the name. Try again."),
  });

const remove = (services: Services, { id }: ProofFile, message: string) =>
  attempt("Couldn't delete this file", async () => {
    await deleteAttachment(services, id);
    showToast({ message });
  });

async function confirmAndDelete(services: Services, file: ProofFile) {
  const isSure = await confirm({
    title: 'Delete this file?',
    body: `“${file.fileName}” will be deleted from Betimes. This can't be undone.`,
    confirmLabel: 'Delete',
  });
  if (isSure) await remove(services, file, 'File deleted');
}

const quickLook = (services: Services, file: ProofFile) =>
  attempt("Couldn't open this file", async () => {
    try {
      await services.device.sharing.quickLook(file.path, file.fileName);
    } catch (error) {
      if (!isFault(error, 'unsupported')) throw error;
      const wantsToShare = await ask<true>('No preview for this file', (close) => (
        <>
          <SheetText>Share “{file.fileName}” to open it in another app.</SheetText>
          <Button kind="main" icon="share-outline" label="Share file" onPress={() => close(true)} />
        </>
      ));
      if (wantsToShare) await share(services, file);
    }
  });

/** What the owner can do with a file, for buttons, menus and VoiceOver alike. */
export const fileActions = (services: Services, file: ProofFile) =>
  ({
    quickLook: {
      label: 'Quick Look',
      icon: 'eye-outline',
      onPress: () => quickLook(services, file),
    },
    share: { label: 'Share file', icon: 'share-outline', onPress: () => share(services, file) },
    rename: {
      label: 'Rename',
      icon: 'create-outline',
      onPress: () => promptForFileName(services, file),
    },
    delete: {
      label: 'Delete',
      icon: 'trash-outline',
      onPress: () => confirmAndDelete(services, file),
    },
    /** For a missing file, where nothing is left to lose and so nothing is asked. */
    remove: {
      label: 'Remove',
      icon: 'trash-outline',
      onPress: () => remove(services, file, 'Removed'),
    },
  }) satisfies Record<string, Action & { icon: IconName }>;

import { LIMITS } from '@betimes/shared/limits';
import { Button } from '../../components/Button';
import { attempt } from '../../components/overlays/attempt';
import { ask, choose, SheetText } from '../../components/overlays/dialogs';
import { withProgress } from '../../components/overlays/overlays';
import { readAttachments } from '../../db/attachments';
import { isFault } from '../../device/errors';
import type { PickedFile } from '../../device/media';
import type { Services } from '../../store/services';
import { attachFiles, type Source } from './attach';
import { showAttachResult } from './showAttachResult';

async function scan({ device }: Services): Promise<PickedFile[]> {
  try {
    return await device.pickers.scan();
  } catch (error) {
    if (!isFault(error, 'camera-unavailable')) throw error;
    const wantsSettings = await ask<true>("Can't use the camera", (close) => (
      <>
        <SheetText>
          To scan, turn on Camera for Betimes in Settings. You can still add a photo or a file.
        </SheetText>
        <Button kind="main" label="Open Settings" onPress={() => close(true)} />
        <Button label="Not now" onPress={close} />
      </>
    ));
    if (wantsSettings) await attempt("Couldn't open Settings", () => device.links.openSettings());
    return [];
  }
}

async function pick(services: Services, itemId: string, source: Source): Promise<PickedFile[]> {
  if (source === 'scan') return scan(services);
  if (source === 'file') return services.device.pickers.files();
  const room = LIMITS.filesPerItem - (await readAttachments(services.db, itemId)).length;
  return services.device.pickers.photos(Math.max(room, 1));
}

/** Asks where the proof is, attaches what the owner picks there, and says what came of it. */
export async function offerToAttach(services: Services, itemId: string, title: string) {
  const source = await choose<Source>(title, [
    { value: 'photo', label: 'Photo library', icon: 'images-outline' },
    { value: 'scan', label: 'Scan document', icon: 'scan-outline' },
    { value: 'file', label: 'Files', icon: 'folder-outline' },
  ]);
  if (!source) return;
  await attempt("Couldn't attach that", async () => {
    const picked = await pick(services, itemId, source);
    if (picked.length === 0) return;
    showAttachResult(
      await withProgress('Attaching…', (report) =>
        attachFiles(services, itemId, source, picked, report),
      ),
    );
  });
}

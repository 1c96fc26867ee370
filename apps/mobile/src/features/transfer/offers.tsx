import { LIMITS } from '@betimes/shared/limits';
import { counted } from '@betimes/shared/words';
import { Button } from '../../components/Button';
import { ask, SheetText } from '../../components/overlays/dialogs';
import { showToast, withProgress } from '../../components/overlays/overlays';
import { Row, RowGroup } from '../../components/Rows';
import type { Services } from '../../store/services';
import { backUp, type MissingFile } from './backUp';
import { shareBundle, sortFiles } from './shareBundle';

const MOST_LISTED = 20;

function LeftOutFiles({ files }: { files: { fileName: string; hint: string }[] }) {
  const unlisted = files.length - MOST_LISTED;
  return (
    <RowGroup>
      {files.slice(0, MOST_LISTED).map(({ fileName, hint }, index) => (
        <Row key={index} icon="document-outline" label={fileName} hint={hint} />
      ))}
      {unlisted > 0 && <Row icon="ellipsis-horizontal" label={counted(unlisted, 'more file')} />}
    </RowGroup>
  );
}

async function agreesToLeaveOut(services: Services, itemId: string) {
  const { missing, surplus } = await sortFiles(services, itemId);
  const leftOut = [
    ...missing.map((file) => ({ ...file, hint: 'Not found on this iPhone' })),
    ...surplus.map((file) => ({ ...file, hint: `A bundle holds ${LIMITS.filesPerItem} files` })),
  ];
  if (leftOut.length === 0) return true;
  return ask<true>(`Share without ${counted(leftOut.length, 'file')}?`, (close) => (
    <>
      <LeftOutFiles files={leftOut} />
      <Button kind="main" label="Share the rest" onPress={() => close(true)} />
      <Button label="Cancel" onPress={close} />
    </>
  ));
}

const tellOfMissing = (missing: MissingFile[]) =>
  ask(`Backed up without ${counted(missing.length, 'file')}`, (close) => (
    <>
      <SheetText>
        {missing.length === 1 ? "This file wasn't" : "These files weren't"} found on this iPhone.
        Everything else is in the backup.
      </SheetText>
      <LeftOutFiles files={missing.map((file) => ({ ...file, hint: file.itemTitle }))} />
      <Button label="Done" onPress={close} />
    </>
  ));

export async function presentBundle(services: Services, itemId: string): Promise<void> {
  if (!(await agreesToLeaveOut(services, itemId))) return;
  const answer = await shareBundle(services, itemId, (work) =>
    withProgress('Making the bundle', work),
  );
  if (answer === 'shared') showToast({ message: 'Bundle shared' });
}

export async function presentBackup(services: Services): Promise<void> {
  const { answer, missing } = await backUp(services, (work) => withProgress('Backing up', work));
  if (answer === 'dismissed') return;
  if (missing.length > 0) await tellOfMissing(missing);
  else showToast({ message: 'Everything is backed up' });
}

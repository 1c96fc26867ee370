import { LIMITS, MEGABYTE } from '@betimes/shared/limits';
import { counted } from '@betimes/shared/words';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/Icon';
import { ask, SheetText } from '../../components/overlays/dialogs';
import { showToast } from '../../components/overlays/overlays';
import { Row, RowGroup } from '../../components/Rows';
import type { AttachResult, LeftOut } from './attach';

const REASONS: Record<LeftOut['reason'], string> = {
  'item-full': `A deadline holds at most ${LIMITS.filesPerItem} files.`,
  'too-large': `It is too large. A file can be at most ${LIMITS.fileBytes / MEGABYTE} MB.`,
  folder: 'It is a folder. Compress it in Files first.',
  empty: "It is empty, or hasn't downloaded from iCloud.",
  failed: "It couldn't be saved. Check that your iPhone has free space, then try again.",
};

/** A toast, or a sheet when there are more names to give than a toast can hold. */
export function showAttachResult({ added, leftOut }: AttachResult): void {
  const [first] = leftOut;
  if (!first) return showToast({ message: `Attached ${counted(added, 'file')}` });

  const others = added > 0 ? `Attached ${counted(added, 'other file')}.` : '';
  if (leftOut.length === 1) {
    return showToast({
      message: `Couldn't attach “${first.name}”`,
      detail: `${REASONS[first.reason]} ${others}`.trim(),
      isError: true,
    });
  }
  void ask(`Couldn't attach ${counted(leftOut.length, 'file')}`, (close) => (
    <>
      {!!others && <SheetText>{others}</SheetText>}
      <RowGroup>
        {leftOut.map(({ name, reason }, index) => (
          <Row
            key={index}
            icon={<IconDisc name="alert" tone="alarm" />}
            label={name}
            hint={REASONS[reason]}
          />
        ))}
      </RowGroup>
      <Button label="Done" onPress={close} />
    </>
  ));
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useProofFiles } from '../../src/features/proof/proofFiles';
import { Viewer } from '../../src/features/proof/viewer/Viewer';
import type { ScreenProps } from '../../src/store/routes';

export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>) {
  const { itemId, attachmentId } = route.params;
  const files = useProofFiles(itemId);
  const file = files?.find(({ id }) => id === attachmentId);
  const isFocused = useIsFocused();

  const isDeleted = !!files && !file;
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);
  if (!files || !file) return null;

  return (
    <Viewer
      file={file}
      files={files}
      onShow={({ id }) => navigation.setParams({ attachmentId: id })}
      onClose={navigation.goBack}
    />
  );
}

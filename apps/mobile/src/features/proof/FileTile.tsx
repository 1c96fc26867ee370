import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Control } from '../../components/Control';
import { Icon } from '../../components/Icon';
import { showMenu } from '../../components/overlays/dialogs';
import { Text } from '../../components/Text';
import { useRouter } from '../../store/routes';
import { useServices } from '../../store/services';
import { fileActions } from './fileActions';
import type { ProofFile } from './proofFiles';
import { useTileStyles } from './tileStyles';

function Thumbnail({ file: { kind, imageUri, fileName } }: { file: ProofFile }) {
  const styles = useTileStyles();
  const [isBroken, setIsBroken] = useState(false);
  if (imageUri && !isBroken) {
    // iOS decodes an Image at the size of its layout, so no thumbnail file is kept.
    return (
      <Image
        source={{ uri: imageUri }}
        onError={() => setIsBroken(true)}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <>
      <Icon
        name={kind === 'pdf' ? 'document-text-outline' : 'document-outline'}
        size={28}
        ink="calm"
      />
      <Text variant="caption" numberOfLines={2} ellipsizeMode="middle" style={styles.words}>
        {fileName}
      </Text>
    </>
  );
}

export function FileTile({ file }: { file: ProofFile }) {
  const styles = useTileStyles();
  const router = useRouter();
  const actions = fileActions(useServices(), file);
  const menu = [actions.share, actions.rename, { ...actions.delete, danger: true }];
  const openMenu = () => showMenu(file.fileName, menu);
  const view = () => router.navigate('Viewer', { itemId: file.itemId, attachmentId: file.id });
  // Quick Look can't carry the app's own actions, so a file that opens there has a menu button.
  const opensInQuickLook = file.kind === 'other';

  return (
    <>
      <Control
        label={file.fileName}
        onPress={opensInQuickLook ? actions.quickLook.onPress : view}
        onLongPress={openMenu}
        actions={menu}
        style={styles.tile}
      >
        <Thumbnail file={file} />
      </Control>
      {opensInQuickLook && (
        <View style={styles.corner}>
          <IconButton
            icon="ellipsis-horizontal"
            ink="muted"
            label={`Options for ${file.fileName}`}
            onPress={openMenu}
          />
        </View>
      )}
    </>
  );
}

import { View } from 'react-native';
import { Control } from '../../components/Control';
import { Text } from '../../components/Text';
import { useServices } from '../../store/services';
import { fileActions } from './fileActions';
import type { ProofFile } from './proofFiles';
import { useTileStyles } from './tileStyles';

export function MissingTile({ file }: { file: ProofFile }) {
  const styles = useTileStyles();
  const { label, onPress } = fileActions(useServices(), file).remove;
  return (
    <View style={[styles.tile, styles.missing]}>
      <Text variant="caption" style={styles.words}>
        File not found
      </Text>
      <Text variant="caption" ink="muted" numberOfLines={1} style={styles.words}>
        {file.fileName}
      </Text>
      <Control label={`${label} ${file.fileName}`} onPress={onPress} style={styles.remove}>
        <Text variant="smallStrong" ink="alarm" style={styles.words}>
          {label}
        </Text>
      </Control>
    </View>
  );
}

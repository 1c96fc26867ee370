import { LIMITS } from '@betimes/shared/limits';
import type { Item } from '@betimes/shared/schemas/item';
import { View } from 'react-native';
import { Control } from '../../components/Control';
import { Icon } from '../../components/Icon';
import { Footnote, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../store/services';
import { FileTile } from './FileTile';
import { MissingTile } from './MissingTile';
import { offerToAttach } from './offerToAttach';
import { useProofFiles } from './proofFiles';
import { useTileStyles } from './tileStyles';

const ADD = 'Add attachment';

/** With no files beside it, it takes the whole row and says what belongs here. */
function AddTile({ itemId, isAlone }: { itemId: string; isAlone: boolean }) {
  const services = useServices();
  const styles = useTileStyles();
  return (
    <View style={[styles.cell, isAlone && styles.wholeRow]}>
      <Control
        label={ADD}
        onPress={() => offerToAttach(services, itemId, ADD)}
        style={[styles.tile, styles.add]}
      >
        <Icon name="add" size={26} ink="calm" />
        <Text variant="smallStrong" ink="calm" style={styles.words}>
          {isAlone ? ADD : 'Add'}
        </Text>
        {isAlone && (
          <Text variant="caption" ink="muted" style={styles.words}>
            A receipt, a screenshot or a PDF
          </Text>
        )}
      </Control>
    </View>
  );
}

export function ProofSection({ item }: { item: Item }) {
  const styles = useTileStyles();
  const files = useProofFiles(item.id);
  if (!files) return null;

  const isFull = files.length >= LIMITS.filesPerItem;
  return (
    <Section title={`Proof · ${files.length} of ${LIMITS.filesPerItem}`}>
      <View style={styles.grid}>
        {files.map((file) => (
          <View key={file.id} style={styles.cell}>
            {file.kind === 'missing' ? <MissingTile file={file} /> : <FileTile file={file} />}
          </View>
        ))}
        {!isFull && <AddTile itemId={item.id} isAlone={files.length === 0} />}
      </View>
      {isFull && <Footnote>This deadline is full. Delete a file to add another.</Footnote>}
    </Section>
  );
}

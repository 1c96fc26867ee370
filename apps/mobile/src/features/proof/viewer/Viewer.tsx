import { counted, dotted } from '@betimes/shared/words';
import { space } from '@betimes/theme';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Screen, ScreenFooter, TopBar } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat, useServices } from '../../../store/services';
import { makeStyles } from '../../../theme/theme';
import { fileActions } from '../fileActions';
import type { ProofFile } from '../proofFiles';
import { FileView } from './FileView';

interface Props {
  file: ProofFile;
  /** All of the item's files, this one among them. */
  files: ProofFile[];
  onShow(file: ProofFile): void;
  onClose(): void;
}

export function Viewer({ file, files, onShow, onClose }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const actions = fileActions(useServices(), file);
  const [pageCounts, setPageCounts] = useState<Record<string, number>>({});
  const pages = pageCounts[file.id];
  const index = files.indexOf(file);
  const hasOthers = files.length > 1;
  const step = (by: number) => onShow(files.at((index + by) % files.length) ?? file);

  return (
    <Screen>
      <TopBar title={file.fileName} left={<Button kind="link" label="Close" onPress={onClose} />} />
      <View style={styles.stage}>
        <FileView
          key={file.id}
          file={file}
          onPageCount={(count) => setPageCounts({ ...pageCounts, [file.id]: count })}
        />
      </View>
      <ScreenFooter>
        <View style={styles.row}>
          {hasOthers && (
            <IconButton icon="chevron-back" label="Previous file" onPress={() => step(-1)} />
          )}
          <Text variant="small" ink="muted" style={styles.facts}>
            {dotted(
              hasOthers && `File ${index + 1} of ${files.length}`,
              pages !== undefined && counted(pages, 'page'),
              format.bytes(file.sizeBytes),
            )}
          </Text>
          {hasOthers && (
            <IconButton icon="chevron-forward" label="Next file" onPress={() => step(1)} />
          )}
        </View>
        <View style={styles.row}>
          <IconButton {...actions.rename} />
          <Button stretch kind="main" disabled={file.kind === 'missing'} {...actions.share} />
          <IconButton ink="alarm" {...actions.delete} />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.quiet.wash },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  facts: { flex: 1, textAlign: 'center' },
}));

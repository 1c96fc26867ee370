import { ITEM_TYPES, TYPE_NAMES } from '@betimes/shared/item/kinds';
import { radius, space } from '@betimes/theme';
import { View } from 'react-native';
import { FilledMark } from '../../components/FieldNotes';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Control } from '../../components/Control';
import { makeStyles } from '../../theme/theme';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { withType } from './draft';
import type { Form } from './form';

export function TypeTiles({ form }: { form: Form }) {
  const styles = useStyles();
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Type" style={styles.tiles}>
      {ITEM_TYPES.map((type) => {
        const selected = type === form.draft.type;
        const ink = selected ? 'calm' : 'text';
        return (
          <Control
            key={type}
            label={TYPE_NAMES[type]}
            accessibilityRole="radio"
            aria-checked={selected}
            onPress={() => form.update((draft) => withType(draft, type))}
            style={[styles.tile, selected && styles.selected]}
          >
            <Icon name={KIND_LOOKS[type].icon} size={22} ink={ink} />
            <Text variant={selected ? 'smallStrong' : 'smallLabel'} ink={ink}>
              {TYPE_NAMES[type]}
            </Text>
            {selected && form.isFilled('type') && (
              <View style={styles.mark}>
                <FilledMark />
              </View>
            )}
          </Control>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, isTextLarge }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    flexGrow: 1,
    // Four across, or two by two once the text is too large for that.
    flexBasis: isTextLarge ? '40%' : '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.calm.fill, backgroundColor: colors.calm.wash },
  mark: { position: 'absolute', top: 6, right: space.s },
}));

import { radius, space } from '@betimes/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { Dot } from './Icon';
import { Text } from './Text';
import { Control } from './Control';

interface Props {
  text: string;
  /** What VoiceOver reads, where the text alone wouldn't do. */
  label?: string;
  /** One of a set, any of a set, or an action. */
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  dotColor?: string;
  /** Keeps its natural width, for a row that scrolls. */
  loose?: boolean;
  onPress(): unknown;
}

export function Chip({
  text,
  label = text,
  role = 'radio',
  selected = false,
  dotColor,
  loose,
  onPress,
}: Props) {
  const styles = useStyles();
  return (
    <Control
      label={label}
      accessibilityRole={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, loose ? styles.loose : styles.filling, selected && styles.selected]}
    >
      {dotColor !== undefined && <Dot color={dotColor} />}
      <Text
        variant={selected ? 'smallStrong' : 'smallLabel'}
        ink={selected ? 'calm' : 'text'}
        numberOfLines={1}
      >
        {text}
      </Text>
    </Control>
  );
}

/** Chips that fill their lines and wrap. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  // With this gap, seven chips of 44 pt fit the narrowest iPhone.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, rowGap: space.s },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  filling: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 6 },
  loose: { paddingHorizontal: 14 },
  selected: { borderColor: colors.calm.fill, backgroundColor: colors.calm.wash },
}));

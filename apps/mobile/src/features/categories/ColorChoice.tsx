import { CATEGORY_COLORS, radius, space } from '@betimes/theme';
import { View } from 'react-native';
import { Dot } from '../../components/Icon';
import { Control } from '../../components/Control';
import { makeStyles } from '../../theme/theme';

export function ColorChoice({ color, onChange }: { color: string; onChange(color: string): void }) {
  const styles = useStyles();
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Color" style={styles.grid}>
      {CATEGORY_COLORS.map(({ name, value }) => (
        <Control
          key={name}
          label={name}
          accessibilityRole="radio"
          aria-checked={value === color}
          onPress={() => onChange(value)}
          style={styles.cell}
        >
          <View style={[styles.ring, value === color && styles.chosen]}>
            <Dot color={value} size={32} />
          </View>
        </Control>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cell: { width: '20%', alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.ground },
  chosen: { borderColor: colors.text },
}));

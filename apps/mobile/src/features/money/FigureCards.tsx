import { radius, space } from '@betimes/theme';
import { View } from 'react-native';
import { LeadCard } from '../../components/Cards';
import { Control } from '../../components/Control';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/theme';
import { Amount } from './Amount';

interface Props {
  name: string;
  amount: string;
}

/** The figure that leads a screen. */
export function LeadFigure({
  name,
  amount,
  note,
  onPress,
}: Props & { note: string; onPress?: () => void }) {
  const styles = useStyles();
  return (
    <LeadCard
      tone="calm"
      {...(onPress && { action: { label: `${name}, ${amount}, ${note}`, onPress } })}
    >
      <View style={styles.line}>
        <Text variant="overline" ink="calm" accessibilityRole={onPress ? undefined : 'header'}>
          {name}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} ink="calm" />}
      </View>
      <View>
        <Amount text={amount} size="figure" />
        <Text>{note}</Text>
      </View>
    </LeadCard>
  );
}

/** Shares a line with one other, unless large text or a long sum needs all of it. */
export function FigureTile({ name, amount, onPress }: Props & { onPress(): void }) {
  const styles = useStyles();
  return (
    <Control label={`${name}, ${amount}`} onPress={onPress} style={styles.tile}>
      <Text variant="small" ink="muted">
        {name}
      </Text>
      <View style={styles.line}>
        <Amount text={amount} size="heading" />
        <Icon name="chevron-forward" size={16} ink="muted" />
      </View>
    </Control>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));

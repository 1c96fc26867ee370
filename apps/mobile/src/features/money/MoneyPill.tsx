import { fromCents } from '@betimes/shared/money';
import { listed } from '@betimes/shared/words';
import { radius, space } from '@betimes/theme';
import { View } from 'react-native';
import { Control } from '../../components/Control';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { readSavings } from '../../db/savings';
import { useRouter } from '../../store/routes';
import { useFormat, useLive } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { makeStyles } from '../../theme/theme';
import { savedByCurrency } from './currencies';
import { useCents } from './useCents';

export function MoneyPill() {
  const styles = useStyles();
  const router = useRouter();
  const format = useFormat();
  const money = useCents();
  const region = useLive((state) => state.region);
  const savings = useQuery(readSavings);
  if (!savings) return null;

  // Rounded down, so that it never claims more than was saved.
  const sums = savedByCurrency(savings, region.currency).map(({ cents, currency }) => {
    const whole = Math.floor(fromCents(cents));
    return whole > 0 ? format.wholeMoney(whole, currency) : money(cents, currency);
  });
  const [first, another] = sums;

  return (
    <Control
      label={first ? `Money, ${listed(sums)} saved` : 'Money'}
      onPress={() => router.navigate('Money')}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="wallet-outline" size={16} ink="calm" />
        <Text variant="smallStrong" ink="calm" style={styles.text}>
          {first ? `${first}${another ? '+' : ''} saved` : 'Money'}
        </Text>
        <Icon name="chevron-forward" size={14} ink="calm" />
      </View>
    </Control>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.m,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.calm.wash,
  },
  text: { flexShrink: 1 },
}));

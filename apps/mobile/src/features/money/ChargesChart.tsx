import { radius, space } from '@betimes/theme';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Control } from '../../components/Control';
import { Dot, Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { MonthTotal } from '../../db/money';
import { useFormat } from '../../store/services';
import { makeStyles, useTheme } from '../../theme/theme';
import { useCents } from './useCents';

const HEIGHT = 110;
const CORNER = 6;
/** A small charge still stands taller than a month with none. */
const LEAST_HEIGHT = { charged: 8, empty: 3 };
/** The part of its column that a bar fills. */
const BAR_SHARE = 0.6;

interface Props {
  months: MonthTotal[];
  currency: string;
  onPress(): void;
}

/** One bar a month. A bar is too narrow for a thumb, so the whole chart is one button. */
export function ChargesChart({ months, currency, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormat();
  const money = useCents();

  const most = Math.max(...months.map(({ cents }) => cents));
  const [highest, tied] = months.filter(({ cents }) => cents === most);
  const peak = tied ? undefined : highest;
  const spoken = months.map(
    ({ month, cents }) => `${format.month(month)}, ${money(cents, currency)}`,
  );
  const across = (columns: number) => `${(100 * columns) / months.length}%`;

  function drawBar({ month, cents }: MonthTotal, column: number) {
    const height = Math.max((HEIGHT * cents) / most, LEAST_HEIGHT[cents > 0 ? 'charged' : 'empty']);
    const tone = month === peak?.month ? 'soon' : 'calm';
    return (
      <Rect
        key={month}
        x={across(column + (1 - BAR_SHARE) / 2)}
        y={HEIGHT - height}
        width={across(BAR_SHARE)}
        height={height}
        rx={Math.min(CORNER, height / 2)}
        fill={colors[cents > 0 ? tone : 'quiet'].fill}
      />
    );
  }

  return (
    <Control label={`Charges by month. ${spoken.join('. ')}`} onPress={onPress} style={styles.card}>
      <Svg width="100%" height={HEIGHT}>
        {months.map(drawBar)}
      </Svg>
      <View style={styles.initials}>
        {months.map(({ month }) => (
          <Text key={month} variant="caption" ink="muted" style={styles.initial}>
            {format.monthInitial(month)}
          </Text>
        ))}
      </View>
      <View style={styles.legend}>
        {peak && <Dot color={colors.soon.fill} />}
        <Text variant="small" style={styles.legendText}>
          {peak
            ? `Most in ${format.month(peak.month)}: ${money(most, currency)}`
            : `Up to ${money(most, currency)} a month`}
        </Text>
        <Icon name="chevron-forward" size={16} ink="muted" />
      </View>
    </Control>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: 6,
    paddingHorizontal: 14,
    paddingTop: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  initials: { flexDirection: 'row', paddingBottom: space.xs },
  initial: { flex: 1, textAlign: 'center' },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  legendText: { flex: 1 },
}));

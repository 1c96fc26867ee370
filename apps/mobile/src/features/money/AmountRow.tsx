import type { ItemSelection } from '@betimes/shared/spending/selection';
import { View } from 'react-native';
import { Control } from '../../components/Control';
import { Icon, IconDisc, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Share } from '../../db/money';
import { useRouter } from '../../store/routes';
import { useFormat, useToday } from '../../store/services';
import { makeStyles, useTheme } from '../../theme/theme';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { useCents } from './useCents';
import { shareNote } from './words';

export const amountRowHeight = (textScale: number) => Math.round(18 + 42 * textScale);

/** Half the characters that fit on a line at the default text size. The title needs the rest. */
const MAX_INLINE_AMOUNT_LENGTH = 13;

interface Props {
  icon: IconName;
  title: string;
  note?: string;
  amount: string;
  onPress(): void;
}

/** A row of fixed height whose amount is never cut short: a long one takes the note's line. */
export function AmountRow({ icon, title, note, amount, onPress }: Props) {
  const styles = useStyles();
  const { isTextLarge } = useTheme();
  const isAmountInline =
    amount === '' || (!isTextLarge && amount.length <= MAX_INLINE_AMOUNT_LENGTH);
  return (
    <Control
      label={[title, amount, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconDisc name={icon} />
      <View style={styles.wide}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.wide}>
            {title}
          </Text>
          {isAmountInline && <Text variant="strong">{amount}</Text>}
        </View>
        {!isAmountInline && <Text variant="smallStrong">{amount}</Text>}
        {isAmountInline && !!note && (
          <Text variant="small" ink="muted" numberOfLines={1}>
            {note}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={16} ink="muted" />
    </Control>
  );
}

/** An item with what it adds to a figure. It opens the item. */
export function ShareRow({ share, selection }: { share: Share; selection: ItemSelection }) {
  const router = useRouter();
  const money = useCents();
  return (
    <AmountRow
      icon={KIND_LOOKS[share.type].icon}
      title={share.title}
      note={shareNote(share, selection, useToday(), useFormat())}
      amount={share.amount === null ? '' : money(share.cents, share.currency)}
      onPress={() => router.navigate('Detail', { itemId: share.id })}
    />
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, height: amountRowHeight(textScale) },
  line: { flexDirection: 'row', gap: 10 },
  wide: { flex: 1 },
}));

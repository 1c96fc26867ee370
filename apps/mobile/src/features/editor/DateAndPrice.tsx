import { counted } from '@betimes/shared/words';
import { space } from '@betimes/theme';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Input, usePillStyles } from '../../components/Input';
import { pickDateOrTime } from '../../components/overlays/pickDateOrTime';
import { Footnote, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Control } from '../../components/Control';
import { useFormat, useLive, useToday } from '../../store/services';
import { makeStyles } from '../../theme/theme';
import { KIND_LOOKS } from '../deadlines/kindLooks';
import { askCurrency } from './askCurrency';
import { chargeOf, withDeadline } from './draft';
import { notesOn, type Form } from './form';

export function DateAndPrice({ form }: { form: Form }) {
  const { draft, errors, set, update } = form;
  const styles = useStyles();
  const pill = usePillStyles();
  const today = useToday();
  const format = useFormat();
  const region = useLive((state) => state.region);
  const look = KIND_LOOKS[draft.type];
  const date = draft.deadlineDate ? format.day(draft.deadlineDate, today) : 'Pick a date';
  const charge = chargeOf(draft);

  async function pickDeadline() {
    const picked = await pickDateOrTime('date', 'Deadline date', draft.deadlineDate ?? today);
    if (picked) update((latest) => withDeadline(latest, picked));
  }
  async function pickCurrency() {
    const currency = await askCurrency(draft.currency, region.currency);
    if (currency) set({ currency });
  }

  return (
    <>
      <View style={styles.pair}>
        <Section title={look.deadline} style={styles.half} {...notesOn(form, 'deadlineDate')}>
          <Control
            label={`Deadline date, ${date}`}
            onPress={pickDeadline}
            style={[pill.frame, !!errors.deadlineDate && pill.invalid]}
          >
            <Icon name="calendar-outline" size={18} />
            <Text ink={draft.deadlineDate ? 'text' : 'muted'} style={styles.date}>
              {date}
            </Text>
          </Control>
        </Section>
        <Section title={look.amount} style={styles.half} {...notesOn(form, 'amount')}>
          <Input
            label="Amount"
            accessibilityHint={look.amount}
            placeholder="Optional"
            keyboardType="decimal-pad"
            value={draft.amount}
            onChangeText={(amount) => set({ amount })}
            invalid={!!errors.amount}
            trailing={
              <Control
                label={`Currency, ${draft.currency}`}
                onPress={pickCurrency}
                style={styles.currency}
              >
                <Text variant="smallLabel" ink="muted">
                  {draft.currency}
                </Text>
                <Icon name="chevron-down" size={14} ink="muted" />
              </Control>
            }
          />
        </Section>
      </View>
      {!!charge && draft.noticeDays > 0 && (
        <Footnote>
          Charged {counted(draft.noticeDays, 'day')} later, on {format.day(charge, today)}
        </Footnote>
      )}
    </>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, rowGap: space.m },
  half: { flexGrow: 1, flexBasis: 160 * textScale },
  date: { flex: 1, marginRight: -space.m },
  currency: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingRight: 10 },
}));

import { LIMITS } from '@betimes/shared/limits';
import type { Period } from '@betimes/shared/period';
import { counted } from '@betimes/shared/words';
import { askWholeNumber } from '../../components/overlays/askNumber';
import { Row, RowGroup, SwitchRow } from '../../components/Rows';
import { Section } from '../../components/Section';
import { useToday } from '../../store/services';
import { askOtherPeriod, PeriodChips } from '../deadlines/PeriodChips';
import {
  isBilledByApple,
  renewalPeriodOf,
  withAppleBilling,
  withNotice,
  withPeriod,
} from './draft';
import { notesOn, type Form } from './form';

export function PeriodField({ form }: { form: Form }) {
  const { draft, update } = form;
  const today = useToday();
  const isTrial = draft.type === 'trial';
  const apply = (period: Period | null) => update((latest) => withPeriod(latest, period, today));

  async function askOther() {
    const period = await askOtherPeriod(draft.period);
    if (period) apply(period);
  }

  return (
    <Section
      title={isTrial ? 'After the trial, billed' : 'Renewal period'}
      {...notesOn(form, 'period')}
    >
      <PeriodChips
        offered={isTrial ? ['monthly', 'yearly'] : ['none', 'monthly', 'yearly']}
        period={isTrial ? draft.period : renewalPeriodOf(draft)}
        // A trial's period can be unknown, so a second tap takes it back.
        onChoose={(period) => apply(isTrial && period === draft.period ? null : period)}
        onOther={askOther}
      />
    </Section>
  );
}

export function BillingRows({ form }: { form: Form }) {
  const { draft, update } = form;

  async function askNotice() {
    const days = await askWholeNumber(
      'Days of notice before the charge',
      'Days of notice',
      0,
      LIMITS.noticeDays,
      String(draft.noticeDays),
    );
    if (days !== undefined) update((latest) => withNotice(latest, days));
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="phone-portrait-outline"
        label="Billed through the App Store"
        isOn={isBilledByApple(draft)}
        onChange={(isOn) => update((latest) => withAppleBilling(latest, isOn))}
      />
      <Row
        icon="time-outline"
        label="Notice period"
        value={draft.noticeDays ? counted(draft.noticeDays, 'day') : 'None'}
        onPress={askNotice}
        {...notesOn(form, 'noticeDays')}
      />
    </RowGroup>
  );
}

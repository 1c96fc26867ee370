import { chargeDate, kept } from '@betimes/shared/item/renewal';
import type { Period } from '@betimes/shared/period';
import type { Item } from '@betimes/shared/schemas/item';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ask, SheetText } from '../../components/overlays/dialogs';
import { Row, RowGroup } from '../../components/Rows';
import { Section } from '../../components/Section';
import { useFormat, useToday } from '../../store/services';
import { askOtherPeriod, PeriodChips } from '../deadlines/PeriodChips';

interface Answer {
  period: Period | null;
  wantsOther: boolean;
}

function KeepSheet({
  trial,
  first,
  onDone,
}: {
  trial: Item;
  first: Period | null;
  onDone(answer: Answer): void;
}) {
  const today = useToday();
  const format = useFormat();
  const [period, setPeriod] = useState(first);
  const charge = format.date(chargeDate(trial), today);
  return (
    <>
      <SheetText>It becomes a renewal, and you'll be reminded before each later charge.</SheetText>
      <Section title="How often is it billed?">
        <PeriodChips
          offered={['monthly', 'yearly']}
          period={period}
          onChoose={setPeriod}
          onOther={() => onDone({ period, wantsOther: true })}
        />
      </Section>
      <RowGroup>
        <Row
          icon="card-outline"
          label="First charge"
          value={
            trial.amount === null
              ? charge
              : `${format.money(trial.amount, trial.currency)} on ${charge}`
          }
        />
        <Row
          icon="calendar-outline"
          label="Next deadline"
          value={period ? format.day(kept(trial, period).deadlineDate, today) : 'Choose a period'}
        />
      </RowGroup>
      <Button
        kind="main"
        label="Confirm"
        disabled={!period}
        onPress={() => onDone({ period, wantsOther: false })}
      />
    </>
  );
}

/** States what keeping a trial means. Resolves its period if the owner confirms. */
export async function askToKeep(
  trial: Item,
  first: Period | null = trial.planPeriod === 'none' ? null : trial.planPeriod,
): Promise<Period | null> {
  const answer = await ask<Answer>('Keep this subscription?', (close) => (
    <KeepSheet trial={trial} first={first} onDone={close} />
  ));
  if (!answer?.wantsOther) return answer?.period ?? null;
  return askToKeep(trial, (await askOtherPeriod(answer.period)) ?? answer.period);
}

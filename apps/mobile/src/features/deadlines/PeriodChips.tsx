import { LIMITS } from '@betimes/shared/limits';
import { periodLength, periodOf, UNITS, type Period } from '@betimes/shared/period';
import { periodName } from '@betimes/shared/words';
import { Chip, ChipGroup } from '../../components/Chip';
import { askLength } from '../../components/overlays/askNumber';

export async function askOtherPeriod(current: Period | null): Promise<Period | undefined> {
  const initial = (current && periodLength(current)) ?? { unit: 'months' };
  const length = await askLength('Charged every', {
    units: UNITS,
    most: LIMITS.periodCount,
    initial,
  });
  return length && periodOf(length);
}

interface Props {
  offered: Period[];
  period: Period | null;
  onChoose(period: Period): void;
  onOther(): unknown;
}

export function PeriodChips({ offered, period, onChoose, onOther }: Props) {
  const shown = period && !offered.includes(period) ? [...offered, period] : offered;
  return (
    <ChipGroup>
      {shown.map((each) => (
        <Chip
          key={each}
          text={periodName(each)}
          selected={each === period}
          onPress={() => onChoose(each)}
        />
      ))}
      <Chip role="button" text="Other" onPress={onOther} />
    </ChipGroup>
  );
}

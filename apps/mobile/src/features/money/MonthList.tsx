import { useCallback } from 'react';
import { RowGroup } from '../../components/Rows';
import { ScreenBody } from '../../components/Screen';
import { readMonthTotals } from '../../db/money';
import type { Database } from '../../device/database';
import { useRouter } from '../../store/routes';
import { useFormat, useToday } from '../../store/services';
import { useQuery } from '../../store/useQuery';
import { AmountRow } from './AmountRow';
import { sumOfCents } from './currencies';
import { LeadFigure } from './FigureCards';
import { useCents } from './useCents';
import { FIGURE_WORDS } from './words';

/** The chart as rows, each of which opens its month's charges. */
export function MonthList({ currency }: { currency: string }) {
  const router = useRouter();
  const today = useToday();
  const format = useFormat();
  const money = useCents();
  const months = useQuery(
    useCallback((db: Database) => readMonthTotals(db, currency, today), [currency, today]),
  );
  if (!months) return null;

  return (
    <ScreenBody>
      <LeadFigure
        name={FIGURE_WORDS.months.name}
        amount={money(sumOfCents(months), currency)}
        note={FIGURE_WORDS.months.meaning}
      />
      <RowGroup>
        {months.map(({ month, cents }) => (
          <AmountRow
            key={month}
            icon="calendar-outline"
            title={format.month(month)}
            amount={money(cents, currency)}
            onPress={() => router.push('MoneyItems', { show: 'charges', month, currency })}
          />
        ))}
      </RowGroup>
    </ScreenBody>
  );
}

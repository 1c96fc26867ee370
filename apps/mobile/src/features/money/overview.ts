import type { IsoDate } from '@betimes/shared/calendar';
import { readBilledCurrencies, readMonthTotals, readShares, readTotal } from '../../db/money';
import { readSavings } from '../../db/savings';
import type { Database } from '../../device/database';
import { homeFirst, savedByCurrency } from './currencies';

const LARGEST_SHOWN = 3;

export type Overview = Awaited<ReturnType<typeof readOverview>>;

/** The figures of one currency: the `chosen` one, for as long as it has any. */
export async function readOverview(db: Database, today: IsoDate, home: string, chosen?: string) {
  const [savings, billed, unpriced] = await Promise.all([
    readSavings(db).then((rows) => savedByCurrency(rows, home)),
    readBilledCurrencies(db),
    readTotal(db, { show: 'unpriced' }, today),
  ]);
  const currencies = homeFirst([...savings.map(({ currency }) => currency), ...billed], home);
  const currency =
    currencies.find((code) => code === chosen) ?? savings[0]?.currency ?? currencies[0] ?? home;
  const saved = savings.find((saving) => saving.currency === currency) ?? { cents: 0, kinds: [] };

  const [atStake, monthly, yearly, months, largest] = await Promise.all([
    readTotal(db, { show: 'atStake', currency }, today),
    readTotal(db, { show: 'monthly', currency }, today),
    readTotal(db, { show: 'yearly', currency }, today),
    readMonthTotals(db, currency, today),
    readShares(db, { show: 'yearly', currency }, today, 0, LARGEST_SHOWN),
  ]);
  return { currencies, currency, saved, atStake, monthly, yearly, months, largest, unpriced };
}

import { addDays, addMonths } from '@betimes/shared/calendar';
import { createFormat } from '@betimes/shared/format';
import { endsInCharge, ITEM_TYPES, OUTCOME_OF } from '@betimes/shared/item/kinds';
import { chargeAfter, repeats } from '@betimes/shared/item/renewal';
import { toCents } from '@betimes/shared/money';
import { periodLength, periodOf, UNITS } from '@betimes/shared/period';
import fc from 'fast-check';
import { readMonthTotals, readShares, readTotal } from '../../src/db/money';
import { readSavings } from '../../src/db/savings';
import { addItems } from '../../src/features/deadlines/addItems';
import { archive, markDone, reactivate, settle } from '../../src/features/deadlines/changes';
import { readOverview } from '../../src/features/money/overview';
import { savingsSummary, shareNote } from '../../src/features/money/words';
import { fieldsWith, runningApp, save } from '../support/runningApp';
import { US } from '../support/testPhone';

const TODAY = '2027-06-01';
const MONTHLY = { type: 'renewal', renewalPeriod: 'monthly' } as const;

const add = (services, items) =>
  addItems(
    services,
    items.map((fields) => ({ fields: fieldsWith(fields), category: null })),
  );

async function appWith(items, today = TODAY) {
  const { services } = await runningApp();
  await add(services, items);
  return {
    services,
    overview: (chosen?: string) => readOverview(services.db, today, 'USD', chosen),
    async rows(figure) {
      const selection = { currency: 'USD', ...figure };
      const shares = await readShares(services.db, selection, today, 0, 50);
      return shares.map((share) => [
        share.title,
        share.cents,
        shareNote(share, selection, today, createFormat(US)),
      ]);
    },
  };
}

test('a cancelled price is saved once, stays saved in the archive, and goes when made active', async () => {
  const { services, overview } = await appWith([]);
  const saved = async () => (await overview()).saved.cents;
  const gym = await save(services, { ...MONTHLY, amount: 45.1 });
  await markDone(services, (await save(services, { amount: 9 })).id);
  expect(await saved()).toBe(0);
  await settle(services, gym.id);
  expect(await saved()).toBe(4510);
  await archive(services, gym.id);
  expect(await saved()).toBe(4510);
  await reactivate(services, gym.id);
  expect(await saved()).toBe(0);
});

test('returns and claims are saved too, to the exact cent', async () => {
  const { overview } = await appWith(
    [
      ['warranty', 0.1],
      ['return', 0.2],
      ['trial', 1.15],
      ['trial', 999_999_999.99],
    ].map(([type, amount]) => ({ type, amount, status: 'done', outcome: OUTCOME_OF[type] })),
  );
  const { saved } = await overview();
  expect(saved.cents).toBe(100_000_000_144);
  expect(savingsSummary(saved.kinds)).toBe('2 trials cancelled · 1 return · 1 claim');
});

test('at stake is what can still be avoided or got back within 30 days', async () => {
  const { rows } = await appWith([
    { title: 'Today', deadlineDate: TODAY, amount: 1 },
    { title: 'Last day', type: 'return', deadlineDate: '2027-07-01', amount: 2 },
    { title: 'Never renewed', ...MONTHLY, deadlineDate: '2027-01-31', amount: 3 },
    {
      title: 'Box',
      type: 'renewal',
      renewalPeriod: 'weekly',
      deadlineDate: '2027-06-05',
      amount: 5,
    },
    { title: 'Too late to cancel', deadlineDate: '2027-05-31', noticeDays: 7, amount: 7 },
    { title: 'Too far', deadlineDate: '2027-07-02', amount: 7 },
    { title: 'Covered', type: 'warranty', amount: 7 },
    { title: 'Finished', status: 'done', amount: 7 },
  ]);
  expect(await rows({ show: 'atStake' })).toEqual([
    ['Box', 2000, 'Cancel by Jun 5 · 4 × $5.00'],
    ['Never renewed', 300, 'Cancel by Jun 30'],
    ['Last day', 200, 'Return by Jul 1'],
    ['Today', 100, 'Cancel by Jun 1'],
  ]);
});

test('the chart puts a charge in the month after its notice, and leaves out those already made', async () => {
  const { overview, rows } = await appWith(
    [
      { title: 'Paid', ...MONTHLY, deadlineDate: '2027-06-14', amount: 1 },
      { title: 'Rent', ...MONTHLY, deadlineDate: '2027-06-30', billingDay: 31, amount: 10 },
      {
        title: 'Cover',
        type: 'renewal',
        renewalPeriod: 'yearly',
        deadlineDate: '2027-06-10',
        noticeDays: 30,
        amount: 100,
      },
    ],
    '2027-06-15',
  );
  expect((await overview()).months.map(({ cents }) => cents)).toEqual([
    1000,
    11_100,
    ...Array(10).fill(1100),
  ]);
  expect(await rows({ show: 'charges', month: '2027-07-01' })).toEqual([
    ['Cover', 10_000, 'On Jul 10'],
    ['Rent', 1000, 'On Jul 31'],
    ['Paid', 100, 'On Jul 14'],
  ]);
});

test('currencies stay apart, and one that has nothing left gives way to another', async () => {
  const { overview } = await appWith([
    { ...MONTHLY, amount: 900, currency: 'JPY' },
    { ...MONTHLY, amount: 6.25, currency: 'EUR' },
    { ...MONTHLY, amount: 3, currency: 'EUR' },
    { ...MONTHLY, amount: 50, currency: 'EUR', status: 'done' },
  ]);
  expect(await overview('GBP')).toMatchObject({
    currencies: ['EUR', 'JPY'],
    currency: 'EUR',
    monthly: { cents: 925 },
  });
  expect((await overview('JPY')).monthly.cents).toBe(90_000);
});

test('the pill and the figures add up from indexes, without reading the items', async () => {
  const { db } = (await appWith([{ ...MONTHLY, amount: 5 }])).services;
  const steps: string[] = [];
  const watched = {
    ...db,
    async query(sql, params) {
      const plan = await db.query(`EXPLAIN QUERY PLAN ${sql}`, params);
      steps.push(...plan.map(({ detail }) => detail).filter((step) => / items\b/.test(step)));
      return db.query(sql, params);
    },
  };
  await readSavings(watched);
  expect(steps).toEqual(['SCAN items USING COVERING INDEX items_saved']);
  await readOverview(watched, TODAY, 'USD');
  expect(steps.filter((step) => !step.includes('COVERING INDEX'))).toEqual([
    'SEARCH items USING INTEGER PRIMARY KEY (rowid=?)',
  ]);
});

describe('against a count of every charge, one by one', () => {
  // Half of the dates lie at the turn of a month, where billing days go wrong.
  const anyDate = fc
    .tuple(
      fc.nat(17),
      fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constantFrom(1, 28, 29, 30, 31)),
    )
    .map(([months, day]) => addMonths('2027-01-01', months, day));
  const anyPeriod = fc
    .record({
      count: fc.constantFrom(1, 1, 1, 2, 3, 18, 999),
      unit: fc.constantFrom('months', ...UNITS),
    })
    .map(periodOf);
  const anyItem = fc
    .record({
      type: fc.constantFrom('renewal', 'renewal', 'renewal', ...ITEM_TYPES),
      status: fc.constantFrom('active', 'active', 'active', 'active', 'done', 'archived'),
      actedInTime: fc.boolean(),
      deadlineDate: anyDate,
      period: fc.option(anyPeriod, { nil: 'none' }),
      notice: fc.constantFrom(0, 0, 1, 30, 365),
      billingDay: fc.option(fc.integer({ min: 1, max: 31 }), { freq: 2 }),
      amount: fc.option(fc.integer({ min: 0, max: 99_999_999_999 }).map((cents) => cents / 100)),
      currency: fc.constantFrom('USD', 'USD', 'USD', 'EUR'),
    })
    .map(({ actedInTime, period, notice, ...item }) => ({
      ...item,
      renewalPeriod: item.type === 'renewal' ? period : 'none',
      noticeDays: endsInCharge(item.type) ? notice : 0,
      outcome: actedInTime && item.status !== 'active' ? OUTCOME_OF[item.type] : null,
    }));

  function everyCharge(item) {
    const dates = [chargeAfter(item, 0)];
    while (repeats(item) && dates.at(-1) < '2029-09') dates.push(chargeAfter(item, dates.length));
    return dates;
  }

  /** What the item adds to the figure, or null if it isn't one of its items. */
  function expectedShare(item, { show, month }, today) {
    const isBilled = item.status === 'active' && item.type !== 'warranty';
    if (show === 'unpriced') return isBilled && item.amount === null ? 0 : null;
    if (!item.amount || item.currency !== 'USD') return null;
    const cents = toCents(item.amount);
    if (show === 'saved') return item.outcome ? cents : null;
    if (!isBilled) return null;
    const charged = (isCounted) => cents * item.charges.filter(isCounted).length || null;
    if (show === 'atStake') {
      return charged((date) => {
        const deadline = addDays(date, -item.noticeDays);
        return deadline >= today && deadline <= addDays(today, 30);
      });
    }
    if (item.type !== 'renewal') return null;
    if (show === 'charges')
      return charged((date) => date >= today && date.startsWith(month.slice(0, 7)));
    if (!repeats(item)) return null;
    const { count, unit } = periodLength(item.renewalPeriod);
    const aYear = { days: 365, weeks: 52, months: 12, years: 1 }[unit];
    return Math.round((cents * aYear) / (count * (show === 'monthly' ? 12 : 1)));
  }

  test('every figure, bar and list agrees, however the list is paged', async () => {
    const { services } = await runningApp();
    const { db } = services;
    const agrees = async (drawn, today) => {
      const items = drawn.map((item, index) => ({
        ...item,
        title: `Item ${index}`,
        reminderOffsets: [],
        charges: everyCharge(item),
      }));
      await db.commit([{ sql: 'DELETE FROM items' }]);
      await add(services, items);

      const bars = await readMonthTotals(db, 'USD', today);
      expect(bars).toHaveLength(12);
      const figures = [
        ...['saved', 'atStake', 'monthly', 'yearly', 'unpriced'].map((show) => ({ show })),
        ...bars.map(({ month, cents }) => ({ show: 'charges', month, bar: cents })),
      ];
      for (const { bar, ...figure } of figures) {
        const selection = { ...figure, currency: 'USD' };
        const expected = items
          .map((item) => ({ title: item.title, cents: expectedShare(item, figure, today) }))
          .filter(({ cents }) => cents !== null)
          .sort((a, b) => b.cents - a.cents);
        const sum = expected.reduce((total, { cents }) => total + cents, 0);
        const shares = [
          ...(await readShares(db, selection, today, 0, 3)),
          ...(await readShares(db, selection, today, 3, 50)),
        ];
        expect(shares.map(({ title, cents }) => ({ title, cents }))).toEqual(expected);
        expect(await readTotal(db, selection, today)).toEqual({
          count: expected.length,
          cents: sum,
        });
        if (figure.show === 'charges') expect(bar).toBe(sum);
      }
    };
    await fc.assert(
      fc.asyncProperty(fc.array(anyItem, { maxLength: 40, size: 'max' }), anyDate, agrees),
      {
        seed: 7,
        numRuns: 60,
      },
    );
  }, 60_000);
});

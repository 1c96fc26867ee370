import { addDays } from '@betimes/shared/calendar';
import { readListCounts, readListRows } from '../../src/db/list';
import { addItems } from '../../src/features/deadlines/addItems';
import { NO_FILTER } from '../../src/store/listFilter';
import { fieldsWith, runningApp } from '../support/runningApp';

async function listOf(items: object[]) {
  const { services } = await runningApp();
  await addItems(
    services,
    items.map((fields) => ({ fields: fieldsWith(fields), category: null })),
  );
  const titles = async (filter = {}, start = 0, count = 50) =>
    (await readListRows(services.db, { ...NO_FILTER, ...filter }, start, count)).map(
      ({ title }) => title,
    );
  return { db: services.db, titles };
}

test.each([
  ['пылесос', ['Пылесос']],
  ['electro marche', ['Toaster']],
  ['KUHL', ['Fridge']],
  ['ku\u0308hl', ['Fridge']],
  ['%', ['30% off boots']],
  ['n_', ['Plan_B']],
  ['(', []],
  ['*', ['Hotel 4*']],
  ['?', ['Hotel 4*']],
  ['[a-z]', ['Hotel 4*']],
  ['[', ['Hotel 4*']],
  ["' OR 1=1 --", []],
  ["baker's", ['Baker’s box']],
  ['strasse', ['Baker’s box']],
  ['ΚΑΦΕΣ', ['Καφές']],
  ['sn-44', ['Toaster']],
  ['marche toaster', ['Toaster']],
])('a search for %j finds %j', async (search, expected) => {
  const { titles } = await listOf([
    { title: 'Пылесос' },
    { title: 'Toaster', merchant: 'Électro Marché', reference: 'SN-4471' },
    { title: 'Fridge', notes: 'Kühlschrank' },
    { title: '30% off boots' },
    { title: 'Plan_B' },
    { title: 'Hotel 4*', notes: 'Wing [A-Z] or wing 2?' },
    { title: 'Planet gym' },
    { title: 'Baker’s box', notes: 'Hauptstraße' },
    { title: 'Καφές' },
  ]);
  expect(await titles({ search })).toEqual(expected);
});

test('runs through overdue, upcoming and finished, each by date, and today is upcoming', async () => {
  const { db, titles } = await listOf([
    { title: 'archived', deadlineDate: '2027-08-01', status: 'archived' },
    { title: 'later', deadlineDate: '2027-07-01', type: 'return' },
    { title: 'done', deadlineDate: '2027-01-01', status: 'done' },
    { title: 'today', deadlineDate: '2027-06-01' },
    { title: 'overdue', deadlineDate: '2027-05-31' },
  ]);
  expect(await titles()).toEqual(['overdue', 'today', 'later', 'done', 'archived']);
  expect(await titles({ type: 'return' })).toEqual(['later']);
  expect(await readListCounts(db, NO_FILTER, '2027-06-01')).toEqual({
    overdue: 1,
    upcoming: 2,
    finished: 2,
  });
});

test('stretches of the list join up with no gap or overlap', async () => {
  const { titles } = await listOf(
    Array.from({ length: 40 }, (_, index) => ({
      title: `Item ${index}`,
      deadlineDate: addDays('2027-07-01', index % 3),
    })),
  );
  expect([...(await titles({}, 0, 17)), ...(await titles({}, 17, 30))]).toEqual(await titles());
});

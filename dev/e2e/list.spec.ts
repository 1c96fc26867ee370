import { drag, named, shown, tap } from './support/screens';
import { expect, test } from './support/test';

const ITEMS = [
  { title: 'Boots', type: 'return', deadlineDate: '2027-06-20', category: 'Clothing' },
  { title: 'Gym', type: 'renewal', deadlineDate: '2027-05-30' },
  {
    title: 'Film club',
    type: 'trial',
    deadlineDate: '2027-06-02',
    amount: 17.99,
    planPeriod: 'monthly',
    merchant: 'Réelhouse',
  },
  { title: 'Kettle', type: 'warranty', deadlineDate: '2027-01-01', status: 'done' },
];
const ROW = /^[^,]+, (Trial|Renewal|Return|Warranty), /;
const titles = (page) =>
  expect.poll(() =>
    named(page, ROW).evaluateAll((rows) => rows.map((row) => row.ariaLabel!.split(',')[0])),
  );

test('sorts into sections, leads with the next deadline, and filters', async ({ page, phone }) => {
  await phone.seed(ITEMS);
  await titles(page).toEqual(['Gym', 'Film club', 'Boots']);
  await expect(
    named(page, 'Next deadline: Film club. Cancel by tomorrow. Or pay $17.99 a month from Jun 2'),
  ).toBeVisible();

  await tap(page, 'Renewal');
  await titles(page).toEqual(['Gym']);
  await tap(page, 'Clothing');
  await expect(shown(page, 'No matches')).toBeVisible();
  await tap(page, 'Clear filters');

  await named(page, 'Search').pressSequentially('reel');
  await titles(page).toEqual(['Film club']);
  await named(page, 'Search').fill('kettle');
  await titles(page).toEqual(['Kettle']);
});

test('a swipe marks done, which can be undone, or deletes after asking', async ({
  page,
  phone,
}) => {
  await phone.seed(ITEMS);
  await drag(named(page, /^Boots/), { x: -150 });
  await tap(page, 'Mark done');
  await titles(page).toEqual(['Gym', 'Film club']);
  await tap(page, 'Undo');
  await titles(page).toEqual(['Gym', 'Film club', 'Boots']);

  await drag(named(page, /^Gym/), { x: -150 });
  await tap(page, 'Delete');
  await page.getByRole('dialog').getByLabel('Delete').click();
  await titles(page).toEqual(['Film club', 'Boots']);
});

test('an archived item can be made active again', async ({ page, phone }) => {
  await phone.seed(ITEMS.slice(0, 1));
  await tap(page, /^Boots/, 'More', 'Archive');
  await expect(shown(page, 'Return · Archived')).toBeVisible();
  expect(await phone.pending()).toEqual([]);
  await tap(page, 'Make active');
  await expect.poll(phone.pending).toHaveLength(3);
});

test.describe('around midnight', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });
  test.beforeEach(({ phone }) =>
    phone.seed([{ title: 'Boots', type: 'return', deadlineDate: '2027-06-10' }]),
  );

  test('a foreground brings the new day', async ({ page, phone }) => {
    await phone.setClock('2027-06-11T06:59Z');
    await expect(named(page, /^Boots, Return, today/)).toBeVisible();
    await expect(named(page, 'Upcoming, 1 deadline')).toBeVisible();
    await phone.setClock('2027-06-11T07:00Z');
    await expect(named(page, /^Boots, Return, 1 day ago/)).toBeVisible();
    await expect(named(page, 'Overdue, 1 deadline')).toBeVisible();
  });

  test('the day rolls over while the app stays open', async ({ page, phone }) => {
    await phone.setClock('2027-06-11T06:59:58Z');
    await expect(named(page, /^Boots, Return, 1 day ago/)).toBeVisible();
  });
});

test('a long list mounts only what is near the screen, wherever it is scrolled to', async ({
  page,
  phone,
}) => {
  await phone.seed(
    Array.from({ length: 3000 }, (_, index) => ({
      title: `Item ${String(index).padStart(4, '0')}`,
      type: 'warranty',
      deadlineDate: '2028-01-01',
    })),
  );
  await named(page, /^Item 0001/).hover();
  await page.mouse.wheel(0, 1_000_000);
  await expect(named(page, /^Item 2999/)).toBeInViewport();
  expect(await named(page, ROW).count()).toBeLessThan(40);

  await tap(page, /^Item 2995/, 'Back');
  await expect(named(page, /^Item 2995/)).toBeInViewport();
  await tap(page, 'Deadlines');
  await expect(named(page, /^Item 0001/)).toBeInViewport();
});

test.describe('on the night before daylight saving time starts', () => {
  test.use({ now: '2027-03-27T22:30:00Z' });

  test('rows count calendar days, not 24-hour intervals', async ({ page, phone }) => {
    await phone.seed([
      { title: 'First', type: 'trial', deadlineDate: '2027-03-28' },
      { title: 'Second', type: 'trial', deadlineDate: '2027-03-29' },
      { title: 'Third', type: 'trial', deadlineDate: '2027-05-02' },
    ]);
    await expect(named(page, /^First, Trial, in 1 day,/)).toBeVisible();
    await expect(named(page, /^Second, Trial, in 2 days,/)).toBeVisible();
    await expect(named(page, /^Third, Trial, in 36 days,/)).toBeVisible();
  });
});

test('the search box stays in view when a search starts in a scrolled list', async ({
  page,
  phone,
}) => {
  await phone.seed(Array.from({ length: 30 }, () => ITEMS[0]));
  // iOS has no scroll anchoring, which in Chromium would keep the box in place.
  await page.addStyleTag({ content: '* { overflow-anchor: none }' });
  await named(page, 'Search').evaluate((input) => input.scrollIntoView({ block: 'start' }));
  await named(page, 'Search').fill('boots');
  await expect(named(page, /^Next deadline/)).toHaveCount(0);
  await expect(named(page, 'Search')).toBeInViewport({ ratio: 1 });
});

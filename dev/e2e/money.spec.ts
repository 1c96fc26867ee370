import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/test';

const renewal = (title, amount, fields = {}) =>
  ({
    title,
    amount,
    type: 'renewal',
    renewalPeriod: 'monthly',
    deadlineDate: '2027-06-12',
    ...fields,
  }) as const;

const ITEMS = [
  { title: 'Film club', type: 'trial', deadlineDate: '2027-06-08', amount: 17.99 },
  { title: 'Rain jacket', type: 'return', deadlineDate: '2027-06-20', amount: 120 },
  renewal('Pool', 30),
  renewal('Bike cover', 96, {
    renewalPeriod: 'yearly',
    deadlineDate: '2027-09-20',
    noticeDays: 14,
  }),
];

/** The button whose name starts with the text. */
const button = (page, text) =>
  page.getByRole('button', { name: new RegExp(`^${text.replace(/[$.]/g, '\\$&')}`) });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test('with nothing to count, Money says how to begin', async ({ page }) => {
  await page.getByRole('button', { name: 'Money', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Nothing to count yet' })).toBeVisible();
  await button(page, 'Add a deadline').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});

test('cancelling a trial moves its price from at stake to saved, and onto the pill', async ({
  page,
  phone,
}) => {
  await phone.seed(ITEMS);
  await button(page, 'Money').click();
  await expect(button(page, 'Saved so far, $0.00')).toBeVisible();
  await button(page, 'At stake in 30 days, $167.99').click();
  await expect(button(page, 'Rain jacket, $120.00, Return by Jun 20')).toBeVisible();
  await expect(button(page, 'Pool, $30.00, Cancel by Jun 12')).toBeVisible();
  await button(page, 'Film club, $17.99').click();
  await button(page, 'I cancelled').click();
  await expect(button(page, 'I cancelled')).toBeHidden();

  await button(page, 'Back').click();
  await expect(shown(page, '$150.00')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Saved so far, $17.99, 1 trial cancelled').click();
  await expect(button(page, 'Film club, $17.99')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Money, $17 saved')).toContainText('$17 saved');
});

test('renewals add up by month and by year, and the chart leads to a month’s charges', async ({
  page,
  phone,
}) => {
  await phone.seed(ITEMS);
  await button(page, 'Money').click();
  await expect(button(page, 'Renewals a year, $456.00')).toBeVisible();
  await expect(button(page, 'Pool, $360.00, $30.00 a month')).toBeVisible();
  await button(page, 'Renewals a month, $38.00').click();
  await expect(button(page, 'Bike cover, $8.00, $96.00 a year')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Charges by month. June 2027, $30.00. July 2027, $30.00').click();
  await button(page, 'October 2027, $126.00').click();
  await expect(button(page, 'Pool, $30.00, On Oct 12')).toBeVisible();
  await button(page, 'Bike cover, $96.00, On Oct 4').click();
  await expect(page.getByRole('heading', { name: 'Bike cover' })).toBeVisible();
});

test('what is at stake follows the date', async ({ page, phone }) => {
  await phone.seed(ITEMS.map((item) => ({ ...item, reminderOffsets: [] })));
  await button(page, 'Money').click();
  await phone.setClock('2027-09-01T10:00Z');
  await button(page, 'At stake in 30 days, $126.00').click();
  await expect(button(page, 'Pool, $30.00, Cancel by Sep 12')).toBeVisible();
});

test('each currency has figures of its own', async ({ page, phone }) => {
  const cancelled = { status: 'done', outcome: 'cancelled' };
  await phone.seed([
    renewal('Paper', 9.25, { currency: 'EUR' }),
    renewal('Comics', 900, { currency: 'JPY' }),
    renewal('Radio', 40, { currency: 'EUR', ...cancelled }),
    renewal('Games', 500, { currency: 'JPY', ...cancelled }),
  ]);
  await button(page, 'Money, €40 and ¥500 saved').click();
  await expect(button(page, 'Renewals a month, €9.25')).toBeVisible();
  await page.getByRole('radio', { name: 'JPY' }).click();
  await expect(button(page, 'Saved so far, ¥500')).toBeVisible();
  await button(page, 'Renewals a month, ¥900').click();
  await expect(button(page, 'Comics, ¥900')).toBeVisible();
  await expect(button(page, 'Paper')).toBeHidden();
});

test('deadlines with no price are named as not counted', async ({ page, phone }) => {
  await phone.seed([...ITEMS, renewal('Locker', null)]);
  await button(page, 'Money').click();
  await expect(shown(page, '1 deadline with no price')).toBeVisible();
  await button(page, 'Show deadlines with no price').click();
  await button(page, 'Locker, Cancel by Jun 12').click();
  await expect(page.getByRole('heading', { name: 'Locker' })).toBeVisible();
});

test('a long list draws only the rows near the screen, down to its last', async ({
  page,
  phone,
}) => {
  await phone.seed(
    Array.from({ length: 600 }, (_, index) => renewal(`Plan ${index + 1}`, index + 1)),
  );
  await button(page, 'Money').click();
  await button(page, 'Renewals a month, $180,300.00').click();
  await button(page, 'Plan 600, $600.00').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(button(page, 'Plan 1, $1.00')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await button(page, 'Plan').count()).toBeLessThan(60);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Money and its lists pass the accessibility checks in ${colorScheme}`, async ({
    page,
    phone,
  }) => {
    const violations = async () =>
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations;
    await page.emulateMedia({ colorScheme });
    await phone.seed([...ITEMS, renewal('Locker', null), renewal('Paper', 9, { currency: 'EUR' })]);
    await button(page, 'Money').click();
    await expect(button(page, 'Charges by month')).toBeVisible();
    expect(await violations()).toEqual([]);
    await button(page, 'At stake').click();
    await expect(button(page, 'Film club')).toBeVisible();
    expect(await violations()).toEqual([]);
  });
}

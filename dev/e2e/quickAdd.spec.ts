import type { Page } from '@playwright/test';
import { named, save, shown, startAdding, tap } from './support/screens';
import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ phone }) => phone.setPermission('granted'));

const CONFIRMATION = `Welcome to Reelhouse Plus!
Your free trial ends on June 15, 2027. After that you'll pay $17.99/month.
Cancel at least 24 hours before it ends: https://reelhouse.example/account/cancel`;

const RECEIPT = `Thanks for your order from Fell & Field, placed on May 28, 2027.
Total: $129.00
You can return it within 30 days of purchase.`;

async function paste(page: Page, text: string) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await tap(page, 'Add deadline', 'Paste');
}

test('a confirmation becomes a trial with no typing, and can be kept as proof', async ({
  page,
}) => {
  await paste(page, CONFIRMATION);
  await expect(shown(page, /^“.*ends on June 15, 2027.*”$/)).toBeVisible();
  await expect(named(page, 'Filled in for you').first()).toBeVisible();
  await tap(page, 'Keep the text as proof');
  await save(page);
  for (const text of [
    'Cancel by Mon, Jun 14',
    'Or pay $17.99 a month from Jun 15',
    'reelhouse.example',
    'Pasted text.txt',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
});

test('one tap undoes a paste and keeps what was typed since', async ({ page }) => {
  await paste(page, CONFIRMATION);
  await expect(named(page, 'Amount')).toHaveValue('17.99');
  await named(page, 'Notes').fill('Old address');
  await tap(page, 'Undo');
  for (const name of ['Title', 'Amount', 'Cancel link'])
    await expect(named(page, name)).toHaveValue('');
  await expect(named(page, 'Deadline date, Pick a date')).toBeVisible();
  await expect(named(page, 'Notes')).toHaveValue('Old address');
});

for (const [kind, text, message] of [
  [
    'no deadline',
    'Your parcel was delivered on May 30. Thanks for shopping with us!',
    'No deadline in this text',
  ],
  ['nothing', ' ', 'Nothing to paste'],
  ['too much', 'word '.repeat(20_001), /100,000 characters/],
] as const) {
  test(`a clipboard with ${kind} says so and offers no date`, async ({ page }) => {
    await paste(page, text);
    await expect(shown(page, message)).toBeVisible();
    await expect(named(page, 'Deadline date, Pick a date')).toBeVisible();
  });
}

for (const title of ['Netflix', "May's gym", 'Sony A7 IV', 'Office 365']) {
  test(`the plain title "${title}" gets no suggestion`, async ({ page }) => {
    // The first suggestion proves that the reader has loaded before its absence is asserted.
    await startAdding(page, 'hulu trial 30 days');
    await expect(named(page, 'Fill in')).toBeVisible();
    await named(page, 'Title').fill(title);
    await expect(named(page, 'Fill in')).toHaveCount(0);
  });
}

test('a typed line is offered as a suggestion that fills in the form', async ({ page }) => {
  await startAdding(page, 'hulu trial 30 days then 17.99/mo');
  await expect(shown(page, /\$17\.99 a month/)).toBeVisible();
  await tap(page, 'Fill in');
  await expect(named(page, 'Title')).toHaveValue('Hulu');
  await save(page);
  await expect(shown(page, 'Or pay $17.99 a month from Jul 1')).toBeVisible();
});

test('a return offers its warranty, with the same purchase and files', async ({ page }) => {
  await paste(page, RECEIPT);
  await tap(page, 'Keep the text as proof');
  await named(page, 'Title').fill('Trail boots');
  await named(page, 'Merchant').fill('Fell & Field');
  await save(page);
  await expect(shown(page, 'Return by Sun, Jun 27')).toBeVisible();

  await tap(page, 'Add its warranty', '2 years');
  await save(page);
  for (const text of [
    'Trail boots',
    'Bought May 28',
    'Claim by May 28, 2029',
    '$129.00',
    'Fell & Field',
    'Pasted text.txt',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await tap(page, 'Back');
  await expect(shown(page, 'Return by Sun, Jun 27')).toBeVisible();
  await expect(named(page, 'Add its warranty')).toHaveCount(0);
});

test('a duplicate of a finished item is a new, active one', async ({ page, phone }) => {
  await phone.seed([
    { title: 'Film club', type: 'trial', deadlineDate: '2027-06-10', status: 'done' },
  ]);
  await tap(page, /^Done\/Archived/, /^Film club/, 'More', 'Duplicate');
  await save(page);
  await tap(page, 'Back', 'Back');
  await expect(named(page, /^(Upcoming|Done\/Archived), 1 deadline/)).toHaveCount(2);
});

test('an earlier merchant is suggested, and brings its category and length', async ({
  page,
  phone,
}) => {
  await phone.seed([
    {
      title: 'Tent',
      type: 'return',
      merchant: 'Fell & Field',
      category: 'Outdoors',
      startDate: '2027-03-01',
      deadlineDate: '2027-04-30',
    },
  ]);
  await startAdding(page, 'Stove');
  await tap(page, 'Return');
  await named(page, 'Merchant').fill('fe');
  await tap(page, 'Use Fell & Field');
  await expect(named(page, 'Category, Outdoors')).toBeVisible();
  await expect(named(page, '60 days')).toBeChecked();
});

import { named, pick, save, shown, startAdding, tap } from './support/screens';
import { expect, test } from './support/test';

test.beforeEach(({ phone }) => phone.setPermission('granted'));

for (const [timezoneId, now] of [
  ['Pacific/Honolulu', '2027-06-02T09:30Z'],
  ['Pacific/Auckland', '2027-05-31T12:30Z'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, now });
    test('dates stay as they were picked', async ({ page, phone }) => {
      await startAdding(page, 'Boots');
      await pick(page, /^Deadline date/, '2027-06-15');
      await save(page);
      await tap(page, 'Edit');
      await expect(named(page, 'Deadline date, Tue, Jun 15')).toBeVisible();
      await expect(named(page, 'Start date, Jun 1')).toBeVisible();
      await save(page);
      for (const text of ['Started Jun 1', 'Cancel by Tue, Jun 15', 'Trial · Ends in 14 days']) {
        await expect(shown(page, text)).toBeVisible();
      }
      await tap(page, 'Back', 'Settings');
      const csv = await phone.download(named(page, /^Export CSV/));
      expect(csv.buffer.toString()).toContain(',2027-06-01,2027-06-15,');
    });
  });
}

test('every field is saved and shown', async ({ page }) => {
  await startAdding(page, 'Espresso machine');
  await tap(page, 'Warranty');
  await pick(page, /^Purchase date/, '2027-05-31');
  await tap(page, 'Other length');
  await named(page, 'How many').fill('18');
  await tap(page, 'Months', 'Done', /^Currency/, 'EUR', 'Custom reminder');
  await named(page, 'Days before').fill('90');
  await tap(page, 'Done');
  await pick(page, /^Alert time/, '18:30');
  await tap(page, /^Category/, 'New category');
  await named(page, 'Name').fill('Kitchen');
  await tap(page, 'Add');
  const typed = {
    Amount: '1299,5',
    Merchant: 'Bean & Co',
    'Claim link': 'bean.example/claims',
    'Serial number': 'SN-4471',
    Notes: 'Box kept',
  };
  for (const [name, text] of Object.entries(typed)) await named(page, name).fill(text);
  await save(page);

  for (const text of ['Bought May 31', 'Claim by Nov 30, 2028', 'bean.example', 'Box kept'])
    await expect(shown(page, text)).toBeVisible();
  for (const row of [
    'Price paid, €1,299.50',
    /^Next reminder, Sep 1, 2028, 6:30\sPM/,
    'Merchant, Bean & Co',
    'Category, Kitchen',
    'Serial number, SN-4471',
  ]) {
    await expect(named(page, row)).toBeVisible();
  }
});

test('errors stand beside their fields and keep what was typed', async ({ page }) => {
  await startAdding(page, '');
  await named(page, 'Amount').fill('12abc');
  await named(page, 'Cancel link').fill('not a link');
  await tap(page, 'Save');
  for (const error of [
    'Enter a title.',
    'Choose a length or a date.',
    'Enter an amount such as 19.99.',
  ]) {
    await expect(shown(page, error)).toBeInViewport();
  }
  await expect(named(page, 'Amount')).toHaveValue('12abc');

  await named(page, 'Title').fill('Free sample');
  await named(page, 'Amount').fill('0');
  await tap(page, '3 days', 'Save');
  await expect(shown(page, /^Use a web address/)).toBeInViewport();
  await named(page, 'Cancel link').clear();
  await save(page);
  await expect(named(page, 'First charge, $0.00 on Jun 4')).toBeVisible();
});

test('a sixth reminder is refused with a reason', async ({ page }) => {
  await tap(page, 'Add deadline', 'Days before: 7', 'Days before: 14', 'Days before: 30');
  await expect(shown(page, /^Choose at most 5 reminders/)).toBeVisible();
  await expect(named(page, 'Days before: 30')).not.toBeChecked();
});

test('leaving asks first, but only with changes', async ({ page }) => {
  await tap(page, 'Add deadline', 'Cancel');
  await startAdding(page, 'Half typed');
  await tap(page, 'Cancel', 'Keep editing');
  await expect(named(page, 'Title')).toHaveValue('Half typed');
  await tap(page, 'Cancel', 'Discard');
  await expect(shown(page, 'No deadlines yet')).toBeVisible();
});

test('a double tap on Save makes one item', async ({ page, phone }) => {
  await startAdding(page, 'Film club');
  await tap(page, '7 days');
  await named(page, 'Save').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await tap(page, 'Back');
  await expect(named(page, 'Upcoming, 1 deadline')).toBeVisible();
  expect(await phone.pending()).toHaveLength(3);
});

test('the editor and the detail say when no reminder is left', async ({ page }) => {
  await startAdding(page, 'Film club');
  await pick(page, /^Deadline date/, '2027-06-01');
  await expect(shown(page, /^No reminder left/)).toBeVisible();
  await save(page);
  await expect(named(page, 'Next reminder, None left: all have passed')).toBeVisible();
});

test('symbols in a title stay as they were typed', async ({ page, phone }) => {
  const title = `Sofa & "pouf" <it's 50%> 🛋️`;
  await startAdding(page, title);
  await tap(page, '7 days');
  for (let saves = 0; saves < 3; saves++) {
    await save(page);
    await tap(page, 'Edit');
    await expect(named(page, 'Title')).toHaveValue(title);
  }
  await tap(page, 'Cancel', 'Back');
  await expect(named(page, `${title}, Trial, in 7 days, Jun 8, Uncategorized`)).toContainText(
    title,
  );
  expect((await phone.pending())[0].body).toBe(`${title} · Jun 8, 2027`);
});

test('Save scrolls to an invalid amount that large text has pushed off screen', async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await phone.setTextScale(1.5);
  await startAdding(page, 'Film club');
  await tap(page, '7 days');
  await named(page, 'Amount').fill('12abc');
  await named(page, 'Title').scrollIntoViewIfNeeded();
  await tap(page, 'Save');
  await expect(shown(page, 'Enter an amount such as 19.99.')).toBeInViewport();
});

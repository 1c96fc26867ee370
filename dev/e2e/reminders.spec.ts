import type { Phone } from './support/phone';
import { named, pick, save, shown, startAdding, tap } from './support/screens';
import { expect, test } from './support/test';

const pendingTimes = (phone: Phone) =>
  expect.poll(async () => (await phone.pending()).map(({ fireAt }) => fireAt.slice(0, 16)));

const trial = { title: 'Film club', type: 'trial', deadlineDate: '2027-06-10', amount: 17.99 };
const monthly = { title: 'Gym', type: 'renewal', renewalPeriod: 'monthly', reminderOffsets: [1] };

test('a trial is added in three taps, survives a relaunch, alerts, and opens from its alert', async ({
  page,
  phone,
}) => {
  await expect(shown(page, 'No deadlines yet')).toBeVisible();
  await tap(page, 'Add deadline');
  await expect(named(page, 'Title')).toBeFocused();
  await page.keyboard.type('Film club');
  await tap(page, '7 days');
  await expect(shown(page, 'Jun 5, Jun 7 and Jun 8')).toBeVisible();
  await tap(page, 'Save');
  await phone.answerPrompt('Allow');

  const expected = [
    {
      title: 'Trial ends in 3 days',
      body: 'Film club · Jun 8, 2027',
      fireAt: '2027-06-05T07:00:00.000Z',
    },
    {
      title: 'Trial ends in 1 day',
      body: 'Film club · Jun 8, 2027',
      fireAt: '2027-06-07T07:00:00.000Z',
    },
    {
      title: 'Trial ends today',
      body: 'Film club · Jun 8, 2027',
      fireAt: '2027-06-08T07:00:00.000Z',
    },
  ];
  expect(await phone.pending()).toEqual(expected);
  await phone.relaunch();
  expect(await phone.pending()).toEqual(expected);
  await expect(named(page, /^Film club, Trial, in 7 days/)).toBeVisible();

  await phone.setClock('2027-06-05T07:00:01Z');
  await phone.banners.getByText('Trial ends in 3 days').click();
  await expect(named(page, /^Next reminder, Jun 7, 9:00\sAM/)).toBeVisible();
});

test('the first save asks for permission, an edit drops past reminders, and Done drops the rest', async ({
  page,
  phone,
}) => {
  await startAdding(page, 'Kettle');
  await tap(page, 'Warranty', 'Days before: 0', 'Days before: 3', 'Days before: 7');
  await pick(page, /^Deadline date/, '2027-06-11');
  await tap(page, 'Save');
  await phone.answerPrompt('Allow');
  await pendingTimes(phone).toEqual(['2027-06-04T07:00', '2027-06-10T07:00']);

  await tap(page, 'Edit');
  await pick(page, /^Deadline date/, '2027-06-03');
  await save(page);
  await pendingTimes(phone).toEqual(['2027-06-02T07:00']);

  await tap(page, 'Mark done');
  await pendingTimes(phone).toEqual([]);
  await tap(page, 'Back');
  await expect(named(page, /^Kettle/)).toHaveCount(0);
  await tap(page, 'Done/Archived, 1 deadline');
  await expect(named(page, /^Kettle, Warranty, Done/)).toBeVisible();
});

test('Renewed takes January 31 to February 28, and can be undone', async ({ page, phone }) => {
  await phone.setClock('2027-01-20T10:00Z');
  await phone.seed([{ ...monthly, deadlineDate: '2027-01-31' }]);
  await tap(page, /^Gym/, 'Renewed');
  await expect(shown(page, 'Cancel by Sun, Feb 28')).toBeVisible();
  expect((await phone.pending())[0].fireAt).toBe('2027-02-27T08:00:00.000Z');
  await tap(page, 'Undo');
  await expect(shown(page, 'Cancel by Sun, Jan 31')).toBeVisible();
});

test('a renewal that is several periods overdue can skip to its next date', async ({
  page,
  phone,
}) => {
  await phone.seed([{ ...monthly, deadlineDate: '2027-01-31' }]);
  await tap(page, /^Gym/, 'Skip to Jun 30');
  await expect(shown(page, 'Cancel by Wed, Jun 30')).toBeVisible();
});

test('with notifications denied the item saves, and the banner leads to Settings', async ({
  page,
  phone,
}) => {
  await startAdding(page, 'Film club');
  await tap(page, '7 days', 'Save');
  await phone.answerPrompt("Don't Allow");
  await expect(shown(page, 'Reminders off')).toBeVisible();
  await expect(named(page, 'Next reminder, Off')).toBeVisible();
  expect(await phone.pending()).toEqual([]);

  await tap(page, 'Back', 'Settings');
  await expect(named(page, 'Notifications, Off')).toBeVisible();
  await tap(page, 'Open Settings');
  await phone.answerPrompt('Allow');
  await pendingTimes(phone).toHaveLength(3);
  await expect(shown(page, 'Reminders off')).toHaveCount(0);
});

test('an App Store trial is kept, and then renewed', async ({ page, phone }) => {
  await phone.setPermission('granted');
  await startAdding(page, 'Film club');
  await named(page, 'Amount').fill('17.99');
  await tap(page, '7 days', 'Billed through the App Store');
  await save(page);
  await expect(shown(page, 'Cancel by Mon, Jun 7')).toBeVisible();
  expect(await phone.openedLink(named(page, 'Open cancel page'))).toBe(
    'https://apps.apple.com/account/subscriptions',
  );

  await tap(page, 'Keep it');
  await expect(named(page, 'First charge, $17.99 on Jun 8')).toBeVisible();
  await expect(named(page, 'Confirm')).toBeDisabled();
  await tap(page, 'Other');
  await named(page, 'How many').fill('3');
  await tap(page, 'Done');
  await expect(named(page, 'Next deadline, Tue, Sep 7')).toBeVisible();
  await tap(page, 'Monthly', 'Confirm');
  await expect(shown(page, 'Or pay $17.99 a month from Jul 8')).toBeVisible();

  await tap(page, 'Renewed');
  await expect(shown(page, 'Cancel by Sat, Aug 7')).toBeVisible();
  expect((await phone.pending())[0]).toMatchObject({
    title: 'Renewal ends in 3 days',
    fireAt: '2027-08-04T07:00:00.000Z',
  });
});

test("an alert's buttons snooze it and cancel the trial", async ({ page, phone }) => {
  await phone.seed([{ ...trial, reminderOffsets: [3] }]);
  await phone.setClock('2027-06-07T07:01Z');
  await phone.banners.getByRole('button', { name: 'Snooze' }).click();
  await expect(shown(page, /^Snoozed until tomorrow, 9:00\sAM/)).toBeVisible();
  await pendingTimes(phone).toEqual(['2027-06-08T07:00']);
  await phone.setClock('2027-06-08T07:01Z');
  await phone.banners.getByRole('button', { name: 'I cancelled' }).click();
  await expect(shown(page, 'You saved $17.99')).toBeVisible();
});

test('an alert that is tapped during an edit loses nothing that was typed', async ({
  page,
  phone,
}) => {
  await phone.seed([trial]);
  await startAdding(page, 'Half typed');
  await phone.setClock('2027-06-07T07:01Z');
  await phone.banners.getByText('Trial ends in 3 days').click();
  await tap(page, 'Edit');
  await expect(named(page, 'Title')).toHaveValue('Film club');
  await tap(page, 'Cancel', 'Back');
  await expect(named(page, 'Title')).toHaveValue('Half typed');
});

test('offline, an item can be created, edited and deleted', async ({ page, phone, context }) => {
  await phone.setPermission('granted');
  await context.setOffline(true);
  await startAdding(page, 'Film club');
  await tap(page, '7 days');
  await save(page);
  await tap(page, 'Edit', '14 days');
  await save(page);
  await expect(shown(page, 'Cancel by Tue, Jun 15')).toBeVisible();
  await tap(page, 'More', 'Delete');
  await page.getByRole('dialog', { name: 'Delete this deadline?' }).getByLabel('Delete').click();
  await expect(shown(page, 'No deadlines yet')).toBeVisible();
  expect(await phone.pending()).toEqual([]);
});

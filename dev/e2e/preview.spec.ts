import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/test';

const TRIAL = { title: 'Reelhouse', type: 'trial', deadlineDate: '2027-06-08' } as const;
const WIDE = { width: 1280, height: 900 };

const firingTimes = async (phone) => (await phone.pending()).map(({ fireAt }) => fireAt);
const inApp = (page, text) => page.getByRole('main').getByText(text).first();

test('a reload keeps the deadlines, the reminders and the clock, however quick it is', async ({
  page,
  phone,
}) => {
  await phone.seed([TRIAL]);
  await phone.setClock('2027-06-06T10:00Z');
  for (let reloads = 0; reloads < 3; reloads++) await page.reload();
  await phone.relaunch();

  await expect(inApp(page, 'Reelhouse')).toBeVisible();
  await expect(phone.banners).toHaveCount(1);
  expect(await firingTimes(phone)).toEqual([
    '2027-06-07T07:00:00.000Z',
    '2027-06-08T07:00:00.000Z',
  ]);
});

test('a second tab says that the preview is open, and takes over when the first closes', async ({
  context,
  page,
  phone,
}) => {
  await phone.seed([TRIAL]);
  const second = await context.newPage();
  await second.goto('/');
  const notice = second.getByText('The preview is already open');
  await expect(notice).toBeVisible();

  await page.close();
  await expect(inApp(second, 'Reelhouse')).toBeVisible();
  await expect(notice).toBeHidden();
});

test('another browser profile has its own data, zone and currency', async ({ phone, newPhone }) => {
  await phone.seed([TRIAL]);
  const other = await newPhone({ locale: 'de-CH', timezoneId: 'Asia/Tokyo' });
  expect(await other.pending()).toEqual([]);

  await other.seed([{ ...TRIAL, amount: 12 }]);
  await expect(inApp(other.page, /CHF\s12/)).toBeVisible();
  expect(await firingTimes(other)).toContain('2027-06-05T00:00:00.000Z');
});

test('seeding saves nothing if one item breaks a rule', async ({ phone }) => {
  await expect(phone.seed([TRIAL, { ...TRIAL, title: ' ' }])).rejects.toThrow('Enter a title.');
  expect(await phone.pending()).toEqual([]);
});

test.describe("on the browser's own clock", () => {
  test.use({ now: null });

  test('a reminder shows when its time passes, until it is dismissed', async ({ page, phone }) => {
    await page.clock.setFixedTime('2027-06-01T10:00Z');
    await phone.seed([TRIAL]);
    const [first] = await phone.pending();
    await expect(phone.banners).toHaveCount(0);

    await page.clock.setFixedTime(first.fireAt);
    await expect(phone.banners).toContainText(first.title);
    await phone.banners.getByRole('button', { name: 'Dismiss' }).click();
    await expect(phone.banners).toHaveCount(0);
  });
});

test.describe('the panel', () => {
  test.use({ viewport: WIDE });

  test('moves the clock to the next reminder, which shows with its buttons', async ({
    page,
    phone,
  }) => {
    await phone.seed([TRIAL]);
    const listed = page.getByRole('region', { name: 'Pending reminders' }).getByRole('listitem');
    await expect(listed).toContainText(['Sat, Jun 5', 'Mon, Jun 7', 'Tue, Jun 8']);

    await page.getByRole('button', { name: 'Move to the next reminder' }).click();
    await expect(page.getByLabel('Phone clock')).toHaveValue('2027-06-05T09:00');
    await expect(phone.banners.getByRole('button')).toContainText([
      'Reelhouse',
      'Snooze',
      'I cancelled',
    ]);
    await expect(listed).toHaveCount(2);
  });

  test('changes the zone, and sets the clock by that zone', async ({ page, phone }) => {
    await phone.seed([TRIAL]);
    await page.getByLabel('Time zone').selectOption('America/New_York');
    await page.getByLabel('Phone clock').fill('2027-06-07T09:30');
    await page.getByRole('button', { name: 'Set clock' }).click();
    expect(await firingTimes(phone)).toEqual(['2027-06-08T13:00:00.000Z']);
  });

  test('takes the permission away and gives it back', async ({ page, phone }) => {
    await phone.seed([TRIAL]);
    const permission = page.getByRole('combobox', { name: 'Permission' });
    await permission.selectOption('Denied');
    expect(await phone.pending()).toEqual([]);
    await permission.selectOption('Granted');
    expect(await phone.pending()).toHaveLength(3);
  });

  test('enlarges the text', async ({ page }) => {
    const size = () =>
      inApp(page, 'No deadlines yet').evaluate((text) =>
        parseFloat(getComputedStyle(text).fontSize),
      );
    const usual = await size();
    await page.getByLabel('Text size').selectOption('150%');
    await expect.poll(size).toBeCloseTo(usual * 1.5);
  });

  test('loads sample data', async ({ page }) => {
    await page.getByRole('button', { name: 'Load sample data' }).click();
    await expect(inApp(page, 'Reelhouse Premium')).toBeVisible();
  });

  test('leaves a phone-sized window to the app, which keeps running', async ({ page }) => {
    const heading = await inApp(page, 'No deadlines yet').elementHandle();
    const panel = page.getByRole('complementary', { name: 'Preview controls' });
    await expect(panel).toBeVisible();

    await page.setViewportSize({ width: 375, height: 667 });
    await expect(panel).toBeHidden();
    expect(await heading.evaluate((element) => element.isConnected)).toBe(true);
  });

  for (const colorScheme of ['light', 'dark'] as const) {
    test(`is accessible in ${colorScheme} mode, as are the banners`, async ({ page, phone }) => {
      await page.emulateMedia({ colorScheme });
      await phone.seed([TRIAL]);
      await phone.setClock('2027-06-07T10:00Z');
      const { violations } = await new AxeBuilder({ page })
        .include('.panel')
        .include('.banners')
        .analyze();
      expect(violations).toEqual([]);
    });
  }
});

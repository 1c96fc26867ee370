import type { Page } from '@playwright/test';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const openSettings = (page: Page) => page.getByRole('tab', { name: 'Settings' }).click();

async function pick(phone: Phone, content: string | Buffer) {
  await openSettings(phone.page);
  await phone.chooseFiles(button(phone.page, 'Import CSV'), [
    { name: 'list.csv', buffer: Buffer.from(content) },
  ]);
}

async function change(page: Page, row: RegExp, choice: string) {
  await button(page, row).click();
  await page.getByRole('radio', { name: choice }).click();
}

const SHEET = [
  'Item,Shelf,Warranty ends,Price',
  'Tent,Camping,07/08/2027,$210',
  'Stove,Camping,09/10/2027,$45',
  'Knife,Camping,Lifetime,$30',
].join('\n');

test('exports a header and a row for each item, with the notes quoted', async ({ page, phone }) => {
  await openSettings(page);
  await expect(button(page, 'Export CSV, No deadlines to export yet')).toBeDisabled();

  await phone.seed([
    { title: 'Tent', type: 'warranty', deadlineDate: '2028-01-01', notes: 'Green, "two-person"' },
    { title: 'Film club', type: 'trial', deadlineDate: '2028-02-02' },
  ]);
  const { name, buffer } = await phone.download(button(page, 'Export CSV'));
  const lines = buffer.toString().trimEnd().split('\r\n');
  expect(name).toBe('Betimes 2027-06-01.csv');
  expect(lines).toHaveLength(3);
  expect(lines[0]).toMatch(/^\ufeffid,title,type,/);
  expect(lines[1]).toContain(',"Green, ""two-person""",0');
  await expect(page.getByText('Exported 2 deadlines')).toBeVisible();
});

test('imports with a changed column, type and date order', async ({ page, phone }) => {
  await pick(phone, SHEET);
  await expect(page.getByText('Claim by Jul 8, 2027 $210.00')).toBeVisible();
  await expect(page.getByRole('group', { name: /Row 4 · Knife, It lasts for life/ })).toBeVisible();

  await change(page, /^Shelf, Left out/, 'Category');
  await change(page, /^Import as/, 'Return');
  await change(page, /^Date order/, 'Day first');
  await expect(page.getByText('Return by Aug 7, 2027 $210.00 · Camping')).toBeVisible();

  await button(page, 'Import 2 deadlines').click();
  await phone.answerPrompt('Allow');
  await expect(button(page, /Stove.*Camping/)).toBeVisible();
  const pending = await phone.pending();
  expect(pending).toHaveLength(6);
  expect(pending[0]).toMatchObject({
    title: 'Return ends in 3 days',
    fireAt: '2027-08-04T07:00:00.000Z',
  });
});

test('a double tap imports once, and the same file then has nothing new', async ({
  page,
  phone,
}) => {
  await phone.setPermission('granted');
  await pick(phone, SHEET);
  await button(page, 'Import 2 deadlines').dblclick();
  await expect(page.getByText('Imported 2 deadlines')).toBeVisible();
  expect(await phone.pending()).toHaveLength(6);

  await pick(phone, SHEET);
  await expect(page.getByText('1 row skipped · 2 are already in Betimes')).toBeVisible();
  await expect(button(page, /^Import$/)).toBeDisabled();
});

test('a file with no clear deadline imports once the owner points to the column', async ({
  page,
  phone,
}) => {
  await pick(phone, 'Item,Checked\nTent,2028-01-01');
  await expect(page.getByText('No column holds a deadline')).toBeVisible();
  await change(page, /^Checked/, 'Deadline');
  await expect(button(page, 'Import 1 deadline')).toBeEnabled();
});

test('a file in another encoding is refused, with what to do', async ({ page, phone }) => {
  await pick(phone, Buffer.from(SHEET.replaceAll('$', '£'), 'latin1'));
  await expect(page.getByText('save or export it as CSV UTF-8')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the summary counts the assumptions', async ({ page, phone }) => {
  await pick(phone, 'Item,Warranty ends\nTent,07/08/2027');
  await expect(page.getByText('1 thing to check')).toBeInViewport();
});

import fs from 'node:fs';
import { chargeDate } from '@betimes/shared/item/renewal';
import { readAttachments } from '../../src/db/attachments';
import { deleteItem, keepTrial } from '../../src/features/deadlines/changes';
import { checkDraft } from '../../src/features/editor/checkDraft';
import {
  withAppleBilling,
  withDeadline,
  withLength,
  withNotice,
  withPeriod,
  withStart,
  withType,
} from '../../src/features/editor/draft';
import { readEditorStart } from '../../src/features/editor/firstDraft';
import { createItem } from '../../src/features/editor/saveItem';
import { fieldsWith, runningApp, save } from '../support/runningApp';
import { GERMANY, US } from '../support/testPhone';

const TODAY = '2027-06-01';
const EGYPT = { locale: 'ar-EG', currency: 'EGP', decimalSeparator: '٫', uses24HourClock: false };
const sevenDays = (draft) => withLength(draft, { count: 7, unit: 'days' }, TODAY);
const byApple = (draft) => withAppleBilling(draft, true);

async function openEditor(region = US) {
  const { services } = await runningApp({ region });
  const { draft } = await readEditorStart(services, { task: 'add' });
  return { services, draft: { ...draft, title: 'Film club' } };
}

describe.each([EGYPT, GERMANY, US])('in $locale', (region) => {
  test.each([
    ['19,99', 19.99],
    ['19.99', 19.99],
    ['1299,5', 1299.5],
    ['1.15', 1.15],
    ['١٩٫٩٩', 19.99],
    ['۱۲۰', 120],
    ['0', 0],
    ['', null],
  ])(
    'the amount %j stays %p through a save, a reopening and another save',
    async (amount, expected) => {
      const { services, draft } = await openEditor(region);
      const item = await createItem(
        services,
        checkDraft({ ...sevenDays(draft), amount }, region).fields!,
        null,
      );
      const reopened = await readEditorStart(services, { task: 'edit', itemId: item.id });
      expect([item.amount, checkDraft(reopened.draft, region).fields?.amount]).toEqual([
        expected,
        expected,
      ]);
    },
  );

  test.each([
    ['-4', "The amount can't be negative."],
    ['9.9999', 'Use at most 2 decimal places.'],
    ['12abc', 'Enter an amount such as 19.99.'],
  ])('the amount %j is refused', async (amount, message) => {
    const { draft } = await openEditor(region);
    expect(checkDraft({ ...sevenDays(draft), amount }, region)).toEqual({
      fields: null,
      errors: { amount: message },
    });
  });
});

test.each([
  ['length first', (draft) => byApple(sevenDays(draft))],
  ['switch first', (draft) => sevenDays(byApple(draft))],
])(
  'an App Store trial is due a day before its charge, and so is its renewal: %s',
  async (_, fill) => {
    const { services, draft } = await openEditor();
    const trial = await createItem(services, checkDraft(fill(draft), US).fields!, null);
    expect([trial.deadlineDate, chargeDate(trial), trial.link]).toEqual([
      '2027-06-07',
      '2027-06-08',
      'https://apps.apple.com/account/subscriptions',
    ]);
    const { item } = await keepTrial(services, trial.id, 'monthly');
    expect([item.type, item.deadlineDate, chargeDate(item)]).toEqual([
      'renewal',
      '2027-07-07',
      '2027-07-08',
    ]);
  },
);

test('a default start date gives way to an earlier deadline, and a chosen one does not', async () => {
  const { draft } = await openEditor();
  expect(checkDraft(withDeadline(draft, '2027-05-20'), US).fields?.startDate).toBeNull();
  expect(checkDraft(withDeadline(withStart(draft, TODAY), '2027-05-20'), US).errors).toEqual({
    startDate: "The start date can't be after the deadline.",
  });
});

test('a deadline set by a length follows the start date, and a picked one stays', async () => {
  const { draft } = await openEditor();
  expect(withStart(sevenDays(draft), '2027-05-30').deadlineDate).toBe('2027-06-06');
  expect(withStart(withDeadline(sevenDays(draft), '2027-06-20'), '2027-05-30').deadlineDate).toBe(
    '2027-06-20',
  );
});

test("a renewal's period sets its date until the owner picks one", async () => {
  const monthly = withPeriod(withType((await openEditor()).draft, 'renewal'), 'monthly', TODAY);
  expect(monthly.deadlineDate).toBe('2027-07-01');
  expect(withPeriod(monthly, 'yearly', TODAY).deadlineDate).toBe('2028-06-01');
  expect(withPeriod(withDeadline(monthly, '2027-06-20'), 'yearly', TODAY).deadlineDate).toBe(
    '2027-06-20',
  );
});

test('changing the kind leaves no hidden billing behind', async () => {
  const { draft } = await openEditor();
  const warranty = withType({ ...byApple(sevenDays(draft)), period: 'monthly' }, 'warranty');
  expect(checkDraft(warranty, US).fields).toMatchObject({
    deadlineDate: '2027-06-08',
    noticeDays: 0,
    link: '',
    planPeriod: null,
    renewalPeriod: 'none',
  });
});

test.each([
  ['a notice period', (draft) => withNotice(draft, 3)],
  ['App Store billing', byApple],
])('changing the type and changing it back restores %s', async (_, applyBilling) => {
  const trial = applyBilling(sevenDays((await openEditor()).draft));
  const warranty = withType(withType(trial, 'return'), 'warranty');
  expect(withType(warranty, 'trial')).toEqual(trial);
});

test('turning the App Store switch off restores the previous link and notice period', async () => {
  const { draft } = await openEditor();
  const original = { ...withNotice(sevenDays(draft), 3), link: 'film.example/cancel' };
  expect(withAppleBilling(byApple(original), false)).toEqual(original);
});

describe('a duplicate of a renewal billed on the 31st', () => {
  async function openDuplicate() {
    const { services } = await runningApp();
    const { id } = await save(services, {
      type: 'renewal',
      renewalPeriod: 'monthly',
      deadlineDate: '2027-06-30',
      billingDay: 31,
    });
    return (await readEditorStart(services, { task: 'duplicate', itemId: id })).draft;
  }

  test('keeps the billing day', async () => {
    expect(checkDraft(await openDuplicate(), US).fields?.billingDay).toBe(31);
  });

  test('resets the billing day when its date changes', async () => {
    const draft = withDeadline(await openDuplicate(), '2027-06-15');
    expect(checkDraft(draft, US).fields?.billingDay).toBeNull();
  });
});

test('a copy has files of its own, which outlive the original', async () => {
  const { phone, services } = await runningApp();
  const original = await createItem(services, fieldsWith(), null, { pastedText: 'Reçu 保証' });
  const copy = await createItem(services, fieldsWith(), null, { filesOf: original.id });
  await deleteItem(services, original.id);

  const [{ localPath, sizeBytes }] = await readAttachments(services.db, copy.id);
  expect(phone.storedFiles()).toEqual([`Documents/${localPath}`]);
  expect(fs.readFileSync(`${phone.device.files.documents}/${localPath}`, 'utf8')).toBe('Reçu 保証');
  expect(sizeBytes).toBe(12);
});

import { defaultFields, FIRST_PREFERENCES } from '../src/item/defaults';
import { hostOf } from '../src/link';
import { parseDecimal } from '../src/money';
import { itemFieldsSchema } from '../src/schemas/item';

const valid = {
  ...defaultFields(FIRST_PREFERENCES, 'USD'),
  title: 'Kettle',
  type: 'warranty',
  deadlineDate: '2027-06-10',
};
const check = (changes: object) => itemFieldsSchema.safeParse({ ...valid, ...changes });

test.each([
  ['title', '   '],
  ['title', 'x'.repeat(121)],
  ['merchant', 'x'.repeat(81)],
  ['notes', 'x'.repeat(2001)],
  ['deadlineDate', null],
  ['startDate', '2027-06-11'],
  ['amount', -4],
  ['amount', 9.999],
  ['currency', 'EURO'],
  ['renewalPeriod', 'monthly'],
  ['noticeDays', 3],
  ['reminderOffsets', [1, 1]],
  ['reminderOffsets', [366]],
  ['reminderOffsets', [0, 1, 2, 3, 4, 5]],
  ['alertTime', '24:00'],
  ['outcome', 'claimed'],
  ['link', 'javascript:alert(1)'],
  ['link', 'tel:5550100'],
  ['link', 'file:///etc/hosts'],
  ['link', 'https://shop.example@other.example'],
])('refuses a bad %s (case %#)', (field, value) => {
  expect(check({ [field]: value }).error?.issues[0].path[0]).toBe(field);
});

test('counts an emoji as one character, and drops what the phone cannot store', () => {
  expect(check({ title: '🛋'.repeat(120) }).success).toBe(true);
  expect(check({ title: 'Ket\0tle\ud83d' }).data?.title).toBe('Kettle');
});

test('a typed address becomes an https link', () => {
  const { link } = check({ link: ' www.Reelhouse.example/cancel?a=1 ' }).data!;
  expect(link).toBe('https://www.Reelhouse.example/cancel?a=1');
  expect(hostOf(link)).toBe('reelhouse.example');
});

test.each([
  ['1,299.00', ',', 1299],
  ['1.184,50', '.', 1184.5],
  ['1 299,5', '.', 1299.5],
  ['1,29,999', '.', 129999],
  ['.5', '.', 0.5],
  ['1,299', '.', 1299],
  ['1,299', ',', 1.299],
  ['1.299', ',', 1299],
  ['0,299', '.', 0.299],
  ['1.2.3', '.', null],
  ['1e3', '.', null],
  ['.', '.', null],
])('reads %j, where the decimal mark is %j, as %p', (text, mark, number) => {
  expect(parseDecimal(text, mark)).toBe(number);
});

import fc from 'fast-check';
import { defaultFields, FIRST_PREFERENCES } from '../../src/item/defaults';
import { LIMITS } from '../../src/limits';
import { readText } from '../../src/quick-add/readText';
import { Refusal } from '../../src/refusal';
import { itemFieldsSchema } from '../../src/schemas/item';

const CONTEXT = { today: '2027-03-10', locale: 'en-GB', currency: 'GBP' };

/** What the item's rules find wrong with a reading, once the editor's defaults fill its gaps. */
function faultsIn(text: string) {
  const { period, ...reading } = readText(text, CONTEXT);
  const filled = Object.entries({
    ...reading,
    [reading.type === 'renewal' ? 'renewalPeriod' : 'planPeriod']: period,
  }).filter(([, value]) => value !== null);
  const blank = {
    ...defaultFields(FIRST_PREFERENCES, 'GBP'),
    title: 'Untitled',
    type: 'trial',
    deadlineDate: '2999-01-01',
  };
  return (
    itemFieldsSchema.safeParse({ ...blank, ...Object.fromEntries(filled) }).error?.issues ?? []
  );
}

const PIECES =
  `trial|free|renews|return by|warranty|cancel|before|notice|ends|bought|paid|from|to|every|in|ago|Total|Item:|Order #A-1234
  |Acme|Apple|constructor|__proto__|😀|\0|\ud83d|İ|.|,|-|\n|\n\n|Date:|today|Friday|the 31st|May 3|31/12/2999|1/1/1900|29 Feb|0 days|30 days|9999 years
  |9999 months|1.5 weeks|monthly|£9.99|£0|£999999999999|$1.2345|12.50|acme.example/cancel|${'Long'.repeat(40)}`.split(
    '|',
  );

test('whatever it reads makes a valid item', () => {
  const texts = fc.array(
    fc.oneof({ arbitrary: fc.constantFrom(...PIECES), weight: 9 }, fc.string({ unit: 'binary' })),
    { maxLength: 25, size: 'max' },
  );
  fc.assert(
    fc.property(texts, (pieces) => {
      expect(faultsIn(pieces.join(' '))).toEqual([]);
    }),
    { seed: 7, numRuns: 1500 },
  );
});

test.each([
  '1',
  ' ',
  'a',
  'A',
  '\n',
  '1/',
  'a.',
  '1/2/27 ',
  'May 3 ',
  '£1.00\n',
  'Aa ',
  'Return it in 30 days for £5 monthly, ',
])('a text of the greatest length made of %j is read', (piece) => {
  expect(faultsIn(''.padEnd(LIMITS.pastedCharacters, piece))).toEqual([]);
});

test('a deadline at the end of a long text is found', () => {
  const text = `${'Thanks for being here with us. '.repeat(3000)}Your trial ends on 7 April.`;
  expect(readText(text, CONTEXT).deadlineDate).toBe('2027-04-07');
});

test('a longer text is refused, with the limit named', () => {
  const reading = () => readText('a'.repeat(LIMITS.pastedCharacters + 1), CONTEXT);
  expect(reading).toThrow(Refusal);
  expect(reading).toThrow(
    expect.objectContaining({ detail: expect.stringContaining('100,000 characters') }),
  );
});

import { readText } from '../../src/quick-add/readText';

// `today` is a Wednesday.
const CONTEXT = { today: '2027-03-10', locale: 'en-US', currency: 'USD' };

const readDate = (text: string) => readText(text, CONTEXT).statedDate;
const readType = (text: string) => readText(text, CONTEXT).type;
const readAmount = (text: string) => readText(text, CONTEXT).amount;
const readPeriod = (text: string) => readText(text, CONTEXT).period;

describe('date parsing', () => {
  test.each([
    ['the end of a named month', 'permit expires end of april', '2027-04-30'],
    ['the first of a named month', 'gym renews first of May', '2027-05-01'],
    ['a bare ordinal after a typed price', 'netflix 15.49 18th', '2027-03-18'],
    ['a countdown with the unit in its label', 'Trial days remaining: 12', '2027-03-22'],
    ['a duration with the unit in its label', 'Warranty (months): 24', '2029-03-10'],
    ['zeros misread in short words', 'CHANGE 0F MIND WITHIN 20 DAYS', '2027-03-30'],
    ['several misread letters in a word', 'SUBSCRlPTl0N EXPlRES 04/02/27', '2027-04-02'],
    ['a duration that answers a question', 'CHANGED YOUR MIND? 20 DAYS WITH TAGS', '2027-03-30'],
  ])('reads %s', (_, text, expected) => {
    expect(readDate(text)).toBe(expected);
  });
});

describe('date selection', () => {
  test.each([
    [
      'a rescheduled date over the original',
      'Your trial was due to end on March 20; we have moved it to April 2.',
    ],
    [
      'a charge over a later expiry',
      'Your domain expires on April 5. We will charge your card on April 2.',
    ],
    [
      'the next due date over the end of a mandate',
      'Next due: April 2\nSubscription ends: March 2, 2037',
    ],
    [
      'a new billing date over the one it replaces',
      'Your $9 monthly payment, originally set for March 20, will be taken on April 2.',
    ],
    [
      'a payment retry over a later cutoff',
      "Your $9 monthly subscription payment failed. We'll try again on April 2. Pay by April 12.",
    ],
    [
      'the end of a trial over the following renewal',
      'Your trial is active. Billing starts April 2. Your plan renews April 1, 2028.',
    ],
    [
      'the deadline over a date in an unrelated paragraph',
      'Your trial is active. It is yours to use before April 2.\n\nVoting for our awards ends March 20.',
    ],
    [
      'the deadline over the date of a free product',
      'Your trial is active. It finishes on April 2.\n\nUse your free coaching call before March 20.',
    ],
    [
      'the deadline over a billing verb with another subject',
      'Your plan ends April 2.\n\nThe monthly newsletter comes out on March 20.',
    ],
  ])('prefers %s', (_, text) => {
    expect(readDate(text)).toBe('2027-04-02');
  });

  test.each([
    ['"order by" as a noun and a preposition', 'Return your order by April 2.'],
    ['an instruction to ship a return', 'Return approved. Please ship the lamp by April 2.'],
    ['the arrival of a return', 'Your return must arrive at our depot by April 2.'],
    ['a gift card as a form of refund', 'Good for an exchange or gift card until April 2.'],
    ['a range after "activated"', 'Warranty activated from 04/03/2026 to 04/02/2027.'],
    ['a subject after the date', 'Your discount is ending. From April 2 your plan is $9/month.'],
    [
      'unknown wording under a heading that names the topic',
      'Your return is approved.\n\nHand the parcel to the courier by April 2.',
    ],
    ['a conversion to a paid plan', 'reelo trial switches to paid on April 2'],
    ['an extension in the past tense', 'Your trial was extended to April 2.'],
    ['a payment that will be processed', 'Your payment of $9 will be processed on April 2.'],
    ['a negated refund', "We haven't received your return. Post it back by April 2."],
  ])('accepts %s', (_, text) => {
    expect(readDate(text)).toBe('2027-04-02');
  });

  test('an unrelated date does not override a duration', () => {
    const text = 'You have 20 days to return it. You earned 90 stars. Spend them by June 1.';
    expect(readDate(text)).toBe('2027-03-30');
  });

  test('an unrelated date does not override an implied renewal', () => {
    const text = 'Your monthly subscription was paid on March 9. Voting ends March 20.';
    expect(readDate(text)).toBe('2027-04-09');
  });
});

describe('duration selection', () => {
  test.each([
    [
      'the main term over an exception',
      'Clearance goods can be returned within 7 days. Return anything else within 20 days.',
      '2027-03-30',
    ],
    [
      'the first term over a later one',
      'Returns are accepted for 20 days.\nPhones: returns within 7 days.',
      '2027-03-30',
    ],
    [
      'an extended term over the original',
      'We extended your warranty from 2 years to 3 years.',
      '2030-03-10',
    ],
    [
      'the warranty over the due date of its invoice',
      'Total $90. Payment due March 17. All work is warranted for 2 years.',
      '2029-03-10',
    ],
    [
      'the warranty over its claim period',
      'Warranty claims: within 30 days of a fault. The warranty on this lamp lasts 2 years.',
      '2029-03-10',
    ],
  ])('prefers %s', (_, text, expected) => {
    expect(readDate(text)).toBe(expected);
  });

  test('an introductory price ends after its duration', () => {
    expect(readDate('gazette $1 for 3 months, then $11')).toBe('2027-06-10');
  });
});

describe('the start of a 20-day duration', () => {
  test.each([
    [
      'an event named in the next sentence',
      'Ordered March 1, delivered March 6. Return it within 20 days. The period runs from delivery.',
    ],
    [
      'a delivery that triggers it',
      'Ordered March 1. It arrived March 6, so your 20-day return window is open.',
    ],
    ['a day number', "You're on day 5 of your 20-day trial."],
    ['a short numeric date in prose', 'Thanks. The job on 3/6 has a 20 day warranty.'],
    ['a date with an unknown label', 'Sale 03/06/27\nReturns within 20 days'],
    ['a weekday earlier in the sentence', 'the work he did Saturday is guaranteed for 20 days'],
  ])('is %s', (_, text) => {
    expect(readDate(text)).toBe('2027-03-26');
  });
});

describe('type', () => {
  test.each([
    ['a home trial', 'Your 100-night sleep trial has begun.', 'return'],
    ['a guarantee with a refund', '14 day happiness guarantee, or bring it back', 'return'],
    ['"free of charge until"', 'Pro is free of charge until April 2. Then $9/month.', 'trial'],
    ['advice about a trial', 'Get more from your trial. It ends April 2, then $9/month.', 'trial'],
    ['a charge after a finished trial', 'Your trial is over. Next charge: April 2.', 'renewal'],
    ['a billed protection plan', 'Your monthly protection plan will be billed April 2.', 'renewal'],
    ['"worry-free coverage"', 'Thanks. Enjoy two years of worry-free coverage.', 'warranty'],
  ])('of %s', (_, text, expected) => {
    expect(readType(text)).toBe(expected);
  });
});

describe('no date is offered', () => {
  test.each([
    ['a completed refund', 'We received your return. You always have 60 days to return things.'],
    ['a plan that will not renew', "Your subscription won't renew. It ends on April 2."],
    ['a closed membership', 'Your membership is now closed. Use the pool until April 2.'],
    ['an offer in the first words', 'Start your free 30-day trial now! Plans from $9/month.'],
    ['a win-back offer', 'We miss you! Come back by April 2 for $3/month.'],
    ['a switching offer', 'Two months free when you switch by April 2. Then $40/month.'],
    ['an abandoned cart', 'A lamp is in your cart. It has a 2-year warranty.'],
    ['a return flight', 'Your booking\nDepart Leeds April 1\nReturn Oslo April 2'],
    ['a film title', 'STAR CINEMA\nRETURN TO PINE LAKE\nSat Apr 3, 2027'],
    ['a restaurant booking', 'Your table is booked. To cancel, let us know by Friday.'],
    ['a best-before date', 'MILK 2.10\nBEST BEFORE 04/02/27\nRETURN EMPTIES HERE'],
    ['a form to send back', 'Please return the signed form by April 2.'],
    ['a shipping time', 'Thanks. It ships within 5 days, and returns are easy.'],
    ['a refund processing time', 'Thanks. Refunds take up to 10 days.'],
    ['a length in meters', 'Return 5m cable'],
    ['a power in watts', 'Return 60w bulbs'],
    ['a model number', 'Canon 5d warranty'],
    ['a refund that will be processed', 'Your refund of $9 will be processed on April 2.'],
    ['"quarter" as a fraction', 'Return a quarter zip'],
    ['a fractional size', 'Return 5/8 wrench'],
    ['a name that is also a month', "May's gym"],
    ['a model with a numeral', 'Sony A7 IV'],
  ])('for %s', (_, text) => {
    expect(readDate(text)).toBeNull();
  });
});

describe('amount', () => {
  test.each([
    ['a price plus its tax', 'Renews April 2 (monthly)\n$20.00\nTax $1.60\nTotal $21.60', 21.6],
    ['the result of a product', 'Your trial ends April 2. 3 seats × $10/seat = $30/month.', 30],
    ['the current price', 'It renews April 2. Last year you paid $380. The premium is $410.', 410],
    [
      'a fee that is the price',
      'Your licence expires April 2. The fee is $60. Fines reach $900.',
      60,
    ],
    ['a typed integer after "fee"', 'amex annual fee 120 due apr 2', 120],
    ['the charge, not the balance', 'Recharge due April 2. Current balance $3. It costs $35.', 35],
    ['the price after a paid trial', 'Your $1 trial ends April 2. Membership is $15.', 15],
    [
      'the price billed yearly',
      'Your trial ends April 2, then $8/month ($96 billed annually).',
      96,
    ],
    ['the price, not a discount', 'Renew by April 2 for $10 off. Membership is $60.', 60],
  ])('is %s', (_, text, expected) => {
    expect(readAmount(text)).toBe(expected);
  });
});

test('"until you cancel" after a period does not make it a countdown', () => {
  const text = 'Your trial ends April 2. Then $20 every 4 weeks until you cancel.';
  expect(readPeriod(text)).toBe('every 4 weeks');
});

test('a line wrapped after a preposition is quoted as one clause', () => {
  const { quote } = readText('Your trial of\nReelo Plus ends on April 2.', CONTEXT);
  expect(quote).toBe('Your trial of Reelo Plus ends on April 2');
});

test('the recipient under "Ship to" is not the merchant', () => {
  const text = 'Order 55120, placed March 8, 2027\nSHIP TO\nRobin Vale\nReturn it by April 2.';
  expect(readText(text, CONTEXT).merchant).toBeNull();
});

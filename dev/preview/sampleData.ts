import { addDays, addMonths, type IsoDate } from '@betimes/shared/calendar';
import { wallTimeAt } from '@betimes/shared/zone';
import { attachSampleReceipt } from './sampleReceipt';
import { seed, type SeedItem } from './seed';
import { clock } from './stand-ins/clock';

/** Invented deadlines of every kind and state. */
function sampleItems(today: IsoDate): SeedItem[] {
  const due = (days: number) => ({ deadlineDate: addDays(today, days) });
  const daysLong = (length: number, left: number) => ({
    startDate: addDays(today, left - length),
    ...due(left),
  });
  const yearsLong = (length: number, left: number) => ({
    startDate: addMonths(addDays(today, left), -12 * length),
    ...due(left),
  });

  return [
    {
      title: 'Reelhouse Premium',
      type: 'trial',
      merchant: 'Reelhouse',
      ...daysLong(7, 1),
      amount: 17.99,
      planPeriod: 'monthly',
      link: 'https://reelhouse.example/account',
      category: 'Streaming',
    },
    {
      title: 'Spanish course',
      type: 'trial',
      merchant: 'Parlino',
      ...daysLong(14, 9),
      amount: 83.99,
      planPeriod: 'yearly',
      category: 'Learning',
    },
    {
      title: 'Meal kit box',
      type: 'trial',
      merchant: 'Ladle & Leaf',
      ...daysLong(14, -1),
      amount: 59.9,
      planPeriod: 'weekly',
      category: 'Home',
    },
    {
      title: 'Family music plan',
      type: 'renewal',
      merchant: 'Tunewell',
      ...due(6),
      amount: 16.99,
      renewalPeriod: 'monthly',
      category: 'Streaming',
    },
    {
      title: 'Gym membership',
      type: 'renewal',
      merchant: 'Ironbark Fitness',
      ...due(18),
      amount: 420,
      renewalPeriod: 'yearly',
      noticeDays: 30,
      reminderOffsets: [14, 7, 1],
      notes: 'Cancel in writing, at the front desk.',
      category: 'Health',
    },
    {
      title: 'Renters insurance',
      type: 'renewal',
      merchant: 'Harborlight Mutual',
      ...due(74),
      amount: 186,
      renewalPeriod: 'yearly',
      reference: 'HM-2048-771',
      category: 'Home',
    },
    {
      title: 'Trail running shoes',
      type: 'return',
      merchant: 'Fell & Fern',
      ...daysLong(30, 4),
      amount: 129,
      reference: 'FF-88213',
      notes: 'Half a size too small. The box is in the hall closet.',
      category: 'Clothing',
    },
    {
      title: 'Floor lamp',
      type: 'return',
      merchant: 'Oak & Ember',
      ...daysLong(60, 23),
      amount: 89.5,
      category: 'Home',
    },
    {
      title: 'Linen shirt',
      type: 'return',
      merchant: 'Marlowe Goods',
      ...daysLong(14, -3),
      amount: 48,
      category: 'Clothing',
    },
    {
      title: 'Wireless headphones',
      type: 'warranty',
      merchant: 'Voltline',
      ...yearsLong(1, 41),
      amount: 249,
      reference: 'SN 7Q4-55190',
      reminderOffsets: [30, 7, 1],
      category: 'Electronics',
    },
    {
      title: 'Washing machine',
      type: 'warranty',
      merchant: 'Brightwater Appliances',
      ...yearsLong(2, 412),
      amount: 699,
      reminderOffsets: [30, 7],
      category: 'Home',
    },
    {
      title: 'Photo editor',
      type: 'trial',
      merchant: 'Pixelforge',
      ...daysLong(7, -12),
      amount: 59.99,
      status: 'done',
      outcome: 'cancelled',
    },
    {
      title: 'Rain jacket',
      type: 'return',
      merchant: 'Fell & Fern',
      ...daysLong(30, -20),
      amount: 145,
      status: 'done',
      outcome: 'returned',
      category: 'Clothing',
    },
    {
      title: 'Coffee grinder',
      type: 'warranty',
      merchant: 'Voltline',
      ...yearsLong(2, -35),
      amount: 95,
      status: 'done',
      outcome: 'claimed',
      category: 'Electronics',
    },
  ];
}

export async function loadSampleData(): Promise<void> {
  const items = sampleItems(wallTimeAt(clock.now(), clock.zone()).date);
  await seed(items);
  const purchases = items.filter(({ type }) => type === 'return' || type === 'warranty');
  for (const purchase of purchases) await attachSampleReceipt(purchase);
}

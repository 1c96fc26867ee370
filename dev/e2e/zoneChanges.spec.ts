import { named } from './support/screens';
import { expect, test } from './support/test';

test('the next reminder is not one that was already delivered in another zone', async ({
  page,
  phone,
}) => {
  await phone.seed([
    { title: 'Film club', type: 'trial', deadlineDate: '2027-06-10', reminderOffsets: [1, 0] },
  ]);
  await phone.setClock('2027-06-09T07:01Z');
  await phone.setZone('America/New_York');
  await phone.banners.getByText('Trial ends in 1 day').click();
  await expect(named(page, /^Next reminder, Tomorrow, 9:00/)).toBeVisible();
});

import fs from 'node:fs';
import { createItem } from '../../src/features/editor/saveItem';
import { launch } from '../../src/features/launch/launch';
import { interceptDeviceCalls } from '../support/interceptDeviceCalls';
import { fieldsWith, runningApp } from '../support/runningApp';

test('a stored file is kept if the database fails permanently right after its commit', async () => {
  const { phone } = await runningApp();
  let hasCommitted = false;
  const device = interceptDeviceCalls(phone.device, async ({ name, proceed }) => {
    const result = await proceed();
    if (name === 'db.commit') hasCommitted = true;
    if (hasCommitted && name.startsWith('db.')) throw new Error('disk I/O error');
    return result;
  });

  const services = await launch(device);
  const saving = createItem(services, fieldsWith(), null, { pastedText: 'Order 7' });
  await expect(saving).rejects.toThrow('disk I/O error');
  await services.reminders.settled();

  const { db } = await phone.launch();
  const [{ localPath }] = await db.query('SELECT localPath FROM attachments');
  expect(fs.readFileSync(`${device.files.documents}/${localPath}`, 'utf8')).toBe('Order 7');
});

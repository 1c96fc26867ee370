import fs from 'node:fs';
import { readSettings } from '../../src/db/settings';
import { saveCategory } from '../../src/features/categories/changes';
import { createItem } from '../../src/features/editor/saveItem';
import { snoozeAlert } from '../../src/features/reminders/alertButtons';
import { sendTestReminder } from '../../src/features/reminders/testReminder';
import { deleteAllData, savePreferences } from '../../src/features/settings/changes';
import { edit, fieldsWith, runningApp } from '../support/runningApp';

test('Delete all leaves no row, file, notification or readable text', async () => {
  const { phone, services } = await runningApp();
  const { db, device } = services;
  const category = await saveCategory(services, { name: 'Secret hobby', color: '#4BAE8A' });
  const item = await createItem(
    services,
    fieldsWith({ notes: 'secret '.repeat(280) }),
    category.id,
    { pastedText: 'secret' },
  );
  await edit(services, item, { title: 'Secret club', notes: '' });
  await savePreferences(services, { defaultAlertTime: '18:30' });
  phone.notifications.setClock('2027-06-07T10:00Z');
  await snoozeAlert(services, phone.notifications.delivered[0].subject!);
  await sendTestReminder(services);
  fs.writeFileSync(`${device.files.temporary}/picked.pdf`, 'secret');
  fs.writeFileSync(`${device.files.documents}/DOCUMENT_SCAN_0_1.jpg`, 'secret');
  phone.openWithApp(`${device.files.temporary}/picked.pdf`);
  expect(fs.readFileSync(phone.databasePath(), 'latin1')).toMatch(/secret/i);

  await deleteAllData(services);
  await services.reminders.settled();

  for (const { name } of await db.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'settings'",
  )) {
    expect(await db.query(`SELECT * FROM ${name}`)).toEqual([]);
  }
  expect(await readSettings(db)).toMatchObject({ defaultAlertTime: '09:00' });
  expect(phone.storedFiles()).toEqual([]);
  expect([...phone.notifications.pending(), ...phone.notifications.delivered]).toEqual([]);
  expect(fs.readFileSync(phone.databasePath(), 'latin1')).not.toMatch(/secret|pasted/i);
});

import fs from 'node:fs';
import { ITEM_TYPES, OUTCOMES, STATUSES } from '@betimes/shared/item/kinds';
import { itemFieldsSchema } from '@betimes/shared/schemas/item';
import { MIGRATIONS } from '../../src/db/migrations';
import type { Services } from '../../src/store/services';
import { newPhone, runningApp } from '../support/runningApp';
import { getFixturePaths, readStoredData } from './fixtureFiles';

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

const readExpectedData = (version: number) =>
  JSON.parse(fs.readFileSync(getFixturePaths(version).expected, 'utf8'));

const readSchema = ({ db }: Services) =>
  db.query('SELECT name, sql FROM sqlite_schema ORDER BY name');

async function launchFixture(version: number) {
  const phone = newPhone();
  fs.cpSync(getFixturePaths(version).container, phone.container, { recursive: true });
  return { phone, services: await phone.launch() };
}

describe.each(VERSIONS)('the version %i fixture (npm run fixture:database)', (version) => {
  test('exists', () => {
    expect(fs.existsSync(getFixturePaths(version).container)).toBe(true);
  });

  test('opens with every record and file', async () => {
    const { services } = await launchFixture(version);
    expect(await readStoredData(services)).toMatchObject(readExpectedData(version));
  });

  test('migrates to the schema of a fresh install', async () => {
    const migrated = await launchFixture(version);
    const fresh = await runningApp();
    expect(await readSchema(migrated.services)).toEqual(await readSchema(fresh.services));
  });

  test('schedules its snooze and its next reminders', async () => {
    const { phone } = await launchFixture(version);
    expect(phone.pendingTimes().slice(0, 4)).toEqual([
      '2027-06-02T07:00Z',
      '2027-06-03T07:00Z',
      '2027-06-04T07:00Z',
      '2027-06-16T16:30Z',
    ]);
  });
});

describe('the latest fixture', () => {
  const readDistinctValues = (field: string) =>
    new Set(readExpectedData(MIGRATIONS.length).items.map((item) => String(item[field])));

  test.each([
    ['type', ITEM_TYPES],
    ['status', STATUSES],
    ['outcome', [...OUTCOMES, 'null']],
  ])('has an item of every %s', (field, expected) => {
    expect(readDistinctValues(field)).toEqual(new Set(expected));
  });

  test('has at least two values of every item field', () => {
    const fields = Object.keys(itemFieldsSchema.shape);
    expect(fields.filter((field) => readDistinctValues(field).size < 2)).toEqual([]);
  });
});

import { defaultFields, FIRST_PREFERENCES } from '@betimes/shared/item/defaults';
import { createItem } from '../../src/features/editor/saveItem';
import { interceptDeviceCalls } from '../support/interceptDeviceCalls';
import { findByLabel, renderApp } from '../support/renderApp';
import { createTestPhone, type TestPhone } from '../support/testPhone';

function mockForbiddenImport(packageName: string): never {
  throw new Error(`${packageName} must be imported on first use, not at launch.`);
}
jest.mock('zod', () => mockForbiddenImport('zod'));
jest.mock('papaparse', () => mockForbiddenImport('papaparse'));
jest.mock('chrono-node/en', () => mockForbiddenImport('chrono-node'));
jest.mock('react-native-svg', () => mockForbiddenImport('react-native-svg'));

let phone: TestPhone;

// support/runningApp.ts can't be used here because it imports zod.
beforeEach(async () => {
  phone = createTestPhone();
  const services = await phone.launch();
  const requiredFields = { title: 'Film club', type: 'trial', deadlineDate: '2027-06-10' } as const;
  await createItem(
    services,
    { ...defaultFields(FIRST_PREFERENCES, 'USD'), ...requiredFields },
    null,
  );
  await services.reminders.settled();
});

afterEach(() => phone.dispose());

test('a launch imports no library for validation, CSV, quick add or charts', async () => {
  await renderApp(phone);
  expect(await findByLabel(/^Film club, /)).toBeOnTheScreen();
});

test('the first list is shown even if no notification call ever resolves', async () => {
  const device = interceptDeviceCalls(phone.device, ({ name, proceed }) =>
    /^(scheduler|alerts)\./.test(name) ? new Promise(() => undefined) : proceed(),
  );
  await renderApp({ device });
  expect(await findByLabel(/^Film club, /)).toBeOnTheScreen();
});

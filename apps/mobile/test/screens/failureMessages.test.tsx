import { userEvent } from '@testing-library/react-native';
import { useOverlays } from '../../src/components/overlays/overlays';
import { exportBundle } from '../support/archives';
import { interceptDeviceCalls } from '../support/interceptDeviceCalls';
import {
  enterText,
  findByLabel,
  findByText,
  performAccessibilityAction,
  pressControl,
  pressControls,
  renderApp,
} from '../support/renderApp';
import { runningApp } from '../support/runningApp';
import { seedSampleData, writePickedFile } from '../support/seedSampleData';

const TRIAL_ROW = /^Film club 🎬, Trial/;

let app: Awaited<ReturnType<typeof runningApp>>;
let bundle: Buffer;
let failingCallName: string | null;

beforeEach(async () => {
  app = await runningApp();
  const items = await seedSampleData(app.services);
  bundle = await exportBundle(app, items.trial.id);

  failingCallName = 'db.commit';
  const device = interceptDeviceCalls(app.phone.device, ({ name, proceed }) =>
    name === failingCallName ? Promise.reject(new Error('database or disk is full')) : proceed(),
  );
  useOverlays.setState(useOverlays.getInitialState());
  await renderApp({ device });
});

function setPickedFile(name: string, content: string | Buffer) {
  app.phone.picked = [writePickedFile(app.phone.device, name, content)];
}

async function openFileMenu() {
  await pressControl(TRIAL_ROW);
  await userEvent.longPress(await findByLabel('Terms #2.pdf'));
}

async function saveNewItem() {
  await pressControl('Add deadline');
  await enterText('Title', 'Music plan');
  await pressControls('7 days', 'Save');
}

test.each([
  { message: "Couldn't save this deadline", performAction: saveNewItem },
  {
    message: "Couldn't change this deadline",
    performAction: () => performAccessibilityAction(TRIAL_ROW, 'Mark done'),
  },
  {
    message: "Couldn't delete this deadline",
    performAction: () => pressControls(TRIAL_ROW, 'More', 'Delete', 'Delete'),
  },
  {
    message: "Couldn't attach “invoice.pdf”",
    async performAction() {
      setPickedFile('invoice.pdf', 'Invoice');
      await pressControls(TRIAL_ROW, 'Add attachment', 'Files');
    },
  },
  {
    message: "Couldn't save the name. Try again.",
    async performAction() {
      await openFileMenu();
      await pressControls('Rename', 'Save');
    },
  },
  {
    message: "Couldn't delete this file",
    async performAction() {
      await openFileMenu();
      await pressControls('Delete', 'Delete');
    },
  },
  {
    message: "Couldn't save the category. Try again.",
    async performAction() {
      await pressControls('Categories', 'Add category');
      await enterText('Name', 'Travel');
      await pressControl('Add');
    },
  },
  {
    message: "Couldn't delete the category",
    performAction: () => pressControls('Categories', 'Edit Streaming', 'Delete', 'Delete'),
  },
  {
    message: "Couldn't save the setting",
    performAction: () => pressControls('Settings', /^Default reminder days/, 'Days before: 14'),
  },
  {
    message: "Couldn't bring this file in",
    async performAction() {
      setPickedFile('Film club.zip', bundle);
      await pressControls('Settings', 'Import bundle', 'Import');
    },
  },
  {
    message: "Couldn't import. Nothing was added.",
    async performAction() {
      setPickedFile('Deadlines.csv', 'title,type,deadlineDate\nDesk lamp,warranty,2028-01-15\n');
      await pressControls('Settings', 'Import CSV', 'Import 1 deadline');
    },
  },
  {
    message: "Couldn't delete everything",
    async performAction() {
      await pressControls('Settings', 'Delete all data');
      await enterText('Type DELETE to confirm', 'DELETE');
      await pressControl('Delete everything');
    },
  },
])('a failed commit shows "$message"', async ({ message, performAction }) => {
  await performAction();
  expect(await findByText(message)).toBeOnTheScreen();
});

test.each([
  { message: "Couldn't share this bundle", labels: [TRIAL_ROW, 'More', 'Share bundle'] },
  { message: "Couldn't make the backup", labels: ['Settings', /^Back up everything/] },
  { message: "Couldn't export", labels: ['Settings', 'Export CSV'] },
])('a failed file write shows "$message"', async ({ message, labels }) => {
  failingCallName = 'files.writeText';
  await pressControls(...labels);
  expect(await findByText(message)).toBeOnTheScreen();
});

test('a failure to schedule shows a warning on the saved item', async () => {
  failingCallName = 'scheduler.schedule';
  await saveNewItem();
  await findByLabel('Add attachment');
  expect(await findByText("Some reminders couldn't be set")).toBeOnTheScreen();
});

test('a failed save keeps the draft, so that a retry stores it', async () => {
  await saveNewItem();
  await findByText('Your iPhone is out of space. Free some and try again.');

  failingCallName = null;
  await pressControl('Save');
  await findByLabel('Add attachment');
  expect(await findByText('Music plan')).toBeOnTheScreen();
});

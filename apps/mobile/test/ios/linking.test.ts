import { createLinks } from '../../src/device/ios/links';
import { createOpenedFiles } from '../../src/device/ios/openedFiles';
import { fakeLinking } from './fakes/reactNative';

const INBOX = '/var/mobile/Documents/Inbox';
const inboxUrl = (name) => `file:///private${INBOX}/${name}`;

function listenOnce(openedFiles) {
  const heard = [];
  openedFiles.onOpen((path) => heard.push(path))();
  return heard;
}

test('the file that starts the app is known before anyone listens, and handed over once', async () => {
  const openedFiles = createOpenedFiles(fakeLinking(inboxUrl('Desk%20lamp.zip')).linking);
  expect(await openedFiles.received()).toEqual([`${INBOX}/Desk lamp.zip`]);
  expect(listenOnce(openedFiles)).toEqual([`${INBOX}/Desk lamp.zip`]);
  expect(await openedFiles.received()).toEqual([`${INBOX}/Desk lamp.zip`]);
  expect(listenOnce(openedFiles)).toEqual([]);
});

test('files opened while the app runs arrive in order, heard or not', () => {
  const { linking, openWithApp } = fakeLinking();
  const openedFiles = createOpenedFiles(linking);
  const heard = [];
  openWithApp(inboxUrl('a.zip'));
  openedFiles.onOpen((path) => heard.push(path));
  openWithApp(inboxUrl('b.zip'));
  expect(heard).toEqual([`${INBOX}/a.zip`, `${INBOX}/b.zip`]);
});

test.each([null, 'https://shop.example/a.zip'])('a launch with %s brings no file', async (url) => {
  expect(await createOpenedFiles(fakeLinking(url).linking).received()).toEqual([]);
});

test.each([
  ['https://shop.example/a?to=%2Fhome&b=1#plan', 'https://shop.example/a?to=%2Fhome&b=1#plan'],
  ['https://shop.example/ü?to=%2Fhome#plan', 'https://shop.example/%C3%BC?to=%2Fhome#plan'],
  ['https://shop.example/50%off#plan', 'https://shop.example/50%25off#plan'],
])('%s opens with its escapes and its fragment whole', async (link, expected) => {
  const { linking, opened } = fakeLinking();
  await createLinks(linking).open(link);
  expect(opened).toEqual([expected]);
});

test("the app's page in Settings opens", async () => {
  const { linking, opened } = fakeLinking();
  await createLinks(linking).openSettings();
  expect(opened).toEqual(['app-settings:']);
});

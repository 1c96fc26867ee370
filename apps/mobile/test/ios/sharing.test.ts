import { writeFileSync } from 'node:fs';
import { createSharing } from '../../src/device/ios/sharing';
import { createContainer } from './fakes/container';
import { rejection } from './fakes/rejection';
import { fakeSharing } from './fakes/sharing';

let container;
beforeEach(() => void (container = createContainer()));
afterEach(() => container.remove());

function setUp(name, owner = 'shares') {
  const path = `${container.caches}/${name}`;
  writeFileSync(path, 'proof');
  const fake = fakeSharing(owner);
  return { ...fake, path, sharing: createSharing(fake.libraries, (show) => show()) };
}

test('the recipient gets the file under its name on disk', async () => {
  const { sharing, sent, path } = setUp('Café 50% #2?.zip');
  expect(await sharing.share(path)).toBe('shared');
  expect(sent).toEqual([{ name: 'Café 50% #2?.zip', content: 'proof' }]);
});

test('closing the share sheet is no error', async () => {
  const { sharing, path } = setUp('a.zip', 'cancels');
  expect(await sharing.share(path)).toBe('dismissed');
});

test('Quick Look shows the file under the given title', async () => {
  const { sharing, shown, path } = setUp('50% #2.docx');
  await sharing.quickLook(path, 'Terms');
  expect(shown).toEqual([{ path, title: 'Terms' }]);
});

test("a type that Quick Look can't show is told apart from its other failures", async () => {
  const { sharing, libraries, path } = setUp('a.xyz');
  await expect(sharing.quickLook(path, 'A')).rejects.toMatchObject({ fault: 'unsupported' });
  libraries.viewDocument = () => Promise.reject(rejection('NULL_PRESENTER'));
  await expect(sharing.quickLook(path, 'A')).rejects.toEqual(rejection('NULL_PRESENTER'));
});

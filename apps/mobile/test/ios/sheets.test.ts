import { createPickers } from '../../src/device/ios/pickers';
import { createSharing } from '../../src/device/ios/sharing';
import { createSheets } from '../../src/device/ios/sheets';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A sheet that settles at once and then slides away. iOS drops one presented meanwhile. */
function slidingSheets() {
  let isSliding = false;
  return (outcome) => () => {
    if (isSliding) return new Promise(() => {});
    isSliding = true;
    setTimeout(() => (isSliding = false), 500);
    return outcome instanceof Error ? Promise.reject(outcome) : Promise.resolve(outcome);
  };
}

test.each(['picked', new Error('failed')])(
  'a sheet can follow straight after %s',
  async (first) => {
    const present = createSheets();
    const sheet = slidingSheets();
    const outcomes = [];
    void (async () => {
      outcomes.push(await present(sheet(first), 'busy').catch((error) => error));
      outcomes.push(await present(sheet('shared'), 'busy'));
    })();
    await jest.runAllTimersAsync();
    expect(outcomes).toEqual([first, 'shared']);
  },
);

test('while one sheet is up, no request opens another, then or later', async () => {
  let close;
  const show = jest.fn(() => new Promise((resolve) => (close = resolve)));
  const present = createSheets();
  const pickers = createPickers(
    { photos: show, scanner: { scanDocument: show }, files: show },
    present,
  );
  const sharing = createSharing({ share: { open: show }, viewDocument: show }, present);

  const first = sharing.share('/a.csv');
  const others = await Promise.all([
    sharing.share('/a.csv'),
    sharing.quickLook('/a.txt', 'A'),
    pickers.photos(1),
    pickers.scan(),
    pickers.files(),
    pickers.fileToImport('zip'),
  ]);
  expect(others).toEqual(['dismissed', undefined, [], [], [], []]);

  close({ success: true });
  await jest.runAllTimersAsync();
  expect(await first).toBe('shared');
  expect(show).toHaveBeenCalledTimes(1);
});

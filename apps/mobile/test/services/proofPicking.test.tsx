// The outcomes of a pick that a browser's file chooser can't produce.
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useOverlays } from '../../src/components/overlays/overlays';
import { DeviceError } from '../../src/device/errors';
import { offerToAttach } from '../../src/features/proof/offerToAttach';
import { itemForProof } from '../support/proof';

const OpenSheet = () => useOverlays(({ sheet }) => (sheet?.isOpen ? sheet.content : null));

const tap = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

async function attachFrom({ services, item }, source: string) {
  void offerToAttach(services, item.id, 'Add attachment');
  await render(<OpenSheet />);
  await tap(source);
}

test('a denied camera explains itself and offers Settings', async () => {
  const app = await itemForProof();
  app.phone.device.pickers.scan = () => Promise.reject(new DeviceError('camera-unavailable'));
  await attachFrom(app, 'Scan document');

  expect(await screen.findByText(/turn on Camera for Betimes/)).toBeVisible();
  await tap('Open Settings');
  expect(app.phone.openedLinks).toEqual(['app-settings:']);
});

test('the photo library offers only as many photos as there is room for', async () => {
  const app = await itemForProof();
  await app.attach([app.picked('a.pdf'), app.picked('b.pdf')]);
  const photos = jest.spyOn(app.phone.device.pickers, 'photos');
  await attachFrom(app, 'Photo library');
  expect(photos).toHaveBeenCalledWith(8);
});

test('a full disk gives an error that names the file and says what to do', async () => {
  const app = await itemForProof();
  app.phone.picked = [app.picked('bill.pdf')];
  app.phone.device.files.move = () => Promise.reject(new Error('No space left on device'));
  await attachFrom(app, 'Files');

  await waitFor(() =>
    expect(useOverlays.getState().toast).toEqual({
      message: "Couldn't attach “bill.pdf”",
      detail: expect.stringContaining('free space'),
      isError: true,
    }),
  );
});

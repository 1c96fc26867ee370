import { App } from '@betimes/mobile/app/App';
import type { Device } from '@betimes/mobile/src/device/device';
import { createRoot } from 'react-dom/client';
import { appReady } from './appReady';
import { createBrowserDevice } from './device';
import { Phone } from './phone/Phone';
import { usePhone } from './phone/state';

function Preview({ device }: { device: Device }) {
  const textScale = usePhone((phone) => phone.textScale);
  return (
    <Phone>
      <App device={device} textScale={textScale} onReady={appReady} />
    </Phone>
  );
}

export function showPreview(openDatabase: Device['openDatabase']): void {
  createRoot(document.getElementById('app')!).render(
    <Preview device={createBrowserDevice(openDatabase)} />,
  );
}

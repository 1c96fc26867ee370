// What `window.betimes` offers. scripting.ts makes each call wait for the app.
import { appServices } from './appReady';
import { scheduler } from './stand-ins/scheduler';

export { setClock, setPermission, setTextScale, setZone } from './phone/controls';
export { seed } from './seed';
export { loadSampleData } from './sampleData';
export { enterForeground as foreground } from './stand-ins/foreground';
export { openWithApp as openFile, setLaunchFile } from './stand-ins/openedFiles';

export async function pending() {
  await (await appServices()).reminders.settled();
  return (await scheduler.listPending()).map(({ title, body, fireAt }) => ({
    title,
    body,
    fireAt,
  }));
}

import { appServices } from './appReady';

type Calls = typeof import('./scriptCalls');

// A phone has all its code on board. Fetching the rest of the main job's as soon as the list is
// up lets the preview add, edit and delete with the network off too.
const codeOnBoard = appServices().then(() =>
  Promise.all([import('./scriptCalls'), import('@betimes/mobile/src/features/editor/checkDraft')]),
);

/** A call can be made at any moment. It waits for the app, and resolves once scheduling has settled. */
const whenSettled =
  <Args extends unknown[], Result>(pick: (calls: Calls) => (...args: Args) => Result) =>
  async (...args: Args): Promise<Awaited<Result>> => {
    const [{ reminders }, [calls]] = await Promise.all([appServices(), codeOnBoard]);
    const result = await pick(calls)(...args);
    await reminders.settled();
    return result;
  };

export const scripting = {
  ready: async () => void (await codeOnBoard),
  seed: whenSettled((calls) => calls.seed),
  pending: whenSettled((calls) => calls.pending),
  loadSampleData: whenSettled((calls) => calls.loadSampleData),
  setClock: whenSettled((calls) => calls.setClock),
  setZone: whenSettled((calls) => calls.setZone),
  setPermission: whenSettled((calls) => calls.setPermission),
  setTextScale: whenSettled((calls) => calls.setTextScale),
  foreground: whenSettled((calls) => calls.foreground),
  openFile: whenSettled((calls) => calls.openFile),
  setLaunchFile: whenSettled((calls) => calls.setLaunchFile),
};

declare global {
  interface Window {
    betimes: typeof scripting;
  }
}

import { EventEmitter } from 'node:events';
import type { AppStateStatus, EventSubscription } from 'react-native';
import type { AppStateLibrary } from '../../../src/device/ios/foreground';
import type { LinksLibrary } from '../../../src/device/ios/links';
import type { OpenedFilesLibrary } from '../../../src/device/ios/openedFiles';

function subscribe(events: EventEmitter, name: string, listener: (...args: never) => unknown) {
  const call = (...args: unknown[]) => listener(...(args as never));
  events.on(name, call);
  return { remove: () => void events.off(name, call) } satisfies EventSubscription;
}

/** A link with any character that isn't allowed is escaped whole, "%" and "#" included. */
const asIosReadsIt = (url: string) =>
  /[^\x21-\x7e]|["<>\\^`{|}]|%(?![\da-f]{2})/i.test(url)
    ? encodeURI(url).replaceAll('#', '%23')
    : url;

/** Linking. The launch URL is given on every call, and an event that nobody hears is lost. */
export function fakeLinking(launchUrl: string | null = null) {
  const events = new EventEmitter();
  const opened: string[] = [];
  const linking: OpenedFilesLibrary & LinksLibrary = {
    getInitialURL: () => new Promise((resolve) => setImmediate(() => resolve(launchUrl))),
    addEventListener: (name, listener) => subscribe(events, name, listener),
    openURL: async (url) => void opened.push(asIosReadsIt(url)),
    openSettings: async () => void opened.push('app-settings:'),
  };
  return { linking, opened, openWithApp: (url: string) => events.emit('url', { url }) };
}

export function fakeAppState(currentState: AppStateStatus) {
  const events = new EventEmitter();
  const appState: AppStateLibrary = {
    currentState,
    addEventListener: (name, listener) => subscribe(events, name, listener),
  };
  function passThrough(...states: AppStateStatus[]) {
    for (const state of states) {
      appState.currentState = state;
      events.emit('change', state);
    }
  }
  return { appState, passThrough };
}

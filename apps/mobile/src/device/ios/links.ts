import type { Linking } from 'react-native';
import type { Device } from '../device';

export type LinksLibrary = Pick<typeof Linking, 'openURL' | 'openSettings'>;

// Given one character that needs escaping, the native side escapes the whole link again,
// its own escapes and its "#" included.
const escaped = (url: string) => encodeURI(url).replace(/%25(?=[\da-f]{2})/gi, '%');

export const createLinks = (linking: LinksLibrary): Device['links'] => ({
  async open(url) {
    await linking.openURL(escaped(url));
  },
  openSettings: () => linking.openSettings(),
});

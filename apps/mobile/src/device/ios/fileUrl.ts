const SCHEME = 'file://';

/**
 * On a phone /var is a link to /private/var, and iOS gives either spelling, some with a final
 * slash. The app compares paths, so it sees only one.
 */
export const canonicalPath = (path: string): string =>
  path.replace(/^\/private(?=\/var\/)/, '').replace(/\/$/, '');

export const isFileUrl = (url: string): boolean => url.startsWith(SCHEME);

// React Native's URL class can't read file URLs, so these two work on the text.
export const pathFromUrl = (url: string): string =>
  canonicalPath(decodeURIComponent(url.slice(SCHEME.length)));

export const urlFromPath = (path: string): string =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

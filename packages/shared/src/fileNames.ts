import { LIMITS } from './limits';
import { shorten, storableText } from './text';

// A name may take 255 bytes on disk, and a character takes up to four.
const LONGEST_STEM = 60;

/** The extension in lower case, without its dot. Empty unless it is plain letters and digits. */
export const extensionOf = (name: string): string =>
  /[^/]\.([a-z0-9]{1,10})$/i.exec(name)?.[1]?.toLowerCase() ?? '';

/** The owner's text as a name that is safe on any disk and ends in `extension`, if there is one. */
export function safeFileName(text: string, extension: string): string {
  const suffix = extension ? `.${extension}` : '';
  const ownSuffix = suffix && text.toLowerCase().endsWith(suffix) ? text.slice(-suffix.length) : '';
  const stem = Array.from(text.slice(0, text.length - ownSuffix.length), (character) =>
    character < ' ' || '/\\:*?"<>|'.includes(character) ? '-' : character,
  ).join('');
  // A leading dot would hide the file, or name the folder above.
  return (
    (shorten(stem.replace(/^[.\s]+/, ''), LONGEST_STEM).trim() || 'File') + (ownSuffix || suffix)
  );
}

/**
 * A picked file's name as the app shows it: on one line, within the limit, and ending in the
 * stored file's extension, which differs from its own once an image is compressed.
 */
export function shownFileName(picked: string, extension: string): string {
  const name = storableText(picked)
    .replace(/[\t\n\r]+/g, ' ')
    .trim();
  const own = extensionOf(name);
  const stem = own ? name.slice(0, -own.length - 1) : name;
  const suffix = extension && extension !== own ? `.${extension}` : name.slice(stem.length);
  return (shorten(stem, LIMITS.fileName - suffix.length) || 'File') + suffix;
}

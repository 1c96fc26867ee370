import { extensionOf } from './fileNames';

/** The types that the app draws itself, by extension. */
const DRAWN_TYPES = new Map([
  ['pdf', 'application/pdf'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['webp', 'image/webp'],
]);

/** The type that a name's extension stands for, if it is one that the app draws. */
export const drawnTypeOf = (name: string): string | undefined => DRAWN_TYPES.get(extensionOf(name));

export type FileKind = 'image' | 'pdf' | 'other';

export function kindOf(mimeType: string): FileKind {
  if (mimeType === 'application/pdf') return 'pdf';
  return [...DRAWN_TYPES.values()].includes(mimeType) ? 'image' : 'other';
}

import { z } from 'zod';
import { isIsoDate } from '../calendar';
import type { defaultFields } from '../item/defaults';
import { LIMITS } from '../limits';
import { attachmentFieldsSchema, type AttachmentFields } from '../schemas/attachment';
import { instant } from '../schemas/fields';
import { itemFieldsSchema, type ItemFields } from '../schemas/item';
import { shorten } from '../text';
import { FORMAT_VERSIONS, createArchiveRefusal, type ArchiveKind } from './format';
import type { Entry } from './listing';

/** An attachment, and the entry that holds its bytes. */
export interface ArchivedFile extends AttachmentFields {
  entry: Entry;
}

export type FieldDefaults = ReturnType<typeof defaultFields>;

/** A year past 9999 is written in another form, which a later backup couldn't bring back. */
export const realInstant = instant.refine((text) => isIsoDate(text.slice(0, 10)));

const { fileName, mimeType, source } = attachmentFieldsSchema.shape;

/** An odd label is no reason to lose a file. Its size is taken from its entry. */
export const fileRecordSchema = z.object({
  fileName: z
    .string()
    .overwrite((name) => shorten(name, LIMITS.fileName))
    .pipe(fileName),
  mimeType: mimeType.catch('application/octet-stream'),
  source: source.catch('file'),
});

export function checked<Output>(kind: ArchiveKind, schema: z.ZodType<Output>, value: unknown) {
  // Rules that have no words of their own for the owner get none from zod either.
  const result = schema.safeParse(value, { error: () => ' ' });
  if (result.success) return result.data;
  const rule = result.error.issues[0]?.message ?? '';
  throw createArchiveRefusal(kind, `Some of its details are missing or wrong. ${rule}`.trim());
}

export function parseJson(kind: ArchiveKind, text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw createArchiveRefusal(kind);
  }
}

const versioned = z.looseObject({ formatVersion: z.int().min(1).default(1) });

export function parseManifest(kind: ArchiveKind, text: string): object {
  const manifest = checked(kind, versioned, parseJson(kind, text));
  if (manifest.formatVersion > FORMAT_VERSIONS[kind])
    throw createArchiveRefusal(
      kind,
      'It comes from a newer version of Betimes. Update the app to open it.',
    );
  return manifest;
}

/** Checks a record by the editor's rules. A field that is absent or null takes its default. */
export function fieldsOf(kind: ArchiveKind, record: object, defaults: FieldDefaults): ItemFields {
  const given = Object.entries(record).filter(([, value]) => value !== null);
  return checked(kind, itemFieldsSchema, { ...defaults, ...Object.fromEntries(given) });
}

export const lacksFile = (kind: ArchiveKind, name: string) =>
  createArchiveRefusal(kind, `The file “${name}” is missing from it.`);

import { createKnownItems } from '@betimes/shared/csv/known';
import { readItems } from '@betimes/shared/csv/read';
import type { Choices, Pause, Reading, ReadItem } from '@betimes/shared/csv/reading';
import { notUtf8, readSheet, refuseIfTooLarge, type Sheet } from '@betimes/shared/csv/sheet/sheet';
import { Refusal } from '@betimes/shared/refusal';
import { readIdentities } from '../../db/csv';
import { readSettings } from '../../db/settings';
import { isFault } from '../../device/errors';
import type { Files, OnProgress } from '../../device/files';
import type { PickedFile } from '../../device/media';
import type { Services } from '../../store/services';
import { mapInSlices } from '../../store/slices';
import { addItems } from '../deadlines/addItems';
import { discard } from '../storage/paths';

interface CsvFile {
  name: string;
  sheet: Sheet;
}

/** What an import would do. Its `items` are only those that the app doesn't have yet. */
export interface CsvPreview extends Reading {
  file: CsvFile;
  choices: Choices;
  alreadyHere: ReadItem[];
}

/** Reports a stage as its part of the whole, and lets the screen draw. */
const pauseBetween =
  (from: number, to: number, onProgress?: OnProgress): Pause =>
  (fraction) => {
    onProgress?.(from + (to - from) * fraction);
    return new Promise((resolve) => setTimeout(resolve, 0));
  };

/** Splitting a file into cells takes about this much of the time. */
const SPLITTING = 0.1;

async function takeText(files: Files, path: string): Promise<string> {
  try {
    const info = await files.stat(path);
    if (!info?.isFile)
      throw new Refusal("This file can't be opened", 'Choose a CSV file that is on this iPhone.');
    refuseIfTooLarge(info.size);
    return await files.readText(path);
  } catch (error) {
    throw isFault(error, 'not-utf8') ? notUtf8() : error;
  } finally {
    await discard(files, [path]);
  }
}

export async function previewCsv(
  { db, device, live }: Services,
  file: CsvFile,
  choices: Choices,
  onProgress?: OnProgress,
): Promise<CsvPreview> {
  const context = {
    ...device.region(),
    today: live.getState().moment.today,
    preferences: await readSettings(db),
  };
  const reading = await readItems(
    file.sheet,
    context,
    choices,
    pauseBetween(SPLITTING, 1, onProgress),
  );

  const known = createKnownItems();
  await mapInSlices(await readIdentities(db), known.add);
  const isKnown = await mapInSlices(reading.items, ({ fields }) => known.claim(fields));
  return {
    ...reading,
    file,
    choices,
    items: reading.items.filter((_, index) => !isKnown[index]),
    alreadyHere: reading.items.filter((_, index) => isKnown[index]),
  };
}

/** Reads a picked file and deletes the copy. Nothing is written. */
export async function openCsv(
  services: Services,
  { path, name }: PickedFile,
  onProgress?: OnProgress,
): Promise<CsvPreview> {
  const text = await takeText(services.device.files, path);
  const sheet = await readSheet(text, pauseBetween(0, SPLITTING, onProgress));
  return previewCsv(services, { name: name ?? 'Your file', sheet }, {}, onProgress);
}

/** The progress once the statements are built. The transaction that follows reports none. */
const PROGRESS_BEFORE_COMMIT = 0.5;

const importsByFile = new WeakMap<CsvFile, Promise<void>>();

/** Saves `items` in one transaction. Idempotent for each `file`, unless the import fails. */
export function importCsv(
  services: Services,
  { file, items }: CsvPreview,
  onProgress?: OnProgress,
): Promise<void> {
  const existingImport = importsByFile.get(file);
  if (existingImport) return existingImport;

  const entries = items.map(({ fields, category }) => ({
    fields,
    category: category ? { name: category } : null,
  }));
  const newImport = addItems(services, entries, (fraction) =>
    onProgress?.(fraction * PROGRESS_BEFORE_COMMIT),
  );
  importsByFile.set(file, newImport);
  newImport.catch(() => importsByFile.delete(file));
  return newImport;
}

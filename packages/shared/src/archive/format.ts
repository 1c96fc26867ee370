import { Refusal } from '../refusal';

/** A bundle holds one item for someone else. A backup holds all that the app stores. */
export type ArchiveKind = 'bundle' | 'backup';

/** The file at an archive's root that says what it is. */
export const MANIFESTS: Record<ArchiveKind, string> = {
  bundle: 'item.json',
  backup: 'backup.json',
};

/** Raise one only if earlier releases would misread the format: they refuse any later version. */
export const FORMAT_VERSIONS: Record<ArchiveKind, number> = { bundle: 1, backup: 1 };

export const FILES_FOLDER = 'files';

/** How the name of a backup's zip starts. */
export const BACKUP_NAME = 'Betimes backup';

/** A backup's items are split into pages, so that no one JSON text grows with their number. */
export const ITEMS_PER_PAGE = 250;
export const PAGES_FOLDER = 'items';
export const pagePath = (index: number): string => `${PAGES_FOLDER}/${index + 1}.json`;

export const createArchiveRefusal = (
  kind: ArchiveKind,
  reason = 'The file is damaged or incomplete, so try another copy.',
) => new Refusal(`This ${kind} can't be read`, reason);

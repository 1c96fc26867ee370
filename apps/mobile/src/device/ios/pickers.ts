import type { Pickers } from '../media';
import { pickFiles, type FilePickerLibrary } from './filePicker';
import { pickPhotos, type PhotoLibrary } from './photoPicker';
import { scanPages, type ScannerLibrary } from './scanner';
import type { PresentSheet } from './sheets';

interface PickerLibraries {
  photos: PhotoLibrary;
  scanner: ScannerLibrary;
  files: FilePickerLibrary;
}

export const createPickers = (libraries: PickerLibraries, present: PresentSheet): Pickers => ({
  photos: (limit) => present(() => pickPhotos(libraries.photos, limit), []),
  scan: () => present(() => scanPages(libraries.scanner), []),
  files: () => present(() => pickFiles(libraries.files, 'any'), []),
  fileToImport: (type) => present(() => pickFiles(libraries.files, type), []),
});

import type { PickedFile, Pickers } from '@betimes/mobile/src/device/media';
import { chooseFiles } from './chooser';
import { files } from './files';
import { toJpeg } from './images';
import { writeFile } from './opfs';

const PHOTO_EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/gif': 'gif',
};

async function copyDocument(file: File): Promise<PickedFile> {
  const folder = `${files.temporary}/${crypto.randomUUID()}`;
  const path = `${folder}/${file.name.replaceAll('\\', '_')}`;
  await files.makeFolder(folder);
  await writeFile(path, file);
  return { path, name: file.name, mimeType: file.type || null };
}

async function copyImage(image: Blob, folder: string): Promise<PickedFile> {
  const path = `${folder}/${crypto.randomUUID()}.${PHOTO_EXTENSIONS[image.type]}`;
  await writeFile(path, image);
  return { path, name: null, mimeType: image.type };
}

const copyPhoto = async (file: File) =>
  copyImage(file.type in PHOTO_EXTENSIONS ? file : await toJpeg(file), files.temporary);

const copyScan = async (file: File) =>
  copyImage(file.type === 'image/jpeg' ? file : await toJpeg(file), files.documents);

const chooseImages = () => chooseFiles({ accept: 'image/*', multiple: true });

export const pickers: Pickers = {
  photos: async (limit) => Promise.all((await chooseImages()).slice(0, limit).map(copyPhoto)),
  scan: async () => Promise.all((await chooseImages()).map(copyScan)),
  files: async () => Promise.all((await chooseFiles({ multiple: true })).map(copyDocument)),
  fileToImport: async (type) =>
    Promise.all((await chooseFiles({ accept: `.${type}` })).map(copyDocument)),
};

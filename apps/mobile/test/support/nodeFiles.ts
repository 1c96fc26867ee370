import fs from 'node:fs';
import { DeviceError } from '../../src/device/errors';
import type { Files } from '../../src/device/files';

function infoOf(path: string) {
  const stats = fs.statSync(path);
  return { size: stats.size, isFile: stats.isFile() };
}

/** Real files in the layout of an iOS container. */
export function createNodeFiles(container: string): Files {
  const roots = {
    documents: `${container}/Documents`,
    caches: `${container}/Library/Caches`,
    temporary: `${container}/tmp`,
  };
  for (const root of Object.values(roots)) fs.mkdirSync(root, { recursive: true });

  return {
    ...roots,
    stat: async (path) => (fs.existsSync(path) ? infoOf(path) : null),
    list: async (folder) =>
      fs.existsSync(folder)
        ? fs.readdirSync(folder).map((name) => ({ name, ...infoOf(`${folder}/${name}`) }))
        : [],
    makeFolder: async (path) => void fs.mkdirSync(path, { recursive: true }),
    copy: async (from, to) => fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL),
    async move(from, to) {
      if (fs.existsSync(to)) throw new Error(`${to} already exists.`);
      fs.renameSync(from, to);
    },
    remove: async (path) => fs.rmSync(path, { recursive: true, force: true }),
    async readText(path) {
      const bytes = fs.readFileSync(path);
      try {
        return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
      } catch (error) {
        throw new DeviceError('not-utf8', error);
      }
    },
    writeText: async (path, text) => fs.writeFileSync(path, text),
    appendText: async (path, text) => fs.appendFileSync(path, text),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(container);
      return bavail * bsize;
    },
  };
}

/** Every file beneath a folder, as sorted relative paths. */
export const filesUnder = (folder: string): string[] =>
  fs
    .readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => infoOf(`${folder}/${path}`).isFile)
    .sort();

// Absolute paths over the browser's origin private file system.

declare global {
  // Browsers have these, but TypeScript's DOM types don't.
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
    createSyncAccessHandle(): Promise<{ close(): void }>;
  }
}

export const ROOTS = { documents: '/Documents', caches: '/Caches', temporary: '/tmp' };

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
export const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/')) || '/';

export async function folderAt(path: string, { create = false } = {}) {
  if (!path.startsWith('/')) throw new Error(`${path} is not a plain, absolute path.`);
  let folder = await navigator.storage.getDirectory();
  let reached = '';
  for (const name of path.split('/').filter(Boolean)) {
    reached += `/${name}`;
    // iOS makes the roots for an app, so here they are there as soon as they are asked for.
    const isRoot = Object.values(ROOTS).includes(reached);
    folder = await folder.getDirectoryHandle(name, { create: create || isRoot });
  }
  return folder;
}

export async function fileAt(path: string, { create = false } = {}) {
  return (await folderAt(parentOf(path))).getFileHandle(nameOf(path), { create });
}

function nullIfAbsent(error: unknown): null {
  const absent = ['NotFoundError', 'TypeMismatchError'];
  if (error instanceof DOMException && absent.includes(error.name)) return null;
  throw error;
}

/** The file or folder at the path, or null. */
export const entryAt = async (path: string) =>
  (await fileAt(path).catch(nullIfAbsent)) ?? folderAt(path).catch(nullIfAbsent);

/** A File that reads from disk on demand. */
export const readFile = async (path: string) => (await fileAt(path)).getFile();

/** A stream that replaces the file's contents when it is closed. */
export const openForWriting = async (path: string) =>
  (await fileAt(path, { create: true })).createWritable();

export async function writeFile(path: string, content: Blob | string): Promise<void> {
  const stream = await openForWriting(path);
  await stream.write(content);
  await stream.close();
}

/** Every file at any depth, with its path from the folder. */
export async function* filesBeneath(
  folder: FileSystemDirectoryHandle,
  prefix = '',
): AsyncGenerator<{ path: string; handle: FileSystemFileHandle }> {
  for await (const handle of folder.values()) {
    const path = prefix + handle.name;
    if (handle.kind === 'file') yield { path, handle };
    else yield* filesBeneath(handle, `${path}/`);
  }
}

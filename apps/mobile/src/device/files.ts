// Every path here is plain and absolute: no file:// and no percent-encoding.

export interface FileInfo {
  size: number;
  isFile: boolean;
}

export interface FolderEntry extends FileInfo {
  name: string;
}

export interface Files {
  /** Kept and backed up. The scanner and iOS's Inbox leave their copies here too. */
  readonly documents: string;
  /** For the app's working files. iOS and libraries keep folders of their own in it. */
  readonly caches: string;
  /** Where the pickers leave their copies. */
  readonly temporary: string;
  /** Null if nothing is there. */
  stat(path: string): Promise<FileInfo | null>;
  /** One level deep. Empty if the folder isn't there. */
  list(folder: string): Promise<FolderEntry[]>;
  /** Makes its parents too. An existing folder is fine. */
  makeFolder(path: string): Promise<void>;
  /** Rejects if `to` exists or its folder doesn't. A failure can leave part of `to` behind. */
  copy(from: string, to: string): Promise<void>;
  /** Rejects if `to` exists or its folder doesn't. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all that it holds. A missing one is fine. */
  remove(path: string): Promise<void>;
  /** A leading BOM may be kept. Rejects with the DeviceError `not-utf8` for other encodings. */
  readText(path: string): Promise<string>;
  /** Writes UTF-8 over any existing file. The folder must exist. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  freeBytes(): Promise<number>;
}

/** Files that the owner opens with the app. Each is a copy, which the app deletes after use. */
export interface OpenedFiles {
  /** Files that came while nobody listened, as on a cold start, are handed over first, once. */
  onOpen(listener: (path: string) => void): () => void;
  /** Every path received since the app started, whether or not it has been handed over. */
  received(): Promise<string[]>;
}

export interface ZipEntry {
  path: string;
  /** The unpacked size that the archive claims, which can be false. */
  size: number;
  compressedSize: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

/** Called with a fraction from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Works from disk to disk, so no archive passes through JavaScript memory. */
export interface Zip {
  /** Puts the folder's contents at the archive's root. `target` lies outside it, in a folder that exists. */
  pack(folder: string, target: string, onProgress?: OnProgress): Promise<void>;
  /** Rejects for a file that is no zip. */
  list(archive: string): Promise<ZipEntry[]>;
  /**
   * Extracts `entryNames`, and every entry under those that name a directory, into
   * `outputDirectory`, which it creates and which must be under `Files.caches`. It skips symlinks
   * and doesn't enforce declared sizes. A failure or an abort rejects and leaves partial output.
   */
  unpack(
    archivePath: string,
    outputDirectory: string,
    entryNames: string[],
    onProgress?: OnProgress,
    signal?: AbortSignal,
  ): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet and settles when it closes. The recipient sees the name on disk. */
  share(path: string): Promise<'shared' | 'dismissed'>;
  /** Goes by the path's extension. Rejects with the DeviceError `unsupported` if it can't show it. */
  quickLook(path: string, title: string): Promise<void>;
}

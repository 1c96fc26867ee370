/** A temporary copy, which the app moves or deletes. It can be missing or a folder, so stat it. */
export interface PickedFile {
  path: string;
  /** Null where iOS gives no name worth showing, as for photos and scans. */
  name: string | null;
  mimeType: string | null;
}

/** Each resolves once its sheet has closed, and resolves an empty list if the owner cancels. */
export interface Pickers {
  /** `limit` is at least 1. Each photo's extension and type match its bytes. */
  photos(limit: number): Promise<PickedFile[]>;
  /** One JPEG a page. Rejects with the DeviceError `camera-unavailable`. */
  scan(): Promise<PickedFile[]>;
  /** Any number of files, of any type. */
  files(): Promise<PickedFile[]>;
  /** At most one file. */
  fileToImport(type: 'zip' | 'csv'): Promise<PickedFile[]>;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface Images {
  /** The size when upright. Rejects for a file that is no image. */
  measure(path: string): Promise<PixelSize>;
  /** Writes an upright JPEG of exactly this size. */
  resize(from: string, to: string, size: PixelSize): Promise<void>;
  /** What `<Image>` takes as the `uri` of this file. */
  uri(path: string): Promise<string>;
}

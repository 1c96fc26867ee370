export type DeviceFault = 'not-utf8' | 'camera-unavailable' | 'unsupported';

/** A failure that the app tells apart from others, whichever library reported it. */
export class DeviceError extends Error {
  readonly fault: DeviceFault;

  constructor(fault: DeviceFault, cause?: unknown) {
    super(fault, { cause });
    this.name = 'DeviceError';
    this.fault = fault;
  }
}

export const isFault = (error: unknown, fault: DeviceFault): boolean =>
  error instanceof DeviceError && error.fault === fault;

/** Whether `error` has one of the messages that iOS and the file libraries use for a full disk. */
export const isFileSpaceError = (error: unknown): boolean =>
  /(no|enough|out of) space|quota/i.test(String(error));

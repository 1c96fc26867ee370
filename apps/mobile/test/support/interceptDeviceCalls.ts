import type { Database } from '../../src/device/database';
import type { Device } from '../../src/device/device';

export interface DeviceCall {
  /** `<interface>.<method>`, such as `files.copy` or `db.commit`. */
  name: string;
  args: unknown[];
  /** Invokes the underlying method. */
  proceed(): Promise<unknown>;
}

type Interceptor = (call: DeviceCall) => Promise<unknown>;

function wrapFunction(
  name: string,
  target: (...args: unknown[]) => unknown,
  interceptor: Interceptor,
) {
  return (...args: unknown[]) => interceptor({ name, args, proceed: async () => target(...args) });
}

function wrapMethods<Target extends object>(
  prefix: string,
  target: Target,
  interceptor: Interceptor,
) {
  const wrapped: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(target)) {
    if (typeof value === 'function') {
      wrapped[key] = wrapFunction(`${prefix}.${key}`, value, interceptor);
    }
  }
  return { ...target, ...wrapped };
}

/**
 * Returns a copy of `device` that routes every database, file, zip, image and notification call
 * through `interceptor`.
 */
export function interceptDeviceCalls(device: Device, interceptor: Interceptor): Device {
  const openDatabase = wrapFunction('db.open', device.openDatabase, interceptor);
  return {
    ...device,
    files: wrapMethods('files', device.files, interceptor),
    zip: wrapMethods('zip', device.zip, interceptor),
    images: wrapMethods('images', device.images, interceptor),
    scheduler: wrapMethods('scheduler', device.scheduler, interceptor),
    alerts: {
      ...device.alerts,
      permission: wrapFunction('alerts.permission', device.alerts.permission, interceptor),
    },
    openDatabase: async () => wrapMethods('db', (await openDatabase()) as Database, interceptor),
  } as Device;
}

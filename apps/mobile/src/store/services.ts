import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { GuardedDatabase } from '../db/guard';
import type { Device } from '../device/device';
import type { LiveState } from './live';

/** The running app, as every feature sees it. `launch` makes one. */
export interface Services {
  device: Device;
  db: GuardedDatabase;
  live: StoreApi<LiveState>;
  /** Runs work after all that was queued before it. The work must not queue more and wait for it. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  /** `inTurn` for work that writes: screens reread and reminders are brought up to date after it. */
  change<Result>(work: () => Promise<Result>): Promise<Result>;
  reminders: {
    /** Makes the phone's pending notifications match the database. Failure shows in `live`. */
    sync(): Promise<void>;
    /** Resolves once no sync is running or waiting. */
    settled(): Promise<void>;
  };
  /** This launch's folder for working files. Those of earlier launches are swept. */
  workFolder: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it.');
  return services;
}

export const useLive = <Value>(select: (state: LiveState) => Value): Value =>
  useStore(useServices().live, select);

export const useToday = () => useLive((state) => state.moment.today);
export const useFormat = () => useLive((state) => state.format);

/** The present as an ISO instant, for `createdAt` and its like. */
export const timestamp = ({ device }: Services): string =>
  new Date(device.clock.now()).toISOString();

import type { IsoDate } from '@betimes/shared/calendar';
import { createFormat, type Format, type Region } from '@betimes/shared/format';
import { momentAt, type Moment } from '@betimes/shared/reminders/occurrences';
import type { Permission } from '@betimes/shared/schemas/settings';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Device } from '../device/device';

/** What changes under the screens while the app runs. */
export interface LiveState {
  /** Goes up after each change to the database. */
  revision: number;
  /** At most a minute old. Services that act on the time use `presentMoment`. */
  moment: Moment;
  region: Region;
  format: Format;
  permission: Permission;
  /** The last day on which every reminder is set. Null if none is. */
  remindersThrough: IsoDate | null;
  /** Whether the last sync left the phone's reminders out of date. */
  remindersFailed: boolean;
}

export const presentMoment = ({ clock }: Device): Moment => momentAt(clock.now(), clock.zone());

export function createLiveState(device: Device): StoreApi<LiveState> {
  const region = device.region();
  return createStore<LiveState>(() => ({
    revision: 0,
    moment: presentMoment(device),
    region,
    format: createFormat(region),
    permission: 'unknown',
    remindersThrough: null,
    remindersFailed: false,
  }));
}

/** Reads the clock, the zone and the region again. */
export function rereadPhone(live: StoreApi<LiveState>, device: Device): void {
  const region = device.region();
  const sameRegion = shallow(region, live.getState().region);
  live.setState({
    moment: presentMoment(device),
    ...(!sameRegion && { region, format: createFormat(region) }),
  });
}

import { MINUTE_MS } from '@betimes/shared/calendar';
import { createFormat } from '@betimes/shared/format';
import { wallTimeAt } from '@betimes/shared/zone';
import { useMemo, useSyncExternalStore } from 'react';
import { clock } from '../stand-ins/clock';
import { regionOf } from '../stand-ins/region';
import { usePhone } from './state';

function onTick(listener: () => void) {
  const timer = setInterval(listener, 1000);
  const unsubscribe = usePhone.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The phone's date and time to the minute, with its zone and its region's way of writing them. */
export function useNow() {
  const minute = useSyncExternalStore(onTick, () => Math.floor(clock.now() / MINUTE_MS));
  const zone = useSyncExternalStore(onTick, clock.zone);
  const locale = usePhone((phone) => phone.locale);
  const format = useMemo(() => createFormat(regionOf(locale ?? navigator.language)), [locale]);
  return { ...wallTimeAt(minute * MINUTE_MS, zone), zone, format };
}

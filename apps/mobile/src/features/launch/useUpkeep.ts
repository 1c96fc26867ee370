import { MINUTE_MS } from '@betimes/shared/calendar';
import { useEffect } from 'react';
import { rereadPhone } from '../../store/live';
import { useServices } from '../../store/services';
import { resume } from './launch';

/** Keeps the date and the reminders current while the app is open, and each time it returns. */
export function useUpkeep(): void {
  const services = useServices();
  useEffect(() => {
    const { device, live, reminders } = services;
    let timer: ReturnType<typeof setTimeout>;

    function awaitNextMinute() {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (device.clock.now() % MINUTE_MS));
    }
    function tick() {
      const before = live.getState().moment;
      rereadPhone(live, device);
      const { today, zone } = live.getState().moment;
      if (today !== before.today || zone !== before.zone) void reminders.sync();
      awaitNextMinute();
    }

    awaitNextMinute();
    const unsubscribe = device.onForeground(() => {
      void resume(services);
      awaitNextMinute();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [services]);
}

import { addDays, HOUR_MS, isIsoDate } from '@betimes/shared/calendar';
import { instantAt } from '@betimes/shared/zone';
import { setClock } from '../phone/controls';
import { usePhone } from '../phone/state';
import { useNow } from '../phone/useNow';
import { clock } from '../stand-ins/clock';
import { useState, type SyntheticEvent } from 'react';

export function ClockControls() {
  const { date, time, zone } = useNow();
  const next = usePhone((phone) => phone.pending[0]);
  const isMoved = usePhone((phone) => phone.clockAhead !== 0);
  // Applied by "Set" alone: a date passed on the way while typing would fire its reminders.
  const [typed, setTyped] = useState<string | null>(null);
  const [typedDate = '', typedTime = ''] = typed?.split('T') ?? [];

  function moveTo(instant: string | number | null) {
    setTyped(null);
    setClock(instant);
  }

  function submit(event: SyntheticEvent) {
    event.preventDefault();
    moveTo(instantAt(typedDate, typedTime, zone));
  }

  return (
    <section aria-label="Clock">
      <form className="row" onSubmit={submit}>
        <input
          type="datetime-local"
          aria-label="Phone clock"
          max="2999-12-31T23:59"
          value={typed ?? `${date}T${time}`}
          onChange={(event) => setTyped(event.target.value)}
        />
        <button disabled={!isIsoDate(typedDate)}>Set clock</button>
      </form>
      <div className="buttons">
        <button onClick={() => moveTo(clock.now() + HOUR_MS)}>+1 hour</button>
        <button onClick={() => moveTo(instantAt(addDays(date, 1), time, zone))}>+1 day</button>
        <button onClick={() => moveTo(instantAt(addDays(date, 7), time, zone))}>+1 week</button>
        <button disabled={!isMoved} onClick={() => moveTo(null)}>
          Reset
        </button>
      </div>
      <button disabled={!next} onClick={() => next && moveTo(next.fireAt)}>
        Move to the next reminder
      </button>
    </section>
  );
}

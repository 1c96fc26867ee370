import type { DatePickerProps } from '@betimes/mobile/src/device/views';
import { isIsoDate } from '@betimes/shared/calendar';
import { useState } from 'react';
import './datePicker.css';
import { MonthGrid } from './MonthGrid';

export function DatePicker({ mode, value, onChange, label, scheme, accentColor }: DatePickerProps) {
  // Typing passes through values such as the year 0002, which the phone's picker never gives.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function type(text: string) {
    const isWhole = mode === 'date' ? isIsoDate(text) : text !== '';
    setUnfinished(isWhole ? null : text);
    if (isWhole) onChange(text);
  }

  return (
    <div className="date-picker" style={{ colorScheme: scheme }}>
      <input
        type={mode}
        aria-label={label}
        value={unfinished ?? value}
        max={mode === 'date' ? '2999-12-31' : undefined}
        style={{ outlineColor: accentColor }}
        onChange={(event) => type(event.target.value)}
        onBlur={() => setUnfinished(null)}
      />
      {mode === 'date' && <MonthGrid key={value.slice(0, 7)} value={value} onChange={onChange} />}
    </div>
  );
}

import { LIMITS } from '@betimes/shared/limits';
import { useState } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/FieldNotes';
import { askWholeNumber } from '../../components/overlays/askNumber';

const USUAL_DAYS = [0, 1, 3, 7, 14, 30];

interface Props {
  days: number[];
  /** Given sorted as they are stored, with the earliest reminder first. */
  onChange(days: number[]): void;
}

export function ReminderDayChips({ days, onChange }: Props) {
  const [wantedMore, setWantedMore] = useState(false);
  const isFull = days.length >= LIMITS.reminders;
  const offered = [...new Set([...USUAL_DAYS, ...days])].sort((a, b) => a - b);

  function toggle(day: number) {
    const others = days.filter((each) => each !== day);
    const isAdding = others.length === days.length;
    setWantedMore(isAdding && isFull);
    if (!isAdding) onChange(others);
    else if (!isFull) onChange([...days, day].sort((a, b) => b - a));
  }

  async function addOther() {
    if (isFull) return setWantedMore(true);
    const day = await askWholeNumber('Another reminder', 'Days before', 0, LIMITS.reminderDays);
    if (day !== undefined && !days.includes(day)) toggle(day);
  }

  return (
    <>
      <ChipGroup>
        {offered.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            text={String(day)}
            label={`Days before: ${day}`}
            selected={days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
        <Chip role="button" text="+" label="Custom reminder" onPress={addOther} />
      </ChipGroup>
      <FieldError
        message={
          wantedMore
            ? `Choose at most ${LIMITS.reminders} reminders. Turn one off first.`
            : undefined
        }
      />
    </>
  );
}

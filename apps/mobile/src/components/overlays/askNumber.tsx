import type { Length, Unit } from '@betimes/shared/calendar';
import { normalizeDigits } from '@betimes/shared/digits';
import { capitalised } from '@betimes/shared/words';
import { useState } from 'react';
import { Chip, ChipGroup } from '../Chip';
import { ask } from './dialogs';
import { Prompt, promptForText, type PromptResult } from './Prompt';

/** Keeps a length within the calendar, which ends with the year 2999. */
const MAX_YEAR_COUNT = 100;

const createNumberPromptProps = (label: string, min: number, max: number) => ({
  input: {
    label,
    placeholder: label,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
  } as const,
  submitLabel: 'Done',
  check(text: string): PromptResult<number> {
    const digits = normalizeDigits(text).trim();
    const value = /^\d+$/.test(digits) ? Number(digits) : NaN;
    return value >= min && value <= max
      ? { value }
      : { error: `Enter a whole number from ${min} to ${max}.` };
  },
});

export const askWholeNumber = (
  title: string,
  label: string,
  least: number,
  most: number,
  initial = '',
) => promptForText(title, { ...createNumberPromptProps(label, least, most), initial });

interface LengthQuestion {
  units: Unit[];
  most: number;
  initial: { count?: number; unit: Unit };
}

function LengthPrompt({
  units,
  most,
  initial,
  onDone,
}: LengthQuestion & { onDone(length: Length): void }) {
  const [unit, setUnit] = useState(initial.unit);
  const maxCount = unit === 'years' ? MAX_YEAR_COUNT : most;
  return (
    <Prompt
      {...createNumberPromptProps('How many', 1, maxCount)}
      initial={String(initial.count ?? '')}
      onDone={(count) => onDone({ count, unit })}
    >
      <ChipGroup>
        {units.map((each) => (
          <Chip
            key={each}
            text={capitalised(each)}
            selected={each === unit}
            onPress={() => setUnit(each)}
          />
        ))}
      </ChipGroup>
    </Prompt>
  );
}

/** Asks for a number and its unit. */
export const askLength = (title: string, question: LengthQuestion) =>
  ask<Length>(title, (close) => <LengthPrompt {...question} onDone={close} />);

import type { Length, Unit } from '@betimes/shared/calendar';
import { capitalised } from '@betimes/shared/words';
import { useState } from 'react';
import { Chip, ChipGroup } from '../Chip';
import { ask, Prompt, prompt, type Checked } from './dialogs';

const wholeNumber = (label: string, least: number, most: number) => ({
  input: {
    label,
    placeholder: label,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
  } as const,
  submitLabel: 'Done',
  check(text: string): Checked<number> {
    const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
    return value >= least && value <= most
      ? { value }
      : { error: `Enter a whole number from ${least} to ${most}.` };
  },
});

export const askWholeNumber = (
  title: string,
  label: string,
  least: number,
  most: number,
  initial = '',
) => prompt(title, { ...wholeNumber(label, least, most), initial });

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
  return (
    <Prompt
      {...wholeNumber('How many', 1, most)}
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

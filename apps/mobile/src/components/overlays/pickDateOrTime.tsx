import { useState } from 'react';
import type { DatePickerProps } from '../../device/views';
import { useServices } from '../../store/services';
import { useTheme } from '../../theme/theme';
import { Button } from '../Button';
import { ask } from './dialogs';

type Props = Pick<DatePickerProps, 'mode' | 'label' | 'value'> & {
  canClear: boolean;
  onDone(value: string | null): void;
};

function DateOrTimeForm({ value: initial, canClear, onDone, ...picker }: Props) {
  const { DatePicker } = useServices().device.views;
  const { scheme, colors } = useTheme();
  const [value, setValue] = useState(initial);
  return (
    <>
      <DatePicker
        {...picker}
        value={value}
        onChange={setValue}
        scheme={scheme}
        accentColor={colors.calm.text}
      />
      <Button kind="main" label="Done" onPress={() => onDone(value)} />
      {canClear && <Button kind="link" label="Clear date" onPress={() => onDone(null)} />}
    </>
  );
}

/** Asks for a date or a time, starting from `value`. Resolves null if the owner clears it. */
export function pickDateOrTime(
  mode: DatePickerProps['mode'],
  label: string,
  value: string,
  canClear = false,
) {
  return ask<string | null>(label, (close) => (
    <DateOrTimeForm mode={mode} label={label} value={value} canClear={canClear} onDone={close} />
  ));
}

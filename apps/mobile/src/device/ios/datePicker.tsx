import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { DatePickerProps, NativeViews } from '../views';

// The picker runs in UTC, so that neither the phone's zone nor a clock change can shift a value.
// A time sits on a modern day, because the library takes the instant 0 for unset.
const MODES = {
  date: {
    display: 'inline',
    toInstant: (date: string) => `${date}T12:00:00Z`,
    fromInstant: (iso: string) => iso.slice(0, 10),
  },
  time: {
    display: 'spinner',
    toInstant: (time: string) => `2020-01-01T${time}:00Z`,
    fromInstant: (iso: string) => iso.slice(11, 16),
  },
} as const;

export function createDatePicker(Picker: ComponentType<IOSNativeProps>): NativeViews['DatePicker'] {
  return function DatePicker(props: DatePickerProps) {
    const { display, toInstant, fromInstant } = MODES[props.mode];
    return (
      <Picker
        mode={props.mode}
        display={display}
        timeZoneName="UTC"
        value={new Date(toInstant(props.value))}
        onValueChange={(_event, date) => props.onChange(fromInstant(date.toISOString()))}
        accessibilityLabel={props.label}
        themeVariant={props.scheme}
        accentColor={props.accentColor}
        style={styles.picker}
      />
    );
  };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

import { radius, size, space } from '@betimes/theme';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';

export type InputProps = ComponentProps<typeof TextInput> & { label: string };

/** A text input with no frame of its own. */
export function BareInput({ label, style, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      accessibilityLabel={label}
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      selectionColor={colors.calm.fill}
      style={[useStyles().input, style]}
      {...props}
    />
  );
}

type Props = InputProps & { invalid?: boolean; leading?: ReactNode; trailing?: ReactNode };

/** A text input in a pill, or in a card if it is multiline. */
export function Input({ invalid, leading, trailing, onFocus, ...props }: Props) {
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        props.multiline && styles.card,
        !!trailing && styles.beforeButton,
        hasFocus && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {leading}
      <BareInput
        onFocus={(event) => {
          setHasFocus(true);
          onFocus?.(event);
        }}
        onBlur={() => setHasFocus(false)}
        style={props.multiline && styles.lines}
        {...props}
      />
      {trailing}
    </View>
  );
}

export const usePillStyles = () => {
  const { frame, invalid } = useStyles();
  return { frame, invalid };
};

const useStyles = makeStyles(({ colors, text }) => ({
  // A line height would push a single line off centre on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: size.touch,
    minHeight: size.touch,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: text.body.fontFamily,
    fontSize: text.body.fontSize,
  },
  lines: { minHeight: 96, maxHeight: 160, paddingTop: space.m, paddingBottom: space.m },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: size.control,
    paddingLeft: space.l,
    paddingRight: space.l,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  card: { borderRadius: radius.card },
  beforeButton: { paddingRight: space.xs },
  focused: { borderColor: colors.calm.fill },
  invalid: { borderColor: colors.alarm.fill },
}));

import type { Colors, TextVariant } from '@betimes/theme';
import { Text as NativeText, type TextProps } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';

const inks = (colors: Colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  calm: { color: colors.calm.text },
  soon: { color: colors.soon.text },
  alarm: { color: colors.alarm.text },
  quiet: { color: colors.quiet.text },
  onSoon: { color: colors.onSoon },
  inverse: { color: colors.inverse.text },
  inverseAction: { color: colors.inverse.action },
  inverseAlarm: { color: colors.inverse.alarm },
});

/** The colours that text and icons may have. */
export type Ink = keyof ReturnType<typeof inks>;

export const useInks = makeStyles(({ colors }) => inks(colors));

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
}

export function Text({ variant = 'body', ink = 'text', style, ...props }: Props) {
  // The theme applies Dynamic Type, so that fixed heights can grow by the same factor.
  return (
    <NativeText
      allowFontScaling={false}
      style={[useTheme().text[variant], useInks()[ink], style]}
      {...props}
    />
  );
}

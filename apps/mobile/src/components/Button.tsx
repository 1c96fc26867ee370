import { radius, size, space } from '@betimes/theme';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text, type Ink } from './Text';
import { Control } from './Control';

const INKS = { main: 'onSoon', plain: 'text', danger: 'alarm', link: 'calm' } satisfies Record<
  string,
  Ink
>;

interface Props {
  label: string;
  /** While a promise that it returns is pending, further taps are ignored. */
  onPress(): unknown;
  /** `main` is the one honey action of a screen; `link` is bare text. */
  kind?: keyof typeof INKS;
  icon?: IconName;
  /** A small second line. */
  caption?: string | undefined;
  disabled?: boolean;
  /** Shares a row evenly with its neighbours. */
  stretch?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'plain',
  icon,
  caption,
  disabled = false,
  stretch,
}: Props) {
  const styles = useStyles();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let through a second tap that comes before the next render.
  const isRunning = useRef(false);

  async function pressOnce() {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await onPress();
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return (
    <Control
      label={label}
      onPress={pressOnce}
      disabled={disabled}
      accessibilityHint={caption}
      aria-busy={isBusy}
      style={[
        styles.content,
        kind !== 'link' && [styles.pill, styles[kind]],
        stretch && styles.stretch,
      ]}
    >
      {icon && <Icon name={icon} ink={INKS[kind]} />}
      <View style={styles.words}>
        <Text variant="strong" ink={INKS[kind]} style={styles.line}>
          {label}
        </Text>
        {!!caption && (
          <Text variant="caption" ink={INKS[kind]} style={styles.line}>
            {caption}
          </Text>
        )}
      </View>
    </Control>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  ink = 'calm',
}: {
  icon: IconName;
  label: string;
  onPress(): unknown;
  ink?: Ink;
}) {
  return (
    <Control label={label} onPress={onPress} style={useStyles().content}>
      <Icon name={icon} size={24} ink={ink} />
    </Control>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  pill: {
    minHeight: size.control,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  main: { backgroundColor: colors.soon.fill, borderColor: colors.soon.fill },
  plain: { backgroundColor: colors.card, borderColor: colors.hairline },
  danger: { backgroundColor: colors.alarm.wash, borderColor: colors.alarm.wash },
  stretch: { flexGrow: 1, flexBasis: '40%' },
  words: { flexShrink: 1 },
  line: { textAlign: 'center' },
}));

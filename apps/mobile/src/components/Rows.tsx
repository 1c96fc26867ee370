import { radius, size, space } from '@betimes/theme';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { FieldError, FilledMark } from './FieldNotes';
import { Icon, IconDisc, type IconName } from './Icon';
import { BareInput, type InputProps } from './Input';
import { Text } from './Text';
import { Control } from './Control';

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface Heading {
  /** An icon for the round badge, or something to show in its place. */
  icon: IconName | React.JSX.Element;
  label: string;
  /** A second line, under the label. */
  hint?: string | undefined;
  danger?: boolean | undefined;
  disabled?: boolean | undefined;
  filled?: boolean | undefined;
  error?: string | undefined;
}

function getRowColors({ danger, disabled }: Pick<Heading, 'danger' | 'disabled'>) {
  if (disabled) return { iconTone: 'quiet', labelInk: 'muted' } as const;
  if (danger) return { iconTone: 'alarm', labelInk: 'alarm' } as const;
  return { iconTone: 'calm', labelInk: 'text' } as const;
}

/** The badge and the label. What follows them drops to a second line when it doesn't fit. */
function RowContent({
  icon,
  label,
  hint,
  filled,
  children,
  ...state
}: Heading & { children?: ReactNode }) {
  const styles = useStyles();
  const { iconTone, labelInk } = getRowColors(state);
  return (
    <>
      {typeof icon === 'string' ? (
        <IconDisc name={icon} tone={iconTone} />
      ) : (
        <View style={styles.badge}>{icon}</View>
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <View style={styles.label}>
            <Text variant="label" ink={labelInk} style={styles.shrinking}>
              {label}
            </Text>
            {filled && <FilledMark />}
          </View>
          {children}
        </View>
        {!!hint && (
          <Text variant="small" ink="muted">
            {hint}
          </Text>
        )}
      </View>
    </>
  );
}

function WithError({ error, children }: { error: string | undefined; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={!!error && styles.aboveError}>
      {children}
      <FieldError message={error} />
    </View>
  );
}

interface RowProps extends Heading {
  value?: string | undefined;
  /** Makes the row a button, with a chevron. */
  onPress?: (() => unknown) | undefined;
  /** Makes it one choice of a set, with a tick in place of the chevron. */
  selected?: boolean | undefined;
  /** Hides the chevron, for a row that runs an action instead of opening a screen or a sheet. */
  isAction?: boolean | undefined;
}

export function Row({ value, onPress, selected, isAction, ...heading }: RowProps) {
  const styles = useStyles();
  const { danger, disabled = false } = heading;
  const hasChevron = !!onPress && selected === undefined && !isAction && !danger && !disabled;
  const sentence = [heading.label, value, heading.hint].filter(Boolean).join(', ');
  const content = (
    <>
      <RowContent {...heading}>
        {!!value && (
          <Text ink="muted" style={styles.shrinking}>
            {value}
          </Text>
        )}
      </RowContent>
      {selected && <Icon name="checkmark" ink="calm" />}
      {hasChevron && <Icon name="chevron-forward" size={16} ink="muted" />}
    </>
  );
  return (
    <WithError error={heading.error}>
      {onPress ? (
        <Control
          label={sentence}
          accessibilityRole={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          onPress={onPress}
          disabled={disabled}
          style={[styles.row, disabled && styles.disabledRow]}
        >
          {content}
        </Control>
      ) : (
        <View accessible role="group" accessibilityLabel={sentence} style={styles.row}>
          {content}
        </View>
      )}
    </WithError>
  );
}

export function InputRow({
  icon,
  label,
  filled,
  error,
  ...input
}: Omit<Heading, 'hint' | 'danger' | 'disabled'> & InputProps) {
  const styles = useStyles();
  return (
    <WithError error={error}>
      <View style={[styles.row, styles.aroundInput]}>
        <RowContent icon={icon} label={label} filled={filled}>
          <BareInput
            label={label}
            placeholder="Optional"
            returnKeyType="done"
            style={styles.input}
            {...input}
          />
        </RowContent>
      </View>
    </WithError>
  );
}

/** The whole row is the switch, which makes a larger target than the system's own. */
export function SwitchRow({
  isOn,
  onChange,
  ...heading
}: Heading & { isOn: boolean; onChange(isOn: boolean): void }) {
  const styles = useStyles();
  return (
    <Control
      label={heading.label}
      accessibilityHint={heading.hint}
      accessibilityRole="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...heading} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Control>
  );
}

const useStyles = makeStyles(({ colors, isTextLarge }) => ({
  group: {
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.control,
    paddingVertical: space.s,
  },
  // The hint explains why the row is disabled, so it must keep full contrast.
  disabledRow: { opacity: 1 },
  aroundInput: { paddingTop: isTextLarge ? space.s : space.xs, paddingBottom: space.xs },
  aboveError: { paddingBottom: space.m },
  badge: { width: 32, alignItems: 'center' },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  shrinking: { flexShrink: 1 },
  input: isTextLarge ? { flexBasis: '100%' } : { textAlign: 'right' },
  track: { width: 51, padding: 2, borderRadius: radius.pill, backgroundColor: colors.quiet.fill },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.calm.fill },
  knob: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colors.knob },
}));

import { size } from '@betimes/theme';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface Action {
  /** What VoiceOver reads. */
  label: string;
  onPress(): unknown;
}

interface Props extends Action, Omit<PressableProps, 'style' | 'onPress'> {
  /** What a swipe or a drag does, for VoiceOver, which can't make them. */
  actions?: Action[];
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a name, fits a thumb and shows that it is pressed. */
export function Control({ label, onPress, actions, style, ...props }: Props) {
  const named = actions?.map((action) => ({ name: action.label, label: action.label }));
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityActions={named}
      onAccessibilityAction={({ nativeEvent }) =>
        actions?.find((action) => action.label === nativeEvent.actionName)?.onPress()
      }
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.55 },
});

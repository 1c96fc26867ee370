import { radius, type ToneName } from '@betimes/theme';
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { useInks, type Ink } from './Text';

export type IconName = IoniconsIconName;

/** Always decoration: the control around it carries the name. */
export function Icon({
  name,
  size = 20,
  ink = 'text',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}) {
  return <Ionicons name={name} size={size} color={useInks()[ink].color} aria-hidden />;
}

export function IconDisc({
  name,
  size = 32,
  tone = 'calm',
}: {
  name: IconName;
  size?: number;
  tone?: ToneName;
}) {
  const backgroundColor = useTheme().colors[tone].wash;
  return (
    <View style={[styles.round, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.53)} ink={tone} />
    </View>
  );
}

/** A category's colour. */
export function Dot({ color, size = 8 }: { color: string; size?: number }) {
  return <View style={[styles.round, { width: size, height: size, backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});

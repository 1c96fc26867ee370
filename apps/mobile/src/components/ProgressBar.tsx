import { radius, type ToneName } from '@betimes/theme';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';

interface Props {
  label: string;
  fraction: number;
  tone?: ToneName;
}

export function ProgressBar({ label, fraction, tone = 'calm' }: Props) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: useTheme().colors[tone].fill },
        ]}
      />
    </View>
  );
}

const THICKNESS = 8;

const useStyles = makeStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.pill, backgroundColor: colors.shadow },
  fill: { minWidth: THICKNESS, height: THICKNESS, borderRadius: radius.pill },
}));

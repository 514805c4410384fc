import { View } from 'react-native';

import { clamp } from '../collections/collections';
import { defineStyles, radii, useColors, type ColorToken } from '../theme';

type Props = { label: string; ratio: number; color?: ColorToken };

export function ProgressBar({ label, ratio, color = 'accentFill' }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const percent = clamp(ratio, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill },
}));

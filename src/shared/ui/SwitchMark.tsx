import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { defineStyles, durationsMs, radii } from '../theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The state of a switch. The control around it takes the press. */
export function SwitchMark({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: durationsMs.fast,
          },
        ]}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));

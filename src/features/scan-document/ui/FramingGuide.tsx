import { View, type ViewStyle } from 'react-native';

import { defineStyles, radii } from '../../../shared/theme';

const BRACKET_SIZE = 36;
const BRACKET_WIDTH = 4;

/** One bracket, turned into each corner. */
const CORNERS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner brackets that fill the remaining space. */
export function FramingGuide() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.guide}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.bracket, corner]} />
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  guide: { flex: 1 },
  bracket: {
    position: 'absolute',
    width: BRACKET_SIZE,
    height: BRACKET_SIZE,
    borderTopWidth: BRACKET_WIDTH,
    borderLeftWidth: BRACKET_WIDTH,
    borderTopLeftRadius: radii.card,
    borderColor: colors.accentFill,
  },
}));

import { ScrollView, View } from 'react-native';

import { defineStyles, radii, sizes, spacing, useColors } from '../theme';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

type Props<Value> = {
  /** What a screen reader calls the group. */
  label: string;
  options: { value: Value; label: string; tone?: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice among pills that scroll sideways. */
export function FilterPills<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = option.tone && TONES[option.tone];
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.pill,
                tone && { borderColor: colors[tone.fill] },
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="detail"
                weight="semibold"
                color={isSelected ? 'onInverse' : (tone?.text ?? 'textSecondary')}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.surfaceInverse, borderColor: colors.surfaceInverse },
}));

import { Children, Fragment, useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { defineStyles, palettes, radii, spacing, ThemeScope } from '../theme';

/** An outlined surface with padding and a gap between its children. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useCardStyles();
  return <View style={[styles.card, styles.content, style]} {...props} />;
}

export function Divider() {
  return <View style={useCardStyles().divider} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <View style={useCardStyles().card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

type SegmentProps = ViewProps & { isFirst: boolean; isLast: boolean };

/** One row of a virtualized list whose rows together look like a ListCard. */
export function CardSegment({ isFirst, isLast, style, ...props }: SegmentProps) {
  const styles = useCardStyles();
  return (
    <View
      style={[styles.card, !isFirst && styles.joinedTop, !isLast && styles.joinedBottom, style]}
      {...props}
    />
  );
}

/** The charcoal card for a screen's headline figures. Its children use the dark palette. */
export function SummaryCard({ children }: { children: ReactNode }) {
  const styles = useCardStyles();
  const gradientId = useId();
  return (
    <View style={[styles.summary, styles.content]}>
      {/* Yoga resolves the percent size of an absolute child without the padding. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={palettes.dark.surfaceSubtle} />
              <Stop offset="1" stopColor={palettes.dark.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeScope scheme="dark">{children}</ThemeScope>
    </View>
  );
}

/** `card` and `content` also style a Touchable as a card. */
export const useCardStyles = defineStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  content: { padding: spacing.lg, gap: spacing.md },
  joinedTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  summary: {
    backgroundColor: palettes.dark.surface,
    borderColor: palettes.dark.border,
    borderWidth: 1,
    borderRadius: radii.summary,
    overflow: 'hidden',
  },
}));

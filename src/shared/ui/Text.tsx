import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import {
  fontFamilies,
  typography,
  useColors,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '../theme';

/** The largest system text size that the layouts are built for. */
export const MAX_FONT_SCALE = 2;

type Props = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  align?: 'center' | 'right';
  /** For figures that line up or change in place. Inter also widens hyphens with it. */
  isTabular?: boolean;
};

export function Text(props: Props) {
  const { variant = 'body', weight, color = 'text', align, isTabular, style, ...textProps } = props;
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        isTabular && styles.tabular,
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});

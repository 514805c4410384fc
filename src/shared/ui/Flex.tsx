import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '../theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

function getFlexStyle({ gap = 'none', align, justify, isFlexible }: Props): FlexStyle {
  return {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: Props) {
  return <View style={[getFlexStyle({ gap, align, justify, isFlexible }), style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: Props & { isWrapping?: boolean }) {
  const rowStyle: FlexStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...props} />;
}

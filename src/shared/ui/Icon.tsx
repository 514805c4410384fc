import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { sizes, useColors, type ColorToken } from '../theme';

type Props = { icon: LucideIcon; color?: ColorToken; size?: number };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}

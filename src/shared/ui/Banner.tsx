import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useColors } from '../theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type Props = {
  tone: Tone;
  message: string;
  title?: string;
  maxLineCount?: number;
  onPress?: () => void;
};

export function Banner({ tone, message, title, maxLineCount, onPress }: Props) {
  const colors = useColors();
  const { text, surface } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colors[surface] }];
  const content = (
    <>
      <Icon icon={ICONS[tone]} color={text} size={18} />
      <Column isFlexible>
        {title !== undefined && (
          <Text variant="detail" weight="semibold" color={text}>
            {title}
          </Text>
        )}
        <Text variant="detail" color={text} numberOfLines={maxLineCount}>
          {message}
        </Text>
      </Column>
      {onPress && <Icon icon={ChevronRight} color={text} size={18} />}
    </>
  );
  return onPress ? (
    <Touchable label={title ? `${title}. ${message}` : message} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.control,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radii, spacing, useColors } from '../theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

/** A small label that cannot be pressed. */
export function Tag(props: { label: string; icon?: LucideIcon; tone?: Tone }) {
  const { label, icon, tone = 'neutral' } = props;
  const colors = useColors();
  const { text, surface } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[surface] }]}>
      {icon && <Icon icon={icon} color={text} size={14} />}
      <Text variant="caption" weight="semibold" color={text}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    borderRadius: radii.tag,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});

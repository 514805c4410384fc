import type { LucideIcon } from 'lucide-react-native';

import { defineStyles, radii, spacing } from '../theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

/** A larger hint would cover the camera image that it describes. */
const MAX_HINT_FONT_SCALE = 1.4;

/** What to do next, shown over a camera image. */
export function HintPill(props: { message: string; icon: LucideIcon; tone?: Tone }) {
  const { message, icon, tone = 'accent' } = props;
  return (
    <Row accessible role="status" aria-live="polite" style={useStyles().pill}>
      <Icon icon={icon} color={TONES[tone].text} size={18} />
      <Text variant="detail" weight="medium" maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.summary,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));

import type { LucideIcon } from 'lucide-react-native';

import { defineStyles, radii, sizes, spacing, type ColorToken } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `floating` is a list's main action, at the bottom right of the screen's body. */
  variant?: 'plain' | 'filled' | 'floating';
  color?: ColorToken;
  isDisabled?: boolean;
};

const FLOATING_BUTTON_SIZE = 56;

/** The bottom padding that keeps a list's last row clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = FLOATING_BUTTON_SIZE + 2 * spacing.page;

export function IconButton({ icon, label, onPress, variant = 'plain', color, isDisabled }: Props) {
  const styles = useStyles();
  const isFloating = variant === 'floating';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={isFloating ? 'onAccent' : color} size={isFloating ? 26 : 22} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  plain: {},
  filled: { backgroundColor: colors.surfaceSubtle },
  floating: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.page,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.accentFill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));

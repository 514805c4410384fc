import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, radii, sizes, spacing, useColors, type ColorToken } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  ghost: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorToken>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  /** `compact` is a pill for headers and cards. */
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Its share of a row of buttons. */
  flex?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: Props) {
  const { label, variant = 'primary', size = 'regular', icon, trailingIcon, isBusy, flex } = props;
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  const iconSize = size === 'compact' ? 18 : sizes.icon;
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={props.isDisabled}
      onPress={isBusy ? undefined : props.onPress}
      style={[styles.button, styles[size], styles[variant], { flex }, props.style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={iconSize} />}
      <Text
        variant={size === 'compact' ? 'detail' : 'body'}
        weight="semibold"
        color={color}
        align="center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: sizes.control, borderRadius: radii.control },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  ghost: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerSurface },
}));

import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '../theme';

type Props = Omit<PressableProps, 'style' | 'aria-label'> & {
  /** What a screen reader says. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({ label, role = 'button', disabled, style, ...props }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../react/createRequiredContext';
import { defineStyles, durationsMs, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;
/** Clears the tab bar and the bottom action bar. */
const BOTTOM_OFFSET = 96;

const [ToastContext, useToast] = createRequiredContext<(message: string) => void>('Toast');

/** Returns the function that shows a short confirmation. */
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <Animated.View entering={FadeIn.duration(durationsMs.normal)} style={styles.toast}>
            <Icon icon={CircleCheck} color="onInverse" size={18} />
            <Text variant="detail" weight="medium" color="onInverse">
              {toast.message}
            </Text>
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = defineStyles((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));

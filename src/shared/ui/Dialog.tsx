import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { defineStyles, durationsMs, radii, spacing } from '../theme';
import { Column } from './Flex';
import { Text } from './Text';

type Props = {
  title: string;
  message?: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
};

/**
 * Covers the window. iOS drops a Modal that opens while another one is open or fading out, as the
 * message about a failed write does, so it gets an overlay instead.
 */
function DialogWindow({ title, onRequestClose, children }: Omit<Props, 'message'>) {
  const styles = useStyles();
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <Animated.View
          entering={FadeIn.duration(durationsMs.normal)}
          onAccessibilityEscape={onRequestClose}
          style={styles.window}
        >
          {children}
        </Animated.View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** A centered modal, open while it is mounted. */
export function Dialog({ title, message, onRequestClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <DialogWindow title={title} onRequestClose={onRequestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.center,
            { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <View style={styles.dialog}>
            <Column gap="sm">
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
            </Column>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
}

const useStyles = defineStyles((colors) => ({
  window: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.page,
    padding: spacing.page,
    borderRadius: radii.summary,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

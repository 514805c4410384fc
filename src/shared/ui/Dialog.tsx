import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { defineStyles, radii, spacing } from '../theme';
import { Column } from './Flex';
import { Text } from './Text';

type Props = {
  title: string;
  message?: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
};

/** A centered modal, open while it is mounted. */
export function Dialog({ title, message, onRequestClose, children }: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.center}>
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
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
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

import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, durationsMs, radii, sizes, spacing, ThemeScope, useScheme } from '../theme';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { SheetBackdrop, SheetBackground, SheetHandle, UNLABELED_PROPS } from './sheetParts';
import { SheetContainer } from './SheetProvider';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';

const MAX_HEIGHT_RATIO = 0.88;
const ANIMATION = { duration: durationsMs.slow };

export const IsInSheetContext = createContext(false);

/** The props that give a bottom sheet the app's look. */
export function useSheetLook() {
  const styles = useStyles();
  const window = useWindowDimensions();
  return {
    ...UNLABELED_PROPS,
    animationConfigs: ANIMATION,
    backgroundComponent: SheetBackground,
    handleComponent: SheetHandle,
    backgroundStyle: styles.background,
    handleIndicatorStyle: styles.handle,
    style: { marginHorizontal: Math.max(0, (window.width - sizes.maxContentWidth) / 2) },
  };
}

export type SheetProps = {
  isOpen: boolean;
  /** Called when the user closes the sheet. */
  onClose: () => void;
  title: string;
  /** A line under the title. */
  hint?: string;
  /** `rows` leaves the side padding to ListRow children. */
  layout?: 'padded' | 'rows';
  children: ReactNode;
};

/**
 * A modal bottom sheet as high as its content, which scrolls. The content renders at the root of
 * the app, so it does not see the contexts of the screen, other than the color scheme.
 */
export function Sheet(props: SheetProps) {
  const [isMounted, setIsMounted] = useState(false);
  if (props.isOpen && !isMounted) setIsMounted(true);
  useBackHandler(props.isOpen, props.onClose);

  function handleDismiss() {
    setIsMounted(false);
    if (props.isOpen) props.onClose();
  }

  return isMounted ? <MountedSheet {...props} onDismiss={handleDismiss} /> : null;
}

function MountedSheet(props: SheetProps & { onDismiss: () => void }) {
  const { isOpen, onClose, onDismiss, title, hint, layout = 'padded', children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const look = useSheetLook();
  const scheme = useScheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onDismiss}
      stackBehavior="push"
      backdropComponent={SheetBackdrop}
      containerComponent={SheetContainer}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      maxDynamicContentSize={window.height * MAX_HEIGHT_RATIO}
      {...look}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeScope scheme={scheme}>
          <IsInSheetContext value>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={[{ paddingBottom: insets.bottom + spacing.lg }, !isOpen && styles.closing]}
            >
              <Row justify="space-between" style={styles.header}>
                <Text variant="heading" role="heading" numberOfLines={2}>
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  color="textSecondary"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
              {hint !== undefined && (
                <Text variant="detail" color="textSecondary" style={styles.hint}>
                  {hint}
                </Text>
              )}
              <View style={styles[layout]}>{children}</View>
            </View>
          </IsInSheetContext>
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = defineStyles((colors) => ({
  background: { backgroundColor: colors.surface, borderRadius: radii.summary },
  handle: { backgroundColor: colors.outline, width: 36 },
  header: { paddingLeft: spacing.page, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  hint: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  // A double tap must not press a row again while the sheet slides out.
  closing: { pointerEvents: 'none' },
  padded: { paddingHorizontal: spacing.page, gap: spacing.lg },
  rows: { paddingHorizontal: spacing.page - spacing.lg },
}));

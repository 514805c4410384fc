import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, sizes, spacing, useScheme } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type Props = ScreenHeaderProps & {
  /**
   * `scroll` pads and scrolls the children. `fixed` gives them the body, for a list, which takes
   * `screenStyles.listContent`. `fullscreen` also drops the maximum width and the bottom inset.
   */
  layout?: 'scroll' | 'fixed' | 'fullscreen';
  /** The bottom action bar. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ layout = 'scroll', footer, children, ...headerProps }: Props) {
  const styles = useStyles();
  const scheme = useScheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const widthStyle = layout !== 'fullscreen' && styles.limitedWidth;
  // Beneath a tab, the tab bar clears the home indicator.
  const bottomInset = headerProps.navigation === 'tab' ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        !footer && layout !== 'fullscreen' && { paddingBottom: bottomInset },
      ]}
    >
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <View style={widthStyle}>
        <ScreenHeader {...headerProps} />
      </View>
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[screenStyles.listContent, styles.scrollContent, widthStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, widthStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View style={[styles.footerContent, styles.limitedWidth]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  listContent: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  limitedWidth: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.page },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
}));

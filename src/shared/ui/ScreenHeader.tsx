import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { goBack } from '../navigation/goBack';
import { sizes, spacing } from '../theme';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Headers grow less than body text, as the system's own do. */
const MAX_HEADER_FONT_SCALE = 1.4;

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** `tab` has a large title; `back` and `close` center it beside that button. */
  navigation?: 'tab' | 'back' | 'close';
  /** Replaces going back. */
  onNavigate?: () => void;
  headerActions?: ReactNode;
};

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, navigation = 'back', onNavigate = goBack, headerActions } = props;
  const { t } = useTranslation();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

  if (navigation === 'tab') {
    return (
      <Row justify="space-between" style={[styles.header, styles.tabHeader]}>
        <Text variant="display" role="heading" {...textProps}>
          {title}
        </Text>
        {headerActions}
      </Row>
    );
  }
  return (
    <Row style={styles.header}>
      <IconButton
        icon={navigation === 'close' ? X : ChevronLeft}
        label={t(`common.${navigation}`)}
        onPress={onNavigate}
      />
      <Column isFlexible>
        <Text weight="semibold" role="heading" align="center" {...textProps}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" align="center" {...textProps}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap="none" justify="flex-end" style={styles.actions}>
        {headerActions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  tabHeader: { paddingHorizontal: spacing.page, marginTop: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
});

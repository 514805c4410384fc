import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Column, IconButton, Row, Text, useBackHandler, useSheetLook } from '../../../shared/ui';

type SheetProps = Pick<
  ComponentProps<typeof BottomSheet>,
  'snapPoints' | 'enableDynamicSizing' | 'enableContentPanningGesture' | 'maxDynamicContentSize'
> & { onClose: () => void; children: ReactNode };

/** A bottom sheet that is open while mounted. It is not modal: the stage above it stays usable. */
export function StageSheet(props: SheetProps) {
  useBackHandler(useIsFocused(), props.onClose);
  return <BottomSheet enablePanDownToClose {...useSheetLook()} {...props} />;
}

type HeaderProps = { title: string; subtitle: string; leading?: ReactNode; onClose: () => void };

export function StageSheetHeader({ title, subtitle, leading, onClose }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      {leading}
      <Column isFlexible>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
      <IconButton icon={X} color="textSecondary" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.page, paddingRight: spacing.sm, paddingBottom: spacing.sm },
});

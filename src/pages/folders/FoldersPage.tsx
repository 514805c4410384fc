import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { FolderCard } from './FolderCard';
import { selectFolders, type Folder } from '../../entities/cargo';
import { CreateFolderDialog } from '../../features/manage-folders/ui/FolderDialogs';
import { FolderMenu } from '../../features/manage-folders/ui/FolderMenu';
import { routes } from '../../shared/navigation/routes';
import {
  Button,
  Column,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  IconButton,
  Screen,
  screenStyles,
  Section,
  useSheetTarget,
} from '../../shared/ui';
import { useStoreSelector } from '../../store/hooks';
import { QuotaCard } from '../../widgets/quota-card/QuotaCard';

/** In a lower window, the empty state's own button would be out of sight. */
const MIN_EMPTY_STATE_WINDOW_HEIGHT = 760;

export function FoldersPage() {
  const { t } = useTranslation();
  const folders = useStoreSelector(selectFolders);
  const [isCreating, setIsCreating] = useState(false);
  const menu = useSheetTarget<Folder>();
  const { height, fontScale } = useWindowDimensions();
  const isEmpty = folders.length === 0;
  const isLowWindow = height < MIN_EMPTY_STATE_WINDOW_HEIGHT * fontScale;
  const createProps = { label: t('cargo.folders.create'), onPress: () => setIsCreating(true) };
  const createButton = <Button icon={FolderPlus} {...createProps} />;

  return (
    <>
      <Screen
        navigation="tab"
        layout="fixed"
        title={t('common.tabs.cargo')}
        footer={isEmpty && isLowWindow && createButton}
        headerActions={
          <Button
            variant="secondary"
            size="compact"
            icon={Library}
            label={t('cargo.library.title')}
            onPress={() => router.navigate(routes.library())}
          />
        }
      >
        {isEmpty ? (
          <ScrollView contentContainerStyle={styles.emptyContent}>
            <QuotaCard />
            <EmptyState
              illustration="shipment"
              title={t('cargo.folders.emptyTitle')}
              message={t('cargo.folders.emptyMessage')}
            >
              {!isLowWindow && createButton}
            </EmptyState>
          </ScrollView>
        ) : (
          <FlashList
            data={[...folders].reverse()}
            keyExtractor={(folder) => folder.id}
            contentContainerStyle={styles.listContent}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <Column gap="page">
                <QuotaCard />
                <Section title={t('cargo.folders.title')} />
              </Column>
            }
            renderItem={({ item }) => <FolderCard folder={item} onOpenMenu={menu.openSheet} />}
          />
        )}
        {!isEmpty && <IconButton variant="floating" icon={Plus} {...createProps} />}
      </Screen>
      {menu.target && <FolderMenu folder={menu.target} {...menu.sheetProps} />}
      {isCreating && (
        <CreateFolderDialog
          onCreated={(folder) => router.navigate(routes.folder(folder.id))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listContent: { ...screenStyles.listContent, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyContent: { ...screenStyles.listContent, flexGrow: 1 },
});

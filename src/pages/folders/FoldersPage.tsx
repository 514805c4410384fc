import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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

const listStyle = { ...screenStyles.listContent, paddingBottom: FLOATING_BUTTON_CLEARANCE };

export function FoldersPage() {
  const { t } = useTranslation();
  const folders = useStoreSelector(selectFolders);
  const [isCreating, setIsCreating] = useState(false);
  const menu = useSheetTarget<Folder>();
  const isEmpty = folders.length === 0;

  return (
    <>
      <Screen
        navigation="tab"
        layout={isEmpty ? 'scroll' : 'fixed'}
        title={t('common.tabs.cargo')}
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
          <>
            <QuotaCard />
            <EmptyState
              illustration="shipment"
              title={t('cargo.folders.emptyTitle')}
              message={t('cargo.folders.emptyMessage')}
            >
              <Button
                icon={FolderPlus}
                label={t('cargo.folders.create')}
                onPress={() => setIsCreating(true)}
              />
            </EmptyState>
          </>
        ) : (
          <>
            <FlashList
              data={[...folders].reverse()}
              keyExtractor={(folder) => folder.id}
              contentContainerStyle={listStyle}
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={
                <Column gap="page">
                  <QuotaCard />
                  <Section title={t('cargo.folders.title')} />
                </Column>
              }
              renderItem={({ item }) => <FolderCard folder={item} onOpenMenu={menu.openSheet} />}
            />
            <IconButton
              variant="floating"
              icon={Plus}
              label={t('cargo.folders.create')}
              onPress={() => setIsCreating(true)}
            />
          </>
        )}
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

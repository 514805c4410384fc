import { router, useIsFocused } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddCargoMenu } from './AddCargoMenu';
import { CargoList } from './CargoList';
import { LastResultLink } from './FolderSummary';
import { saveCargo, selectFolderItems, type Folder } from '../../entities/cargo';
import { StopNameDialog } from '../../entities/cargo/ui/StopNameDialog';
import { FolderMenu } from '../../features/manage-folders/ui/FolderMenu';
import { useCargoSelection } from '../../features/select-cargo/model/useCargoSelection';
import { SelectionActions } from '../../features/select-cargo/ui/SelectionActions';
import { routes } from '../../shared/navigation/routes';
import { Button, EmptyState, IconButton, Row, Screen, useBackHandler } from '../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';

export function PendingCargoPage({ folder }: { folder: Folder }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const items = useStoreSelector((state) => selectFolderItems(state, folder.id));
  const selection = useCargoSelection(items);
  const [openMenu, setOpenMenu] = useState<'add' | 'folder' | null>(null);
  const [stopToRename, setStopToRename] = useState<number | null>(null);
  const isEmpty = items.length === 0;
  const areAllSelected = selection.selectedItems.length === items.length;
  const closeMenu = () => setOpenMenu(null);

  useBackHandler(useIsFocused() && selection.isActive, selection.stopSelecting);

  const browsingProps = {
    title: folder.name,
    headerActions: (
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setOpenMenu('folder')}
      />
    ),
    footer: !isEmpty && (
      <Row gap="md" align="stretch">
        <Button
          variant="secondary"
          icon={Plus}
          label={t('common.add')}
          onPress={() => setOpenMenu('add')}
          style={styles.addButton}
        />
        <Button
          flex={1}
          trailingIcon={ArrowRight}
          label={t('cargo.pending.plan')}
          onPress={() => router.navigate(routes.planSetup(folder.id))}
        />
      </Row>
    ),
  };

  const selectingProps = {
    title: t('cargo.selection.count', { count: selection.selectedItems.length }),
    navigation: 'close' as const,
    onNavigate: selection.stopSelecting,
    headerActions: (
      <IconButton
        icon={areAllSelected ? ListX : ListChecks}
        label={t(areAllSelected ? 'cargo.selection.selectNone' : 'cargo.selection.selectAll')}
        onPress={() => selection.toggleItems(items)}
      />
    ),
    footer: <SelectionActions folder={folder} folderItems={items} selection={selection} />,
  };

  return (
    <>
      <Screen
        layout={isEmpty ? 'scroll' : 'fixed'}
        {...(selection.isActive ? selectingProps : browsingProps)}
      >
        {isEmpty ? (
          <>
            <LastResultLink folderId={folder.id} />
            <EmptyState
              illustration="cargo"
              title={t('cargo.pending.emptyTitle')}
              message={t('cargo.pending.emptyMessage')}
            >
              <Button
                icon={Plus}
                label={t('cargo.pending.addCargo')}
                onPress={() => setOpenMenu('add')}
              />
            </EmptyState>
          </>
        ) : (
          <CargoList
            folder={folder}
            items={items}
            selection={selection}
            onRenameStop={setStopToRename}
          />
        )}
      </Screen>
      <AddCargoMenu folderId={folder.id} isOpen={openMenu === 'add'} onClose={closeMenu} />
      <FolderMenu
        folder={folder}
        isOpen={openMenu === 'folder'}
        onClose={closeMenu}
        onSelectItems={selection.startSelecting}
      />
      {stopToRename !== null && (
        <StopNameDialog
          stop={stopToRename}
          stopNames={folder.stopNames}
          onSubmit={(stopNames) => dispatch(saveCargo({ folder: { ...folder, stopNames } }))}
          onClose={() => setStopToRename(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ addButton: { minWidth: '38%', maxWidth: '55%' } });

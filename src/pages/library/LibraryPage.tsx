import { router, useLocalSearchParams } from 'expo-router';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { LibraryList } from './LibraryList';
import {
  describeUnit,
  selectFolderItems,
  selectFolders,
  type CargoItem,
  type Folder,
} from '../../entities/cargo';
import { useItemDeletion } from '../../features/edit-item/model/useItemDeletion';
import { AddCopyForm } from '../../features/reuse-cargo/ui/AddCopyForm';
import { routes } from '../../shared/navigation/routes';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  MenuSheet,
  Screen,
  Sheet,
  useSheetTarget,
} from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';
import { useStoreSelector } from '../../store/hooks';

const createItem = () => router.navigate(routes.itemEditor({}));
const editItem = (item: CargoItem) => router.navigate(routes.itemEditor({ itemId: item.id }));

/** Opened from a folder, a row adds a copy to that folder. Otherwise it opens the editor. */
export function LibraryPage() {
  const { t } = useTranslation();
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  const items = useStoreSelector((state) => selectFolderItems(state, null));
  const folders = useStoreSelector(selectFolders);
  const folder = folders.find(({ id }) => id === folderId);
  const formatter = useFormatter();
  const confirmDeletion = useItemDeletion();
  const menu = useSheetTarget<CargoItem>();
  const copy = useSheetTarget<{ template: CargoItem; folder?: Folder }>();
  const isEmpty = items.length === 0;

  function listMenuActions(template: CargoItem) {
    return [
      {
        title: t('cargo.editor.addToFolder'),
        icon: FolderInput,
        isDisabled: folders.length === 0,
        onPress: () => copy.openSheet({ template }),
      },
      { title: t('common.edit'), icon: Pencil, onPress: () => editItem(template) },
      {
        title: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmDeletion(template),
      },
    ];
  }

  function renderCopyStep({
    template,
    folder: destination,
  }: {
    template: CargoItem;
    folder?: Folder;
  }) {
    if (destination) {
      return (
        <AddCopyForm
          key={template.id}
          template={template}
          folder={destination}
          onAdded={copy.sheetProps.onClose}
        />
      );
    }
    return [...folders]
      .reverse()
      .map((option) => (
        <ListRow
          key={option.id}
          hasChevron
          icon={FolderIcon}
          title={option.name}
          onPress={() => copy.openSheet({ template, folder: option })}
        />
      ));
  }

  return (
    <>
      <Screen
        layout={isEmpty ? 'scroll' : 'fixed'}
        title={t('cargo.library.title')}
        subtitle={folder && t('cargo.library.addingTo', { name: folder.name })}
      >
        {isEmpty ? (
          <EmptyState
            illustration="library"
            title={t('cargo.library.emptyTitle')}
            message={t('cargo.library.emptyMessage')}
          >
            <Button icon={Plus} label={t('cargo.editor.newTitle')} onPress={createItem} />
          </EmptyState>
        ) : (
          <>
            <LibraryList
              items={items}
              isAddable={folder !== undefined}
              onPressItem={(template) =>
                folder ? copy.openSheet({ template, folder }) : editItem(template)
              }
              onOpenMenu={menu.openSheet}
            />
            <IconButton
              variant="floating"
              icon={Plus}
              label={t('cargo.editor.newTitle')}
              onPress={createItem}
            />
          </>
        )}
      </Screen>
      {menu.target && (
        <MenuSheet
          title={menu.target.name}
          actions={listMenuActions(menu.target)}
          {...menu.sheetProps}
        />
      )}
      {copy.target && (
        <Sheet
          title={copy.target.template.name}
          hint={
            copy.target.folder
              ? describeUnit(copy.target.template, formatter)
              : t('cargo.library.chooseFolder')
          }
          layout={copy.target.folder ? 'padded' : 'rows'}
          {...copy.sheetProps}
        >
          {renderCopyStep(copy.target)}
        </Sheet>
      )}
    </>
  );
}

import Eraser from 'lucide-react-native/icons/eraser';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RenameFolderDialog } from './FolderDialogs';
import { clearFolder, deleteFolder, selectFolderItems, type Folder } from '../../../entities/cargo';
import {
  MenuSheet,
  useDialog,
  useToast,
  useWriteGuard,
  type MenuAction,
  type SheetProps,
} from '../../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  folder: Folder;
  /** Set inside the folder, where the menu acts on its items instead of deleting it. */
  onSelectItems?: () => void;
};

export function FolderMenu({ folder, onSelectItems, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { askConfirmation } = useDialog();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const itemCount = useStoreSelector((state) => selectFolderItems(state, folder.id).length);
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('cargo.folders.deleteTitle', { name: folder.name }),
      message:
        itemCount === 0
          ? t('cargo.folders.deleteEmptyMessage')
          : t('cargo.folders.deleteMessage', { count: itemCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await guardWrite(dispatch(deleteFolder(folder.id))))) {
      showToast(t('cargo.folders.deleted'));
    }
  }

  async function confirmClearing() {
    const isConfirmed = await askConfirmation({
      title: t('cargo.pending.clearTitle'),
      message: t('cargo.pending.clearMessage', { count: itemCount }),
      confirmLabel: t('cargo.pending.clearAll'),
      isDestructive: true,
    });
    if (isConfirmed && (await guardWrite(dispatch(clearFolder(folder))))) {
      showToast(t('cargo.pending.cleared'));
    }
  }

  const isDisabled = itemCount === 0;
  const renameAction = {
    title: t('cargo.folders.rename'),
    icon: Pencil,
    onPress: () => setIsRenaming(true),
  };
  const actions: MenuAction[] = onSelectItems
    ? [
        { title: t('cargo.pending.select'), icon: ListChecks, isDisabled, onPress: onSelectItems },
        renameAction,
        {
          title: t('cargo.pending.clearAll'),
          icon: Eraser,
          isDestructive: true,
          isDisabled,
          onPress: confirmClearing,
        },
      ]
    : [
        renameAction,
        {
          title: t('cargo.folders.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ];

  return (
    <>
      <MenuSheet title={folder.name} actions={actions} {...sheetProps} />
      {isRenaming && <RenameFolderDialog folder={folder} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

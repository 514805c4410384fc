import { useTranslation } from 'react-i18next';

import { deleteCargoItems, type CargoItem } from '../../../entities/cargo';
import { useDialog, useToast, useWriteGuard } from '../../../shared/ui';
import { useStoreDispatch } from '../../../store/hooks';

/** Returns a function that deletes an item after asking, and resolves to whether it did. */
export function useItemDeletion() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { askConfirmation } = useDialog();
  const guardWrite = useWriteGuard();
  const showToast = useToast();

  return async function confirmDeletion(item: CargoItem): Promise<boolean> {
    const isConfirmed = await askConfirmation({
      title: t('cargo.editor.deleteTitle', { name: item.name }),
      message: t('cargo.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await guardWrite(dispatch(deleteCargoItems([item.id]))));
    if (isDeleted) showToast(t('cargo.selection.deleted', { count: 1 }));
    return isDeleted;
  };
}

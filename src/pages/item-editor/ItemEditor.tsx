import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import {
  addCargoItems,
  saveCargo,
  selectFolderItems,
  type CargoDraft,
  type CargoItem,
  type Folder,
} from '../../entities/cargo';
import { StopField } from '../../entities/cargo/ui/StopPicker';
import { itemFormSchema, type ItemFormValues } from '../../features/edit-item/model/itemForm';
import { useItemDeletion } from '../../features/edit-item/model/useItemDeletion';
import { ItemFields } from '../../features/edit-item/ui/ItemFields';
import { goBack } from '../../shared/navigation/goBack';
import {
  Button,
  IconButton,
  Row,
  Screen,
  useSingleFlight,
  useToast,
  useUnsavedChangesGuard,
  useWriteGuard,
} from '../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';

type Props = {
  /** null for the library. */
  folder: Folder | null;
  folderItems: CargoItem[];
  /** The stored item, unless a new one is being entered. */
  item: CargoItem | undefined;
  initialValues: ItemFormValues;
};

export function ItemEditor({ folder, folderItems, item, initialValues }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const confirmDeletion = useItemDeletion();
  const libraryItems = useStoreSelector((state) => selectFolderItems(state, null));
  const form = useForm<ItemFormValues, unknown, CargoDraft>({
    resolver: zodResolver(itemFormSchema),
    defaultValues: initialValues,
  });
  const { field: stopField } = useController({ control: form.control, name: 'stop' });
  const [editedStopNames, setEditedStopNames] = useState(folder?.stopNames);
  const editedFolder = folder && { ...folder, stopNames: editedStopNames ?? folder.stopNames };
  // A scanned size cost an AR input, so it counts as a change from the start.
  const hasScannedSize = !item && initialValues.source === 'ar';
  const allowLeaving = useUnsavedChangesGuard(
    form.formState.isDirty || editedStopNames !== folder?.stopNames || hasScannedSize,
  );

  function leaveEditor() {
    allowLeaving();
    goBack();
  }

  async function saveItem(draft: CargoDraft) {
    const write = item
      ? dispatch(saveCargo({ folder: editedFolder ?? undefined, items: [{ ...item, ...draft }] }))
      : dispatch(addCargoItems(editedFolder, [draft]));
    if (await guardWrite(write)) leaveEditor();
  }

  async function copyToLibrary(draft: CargoDraft) {
    const template = { ...draft, stop: 1 };
    const isSaved = libraryItems.some((saved) => shallowEqual(saved, { ...saved, ...template }));
    if (isSaved || (await guardWrite(dispatch(addCargoItems(null, [template]))))) {
      showToast(t('cargo.editor.savedToLibrary', { name: draft.name }));
    }
  }

  const [submitForm] = useSingleFlight((onValid: typeof saveItem) => form.handleSubmit(onValid)());
  const addLabel = t(folder ? 'cargo.editor.addToFolder' : 'cargo.editor.saveToLibrary');

  return (
    <Screen
      title={t(item ? 'cargo.editor.editTitle' : 'cargo.editor.newTitle')}
      subtitle={folder?.name ?? t('cargo.library.title')}
      headerActions={
        item && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('cargo.editor.delete')}
            onPress={async () => {
              if (await confirmDeletion(item)) leaveEditor();
            }}
          />
        )
      }
      footer={
        <Row gap="md" align="stretch">
          {folder && (
            <Button
              flex={1}
              variant="secondary"
              label={t('cargo.editor.saveToLibrary')}
              onPress={() => submitForm(copyToLibrary)}
            />
          )}
          <Button
            flex={1}
            label={item ? t('common.save') : addLabel}
            onPress={() => submitForm(saveItem)}
          />
        </Row>
      }
    >
      <ItemFields
        form={form}
        stopField={
          editedFolder && (
            <StopField
              folderItems={folderItems}
              stop={stopField.value}
              stopNames={editedFolder.stopNames}
              onChange={({ stop, stopNames }) => {
                stopField.onChange(stop);
                setEditedStopNames(stopNames);
              }}
            />
          )
        }
      />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ItemEditor } from './ItemEditor';
import {
  getSuggestedStop,
  selectCargoItem,
  selectFolder,
  selectFolderItems,
} from '../../entities/cargo';
import { selectSettings } from '../../entities/settings';
import { createNewItemValues } from '../../features/edit-item/model/itemForm';
import { useStoreSelector } from '../../store/hooks';
import { MissingScreen } from '../../widgets/missing-screen/MissingScreen';

export function ItemEditorPage() {
  const params = useLocalSearchParams<{ folderId?: string; itemId?: string }>();
  const storedItem = useStoreSelector((state) => selectCargoItem(state, params.itemId ?? ''));
  // Keeps a deleted item on screen while the editor slides out.
  const [item] = useState(storedItem);
  const folderId = item ? item.folderId : (params.folderId ?? null);
  const folder = useStoreSelector((state) =>
    folderId === null ? null : selectFolder(state, folderId),
  );
  const folderItems = useStoreSelector((state) => selectFolderItems(state, folderId));
  const { defaultBulgeMm } = useStoreSelector(selectSettings);

  if (folder === undefined || (params.itemId !== undefined && !item)) return <MissingScreen />;

  const defaults = { stop: getSuggestedStop(folderItems), bulgeMm: defaultBulgeMm };
  return (
    <ItemEditor
      folder={folder}
      folderItems={folderItems}
      item={item}
      initialValues={item ?? createNewItemValues(defaults, params)}
    />
  );
}

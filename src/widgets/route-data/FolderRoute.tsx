import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { selectFolder, type Folder } from '../../entities/cargo';
import { useStoreSelector } from '../../store/hooks';
import { MissingScreen } from '../missing-screen/MissingScreen';

/** Renders `page` with the folder of the route's `folderId`. */
export function FolderRoute({ page: Page }: { page: ComponentType<{ folder: Folder }> }) {
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  const folder = useStoreSelector((state) => selectFolder(state, folderId));
  return folder ? <Page folder={folder} /> : <MissingScreen />;
}

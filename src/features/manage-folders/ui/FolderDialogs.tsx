import { useTranslation } from 'react-i18next';

import {
  createFolder,
  MAX_FOLDER_NAME_LENGTH,
  saveCargo,
  type Folder,
} from '../../../entities/cargo';
import { NameDialog } from '../../../shared/ui';
import { useStoreDispatch } from '../../../store/hooks';

export function CreateFolderDialog(props: {
  onCreated: (folder: Folder) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  return (
    <NameDialog
      title={t('cargo.folders.create')}
      submitLabel={t('cargo.folders.createAction')}
      placeholder={t('cargo.folders.namePlaceholder')}
      maxLength={MAX_FOLDER_NAME_LENGTH}
      onSubmit={async (name) => props.onCreated(await dispatch(createFolder(name)))}
      onClose={props.onClose}
    />
  );
}

export function RenameFolderDialog({ folder, onClose }: { folder: Folder; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  return (
    <NameDialog
      title={t('cargo.folders.rename')}
      submitLabel={t('common.save')}
      initialName={folder.name}
      maxLength={MAX_FOLDER_NAME_LENGTH}
      onSubmit={(name) => dispatch(saveCargo({ folder: { ...folder, name } }))}
      onClose={onClose}
    />
  );
}

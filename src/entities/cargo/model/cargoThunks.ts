// Each thunk writes to the database first, and rejects with the store unchanged if that fails.
import { writeCargoItems } from './cargoRepository';
import {
  cargoItemSchema,
  folderSchema,
  type CargoDraft,
  type CargoItem,
  type Folder,
} from './cargoSchema';
import {
  cargoLoaded,
  cargoWritten,
  folderDeleted,
  itemsDeleted,
  selectFolderItems,
  type StateWithCargo,
} from './cargoSlice';
import { deleteDocuments, readDocuments, writeDocument } from '../../../shared/database/documents';
import type { Thunk } from '../../../shared/services/services';

/** Resolves to the number of unreadable records. */
export function loadCargo(): Thunk<number> {
  return async (dispatch, _getState, { database }) => {
    const folders = await readDocuments(database, 'folders', folderSchema);
    const items = await readDocuments(database, 'cargo_items', cargoItemSchema);
    dispatch(cargoLoaded({ folders: folders.documents, items: items.documents }));
    return folders.unreadableCount + items.unreadableCount;
  };
}

/** Inserts or updates a folder, items, or both, in one transaction. */
export function saveCargo({
  folder,
  items,
}: {
  folder?: Folder;
  items?: CargoItem[];
}): Thunk<void> {
  return async (dispatch, _getState, { database }) => {
    await database.transact(async (connection) => {
      if (folder) await writeDocument(connection, 'folders', folder);
      if (items) await writeCargoItems(connection, items);
    });
    dispatch(cargoWritten({ folders: folder && [folder], items }));
  };
}

export function createFolder(name: string): Thunk<Folder> {
  return async (dispatch, _getState, { crypto }) => {
    const createdAt = new Date().toISOString();
    const folder = { id: crypto.createUuid(), name, createdAt, stopNames: {} };
    await dispatch(saveCargo({ folder }));
    return folder;
  };
}

/** Adds the drafts as new items of `folder`, which is saved with them, or of the library (null). */
export function addCargoItems(folder: Folder | null, drafts: CargoDraft[]): Thunk<CargoItem[]> {
  return async (dispatch, _getState, { crypto }) => {
    const folderId = folder?.id ?? null;
    const items = drafts.map((draft) => ({ ...draft, id: crypto.createUuid(), folderId }));
    await dispatch(saveCargo({ folder: folder ?? undefined, items }));
    return items;
  };
}

export function deleteCargoItems(itemIds: string[]): Thunk<void> {
  return async (dispatch, _getState, { database }) => {
    await deleteDocuments(database, 'cargo_items', itemIds);
    dispatch(itemsDeleted(itemIds));
  };
}

/** Deletes the folder's items and stop names, so that the next trip inherits neither. */
export function clearFolder(folder: Folder): Thunk<void, StateWithCargo> {
  return async (dispatch, getState, { database }) => {
    const itemIds = selectFolderItems(getState(), folder.id).map((item) => item.id);
    const clearedFolder = { ...folder, stopNames: {} };
    await database.transact(async (connection) => {
      await deleteDocuments(connection, 'cargo_items', itemIds);
      await writeDocument(connection, 'folders', clearedFolder);
    });
    dispatch(itemsDeleted(itemIds));
    dispatch(cargoWritten({ folders: [clearedFolder] }));
  };
}

/** Also deletes the folder's items, its vehicle choice, and its last result unless that is saved. */
export function deleteFolder(folderId: string): Thunk<void> {
  return async (dispatch, _getState, { database }) => {
    await deleteDocuments(database, 'folders', [folderId]);
    dispatch(folderDeleted(folderId));
  };
}

import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { CargoItem, Folder } from './cargoSchema';
import { groupBy, upsertById } from '../../../shared/collections/collections';

type CargoState = { folders: Folder[]; items: CargoItem[] };

export type StateWithCargo = { cargo: CargoState };

const initialState: CargoState = { folders: [], items: [] };
const NO_ITEMS: CargoItem[] = [];

// Reducers read `original` state: a draft proxy for each of thousands of items is slow on Hermes.
export const cargoSlice = createSlice({
  name: 'cargo',
  initialState,
  reducers: {
    cargoLoaded: (_state, action: PayloadAction<CargoState>) => action.payload,
    cargoWritten(draft, action: PayloadAction<Partial<CargoState>>) {
      const { folders, items } = original(draft) ?? initialState;
      const changes = action.payload;
      return {
        folders: changes.folders ? upsertById(folders, changes.folders) : folders,
        items: changes.items ? upsertById(items, changes.items) : items,
      };
    },
    itemsDeleted(draft, action: PayloadAction<string[]>) {
      const { folders, items } = original(draft) ?? initialState;
      const deletedIds = new Set(action.payload);
      return { folders, items: items.filter((item) => !deletedIds.has(item.id)) };
    },
    folderDeleted(draft, { payload: folderId }: PayloadAction<string>) {
      const { folders, items } = original(draft) ?? initialState;
      return {
        folders: folders.filter((folder) => folder.id !== folderId),
        items: items.filter((item) => item.folderId !== folderId),
      };
    },
  },
});

export const { cargoLoaded, cargoWritten, itemsDeleted, folderDeleted } = cargoSlice.actions;

/** Oldest first. */
export const selectFolders = (state: StateWithCargo) => state.cargo.folders;

export const selectFolder = (state: StateWithCargo, folderId: string) =>
  state.cargo.folders.find((folder) => folder.id === folderId);

export const selectCargoItem = (state: StateWithCargo, itemId: string) =>
  state.cargo.items.find((item) => item.id === itemId);

const selectItemsByFolderId = createSelector(
  (state: StateWithCargo) => state.cargo.items,
  (items) => groupBy(items, (item) => item.folderId),
);

/** A `folderId` of null selects the library. */
export const selectFolderItems = (state: StateWithCargo, folderId: string | null) =>
  selectItemsByFolderId(state).get(folderId) ?? NO_ITEMS;

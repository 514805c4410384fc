import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createDefaultSettings, settingsSchema, type Settings } from './settingsSchema';
import { createTaskQueue } from '../../../shared/async/createTaskQueue';
import { defineStoredRecord } from '../../../shared/database/storedRecord';
import type { Thunk } from '../../../shared/services/services';

type State = { settings: Settings };

const settingsRecord = defineStoredRecord('settings', settingsSchema);
const enqueueWrite = createTaskQueue();

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings({ languageCodes: [], regionCode: null, currencyCode: null }),
  reducers: { settingsChanged: (_state, action: PayloadAction<Settings>) => action.payload },
});

const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state: State) => state.settings;

/** Resolves to the number of unreadable records. */
export function loadSettings(): Thunk<number> {
  return async (dispatch, _getState, { keyValueStore, deviceLocale }) => {
    const result = await settingsRecord.read(keyValueStore);
    const settings = result.status === 'read' ? result.value : createDefaultSettings(deviceLocale);
    dispatch(settingsChanged(settings));
    return result.status === 'unreadable' ? 1 : 0;
  };
}

export function updateSettings(changes: Partial<Settings>): Thunk<void, State> {
  return (dispatch, getState, { keyValueStore }) =>
    enqueueWrite(async () => {
      const settings = { ...selectSettings(getState()), ...changes };
      await settingsRecord.write(keyValueStore, settings);
      dispatch(settingsChanged(settings));
    });
}

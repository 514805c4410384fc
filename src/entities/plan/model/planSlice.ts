import { createSelector, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import {
  insertPlan,
  readPlanDocument,
  readPlanEntries,
  updateSavedPlanName,
  type PlanEntry,
} from './planRepository';
import type { PlanDocument } from './planSchema';
import { createPlanSummary } from './planSummary';
import type { Thunk } from '../../../shared/services/services';
import { folderDeleted } from '../../cargo';

type PlanState = {
  entries: PlanEntry[];
  /** The most recently used document, which the result, viewer and export screens share. */
  cachedDocument: PlanDocument | null;
};

export type StateWithPlans = { plan: PlanState };

const initialState: PlanState = { entries: [], cachedDocument: null };

/** Mirrors the database, where a trigger deletes a plan that is neither saved nor a last result. */
function releaseLastResult(state: PlanState, folderId: string | null): void {
  for (const entry of state.entries) {
    if (entry.lastResultOfFolderId === folderId) entry.lastResultOfFolderId = null;
  }
  state.entries = state.entries.filter((entry) => entry.isSaved || entry.lastResultOfFolderId);
}

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    entriesLoaded(state, action: PayloadAction<PlanEntry[]>) {
      state.entries = action.payload;
    },
    documentCached(state, action: PayloadAction<PlanDocument>) {
      // A shallow freeze stops Immer from walking thousands of placements.
      state.cachedDocument = freeze(action.payload);
    },
    planInserted(state, { payload: inserted }: PayloadAction<PlanEntry>) {
      releaseLastResult(state, inserted.lastResultOfFolderId);
      state.entries.push(inserted);
    },
    planNamed(state, { payload: { id, name } }: PayloadAction<{ id: string; name: string }>) {
      const entry = state.entries.find((candidate) => candidate.id === id);
      if (entry) Object.assign(entry, { name, isSaved: true });
      if (state.cachedDocument?.plan.id === id) state.cachedDocument.plan.name = name;
    },
    planDeleted(state, { payload: id }: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.id !== id);
      if (state.cachedDocument?.plan.id === id) state.cachedDocument = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(folderDeleted, (state, action) => releaseLastResult(state, action.payload));
  },
});

const { entriesLoaded, documentCached, planInserted, planNamed, planDeleted } = planSlice.actions;

export const selectPlanEntry = (state: StateWithPlans, planId: string) =>
  state.plan.entries.find((entry) => entry.id === planId);

export const selectLastResult = (state: StateWithPlans, folderId: string) =>
  state.plan.entries.find((entry) => entry.lastResultOfFolderId === folderId);

/** Newest first. */
export const selectSavedPlans = createSelector(
  (state: StateWithPlans) => state.plan.entries,
  (entries) => entries.filter((entry) => entry.isSaved).reverse(),
);

export const selectCachedPlanDocument = ({ plan }: StateWithPlans, planId: string) =>
  plan.cachedDocument?.plan.id === planId ? plan.cachedDocument : null;

/** Resolves to the number of unreadable records. */
export function loadPlans(): Thunk<number> {
  return async (dispatch, _getState, { database }) => {
    const { entries, unreadableCount } = await readPlanEntries(database);
    dispatch(entriesLoaded(entries));
    return unreadableCount;
  };
}

/** Resolves to null when the plan is missing or unreadable. */
export function loadPlanDocument(planId: string): Thunk<PlanDocument | null, StateWithPlans> {
  return async (dispatch, getState, { database }) => {
    const document =
      selectCachedPlanDocument(getState(), planId) ?? (await readPlanDocument(database, planId));
    if (document) dispatch(documentCached(document));
    return document;
  };
}

/** Stores a new plan as the last result of `folderId`, or under Plans when that is null. */
export function addPlan(document: PlanDocument, folderId: string | null): Thunk<void> {
  return async (dispatch, _getState, { database }) => {
    const summary = createPlanSummary(document);
    const entry = { ...summary, isSaved: folderId === null, lastResultOfFolderId: folderId };
    await database.transact((connection) => insertPlan(connection, entry, document));
    dispatch(planInserted(entry));
    dispatch(documentCached(document));
  };
}

/** Names or renames a plan and lists it under Plans. */
export function savePlanAs(planId: string, name: string): Thunk<void> {
  return async (dispatch, _getState, { database }) => {
    await updateSavedPlanName(database, planId, name);
    dispatch(planNamed({ id: planId, name }));
  };
}

export function deletePlan(planId: string): Thunk<void> {
  return async (dispatch, _getState, { database }) => {
    await database.run('DELETE FROM plans WHERE id = ?', [planId]);
    dispatch(planDeleted(planId));
  };
}

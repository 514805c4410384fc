import {
  groupCargoByStop,
  saveCargo,
  selectFolder,
  selectFolderItems,
  type StopNames,
} from '../../../entities/cargo';
import { createTaskQueue } from '../../../shared/async/createTaskQueue';
import { getRequired } from '../../../shared/collections/collections';
import type { StoreThunk } from '../../../store/createStore';

const enqueueMove = createTaskQueue();

/** The new number of each stop. The stops trade their numbers, so gaps stay where they are. */
function getNewNumbersByStop(stops: number[], fromIndex: number, toIndex: number) {
  const reorderedStops = [...stops];
  reorderedStops.splice(toIndex, 0, ...reorderedStops.splice(fromIndex, 1));
  return new Map(reorderedStops.map((stop, index) => [stop, stops[index]]));
}

function renumberStopNames(stopNames: StopNames, newNumbersByStop: Map<number, number>) {
  return Object.fromEntries(
    Object.entries(stopNames).map(([stop, name]) => [
      newNumbersByStop.get(Number(stop)) ?? stop,
      name,
    ]),
  );
}

/**
 * Moves a stop within the delivery order, renumbering items and stop names in one transaction.
 * The indexes count the stops that have cargo.
 */
export function moveStop(folderId: string, fromIndex: number, toIndex: number): StoreThunk<void> {
  return (dispatch, getState) =>
    enqueueMove(async () => {
      const folder = selectFolder(getState(), folderId);
      if (!folder || fromIndex === toIndex) return;
      const items = selectFolderItems(getState(), folderId);
      const stops = groupCargoByStop(items).map(({ stop }) => stop);
      const newNumbersByStop = getNewNumbersByStop(stops, fromIndex, toIndex);
      await dispatch(
        saveCargo({
          folder: { ...folder, stopNames: renumberStopNames(folder.stopNames, newNumbersByStop) },
          items: items
            .filter((item) => newNumbersByStop.get(item.stop) !== item.stop)
            .map((item) => ({ ...item, stop: getRequired(newNumbersByStop, item.stop) })),
        }),
      );
    });
}

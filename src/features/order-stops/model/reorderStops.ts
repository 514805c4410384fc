import {
  groupCargoByStop,
  type CargoItem,
  type Folder,
  type StopNames,
} from '../../../entities/cargo';
import { getRequired } from '../../../shared/collections/collections';

type FolderCargo = { folder: Folder; items: CargoItem[] };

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

/** Renumbers items and stop names for a move. The indexes count the stops that have cargo. */
export function reorderStops(
  { folder, items }: FolderCargo,
  fromIndex: number,
  toIndex: number,
): FolderCargo {
  const stops = groupCargoByStop(items).map(({ stop }) => stop);
  const newNumbersByStop = getNewNumbersByStop(stops, fromIndex, toIndex);
  return {
    folder: { ...folder, stopNames: renumberStopNames(folder.stopNames, newNumbersByStop) },
    items: items.map((item) => ({ ...item, stop: getRequired(newNumbersByStop, item.stop) })),
  };
}

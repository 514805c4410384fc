import type { CargoDraft, StopNames } from './cargoSchema';

/** A stop, with the folder's stop names after any naming that came with choosing it. */
export type StopChoice = { stop: number; stopNames: StopNames };

/** An empty `name` removes the stop's name. */
export function setStopName(stopNames: StopNames, stop: number, name: string): StopNames {
  const { [stop]: _previousName, ...otherNames } = stopNames;
  return name === '' ? otherNames : { ...otherNames, [stop]: name };
}

/** The highest stop that has cargo or a name, and at least 1. */
export function getLastStop(items: readonly CargoDraft[], stopNames: StopNames): number {
  const lastCargoStop = items.reduce((lastStop, item) => Math.max(lastStop, item.stop), 1);
  return Math.max(lastCargoStop, ...Object.keys(stopNames).map(Number));
}

/** A route is entered stop by stop, so the next item most likely goes where the newest one does. */
export function getSuggestedStop(items: readonly CargoDraft[]): number {
  return items.at(-1)?.stop ?? 1;
}

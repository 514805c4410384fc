import { cleanCell } from './cellText';
import type { RowReading } from './rowContext';
import { CARGO_RANGES, type StopNames } from '../../../entities/cargo';

/** The stops that a folder already has. `lastStop` is the highest one with cargo, or 0. */
export type ExistingStops = { stopNames: StopNames; lastStop: number };

const getNameKey = (name: string) => cleanCell(name).toLowerCase();

/**
 * Matches stop names with those of the folder and appends new ones in order of first appearance.
 * A name that only invalid rows use gets no number, and neither does one beyond the last stop.
 */
export function numberStops(readings: RowReading[], existing: ExistingStops) {
  const stopNames = { ...existing.stopNames };
  const stopByKey = new Map(
    Object.entries(stopNames).map(([stop, name]) => [getNameKey(name), Number(stop)]),
  );
  const usedKeys = new Set<string>();
  let lastStop = Math.max(existing.lastStop, ...stopByKey.values());
  for (const { stop, values } of readings) {
    if (values && typeof stop === 'string') usedKeys.add(getNameKey(stop));
    if (values && typeof stop === 'number') lastStop = Math.max(lastStop, stop);
  }

  const stops = readings.map(({ stop }) => {
    if (typeof stop !== 'string') return stop;
    const key = getNameKey(stop);
    if (!stopByKey.has(key) && usedKeys.has(key) && lastStop < CARGO_RANGES.stop.max) {
      lastStop += 1;
      stopByKey.set(key, lastStop);
      stopNames[lastStop] = stop;
    }
    return stopByKey.get(key);
  });
  return { stops, stopNames };
}

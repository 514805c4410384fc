import type { AxleLevel, AxleLoad, LoadState } from './loadState';
import { groupAxles } from '../../../../modules/packing-engine/src/axleModel';
import { sumBy } from '../../../shared/collections/collections';
import type { Translate } from '../../../shared/i18n/translator';
import { getAxleNames, getAxleRoles, type Vehicle } from '../../vehicle';

/** The load on one axle or one group of axles. `ratio` and `level` are those of its worst axle. */
export type AxleReading = {
  name: string;
  loadKg: number;
  maxKg: number;
  ratio: number;
  level: AxleLevel;
};

const LEVELS_BY_SEVERITY: AxleLevel[] = ['overloaded', 'too-light', 'near-limit'];

export function getWorstAxleLevel(axleLoads: readonly AxleLoad[]): AxleLevel {
  const isPresent = (level: AxleLevel) => axleLoads.some((axleLoad) => axleLoad.level === level);
  return LEVELS_BY_SEVERITY.find(isPresent) ?? 'ok';
}

function createReading(name: string, axleLoads: AxleLoad[]): AxleReading {
  return {
    name,
    loadKg: sumBy(axleLoads, ({ loadKg }) => loadKg),
    maxKg: sumBy(axleLoads, ({ axle }) => axle.maxKg),
    ratio: Math.max(...axleLoads.map(({ ratio }) => ratio)),
    level: getWorstAxleLevel(axleLoads),
  };
}

/** One reading per axle, front to rear. */
export function getAxleReadings(vehicle: Vehicle, state: LoadState, t: Translate): AxleReading[] {
  const names = getAxleNames(vehicle, t);
  return groupAxles(vehicle)
    .flat()
    .map((index) => createReading(names[index], [state.axleLoads[index]]));
}

/** One reading per load-sharing group of axles, front to rear. */
export function getAxleGroupReadings(
  vehicle: Vehicle,
  state: LoadState,
  t: Translate,
): AxleReading[] {
  const names = getAxleNames(vehicle, t);
  const roles = getAxleRoles(vehicle);
  return groupAxles(vehicle).map((indexes) =>
    createReading(
      indexes.length === 1 ? names[indexes[0]] : t(`plan.axleGroup.${roles[indexes[0]]}`),
      indexes.map((index) => state.axleLoads[index]),
    ),
  );
}

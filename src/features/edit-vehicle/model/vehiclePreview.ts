import { clearHiddenFields, type VehicleFormValues } from './vehicleForm';
import type { EngineVehicle } from '../../../../modules/packing-engine/src/types';
import {
  CATALOG_FIGURES,
  createAxlePreset,
  VEHICLE_RANGES,
  type Vehicle,
} from '../../../entities/vehicle';
import { getRequired, indexById } from '../../../shared/collections/collections';
import type { NumberRange } from '../../../shared/units/units';

const TYPICAL_VEHICLE_IDS: Record<Vehicle['kind'], string> = {
  box: 'truck-12-t',
  container: 'container-20-ft',
  flatbed: 'flatbed-48-ft',
  stepdeck: 'step-deck-53-ft',
};

/** Shorter lengths occur while a longer one is being typed, and would make the drawing jump. */
const DRAWN_RANGE_MM = { min: 500, max: VEHICLE_RANGES.dimensionMm.max };

export function getTypicalVehicle(kind: Vehicle['kind']): EngineVehicle {
  return getRequired(indexById(CATALOG_FIGURES), TYPICAL_VEHICLE_IDS[kind]);
}

/** Returns null for an empty field, a non-number, or a value outside `range`. */
export function keepInRange(value: number | null, { min, max }: NumberRange): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

/** What to draw for a form that may be incomplete: a typical vehicle of the kind fills the gaps. */
export function createPreviewVehicle(formValues: VehicleFormValues): EngineVehicle {
  const values = clearHiddenFields(formValues);
  const typical = getTypicalVehicle(values.kind);
  const innerLMm = keepInRange(values.innerLMm, DRAWN_RANGE_MM) ?? typical.innerLMm;
  const innerHMm = keepInRange(values.innerHMm, DRAWN_RANGE_MM) ?? typical.innerHMm;
  const payloadKg = keepInRange(values.payloadKg, VEHICLE_RANGES.payloadKg) ?? typical.payloadKg;
  const keepBelow = (value: number | null, max: number) => keepInRange(value, { min: 1, max });
  const axles = values.axles.flatMap((axle) => {
    const posMm = keepInRange(axle.posMm, VEHICLE_RANGES.axlePosMm);
    return posMm === null ? [] : [{ posMm, maxKg: axle.maxKg ?? 0, emptyKg: axle.emptyKg ?? 0 }];
  });
  const deckLowerHMm = keepBelow(values.deckLowerHMm, innerHMm) ?? typical.deckLowerHMm;
  const upperDeckRangeMm = { min: deckLowerHMm ?? 0, max: (deckLowerHMm ?? 0) + innerHMm };
  return {
    ...typical,
    innerLMm,
    innerHMm,
    payloadKg,
    deckLowerHMm,
    deckUpperLMm: keepBelow(values.deckUpperLMm, innerLMm) ?? innerLMm / 5,
    deckUpperHMm:
      keepInRange(values.deckUpperHMm, upperDeckRangeMm) ??
      Math.max(typical.deckUpperHMm ?? 0, upperDeckRangeMm.min),
    doorHMm: keepBelow(values.doorHMm, innerHMm),
    sideHeightLimitMm: keepBelow(values.sideHeightLimitMm, innerHMm),
    frontHeightLimitMm: keepBelow(values.frontHeightLimitMm, innerHMm),
    ...(values.hasEstimatedAxles && axles.length === 0
      ? createAxlePreset({ kind: values.kind, innerLMm, payloadKg })
      : { axles, kingpinPosMm: keepBelow(values.kingpinPosMm, innerLMm) }),
  };
}

import { z } from 'zod';

import { findVehicleProblems } from './vehicleProblems';
import {
  VEHICLE_KINDS,
  VEHICLE_ORIGINS,
  type EngineVehicle,
} from '../../../../modules/packing-engine/src/types';
import {
  createDecimalSchema,
  createIntegerSchema,
  createNameSchema,
  idSchema,
} from '../../../shared/database/fieldSchemas';

export const VEHICLE_RANGES = {
  dimensionMm: { min: 1, max: 20_000 },
  payloadKg: { min: 1, max: 200_000 },
  axlePosMm: { min: -10_000, max: 25_000 },
  axleMaxKg: { min: 1, max: 250_000 },
  axleEmptyKg: { min: 0, max: 100_000 },
  kingpinPosMm: { min: 0, max: 20_000 },
  costPerTrip: { min: 0, max: 100_000_000 },
  available: { min: 0, max: 99 },
} as const;

export const MAX_VEHICLE_NAME_LENGTH = 60;
export const MAX_AXLE_COUNT = 12;

const dimensionSchema = createIntegerSchema(VEHICLE_RANGES.dimensionMm);

const axleSchema = z.object({
  /** From the front wall; negative ahead of it. */
  posMm: createIntegerSchema(VEHICLE_RANGES.axlePosMm),
  maxKg: createDecimalSchema(VEHICLE_RANGES.axleMaxKg),
  emptyKg: createDecimalSchema(VEHICLE_RANGES.axleEmptyKg),
});

/** Each figure on its own. `vehicleSchema` also checks them against each other. */
export const vehicleFieldsSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_VEHICLE_NAME_LENGTH),
  kind: z.enum(VEHICLE_KINDS),
  origin: z.enum(VEHICLE_ORIGINS),
  innerLMm: dimensionSchema,
  innerWMm: dimensionSchema,
  innerHMm: dimensionSchema,
  deckUpperLMm: dimensionSchema.nullable(),
  deckUpperHMm: dimensionSchema.nullable(),
  deckLowerHMm: dimensionSchema.nullable(),
  doorWMm: dimensionSchema.nullable(),
  doorHMm: dimensionSchema.nullable(),
  sideHeightLimitMm: dimensionSchema.nullable(),
  frontHeightLimitMm: dimensionSchema.nullable(),
  payloadKg: createDecimalSchema(VEHICLE_RANGES.payloadKg),
  axles: z.array(axleSchema).max(MAX_AXLE_COUNT),
  kingpinPosMm: createIntegerSchema(VEHICLE_RANGES.kingpinPosMm).nullable(),
  costPerTrip: createDecimalSchema(VEHICLE_RANGES.costPerTrip),
  available: createIntegerSchema(VEHICLE_RANGES.available),
  /** Whether Recommend may pick the vehicle. Always true for an own vehicle. */
  isRecommendable: z.boolean(),
  /** True until the user edits or confirms preset axle figures. */
  hasEstimatedAxles: z.boolean(),
  /** True until the user edits a cost that comes from the market catalog. */
  hasEstimatedCost: z.boolean(),
});

/** The message of an issue about figures that contradict each other is a VehicleProblem. */
export function reportVehicleProblems(vehicle: EngineVehicle, context: z.RefinementCtx): void {
  for (const { path, problem } of findVehicleProblems(vehicle)) {
    context.addIssue({ code: 'custom', path, message: problem });
  }
}

export const vehicleSchema = vehicleFieldsSchema.superRefine(reportVehicleProblems);

export const VEHICLE_CATEGORIES = ['trucks', 'containers'] as const;

/** The vehicles that a folder is planned with. */
export const vehicleChoiceSchema = z.object({
  mode: z.enum(['recommend', 'selected']),
  /** Applies in `recommend` mode. */
  category: z.enum(VEHICLE_CATEGORIES),
  /** Applies in `selected` mode. */
  countsByVehicleId: z.record(idSchema, createIntegerSchema(VEHICLE_RANGES.available)),
  /** Selectable for this folder only: vehicles of a restored plan that the fleet no longer has. */
  restoredVehicles: z.array(vehicleSchema),
});

export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleCategory = (typeof VEHICLE_CATEGORIES)[number];
export type VehicleChoice = z.infer<typeof vehicleChoiceSchema>;

export const DEFAULT_VEHICLE_CHOICE: VehicleChoice = {
  mode: 'recommend',
  category: 'trucks',
  countsByVehicleId: {},
  restoredVehicles: [],
};

// One schema serves the database and the plan file.
import { z } from 'zod';

import { ROTATIONS, UNPLACED_REASONS } from '../../../../modules/packing-engine/src/types';
import {
  createNameSchema,
  currencySchema,
  dateTimeSchema,
  idSchema,
} from '../../../shared/database/fieldSchemas';
import { cargoItemSchema, stopNamesSchema, stopSchema } from '../../cargo';
import { VEHICLE_CATEGORIES, vehicleSchema } from '../../vehicle';

export const MAX_PLAN_UNIT_COUNT = 5000;
export const MAX_PLAN_NAME_LENGTH = 60;

const inputSnapshotSchema = z.object({
  items: z.array(cargoItemSchema).min(1).max(MAX_PLAN_UNIT_COUNT),
  stopNames: stopNamesSchema,
  mode: z.enum(['recommend', 'selected']),
  category: z.enum(VEHICLE_CATEGORIES),
  /** In `selected` mode the chosen vehicles, with `available` as the chosen count; else empty. */
  vehicles: z.array(vehicleSchema),
});

const planSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_PLAN_NAME_LENGTH),
  createdAt: dateTimeSchema,
  inputHash: z.string().max(64),
  status: z.enum(['done', 'partial']),
  totalCost: z.number().min(0),
  currency: currencySchema,
  imported: z.boolean(),
  inputSnapshot: inputSnapshotSchema,
  unplacedItems: z.array(
    z.object({ itemId: idSchema, qty: z.int().min(1), reason: z.enum(UNPLACED_REASONS) }),
  ),
});

/** The figures are those at departure. */
const planVehicleSchema = z.object({
  id: idSchema,
  planId: idSchema,
  vehicleSnapshot: vehicleSchema,
  volumeFill: z.number(),
  weightFill: z.number(),
  cogXMm: z.int(),
  cogYMm: z.int(),
  cogZMm: z.int(),
  axleLoads: z.array(z.number()),
  cost: z.number().min(0),
});

const placementSchema = z.object({
  id: idSchema,
  planVehicleId: idSchema,
  itemId: idSchema,
  itemName: z.string(),
  seq: z.int().min(1),
  xMm: z.int().min(0),
  yMm: z.int().min(0),
  zMm: z.int().min(0),
  rotation: z.enum(ROTATIONS),
  stop: stopSchema,
  stepIndex: z.int().min(0),
  layerIndex: z.int().min(0),
  loadAboveKg: z.number().min(0),
});

export const planDocumentSchema = z.object({
  format: z.literal('loadplan'),
  version: z.literal(1),
  plan: planSchema,
  vehicles: z.array(planVehicleSchema).max(MAX_PLAN_UNIT_COUNT),
  /** In loading order within each vehicle. */
  placements: z.array(placementSchema).max(MAX_PLAN_UNIT_COUNT),
});

export type InputSnapshot = z.infer<typeof inputSnapshotSchema>;
export type PlanVehicle = z.infer<typeof planVehicleSchema>;
export type Placement = z.infer<typeof placementSchema>;
export type PlanDocument = z.infer<typeof planDocumentSchema>;

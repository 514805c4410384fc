import { z } from 'zod';

import { SHAPES } from '../../../../modules/packing-engine/src/types';
import {
  createDecimalSchema,
  createIntegerSchema,
  createNameSchema,
  dateTimeSchema,
  idSchema,
} from '../../../shared/database/fieldSchemas';
import { BULGE_RANGE_MM } from '../../../shared/units/units';

export const CARGO_RANGES = {
  dimensionMm: { min: 1, max: 20_000 },
  weightKg: { min: 0.01, max: 50_000 },
  qty: { min: 1, max: 9999 },
  stop: { min: 1, max: 20 },
  maxStack: { min: 1, max: 99 },
  bulgeMm: BULGE_RANGE_MM,
} as const;

export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_STOP_NAME_LENGTH = 60;
export const MAX_ITEM_NAME_LENGTH = 200;

const dimensionSchema = createIntegerSchema(CARGO_RANGES.dimensionMm);

export const stopSchema = createIntegerSchema(CARGO_RANGES.stop);

const stopKeySchema = z.string().refine((key) => stopSchema.safeParse(Number(key)).success);

/** Names by stop number. A stop without a name has no entry. */
export const stopNamesSchema = z.record(stopKeySchema, createNameSchema(MAX_STOP_NAME_LENGTH));

export const folderSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_FOLDER_NAME_LENGTH),
  createdAt: dateTimeSchema,
  stopNames: stopNamesSchema,
});

/** For a cylinder, lengthMm, widthMm and diameterMm are equal; for a box, diameterMm is null. */
export const cargoItemSchema = z.object({
  id: idSchema,
  /** null for a library item. */
  folderId: idSchema.nullable(),
  name: createNameSchema(MAX_ITEM_NAME_LENGTH),
  shape: z.enum(SHAPES),
  lengthMm: dimensionSchema,
  widthMm: dimensionSchema,
  heightMm: dimensionSchema,
  diameterMm: dimensionSchema.nullable(),
  /** Of one unit. */
  weightKg: createDecimalSchema(CARGO_RANGES.weightKg),
  qty: createIntegerSchema(CARGO_RANGES.qty),
  stop: stopSchema,
  uprightOnly: z.boolean(),
  noTopLoad: z.boolean(),
  maxStack: createIntegerSchema(CARGO_RANGES.maxStack).nullable(),
  bulgeMm: createIntegerSchema(CARGO_RANGES.bulgeMm),
  source: z.enum(['manual', 'ar', 'paste', 'csv', 'docscan']),
});

export type StopNames = z.infer<typeof stopNamesSchema>;
export type Folder = z.infer<typeof folderSchema>;
export type CargoItem = z.infer<typeof cargoItemSchema>;

/** An item that is not stored yet. */
export type CargoDraft = Omit<CargoItem, 'id' | 'folderId'>;

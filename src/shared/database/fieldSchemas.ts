import { z } from 'zod';

import type { NumberRange } from '../units/units';

export const idSchema = z.string().min(1).max(64);

export const dateTimeSchema = z.iso.datetime({ offset: true });

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const createNameSchema = (maxLength: number) => z.string().trim().min(1).max(maxLength);

export const createIntegerSchema = ({ min, max }: NumberRange) => z.int().min(min).max(max);

export const createDecimalSchema = ({ min, max }: NumberRange) => z.number().min(min).max(max);

import { z } from 'zod';

import { cargoItemSchema, isUprightByDefault, type CargoDraft } from '../../../entities/cargo';

type NumberFieldName = 'lengthMm' | 'widthMm' | 'heightMm' | 'weightKg' | 'qty' | 'bulgeMm';

/** An empty number field is null. A cylinder's diameter is entered as lengthMm. */
export type ItemFormValues = Omit<CargoDraft, NumberFieldName | 'diameterMm' | 'uprightOnly'> &
  Record<NumberFieldName, number | null> & {
    /** null follows isUprightByDefault, until the user touches the switch. */
    uprightOnly: boolean | null;
  };

const measuredSideSchema = z.coerce.number<unknown>().pipe(cargoItemSchema.shape.lengthMm);

const measuredSizeSchema = z.object({
  lengthMm: measuredSideSchema,
  widthMm: measuredSideSchema,
  heightMm: measuredSideSchema,
});

/** A new item starts with the size in `routeParams`, if an AR scan passed a valid one. */
export function createNewItemValues(
  defaults: Pick<CargoDraft, 'stop' | 'bulgeMm'>,
  routeParams: object,
): ItemFormValues {
  const measuredSize = measuredSizeSchema.safeParse(routeParams).data;
  return {
    name: '',
    shape: 'box',
    lengthMm: null,
    widthMm: null,
    heightMm: null,
    weightKg: null,
    qty: 1,
    uprightOnly: null,
    noTopLoad: false,
    maxStack: null,
    source: measuredSize ? 'ar' : 'manual',
    ...defaults,
    ...measuredSize,
  };
}

export function isUprightOnly(values: ItemFormValues): boolean {
  return (
    values.uprightOnly ??
    isUprightByDefault({
      shape: values.shape,
      lengthMm: values.lengthMm ?? 0,
      widthMm: values.widthMm ?? 0,
      heightMm: values.heightMm ?? 0,
      weightKg: values.weightKg ?? 0,
    })
  );
}

function addDerivedFields(values: ItemFormValues) {
  const isCylinder = values.shape === 'cylinder';
  const validBulgeMm = cargoItemSchema.shape.bulgeMm.safeParse(values.bulgeMm).data;
  return {
    ...values,
    widthMm: isCylinder ? values.lengthMm : values.widthMm,
    diameterMm: isCylinder ? values.lengthMm : null,
    // A cylinder hides the bulge field, where an invalid value would block saving unseen.
    bulgeMm: isCylinder ? (validBulgeMm ?? 0) : values.bulgeMm,
    uprightOnly: isUprightOnly(values),
  };
}

export const itemFormSchema = z.preprocess(
  addDerivedFields,
  cargoItemSchema.omit({ id: true, folderId: true }),
);

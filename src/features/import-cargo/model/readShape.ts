import { isBlank } from './cellText';
import { BOX_AXES, DIMENSION_FIELDS, resolveAxes, type Field } from './columnMapping';
import type { Axis } from './headerLabel';
import { parseSides, type Side } from './measures';
import {
  checkRange,
  findLengthUnit,
  getFieldText,
  readNumber,
  reportProblem,
  type RowContext,
} from './rowContext';
import { convertToMm } from '../../../shared/units/units';

function readLength(context: RowContext, field: Field, side: Side): number | undefined {
  const { row, rules, reading } = context;
  const value = readNumber(context, field, side);
  if (value === undefined) return undefined;
  const knownUnit = side.unit ?? findLengthUnit(row.cells, rules, field);
  reading.assumesLengthUnit ||= !knownUnit;
  const unit = knownUnit ?? rules.length.assumedUnit;
  return checkRange(
    context,
    field,
    'lengthMm',
    convertToMm(value, unit),
    side.unit ? undefined : unit,
  );
}

/** Reads every filled dimension cell. An axis whose cell is invalid maps to undefined. */
function readAxes(context: RowContext): Map<Axis, number | undefined> {
  const { rules } = context;
  const lengthsMm = new Map<Axis, number | undefined>();
  for (const field of DIMENSION_FIELDS) {
    const text = getFieldText(context, field);
    if (isBlank(text) || (field === 'diameter' && Number(text) === 0)) continue;
    const sides = parseSides(text) ?? [];
    const isSize = field === 'size';
    if (isSize ? sides.length < 2 || sides.length > BOX_AXES.length : sides.length !== 1) {
      reportProblem(context, field, isSize ? 'notSize' : 'notNumber');
      if (!isSize) lengthsMm.set(field, undefined);
      continue;
    }
    const isLabeled = sides.some((side) => side.axis);
    const axes = isSize
      ? resolveAxes(
          sides.map((side, index) => (isLabeled ? side.axis : rules.mapping.size?.axes[index])),
        )
      : [sides[0].axis === 'diameter' ? sides[0].axis : field];
    sides.forEach((side, index) => {
      const axis = axes[index];
      // A separate height column completes "120 × 80", and does not replace a third side.
      if (!axis || lengthsMm.has(axis)) return;
      lengthsMm.set(axis, readLength(context, field, side));
    });
  }
  return lengthsMm;
}

export function readShape(context: RowContext) {
  const lengthsMm = readAxes(context);
  const [lengthMm, widthMm, heightMm] = BOX_AXES.map((axis) => lengthsMm.get(axis));
  const diameterMm = lengthsMm.get('diameter');
  const filledAxes = BOX_AXES.filter((axis) => lengthsMm.has(axis));
  // The one side that differs from the diameter is the cylinder's axis. With more, it is a box.
  const otherAxes = filledAxes.filter((axis) => lengthsMm.get(axis) !== diameterMm);
  if (lengthsMm.has('diameter') && otherAxes.length <= 1) {
    if (filledAxes.length === 0) return reportProblem(context, 'height', 'missing');
    const axisMm = lengthsMm.get(otherAxes[0] ?? filledAxes[0]);
    if (!diameterMm || !axisMm) return undefined;
    const shape = 'cylinder' as const;
    return { shape, lengthMm: diameterMm, widthMm: diameterMm, heightMm: axisMm, diameterMm };
  }
  if (lengthMm && widthMm && heightMm) {
    return { shape: 'box' as const, lengthMm, widthMm, heightMm, diameterMm: null };
  }
  for (const axis of BOX_AXES.filter((candidate) => !lengthsMm.has(candidate))) {
    if (!context.rules.mapping.size) reportProblem(context, axis, 'missing');
    else reportProblem(context, 'size', getFieldText(context, 'size') ? 'notSize' : 'missing');
  }
  return undefined;
}

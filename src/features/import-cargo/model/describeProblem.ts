import type { Field } from './columnMapping';
import type { Problem } from './rowContext';
import { CARGO_RANGES, MAX_ITEM_NAME_LENGTH, MAX_STOP_NAME_LENGTH } from '../../../entities/cargo';
import type { Translate } from '../../../shared/i18n/translator';
import type { Formatter } from '../../../shared/units/formatter';
import type { NumberRange } from '../../../shared/units/units';

const MAX_QUOTED_LENGTH = 40;

const COUNT_RANGES: Partial<Record<Field, NumberRange>> = {
  qty: CARGO_RANGES.qty,
  piecesPerUnit: CARGO_RANGES.qty,
  stop: CARGO_RANGES.stop,
  maxStack: CARGO_RANGES.maxStack,
};

function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function describeRange(field: Field, formatter: Formatter) {
  const formatRange = ({ min, max }: NumberRange, formatValue: (value: number) => string) => ({
    min: formatValue(min),
    max: formatValue(max),
  });
  const countRange = COUNT_RANGES[field];
  if (countRange) return formatRange(countRange, formatter.formatNumber);
  if (field === 'weight') return formatRange(CARGO_RANGES.weightKg, formatter.formatWeight);
  return formatRange(CARGO_RANGES.dimensionMm, formatter.formatLength);
}

/** The reason why a row is red, such as "Weight “abc” is not a number". */
export function describeProblem(problem: Problem, t: Translate, formatter: Formatter): string {
  if (!problem.field) {
    return t(`importCargo.problem.${problem.code}`, { maxStop: CARGO_RANGES.stop.max });
  }
  const { code, field } = problem;
  const values = { field: t(`importCargo.field.${field}`), text: shortenText(problem.text) };
  if (code === 'outOfRange') {
    const key = field in COUNT_RANGES ? 'notCount' : code;
    return t(`importCargo.problem.${key}`, { ...values, ...describeRange(field, formatter) });
  }
  const max = field === 'stop' ? MAX_STOP_NAME_LENGTH : MAX_ITEM_NAME_LENGTH;
  return t(`importCargo.problem.${code}`, { ...values, max });
}

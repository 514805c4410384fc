import type { Field } from './columnMapping';
import type { Problem } from './readRow';
import { CARGO_RANGES, MAX_ITEM_NAME_LENGTH, MAX_STOP_NAME_LENGTH } from '../../../entities/cargo';
import type { Translate } from '../../../shared/i18n/translator';
import type { Formatter } from '../../../shared/units/formatter';

const MAX_QUOTED_LENGTH = 40;

function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function describeRange(field: Field, formatter: Formatter) {
  const isCount = field === 'qty' || field === 'stop' || field === 'maxStack';
  const [range, formatValue] = isCount
    ? [CARGO_RANGES[field], formatter.formatNumber]
    : field === 'weight'
      ? [CARGO_RANGES.weightKg, formatter.formatWeight]
      : [CARGO_RANGES.dimensionMm, formatter.formatLength];
  return { isCount, min: formatValue(range.min), max: formatValue(range.max) };
}

/** The reason why a row is red, such as "Weight “abc” is not a number". */
export function describeProblem(problem: Problem, t: Translate, formatter: Formatter): string {
  if (!problem.field) {
    return t(`importCargo.problem.${problem.code}`, { maxStop: CARGO_RANGES.stop.max });
  }
  const { code, field } = problem;
  const values = { field: t(`importCargo.field.${field}`), text: shortenText(problem.text) };
  if (code === 'outOfRange') {
    const { isCount, min, max } = describeRange(field, formatter);
    return t(`importCargo.problem.${isCount ? 'notCount' : code}`, { ...values, min, max });
  }
  const max = field === 'stop' ? MAX_STOP_NAME_LENGTH : MAX_ITEM_NAME_LENGTH;
  return t(`importCargo.problem.${code}`, { ...values, max });
}

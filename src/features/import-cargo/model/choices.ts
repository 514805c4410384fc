import { DIMENSION_FIELDS, FIELDS, type ColumnMapping, type Field } from './columnMapping';
import type { ImportChoices, Preview, Question } from './preview';
import type { UnitRule } from './rowContext';
import type { Column } from './tableLayout';

/** The unit that the screen shows as selected. */
export function getSelectedUnit<Unit>(rule: UnitRule<Unit>): Unit {
  return rule.chosenUnit ?? rule.headerUnit ?? rule.assumedUnit;
}

export function isDimensionField(field: Field): boolean {
  return DIMENSION_FIELDS.some((dimension) => dimension === field);
}

/** The unit that the user chose for `field`, unless the header of its column says the same. */
export function getUnitOverride({ rules }: Preview, field: Field): string | undefined {
  const column = rules.mapping[field];
  const rule =
    field === 'weight' ? rules.weight : isDimensionField(field) ? rules.length : undefined;
  const ownUnit = field === 'weight' ? column?.weightUnit : column?.lengthUnit;
  return column && rule?.chosenUnit !== ownUnit ? rule?.chosenUnit : undefined;
}

/** Takes `column` from any other field, and drops the answers about the field's previous column. */
export function chooseColumn(
  choices: ImportChoices,
  mapping: ColumnMapping,
  field: Field,
  column: Column | undefined,
): ImportChoices {
  const changes = { ...choices.mapping };
  for (const other of FIELDS) if (column && mapping[other] === column) changes[other] = undefined;
  return {
    ...choices,
    mapping: { ...changes, [field]: column },
    ...(isDimensionField(field) && column?.lengthUnit && { lengthUnit: undefined }),
    ...(field === 'weight' && { weightUnit: undefined, weightBasis: undefined }),
  };
}

/** Turns what `question` shows as selected into the user's answer. */
export function confirmSelection(
  choices: ImportChoices,
  { rules, assumesLengthUnit, assumesWeightUnit }: Preview,
  question: Question,
): ImportChoices {
  const answers: Record<Question, ImportChoices> = {
    decimalSeparator: {},
    units: {
      ...(assumesLengthUnit && { lengthUnit: rules.length.assumedUnit }),
      ...(assumesWeightUnit && { weightUnit: rules.weight.assumedUnit }),
    },
    quantityColumn: { mapping: { ...choices.mapping, qty: rules.mapping.qty } },
    weightBasis: { weightBasis: rules.weightBasis },
  };
  return { ...choices, ...answers[question] };
}

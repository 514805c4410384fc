import {
  detectMapping,
  listMeasuredColumns,
  listMissingFields,
  listQuantityColumns,
  type ColumnMapping,
  type WeightBasis,
} from './columnMapping';
import { detectDecimalSeparator, isPossibleReading } from './decimalSeparator';
import { detectWeightBasis, findTotalsMismatch } from './fileTotals';
import type { DecimalSeparator } from './numbers';
import { numberStops, type ExistingStops } from './numberStops';
import { readRow } from './readRow';
import type { Correction, Problem, ReadingRules } from './rowContext';
import { classifyRows, type CargoRow } from './rowKinds';
import { detectUnitSources } from './sourceUnits';
import type { TableLayout } from './tableLayout';
import type { SourceLengthUnit, SourceWeightUnit } from './vocabulary';
import { computeCargoTotals, type CargoDraft } from '../../../entities/cargo';
import type { Settings } from '../../../entities/settings';

export type ImportSource = 'paste' | 'csv' | 'docscan';

/** The user's answers. Each replaces what was detected. */
export type ImportChoices = {
  /** The fields that the user mapped; undefined stands for no column. */
  mapping?: ColumnMapping;
  lengthUnit?: SourceLengthUnit;
  weightUnit?: SourceWeightUnit;
  weightBasis?: WeightBasis;
  decimalSeparator?: DecimalSeparator;
  stop?: number;
};

type ImportSettings = Pick<Settings, 'lengthUnit' | 'weightUnit' | 'defaultBulgeMm'>;

/** What the user must settle before importing, in the order of asking. */
export type Question = 'decimalSeparator' | 'units' | 'quantityColumn' | 'weightBasis';

export type PreviewRow = CargoRow & { problems: Problem[]; draft?: CargoDraft };

/** Decides how the table is read, and reads it. A correction only repeats createPreview. */
export function interpretTable(
  layout: TableLayout,
  choices: ImportChoices,
  settings: ImportSettings,
) {
  const { columns } = layout;
  const mapping = { ...detectMapping(layout), ...choices.mapping };
  const { cargoRows, skippedRows } = classifyRows(layout, mapping);
  const totalRows = skippedRows.filter(({ kind }) => kind === 'total');
  const intactRows = cargoRows.filter(({ defect }) => !defect);
  const numbers = detectDecimalSeparator(intactRows, columns, mapping);
  const { length, weight } = detectUnitSources(columns, mapping, skippedRows);
  const rules: ReadingRules = {
    mapping,
    length: {
      ...length,
      chosenUnit: choices.lengthUnit,
      assumedUnit: length.suggestedUnit ?? settings.lengthUnit,
    },
    weight: {
      ...weight,
      chosenUnit: choices.weightUnit,
      assumedUnit: weight.suggestedUnit ?? settings.weightUnit,
    },
    weightBasis: 'unit',
    decimalSeparator: choices.decimalSeparator ?? numbers.separator,
    defaultStop: choices.stop ?? (mapping.stop ? undefined : 1),
  };
  if (numbers.example && !isPossibleReading(numbers.example.row, rules)) {
    rules.decimalSeparator = choices.decimalSeparator;
  }
  const source = { cargoRows, totalRows, columns };
  const { basis, isDoubtful } = choices.weightBasis
    ? { basis: choices.weightBasis, isDoubtful: false }
    : detectWeightBasis(source, rules);
  rules.weightBasis = basis;
  return {
    ...source,
    skippedRows,
    rules,
    readings: cargoRows.map((row) => readRow(row, rules)),
    hasHeader: layout.headerIndexes.length > 0,
    missingFields: listMissingFields(mapping),
    ambiguousNumber: numbers.example,
    isWeightBasisDoubtful: isDoubtful,
    quantityColumns: listQuantityColumns(columns, listMeasuredColumns(mapping)),
    isQuantityChosen: 'qty' in (choices.mapping ?? {}),
  };
}

type Interpretation = ReturnType<typeof interpretTable>;

type PreviewOptions = {
  source: ImportSource;
  settings: ImportSettings;
  existingStops: ExistingStops;
  corrections: ReadonlyMap<number, Correction>;
  /** Names a row of a table without a name column. */
  createName: (rowNumber: number) => string;
};

export function createPreview(interpretation: Interpretation, options: PreviewOptions) {
  const { cargoRows, rules } = interpretation;
  const { source, settings, corrections, createName } = options;
  const readings = cargoRows.map((row, index) => {
    const correction = corrections.get(row.rowNumber);
    return correction ? readRow(row, rules, correction) : interpretation.readings[index];
  });
  const { stops, stopNames } = numberStops(readings, options.existingStops);

  const rows = cargoRows.map((row, index): PreviewRow => {
    const { values, problems } = readings[index];
    const stop = stops[index];
    if (!values) return { ...row, problems };
    if (!stop) return { ...row, problems: [{ code: 'tooManyStops' }] };
    const name = values.name || createName(row.rowNumber);
    const draft = { ...values, name, stop, bulgeMm: settings.defaultBulgeMm, source };
    return { ...row, problems, draft };
  });
  const drafts = rows.flatMap(({ draft }) => draft ?? []);
  const totals = computeCargoTotals(drafts);

  const assumesLengthUnit = readings.some((reading) => reading.assumesLengthUnit);
  const assumesWeightUnit = readings.some((reading) => reading.assumesWeightUnit);
  const openQuestions: [Question, boolean][] = [
    ['decimalSeparator', interpretation.ambiguousNumber !== undefined && !rules.decimalSeparator],
    ['units', assumesLengthUnit || assumesWeightUnit],
    [
      'quantityColumn',
      interpretation.quantityColumns.length > 1 && !interpretation.isQuantityChosen,
    ],
    ['weightBasis', interpretation.isWeightBasisDoubtful],
  ];
  return {
    ...interpretation,
    rows,
    drafts,
    totals,
    stopNames,
    assumesLengthUnit,
    assumesWeightUnit,
    questions: openQuestions.flatMap(([question, isOpen]) => (isOpen ? [question] : [])),
    mismatch: findTotalsMismatch(interpretation, rules, totals),
  };
}

export type Preview = ReturnType<typeof createPreview>;

// Compares the cargo with the table's own totals, which also show whether weights are per row.
import { getLabeledBasis, listMeasuredColumns, type WeightBasis } from './columnMapping';
import { hasTerm } from './headerLabel';
import { parseCount, parseWeight } from './measures';
import { resolveNumber } from './numbers';
import { computeDensity, readRow } from './readRow';
import { findWeightUnit, type ReadingRules, type RowValues } from './rowContext';
import { getCell, type CargoRow, type SourceRow } from './rowKinds';
import type { Column } from './tableLayout';
import type { CargoTotals } from '../../../entities/cargo';
import { sumBy } from '../../../shared/collections/collections';
import { convertToKg } from '../../../shared/units/units';

/** Allows for weights that the file rounds in each row. */
const WEIGHT_TOLERANCE_RATIO = 0.005;
/** From foam to packed stone. Outside this range a weight probably has the other basis. */
const USUAL_DENSITY_KG_PER_M3 = { min: 10, max: 2500 };

const MAX_SAMPLE_ROW_COUNT = 50;

/** The file's own figures, where they differ from the rows that are ready. */
export type TotalsMismatch = { unitCount?: number; weightKg?: number };

type Source = { cargoRows: CargoRow[]; totalRows: SourceRow[]; columns: Column[] };

const isSameWeight = (firstKg: number, secondKg: number) =>
  Math.abs(firstKg - secondKg) <= WEIGHT_TOLERANCE_RATIO * secondKg;

function readWeightKg({ cells }: SourceRow, column: Column | undefined, rules: ReadingRules) {
  const measure = parseWeight(getCell(cells, column));
  const value = measure && resolveNumber(measure.readings, rules.decimalSeparator);
  const ownUnit = column === rules.mapping.weight ? undefined : column?.weightUnit;
  const unit = measure?.unit ?? ownUnit ?? findWeightUnit(cells, rules) ?? rules.weight.assumedUnit;
  return value === undefined ? undefined : convertToKg(value, unit);
}

function readCount({ cells }: SourceRow, rules: ReadingRules): number | undefined {
  const measure = parseCount(getCell(cells, rules.mapping.qty));
  return measure && resolveNumber(measure.readings, rules.decimalSeparator);
}

/** The last total row holds the grand total, unless the table has only subtotals. */
function listGrandTotals(
  totalRows: SourceRow[],
  readValue: (row: SourceRow) => number | undefined,
) {
  const values = totalRows.flatMap((row) => readValue(row) ?? []);
  if (values.length === 0) return [];
  return [Math.max(...values), sumBy(values, (value) => value)];
}

function listWeightTotals({ totalRows, columns }: Source, rules: ReadingRules): number[] {
  const { weight } = rules.mapping;
  if (!weight) return [];
  const rowTotalColumn = columns.find(
    (column) =>
      column.role === 'weight' &&
      getLabeledBasis(column) === 'row' &&
      hasTerm(column, 'net') === hasTerm(weight, 'net'),
  );
  return listGrandTotals(
    totalRows,
    (row) => readWeightKg(row, rowTotalColumn, rules) ?? readWeightKg(row, weight, rules),
  );
}

export function findTotalsMismatch(
  source: Source,
  rules: ReadingRules,
  totals: CargoTotals,
): TotalsMismatch | undefined {
  // The total of a column of pieces is not a number of units.
  const countRows = rules.mapping.piecesPerUnit ? [] : source.totalRows;
  const counts = listGrandTotals(countRows, (row) => readCount(row, rules));
  const weightsKg = listWeightTotals(source, rules);
  const isWeightListed = weightsKg.some((weightKg) => isSameWeight(totals.weightKg, weightKg));
  const mismatch = {
    unitCount: counts.includes(totals.unitCount) ? undefined : counts.at(0),
    weightKg: isWeightListed ? undefined : weightsKg.at(0),
  };
  return mismatch.unitCount === undefined && mismatch.weightKg === undefined ? undefined : mismatch;
}

type Sample = RowValues & { row: CargoRow };

/** A weight column labeled per unit or per row shows the basis of an unlabeled one beside it. */
function compareWithLabeledColumn(samples: Sample[], columns: Column[], rules: ReadingRules) {
  const labeled = columns.find((column) => column.role === 'weight' && getLabeledBasis(column));
  if (!labeled) return undefined;
  const votes = samples.flatMap(({ row, weightKg, qty }): WeightBasis[] => {
    const labeledKg = readWeightKg(row, labeled, rules);
    if (!labeledKg) return [];
    const unitKg = getLabeledBasis(labeled) === 'row' ? labeledKg / qty : labeledKg;
    // The ratio is near 1 for a weight per unit and near `qty` for a weight per row.
    return [weightKg / unitKg > Math.sqrt(qty) ? 'row' : 'unit'];
  });
  return new Set(votes).size === 1 ? votes[0] : undefined;
}

/** `isDoubtful` means that the user has to confirm the basis. */
export function detectWeightBasis(
  source: Source,
  rules: ReadingRules,
): { basis: WeightBasis; isDoubtful: boolean } {
  const { cargoRows, totalRows, columns } = source;
  const { mapping } = rules;
  const labeledBasis = mapping.weight && getLabeledBasis(mapping.weight);
  if (labeledBasis) return { basis: labeledBasis, isDoubtful: false };

  const unitRules = { ...rules, weightBasis: 'unit' as const, defaultStop: 1 };
  const samples = cargoRows.slice(0, MAX_SAMPLE_ROW_COUNT).flatMap((row) => {
    const { values } = readRow(row, unitRules);
    return values && values.qty > 1 ? [{ ...values, row }] : [];
  });
  const comparedBasis = compareWithLabeledColumn(samples, columns, unitRules);
  if (comparedBasis) return { basis: comparedBasis, isDoubtful: false };

  const totalsKg = listWeightTotals(source, unitRules);
  function isListedTotal(getFactor: (row: CargoRow) => number): boolean {
    if (totalsKg.length === 0) return false;
    const getRowKg = (row: CargoRow) => readWeightKg(row, mapping.weight, unitRules) ?? 0;
    const sumKg = sumBy(cargoRows, (row) => getFactor(row) * getRowKg(row));
    return totalsKg.some((totalKg) => isSameWeight(sumKg, totalKg));
  }
  if (samples.length === 0 || isListedTotal((row) => readCount(row, unitRules) ?? 1)) {
    return { basis: 'unit', isDoubtful: false };
  }
  if (isListedTotal(() => 1)) {
    // A total row that also adds up the lengths sums every column, whatever it means.
    const sumsEveryColumn = totalRows.some(({ cells }) =>
      listMeasuredColumns(mapping).some((column) => parseCount(getCell(cells, column))),
    );
    const isTooLight = samples.some(
      (sample) => computeDensity(sample) / sample.qty < USUAL_DENSITY_KG_PER_M3.min,
    );
    return { basis: sumsEveryColumn || isTooLight ? 'unit' : 'row', isDoubtful: true };
  }
  // Packing lists usually give gross and net weight for the whole row.
  const isGrossOrNet = mapping.weight !== undefined && hasTerm(mapping.weight, 'gross', 'net');
  const isTooHeavy = samples.some((sample) => computeDensity(sample) > USUAL_DENSITY_KG_PER_M3.max);
  return { basis: 'unit', isDoubtful: isGrossOrNet || isTooHeavy };
}

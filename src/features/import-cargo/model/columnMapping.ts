import { startsWithNumber } from './cellText';
import {
  hasTerm,
  hasTermAfterPer,
  PACKAGE_TERMS,
  PIECE_TERMS,
  type Axis,
  type Role,
} from './headerLabel';
import { isCombinedSize, parsePackageNumbers } from './measures';
import type { Column, TableLayout } from './tableLayout';
import { findMaxBy } from '../../../shared/collections/collections';

export const BOX_AXES = ['length', 'width', 'height'] as const;
export const DIMENSION_FIELDS = ['size', ...BOX_AXES, 'diameter'] as const;
const CONSTRAINT_FIELDS = ['stackable', 'noTopLoad', 'maxStack', 'upright'] as const;
export const FIELDS = [
  'name',
  ...DIMENSION_FIELDS,
  'weight',
  'qty',
  'piecesPerUnit',
  'stop',
  ...CONSTRAINT_FIELDS,
] as const;

const FIGURE_ROLES: (Role | undefined)[] = ['size', ...BOX_AXES, 'weight', 'qty'];

export type Field = (typeof FIELDS)[number];

/** The column that each field is read from. */
export type ColumnMapping = Partial<Record<Field, Column>>;

export type WeightBasis = 'unit' | 'row';

/** Conditions in order of importance: the first one in which two columns differ decides. */
type Preferences = (column: Column) => boolean[];

const hasNumbers = (column: Column) => column.samples.some(startsWithNumber);
const hasText = (column: Column) => column.samples.some((cell) => /[^\d\s.,-]/.test(cell));
const hasSizes = (column: Column) => column.samples.some(isCombinedSize);
const hasDates = (column: Column) =>
  column.samples.some((cell) => /^\d+([./-])\d+\1\d+/.test(cell));
const namesPallets = (column: Column) => hasTerm(column, 'pallet', 'pallets');
const namesPieces = (column: Column) => hasTerm(column, ...PIECE_TERMS);
const namesPackages = (column: Column) => hasTerm(column, ...PACKAGE_TERMS);

/** Ties go to the header with fewer unknown words, then to the first column. */
function pickColumn(columns: Column[], getPreferences: Preferences = () => []) {
  return findMaxBy(columns, (column) => {
    const rank = getPreferences(column).reduce((sum, isMet) => 2 * sum + Number(isMet), 0);
    return rank + 1 / (2 + column.unknownWordCount);
  });
}

function filterByRole(columns: Column[], role: Role): Column[] {
  return columns.filter((column) => column.role === role);
}

/** Gives each of `axes` its axis of a box. A depth takes the axis that the others leave free. */
export function resolveAxes(axes: readonly (Axis | undefined)[]): (Axis | undefined)[] {
  const freeAxes = BOX_AXES.filter((axis) => !axes.includes(axis));
  return axes.map((axis) => (axis === undefined || axis === 'depth' ? freeAxes.shift() : axis));
}

/** What the header of a weight column says that its figures refer to. */
export function getLabeledBasis(column: Column): WeightBasis | undefined {
  if (hasTermAfterPer(column, 'carton', 'pallet', 'piece', 'unit')) return 'unit';
  if (hasTerm(column, 'total')) return 'row';
  const isPerUnit = hasTerm(column, 'each', 'unit', 'piece', 'carton', 'pallet');
  return isPerUnit || hasTermAfterPer(column, 'goods', 'pieces', ...PACKAGE_TERMS)
    ? 'unit'
    : undefined;
}

function mapDimensions(columns: Column[]): ColumnMapping {
  const getPreferences: Preferences = (column) => [
    hasNumbers(column),
    !hasTerm(column, 'inner', 'net', 'goods', 'total'),
    namesPackages(column) || hasTerm(column, 'outer', 'gross'),
    column.inchIndex !== undefined,
    column.lengthUnit !== 'in' && column.lengthUnit !== 'ft',
  ];
  const pickAxis = (axis: Axis) => pickColumn(filterByRole(columns, axis), getPreferences);
  const mapping: ColumnMapping = { diameter: pickAxis('diameter') };
  const hasNamedAxis = BOX_AXES.some(pickAxis);
  const depthColumns = hasNamedAxis ? filterByRole(columns, 'depth') : [];
  for (const axis of BOX_AXES) mapping[axis] = pickAxis(axis) ?? depthColumns.shift();
  const axisColumns = BOX_AXES.flatMap((axis) => mapping[axis] ?? []);

  const sizeColumns = columns.filter((column) => (column.role ?? 'size') === 'size');
  const size = pickColumn(sizeColumns.filter(hasSizes), (column) => [
    column.role === 'size',
    ...getPreferences(column),
  ]);
  if (axisColumns.length === BOX_AXES.length) {
    // "Carton size" describes what is loaded, and "Product length" what is inside.
    const isOuterSize = size && namesPackages(size) && !axisColumns.some(namesPackages);
    return isOuterSize ? { size } : mapping;
  }
  if (size) {
    const height = mapping.height && hasNumbers(mapping.height) ? mapping.height : undefined;
    return { size, height, diameter: mapping.diameter };
  }
  if (axisColumns.length > 0) return mapping;
  const invalidSize = pickColumn(filterByRole(columns, 'size'), getPreferences);
  return { ...mapping, ...(mapMergedSizeHeader(columns) ?? { size: invalidSize }) };
}

/** "Dimensions" as one merged cell above three columns that have no header of their own. */
function mapMergedSizeHeader(columns: Column[]): ColumnMapping | undefined {
  for (const first of filterByRole(columns, 'size').filter(hasNumbers)) {
    const following = columns.filter((column) => column.index > first.index && hasNumbers(column));
    const group = [first, ...following.slice(0, 2).filter((column) => column.header === '')];
    if (group.length < BOX_AXES.length) continue;
    const axes = resolveAxes(group.map((_, index) => first.axes[index]));
    return Object.fromEntries(axes.map((axis, index) => [axis, group[index]]));
  }
  return undefined;
}

function hasPackageRanges(column: Column): boolean {
  return column.samples.some((cell) => (parsePackageNumbers(cell)?.readings['.'] ?? 0) > 1);
}

/** "Pallet" above 1, 2, 3 or above 1-40 numbers the packages, although its header could count them. */
export function isPackageNumberColumn(column: Column): boolean {
  if (column.role !== 'qty') return column.role === 'packageNumber';
  const isSequence =
    column.samples.length > 1 && column.samples.every((cell, index) => Number(cell) === index + 1);
  const isSingularNoun = column.terms.length === 1 && hasTerm(column, 'carton', 'pallet', 'unit');
  return isSingularNoun && (isSequence || hasPackageRanges(column));
}

/** The columns that may count the units, best first. With more than one, the user decides. */
export function listQuantityColumns(columns: Column[], measuredColumns: Column[]): Column[] {
  const numberColumn = columns.find(
    (column) => isPackageNumberColumn(column) && column.samples.some(parsePackageNumbers),
  );
  const countColumns = filterByRole(columns, 'qty').filter(
    (column) =>
      !isPackageNumberColumn(column) &&
      (hasNumbers(column) || !hasText(column) || hasTerm(column, 'count')),
  );
  const measuresPallets = measuredColumns.some(namesPallets);
  // Figures per carton need the number of cartons, even where that column is empty.
  const needsPackages = [...measuredColumns, ...filterByRole(columns, 'weight')].some(
    namesPackages,
  );
  const best = pickColumn(countColumns, (column) => [
    needsPackages && namesPackages(column) && namesPallets(column) === measuresPallets,
    hasNumbers(column),
    namesPackages(column),
    namesPallets(column) === measuresPallets,
    !hasTerm(column, 'amount'),
    !namesPieces(column),
    hasTerm(column, 'shipped'),
  ]);
  if (!best) return numberColumn ? [numberColumn] : [];
  if (numberColumn && !namesPackages(best)) {
    if (hasPackageRanges(numberColumn)) return [numberColumn, best];
    if (best.samples.every((cell) => cell === '1')) return [best];
    return namesPieces(best) ? [numberColumn, best] : [best, numberColumn];
  }
  // Each row may be one numbered pallet, whose cartons are only its contents.
  const isOnPallets = numberColumn && namesPallets(numberColumn) && !namesPallets(best);
  if (isOnPallets && (measuresPallets || !needsPackages)) return [numberColumn, best];
  const alternatives = countColumns.filter(
    (column) =>
      namesPackages(column) === namesPackages(best) &&
      hasNumbers(column) &&
      !hasTerm(column, 'amount') &&
      column.samples.join() !== best.samples.join(),
  );
  return [best, ...alternatives];
}

/** Where only pieces are counted, "pcs/ctn" gives the number of cartons that the size describes. */
function pickPiecesPerUnitColumn(columns: Column[], mapping: ColumnMapping): Column | undefined {
  const measuresPieces = listMeasuredColumns(mapping).some(
    (column) => !namesPackages(column) && hasTerm(column, 'goods', 'inner', ...PIECE_TERMS),
  );
  if (!mapping.qty || namesPackages(mapping.qty) || measuresPieces) return undefined;
  return pickColumn(filterByRole(columns, 'piecesPerUnit').filter(hasNumbers), (column) => [
    namesPallets(column) === listMeasuredColumns(mapping).some(namesPallets),
  ]);
}

function pickWeightColumn(
  columns: Column[],
  { qty, piecesPerUnit }: ColumnMapping,
): Column | undefined {
  // Where cartons are counted beside their pieces, the weight of a piece is not that of a unit.
  const isPieceCount = (column: Column) =>
    !namesPackages(column) && hasNumbers(column) && column.samples.join() !== qty?.samples.join();
  const hasInnerPieces =
    piecesPerUnit !== undefined ||
    (qty !== undefined && namesPackages(qty) && filterByRole(columns, 'qty').some(isPieceCount));
  const candidates = filterByRole(columns, 'weight').filter(
    (column) => !(hasInnerPieces && hasTerm(column, 'piece', 'pieces')),
  );
  const isOtherPackage = (column: Column) =>
    qty !== undefined && namesPackages(column) && namesPallets(column) !== namesPallets(qty);
  return pickColumn(candidates, (column) => [
    hasNumbers(column),
    !(hasInnerPieces && hasTerm(column, 'unit')),
    !hasTerm(column, 'count'),
    !hasTerm(column, 'net'),
    hasTerm(column, 'gross'),
    !isOtherPackage(column),
    getLabeledBasis(column) === 'unit',
    getLabeledBasis(column) !== 'row',
    column.weightUnit === 'kg',
  ]);
}

function pickNameColumn(columns: Column[], mapping: ColumnMapping): Column | undefined {
  const mappedColumns = Object.values(mapping);
  const isFreeText = (column: Column) =>
    !mappedColumns.includes(column) && hasText(column) && !hasNumbers(column);
  const candidates = columns.filter(
    (column) =>
      column.role === 'name' ||
      (isFreeText(column) && (column.role !== 'unrelated' || hasTerm(column, 'description'))),
  );
  return pickColumn(candidates, (column) => [
    column.role === 'name' && hasText(column),
    hasText(column),
    !hasTerm(column, 'number', 'type'),
    hasTerm(column, 'name'),
    hasTerm(column, 'description'),
    hasTerm(column, 'goods'),
  ]);
}

/** Without a header the order is name, length, width, height, weight, quantity, stop. */
function mapByPosition(columns: Column[]): ColumnMapping {
  const [first, second] = columns;
  if (!second) return {};
  const dimensionFields = hasSizes(second) ? (['size'] as const) : BOX_AXES;
  const fields = ['name', ...dimensionFields, 'weight', 'qty', 'stop'] as const;
  // A first column of numbers is a length or a row number, unless the table has every column.
  const startsWithName = hasText(first) ? !hasSizes(first) : columns.length === fields.length;
  if (!startsWithName || !(hasNumbers(second) || hasSizes(second))) return {};
  return Object.fromEntries(fields.map((field, index) => [field, columns[index]]));
}

export function listMeasuredColumns(mapping: ColumnMapping): Column[] {
  return DIMENSION_FIELDS.flatMap((field) => mapping[field] ?? []);
}

export function detectMapping(layout: TableLayout): ColumnMapping {
  if (layout.headerIndexes.length === 0) {
    const firstIndex = layout.columns.findIndex((column) => column.samples.length > 0);
    const byPosition = Object.entries(mapByPosition(layout.columns.slice(firstIndex)));
    return Object.fromEntries(byPosition.filter(([, column]) => column?.samples.length));
  }
  // An empty column of figures stays mapped, so that its rows say what is missing.
  const columns = layout.columns.filter(
    (column) => column.samples.length > 0 || FIGURE_ROLES.includes(column.role),
  );
  const mapping = mapDimensions(columns);
  [mapping.qty] = listQuantityColumns(columns, listMeasuredColumns(mapping));
  mapping.piecesPerUnit = pickPiecesPerUnitColumn(columns, mapping);
  mapping.weight = pickWeightColumn(columns, mapping);
  const stopColumns = filterByRole(columns, 'stop').filter((column) => !hasDates(column));
  mapping.stop = pickColumn(stopColumns, (column) => [hasTerm(column, 'stop'), !hasText(column)]);
  for (const field of CONSTRAINT_FIELDS) mapping[field] = pickColumn(filterByRole(columns, field));
  mapping.name = pickNameColumn(columns, mapping);
  return mapping;
}

/** The fields that a complete row needs and that no column provides. */
export function listMissingFields(mapping: ColumnMapping): Field[] {
  const hasAxis = BOX_AXES.some((axis) => mapping[axis]);
  const hasSize = mapping.size ?? (mapping.diameter && hasAxis);
  const requiredFields: Field[] = hasSize ? ['weight'] : [...BOX_AXES, 'weight'];
  return requiredFields.filter((field) => !mapping[field]);
}

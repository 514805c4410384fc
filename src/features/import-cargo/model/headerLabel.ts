import { normalizeWords } from './cellText';
import {
  AXIS_BY_ABBREVIATION,
  FILLER_WORDS,
  LENGTH_UNIT_BY_WORD,
  PHRASE_REPLACEMENTS,
  SYMBOL_REPLACEMENTS,
  TERM_BY_WORD,
  WEIGHT_UNIT_BY_WORD,
  type SourceLengthUnit,
  type SourceWeightUnit,
  type Term,
} from './vocabulary';

const AXES = ['length', 'width', 'height', 'depth', 'diameter'] as const;
const CONSTRAINTS = ['maxStack', 'noTopLoad', 'stackable', 'upright'] as const;

export const PIECE_TERMS: Term[] = ['piece', 'pieces', 'unit'];
export const PACKAGE_TERMS: Term[] = ['carton', 'cartons', 'pallet', 'pallets'];

export type Axis = (typeof AXES)[number];

export type Role =
  | Axis
  | (typeof CONSTRAINTS)[number]
  | 'size'
  | 'weight'
  | 'qty'
  /** Numbers the packages ("7" or "1-40") instead of counting them. */
  | 'packageNumber'
  /** The pieces in one package, as in "pcs/ctn". */
  | 'piecesPerUnit'
  | 'stop'
  | 'name'
  | 'figure'
  | 'unrelated';

/** What the text of one header cell says about its column. */
export type HeaderLabel = {
  role: Role | undefined;
  terms: Term[];
  unknownWordCount: number;
  /** In the header's order: "H × W × L" has height first. */
  axes: Axis[];
  lengthUnit: SourceLengthUnit | undefined;
  weightUnit: SourceWeightUnit | undefined;
};

type Wording = Omit<HeaderLabel, 'role'>;

export function hasTerm({ terms }: Pick<HeaderLabel, 'terms'>, ...candidates: Term[]): boolean {
  return candidates.some((term) => terms.includes(term));
}

/** True when one of `candidates` directly follows "per", as in "kg/ctn". */
export function hasTermAfterPer({ terms }: Pick<HeaderLabel, 'terms'>, ...candidates: Term[]) {
  return terms.some((term, index) => terms[index - 1] === 'per' && candidates.includes(term));
}

function splitWords(header: string): string[] {
  const applyReplacements = (text: string, replacements: [RegExp, string][]) =>
    replacements.reduce((result, [pattern, words]) => result.replace(pattern, words), text);
  const words = normalizeWords(applyReplacements(header, SYMBOL_REPLACEMENTS));
  return applyReplacements(words, PHRASE_REPLACEMENTS).split(' ').filter(Boolean);
}

/** Returns undefined for two different units, as in "cm/in". */
function findUnit<Unit>(words: string[], unitByWord: Map<string, Unit>): Unit | undefined {
  const isUnitPosition = (word: string, index: number) =>
    // "Length in cm" and "T. weight" name neither inches nor tonnes.
    ['in', 'to'].includes(word) ? index === words.length - 1 : word.length > 1 || index > 0;
  const units = new Set(words.filter(isUnitPosition).flatMap((word) => unitByWord.get(word) ?? []));
  return units.size === 1 ? [...units][0] : undefined;
}

function readWording(header: string): Wording {
  const words = splitWords(header);
  const dictionaries = [
    TERM_BY_WORD,
    AXIS_BY_ABBREVIATION,
    LENGTH_UNIT_BY_WORD,
    WEIGHT_UNIT_BY_WORD,
    FILLER_WORDS,
  ];
  const unknownWords = words.filter((word) => !dictionaries.some((known) => known.has(word)));
  const terms = words.flatMap((word) => TERM_BY_WORD.get(word) ?? []);
  const allowsAbbreviations =
    !terms.includes('number') && (unknownWords.length === 0 || terms.includes('size'));
  const spellsOutAxis = AXES.some((axis) => terms.includes(axis));
  const axes = words.flatMap((word): Axis | [] => {
    const abbreviatedAxis = allowsAbbreviations ? AXIS_BY_ABBREVIATION.get(word) : undefined;
    // The letter in "Ancho (A)" and "Diameter (D)" repeats the word.
    if (abbreviatedAxis === 'depth' && spellsOutAxis) return [];
    return abbreviatedAxis ?? AXES.find((axis) => axis === TERM_BY_WORD.get(word)) ?? [];
  });
  return {
    terms,
    unknownWordCount: unknownWords.length,
    // A bilingual header names its axis twice.
    axes: new Set(axes).size > 1 ? axes : axes.slice(0, 1),
    lengthUnit: findUnit(words, LENGTH_UNIT_BY_WORD),
    weightUnit: findUnit(words, WEIGHT_UNIT_BY_WORD),
  };
}

function getCountRole(wording: Wording): Role | undefined {
  const { terms, unknownWordCount } = wording;
  const isRatio =
    hasTermAfterPer(wording, 'carton', 'pallet') ||
    (hasTerm(wording, ...PIECE_TERMS) && hasTermAfterPer(wording, ...PACKAGE_TERMS));
  if (isRatio && !hasTerm(wording, 'gross', 'net')) {
    return hasTerm(wording, 'count', ...PIECE_TERMS) ? 'piecesPerUnit' : 'unrelated';
  }
  if (isRatio) return undefined;
  if (hasTerm(wording, 'count')) return 'qty';

  const pluralIndex = terms.findIndex((term) => ['cartons', 'pallets', 'pieces'].includes(term));
  if (hasTerm(wording, 'number')) {
    // "No. of cartons" counts them; "Carton no." and "Nº caja" number them.
    if (pluralIndex > terms.indexOf('number')) return 'qty';
    return hasTerm(wording, ...PACKAGE_TERMS) ? 'packageNumber' : undefined;
  }
  const isBare = unknownWordCount === 0 && !hasTerm(wording, 'type', 'reference', 'name', 'goods');
  const hasNoun = hasTerm(wording, ...PACKAGE_TERMS, ...PIECE_TERMS, 'amount');
  return isBare && hasNoun ? 'qty' : undefined;
}

function getRole(wording: Wording): Role | undefined {
  const { axes, lengthUnit, weightUnit } = wording;
  const ignoredRole = (['figure', 'unrelated'] as const).find((term) => hasTerm(wording, term));
  if (ignoredRole) return ignoredRole;
  const constraint = CONSTRAINTS.find((term) => hasTerm(wording, term));
  if (constraint) return constraint;
  if (hasTerm(wording, 'description')) return 'name';

  // "t", "to" and "mt" have other meanings, so they need a word such as "Brutto" or "Masse".
  const isWeightUnit = weightUnit === 'kg' || weightUnit === 'lb';
  const isQualified = hasTerm(wording, 'gross', 'net', 'size') && !lengthUnit && axes.length <= 1;
  if (hasTerm(wording, 'weight') || isWeightUnit || (weightUnit && isQualified)) return 'weight';
  if (axes.length === 1) return axes[0];
  if (axes.length > 1 || hasTerm(wording, 'size')) return 'size';

  const countRole = getCountRole(wording);
  if (countRole) return countRole;
  if (hasTerm(wording, 'gross', 'net')) return 'weight';
  if (hasTerm(wording, 'stop')) return 'stop';
  if (hasTerm(wording, 'destination')) {
    return hasTerm(wording, 'number', 'reference') ? 'unrelated' : 'stop';
  }
  return hasTerm(wording, 'name', 'description', 'goods', 'reference', 'type') ? 'name' : undefined;
}

export function readHeaderLabel(header: string): HeaderLabel {
  const wording = readWording(header);
  return { ...wording, role: getRole(wording) };
}

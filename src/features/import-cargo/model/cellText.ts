const FULL_WIDTH_OFFSET = 0xfee0;

const isPlainText = (text: string) => !/[^!-~ ]| {2}/.test(text);

/** Collapses white space and removes invisible characters. */
export function cleanCell(text: string): string {
  if (isPlainText(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/[\x00-\x08\x0E-\x1F\u200B\u200E\u200F\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** True for an empty cell and for a dash that stands for "none". */
export function isBlank(cell: string): boolean {
  return cell === '' || /^([-–—/]+|n\/a)$/i.test(cell);
}

export function startsWithNumber(cell: string): boolean {
  return /^[-.,]?[\d０-９]/.test(cell);
}

/** Lowercase ASCII for a cell with figures. NFKC is avoided: it turns "30½" into "301⁄2". */
export function normalizeFigures(cell: string): string {
  if (isPlainText(cell)) return cell.toLowerCase().replace(/''/g, '"');
  return cell
    .replace(/[！-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/ ?([¼-¾⅛-⅞])/g, (_, fraction) => ` ${fraction.normalize('NFKC').replace('⁄', '/')}`)
    .replace(/[′’´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[×✕]/g, 'x')
    .toLowerCase()
    .replace(/[⌀∅φ]/g, 'ø');
}

/** Lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

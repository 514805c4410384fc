import { previewTable, type PreviewInputs } from './previewTable';
import { parseTable } from '../../src/features/import-cargo/model/readTable';

export function previewText(lines: string[], inputs?: PreviewInputs) {
  const result = parseTable(lines.join('\n'));
  if ('failure' in result) throw new Error(`parseTable returned failure=${result.failure}`);
  return previewTable(result.table, inputs);
}

/** One entry per cargo row: "Box 600x400x300 14.5kg x40", or the codes of its problems. */
export function summarizeRows(lines: string[], inputs?: PreviewInputs): string[] {
  return previewText(lines, inputs).rows.map(({ draft, problems }) => {
    if (!draft) return problems.map(({ code, field }) => `${field ?? 'row'}:${code}`).join(' ');
    const { name, diameterMm, lengthMm, widthMm, heightMm, weightKg, qty } = draft;
    const base = diameterMm ? `Ø${diameterMm}` : `${lengthMm}x${widthMm}`;
    return `${name} ${base}x${heightMm} ${weightKg}kg x${qty}`;
  });
}

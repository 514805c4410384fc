import type { ExistingStops } from '../../src/features/import-cargo/model/numberStops';
import {
  createPreview,
  interpretTable,
  type ImportChoices,
} from '../../src/features/import-cargo/model/preview';
import type { Correction } from '../../src/features/import-cargo/model/rowContext';
import { detectLayout } from '../../src/features/import-cargo/model/tableLayout';

export const SETTINGS = { lengthUnit: 'mm', weightUnit: 'kg', defaultBulgeMm: 5 } as const;

export type PreviewInputs = {
  choices?: ImportChoices;
  corrections?: Map<number, Correction>;
  existingStops?: ExistingStops;
};

/** Runs the stages of the preview screen, by default for an empty folder and without answers. */
export function previewTable(table: string[][], inputs: PreviewInputs = {}) {
  const interpretation = interpretTable(detectLayout(table), inputs.choices ?? {}, SETTINGS);
  return createPreview(interpretation, {
    source: 'csv',
    settings: SETTINGS,
    existingStops: inputs.existingStops ?? { stopNames: {}, lastStop: 0 },
    corrections: inputs.corrections ?? new Map(),
    createName: (rowNumber) => `Row ${rowNumber}`,
  });
}

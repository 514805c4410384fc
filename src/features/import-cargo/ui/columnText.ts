import type { Translate } from '../../../shared/i18n/translator';
import type { Column } from '../model/tableLayout';

const SHOWN_SAMPLE_COUNT = 3;
const MAX_SAMPLES_LENGTH = 80;

export function getColumnTitle(column: Column, t: Translate): string {
  return column.header || t('importCargo.columns.numbered', { number: column.index + 1 });
}

export function describeSamples(column: Column): string {
  return column.samples.slice(0, SHOWN_SAMPLE_COUNT).join(' · ').slice(0, MAX_SAMPLES_LENGTH);
}

import type { CargoDraft, StopNames } from './cargoSchema';
import type { CargoTotals } from './cargoTotals';
import type { ItemDimensions } from '../../../../modules/packing-engine/src/geometry';
import type { Translate } from '../../../shared/i18n/translator';
import type { Formatter } from '../../../shared/units/formatter';

export function getStopName(stopNames: StopNames, stop: number, t: Translate): string {
  return stopNames[stop] ?? t('common.stopNumber', { stop });
}

/** "60 × 40 × 40 cm · 14 kg", or "Ø 58.5 × 88 cm · 180 kg" for a cylinder. */
export function describeUnit(
  item: ItemDimensions & Pick<CargoDraft, 'weightKg'>,
  formatter: Formatter,
): string {
  const size =
    item.shape === 'cylinder'
      ? `Ø ${formatter.formatDimensions(item.lengthMm, item.heightMm)}`
      : formatter.formatDimensions(item.lengthMm, item.widthMm, item.heightMm);
  return `${size} · ${formatter.formatWeight(item.weightKg)}`;
}

/** "12 units · 840 kg". */
export function describeCargoTotals(
  { unitCount, weightKg }: Pick<CargoTotals, 'unitCount' | 'weightKg'>,
  formatter: Formatter,
  t: Translate,
): string {
  return `${t('common.unitCount', { count: unitCount })} · ${formatter.formatWeight(weightKg)}`;
}

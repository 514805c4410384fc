import type { UnplacedItem } from '../../../modules/packing-engine/src/types';
import type { CargoItem } from '../../entities/cargo';
import { getLoads, type Load, type PlanDocument, type PlanWarning } from '../../entities/plan';
import { getRequired, indexById } from '../../shared/collections/collections';

/** Until the user asks for all of them, so that the vehicles stay within reach. */
const COLLAPSED_ITEM_COUNT = 3;

export type UnloadedLine = Omit<UnplacedItem, 'itemId'> & { item: CargoItem };

export type ResultRow = { key: string } & (
  | { type: 'unloaded-line'; line: UnloadedLine; isFirst: boolean }
  | { type: 'unloaded-actions'; isCollapsed: boolean }
  | { type: 'load'; load: Load; warnings: PlanWarning[] }
);

function createUnloadedRows({ plan }: PlanDocument, isExpanded: boolean): ResultRow[] {
  if (plan.unplacedItems.length === 0) return [];
  const itemsById = indexById(plan.inputSnapshot.items);
  const lines = plan.unplacedItems
    .map(({ itemId, ...line }) => ({ ...line, item: getRequired(itemsById, itemId) }))
    .sort((first, second) => first.item.stop - second.item.stop);
  const isCollapsed = !isExpanded && lines.length > COLLAPSED_ITEM_COUNT;
  const visibleLines = isCollapsed ? lines.slice(0, COLLAPSED_ITEM_COUNT) : lines;
  return [
    ...visibleLines.map((line, index): ResultRow => ({
      type: 'unloaded-line',
      key: `unloaded-${index}`,
      line,
      isFirst: index === 0,
    })),
    { type: 'unloaded-actions', key: 'unloaded-actions', isCollapsed },
  ];
}

function isWarningOfLoad(warning: PlanWarning, { index }: Load): boolean {
  return warning.type === 'split-stop'
    ? warning.loadIndexes.includes(index)
    : warning.loadIndex === index;
}

/** The rows of the result's virtualized list: what was left over, then each vehicle. */
export function createResultRows(
  document: PlanDocument,
  warnings: PlanWarning[],
  isUnloadedExpanded: boolean,
): ResultRow[] {
  const loadRows = getLoads(document).map((load): ResultRow => ({
    type: 'load',
    key: `load-${load.index}`,
    load,
    warnings: warnings.filter((warning) => isWarningOfLoad(warning, load)),
  }));
  return [...createUnloadedRows(document, isUnloadedExpanded), ...loadRows];
}

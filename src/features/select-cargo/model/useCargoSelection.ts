import { useMemo, useState } from 'react';

import type { CargoItem } from '../../../entities/cargo';

/** Multi-select over `items`. It is off at first. */
export function useCargoSelection(items: CargoItem[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedItems = useMemo(
    () => (selectedIds ? items.filter((item) => selectedIds.has(item.id)) : []),
    [items, selectedIds],
  );

  const areAllSelected = (group: CargoItem[]) => group.every((item) => selectedIds?.has(item.id));

  /** Selects the whole group, or deselects it if it is selected already. Turns multi-select on. */
  function toggleItems(group: CargoItem[]) {
    const shouldSelect = !areAllSelected(group);
    const nextIds = new Set(selectedIds);
    for (const { id } of group) {
      if (shouldSelect) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  return {
    isActive: selectedIds !== null,
    selectedItems,
    areAllSelected,
    toggleItems,
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
  };
}

export type CargoSelection = ReturnType<typeof useCargoSelection>;

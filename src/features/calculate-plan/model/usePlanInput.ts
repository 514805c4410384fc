import { useMemo } from 'react';

import type { PlanInput } from './planInput';
import { selectFolderItems, type Folder } from '../../../entities/cargo';
import { getAllowedVehicles, selectVehicleChoice } from '../../../entities/vehicle';
import { useStoreSelector } from '../../../store/hooks';
import { useFleet } from '../../../store/useFleet';

export function usePlanInput(folder: Folder): PlanInput {
  const fleet = useFleet();
  const items = useStoreSelector((state) => selectFolderItems(state, folder.id));
  const choice = useStoreSelector((state) => selectVehicleChoice(state, folder.id));
  return useMemo(() => {
    const { mode, category } = choice;
    return { folder, items, mode, category, allowedVehicles: getAllowedVehicles(fleet, choice) };
  }, [folder, items, fleet, choice]);
}

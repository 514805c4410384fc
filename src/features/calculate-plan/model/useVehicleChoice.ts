import { useMemo } from 'react';

import {
  getAllowedVehicles,
  saveVehicleChoice,
  selectVehicleChoice,
  type VehicleChoice,
} from '../../../entities/vehicle';
import { useOptimisticWrite } from '../../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { useFleet } from '../../../store/useFleet';

/** The folder's vehicle choice as the user sees it, which a change updates at once. */
export function useVehicleChoice(folderId: string) {
  const dispatch = useStoreDispatch();
  const fleet = useFleet();
  const storedChoice = useStoreSelector((state) => selectVehicleChoice(state, folderId));
  const [choice, writeChoice] = useOptimisticWrite(storedChoice, (changedChoice) =>
    dispatch(saveVehicleChoice(folderId, changedChoice)),
  );
  const allowedVehicles = useMemo(() => getAllowedVehicles(fleet, choice), [fleet, choice]);
  const changeChoice = (changes: Partial<VehicleChoice>) => writeChoice({ ...choice, ...changes });
  return { choice, allowedVehicles, changeChoice };
}

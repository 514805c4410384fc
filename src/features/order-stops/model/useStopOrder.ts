import { useMemo } from 'react';

import { reorderStops } from './reorderStops';
import { saveCargo, selectFolderItems, type Folder } from '../../../entities/cargo';
import { useOptimisticWrite } from '../../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';

/** The folder and its items in the order that the user sees, which a move changes at once. */
export function useStopOrder(folder: Folder) {
  const dispatch = useStoreDispatch();
  const items = useStoreSelector((state) => selectFolderItems(state, folder.id));
  const storedCargo = useMemo(() => ({ folder, items }), [folder, items]);
  const [cargo, writeCargo] = useOptimisticWrite(storedCargo, (changedCargo) =>
    dispatch(saveCargo(changedCargo)),
  );

  function moveStop(fromIndex: number, toIndex: number) {
    if (fromIndex !== toIndex) writeCargo(reorderStops(cargo, fromIndex, toIndex));
  }

  return { ...cargo, moveStop };
}

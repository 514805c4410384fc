import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreSelector } from './hooks';
import {
  createCatalogVehicles,
  createFleet,
  selectStoredVehicles,
  type Fleet,
} from '../entities/vehicle';
import { useServices } from '../shared/services/ServicesContext';

/** Own vehicles, and the market catalog with the user's edits, in the current language. */
export function useFleet(): Fleet {
  const { t } = useTranslation();
  const { regionCode } = useServices().deviceLocale;
  const storedVehicles = useStoreSelector(selectStoredVehicles);
  return useMemo(
    () => createFleet(storedVehicles, createCatalogVehicles(regionCode, t)),
    [storedVehicles, regionCode, t],
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { VehicleEditor } from './VehicleEditor';
import {
  createBlankValues,
  createCopyValues,
  createEditValues,
} from '../../features/edit-vehicle/model/vehicleForm';
import { useServices } from '../../shared/services/ServicesContext';
import { useFleet } from '../../store/useFleet';
import { MissingScreen } from '../../widgets/missing-screen/MissingScreen';

export function VehicleEditorPage() {
  const { vehicleId, templateId } = useLocalSearchParams<{
    vehicleId?: string;
    templateId?: string;
  }>();
  const { crypto } = useServices();
  const { ownVehicles, marketVehicles } = useFleet();

  const [initialValues] = useState(() => {
    const sourceId = vehicleId ?? templateId;
    if (sourceId === undefined) return createBlankValues(crypto.createUuid());
    const source = [...ownVehicles, ...marketVehicles].find(({ id }) => id === sourceId);
    if (!source) return null;
    return source.id === vehicleId
      ? createEditValues(source)
      : createCopyValues(source, crypto.createUuid());
  });

  if (!initialValues) return <MissingScreen />;
  return <VehicleEditor initialValues={initialValues} isNew={vehicleId === undefined} />;
}

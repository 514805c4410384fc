import { useTranslation } from 'react-i18next';

import { selectSettings } from '../../entities/settings';
import { MAX_VEHICLE_NAME_LENGTH, saveVehicle, type Vehicle } from '../../entities/vehicle';
import { useVehicleForm } from '../../features/edit-vehicle/model/useVehicleForm';
import type { VehicleFormValues } from '../../features/edit-vehicle/model/vehicleForm';
import { AxleFields } from '../../features/edit-vehicle/ui/AxleFields';
import { BodyFields } from '../../features/edit-vehicle/ui/BodyFields';
import { ClearanceFields } from '../../features/edit-vehicle/ui/ClearanceFields';
import { KindTiles } from '../../features/edit-vehicle/ui/KindTiles';
import { VehicleDiagram } from '../../features/edit-vehicle/ui/VehicleDiagram';
import { goBack } from '../../shared/navigation/goBack';
import {
  Banner,
  Button,
  Column,
  FormNameField,
  Screen,
  Text,
  useSingleFlight,
  useUnsavedChangesGuard,
  useWriteGuard,
} from '../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';

type Props = { initialValues: VehicleFormValues; isNew: boolean };

/** A market vehicle keeps its catalog name and kind. */
export function VehicleEditor({ initialValues, isNew }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const { currency } = useStoreSelector(selectSettings);
  const form = useVehicleForm(initialValues);
  const allowLeaving = useUnsavedChangesGuard(form.isDirty);
  const isMarket = initialValues.origin === 'market';
  const ownTitle = t(isNew ? 'fleet.editor.newTitle' : 'fleet.editor.editTitle');

  async function storeVehicle(vehicle: Vehicle) {
    if (!(await guardWrite(dispatch(saveVehicle(vehicle))))) return;
    allowLeaving();
    goBack();
  }

  const [submitForm] = useSingleFlight(() => form.handleSubmit(storeVehicle)());

  return (
    <Screen
      title={isMarket ? initialValues.name : ownTitle}
      subtitle={isMarket ? t('fleet.editor.marketVehicle') : undefined}
      footer={
        <>
          {Object.keys(form.errors).length > 0 && (
            <Text variant="detail" color="danger" align="center">
              {t('fleet.editor.checkFields')}
            </Text>
          )}
          <Button label={t('common.save')} onPress={() => submitForm()} />
        </>
      }
    >
      <Column gap="lg">
        {isMarket ? (
          <Banner tone="neutral" message={t('fleet.marketNote')} />
        ) : (
          <>
            <KindTiles kind={form.values.kind} onChange={form.changeKind} />
            <FormNameField
              control={form.control}
              name="name"
              label={t('common.name')}
              placeholder={t('fleet.editor.namePlaceholder')}
              maxLength={MAX_VEHICLE_NAME_LENGTH}
            />
          </>
        )}
        <VehicleDiagram values={form.values} />
      </Column>
      <BodyFields form={form} currency={currency} />
      <Column gap="md">
        {form.values.kind !== 'container' && <AxleFields form={form} />}
        <ClearanceFields form={form} />
      </Column>
    </Screen>
  );
}

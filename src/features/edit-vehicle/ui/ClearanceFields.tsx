import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import { CollapsibleSection } from './CollapsibleSection';
import { VehicleDiagram } from './VehicleDiagram';
import { FRONT_ZONE_MM, SIDE_ZONE_MM } from '../../../../modules/packing-engine/src/fit';
import { isEnclosed, VEHICLE_RANGES } from '../../../entities/vehicle';
import { FieldRow, FormNumberField, lastFieldProps } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import type { VehicleForm } from '../model/useVehicleForm';
import { clearHiddenFields } from '../model/vehicleForm';

const FIELDS = ['doorWMm', 'doorHMm', 'frontHeightLimitMm', 'sideHeightLimitMm'] as const;

/** The door opening and the height limits, which are all optional. */
export function ClearanceFields({ form }: { form: VehicleForm }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const values = clearHiddenFields(form.values);
  const hasDoor = isEnclosed(values.kind);
  const enteredFigures = FIELDS.flatMap((field) => {
    const lengthMm = values[field];
    return lengthMm ? [`${t(`fleet.clearances.${field}`)} ${formatLength(lengthMm)}`] : [];
  });

  function getFieldProps(name: (typeof FIELDS)[number]) {
    return {
      ...form.fieldProps,
      name,
      quantity: 'length',
      range: VEHICLE_RANGES.dimensionMm,
      label: t(`fleet.clearances.${name}`),
    } as const;
  }

  return (
    <CollapsibleSection
      icon={DoorOpen}
      title={t(hasDoor ? 'fleet.clearances.titleWithDoor' : 'fleet.clearances.title')}
      summary={enteredFigures.join(' · ') || t('fleet.clearances.noLimit')}
      hasError={FIELDS.some((field) => form.errors[field])}
    >
      <VehicleDiagram values={values} />
      {hasDoor && (
        <FieldRow>
          <FormNumberField {...getFieldProps('doorWMm')} />
          <FormNumberField {...getFieldProps('doorHMm')} />
        </FieldRow>
      )}
      <FormNumberField
        {...getFieldProps('frontHeightLimitMm')}
        hint={t('fleet.clearances.frontHint', { distance: formatLength(FRONT_ZONE_MM) })}
      />
      <FormNumberField
        {...getFieldProps('sideHeightLimitMm')}
        {...lastFieldProps}
        hint={t('fleet.clearances.sideHint', { distance: formatLength(SIDE_ZONE_MM) })}
      />
    </CollapsibleSection>
  );
}

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VEHICLE_RANGES } from '../../../entities/vehicle';
import {
  Column,
  lastFieldProps,
  nextFieldProps,
  NumberField,
  SegmentedControl,
} from '../../../shared/ui';
import type { VehicleForm } from '../model/useVehicleForm';

/** A signed position as a distance and a side, because a phone's decimal pad has no minus key. */
export function AxlePositionField({ form, index }: { form: VehicleForm; index: number }) {
  const { t } = useTranslation();
  const {
    field: { ref, value: posMm, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: `axles.${index}.posMm` });
  const [isAhead, setIsAhead] = useState(posMm !== null && posMm < 0);
  const distanceMm = posMm === null ? null : Math.abs(posMm);
  const { min, max } = VEHICLE_RANGES.axlePosMm;
  const problem = error?.type === 'custom' ? error.message : undefined;

  function changePosition(nextDistanceMm: number | null, isNextAhead: boolean) {
    setIsAhead(isNextAhead);
    onChange(nextDistanceMm && (isNextAhead ? -1 : 1) * Math.abs(nextDistanceMm));
    form.confirmAxles();
  }

  return (
    <Column gap="sm">
      <NumberField
        {...(index === form.axleKeys.length - 1 ? lastFieldProps : nextFieldProps)}
        ref={ref}
        quantity="length"
        label={t('fleet.axles.distance')}
        value={distanceMm}
        violatedRange={error && { min: 0, max: isAhead ? -min : max }}
        error={problem && form.fieldProps.translateIssue(problem)}
        onChange={(nextDistanceMm) => changePosition(nextDistanceMm, isAhead)}
        onBlur={onBlur}
      />
      <SegmentedControl
        label={t('fleet.axles.side')}
        options={[
          { value: true, label: t('fleet.axles.ahead') },
          { value: false, label: t('fleet.axles.behind') },
        ]}
        value={isAhead}
        onChange={(isNextAhead) => changePosition(distanceMm, isNextAhead)}
      />
    </Column>
  );
}

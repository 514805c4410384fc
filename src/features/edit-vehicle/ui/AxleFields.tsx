import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';

import { AxlePositionField } from './AxlePositionField';
import { CollapsibleSection } from './CollapsibleSection';
import { VehicleDiagram } from './VehicleDiagram';
import { getAxleNames, MAX_AXLE_COUNT, VEHICLE_RANGES } from '../../../entities/vehicle';
import {
  Banner,
  Button,
  Column,
  Divider,
  FieldRow,
  FormNumberField,
  IconButton,
  Row,
  Text,
} from '../../../shared/ui';
import type { VehicleForm } from '../model/useVehicleForm';

function AxleGroup({ form, index, name }: { form: VehicleForm; index: number; name: string }) {
  const { t } = useTranslation();
  const weightProps = {
    ...form.fieldProps,
    quantity: 'weight',
    onEdited: form.confirmAxles,
  } as const;
  return (
    <Column role="group" aria-label={name} gap="sm">
      <Divider />
      <Row justify="space-between">
        <Text weight="semibold" role="heading">
          {name}
        </Text>
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t('fleet.axles.remove', { name })}
          onPress={() => form.removeAxle(index)}
        />
      </Row>
      <FieldRow>
        <FormNumberField
          {...weightProps}
          name={`axles.${index}.maxKg`}
          range={VEHICLE_RANGES.axleMaxKg}
          label={t('fleet.axles.maxLoad')}
        />
        <FormNumberField
          {...weightProps}
          name={`axles.${index}.emptyKg`}
          range={VEHICLE_RANGES.axleEmptyKg}
          label={t('fleet.axles.emptyLoad')}
        />
      </FieldRow>
      <AxlePositionField form={form} index={index} />
    </Column>
  );
}

export function AxleFields({ form }: { form: VehicleForm }) {
  const { t } = useTranslation();
  const { values, errors, axleKeys } = form;
  const { hasEstimatedAxles, kingpinPosMm } = values;
  const count = axleKeys.length;
  const axles = values.axles.map(({ posMm }) => ({ posMm: posMm || 0 }));
  const names = getAxleNames({ axles, kingpinPosMm }, t);
  const emptySummary = t(hasEstimatedAxles ? 'fleet.axles.awaitingFigures' : 'fleet.axles.none');
  const summary = t(hasEstimatedAxles ? 'fleet.axles.estimatedCount' : 'fleet.axles.count', {
    count,
  });

  return (
    <CollapsibleSection
      icon={Weight}
      title={t('fleet.axles.title')}
      summary={count === 0 ? emptySummary : summary}
      hasError={Boolean(errors.axles ?? errors.kingpinPosMm)}
    >
      {hasEstimatedAxles && count > 0 && (
        <>
          <Banner tone="warning" message={t('fleet.axles.estimateNote')} />
          <Button
            variant="secondary"
            icon={Check}
            label={t('fleet.axles.confirm')}
            onPress={form.confirmAxles}
          />
        </>
      )}
      <VehicleDiagram values={values} />
      <FormNumberField
        {...form.fieldProps}
        name="kingpinPosMm"
        quantity="length"
        range={VEHICLE_RANGES.kingpinPosMm}
        label={t('fleet.axles.kingpin')}
        hint={t('fleet.axles.kingpinHint')}
        onEdited={form.confirmAxles}
      />
      {axleKeys.map((key, index) => (
        <AxleGroup key={key} form={form} index={index} name={names[index]} />
      ))}
      <Divider />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('fleet.axles.add')}
        isDisabled={count >= MAX_AXLE_COUNT}
        onPress={form.addAxle}
      />
      {!hasEstimatedAxles && (
        <Button
          variant="ghost"
          icon={RotateCcw}
          label={t('fleet.axles.reset')}
          onPress={form.resetAxles}
        />
      )}
    </CollapsibleSection>
  );
}

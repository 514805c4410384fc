import { useTranslation } from 'react-i18next';

import { VEHICLE_RANGES } from '../../../entities/vehicle';
import {
  Column,
  FieldRow,
  FormNumberField,
  lastFieldProps,
  Section,
  Text,
} from '../../../shared/ui';
import type { VehicleForm } from '../model/useVehicleForm';

/** The cargo space, a step-deck's decks, and what a trip carries and costs. */
export function BodyFields({ form, currency }: { form: VehicleForm; currency: string }) {
  const { t } = useTranslation();
  const { values, fieldProps } = form;
  const lengthProps = {
    ...fieldProps,
    quantity: 'length',
    range: VEHICLE_RANGES.dimensionMm,
  } as const;
  return (
    <Section title={t('fleet.editor.cargoSpace')}>
      <Column gap="xs">
        <FieldRow>
          <FormNumberField
            {...lengthProps}
            name="innerLMm"
            label={t('fleet.editor.length')}
            onEdited={form.updateEstimatedAxles}
          />
          <FormNumberField {...lengthProps} name="innerWMm" label={t('fleet.editor.width')} />
          <FormNumberField {...lengthProps} name="innerHMm" label={t('fleet.editor.height')} />
        </FieldRow>
        <Text variant="caption" color="textSecondary">
          {t(`fleet.sizeHints.${values.kind}`)}
        </Text>
      </Column>
      {values.kind === 'stepdeck' && (
        <>
          <FormNumberField
            {...lengthProps}
            name="deckUpperLMm"
            label={t('fleet.editor.upperDeckLength')}
          />
          <FieldRow>
            <FormNumberField
              {...lengthProps}
              name="deckUpperHMm"
              label={t('fleet.editor.upperDeckHeight')}
              hint={t('fleet.editor.aboveRoad')}
            />
            <FormNumberField
              {...lengthProps}
              name="deckLowerHMm"
              label={t('fleet.editor.lowerDeckHeight')}
              hint={t('fleet.editor.aboveRoad')}
            />
          </FieldRow>
        </>
      )}
      <FormNumberField
        {...fieldProps}
        name="payloadKg"
        quantity="weight"
        range={VEHICLE_RANGES.payloadKg}
        label={t('fleet.editor.payload')}
        onEdited={form.updateEstimatedAxles}
      />
      <FieldRow>
        <FormNumberField
          {...fieldProps}
          name="costPerTrip"
          quantity="money"
          unit={currency}
          range={VEHICLE_RANGES.costPerTrip}
          label={t('fleet.editor.cost')}
          hint={values.hasEstimatedCost ? t('fleet.editor.estimatedCostHint') : undefined}
          onEdited={form.confirmCost}
        />
        <FormNumberField
          {...fieldProps}
          {...lastFieldProps}
          name="available"
          quantity="count"
          range={VEHICLE_RANGES.available}
          label={t('fleet.editor.available')}
        />
      </FieldRow>
    </Section>
  );
}

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnitDiagram } from './UnitDiagram';
import { SHAPES } from '../../../../modules/packing-engine/src/types';
import { CARGO_RANGES, MAX_ITEM_NAME_LENGTH, type CargoDraft } from '../../../entities/cargo';
import { getStopColor } from '../../../shared/theme';
import {
  Banner,
  Column,
  FieldRow,
  FormNameField,
  FormNumberField,
  lastFieldProps,
  ListCard,
  Section,
  SegmentedControl,
  SwitchRow,
} from '../../../shared/ui';
import { isUprightOnly, type ItemFormValues } from '../model/itemForm';

type Props = {
  form: UseFormReturn<ItemFormValues, unknown, CargoDraft>;
  /** A library item has no stop. */
  stopField?: ReactNode;
};

export function ItemFields({ form, stopField }: Props) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const values = useWatch({ control, compute: (current: ItemFormValues) => current });
  const isBox = values.shape === 'box';
  const sideProps = { control, quantity: 'length', range: CARGO_RANGES.dimensionMm } as const;

  return (
    <>
      <Column gap="lg">
        {values.source === 'ar' && <Banner tone="success" message={t('cargo.editor.measured')} />}
        <FormNameField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('cargo.editor.namePlaceholder')}
          maxLength={MAX_ITEM_NAME_LENGTH}
        />
        <Column gap="sm">
          <SegmentedControl
            label={t('cargo.editor.shape')}
            options={SHAPES.map((shape) => ({ value: shape, label: t(`cargo.editor.${shape}`) }))}
            value={values.shape}
            onChange={(shape) => setValue('shape', shape, { shouldDirty: true })}
          />
          <UnitDiagram values={values} color={getStopColor(values.stop)} />
        </Column>
        <FieldRow>
          <FormNumberField
            {...sideProps}
            name="lengthMm"
            label={t(isBox ? 'cargo.editor.length' : 'cargo.editor.diameter')}
          />
          {isBox && (
            <FormNumberField {...sideProps} name="widthMm" label={t('cargo.editor.width')} />
          )}
          <FormNumberField {...sideProps} name="heightMm" label={t('cargo.editor.height')} />
        </FieldRow>
        <FieldRow>
          <FormNumberField
            control={control}
            name="weightKg"
            quantity="weight"
            range={CARGO_RANGES.weightKg}
            label={t('cargo.editor.weight')}
          />
          <FormNumberField
            control={control}
            name="qty"
            quantity="count"
            range={CARGO_RANGES.qty}
            label={t('cargo.editor.quantity')}
          />
        </FieldRow>
        {stopField}
      </Column>
      <Section title={t('cargo.editor.handling')}>
        <ListCard>
          <SwitchRow
            icon={ArrowUp}
            title={t('cargo.editor.uprightOnly')}
            subtitle={t('cargo.editor.uprightOnlyHint')}
            value={isUprightOnly(values)}
            onChange={(value) => setValue('uprightOnly', value, { shouldDirty: true })}
          />
          <SwitchRow
            icon={Ban}
            title={t('cargo.editor.noTopLoad')}
            subtitle={t('cargo.editor.noTopLoadHint')}
            value={values.noTopLoad}
            onChange={(value) => setValue('noTopLoad', value, { shouldDirty: true })}
          />
        </ListCard>
        <FieldRow>
          <FormNumberField
            {...(!isBox && lastFieldProps)}
            control={control}
            name="maxStack"
            quantity="count"
            range={CARGO_RANGES.maxStack}
            label={t('cargo.editor.maxStack')}
            placeholder={t('cargo.editor.noLimit')}
          />
          {isBox && (
            <FormNumberField
              {...lastFieldProps}
              control={control}
              name="bulgeMm"
              quantity="length"
              range={CARGO_RANGES.bulgeMm}
              label={t('cargo.editor.bulge')}
              hint={t('cargo.editor.bulgeHint')}
            />
          )}
        </FieldRow>
      </Section>
    </>
  );
}

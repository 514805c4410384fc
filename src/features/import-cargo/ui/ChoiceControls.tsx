// The controls that both a question and the columns sheet show.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SegmentedControl, Text } from '../../../shared/ui';
import { getSelectedUnit } from '../model/choices';
import type { ImportChoices, Preview } from '../model/preview';

const LENGTH_OPTIONS = (['mm', 'cm', 'm', 'in', 'ft'] as const).map(createOption);
const WEIGHT_OPTIONS = (['g', 'kg', 't', 'oz', 'lb'] as const).map(createOption);
const SEPARATOR_OPTIONS = [
  { value: '.', label: '1,250.5' },
  { value: ',', label: '1.250,5' },
] as const;

function createOption<Unit extends string>(unit: Unit) {
  return { value: unit, label: unit };
}

type Props = {
  preview: Preview;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
};

function Labeled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="detail" weight="medium" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {children}
    </Column>
  );
}

export function LengthUnitControl({ preview, choices, onChange }: Props) {
  const label = useTranslation().t('importCargo.columns.lengthUnit');
  return (
    <Labeled label={label}>
      <SegmentedControl
        label={label}
        options={LENGTH_OPTIONS}
        value={getSelectedUnit(preview.rules.length)}
        onChange={(lengthUnit) => onChange({ ...choices, lengthUnit })}
      />
    </Labeled>
  );
}

export function WeightUnitControl({ preview, choices, onChange }: Props) {
  const label = useTranslation().t('importCargo.columns.weightUnit');
  return (
    <Labeled label={label}>
      <SegmentedControl
        label={label}
        options={WEIGHT_OPTIONS}
        value={getSelectedUnit(preview.rules.weight)}
        onChange={(weightUnit) => onChange({ ...choices, weightUnit })}
      />
    </Labeled>
  );
}

export function SeparatorControl({ preview, choices, onChange }: Props) {
  const label = useTranslation().t('importCargo.columns.decimalSeparator');
  return (
    <Labeled label={label}>
      <SegmentedControl
        label={label}
        options={SEPARATOR_OPTIONS}
        value={preview.rules.decimalSeparator}
        onChange={(decimalSeparator) => onChange({ ...choices, decimalSeparator })}
      />
    </Labeled>
  );
}

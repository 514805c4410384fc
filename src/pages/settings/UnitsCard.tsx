import { useTranslation } from 'react-i18next';

import type { Settings } from '../../entities/settings';
import { Card, Column, SegmentedControl, Text } from '../../shared/ui';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../../shared/units/units';

type ChoiceProps<Unit> = {
  label: string;
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
};

function UnitChoice<Unit extends string>({ units, ...props }: ChoiceProps<Unit>) {
  return (
    <Column gap="xs">
      <Text variant="detail" weight="medium" color="textSecondary" aria-hidden>
        {props.label}
      </Text>
      <SegmentedControl {...props} options={units.map((unit) => ({ value: unit, label: unit }))} />
    </Column>
  );
}

type Props = { settings: Settings; onChange: (changes: Partial<Settings>) => void };

export function UnitsCard({ settings, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <UnitChoice
        label={t('settings.length')}
        units={LENGTH_UNITS}
        value={settings.lengthUnit}
        onChange={(lengthUnit) => onChange({ lengthUnit })}
      />
      <UnitChoice
        label={t('settings.weight')}
        units={WEIGHT_UNITS}
        value={settings.weightUnit}
        onChange={(weightUnit) => onChange({ weightUnit })}
      />
    </Card>
  );
}

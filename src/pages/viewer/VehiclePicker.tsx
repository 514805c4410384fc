import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCargoTotals } from '../../entities/cargo';
import type { Load } from '../../entities/plan';
import { defineStyles, radii, spacing } from '../../shared/theme';
import { Icon, PickerSheet, Text, Touchable } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

type Props = { loads: Load[]; load: Load; onChange: (loadIndex: number) => void };

export function VehiclePicker({ loads, load, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('viewer.chooseVehicle')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon icon={Truck} />
        <Text variant="detail" weight="semibold">
          {load.index + 1}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" size={16} />
      </Touchable>
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('viewer.chooseVehicle')}
        value={load.index}
        onChange={onChange}
        options={loads.map(({ index, vehicle, legs }) => ({
          value: index,
          title: `${index + 1}. ${vehicle.name}`,
          subtitle: describeCargoTotals(legs[0], formatter, t),
        }))}
      />
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSubtle,
  },
}));

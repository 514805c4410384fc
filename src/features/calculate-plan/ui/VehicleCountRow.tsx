import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { selectSettings } from '../../../entities/settings';
import type { Vehicle } from '../../../entities/vehicle';
import { VehiclePicture } from '../../../entities/vehicle/ui/VehiclePicture';
import { spacing } from '../../../shared/theme';
import { Column, Row, Stepper, Text, useIsNarrow } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { useStoreSelector } from '../../../store/hooks';

/** With less room than this, the stepper wraps below the description. */
const MIN_DESCRIPTION_WIDTH = 110;

type Props = {
  vehicle: Vehicle;
  source: Vehicle['origin'] | 'restored';
  count: number;
  onChange: (count: number) => void;
};

/** A vehicle with a stepper from zero to its available count. */
export function VehicleCountRow({ vehicle, source, count, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDistance, formatMoney, formatWeight } = useFormatter();
  const { currency } = useStoreSelector(selectSettings);
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const cost = formatMoney(vehicle.costPerTrip, currency);
  return (
    <Row isWrapping justify="flex-end" style={styles.row}>
      <Row style={{ flexGrow: 1, flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }}>
        {!isNarrow && <VehiclePicture vehicle={vehicle} width={56} height={36} />}
        <Column isFlexible>
          <Text variant="detail" weight="semibold" numberOfLines={2}>
            {vehicle.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDistance(vehicle.innerLMm)} · {formatWeight(vehicle.payloadKg)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {vehicle.hasEstimatedCost ? t('planSetup.vehicles.estimatedCost', { cost }) : cost} ·{' '}
            {t(`planSetup.vehicles.source.${source}`, { available: vehicle.available })}
          </Text>
        </Column>
      </Row>
      <Stepper
        label={vehicle.name}
        value={count}
        range={{ min: 0, max: vehicle.available }}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});

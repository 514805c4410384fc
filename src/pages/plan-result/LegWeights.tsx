import { useTranslation } from 'react-i18next';

import { describeLeg, findPeakAxleLeg, type Leg, type Load } from '../../entities/plan';
import { AxleBars } from '../../entities/plan/ui/AxleBars';
import { getAxleNames } from '../../entities/vehicle';
import { Banner, Column, Row, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

/** Names the worst leg of a route on which no axle has a warning. */
export function PeakAxleBanner({ load }: { load: Load }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const peak = findPeakAxleLeg(load);
  if (!peak) return null;
  return (
    <Banner
      tone="success"
      message={t('planResult.vehicle.peakAxle', {
        axle: getAxleNames(load.vehicle, t)[peak.axleIndex],
        percent: formatPercent(peak.leg.axleLoads[peak.axleIndex].ratio),
        leg: describeLeg(peak.leg, t),
      })}
    />
  );
}

/** The cargo weight against the payload, and the axle loads, on one leg. */
export function LegWeights({ load: { vehicle }, leg }: { load: Load; leg: Leg }) {
  const { t } = useTranslation();
  const { formatWeight, formatWeightValue } = useFormatter();
  return (
    <Column gap="md">
      <Row accessible isWrapping gap="xs" justify="space-between">
        <Text variant="detail" color="textSecondary">
          {t('planResult.vehicle.onBoard', { count: leg.unitCount })}
        </Text>
        <Text isTabular variant="detail" weight="semibold" align="right">
          {formatWeightValue(leg.weightKg)} / {formatWeight(vehicle.payloadKg)}
        </Text>
      </Row>
      <AxleBars vehicle={vehicle} state={leg} layout="list" />
      {vehicle.hasEstimatedAxles && vehicle.axles.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('planResult.vehicle.estimatedAxles')}
        </Text>
      )}
    </Column>
  );
}

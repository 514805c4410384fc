import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegSelector } from './LegSelector';
import { LegWeights, PeakAxleBanner } from './LegWeights';
import { LoadGauges } from './LoadGauges';
import { LoadStops } from './LoadStops';
import { ReplanButton } from './ReplanButton';
import { WeightChart } from './WeightChart';
import { getLoadOnLeg, type Load, type PlanDocument, type PlanWarning } from '../../entities/plan';
import { LoadPicture } from '../../entities/plan/ui/LoadPicture';
import { WarningBanner } from '../../entities/plan/ui/WarningBanner';
import { routes } from '../../shared/navigation/routes';
import { Column, Divider, Row, Text, Touchable, useCardStyles } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

const PICTURE_HEIGHT = 140;

type Props = {
  load: Load;
  document: PlanDocument;
  /** Those that concern this vehicle, the most severe first. */
  warnings: PlanWarning[];
};

function LoadHeader({ load, document }: Omit<Props, 'warnings'>) {
  const { vehicle, index, stops } = load;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const vehicleCount = document.vehicles.length;
  return (
    <Column>
      {vehicleCount > 1 && (
        <Text variant="caption" weight="semibold" color="accent">
          {t('planResult.vehicle.position', { number: index + 1, vehicleCount })}
        </Text>
      )}
      <Row align="flex-start" gap="md">
        <Column isFlexible>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {vehicle.name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {t(`planResult.vehicle.origin.${vehicle.origin}`)} ·{' '}
            {t('common.stopCount', { count: stops.length })}
          </Text>
        </Column>
        <Column accessible align="flex-end" style={styles.cost}>
          <Text variant="heading" align="right">
            {formatMoney(vehicle.costPerTrip, document.plan.currency)}
          </Text>
          {vehicle.hasEstimatedCost && (
            <Text variant="detail" color="textSecondary">
              {t('planResult.estimate')}
            </Text>
          )}
        </Column>
      </Row>
    </Column>
  );
}

/** One vehicle of the plan. Its picture and figures follow the selected leg. */
export function LoadCard({ load, document, warnings }: Props) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const [legIndex, setLegIndex] = useRecyclingState(0, [load]);
  const leg = load.legs[legIndex];
  const loadOnLeg = useMemo(() => getLoadOnLeg(load, leg), [load, leg]);
  const hasSeveralLegs = load.legs.length > 1;
  const limitWarnings = warnings.filter(({ severity }) => severity === 'danger');
  const hasWeightWarning = limitWarnings.length > 0 || warnings.some(({ type }) => type === 'axle');
  const renderBanner = (warning: PlanWarning, index: number) => (
    <WarningBanner key={index} warning={warning} document={document} />
  );

  return (
    <View style={cardStyles.card}>
      <View style={cardStyles.content}>
        <LoadHeader load={load} document={document} />
        {limitWarnings.map(renderBanner)}
        {limitWarnings.length > 0 && <ReplanButton document={document} />}
        <Touchable
          label={t('planResult.vehicle.open3d', { name: load.vehicle.name })}
          onPress={() => router.navigate(routes.viewer(document.plan.id, load.index))}
        >
          <LoadPicture load={loadOnLeg} height={PICTURE_HEIGHT} />
        </Touchable>
        <LoadGauges load={loadOnLeg} />
        <Divider />
        {hasSeveralLegs && (
          <LegSelector
            key={load.index}
            legs={load.legs}
            legIndex={legIndex}
            onChange={setLegIndex}
          />
        )}
        <LegWeights load={load} leg={leg} />
        {hasSeveralLegs && !hasWeightWarning && <PeakAxleBanner load={load} />}
        {warnings.filter(({ severity }) => severity !== 'danger').map(renderBanner)}
        <Divider />
        <WeightChart load={loadOnLeg} departureLoad={load} />
      </View>
      <LoadStops load={load} document={document} />
    </View>
  );
}

const styles = StyleSheet.create({ cost: { maxWidth: '45%' } });

import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { sumCargoTotals, type CargoTotals } from '../../entities/cargo';
import { selectLastResult } from '../../entities/plan';
import { routes } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme';
import { Column, IconTile, ListCard, ListRow, Row, Text, useCardStyles } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';
import { useStoreSelector } from '../../store/hooks';

const MIN_TILE_WIDTH = 60;

function TotalTile({ value, label }: { value: string; label: string }) {
  const { card } = useCardStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Column
      accessible
      aria-label={`${value} ${label}`}
      align="center"
      style={[card, styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <Text variant="heading" weight="bold">
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function FolderTotals({ stops }: { stops: CargoTotals[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { unitCount, weightKg, volumeMm3 } = sumCargoTotals(stops);
  return (
    <Row align="stretch" isWrapping>
      <TotalTile
        value={formatter.formatNumber(unitCount)}
        label={t('cargo.pending.units', { count: unitCount })}
      />
      <TotalTile value={formatter.formatWeightValue(weightKg)} label={formatter.weightUnit} />
      <TotalTile value={formatter.formatVolumeValue(volumeMm3)} label={formatter.volumeUnit} />
      <TotalTile
        value={formatter.formatNumber(stops.length)}
        label={t('cargo.pending.stops', { count: stops.length })}
      />
    </Row>
  );
}

/** Renders nothing for a folder that has not been calculated. */
export function LastResultLink({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const result = useStoreSelector((state) => selectLastResult(state, folderId));
  if (!result) return null;
  const details = [
    t('common.vehicleCount', { count: result.vehicleCount }),
    formatMoney(result.totalCost, result.currency),
    formatDate(result.createdAt),
  ];
  return (
    <ListCard>
      <ListRow
        hasChevron
        leading={<IconTile icon={Truck} size={40} />}
        title={t('cargo.pending.lastResult')}
        subtitle={details.join(' · ')}
        onPress={() => router.navigate(routes.planResult(result.id))}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});

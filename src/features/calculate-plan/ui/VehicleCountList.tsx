import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VehicleCountRow } from './VehicleCountRow';
import { getChosenCount, type Vehicle, type VehicleChoice } from '../../../entities/vehicle';
import { routes } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import { Button, Divider, ListRow, Sheet } from '../../../shared/ui';
import { useFleet } from '../../../store/useFleet';

type Props = { choice: VehicleChoice; onChange: (changes: Partial<VehicleChoice>) => void };

/** Restored, own and chosen market vehicles with their counts. The rest of the market is in a sheet. */
export function VehicleCountList({ choice, onChange }: Props) {
  const { t } = useTranslation();
  const { ownVehicles, marketVehicles } = useFleet();
  const [isMarketOpen, setIsMarketOpen] = useState(false);
  const closeMarket = () => setIsMarketOpen(false);
  const chosenMarketVehicles = marketVehicles.filter(
    (vehicle) => getChosenCount(vehicle, choice) > 0,
  );

  const renderRow = (vehicle: Vehicle) => (
    <VehicleCountRow
      key={vehicle.id}
      vehicle={vehicle}
      source={choice.restoredVehicles.includes(vehicle) ? 'restored' : vehicle.origin}
      count={getChosenCount(vehicle, choice)}
      onChange={(count) =>
        onChange({ countsByVehicleId: { ...choice.countsByVehicleId, [vehicle.id]: count } })
      }
    />
  );

  return (
    <>
      {[...choice.restoredVehicles, ...ownVehicles, ...chosenMarketVehicles].map(renderRow)}
      <Divider />
      <ListRow
        hasChevron
        icon={Store}
        title={t('planSetup.vehicles.addMarket')}
        onPress={() => setIsMarketOpen(true)}
      />
      {ownVehicles.length === 0 && (
        <ListRow
          hasChevron
          icon={Plus}
          title={t('planSetup.vehicles.addOwn')}
          onPress={() => router.navigate(routes.vehicleEditor())}
        />
      )}
      <Sheet
        layout="rows"
        title={t('planSetup.vehicles.marketTitle')}
        hint={t('planSetup.vehicles.marketHint')}
        isOpen={isMarketOpen}
        onClose={closeMarket}
      >
        {marketVehicles.map(renderRow)}
        <View style={styles.sheetAction}>
          <Button label={t('common.done')} onPress={closeMarket} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ sheetAction: { padding: spacing.md } });

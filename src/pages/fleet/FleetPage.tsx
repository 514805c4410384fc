import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AddVehicleSheet } from './AddVehicleSheet';
import { VehicleCard } from './VehicleCard';
import { VehicleMenu } from './VehicleMenu';
import type { Vehicle } from '../../entities/vehicle';
import { routes } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme';
import {
  Banner,
  Button,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  IconButton,
  Screen,
  SegmentedControl,
  useSheetTarget,
} from '../../shared/ui';
import { useFleet } from '../../store/useFleet';

export function FleetPage() {
  const { t } = useTranslation();
  const { ownVehicles, marketVehicles } = useFleet();
  const [origin, setOrigin] = useState<Vehicle['origin']>('own');
  const [isAdding, setIsAdding] = useState(false);
  const menu = useSheetTarget<Vehicle>();
  const isOwn = origin === 'own';
  const vehicles = isOwn ? ownVehicles : marketVehicles;

  function addVehicle(templateId?: string) {
    setOrigin('own');
    router.navigate(routes.vehicleEditor(templateId === undefined ? {} : { templateId }));
  }

  return (
    <Screen navigation="tab" layout="fixed" title={t('common.tabs.fleet')}>
      <View style={styles.switcher}>
        <SegmentedControl
          label={t('common.tabs.fleet')}
          options={[
            { value: 'own', label: `${t('fleet.own')} · ${ownVehicles.length}` },
            { value: 'market', label: `${t('fleet.market')} · ${marketVehicles.length}` },
          ]}
          value={origin}
          onChange={setOrigin}
        />
      </View>
      {vehicles.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            illustration="fleet"
            title={t('fleet.emptyTitle')}
            message={t('fleet.emptyMessage')}
          >
            <Button icon={Plus} label={t('fleet.add.title')} onPress={() => setIsAdding(true)} />
          </EmptyState>
        </ScrollView>
      ) : (
        <FlashList
          key={origin}
          data={vehicles}
          keyExtractor={(vehicle) => vehicle.id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            isOwn ? null : <Banner tone="neutral" message={t('fleet.marketNote')} />
          }
          ListHeaderComponentStyle={isOwn ? undefined : styles.note}
          renderItem={({ item }) => <VehicleCard vehicle={item} onOpenMenu={menu.openSheet} />}
        />
      )}
      {isOwn && vehicles.length > 0 && (
        <IconButton
          variant="floating"
          icon={Plus}
          label={t('fleet.add.title')}
          onPress={() => setIsAdding(true)}
        />
      )}
      <AddVehicleSheet
        marketVehicles={marketVehicles}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onAdd={addVehicle}
      />
      {menu.target && (
        <VehicleMenu vehicle={menu.target} onCopy={addVehicle} {...menu.sheetProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
  empty: { flexGrow: 1, paddingHorizontal: spacing.page },
  list: { paddingHorizontal: spacing.page, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  note: { paddingTop: spacing.sm },
});

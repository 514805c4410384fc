import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { StopHeaderRow, UnloadingRow } from './DriverListRows';
import { getStopName } from '../../entities/cargo';
import {
  getLoads,
  getUnloadingLines,
  type Load,
  type LoadStop,
  type PlacedUnit,
  type PlanDocument,
} from '../../entities/plan';
import { routes } from '../../shared/navigation/routes';
import { Button, Screen, screenStyles } from '../../shared/ui';
import { MissingScreen } from '../../widgets/missing-screen/MissingScreen';

type DriverRow = { key: string } & (
  { type: 'stop'; loadStop: LoadStop } | { type: 'line'; units: PlacedUnit[]; isLast: boolean }
);

function createDriverRows(load: Load): DriverRow[] {
  return load.stops.flatMap((loadStop): DriverRow[] => [
    { type: 'stop', key: `stop-${loadStop.stop}`, loadStop },
    ...getUnloadingLines(loadStop).map(({ item, units }, index, lines): DriverRow => ({
      type: 'line',
      key: item.id,
      units,
      isLast: index === lines.length - 1,
    })),
  ]);
}

function DriverList({
  document: { plan, vehicles },
  load,
}: {
  document: PlanDocument;
  load: Load;
}) {
  const { t } = useTranslation();
  const rows = useMemo(() => createDriverRows(load), [load]);
  const position = t('planResult.vehicle.position', {
    number: load.index + 1,
    vehicleCount: vehicles.length,
  });
  return (
    <Screen
      layout="fixed"
      title={t('planResult.driverList.title')}
      subtitle={`${load.vehicle.name} · ${vehicles.length > 1 ? position : plan.name}`}
      footer={
        <Button
          icon={Rotate3d}
          label={t('planResult.viewIn3d')}
          onPress={() => router.navigate(routes.viewer(plan.id, load.index))}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={screenStyles.listContent}
        renderItem={({ item: row }) =>
          row.type === 'stop' ? (
            <StopHeaderRow
              load={load}
              loadStop={row.loadStop}
              name={getStopName(plan.inputSnapshot.stopNames, row.loadStop.stop, t)}
            />
          ) : (
            <UnloadingRow load={load} units={row.units} isLast={row.isLast} />
          )
        }
      />
    </Screen>
  );
}

/** What comes off one vehicle at each stop, how many, and where it sits. */
export function DriverListPage({ document }: { document: PlanDocument }) {
  const { loadIndex = '0' } = useLocalSearchParams<{ loadIndex?: string }>();
  const load = getLoads(document).find(({ index }) => index === Number(loadIndex));
  return load ? <DriverList document={document} load={load} /> : <MissingScreen />;
}

import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  groupCargoByStop,
  selectFolderItems,
  sumCargoTotals,
  type Folder,
} from '../../entities/cargo';
import { routes } from '../../shared/navigation/routes';
import { getStopColor, radii, spacing } from '../../shared/theme';
import { Row, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';
import { useStoreSelector } from '../../store/hooks';
import { MenuCard } from '../../widgets/menu-card/MenuCard';

type Props = { folder: Folder; onOpenMenu: (folder: Folder) => void };

export function FolderCard({ folder, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const { formatWeight, formatVolume } = useFormatter();
  const items = useStoreSelector((state) => selectFolderItems(state, folder.id));
  const stops = useMemo(() => groupCargoByStop(items), [items]);
  const { unitCount, weightKg, volumeMm3 } = sumCargoTotals(stops);
  const counts =
    items.length === 0
      ? t('cargo.folders.noCargo')
      : `${t('common.itemCount', { count: items.length })} · ${t('common.unitCount', { count: unitCount })}`;

  return (
    <MenuCard
      title={folder.name}
      subtitle={counts}
      onPress={() => router.navigate(routes.folder(folder.id))}
      onOpenMenu={() => onOpenMenu(folder)}
      style={styles.card}
    >
      {items.length > 0 && (
        <>
          <View style={styles.bar}>
            {stops.map((stop) => (
              <View
                key={stop.stop}
                style={[
                  styles.segment,
                  {
                    flexGrow: (100 * stop.volumeMm3) / volumeMm3,
                    backgroundColor: getStopColor(stop.stop),
                  },
                ]}
              />
            ))}
          </View>
          <Row justify="space-between">
            <Text variant="detail" color="textSecondary">
              {formatWeight(weightKg)} · {formatVolume(volumeMm3)}
            </Text>
            <Text variant="detail" color="textSecondary">
              {t('common.stopCount', { count: stops.length })}
            </Text>
          </Row>
        </>
      )}
    </MenuCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flexBasis: 6, height: 6, borderRadius: radii.pill },
});

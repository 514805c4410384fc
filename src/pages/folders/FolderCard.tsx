import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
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
import { getStopColor, radii, sizes, spacing } from '../../shared/theme';
import { Column, IconButton, Row, Text, Touchable, useCardStyles } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';
import { useStoreSelector } from '../../store/hooks';

type Props = { folder: Folder; onOpenMenu: (folder: Folder) => void };

export function FolderCard({ folder, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const { formatWeight, formatVolume } = useFormatter();
  const cardStyles = useCardStyles();
  const items = useStoreSelector((state) => selectFolderItems(state, folder.id));
  const stops = useMemo(() => groupCargoByStop(items), [items]);
  const { unitCount, weightKg, volumeMm3 } = sumCargoTotals(stops);
  const counts =
    items.length === 0
      ? t('cargo.folders.noCargo')
      : `${t('common.itemCount', { count: items.length })} · ${t('common.unitCount', { count: unitCount })}`;

  return (
    <View style={[cardStyles.card, styles.card]}>
      <Touchable
        label={`${folder.name}, ${counts}`}
        onPress={() => router.navigate(routes.folder(folder.id))}
        style={cardStyles.content}
      >
        <Column style={styles.heading}>
          <Text variant="heading" numberOfLines={2}>
            {folder.name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {counts}
          </Text>
        </Column>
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
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          label={t('common.moreActionsFor', { name: folder.name })}
          onPress={() => onOpenMenu(folder)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  heading: { paddingRight: sizes.touchTarget - spacing.sm },
  menuButton: { position: 'absolute', top: spacing.lg, right: spacing.xs },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flexBasis: 6, height: 6, borderRadius: radii.pill },
});

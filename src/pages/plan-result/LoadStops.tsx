import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStopName } from '../../entities/cargo';
import { StopBadge } from '../../entities/cargo/ui/StopBadge';
import type { Load, PlanDocument } from '../../entities/plan';
import { routes } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme';
import { Column, Divider, ListRow, Row, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

/** A vehicle's stops in delivery order, and the way to the driver's list. */
export function LoadStops({ load, document: { plan } }: { load: Load; document: PlanDocument }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  return (
    <View>
      <Divider />
      <Column gap="sm" style={styles.stops}>
        {load.stops.map(({ stop, units, weightKg }) => (
          <Row key={stop} accessible>
            <StopBadge stop={stop} size="small" />
            <Text variant="detail" weight="medium" numberOfLines={2} style={styles.name}>
              {getStopName(plan.inputSnapshot.stopNames, stop, t)}
            </Text>
            <Text variant="caption" color="textSecondary" align="right" style={styles.totals}>
              {t('common.unitCount', { count: units.length })} · {formatWeight(weightKg)}
            </Text>
          </Row>
        ))}
      </Column>
      <Divider />
      <ListRow
        hasChevron
        icon={ClipboardList}
        title={t('planResult.driverList.title')}
        subtitle={t('planResult.driverList.detail')}
        onPress={() => router.navigate(routes.driverList(plan.id, load.index))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { padding: spacing.lg },
  name: { flex: 1 },
  totals: { maxWidth: '45%' },
});

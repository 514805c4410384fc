import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStopName } from '../../entities/cargo';
import { StopBadge } from '../../entities/cargo/ui/StopBadge';
import { describeStopCargo, type Load, type PlanDocument } from '../../entities/plan';
import { routes } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme';
import { Column, Divider, ListRow, Row, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

/** A vehicle's stops in delivery order, and the way to the driver's list. */
export function LoadStops({ load, document: { plan } }: { load: Load; document: PlanDocument }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View>
      <Divider />
      <Column gap="sm" style={styles.stops}>
        {load.stops.map((loadStop) => (
          <Row key={loadStop.stop} accessible>
            <StopBadge stop={loadStop.stop} size="small" />
            <Text variant="detail" weight="medium" numberOfLines={2} style={styles.name}>
              {getStopName(plan.inputSnapshot.stopNames, loadStop.stop, t)}
            </Text>
            <Text variant="caption" color="textSecondary" align="right" style={styles.totals}>
              {describeStopCargo(loadStop, { t, formatter })}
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

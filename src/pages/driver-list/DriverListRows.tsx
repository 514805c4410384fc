import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StopFloorPlan } from './StopFloorPlan';
import { describeUnit } from '../../entities/cargo';
import { StopBadge } from '../../entities/cargo/ui/StopBadge';
import { UnitPicture } from '../../entities/cargo/ui/UnitPicture';
import {
  describeExtent,
  describeStopCargo,
  type Load,
  type LoadStop,
  type PlacedUnit,
} from '../../entities/plan';
import { spacing } from '../../shared/theme';
import { CardSegment, Column, Row, Text, useCardStyles } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

/** Opens a stop's card with its totals and where its cargo sits. */
export function StopHeaderRow(props: { load: Load; loadStop: LoadStop; name: string }) {
  const { load, loadStop, name } = props;
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const formatter = useFormatter();
  return (
    <CardSegment isFirst isLast={false} style={cardStyles.content}>
      <Row gap="md">
        <StopBadge stop={loadStop.stop} size="large" />
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {describeStopCargo(loadStop, { t, formatter })}
          </Text>
        </Column>
      </Row>
      <StopFloorPlan load={load} loadStop={loadStop} />
    </CardSegment>
  );
}

/** The units of one item that come off at a stop. */
export function UnloadingRow(props: { load: Load; units: PlacedUnit[]; isLast: boolean }) {
  const { load, units, isLast } = props;
  const [{ item, color }] = units;
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <CardSegment isFirst={false} isLast={isLast} style={isLast && styles.lastRow}>
      <Row accessible gap="md" style={styles.row}>
        <UnitPicture item={item} color={color} size={34} />
        <Column isFlexible>
          <Text weight="semibold">
            {formatter.formatNumber(units.length)} × {item.name}
          </Text>
          <Text variant="detail">{describeExtent(units, load.vehicle, { t, formatter })}</Text>
          <Text variant="caption" color="textSecondary">
            {describeUnit(item, formatter)}
          </Text>
        </Column>
      </Row>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lastRow: { marginBottom: spacing.md },
});

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StageSheet, StageSheetHeader } from './StageSheet';
import { describeUnit, getStopName, type StopNames } from '../../../entities/cargo';
import { StopBadge } from '../../../entities/cargo/ui/StopBadge';
import { UnitPicture } from '../../../entities/cargo/ui/UnitPicture';
import { describeOrientation, describePosition, type Load } from '../../../entities/plan';
import { defineStyles, spacing } from '../../../shared/theme';
import { Row, Text } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';

/** Leaves the selected unit in sight. */
const MAX_HEIGHT_RATIO = 0.44;

function DetailRow(props: { label: string; value: string; badge?: ReactNode }) {
  const styles = useStyles();
  return (
    <Row accessible style={styles.row}>
      <Text variant="detail" color="textSecondary" style={styles.label}>
        {props.label}
      </Text>
      {props.badge}
      <Text variant="detail" weight="semibold" align="right">
        {props.value}
      </Text>
    </Row>
  );
}

type Props = { load: Load; unitIndex: number; stopNames: StopNames; onClose: () => void };

export function UnitSheet({ load, unitIndex, stopNames, onClose }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const unit = load.units[unitIndex];
  const { item, placement } = unit;
  const loadAbove =
    placement.loadAboveKg > 0
      ? formatter.formatWeight(placement.loadAboveKg)
      : t(item.noTopLoad ? 'viewer.unit.noTopLoad' : 'viewer.unit.nothingOnTop');

  return (
    <StageSheet onClose={onClose} maxDynamicContentSize={window.height * MAX_HEIGHT_RATIO}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={item.name}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + spacing.sm }}
        >
          <StageSheetHeader
            title={item.name}
            subtitle={describeUnit(item, formatter)}
            leading={<UnitPicture item={item} color={unit.color} />}
            onClose={onClose}
          />
          <DetailRow
            label={t('viewer.unit.stop')}
            value={getStopName(stopNames, item.stop, t)}
            badge={<StopBadge stop={item.stop} size="small" />}
          />
          <DetailRow
            label={t('viewer.unit.order')}
            value={t('viewer.unit.orderValue', { number: unitIndex + 1, total: load.units.length })}
          />
          <DetailRow
            label={t('viewer.unit.position')}
            value={describePosition([unit], load.vehicle, { t, formatter })}
          />
          <DetailRow label={t('viewer.unit.orientation')} value={describeOrientation(unit, t)} />
          <DetailRow label={t('viewer.unit.loadAbove')} value={loadAbove} />
        </View>
      </BottomSheetScrollView>
    </StageSheet>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    marginHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flexGrow: 1, flexShrink: 0 },
}));

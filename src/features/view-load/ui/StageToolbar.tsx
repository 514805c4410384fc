import Layers from 'lucide-react-native/icons/layers';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { describeCargoTotals, getStopName, type StopNames } from '../../../entities/cargo';
import { StopBadge } from '../../../entities/cargo/ui/StopBadge';
import { isEnclosed } from '../../../entities/vehicle';
import { spacing, useColors } from '../../../shared/theme';
import { Column, IconButton, PickerSheet, Row, Text } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { findPresetView, PRESET_VIEWS } from '../model/cameraControl';
import type { Viewer } from '../model/useViewer';

const LEGEND_TEXT = {
  variant: 'caption',
  color: 'textSecondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
} as const;
const LEGEND_SYMBOL = { width: 12, height: 12, viewBox: '-6 -6 12 12' };

function Legend({ hasDoor }: { hasDoor: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column isFlexible gap="xs" aria-hidden>
      <Row>
        <Svg {...LEGEND_SYMBOL}>
          <Circle r={6} fill={colors.text} />
          <Path d="M0 -5A5 5 0 0 1 5 0H-5A5 5 0 0 0 0 5Z" fill={colors.background} />
        </Svg>
        <Text {...LEGEND_TEXT}>{t('viewer.legend.centerOfGravity')}</Text>
      </Row>
      <Row>
        <Svg {...LEGEND_SYMBOL}>
          <Path
            d={hasDoor ? 'M-4 6V-5H4V6' : 'M-6 0H6'}
            fill="none"
            stroke={colors.accentFill}
            strokeWidth={2}
          />
        </Svg>
        <Text {...LEGEND_TEXT}>{t(hasDoor ? 'viewer.legend.door' : 'viewer.legend.rear')}</Text>
      </Row>
    </Column>
  );
}

export function StageToolbar({ viewer, stopNames }: { viewer: Viewer; stopNames: StopNames }) {
  const { load, timeline } = viewer;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState<'stops' | 'views' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Row style={styles.toolbar}>
      <Legend hasDoor={isEnclosed(load.vehicle.kind)} />
      {load.stops.length > 1 && (
        <IconButton
          variant="filled"
          icon={Layers}
          color={timeline.stop === null ? 'text' : 'accent'}
          label={t('viewer.stops.title')}
          onPress={() => setOpenSheet('stops')}
        />
      )}
      <IconButton
        variant="filled"
        icon={Rotate3d}
        label={t('viewer.views.title')}
        onPress={() => setOpenSheet('views')}
      />
      <IconButton
        variant="filled"
        icon={Scan}
        label={t('viewer.fit')}
        onPress={() => viewer.showView()}
      />
      <PickerSheet<number | null>
        isOpen={openSheet === 'stops'}
        onClose={closeSheet}
        title={t('viewer.stops.title')}
        value={timeline.stop}
        onChange={viewer.isolateStop}
        options={[
          { value: null, title: t('viewer.stops.all') },
          ...load.stops.map(({ stop, units, weightKg }) => ({
            value: stop,
            title: getStopName(stopNames, stop, t),
            subtitle: describeCargoTotals({ unitCount: units.length, weightKg }, formatter, t),
            leading: <StopBadge stop={stop} />,
          })),
        ]}
      />
      <PickerSheet
        isOpen={openSheet === 'views'}
        onClose={closeSheet}
        title={t('viewer.views.title')}
        value={findPresetView(viewer.cameraStore.getState())}
        onChange={viewer.showView}
        options={PRESET_VIEWS.map((view) => ({ value: view, title: t(`viewer.views.${view}`) }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.sm },
});

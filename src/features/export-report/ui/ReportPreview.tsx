import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getLoads, type PlanDocument } from '../../../entities/plan';
import { LoadPicture } from '../../../entities/plan/ui/LoadPicture';
import {
  defineStyles,
  getStopColor,
  palettes,
  radii,
  spacing,
  ThemeScope,
} from '../../../shared/theme';
import { Column, Row, Text } from '../../../shared/ui';

const PICTURE_HEIGHT = 88;
const MAX_LINE_COUNT = 3;
/** In a lower window, the preview would push the plan file out of sight. */
const MIN_WINDOW_HEIGHT = 700;

/** The top of a sheet of paper that suggests the report's first page. */
export function ReportPreview({ document }: { document: PlanDocument }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const load = getLoads(document).at(0);
  if (!load || window.height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.backdrop}>
      <ThemeScope scheme="light">
        <View style={styles.paper}>
          <Column style={styles.header}>
            <Text variant="caption" weight="semibold" color="accent" allowFontScaling={false}>
              {t('report.title')}
            </Text>
            <Text variant="detail" weight="bold" numberOfLines={1} allowFontScaling={false}>
              {document.plan.name}
            </Text>
          </Column>
          <LoadPicture load={load} height={PICTURE_HEIGHT} />
          {load.stops.slice(0, MAX_LINE_COUNT).map(({ stop }) => (
            <Row key={stop}>
              <View style={[styles.dot, { backgroundColor: getStopColor(stop) }]} />
              <View style={styles.line} />
            </Row>
          ))}
        </View>
      </ThemeScope>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    backgroundColor: colors.surfaceSubtle,
    overflow: 'hidden',
  },
  paper: {
    width: 230,
    gap: spacing.xs,
    padding: spacing.md,
    borderTopLeftRadius: radii.tag,
    borderTopRightRadius: radii.tag,
    backgroundColor: palettes.light.surface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  header: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: palettes.light.text,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  line: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: palettes.light.border },
}));

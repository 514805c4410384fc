import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getPlanWarnings, type Load, type PlanDocument } from '../../entities/plan';
import { WarningBanner } from '../../entities/plan/ui/WarningBanner';

/** Points, at the default text size. A lower window gives the banner a single line. */
const MIN_TALL_WINDOW_HEIGHT = 700;

type Props = { document: PlanDocument; load: Load; onPress: () => void };

/** The most severe warning about the load or the whole plan, and how many there are. */
export function LoadWarningBanner({ document, load, onPress }: Props) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const planWarnings = useMemo(() => getPlanWarnings(document), [document]);
  const warnings = planWarnings.filter(
    ({ loadIndex }) => loadIndex === null || loadIndex === load.index,
  );
  if (warnings.length === 0) return null;

  const isTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const hasTitle = isTall && warnings.length > 1;
  return (
    <WarningBanner
      warning={warnings[0]}
      document={document}
      title={hasTitle ? t('viewer.warningCount', { count: warnings.length }) : undefined}
      maxLineCount={isTall ? 2 : 1}
      onPress={onPress}
    />
  );
}

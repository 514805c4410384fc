import { useTranslation } from 'react-i18next';

import { Banner, Column, ProgressBar, Text } from '../../../shared/ui';
import type { ReportStatus } from '../model/useReportExport';

/** The share of the bar that drawing fills. Printing reports no progress. */
const DRAWING_SHARE = 0.8;

/** Renders nothing while idle. */
export function ReportProgress({ status }: { status: ReportStatus }) {
  const { t } = useTranslation();
  if (status.phase === 'idle') return null;
  if (status.phase === 'failed') {
    return (
      <Banner
        tone="danger"
        title={t('report.screen.failed.title')}
        message={t('report.screen.failed.message')}
      />
    );
  }
  const label = t(`report.screen.${status.phase}`);
  const drawnRatio = status.phase === 'drawing' ? status.doneCount / status.pictureCount : 1;
  return (
    <Column gap="sm">
      <Text variant="detail" color="textSecondary" aria-live="polite">
        {label}
      </Text>
      <ProgressBar label={label} ratio={drawnRatio * DRAWING_SHARE} />
    </Column>
  );
}

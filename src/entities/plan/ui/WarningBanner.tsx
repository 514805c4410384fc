import { useTranslation } from 'react-i18next';

import { SEVERITY_TONES } from './statusTones';
import { Banner } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { describeWarning } from '../model/planLabels';
import type { PlanDocument } from '../model/planSchema';
import type { PlanWarning } from '../model/warnings';

type Props = {
  warning: PlanWarning;
  document: PlanDocument;
  title?: string;
  maxLineCount?: number;
  onPress?: () => void;
};

/** One warning of a plan, in the color of its severity. */
export function WarningBanner({ warning, document, ...bannerProps }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Banner
      tone={SEVERITY_TONES[warning.severity]}
      message={describeWarning(warning, document, { t, formatter })}
      {...bannerProps}
    />
  );
}

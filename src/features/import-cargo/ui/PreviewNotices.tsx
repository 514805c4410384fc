import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import type { TotalsMismatch } from '../model/fileTotals';
import type { Preview } from '../model/preview';

/** Says what keeps the table from being imported, or what was assumed about its columns. */
export function ColumnNotices({ preview, onPress }: { preview: Preview; onPress: () => void }) {
  const { t } = useTranslation();
  const { missingFields, rows, drafts, questions, hasHeader, rules } = preview;
  if (missingFields.length > 0) {
    const fields = missingFields.map((field) => t(`importCargo.field.${field}`)).join(', ');
    return (
      <Banner
        tone="danger"
        title={t('importCargo.columns.missingTitle')}
        message={t('importCargo.columns.missingMessage', { fields })}
        onPress={onPress}
      />
    );
  }
  if (drafts.length === 0 && questions.length === 0) {
    const key = rows.length === 0 ? 'noRows' : 'noValidRows';
    return (
      <Banner
        tone="danger"
        title={t(`importCargo.${key}.title`)}
        message={t(`importCargo.${key}.message`)}
        onPress={onPress}
      />
    );
  }
  return (
    <>
      {!hasHeader && (
        <Banner tone="warning" message={t('importCargo.columns.noHeader')} onPress={onPress} />
      )}
      {!rules.mapping.qty && (
        <Banner tone="warning" message={t('importCargo.columns.noQuantity')} onPress={onPress} />
      )}
    </>
  );
}

export function MismatchNotice({ preview: { mismatch, totals, drafts } }: { preview: Preview }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  if (!mismatch || drafts.length === 0) return null;
  const describeTotals = ({ unitCount = 0, weightKg = 0 }: TotalsMismatch) =>
    [
      mismatch.unitCount !== undefined && t('common.unitCount', { count: unitCount }),
      mismatch.weightKg !== undefined && formatWeight(weightKg),
    ]
      .filter(Boolean)
      .join(', ');
  return (
    <Banner
      tone="warning"
      title={t('importCargo.totals.mismatchTitle')}
      message={t('importCargo.totals.mismatchMessage', {
        listed: describeTotals(mismatch),
        actual: describeTotals(totals),
      })}
    />
  );
}

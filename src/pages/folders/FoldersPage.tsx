import { useTranslation } from 'react-i18next';

import { Screen } from '../../shared/ui';
import { QuotaCard } from '../../widgets/quota-card/QuotaCard';

export function FoldersPage() {
  const { t } = useTranslation();
  return (
    <Screen navigation="tab" title={t('common.tabs.cargo')}>
      <QuotaCard />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Screen } from '../../shared/ui';
import { QuotaCard } from '../../widgets/quota-card/QuotaCard';

export function SettingsPage() {
  const { t } = useTranslation();
  return (
    <Screen navigation="tab" title={t('common.tabs.settings')}>
      <QuotaCard />
    </Screen>
  );
}

import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { routes } from '../../shared/navigation/routes';
import { Button, EmptyState, Screen } from '../../shared/ui';

/** Stands in for a screen whose folder, item, vehicle, plan or address does not exist. */
export function MissingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button
          label={t('common.notFound.action')}
          onPress={() => router.dismissTo(routes.cargo())}
        />
      </EmptyState>
    </Screen>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { defineStyles, spacing } from '../../shared/theme';
import { Button, EmptyState } from '../../shared/ui';

type Props = { cause: 'crash' | 'storageFailed' | 'newerDatabase'; onRetry?: () => void };

/** Replaces the whole app, so it uses no navigation. */
export function FailurePage({ cause, onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon={CircleAlert}
        tone={onRetry ? 'danger' : 'warning'}
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
      >
        {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.page },
}));

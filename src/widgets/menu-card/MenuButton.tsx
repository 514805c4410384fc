import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../shared/ui';

/** Opens the menu of the list entry called `name`. */
export function MenuButton({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Ellipsis}
      color="textSecondary"
      label={t('common.moreActionsFor', { name })}
      onPress={onPress}
    />
  );
}

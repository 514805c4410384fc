import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './DialogProvider';

/** Asks before the screen is left with changes. Returns the function to call once they are saved. */
export function useUnsavedChangesGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await askConfirmation({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.unsaved.discard'),
        cancelLabel: t('common.unsaved.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isSavedRef.current = true;
  };
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './DialogProvider';

/** Returns a function that awaits a write, tells the user if it fails, and resolves to its success. */
export function useWriteGuard() {
  const { t } = useTranslation();
  const { showMessage } = useDialog();
  return useCallback(
    async function guardWrite(write: Promise<unknown>): Promise<boolean> {
      try {
        await write;
        return true;
      } catch {
        showMessage({
          title: t('common.writeFailed.title'),
          message: t('common.writeFailed.message'),
        });
        return false;
      }
    },
    [showMessage, t],
  );
}

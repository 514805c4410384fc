import { useTranslation } from 'react-i18next';

import { getArInputsLeft, selectEntitlement } from '../../../entities/entitlement';
import { Button, Row, Text } from '../../../shared/ui';
import { useStoreSelector } from '../../../store/hooks';

/** The note shares the screen with the camera image. */
const MAX_NOTE_FONT_SCALE = 1.4;

/** What "Use" costs. Pro users see nothing. */
export function QuotaNote({ onUnlockPro }: { onUnlockPro: () => void }) {
  const { t } = useTranslation();
  const entitlement = useStoreSelector(selectEntitlement);
  const count = getArInputsLeft(entitlement);
  const textProps = { variant: 'caption', maxFontSizeMultiplier: MAX_NOTE_FONT_SCALE } as const;

  if (entitlement.isPro) return null;
  if (count > 0) {
    return (
      <Text color="textSecondary" align="center" {...textProps}>
        {t('capture.measure.inputsLeft', { count })}
      </Text>
    );
  }
  return (
    <Row justify="space-between">
      <Text color="warning" {...textProps}>
        {t('capture.measure.quotaUsed')}
      </Text>
      <Button
        variant="ghost"
        size="compact"
        label={t('capture.measure.unlockPro')}
        onPress={onUnlockPro}
      />
    </Row>
  );
}

import { useTranslation } from 'react-i18next';

import { Banner, Button, type Tone } from '../../../shared/ui';
import type { PurchaseProblem, usePurchase } from '../model/usePurchase';

const PROBLEM_TONES: Record<PurchaseProblem, Tone> = {
  cancelled: 'neutral',
  'not-owned': 'neutral',
  pending: 'warning',
  unavailable: 'warning',
  failed: 'danger',
  'not-stored': 'danger',
};

export function PurchaseActions({ purchase }: { purchase: ReturnType<typeof usePurchase> }) {
  const { t } = useTranslation();
  const { price, problem, runningAction, runAction, retryPrice } = purchase;
  return (
    <>
      {problem && (
        <Banner tone={PROBLEM_TONES[problem]} message={t(`purchase.problem.${problem}`)} />
      )}
      {price === null ? (
        <Button
          variant="secondary"
          label={problem ? t('common.tryAgain') : t('purchase.loadingPrice')}
          isBusy={problem === null}
          onPress={retryPrice}
        />
      ) : (
        <Button
          label={t('purchase.buy', { price })}
          isBusy={runningAction === 'buy'}
          onPress={() => runAction('buy')}
        />
      )}
      <Button
        variant="ghost"
        size="compact"
        label={t('purchase.restore')}
        isBusy={runningAction === 'restore'}
        onPress={() => runAction('restore')}
      />
    </>
  );
}

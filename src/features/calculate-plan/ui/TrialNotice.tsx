import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getCalculationCharge,
  getTrialsLeft,
  selectEntitlement,
} from '../../../entities/entitlement';
import { useServices } from '../../../shared/services/ServicesContext';
import { Text } from '../../../shared/ui';
import { useStoreSelector } from '../../../store/hooks';
import { computeInputHash, type PlanInput } from '../model/planInput';

/** Keeps the line's height until the hash is known. */
const NO_BREAK_SPACE = '\u00A0';

/** Null until the first hash is computed. */
function useInputHash(input: PlanInput): string | null {
  const { crypto } = useServices();
  const [inputHash, setInputHash] = useState<string | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void computeInputHash(input, crypto).then((hash) => isCurrent && setInputHash(hash));
    return () => {
      isCurrent = false;
    };
  }, [input, crypto]);
  return inputHash;
}

/** Says whether calculating `input` uses a trial. */
export function TrialNotice({ input }: { input: PlanInput }) {
  const { t } = useTranslation();
  const entitlement = useStoreSelector(selectEntitlement);
  const inputHash = useInputHash(input);
  if (entitlement.isPro) return null;

  const messages = {
    pro: null,
    repeat: t('planSetup.charge.repeat'),
    trial: t('planSetup.charge.trial', { count: getTrialsLeft(entitlement) }),
    'quota-exceeded': t('planSetup.charge.quotaExceeded'),
  };
  return (
    <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
      {inputHash === null ? NO_BREAK_SPACE : messages[getCalculationCharge(entitlement, inputHash)]}
    </Text>
  );
}

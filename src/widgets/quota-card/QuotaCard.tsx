import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import {
  getArInputsLeft,
  getTrialsLeft,
  MAX_AR_INPUT_COUNT,
  MAX_TRIAL_COUNT,
  selectEntitlement,
} from '../../entities/entitlement';
import { routes } from '../../shared/navigation/routes';
import type { ColorToken } from '../../shared/theme';
import { Button, Column, IconTile, ProgressBar, Row, SummaryCard, Text } from '../../shared/ui';
import { useStoreSelector } from '../../store/hooks';

type CounterProps = { label: string; remainingCount: number; maxCount: number; color: ColorToken };

function Counter({ label, remainingCount, maxCount, color }: CounterProps) {
  return (
    <Column accessible aria-label={`${label} ${remainingCount}/${maxCount}`} gap="xs" isFlexible>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <Text variant="display">
        {remainingCount}
        <Text color="textSecondary">/{maxCount}</Text>
      </Text>
      <Column aria-hidden>
        <ProgressBar label="" ratio={remainingCount / maxCount} color={color} />
      </Column>
    </Column>
  );
}

/** The free plan's counters with the way to Pro, or the Pro status. */
export function QuotaCard() {
  const { t } = useTranslation();
  const entitlement = useStoreSelector(selectEntitlement);

  if (entitlement.isPro) {
    return (
      <SummaryCard>
        <Row gap="md">
          <IconTile icon={BadgeCheck} />
          <Column isFlexible>
            <Text weight="semibold">{t('purchase.proTitle')}</Text>
            <Text variant="detail" color="textSecondary">
              {t('purchase.proSummary')}
            </Text>
          </Column>
        </Row>
      </SummaryCard>
    );
  }
  return (
    <SummaryCard>
      <Row justify="space-between" isWrapping>
        <Text variant="detail" weight="medium">
          {t('purchase.freePlan')}
        </Text>
        <Button
          variant="secondary"
          size="compact"
          label={t('purchase.unlock')}
          onPress={() => router.navigate(routes.paywall('upgrade'))}
        />
      </Row>
      <Row gap="page" align="flex-end">
        <Counter
          label={t('purchase.trialsLeft')}
          remainingCount={getTrialsLeft(entitlement)}
          maxCount={MAX_TRIAL_COUNT}
          color="accentFill"
        />
        <Counter
          label={t('purchase.arInputs')}
          remainingCount={getArInputsLeft(entitlement)}
          maxCount={MAX_AR_INPUT_COUNT}
          color="secondaryFill"
        />
      </Row>
    </SummaryCard>
  );
}

import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { PlanDocument } from '../../entities/plan';
import { sumBy } from '../../shared/collections/collections';
import { Column, Row, SummaryCard, Tag, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

/** The total cost, and how much of the cargo is loaded. */
export function PlanSummary({ document }: { document: PlanDocument }) {
  const { plan, vehicles, placements } = document;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const loadedCount = placements.length;
  const totalCount = loadedCount + sumBy(plan.unplacedItems, ({ qty }) => qty);
  const isEstimate = vehicles.some(({ vehicleSnapshot }) => vehicleSnapshot.hasEstimatedCost);
  return (
    <SummaryCard>
      <Column gap="xs">
        <Text variant="detail" color="textSecondary">
          {t(isEstimate ? 'planResult.summary.estimatedCost' : 'planResult.summary.totalCost')} ·{' '}
          {t('common.vehicleCount', { count: vehicles.length })}
        </Text>
        <Row isWrapping justify="space-between">
          <Text variant="display">{formatMoney(plan.totalCost, plan.currency)}</Text>
          {plan.status === 'done' ? (
            <Tag
              tone="success"
              icon={Check}
              label={t('planResult.summary.allLoaded', { count: loadedCount })}
            />
          ) : (
            <Tag
              tone="warning"
              icon={TriangleAlert}
              label={t('planResult.summary.partlyLoaded', { loadedCount, totalCount })}
            />
          )}
        </Row>
      </Column>
      {plan.imported && (
        <Row>
          <Tag
            icon={Download}
            label={t('planResult.summary.imported', { date: formatDate(plan.createdAt) })}
          />
        </Row>
      )}
    </SummaryCard>
  );
}

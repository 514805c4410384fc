import { useTranslation } from 'react-i18next';

import type { CargoTotals } from '../../entities/cargo';
import { ListCard, ListRow, Section, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

/** Replaces the delivery order when all cargo goes to one stop. */
export function SingleStopSection({ totals }: { totals: CargoTotals }) {
  const { t } = useTranslation();
  const { formatNumber, formatVolume, formatWeight } = useFormatter();
  return (
    <Section title={t('planSetup.singleStop.title')}>
      <ListCard>
        <ListRow title={t('planSetup.singleStop.units')} value={formatNumber(totals.unitCount)} />
        <ListRow title={t('planSetup.singleStop.weight')} value={formatWeight(totals.weightKg)} />
        <ListRow title={t('planSetup.singleStop.volume')} value={formatVolume(totals.volumeMm3)} />
      </ListCard>
      <Text variant="detail" color="textSecondary">
        {t('planSetup.singleStop.hint')}
      </Text>
    </Section>
  );
}

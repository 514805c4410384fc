import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlanEntry } from '../../entities/plan';
import { VehiclePicture } from '../../entities/vehicle/ui/VehiclePicture';
import { routes } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme';
import { Column, Row, Tag, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';
import { MenuCard } from '../../widgets/menu-card/MenuCard';

const PICTURE_SIZE = { width: 116, height: 56 };

export function PlanCard({ plan, onOpenMenu }: { plan: PlanEntry; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const vehicles =
    plan.picture && plan.vehicleCount === 1
      ? plan.picture.vehicle.name
      : t('common.vehicleCount', { count: plan.vehicleCount });
  const cargo = `${t('common.unitCount', { count: plan.loadedUnitCount })} · ${t('common.stopCount', { count: plan.stopCount })}`;
  const problems = [
    ...(plan.unplacedUnitCount > 0 ? [t('plans.leftOver', { count: plan.unplacedUnitCount })] : []),
    ...(plan.isOverLimit ? [t('plans.overLimit')] : []),
  ];

  return (
    <MenuCard
      title={plan.name}
      subtitle={formatter.formatDate(plan.createdAt)}
      spokenDetails={[vehicles, cargo, ...problems]}
      onPress={() => router.navigate(routes.planResult(plan.id))}
      onOpenMenu={onOpenMenu}
      style={styles.card}
    >
      <Row gap="lg">
        {plan.picture && <VehiclePicture {...plan.picture} {...PICTURE_SIZE} />}
        <Column isFlexible>
          <Text variant="detail" weight="medium" numberOfLines={2}>
            {vehicles}
          </Text>
          <Text variant="detail" color="textSecondary">
            {cargo}
          </Text>
        </Column>
      </Row>
      <Row isWrapping gap="xs">
        {problems.map((problem) => (
          <Tag key={problem} tone="danger" icon={TriangleAlert} label={problem} />
        ))}
        <Tag label={t('plans.fill', { percent: formatter.formatPercent(plan.volumeFill) })} />
        <Tag label={formatter.formatMoney(plan.totalCost, plan.currency)} />
        {plan.imported && <Tag icon={FileInput} label={t('plans.imported')} />}
      </Row>
    </MenuCard>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });

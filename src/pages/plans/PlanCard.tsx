import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlanEntry } from '../../entities/plan';
import { VehiclePicture } from '../../entities/vehicle/ui/VehiclePicture';
import { routes } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme';
import { Column, IconButton, Row, Tag, Text, Touchable, useCardStyles } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

const PICTURE_SIZE = { width: 116, height: 56 };

export function PlanCard({ plan, onOpenMenu }: { plan: PlanEntry; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const cardStyles = useCardStyles();
  const date = formatter.formatDate(plan.createdAt);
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
    <View style={[cardStyles.card, styles.card]}>
      <Touchable
        label={[plan.name, date, vehicles, cargo, ...problems].join(', ')}
        onPress={() => router.navigate(routes.planResult(plan.id))}
        style={cardStyles.content}
      >
        <Column style={styles.heading}>
          <Text weight="semibold" numberOfLines={2}>
            {plan.name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {date}
          </Text>
        </Column>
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
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          label={t('common.moreActionsFor', { name: plan.name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  heading: { paddingRight: spacing.xxl },
  menu: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});

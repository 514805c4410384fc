import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StopBadge } from './StopBadge';
import type { Translate } from '../../../shared/i18n/translator';
import { spacing } from '../../../shared/theme';
import { Column, Row, Tag, Text } from '../../../shared/ui';
import type { Formatter } from '../../../shared/units/formatter';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { describeUnit } from '../model/cargoLabels';
import type { CargoDraft } from '../model/cargoSchema';

function listFlagTags({ uprightOnly, noTopLoad, maxStack }: CargoDraft, t: Translate) {
  return [
    uprightOnly && { icon: ArrowUp, label: t('cargo.tags.upright') },
    noTopLoad && { icon: Ban, label: t('cargo.tags.noTopLoad') },
    maxStack !== null && { icon: Layers, label: t('cargo.tags.maxStack', { maxStack }) },
  ].filter((tag) => tag !== false);
}

/** What a screen reader says for a CargoRow. */
export function describeCargoRow(item: CargoDraft, formatter: Formatter, t: Translate): string {
  return [
    item.name,
    t('common.unitCount', { count: item.qty }),
    describeUnit(item, formatter),
    ...listFlagTags(item, t).map((tag) => tag.label),
  ].join(', ');
}

type Props = {
  item: CargoDraft;
  leading?: ReactNode;
  /** Shown before the flags, where the list is not grouped by stop. */
  stopName?: string;
  /** What is wrong with the item. */
  problem?: string;
  /** Shown instead of the quantity. */
  trailing?: ReactNode;
};

/** An item's name, size, weight, flags and quantity. Wrap it in a Touchable to make it a control. */
export function CargoRow({ item, leading, stopName, problem, trailing }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const tags = listFlagTags(item, t);
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column isFlexible>
        <Text weight="semibold" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="detail" color="textSecondary">
          {describeUnit(item, formatter)}
        </Text>
        {problem !== undefined && (
          <Text variant="detail" color="danger">
            {problem}
          </Text>
        )}
        {(tags.length > 0 || stopName !== undefined) && (
          <Row gap="xs" isWrapping style={styles.tags}>
            {stopName !== undefined && (
              <Row gap="xs" style={styles.stop}>
                <StopBadge stop={item.stop} size="small" />
                <Text variant="caption" weight="medium" numberOfLines={1}>
                  {stopName}
                </Text>
              </Row>
            )}
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
        )}
      </Column>
      {trailing ?? (
        <Text weight="semibold" style={styles.quantity}>
          ×{formatter.formatNumber(item.qty)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tags: { marginTop: spacing.xs },
  stop: { flexShrink: 1, marginRight: spacing.xs },
  quantity: { flexShrink: 0 },
});

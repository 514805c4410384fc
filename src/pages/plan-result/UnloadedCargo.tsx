import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReplanButton } from './ReplanButton';
import type { UnloadedLine } from './resultRows';
import { CargoRow } from '../../entities/cargo/ui/CargoRow';
import { StopBadge } from '../../entities/cargo/ui/StopBadge';
import { describeWarning, type PlanDocument, type PlanWarning } from '../../entities/plan';
import { sumBy } from '../../shared/collections/collections';
import { spacing } from '../../shared/theme';
import { Banner, Button, CardSegment, Section, Text } from '../../shared/ui';
import { useFormatter } from '../../shared/units/FormatterContext';

/** More short stops than this are listed by number, in one sentence. */
const MAX_NAMED_STOP_COUNT = 5;

/** The heading of the unloaded items, with the stops that are short. */
export function UnloadedHeader(props: { document: PlanDocument; warnings: PlanWarning[] }) {
  const { document, warnings } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shortStops = warnings.filter((warning) => warning.type === 'short-stop');
  const message =
    shortStops.length <= MAX_NAMED_STOP_COUNT
      ? shortStops.map((warning) => describeWarning(warning, document, { t, formatter })).join('\n')
      : t('planResult.unloaded.shortStops', {
          stops: shortStops.map(({ stop }) => stop).join(', '),
          unitCount: sumBy(shortStops, ({ unitCount }) => unitCount),
        });
  const isEmpty = document.vehicles.length === 0;
  return (
    <Section title={t(isEmpty ? 'planResult.unloaded.nothingTitle' : 'planResult.unloaded.title')}>
      <Banner tone="danger" message={message} />
    </Section>
  );
}

export function UnloadedLineRow({ line, isFirst }: { line: UnloadedLine; isFirst: boolean }) {
  const { item, qty, reason } = line;
  const { t } = useTranslation();
  return (
    <CardSegment accessible isFirst={isFirst} isLast={false}>
      <CargoRow
        item={{ ...item, qty }}
        leading={<StopBadge stop={item.stop} />}
        problem={t(`plan.unplaced.${reason}`)}
      />
    </CardSegment>
  );
}

type ActionsProps = { document: PlanDocument; isCollapsed: boolean; onExpand: () => void };

/** Ends the card of unloaded items with the way forward. */
export function UnloadedActions({ document, isCollapsed, onExpand }: ActionsProps) {
  const { t } = useTranslation();
  const itemCount = document.plan.unplacedItems.length;
  return (
    <CardSegment isFirst={false} isLast style={styles.actions}>
      {isCollapsed && (
        <Button
          variant="ghost"
          size="compact"
          trailingIcon={ChevronDown}
          label={t('planResult.unloaded.showAll', { itemCount })}
          onPress={onExpand}
        />
      )}
      <Text variant="detail" color="textSecondary">
        {t('planResult.unloaded.hint')}
      </Text>
      <ReplanButton document={document} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md, padding: spacing.lg } });

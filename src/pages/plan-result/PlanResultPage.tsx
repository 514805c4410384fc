import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadCard } from './LoadCard';
import { PlanSummary } from './PlanSummary';
import { ResultActions } from './ResultActions';
import { createResultRows, type ResultRow } from './resultRows';
import { UnloadedActions, UnloadedHeader, UnloadedLineRow } from './UnloadedCargo';
import { getPlanWarnings, type PlanDocument } from '../../entities/plan';
import { routes } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme';
import { Banner, Column, IconButton, Screen, screenStyles } from '../../shared/ui';

function isOverLimit(row: ResultRow): boolean {
  return row.type === 'load' && row.warnings.some(({ severity }) => severity === 'danger');
}

export function PlanResultPage({ document }: { document: PlanDocument }) {
  const { plan } = document;
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const [isUnloadedExpanded, setIsUnloadedExpanded] = useState(false);
  const warnings = useMemo(() => getPlanWarnings(document), [document]);
  const rows = useMemo(
    () => createResultRows(document, warnings, isUnloadedExpanded),
    [document, warnings, isUnloadedExpanded],
  );
  const hasLoads = document.vehicles.length > 0;
  const firstOverLimitIndex = rows.findIndex(isOverLimit);

  function renderRow({ item: row }: { item: ResultRow }) {
    switch (row.type) {
      case 'unloaded-line':
        return <UnloadedLineRow line={row.line} isFirst={row.isFirst} />;
      case 'unloaded-actions':
        return (
          <View style={styles.block}>
            <UnloadedActions
              document={document}
              isCollapsed={row.isCollapsed}
              onExpand={() => setIsUnloadedExpanded(true)}
            />
          </View>
        );
      case 'load':
        return (
          <View style={styles.block}>
            <LoadCard load={row.load} document={document} warnings={row.warnings} />
          </View>
        );
    }
  }

  const header = (
    <Column gap="md" style={styles.block}>
      {hasLoads && <PlanSummary document={document} />}
      {/* The first row's own warnings are in view without this banner. */}
      {rows.slice(1).some(isOverLimit) && (
        <Banner
          tone="danger"
          message={t('planResult.summary.overLimit', { count: rows.filter(isOverLimit).length })}
          onPress={() =>
            listRef.current?.scrollToIndex({ index: firstOverLimitIndex, animated: true })
          }
        />
      )}
      {plan.status === 'partial' && <UnloadedHeader document={document} warnings={warnings} />}
    </Column>
  );

  return (
    <Screen
      layout="fixed"
      title={t('planResult.title')}
      subtitle={plan.name}
      headerActions={
        hasLoads && (
          <IconButton
            icon={Share}
            label={t('planResult.export')}
            onPress={() => router.navigate(routes.exportPlan(plan.id))}
          />
        )
      }
      footer={hasLoads && <ResultActions document={document} />}
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ block: { paddingBottom: spacing.md } });

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ColumnsCard } from './ColumnsCard';
import { ColumnsSheet } from './ColumnsSheet';
import { ImportFooter } from './ImportFooter';
import { ColumnNotices, MismatchNotice } from './PreviewNotices';
import { PreviewRowItem } from './PreviewRowItem';
import { QuestionCard } from './QuestionCard';
import { RowSheet } from './RowSheet';
import { SkippedRows } from './SkippedRows';
import type { Folder } from '../../../entities/cargo';
import { spacing } from '../../../shared/theme';
import {
  Banner,
  CardSegment,
  Column,
  FilterPills,
  Row,
  Screen,
  screenStyles,
  useSheetTarget,
} from '../../../shared/ui';
import type { ImportSource, PreviewRow } from '../model/preview';
import { useImportPreview } from '../model/useImportPreview';

const FILTERS = ['all', 'ready', 'invalid'] as const;

type Filter = (typeof FILTERS)[number];

type Props = {
  folder: Folder;
  table: string[][];
  source: ImportSource;
  /** Where the table comes from, such as its file name. */
  subtitle?: string;
  /** Called once the rows are stored. It leaves the screen. */
  onImported: () => void;
};

export function ImportPreviewScreen({ folder, table, source, subtitle, onImported }: Props) {
  const { t } = useTranslation();
  const state = useImportPreview(folder, table, source);
  const { preview, corrections, question } = state;
  const listRef = useRef<FlashListRef<PreviewRow>>(null);
  const [chosenFilter, setChosenFilter] = useState<Filter>('all');
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const rowSheet = useSheetTarget<PreviewRow>();
  const editedRow = rowSheet.target;

  const rowsByFilter = useMemo(
    (): Record<Filter, PreviewRow[]> => ({
      all: preview.rows,
      ready: preview.rows.filter(({ draft }) => draft),
      invalid: preview.rows.filter(({ draft }) => !draft),
    }),
    [preview],
  );
  const filter = rowsByFilter[chosenFilter].length > 0 ? chosenFilter : 'all';
  const rows = rowsByFilter[filter];
  const filterOptions = FILTERS.filter((value) => rowsByFilter[value].length > 0).map((value) => ({
    value,
    label: t(`importCargo.filter.${value}`, { count: rowsByFilter[value].length }),
    tone: value === 'invalid' ? ('danger' as const) : undefined,
  }));
  const openColumnsSheet = () => setIsColumnsSheetOpen(true);

  // The button confirms the question at the top, so each new one is brought into view.
  useEffect(() => {
    if (question) listRef.current?.scrollToOffset({ offset: 0 });
  }, [question]);

  const header = (
    <Column gap="md" style={styles.header}>
      <QuestionCard state={state} />
      {source === 'docscan' && <Banner tone="accent" message={t('importCargo.scanReminder')} />}
      <ColumnNotices preview={preview} onPress={openColumnsSheet} />
      <MismatchNotice preview={preview} />
      <ColumnsCard state={state} onChange={openColumnsSheet} />
      <Row gap="none" justify="space-between" isWrapping>
        <Column style={styles.filters}>
          <FilterPills
            label={t('importCargo.filter.label')}
            options={filterOptions}
            value={filter}
            onChange={setChosenFilter}
          />
        </Column>
        <SkippedRows rows={preview.skippedRows} />
      </Row>
    </Column>
  );

  return (
    <Screen
      layout="fixed"
      title={t('importCargo.title')}
      subtitle={subtitle}
      footer={
        <ImportFooter
          folder={folder}
          state={state}
          onChangeColumns={openColumnsSheet}
          onImported={onImported}
        />
      }
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        getItemType={(row) => (row.draft ? 'ready' : 'invalid')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <PreviewRowItem
              row={item}
              rules={preview.rules}
              correction={corrections.get(item.rowNumber)}
              stopNames={preview.stopNames}
              onPress={() => rowSheet.openSheet(item)}
            />
          </CardSegment>
        )}
      />
      <ColumnsSheet
        state={state}
        isOpen={isColumnsSheetOpen}
        onClose={() => setIsColumnsSheetOpen(false)}
      />
      {editedRow && (
        <RowSheet
          {...rowSheet.sheetProps}
          row={editedRow}
          preview={preview}
          savedCorrection={corrections.get(editedRow.rowNumber)}
          onSave={(correction) => state.correctRow(editedRow.rowNumber, correction)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  filters: { maxWidth: '100%' },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getColumnTitle } from './columnText';
import { getStopName } from '../../../entities/cargo';
import { StopPickerSheet } from '../../../entities/cargo/ui/StopPicker';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Button, ListCard, ListRow, Row, SwitchRow, Text } from '../../../shared/ui';
import { isBlank } from '../model/cellText';
import { getUnitOverride } from '../model/choices';
import { FIELDS, type Field } from '../model/columnMapping';
import { getCell } from '../model/rowKinds';
import type { ImportState } from '../model/useImportPreview';

/** "Weight (kg)" becomes "(kg)" after the label "Weight". */
function removeLabel(header: string, label: string): string {
  const startsWithLabel = `${header} `.toLowerCase().startsWith(`${label} `.toLowerCase());
  return startsWithLabel ? header.slice(label.length).trim() : header;
}

function ColumnChip({ field, state: { preview } }: { field: Field; state: ImportState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const column = preview.rules.mapping[field];
  const label = t(`importCargo.field.${field}`);
  const title = column ? getColumnTitle(column, t) : '?';
  const detail = [removeLabel(title, label), getUnitOverride(preview, field)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={[styles.chip, !column && styles.missingChip]}>
      <Text variant="caption" color={column ? 'textSecondary' : 'danger'} numberOfLines={1}>
        <Text variant="caption" weight="semibold" color={column ? 'text' : 'danger'}>
          {label}
        </Text>
        {detail && ` ${detail}`}
      </Text>
    </View>
  );
}

/** How the table is read: its columns, the basis of its weights, and the stop of its rows. */
export function ColumnsCard({ state, onChange }: { state: ImportState; onChange: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isStopPickerOpen, setIsStopPickerOpen] = useState(false);
  const { preview, choices, stopNames, question } = state;
  const { mapping, weightBasis, defaultStop } = preview.rules;
  const fields = FIELDS.filter((field) => mapping[field] ?? preview.missingFields.includes(field));
  const hasBasisSwitch = mapping.weight && mapping.qty && question !== 'weightBasis';
  const hasRowsWithoutStop = preview.rows.some(({ cells }) =>
    isBlank(getCell(cells, mapping.stop)),
  );
  const stopTitle = t(`importCargo.columns.${mapping.stop ? 'emptyStop' : 'stop'}`);

  return (
    <>
      <ListCard>
        <View style={styles.columns}>
          <Row justify="space-between">
            <Text weight="semibold" role="heading">
              {t('importCargo.columns.title')}
            </Text>
            <Button
              variant="ghost"
              size="compact"
              label={t('importCargo.columns.change')}
              onPress={onChange}
              style={styles.changeButton}
            />
          </Row>
          <Row isWrapping style={styles.chips}>
            {fields.map((field) => (
              <ColumnChip key={field} field={field} state={state} />
            ))}
          </Row>
        </View>
        {hasBasisSwitch && (
          <SwitchRow
            title={t('importCargo.columns.weightPerRow')}
            subtitle={t(`importCargo.columns.weightPerRow${weightBasis === 'row' ? 'On' : 'Off'}`)}
            value={weightBasis === 'row'}
            onChange={(isPerRow) =>
              state.setChoices({ ...choices, weightBasis: isPerRow ? 'row' : 'unit' })
            }
          />
        )}
        {hasRowsWithoutStop && (
          <ListRow
            title={stopTitle}
            value={
              defaultStop ? getStopName(stopNames, defaultStop, t) : t('importCargo.columns.choose')
            }
            hasChevron
            onPress={() => setIsStopPickerOpen(true)}
          />
        )}
      </ListCard>
      <StopPickerSheet
        title={stopTitle}
        isOpen={isStopPickerOpen}
        onClose={() => setIsStopPickerOpen(false)}
        folderItems={state.folderItems}
        stopNames={preview.stopNames}
        stop={defaultStop}
        onChange={state.chooseStop}
      />
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  columns: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  changeButton: { marginRight: -spacing.sm },
  chips: { gap: 6 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.tag,
    backgroundColor: colors.surfaceSubtle,
  },
  missingChip: { backgroundColor: colors.dangerSurface },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LengthUnitControl, SeparatorControl, WeightUnitControl } from './ChoiceControls';
import { describeSamples, getColumnTitle } from './columnText';
import { spacing } from '../../../shared/theme';
import {
  Column,
  Divider,
  ListRow,
  PickerSheet,
  Sheet,
  Tag,
  useSheetTarget,
  type SheetProps,
} from '../../../shared/ui';
import { chooseColumn } from '../model/choices';
import { FIELDS, type Field } from '../model/columnMapping';
import type { ImportState } from '../model/useImportPreview';

const NO_COLUMN_INDEX = -1;

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & { state: ImportState };

export function ColumnsSheet({ state: { preview, choices, setChoices }, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const picker = useSheetTarget<Field>();
  const pickedField = picker.target;
  const { mapping } = preview.rules;
  const controlProps = { preview, choices, onChange: setChoices };
  const columnOptions = preview.columns
    .filter((column) => column.samples.length > 0)
    .map((column) => ({
      value: column.index,
      title: getColumnTitle(column, t),
      subtitle: describeSamples(column),
    }));

  return (
    <>
      <Sheet layout="rows" title={t('importCargo.columns.sheetTitle')} {...sheetProps}>
        <Column gap="md" style={styles.units}>
          <LengthUnitControl {...controlProps} />
          <WeightUnitControl {...controlProps} />
          {preview.ambiguousNumber && <SeparatorControl {...controlProps} />}
        </Column>
        <Divider />
        {FIELDS.map((field) => {
          const column = mapping[field];
          const isMissing = preview.missingFields.includes(field);
          const columnTitle = column ? getColumnTitle(column, t) : t('importCargo.columns.none');
          return (
            <ListRow
              key={field}
              title={t(`importCargo.field.${field}`)}
              value={isMissing ? undefined : columnTitle}
              trailing={isMissing && <Tag tone="danger" label={t('importCargo.columns.choose')} />}
              hasChevron
              onPress={() => picker.openSheet(field)}
            />
          );
        })}
      </Sheet>
      {pickedField && (
        <PickerSheet
          {...picker.sheetProps}
          title={t(`importCargo.field.${pickedField}`)}
          options={[
            ...columnOptions,
            { value: NO_COLUMN_INDEX, title: t('importCargo.columns.none') },
          ]}
          value={mapping[pickedField]?.index ?? NO_COLUMN_INDEX}
          onChange={(index) =>
            setChoices(chooseColumn(choices, mapping, pickedField, preview.columns[index]))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  units: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

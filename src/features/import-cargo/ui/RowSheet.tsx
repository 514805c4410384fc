import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeUnit } from '../../../entities/cargo';
import {
  Banner,
  Button,
  FieldRow,
  lastFieldProps,
  ListCard,
  nextFieldProps,
  Sheet,
  SwitchRow,
  TextField,
  type SheetProps,
} from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { isDimensionField } from '../model/choices';
import { BOX_AXES, type Field } from '../model/columnMapping';
import { describeProblem } from '../model/describeProblem';
import type { Preview, PreviewRow } from '../model/preview';
import { readRow } from '../model/readRow';
import { findLengthUnit, findWeightUnit, getFieldText, type Correction } from '../model/rowContext';

/** Each group is one line of the form. */
const FIELD_GROUPS: Field[][] = [
  ['name'],
  ['size'],
  [...BOX_AXES, 'diameter'],
  ['weight', 'qty', 'piecesPerUnit'],
  ['stop'],
  ['stackable', 'noTopLoad', 'maxStack', 'upright'],
];

const NUMBER_FIELDS: Field[] = [
  ...BOX_AXES,
  'diameter',
  'weight',
  'qty',
  'piecesPerUnit',
  'maxStack',
];
/** The upright switch replaces this column, unless its cell is invalid. */
const SWITCH_FIELD: Field = 'upright';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  row: PreviewRow;
  preview: Preview;
  savedCorrection: Correction | undefined;
  onSave: (correction: Correction) => void;
};

/** Edits the texts of a row, which are read exactly as the table's own cells are. */
export function RowSheet({ row, preview, savedCorrection, onSave, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [editedCorrection, setEditedCorrection] = useState<Correction>();
  const correction = editedCorrection ?? savedCorrection ?? { texts: {} };
  const confirmedCorrection = { ...correction, isConfirmed: true };
  const { rules } = preview;
  const { values, problems } = readRow(row, rules, confirmedCorrection);
  const rowProblem = row.problems.find((problem) => !problem.field);

  function isShown(field: Field): boolean {
    const isNeeded = [...row.problems, ...problems].some((problem) => problem.field === field);
    if (isNeeded || field in correction.texts) return true;
    return (
      field === 'name' || field === 'qty' || (field !== SWITCH_FIELD && !!rules.mapping[field])
    );
  }

  function getUnit(field: Field, text: string): string | undefined {
    const hasOwnUnit = /\d\s*[a-wyz"']/i.test(text);
    if (hasOwnUnit) return undefined;
    if (field === 'weight') return findWeightUnit(row.cells, rules) ?? rules.weight.assumedUnit;
    if (!isDimensionField(field)) return undefined;
    return findLengthUnit(row.cells, rules, field) ?? rules.length.assumedUnit;
  }

  const lastField = FIELD_GROUPS.flat().filter(isShown).at(-1);

  function renderField(field: Field) {
    const text = correction.texts[field] ?? getFieldText({ row, rules }, field);
    const problem = problems.find((candidate) => candidate.field === field);
    return (
      <TextField
        key={`${row.rowNumber}-${field}`}
        label={t(`importCargo.field.${field}`)}
        // A sheet gets its props one render late, so `value` would undo each key and move the caret.
        defaultValue={text}
        placeholder={field === 'qty' && !rules.mapping.qty ? '1' : undefined}
        unit={getUnit(field, text)}
        error={problem && describeProblem(problem, t, formatter)}
        inputMode={NUMBER_FIELDS.includes(field) ? 'decimal' : 'text'}
        autoCorrect={false}
        selectTextOnFocus={problem !== undefined}
        {...(field === lastField ? lastFieldProps : nextFieldProps)}
        onChangeText={(nextText) =>
          setEditedCorrection({ ...correction, texts: { ...correction.texts, [field]: nextText } })
        }
      />
    );
  }

  function closeSheet(correctionToSave: Correction | undefined) {
    if (correctionToSave) onSave(correctionToSave);
    setEditedCorrection(undefined);
    onClose();
  }

  return (
    <Sheet
      title={t('importCargo.row.title', { row: row.rowNumber })}
      hint={rowProblem && row.cells.filter(Boolean).join(' · ')}
      isOpen={isOpen}
      // Swiping the sheet away keeps what was typed, but does not confirm a row with a defect.
      onClose={() => closeSheet(editedCorrection)}
    >
      {rowProblem && <Banner tone="danger" message={describeProblem(rowProblem, t, formatter)} />}
      {FIELD_GROUPS.map((group) => group.filter(isShown))
        .filter((fields) => fields.length > 0)
        .map((fields) => (
          <FieldRow key={fields[0]}>{fields.map(renderField)}</FieldRow>
        ))}
      {values && (
        <ListCard>
          <SwitchRow
            icon={ArrowUp}
            title={t('cargo.editor.uprightOnly')}
            subtitle={describeUnit(values, formatter)}
            value={values.uprightOnly}
            onChange={(uprightOnly) => setEditedCorrection({ ...correction, uprightOnly })}
          />
        </ListCard>
      )}
      <Button
        label={t('importCargo.row.apply')}
        onPress={() => closeSheet(row.defect ? confirmedCorrection : editedCorrection)}
      />
    </Sheet>
  );
}

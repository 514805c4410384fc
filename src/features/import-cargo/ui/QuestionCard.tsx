import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LengthUnitControl, WeightUnitControl } from './ChoiceControls';
import { describeSamples, getColumnTitle } from './columnText';
import { defineStyles, spacing } from '../../../shared/theme';
import { Card, Column, IconTile, RadioRow, Row, SegmentedControl, Text } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { chooseColumn } from '../model/choices';
import type { Question } from '../model/preview';
import type { ImportState } from '../model/useImportPreview';

type Props = { state: ImportState };

function QuestionFrame(props: { title: string; message: string; children: ReactNode }) {
  return (
    <Card style={useStyles().card}>
      <Row gap="md" align="flex-start">
        <IconTile icon={CircleQuestionMark} size={40} />
        <Column isFlexible>
          <Text weight="semibold" role="heading">
            {props.title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {props.message}
          </Text>
        </Column>
      </Row>
      {props.children}
    </Card>
  );
}

function SeparatorQuestion({ state: { preview, choices, selectAnswer } }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimalSeparator } = useFormatter();
  if (!preview.ambiguousNumber) return null;
  const { text, row, readings } = preview.ambiguousNumber;
  const separators = (['.', ','] as const)
    .slice()
    .sort((first, second) => readings[second] - readings[first]);
  return (
    <QuestionFrame
      title={t('importCargo.question.decimalSeparator.title', { text })}
      message={t('importCargo.question.decimalSeparator.message', { row: row.rowNumber })}
    >
      <View role="radiogroup" style={styles.options}>
        {separators.map((separator, index) => (
          <RadioRow
            key={separator}
            // Without grouping, which would repeat the ambiguity.
            title={String(readings[separator]).replace('.', decimalSeparator)}
            subtitle={t(
              `importCargo.question.decimalSeparator.${index === 0 ? 'thousands' : 'decimals'}`,
            )}
            isSelected={separator === preview.rules.decimalSeparator}
            onPress={() => selectAnswer({ ...choices, decimalSeparator: separator })}
          />
        ))}
      </View>
    </QuestionFrame>
  );
}

function UnitsQuestion({ state: { preview, choices, selectAnswer } }: Props) {
  const { t } = useTranslation();
  // Selecting a unit ends its assumption, and must not remove its control.
  const [initial] = useState({
    length: preview.assumesLengthUnit,
    weight: preview.assumesWeightUnit,
  });
  const controlProps = { preview, choices, onChange: selectAnswer };
  return (
    <QuestionFrame
      title={t('importCargo.question.units.title')}
      message={t('importCargo.question.units.message')}
    >
      {(initial.length || preview.assumesLengthUnit) && <LengthUnitControl {...controlProps} />}
      {(initial.weight || preview.assumesWeightUnit) && <WeightUnitControl {...controlProps} />}
    </QuestionFrame>
  );
}

function QuantityQuestion({ state: { preview, choices, selectAnswer } }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mapping } = preview.rules;
  return (
    <QuestionFrame
      title={t('importCargo.question.quantityColumn.title')}
      message={t('importCargo.question.quantityColumn.message')}
    >
      <View role="radiogroup" style={styles.options}>
        {preview.quantityColumns.map((column) => (
          <RadioRow
            key={column.index}
            title={getColumnTitle(column, t)}
            subtitle={describeSamples(column)}
            isSelected={column === mapping.qty}
            onPress={() => selectAnswer(chooseColumn(choices, mapping, 'qty', column))}
          />
        ))}
      </View>
    </QuestionFrame>
  );
}

function WeightBasisQuestion({ state: { preview, choices, selectAnswer } }: Props) {
  const { t } = useTranslation();
  const { mapping, weightBasis } = preview.rules;
  const title = t('importCargo.question.weightBasis.title');
  const column = mapping.weight && getColumnTitle(mapping.weight, t);
  return (
    <QuestionFrame
      title={title}
      message={t('importCargo.question.weightBasis.message', { column })}
    >
      <SegmentedControl
        label={title}
        options={(['unit', 'row'] as const).map((value) => ({
          value,
          label: t(`importCargo.question.weightBasis.${value}`),
        }))}
        value={weightBasis}
        onChange={(value) => selectAnswer({ ...choices, weightBasis: value })}
      />
    </QuestionFrame>
  );
}

const QUESTION_COMPONENTS: Record<Question, (props: Props) => ReactNode> = {
  decimalSeparator: SeparatorQuestion,
  units: UnitsQuestion,
  quantityColumn: QuantityQuestion,
  weightBasis: WeightBasisQuestion,
};

/** The open question. The rows beneath it follow the selected answer. */
export function QuestionCard({ state }: Props) {
  if (!state.question) return null;
  const Component = QUESTION_COMPONENTS[state.question];
  return <Component state={state} />;
}

const useStyles = defineStyles((colors) => ({
  card: { borderColor: colors.accentFill },
  options: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
}));

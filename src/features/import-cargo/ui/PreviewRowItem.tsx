import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { getStopName, type StopNames } from '../../../entities/cargo';
import { CargoRow, describeCargoRow } from '../../../entities/cargo/ui/CargoRow';
import { defineStyles, spacing } from '../../../shared/theme';
import { Column, Icon, Row, Text, Touchable } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { DIMENSION_FIELDS } from '../model/columnMapping';
import { describeProblem } from '../model/describeProblem';
import type { PreviewRow } from '../model/preview';
import { getFieldText, type Correction, type ReadingRules } from '../model/rowContext';

const MAX_SHOWN_PROBLEM_COUNT = 2;

type Props = {
  row: PreviewRow;
  rules: ReadingRules;
  correction: Correction | undefined;
  stopNames: StopNames;
  onPress: () => void;
};

function RowNumber({ rowNumber }: { rowNumber: number }) {
  return (
    <Text variant="caption" color="textSecondary" isTabular style={useStyles().rowNumber}>
      {rowNumber}
    </Text>
  );
}

/** Shows the cells as they are written, since they could not be converted. */
function InvalidRow({ row, rules, correction, onPress }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const source = { row, rules, correction };
  const rowTitle = t('importCargo.row.title', { row: row.rowNumber });
  const name = getFieldText(source, 'name');
  const size = DIMENSION_FIELDS.map((field) => getFieldText(source, field))
    .filter(Boolean)
    .join(' × ');
  const qty = getFieldText(source, 'qty');
  const figures =
    size && !row.defect ? [size, getFieldText(source, 'weight'), qty && `×${qty}`] : row.cells;
  const reasons = row.problems
    .slice(0, MAX_SHOWN_PROBLEM_COUNT)
    .map((problem) => describeProblem(problem, t, formatter));
  return (
    <Touchable
      label={[rowTitle, name, ...reasons].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.invalidRow}
    >
      <RowNumber rowNumber={row.rowNumber} />
      <Column isFlexible>
        <Text weight="semibold" numberOfLines={2}>
          {name || rowTitle}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {figures.filter(Boolean).join(' · ')}
        </Text>
        {reasons.map((reason) => (
          <Row key={reason} gap="xs" style={styles.reason}>
            <Icon icon={CircleAlert} color="danger" size={16} />
            <Text variant="detail" weight="semibold" color="danger">
              {reason}
            </Text>
          </Row>
        ))}
      </Column>
      <Icon icon={Pencil} color="danger" size={18} />
    </Touchable>
  );
}

export function PreviewRowItem(props: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { draft, rowNumber } = props.row;
  if (!draft) return <InvalidRow {...props} />;
  const stopName = props.rules.mapping.stop && getStopName(props.stopNames, draft.stop, t);
  const label = [
    t('importCargo.row.title', { row: rowNumber }),
    describeCargoRow(draft, formatter, t),
    stopName,
  ];
  return (
    <Touchable label={label.filter(Boolean).join(', ')} onPress={props.onPress}>
      <CargoRow item={draft} stopName={stopName} leading={<RowNumber rowNumber={rowNumber} />} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  rowNumber: { minWidth: spacing.lg, flexShrink: 0 },
  invalidRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.dangerSurface,
  },
  reason: { marginTop: spacing.xs },
}));

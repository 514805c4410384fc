import { useTranslation } from 'react-i18next';

import { addCargoItems, type Folder } from '../../../entities/cargo';
import {
  Button,
  Text,
  useDialog,
  useSingleFlight,
  useToast,
  useUnsavedChangesGuard,
  useWriteGuard,
} from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';
import { useStoreDispatch } from '../../../store/hooks';
import type { ImportState } from '../model/useImportPreview';

const MAX_LISTED_ROW_COUNT = 10;
const DOUBLE_TAP_TIMEOUT_MS = 400;

type Props = {
  folder: Folder;
  state: ImportState;
  onChangeColumns: () => void;
  onImported: () => void;
};

/** The totals of the rows that are ready, above the button that confirms an answer or imports. */
export function ImportFooter({ folder, state, onChangeColumns, onImported }: Props) {
  const { t } = useTranslation();
  const { formatWeight, formatVolume } = useFormatter();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const { showMessage } = useDialog();
  const { preview, question, corrections, choices } = state;
  const { drafts, rows, totals, stopNames, rules } = preview;
  const allowLeaving = useUnsavedChangesGuard(
    corrections.size > 0 || choices.mapping !== undefined,
  );

  const isUnanswered = question === 'decimalSeparator' && !rules.decimalSeparator;

  function reportResult() {
    const title = t('importCargo.imported', { count: drafts.length });
    const leftOut = rows.filter(({ draft }) => !draft).map(({ rowNumber }) => rowNumber);
    if (leftOut.length === 0) return showToast(title);
    const ellipsis = leftOut.length > MAX_LISTED_ROW_COUNT ? ', …' : '';
    const rowList = leftOut.slice(0, MAX_LISTED_ROW_COUNT).join(', ') + ellipsis;
    showMessage({
      title,
      message: t('importCargo.leftOut', { count: leftOut.length, rows: rowList }),
    });
  }

  const [importRows, isImporting] = useSingleFlight(async () => {
    if (!(await guardWrite(dispatch(addCargoItems({ ...folder, stopNames }, drafts))))) return;
    allowLeaving();
    onImported();
    reportResult();
  });

  // The second tap of a double tap must not answer the next question or start the import.
  const [confirmAnswer, isConfirming] = useSingleFlight(async () => {
    state.confirmAnswer();
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
  });

  function getAction() {
    if (question) {
      return {
        label: t(`importCargo.question.${question}.confirm`),
        onPress: confirmAnswer,
      };
    }
    if (drafts.length === 0)
      return { label: t('importCargo.columns.changeAll'), onPress: onChangeColumns };
    return { label: t('importCargo.import', { count: drafts.length }), onPress: importRows };
  }

  return (
    <>
      {drafts.length > 0 && (
        <Text variant="detail" weight="semibold" align="center" aria-live="polite">
          {[
            t('common.unitCount', { count: totals.unitCount }),
            formatWeight(totals.weightKg),
            formatVolume(totals.volumeMm3),
          ].join('  ·  ')}
        </Text>
      )}
      <Button {...getAction()} isBusy={isImporting} isDisabled={isConfirming || isUnanswered} />
    </>
  );
}

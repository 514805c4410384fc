import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmSelection } from './choices';
import {
  createPreview,
  interpretTable,
  type ImportChoices,
  type ImportSource,
  type Question,
} from './preview';
import type { Correction } from './rowContext';
import { detectLayout } from './tableLayout';
import { selectFolderItems, type Folder, type StopChoice } from '../../../entities/cargo';
import { selectSettings } from '../../../entities/settings';
import { useStoreSelector } from '../../../store/hooks';

/** The preview of `table` with the user's answers and corrections. */
export function useImportPreview(folder: Folder, table: string[][], source: ImportSource) {
  const { t } = useTranslation();
  const settings = useStoreSelector(selectSettings);
  const storedItems = useStoreSelector((state) => selectFolderItems(state, folder.id));
  // Kept from the first render, so that storing the import does not recompute the preview.
  const [folderItems] = useState(storedItems);
  const [stopNames, setStopNames] = useState(folder.stopNames);
  const [choices, setChoices] = useState<ImportChoices>({});
  const [corrections, setCorrections] = useState<ReadonlyMap<number, Correction>>(new Map());
  // A question stays on screen while the user tries its answers, until one is confirmed.
  const [pinnedQuestion, setPinnedQuestion] = useState<Question>();

  const layout = useMemo(() => detectLayout(table), [table]);
  const interpretation = useMemo(
    () => interpretTable(layout, choices, settings),
    [layout, choices, settings],
  );
  const preview = useMemo(() => {
    const lastStop = folderItems.reduce((last, item) => Math.max(last, item.stop), 0);
    return createPreview(interpretation, {
      source,
      settings,
      existingStops: { stopNames, lastStop },
      corrections,
      createName: (row) => t('importCargo.row.title', { row }),
    });
  }, [interpretation, source, settings, stopNames, folderItems, corrections, t]);
  const question = pinnedQuestion ?? preview.questions.at(0);

  return {
    preview,
    question,
    choices,
    corrections,
    folderItems,
    stopNames,
    setChoices,
    selectAnswer(nextChoices: ImportChoices) {
      setPinnedQuestion(question);
      setChoices(nextChoices);
    },
    confirmAnswer() {
      setPinnedQuestion(undefined);
      if (question && preview.questions.includes(question)) {
        setChoices(confirmSelection(choices, preview, question));
      }
    },
    chooseStop(choice: StopChoice) {
      setChoices({ ...choices, stop: choice.stop });
      setStopNames(choice.stopNames);
    },
    correctRow(rowNumber: number, correction: Correction) {
      setCorrections(new Map(corrections).set(rowNumber, correction));
    },
  };
}

export type ImportState = ReturnType<typeof useImportPreview>;

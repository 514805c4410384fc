import CameraOff from 'lucide-react-native/icons/camera-off';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanCamera, type ScanProblem } from './ScanCamera';
import { Button, EmptyState, Screen } from '../../../shared/ui';

const PROBLEM_STYLES = {
  noTable: { icon: FileSearch, tone: 'warning' },
  failed: { icon: CameraOff, tone: 'danger' },
} as const;

type Props = { onTable: (table: string[][]) => void; onEnterManually: () => void };

/** The document scan. It needs the camera permission. */
export function ScanScreen({ onTable, onEnterManually }: Props) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<ScanProblem | null>(null);

  if (problem === null) return <ScanCamera onTable={onTable} onProblem={setProblem} />;
  return (
    <Screen title={t('capture.scan.title')} navigation="close">
      <EmptyState
        {...PROBLEM_STYLES[problem]}
        title={t(`capture.scan.${problem}.title`)}
        message={t(`capture.scan.${problem}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={() => setProblem(null)} />
        <Button variant="secondary" label={t('capture.enterManually')} onPress={onEnterManually} />
      </EmptyState>
    </Screen>
  );
}

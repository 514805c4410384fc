import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '../../entities/cargo';
import { ImportPreviewScreen } from '../../features/import-cargo/ui/ImportPreviewScreen';
import { ScanScreen } from '../../features/scan-document/ui/ScanScreen';
import { goBack } from '../../shared/navigation/goBack';
import { routes } from '../../shared/navigation/routes';
import { ThemeScope } from '../../shared/theme';
import { CameraGate } from '../../widgets/camera-gate/CameraGate';

export function ScanDocumentPage({ folder }: { folder: Folder }) {
  const { t } = useTranslation();
  const [table, setTable] = useState<string[][] | null>(null);
  const enterManually = () => router.replace(routes.itemEditor({ folderId: folder.id }));

  if (table) {
    return (
      <ImportPreviewScreen
        folder={folder}
        table={table}
        source="docscan"
        subtitle={t('capture.scan.previewSubtitle')}
        onImported={goBack}
      />
    );
  }
  return (
    <ThemeScope scheme="dark">
      <CameraGate purpose="scan" onEnterManually={enterManually}>
        <ScanScreen onTable={setTable} onEnterManually={enterManually} />
      </CameraGate>
    </ThemeScope>
  );
}

import { useLocalSearchParams } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import type { Folder } from '../../entities/cargo';
import { TABLE_LIMITS } from '../../features/import-cargo/model/readTable';
import { useTableSource } from '../../features/import-cargo/model/useTableSource';
import { ExampleTable } from '../../features/import-cargo/ui/ExampleTable';
import { ImportPreviewScreen } from '../../features/import-cargo/ui/ImportPreviewScreen';
import { goBack } from '../../shared/navigation/goBack';
import { Button, EmptyState, LoadingState, Screen } from '../../shared/ui';

const SOURCE_ICONS = { paste: ClipboardPaste, csv: FileSpreadsheet };

export function ImportPage({ folder }: { folder: Folder }) {
  const { t } = useTranslation();
  const source = useLocalSearchParams().source === 'paste' ? 'paste' : 'csv';
  const { result, readSource, isReading } = useTableSource(source);

  if (result && 'table' in result) {
    return (
      <ImportPreviewScreen
        folder={folder}
        table={result.table}
        source={source}
        subtitle={result.fileName ?? t('importCargo.source.paste.subtitle')}
        onImported={goBack}
      />
    );
  }

  const failure = result?.failure;
  const textKey = failure ? (`failure.${failure}` as const) : (`source.${source}` as const);
  const isRejected = failure !== undefined && failure !== 'emptyClipboard';
  return (
    <Screen
      title={t('importCargo.pageTitle')}
      subtitle={result?.fileName ?? folder.name}
      footer={
        <Button
          icon={SOURCE_ICONS[source]}
          label={t(`importCargo.source.${source}.action`)}
          isDisabled={isReading}
          onPress={readSource}
        />
      }
    >
      {isReading ? (
        <LoadingState label={t('importCargo.reading')} />
      ) : (
        <>
          <EmptyState
            icon={isRejected ? FileX : SOURCE_ICONS[source]}
            tone={isRejected ? 'danger' : 'accent'}
            title={t(`importCargo.${textKey}.title`)}
            message={t(`importCargo.${textKey}.message`, TABLE_LIMITS)}
          />
          <ExampleTable />
        </>
      )}
    </Screen>
  );
}

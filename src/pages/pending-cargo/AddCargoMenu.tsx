import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Library from 'lucide-react-native/icons/library';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scan from 'lucide-react-native/icons/scan';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';

import { routes } from '../../shared/navigation/routes';
import { MenuSheet, type SheetProps } from '../../shared/ui';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & { folderId: string };

export function AddCargoMenu({ folderId, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const sources = [
    { key: 'manual', icon: PencilLine, route: routes.itemEditor({ folderId }) },
    { key: 'library', icon: Library, route: routes.library({ folderId }) },
    { key: 'ar', icon: Scan, route: routes.measureBox(folderId) },
    { key: 'paste', icon: ClipboardPaste, route: routes.importCargo(folderId, 'paste') },
    { key: 'csv', icon: FileSpreadsheet, route: routes.importCargo(folderId, 'csv') },
    { key: 'docScan', icon: ScanText, route: routes.scanDocument(folderId) },
  ] as const;
  return (
    <MenuSheet
      {...sheetProps}
      title={t('cargo.pending.addCargo')}
      actions={sources.map(({ key, icon, route }) => ({
        icon,
        title: t(`cargo.addMenu.${key}`),
        subtitle: t(`cargo.addMenu.${key}Hint`),
        onPress: () => router.navigate(route),
      }))}
    />
  );
}

import { ScanDocumentPage } from '../../../pages/scan-document/ScanDocumentPage';
import { FolderRoute } from '../../../widgets/route-data/FolderRoute';

export default function ScanDocumentRoute() {
  return <FolderRoute page={ScanDocumentPage} />;
}

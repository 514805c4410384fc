import { ImportPage } from '../../../pages/import/ImportPage';
import { FolderRoute } from '../../../widgets/route-data/FolderRoute';

export default function ImportRoute() {
  return <FolderRoute page={ImportPage} />;
}

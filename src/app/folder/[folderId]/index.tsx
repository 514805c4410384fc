import { PendingCargoPage } from '../../../pages/pending-cargo/PendingCargoPage';
import { FolderRoute } from '../../../widgets/route-data/FolderRoute';

export default function PendingCargoRoute() {
  return <FolderRoute page={PendingCargoPage} />;
}

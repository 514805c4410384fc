import { PlanSetupPage } from '../../../pages/plan-setup/PlanSetupPage';
import { FolderRoute } from '../../../widgets/route-data/FolderRoute';

export default function PlanSetupRoute() {
  return <FolderRoute page={PlanSetupPage} />;
}

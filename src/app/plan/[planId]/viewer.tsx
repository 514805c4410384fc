import { ViewerPage } from '../../../pages/viewer/ViewerPage';
import { PlanRoute } from '../../../widgets/route-data/PlanRoute';

export default function ViewerRoute() {
  return <PlanRoute page={ViewerPage} />;
}

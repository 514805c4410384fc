import { PlanResultPage } from '../../../pages/plan-result/PlanResultPage';
import { PlanRoute } from '../../../widgets/route-data/PlanRoute';

export default function PlanResultRoute() {
  return <PlanRoute page={PlanResultPage} />;
}

import { DriverListPage } from '../../../pages/driver-list/DriverListPage';
import { PlanRoute } from '../../../widgets/route-data/PlanRoute';

export default function DriverListRoute() {
  return <PlanRoute page={DriverListPage} />;
}

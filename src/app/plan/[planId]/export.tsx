import { ExportPage } from '../../../pages/export/ExportPage';
import { PlanRoute } from '../../../widgets/route-data/PlanRoute';

export default function ExportRoute() {
  return <PlanRoute page={ExportPage} />;
}

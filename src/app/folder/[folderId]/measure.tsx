import { MeasureBoxPage } from '../../../pages/measure-box/MeasureBoxPage';
import { FolderRoute } from '../../../widgets/route-data/FolderRoute';

export default function MeasureBoxRoute() {
  return <FolderRoute page={MeasureBoxPage} />;
}

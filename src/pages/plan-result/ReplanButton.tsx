import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { selectFolder } from '../../entities/cargo';
import { selectPlanEntry, type PlanDocument } from '../../entities/plan';
import { restorePlan } from '../../features/reuse-plan/model/restorePlan';
import { routes } from '../../shared/navigation/routes';
import { Button, useSingleFlight, useWriteGuard } from '../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { useFleet } from '../../store/useFleet';

/** Opens the setup of the plan's folder. A plan without one is first restored to a new folder. */
export function ReplanButton({ document }: { document: PlanDocument }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const guardWrite = useWriteGuard();
  const fleet = useFleet();
  const folder = useStoreSelector((state) => {
    const folderId = selectPlanEntry(state, document.plan.id)?.lastResultOfFolderId;
    return folderId ? selectFolder(state, folderId) : undefined;
  });

  const [openSetup, isOpening] = useSingleFlight(async () => {
    if (folder) return router.dismissTo(routes.planSetup(folder.id));
    await guardWrite(
      dispatch(restorePlan(document, fleet)).then(({ id }) => router.push(routes.planSetup(id))),
    );
  });

  return (
    <Button
      variant="secondary"
      icon={Truck}
      label={t(folder ? 'planResult.unloaded.changeVehicles' : 'planResult.unloaded.copyAndReplan')}
      isBusy={isOpening}
      onPress={openSetup}
    />
  );
}

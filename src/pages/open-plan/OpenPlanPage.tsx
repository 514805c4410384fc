import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeImportProblem } from '../../features/transfer-plan/model/describeImportProblem';
import {
  importIncomingFile,
  type PlanImportProblem,
} from '../../features/transfer-plan/model/transferThunks';
import { routes } from '../../shared/navigation/routes';
import { Button, EmptyState, LoadingState, Screen } from '../../shared/ui';
import { useStoreDispatch } from '../../store/hooks';

/** Imports the plan file that the system handed to the app, then shows it in the viewer. */
export function OpenPlanPage() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { fileIndex } = useLocalSearchParams<{ fileIndex: string }>();
  const [problem, setProblem] = useState<PlanImportProblem | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(importIncomingFile(Number(fileIndex))).then((result) => {
      if (!isCurrent) return;
      if (result.status === 'imported') router.replace(routes.viewer(result.planId));
      else setProblem(result.status);
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, fileIndex]);

  return (
    <Screen title="" navigation="close">
      {problem ? (
        <EmptyState icon={FileX} tone="danger" {...describeImportProblem(problem, t)}>
          <Button label={t('plans.goToPlans')} onPress={() => router.dismissTo(routes.plans())} />
        </EmptyState>
      ) : (
        <LoadingState label={t('plans.opening')} />
      )}
    </Screen>
  );
}

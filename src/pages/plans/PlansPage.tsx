import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import { useTranslation } from 'react-i18next';

import { PlanCard } from './PlanCard';
import { PlanMenu } from './PlanMenu';
import { selectSavedPlans, type PlanEntry } from '../../entities/plan';
import { describeImportProblem } from '../../features/transfer-plan/model/describeImportProblem';
import { importPickedFile } from '../../features/transfer-plan/model/transferThunks';
import { routes } from '../../shared/navigation/routes';
import {
  Button,
  EmptyState,
  Screen,
  screenStyles,
  useDialog,
  useSheetTarget,
  useSingleFlight,
} from '../../shared/ui';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';

export function PlansPage() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showMessage } = useDialog();
  const plans = useStoreSelector(selectSavedPlans);
  const menu = useSheetTarget<PlanEntry>();

  const [importFile, isImporting] = useSingleFlight(async () => {
    const result = await dispatch(importPickedFile());
    if (result?.status === 'imported') router.push(routes.viewer(result.planId));
    else if (result) showMessage(describeImportProblem(result.status, t));
  });
  const importProps = { icon: FileInput, isBusy: isImporting, onPress: importFile };

  return (
    <Screen
      navigation="tab"
      title={t('common.tabs.plans')}
      layout={plans.length === 0 ? 'scroll' : 'fixed'}
      headerActions={
        <Button variant="secondary" size="compact" label={t('plans.import')} {...importProps} />
      }
    >
      {plans.length === 0 ? (
        <EmptyState
          illustration="plans"
          title={t('plans.empty.title')}
          message={t('plans.empty.message')}
        >
          <Button label={t('plans.empty.action')} {...importProps} />
        </EmptyState>
      ) : (
        <FlashList
          data={plans}
          keyExtractor={(plan) => plan.id}
          // A new plan at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={screenStyles.listContent}
          renderItem={({ item: plan }) => (
            <PlanCard plan={plan} onOpenMenu={() => menu.openSheet(plan)} />
          )}
        />
      )}
      {menu.target && <PlanMenu plan={menu.target} {...menu.sheetProps} />}
    </Screen>
  );
}

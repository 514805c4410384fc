import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { SingleStopSection } from './SingleStopSection';
import { groupCargoByStop, type Folder } from '../../entities/cargo';
import { checkPlanInput } from '../../features/calculate-plan/model/checkPlanInput';
import { useCalculation } from '../../features/calculate-plan/model/useCalculation';
import { useVehicleChoice } from '../../features/calculate-plan/model/useVehicleChoice';
import { CalculationProgress } from '../../features/calculate-plan/ui/CalculationProgress';
import { InputProblems } from '../../features/calculate-plan/ui/InputProblems';
import { TrialNotice } from '../../features/calculate-plan/ui/TrialNotice';
import { VehicleChoiceSection } from '../../features/calculate-plan/ui/VehicleChoiceSection';
import { useStopOrder } from '../../features/order-stops/model/useStopOrder';
import { StopOrderSection } from '../../features/order-stops/ui/StopOrderSection';
import { routes } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme';
import { Banner, Button, EmptyState, Screen, screenStyles, Text } from '../../shared/ui';
import { useProGate } from '../../widgets/pro-gate/useProGate';

export function PlanSetupPage(props: { folder: Folder }) {
  const { t } = useTranslation();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { folder, items, moveStop } = useStopOrder(props.folder);
  const { choice, allowedVehicles, changeChoice } = useVehicleChoice(folder.id);
  const input = useMemo(
    () => ({ folder, items, mode: choice.mode, category: choice.category, allowedVehicles }),
    [folder, items, choice, allowedVehicles],
  );
  const check = useMemo(() => checkPlanInput(input), [input]);
  const stops = useMemo(() => groupCargoByStop(items), [items]);
  const { startCalculation, cancelCalculation, isCalculating, progressRatio, failureCause } =
    useCalculation(input, {
      onFinished: (planId) => router.navigate(routes.planResult(planId)),
      onQuotaExceeded: () => openPaywall(),
    });
  const openPaywall = useProGate('trials', startCalculation);
  const headerProps = { title: t('planSetup.title'), subtitle: folder.name };

  if (check.blocker === 'no-cargo') {
    return (
      <Screen {...headerProps}>
        <EmptyState
          illustration="cargo"
          title={t('planSetup.noCargo.title')}
          message={t('planSetup.noCargo.message')}
        >
          <Button
            label={t('planSetup.noCargo.action')}
            onPress={() => router.dismissTo(routes.folder(folder.id))}
          />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      {failureCause && (
        <Banner
          tone="danger"
          title={t(`planSetup.failed.${failureCause}.title`)}
          message={t(`planSetup.failed.${failureCause}.message`)}
        />
      )}
      {!check.blocker && check.unfitItems.length > 0 && (
        <Text variant="caption" weight="semibold" color="warning" align="center">
          {t('planSetup.unfit.leftOut', { count: check.unfitItems.length })}
        </Text>
      )}
      {check.blocker ? (
        <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
          {t(`planSetup.blocker.${check.blocker}`)}
        </Text>
      ) : (
        <TrialNotice input={input} />
      )}
      <Button
        variant={isCalculating ? 'secondary' : 'primary'}
        label={t(isCalculating ? 'planSetup.calculating' : 'planSetup.calculate')}
        isDisabled={check.blocker !== null}
        isBusy={isCalculating}
        onPress={startCalculation}
      />
    </>
  );

  return (
    <Screen {...headerProps} layout="fixed" footer={footer}>
      <Animated.ScrollView
        ref={scrollViewRef}
        aria-hidden={isCalculating}
        contentContainerStyle={[screenStyles.listContent, styles.content]}
      >
        <VehicleChoiceSection choice={choice} onChange={changeChoice} />
        <InputProblems input={input} check={check} />
        {stops.length > 1 ? (
          <StopOrderSection
            stopNames={folder.stopNames}
            stops={stops}
            scrollViewRef={scrollViewRef}
            onMove={moveStop}
          />
        ) : (
          <SingleStopSection totals={stops[0]} />
        )}
      </Animated.ScrollView>
      {isCalculating && (
        <CalculationProgress
          progressRatio={progressRatio}
          unitCount={check.unitCount}
          onCancel={cancelCalculation}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.page } });

import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { defineStyles, durationsMs, spacing } from '../../../shared/theme';
import { Button, Column, Illustration, ProgressBar, Row, Text } from '../../../shared/ui';
import { useFormatter } from '../../../shared/units/FormatterContext';

const LONG_RUN_TIMEOUT_MS = 120_000;

/** Becomes true after the timeout. `restartTimeout` resets it. */
function useLongRunTimeout() {
  const { t } = useTranslation();
  const [isLongRun, setIsLongRun] = useState(false);
  useEffect(() => {
    if (isLongRun) {
      AccessibilityInfo.announceForAccessibility(t('planSetup.longRun.title'));
      return;
    }
    const timer = setTimeout(() => setIsLongRun(true), LONG_RUN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLongRun, t]);
  return { isLongRun, restartTimeout: () => setIsLongRun(false) };
}

type Props = { progressRatio: number; unitCount: number; onCancel: () => void };

/** Covers the screen's body while the engine runs, and keeps the display on. */
export function CalculationProgress({ progressRatio, unitCount, onCancel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatter();
  const { isLongRun, restartTimeout } = useLongRunTimeout();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const textKey = isLongRun ? 'longRun' : 'progress';
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.normal)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {!isLongRun && <Illustration name="shipment" height={130} />}
        <Column gap="xs">
          <Text variant="heading" role="heading" align="center">
            {t(`planSetup.${textKey}.title`)}
          </Text>
          <Text variant="detail" color="textSecondary" align="center">
            {t(`planSetup.${textKey}.message`)}
          </Text>
        </Column>
        <Column gap="sm">
          <ProgressBar label={t('planSetup.progress.title')} ratio={progressRatio} />
          <Row justify="space-between">
            <Text variant="detail" color="textSecondary">
              {t('common.unitCount', { count: unitCount })}
            </Text>
            <Text isTabular variant="detail" weight="semibold">
              {formatPercent(progressRatio)}
            </Text>
          </Row>
        </Column>
        <Column gap="sm">
          {isLongRun && (
            <Button label={t('planSetup.longRun.keepWaiting')} onPress={restartTimeout} />
          )}
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        </Column>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = defineStyles((colors) => ({
  overlay: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    padding: spacing.page,
  },
}));

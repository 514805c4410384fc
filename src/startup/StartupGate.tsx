import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailurePage } from '../pages/failure/FailurePage';
import { useDialog } from '../shared/ui';
import { useStoreDispatch } from '../store/hooks';
import { loadStoredData, type StartupResult } from '../store/loadStoredData';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored data are loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { showMessage } = useDialog();
  const dispatch = useStoreDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [result, setResult] = useState<StartupResult | null>(null);
  const isFinished = result !== null && (areFontsLoaded || fontError !== null);

  const loadData = useCallback(() => void dispatch(loadStoredData()).then(setResult), [dispatch]);
  useEffect(loadData, [loadData]);

  const handleFinish = useEffectEvent(() => {
    SplashScreen.hide();
    if (result?.status !== 'ready' || result.unreadableCount === 0) return;
    showMessage({
      title: t('common.unreadableData.title'),
      message: t('common.unreadableData.message'),
    });
  });
  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished, result]);

  if (!isFinished) return null;
  if (result.status === 'newer-database') return <FailurePage cause="newerDatabase" />;
  if (result.status === 'storage-failed') {
    return <FailurePage cause="storageFailed" onRetry={loadData} />;
  }
  return children;
}

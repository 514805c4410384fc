import { Stack, type ErrorBoundaryProps } from 'expo-router';

import { usePurchaseSync } from '../features/purchase-pro/model/usePurchaseSync';
import { FailurePage } from '../pages/failure/FailurePage';
import { useColors } from '../shared/theme';

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FailurePage cause="crash" onRetry={retry} />;
}

export default function RootLayout() {
  usePurchaseSync();
  const contentStyle = { backgroundColor: useColors().background };
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}

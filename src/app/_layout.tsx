import { Stack, type ErrorBoundaryProps } from 'expo-router';

import { FailurePage } from '../pages/failure/FailurePage';
import { useColors } from '../shared/theme';

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FailurePage cause="crash" onRetry={retry} />;
}

export default function RootLayout() {
  const contentStyle = { backgroundColor: useColors().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}

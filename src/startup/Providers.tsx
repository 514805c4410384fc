import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { LocaleProvider } from './LocaleProvider';
import { StartupGate } from './StartupGate';
import type { Services } from '../shared/services/services';
import { ServicesContext } from '../shared/services/ServicesContext';
import { ThemeScope } from '../shared/theme';
import { DialogProvider, SheetProvider, ToastProvider } from '../shared/ui';
import { createStore } from '../store/createStore';

export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  const [store] = useState(() => createStore(services));
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <LocaleProvider>
                <ThemeScope scheme={scheme}>
                  <DialogProvider>
                    <ToastProvider>
                      <SheetProvider>
                        <StartupGate>{children}</StartupGate>
                      </SheetProvider>
                    </ToastProvider>
                  </DialogProvider>
                </ThemeScope>
              </LocaleProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

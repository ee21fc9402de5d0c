import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { ToastHost } from '@/components/ui';
import { RootNavigator } from '@/navigation/RootNavigator';
import { type Adapters, AdaptersContext } from '@/services/adapters';
import { StoreProvider } from '@/store/StoreProvider';

void SplashScreen.preventAutoHideAsync();

/** Mounted once the persisted state is restored. */
function AppContent(): ReactElement {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <StoreProvider adapters={adapters}>
              <AppContent />
            </StoreProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

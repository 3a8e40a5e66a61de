import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ServicesContext } from '@/components/ServicesContext';
import { FONT_ASSETS } from '@/components/ui/fontAssets';
import { colors } from '@/components/ui/theme';
import { ToastProvider } from '@/components/ui/Toast';
import type { Services } from '@/lib/services';

import { RootNavigator } from './navigation/RootNavigator';
import { UnexpectedErrorScreen } from './screens/UnexpectedErrorScreen';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areSettingsLoaded = useStore(services.settings.store, ({ status }) => status !== 'loading');
  // After a font error the app is still usable, in the system font.
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ServicesContext value={services}>
          <ErrorBoundary
            FallbackComponent={UnexpectedErrorScreen}
            onReset={() => services.scan.dismissOutcome()}
          >
            <ToastProvider>{isReady && <RootNavigator />}</ToastProvider>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackParamList } from '@/components/routes';
import { useSetting } from '@/components/ServicesContext';
import { colors } from '@/components/ui/theme';

import { navigationRef } from '../navigationRef';
import { AccuracyScreen } from '../screens/AccuracyScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { LastResultScreen, StoredResultScreen } from '../screens/PastResultScreen';
import { CertaintySheet } from '../sheets/CertaintySheet';
import { ClearHistorySheet } from '../sheets/ClearHistorySheet';
import { DepthSheet } from '../sheets/DepthSheet';
import { LockSheet } from '../sheets/LockSheet';
import { LowerRetentionSheet, RetentionSheet } from '../sheets/RetentionSheet';
import { SignalSheet } from '../sheets/SignalSheet';
import { ScanRoute } from './ScanRoute';
import { TabNavigator } from './TabNavigator';
import { useScanNavigation } from './useScanNavigation';

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export function RootNavigator(): ReactElement {
  const isOnboardingDone = useSetting('onboardingDone');
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  useScanNavigation(isReady);

  const fadeAnimation = isMotionReduced ? 'none' : 'fade';
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {isOnboardingDone ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Scan" component={ScanRoute} options={{ animation: fadeAnimation }} />
        <Stack.Screen name="LastResult" component={LastResultScreen} />
        <Stack.Screen name="StoredResult" component={StoredResultScreen} />
        <Stack.Screen name="Accuracy" component={AccuracyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Group screenOptions={{ presentation: 'transparentModal', animation: fadeAnimation }}>
          <Stack.Screen name="SignalSheet" component={SignalSheet} />
          <Stack.Screen name="CertaintySheet" component={CertaintySheet} />
          <Stack.Screen name="DepthSheet" component={DepthSheet} />
          <Stack.Screen name="RetentionSheet" component={RetentionSheet} />
          <Stack.Screen name="LowerRetentionSheet" component={LowerRetentionSheet} />
          <Stack.Screen name="LockSheet" component={LockSheet} />
          <Stack.Screen name="ClearHistorySheet" component={ClearHistorySheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

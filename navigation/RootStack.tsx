import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParamList } from '@/lib/routes';
import { BriefScreen } from '@/screens/BriefScreen';
import { BrowserScreen } from '@/screens/BrowserScreen';
import { DataSourcesScreen } from '@/screens/DataSourcesScreen';
import { IncidentScreen } from '@/screens/IncidentScreen';
import { LanguageScreen } from '@/screens/LanguageScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PhotoViewerScreen } from '@/screens/PhotoViewerScreen';
import { PlayerScreen } from '@/screens/PlayerScreen';
import { RegionPickerScreen } from '@/screens/RegionPickerScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { StoryScreen } from '@/screens/StoryScreen';
import { VerifyCodeScreen } from '@/screens/VerifyCodeScreen';
import { usePreferences } from '@/state/preferences';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen is a native modal: on iOS, toasts and bottom sheets would be drawn beneath it.
export function RootStack(): ReactNode {
  const hasCompletedOnboarding = usePreferences((state) => state.hasCompletedOnboarding);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedOnboarding ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Story" component={StoryScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Browser" component={BrowserScreen} />
          <Stack.Screen name="Incident" component={IncidentScreen} />
          <Stack.Screen name="Brief" component={BriefScreen} />
          <Stack.Screen name="RegionPicker" component={RegionPickerScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="DataSources" component={DataSourcesScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen
        name="Language"
        component={LanguageScreen}
        navigationKey={String(hasCompletedOnboarding)}
      />
    </Stack.Navigator>
  );
}

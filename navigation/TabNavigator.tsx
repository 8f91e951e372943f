import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { playSelectionHaptic } from '@/lib/haptics';
import type { IconName } from '@/lib/icons';
import type { TabParamList } from '@/lib/routes';
import { FONTS } from '@/lib/theme';
import { BriefsScreen } from '@/screens/BriefsScreen';
import { FeedScreen } from '@/screens/FeedScreen';
import { LiveTvScreen } from '@/screens/LiveTvScreen';
import { MapScreen } from '@/screens/MapScreen';
import { SignalsScreen } from '@/screens/SignalsScreen';

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
        },
      }}
    >
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={buildTabOptions(t('tabs.map'), 'map', 'map-outline')}
      />
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={buildTabOptions(t('tabs.feed'), 'newspaper-variant', 'newspaper-variant-outline')}
      />
      <Tab.Screen
        name="Briefs"
        component={BriefsScreen}
        options={buildTabOptions(t('tabs.briefs'), 'text-box', 'text-box-outline')}
      />
      <Tab.Screen
        name="LiveTv"
        component={LiveTvScreen}
        options={buildTabOptions(t('tabs.liveTv'), 'play-box', 'play-box-outline')}
      />
      <Tab.Screen
        name="Signals"
        component={SignalsScreen}
        options={buildTabOptions(t('tabs.signals'), 'pulse', 'pulse')}
      />
    </Tab.Navigator>
  );
}

function buildTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={24}
        color={focused ? 'accentText' : 'textSecondary'}
      />
    ),
  };
}

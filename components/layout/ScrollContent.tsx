import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ComponentPropsWithRef, type ReactNode, use } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme';

/** A screen's scrolling body, with the edge margin and clearance for the home indicator. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = SPACING.xl + (hasTabBar ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

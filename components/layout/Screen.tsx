import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useColors';

/** A full screen whose content starts below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useColors().background;
  const paddingTop = useSafeAreaInsets().top;
  return <View style={{ flex: 1, paddingTop, backgroundColor }}>{children}</View>;
}

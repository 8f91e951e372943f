import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useIsScrolledPast } from '@/components/layout/useIsScrolledPast';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/lib/theme';

/** The scroll offset past which the navigation bar shows the title instead. */
const TITLE_BOTTOM = 36;

interface SettingsPageProps {
  title: string;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function SettingsPage({ title, children, footer }: SettingsPageProps): ReactNode {
  const [isTitleHidden, handleScroll] = useIsScrolledPast(TITLE_BOTTOM);
  return (
    <Screen>
      <NavigationBar title={isTitleHidden ? title : undefined} />
      <ScrollContent scrollEventThrottle={16} onScroll={handleScroll}>
        <AppText role="heading" variant="pageTitle" style={styles.title}>
          {title}
        </AppText>
        {children}
      </ScrollContent>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.md },
});

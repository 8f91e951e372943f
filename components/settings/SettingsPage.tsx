import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/lib/theme';

interface SettingsPageProps {
  title: string;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function SettingsPage({ title, children, footer }: SettingsPageProps): ReactNode {
  return (
    <Screen>
      <NavigationBar />
      <ScrollContent>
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

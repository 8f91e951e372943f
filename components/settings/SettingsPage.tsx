import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CollapsingTitleLayout } from '@/components/layout/CollapsingTitleLayout';
import { Screen } from '@/components/layout/Screen';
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
      <CollapsingTitleLayout title={title}>
        <AppText role="heading" variant="pageTitle" style={styles.title}>
          {title}
        </AppText>
        {children}
      </CollapsingTitleLayout>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.md },
});

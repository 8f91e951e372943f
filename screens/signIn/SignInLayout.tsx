import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { PageHeading } from '@/components/layout/PageHeading';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { IconBadge } from '@/components/ui/IconBadge';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import type { IconName } from '@/lib/icons';
import { SPACING } from '@/lib/theme';

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  children: ReactNode;
}

/** The layout of both sign-in steps. It omits the icon where the keyboard would cover the field. */
export function SignInLayout({ icon, title, message, children }: SignInLayoutProps): ReactNode {
  const isTallWindow = useIsTallWindow();
  const hasLargeText = useHasLargeText();
  return (
    <Screen>
      <NavigationBar />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollContent contentContainerStyle={styles.content}>
          {isTallWindow && !hasLargeText && <IconBadge icon={icon} size={56} />}
          <PageHeading title={title} message={message} />
          {children}
        </ScrollContent>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: SPACING.lg, paddingTop: SPACING.md },
});

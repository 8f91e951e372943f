import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import type { IconName } from '@/lib/icons';
import { SPACING } from '@/lib/theme';

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  children: ReactNode;
}

/** The layout of both sign-in steps. A short phone omits the icon, to leave room for the keyboard. */
export function SignInLayout({ icon, title, message, children }: SignInLayoutProps): ReactNode {
  const isTallWindow = useIsTallWindow();
  return (
    <Screen>
      <NavigationBar />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollContent contentContainerStyle={styles.content}>
          {isTallWindow && <IconBadge icon={icon} size={56} />}
          <View style={styles.heading}>
            <AppText role="heading" variant="pageTitle">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {children}
        </ScrollContent>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: SPACING.lg, paddingTop: SPACING.md },
  heading: { gap: SPACING.sm, marginBottom: SPACING.sm },
});

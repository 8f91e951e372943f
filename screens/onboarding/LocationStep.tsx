import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PageHeading } from '@/components/layout/PageHeading';
import { Screen } from '@/components/layout/Screen';
import { IconParagraph } from '@/components/settings/IconParagraph';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';
import { SPACING } from '@/lib/theme';
import { setOnboardingStep } from '@/state/onboarding';

import { LocationIllustration } from './LocationIllustration';
import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';
import { useCompleteOnboarding } from './useCompleteOnboarding';

export function LocationStep(): ReactNode {
  const { t } = useTranslation('onboarding');
  const { location } = useServices();
  const completeOnboarding = useCompleteOnboarding();
  const permissionRequest = useMutation({
    mutationFn: () => location.requestPermission(),
    onSettled: completeOnboarding,
  });

  return (
    <Screen>
      <StepHeader onBack={() => setOnboardingStep('regions')} onSkip={completeOnboarding} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        <LocationIllustration />
        <View style={styles.content}>
          <PageHeading title={t('location.title')} message={t('location.message')} />
          <Card style={styles.assurances}>
            <IconParagraph
              icon="shield-check-outline"
              iconColor="green"
              text={t('location.private')}
            />
            <IconParagraph
              icon="eye-off-outline"
              iconColor="green"
              text={t('location.foreground')}
            />
          </Card>
        </View>
      </ScrollView>
      <StepFooter
        title={t('location.allow')}
        isLoading={permissionRequest.isPending}
        onPress={() => permissionRequest.mutate()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'space-evenly' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  assurances: { gap: SPACING.md },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PageHeading } from '@/components/layout/PageHeading';
import { Screen } from '@/components/layout/Screen';
import { RegionGrid } from '@/components/regions/RegionGrid';
import { SPACING } from '@/lib/theme';
import {
  setOnboardingStep,
  toggleOnboardingRegion,
  useOnboardingProgress,
} from '@/state/onboarding';

import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';

export function RegionsStep(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const regionIds = useOnboardingProgress((progress) => progress.regionIds);
  const count = regionIds.length;
  return (
    <Screen>
      <StepHeader onBack={() => setOnboardingStep('welcome')} />
      <ScrollView contentContainerStyle={styles.content}>
        <PageHeading title={t('regions.title')} message={t('regions.message')} />
        <RegionGrid selectedIds={regionIds} onToggle={toggleOnboardingRegion} />
      </ScrollView>
      <StepFooter
        hasDivider
        title={count > 0 ? t('regions.follow', { count }) : t('common:actions.continue')}
        onPress={() => setOnboardingStep('location')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageHeading } from '@/components/layout/PageHeading';
import { Globe } from '@/components/outline/Globe';
import { useLayoutSize } from '@/components/outline/useLayoutSize';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { RowGroup } from '@/components/settings/RowGroup';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { SPACING } from '@/lib/theme';
import { setOnboardingStep } from '@/state/onboarding';

import { StepFooter } from './StepFooter';

const MAX_GLOBE_WIDTH_RATIO = 1.28;

/** The rest of the globe's height is faded out, so it can be clipped. */
const VISIBLE_GLOBE_FRACTION = 0.85;

export function WelcomeStep(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const [areaSize, handleLayout] = useLayoutSize();
  // Only the glow reaches under the status bar.
  const paddingTop = useSafeAreaInsets().top / 2;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.page, { paddingTop }]}
      >
        <View onLayout={handleLayout} style={styles.globeArea}>
          {areaSize && (
            <View style={StyleSheet.absoluteFill}>
              <Globe
                size={Math.min(
                  areaSize.width * MAX_GLOBE_WIDTH_RATIO,
                  areaSize.height / VISIBLE_GLOBE_FRACTION,
                )}
              />
            </View>
          )}
        </View>
        <View style={styles.content}>
          <View style={styles.brand}>
            <BrandMark size={26} />
            <AppText variant="title">Tripoint</AppText>
          </View>
          <PageHeading title={t('welcome.title')} message={t('welcome.message')} />
          <RowGroup>
            <LanguageRow />
          </RowGroup>
        </View>
      </ScrollView>
      <StepFooter
        title={t('common:actions.continue')}
        onPress={() => setOnboardingStep('regions')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  globeArea: { flexGrow: 1, minHeight: 220, overflow: 'hidden' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

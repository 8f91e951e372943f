import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';
import { RADII, SPACING } from '@/lib/theme';
import { ONBOARDING_STEPS, useOnboardingProgress } from '@/state/onboarding';

/** The progress dots above a step's main button. */
export function StepFooter(buttonProps: ButtonProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const currentStep = useOnboardingProgress((progress) => progress.step);
  const progressLabel = t('progress', {
    stepNumber: ONBOARDING_STEPS.indexOf(currentStep) + 1,
    stepCount: ONBOARDING_STEPS.length,
  });
  useScreenReaderAnnouncement(progressLabel);

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View accessible role="img" aria-label={progressLabel} style={styles.dots}>
        {ONBOARDING_STEPS.map((step) => (
          <View key={step} style={[styles.dot, step === currentStep && styles.currentDot]} />
        ))}
      </View>
      <Button {...buttonProps} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  currentDot: { width: 20, backgroundColor: colors.accentText },
}));

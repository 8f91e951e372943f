import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';
import { RADII } from '@/lib/theme';
import { ONBOARDING_STEPS, useOnboardingProgress } from '@/state/onboarding';

interface StepFooterProps extends ButtonProps {
  hasDivider?: boolean;
}

/** The progress dots above a step's main button. */
export function StepFooter({ hasDivider, ...buttonProps }: StepFooterProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const currentStep = useOnboardingProgress((progress) => progress.step);
  const progressLabel = t('progress', {
    stepNumber: ONBOARDING_STEPS.indexOf(currentStep) + 1,
    stepCount: ONBOARDING_STEPS.length,
  });
  useScreenReaderAnnouncement(progressLabel);

  return (
    <ScreenFooter hasDivider={hasDivider}>
      <View accessible role="img" aria-label={progressLabel} style={styles.dots}>
        {ONBOARDING_STEPS.map((step) => (
          <View key={step} style={[styles.dot, step === currentStep && styles.currentDot]} />
        ))}
      </View>
      <Button {...buttonProps} />
    </ScreenFooter>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  currentDot: { width: 20, backgroundColor: colors.accentText },
}));

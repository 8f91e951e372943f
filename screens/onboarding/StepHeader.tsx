import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NAVIGATION_BAR_HEIGHT } from '@/components/layout/NavigationBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { SPACING } from '@/lib/theme';

interface StepHeaderProps {
  onBack: () => void;
  onSkip?: () => void;
}

export function StepHeader({ onBack, onSkip }: StepHeaderProps): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  useHardwareBack(true, onBack);
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('common:actions.back')} onPress={onBack} />
      {onSkip && <Button variant="plain" title={t('skip')} onPress={onSkip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: NAVIGATION_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
});

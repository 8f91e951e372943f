import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/domain/billing';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

/**
 * Leaves the Paywall when a purchase, a restore or an approved payment gives Premium. After an
 * upgrade it stays, because the reader still has to cancel the weekly subscription.
 */
export function useCloseOnUnlock(initialPlan?: Plan, currentPlan?: Plan): void {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasNewPlan = currentPlan !== undefined && currentPlan !== initialPlan;
  const shouldClose = hasNewPlan && initialPlan === undefined && isFocused;

  useEffect(() => {
    if (hasNewPlan) playSuccessHaptic();
  }, [hasNewPlan]);

  useEffect(() => {
    if (!shouldClose) return;
    showToast('success', t('unlocked'));
    navigation.goBack();
  }, [shouldClose, navigation, t]);
}
